import { Buffer } from 'node:buffer'
import { randomBytes } from 'node:crypto'

import { igConnections, igConsents, posts, profileSnapshots } from '@iaa/db'
import {
  connectInstagram,
  endInstagramAccess,
  giveConsent,
  returnFromConsent,
  waitForSync,
} from '@iaa/driver/instagram'
import { graphError, signRequest, TOKEN_PREFIX } from '@iaa/simulators/instagram'
import { sql } from 'drizzle-orm'
import { ofetch } from 'ofetch'
import { describe, expect, it, onTestFinished } from 'vitest'

import { accountChangedQueue, exportInstagramData, instagramErasedQueue } from '../../src/modules/instagram/index.ts'
import { DAY, HOUR, refusalOf } from '../support/server.ts'
import { isListing, serveInstagram } from './support.ts'

const { server, runtime, instagram, makeAccount, prepare, connect, sentTo } = await serveInstagram()

const post = (creator, path, body) => creator.api(path, { method: 'POST', body })
const visit = url => fetch(url, { redirect: 'manual' })
const codeFrom = async callbackUrl =>
  new URL((await visit(callbackUrl)).headers.get('location')).searchParams.get('code')
const disconnect = creator => creator.api('/ig/connection', { method: 'DELETE' })
const storedRows = async () => ({
  connections: await runtime.db.$count(igConnections),
  posts: await runtime.db.$count(posts),
  snapshots: await runtime.db.$count(profileSnapshots),
})
const NOTHING = { connections: 0, posts: 0, snapshots: 0 }

describe('consent', () => {
  it('that is denied, or is for a personal account, connects nothing and can be tried again', async () => {
    const creator = await server.signIn()
    expect(await creator.api('/ig/status')).toEqual({ state: 'none', account: null, setAside: [], choices: [] })
    expect(await connectInstagram(creator, 'newcomer', { deny: '1' })).toMatchObject({ state: 'denied', account: null })
    expect(await connectInstagram(creator, 'personal')).toMatchObject({ state: 'personal', account: null })
    expect(await storedRows()).toEqual(NOTHING)
    expect(await connectInstagram(creator, 'first.light.trails')).toMatchObject({ state: 'active' })
  })

  it('for several accounts lets the creator choose one of them, across pages', async () => {
    const creator = await server.signIn()
    const files = Array.from({ length: 27 }, () => makeAccount(1))
    const { state, choices } = await returnFromConsent(creator, await giveConsent(creator, files))
    expect({ state, choices }).toEqual({
      state: 'choosing',
      choices: files.map(({ profile: { id, username } }) => ({ id, username })),
    })
    expect(await refusalOf(post(creator, '/ig/connect/choose', { accountId: '17841400000000101' }))).toMatchObject({
      status: 409,
    })
    await post(creator, '/ig/connect/choose', { accountId: choices[26].id })
    expect(await waitForSync(creator)).toMatchObject({
      state: 'active',
      account: { username: choices[26].username },
      choices: [],
    })
  })

  it('without the insights permission connects, and reconnecting with it fills in every post', async () => {
    const creator = await prepare(makeAccount(160))
    expect((await connectInstagram(creator, creator.file, { withholdsInsights: 'on' })).account).toMatchObject({
      hasInsightsPermission: false,
      postCount: 160,
    })
    await connectInstagram(creator, creator.file)
    expect(await creator.account()).toMatchObject({
      hasInsightsPermission: true,
      demographics: creator.file.demographics,
      posts: creator.file.posts.map(({ reach }) => ({ reach })),
    })
  })

  it("given on someone else's link attaches to neither user", async () => {
    const [sender, recipient] = await Promise.all([server.signIn(), server.signIn()])
    const code = await codeFrom(await giveConsent(sender, ['newcomer']))
    expect(await sender.api('/ig/status')).toMatchObject({ state: 'none' })
    for (const creator of [recipient, sender])
      expect(await refusalOf(post(creator, '/ig/connect/confirm', { code }))).toMatchObject({
        status: 409,
        code: 'consent_expired',
      })
    expect(await storedRows()).toEqual(NOTHING)
  })

  it('has a state that works once, and a code that connects once however often it is sent', async () => {
    const creator = await prepare(makeAccount(1))
    const callbackUrl = await giveConsent(creator, [creator.file])
    const code = await codeFrom(callbackUrl)
    expect((await visit(callbackUrl)).status).toBe(400)
    await Promise.all([1, 2, 3].map(() => post(creator, '/ig/connect/confirm', { code })))
    expect((await waitForSync(creator)).state).toBe('active')
    expect((await sentTo(accountChangedQueue, creator)).filter(job => job.change === 'status')).toHaveLength(1)
  })

  it('runs out, before the callback and after it', async () => {
    const [early, late] = await Promise.all([server.signIn(), server.signIn()])
    const callbackUrl = await giveConsent(early, ['newcomer'])
    const code = await codeFrom(await giveConsent(late, ['newcomer']))
    await runtime.db.update(igConsents).set({ expiresAt: sql`now()` })
    expect((await visit(callbackUrl)).status).toBe(400)
    expect(await refusalOf(post(late, '/ig/connect/confirm', { code }))).toMatchObject({ status: 409 })
  })

  it('returns only to the app', async () => {
    const creator = await server.signIn()
    for (const returnUrl of [
      'https://elsewhere.example/connect',
      `${server.url}@elsewhere.example`,
      'iaa://other',
      'javascript:alert(1)',
      '',
    ])
      expect(await refusalOf(post(creator, '/ig/connect/start', { returnUrl })), returnUrl).toMatchObject({
        status: 400,
        fields: { returnUrl: expect.any(String) },
      })
    expect((await post(creator, '/ig/connect/start')).url).toContain('config_id=')
  })

  it('that fails or is denied leaves a working connection alone', async () => {
    const creator = await connect(makeAccount(1))
    const other = makeAccount(1)
    instagram.setFaults(other.profile.id, { intercept: () => graphError(2, { status: 503 }) })
    const account = { username: creator.file.profile.username, status: 'active' }
    expect(await connectInstagram(creator, other)).toMatchObject({ state: 'failed', account })
    expect(await connectInstagram(creator, other, { deny: '1' })).toMatchObject({ state: 'denied', account })
  })
})

describe('a connection', () => {
  it('expires for one user of an account and not for another', async () => {
    const file = makeAccount(2)
    const [one, other] = [await connect(file), await connect(file)]
    await endInstagramAccess(one, 'expired')
    await server.advance(6 * HOUR)
    expect([(await one.status()).state, (await other.status()).state]).toEqual(['expired', 'active'])
  })

  it('with a 60-day token expires when Instagram says so', async () => {
    const creator = await prepare(makeAccount(1))
    await connectInstagram(creator, creator.file, { lastsDays: '60' })
    expect(+(await creator.connection()).tokenExpiresAt).toBe(+runtime.clock.now() + 60 * DAY)
    await server.advance(60 * DAY)
    expect((await creator.status()).state).toBe('expired')
  })

  it('that is reconnected keeps its history, needs no second backfill, and tells of each expiry once', async () => {
    const creator = await connect(makeAccount(300))
    for (const round of [1, 2]) {
      instagram.endAccess(creator.id, 'expired')
      await server.advance(6 * HOUR)
      expect(await creator.notices()).toHaveLength(round)
      expect(
        (await creator.requestsDuring(() => connectInstagram(creator, creator.file))).filter(isListing),
      ).toHaveLength(2)
    }
    expect(await creator.status()).toMatchObject({ state: 'active', account: { postCount: 300, problem: null } })
    expect((await creator.account()).followerHistory).toHaveLength(3)
  })

  it.each([
    [
      'revoked',
      1,
      creator => {
        instagram.endAccess(creator.id, 'revoked')
        return creator.refresh()
      },
    ],
    ['disconnected', 0, disconnect],
  ])('that is %s drops its token at once and its data after 30 days', async (_, notices, end) => {
    const creator = await connect(makeAccount(3))
    expect(await end(creator)).toMatchObject({ state: 'revoked', account: { purgesOn: expect.any(String) } })
    expect((await creator.connection()).accessTokenEnc).toBeNull()
    expect(await creator.notices()).toHaveLength(notices)
    await server.advance(30 * DAY - 1000)
    await disconnect(creator)
    expect((await creator.account()).posts).toHaveLength(3)
    await server.advance(1000)
    expect(await storedRows()).toEqual(NOTHING)
    expect(await creator.account()).toBeNull()
    expect(await sentTo(instagramErasedQueue, creator)).toHaveLength(1)
  })

  it('to another account never mixes the two, and going back in time saves the first', async () => {
    const creator = await connect(makeAccount(4))
    const other = makeAccount(2, { followers: 500 })
    await server.advance(HOUR)
    await connectInstagram(creator, other)
    expect(await creator.account()).toMatchObject({
      posts: other.posts.map(({ id }) => ({ id })),
      followerHistory: [{ followers: 500 }],
    })

    await server.advance(29 * DAY)
    await connectInstagram(creator, creator.file)
    await server.advance(30 * DAY)
    expect(await storedRows()).toMatchObject({ connections: 1, posts: 4 })
    expect(new Set((await creator.account()).followerHistory.map(snapshot => snapshot.followers))).toEqual(
      new Set([10_000]),
    )
  })

  it('that ends during a sync gets nothing more written', async () => {
    const creator = await connect(makeAccount(1))
    instagram.addPost(creator.id)
    creator.setFaults({ intercept: async url => void (isListing(url) && (await disconnect(creator))) })
    expect(await creator.refresh()).toMatchObject({ state: 'revoked', account: { postCount: 1 } })
  })

  it("that is renewed during a sync is not expired by the old token's refusal", async () => {
    const creator = await connect(makeAccount(1))
    creator.setFaults({
      async intercept() {
        creator.setFaults({})
        await connectInstagram(creator, creator.file)
        return graphError(190, { subcode: 463 })
      },
    })
    expect((await creator.refresh()).state).toBe('active')
    expect(await creator.notices()).toEqual([])
  })
})

describe("meta's callbacks", () => {
  const callBack = (path, signed_request) =>
    ofetch(server.url + path, { method: 'POST', body: new URLSearchParams({ signed_request }) })
  const about = (idJson, issuedAt = runtime.clock.now()) =>
    signRequest(`{"algorithm":"HMAC-SHA256","issued_at":${Math.floor(issuedAt / 1000)},"user_id":${idJson}}`)

  it('match an id above 2^53 by its exact digits', async () => {
    const [named, neighbour] = ['17841400000000123', '17841400000000124'].map(id => {
      const file = makeAccount(1)
      return { ...file, profile: { ...file.profile, id } }
    })
    const creators = [await connect(named), await connect(neighbour)]
    await callBack('/ig/deauthorize', about('17841400000000123'))
    expect(await Promise.all(creators.map(async creator => (await creator.status()).state))).toEqual([
      'revoked',
      'active',
    ])
  })

  it.each([
    ['account', 0],
    ['system user', 1],
    ['business', 2],
  ])('delete everything at once when they name the %s', async (_, index) => {
    const creator = await connect(makeAccount(2))
    const { url, confirmation_code } = await callBack(
      '/ig/data-deletion',
      about(`"${(await creator.connection()).metaIds[index]}"`),
    )
    expect(await storedRows()).toEqual(NOTHING)
    expect(await sentTo(instagramErasedQueue, creator)).toHaveLength(1)
    expect(await ofetch(url)).toContain(`${confirmation_code} is complete`)
    expect((await visit(`${url}0`)).status).toBe(400)
  })

  it("are refused without Meta's signature, and a late one leaves a newer consent alone", async () => {
    const creator = await connect(makeAccount(1))
    const [signature] = about('"1"').split('.')
    const [, payload] = about(`"${creator.id}"`).split('.')
    for (const path of ['/ig/deauthorize', '/ig/data-deletion']) {
      for (const forged of [`${signature}.${payload}`, `.${payload}`, payload, signRequest('not json')])
        expect(await refusalOf(callBack(path, forged))).toMatchObject({ status: 400 })
    }
    await callBack('/ig/deauthorize', about(`"${creator.id}"`, runtime.clock.now() - HOUR))
    expect((await creator.status()).state).toBe('active')
  })
})

describe('tokens', () => {
  it('never show in the database, a log, a reply, an export or a Graph address', async () => {
    const creator = await connect(makeAccount(2))
    const chooser = await server.signIn()
    const seen = [await returnFromConsent(chooser, await giveConsent(chooser, ['newcomer', 'established']))]
    seen.push(
      await runtime.db.select().from(igConsents),
      await creator.connection(),
      await exportInstagramData(runtime, creator.user.id),
    )
    creator.setFaults({ intercept: () => graphError(190, { message: `Malformed access token ${TOKEN_PREFIX}.abc` }) })
    seen.push(await creator.refresh(), await creator.notices(), instagram.requestsTo(creator.id), server.logLines)
    expect(server.logLines.join()).toContain('sync fell short')
    expect(JSON.stringify(seen)).not.toMatch(
      new RegExp(
        `${TOKEN_PREFIX}|${Buffer.from(TOKEN_PREFIX).toString('base64url').slice(0, 8)}|${runtime.services.meta.appSecret}`,
      ),
    )
  })

  it('move to a new key, after which the old one can go; losing a key disconnects no one', async () => {
    const creator = await connect(makeAccount(1))
    const [oldKey] = runtime.services.tokenKeys
    const newKey = randomBytes(32).toString('base64')
    onTestFinished(() => void (runtime.services.tokenKeys = [oldKey]))

    runtime.services.tokenKeys = [newKey]
    await server.advance(6 * HOUR)
    expect((await creator.status()).account).toMatchObject({ status: 'active', problem: expect.any(String) })
    expect(server.logLines.join()).toContain('TOKEN_KEYS no longer lists')

    runtime.services.tokenKeys = [newKey, oldKey]
    await runtime.catchUp()
    runtime.services.tokenKeys = [newKey]
    expect((await creator.refresh()).account).toMatchObject({ status: 'active', problem: null })
  })
})
