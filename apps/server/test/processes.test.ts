// Real processes on PostgreSQL, stopped and killed while they work.
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import { buyPlan } from '@iaa/driver/billing'
import { ask, sendMessage, startThread } from '@iaa/driver/chat'
import { openSocket, signIn } from '@iaa/driver/creator'
import { connectInstagram, giveConsent, returnFromConsent } from '@iaa/driver/instagram'
import { createCluster } from '@iaa/harness/cluster'
import { startPostgres } from '@iaa/harness/postgres-server'
import { generateAccount } from '@iaa/simulators/instagram'
import { describe, it, vi } from 'vitest'

import { POSTGRES_URL } from './support/database.ts'

const POEM = 'Flour on the table, light on the wall.'

const eventually = check => vi.waitFor(check, { timeout: 120_000, interval: 100 })
const through = (server, creator) => ({
  ...creator,
  serverUrl: server.url,
  api: creator.api.create({ baseURL: server.url }),
})
const creditsUsed = async ({ api }) => (await api('/usage')).aiCredits.used

async function launch({ onTestFinished }, roles, postgresUrl = POSTGRES_URL) {
  const cluster = await createCluster(postgresUrl, { DATABASE_POOL_SIZE: '6' })
  onTestFinished(cluster.close, 60_000)
  // Left alone, the stand-in counts as no model.
  cluster.simulators.model.configure({})
  const servers = await Promise.all(roles.map(role => cluster.start(role)))
  return { ...cluster, servers, creator: await signIn(servers[0].url) }
}

/** Leaves a reply half written until the model is resumed. */
async function beginReply({ model }, creator) {
  model.script({ text: POEM, pausesAfter: 'Flour on the table, ' })
  const asked = model.requests.length
  const { reply } = await sendMessage(creator, (await startThread(creator)).id, 'Write a poem')
  await eventually(() => model.requests.length > asked || Promise.reject(new Error('The model has not been asked')))
  return `/chat/messages/${reply.id}`
}

describe.runIf(POSTGRES_URL).concurrent('several processes', { timeout: 240_000 }, () => {
  it('reach a socket that another holds, and drop no reply in a rolling restart', async context => {
    const { expect } = context
    const {
      servers: [leaving, staying],
      simulators,
      creator,
    } = await launch(context, ['api', 'api', 'worker'])
    await connectInstagram(creator, 'newcomer')
    const elsewhere = through(staying, creator)
    const socket = await openSocket(elsewhere)
    context.onTestFinished(() => void socket.close())
    const topics = []
    socket.on('changed', event => topics.push(...event.topics))

    expect(await ask(creator, socket, 'Write a poem')).toMatchObject({ status: 'done' })
    const {
      builtIn: [briefing],
    } = await creator.api('/automations')
    await creator.api(`/automations/${briefing.id}/run`, { method: 'POST', body: {} })
    await eventually(() => expect(topics).toContain('inbox'))

    const reply = await beginReply(simulators, creator)
    const exited = leaving.stop()
    await eventually(async () => expect((await fetch(`${leaving.url}/health`)).status).toBe(503))
    simulators.model.resume()
    expect(await exited).toBe(0)
    expect(await elsewhere.api(reply)).toMatchObject({ status: 'done', text: expect.stringContaining(POEM) })
    expect(await creditsUsed(elsewhere)).toBe(2)
  })

  it('fail a reply whose process was killed, uncharged, and let it be retried', async context => {
    const { expect } = context
    const {
      servers: [doomed, survivor],
      simulators,
      creator,
    } = await launch(context, ['api', 'all'])
    await connectInstagram(creator, 'newcomer')
    const reply = await beginReply(simulators, creator)
    await doomed.kill()

    const elsewhere = through(survivor, creator)
    await eventually(async () => expect(await elsewhere.api(reply)).toMatchObject({ status: 'failed' }))
    expect(await creditsUsed(elsewhere)).toBe(0)
    await elsewhere.api(`${reply}/retry`, { method: 'POST' })
    await eventually(async () => expect(await elsewhere.api(reply)).toMatchObject({ status: 'done' }))
    expect(await creditsUsed(elsewhere)).toBe(1)
  })

  it('finish a sync whose worker was killed', async context => {
    const { expect } = context
    const {
      servers: [, doomed],
      simulators,
      creator,
      start,
    } = await launch(context, ['api', 'worker'])
    const account = generateAccount({ seed: 1, posts: 400, asOf: new Date().toISOString() })
    const callback = await giveConsent(creator, [account])
    const killed = Promise.withResolvers()
    simulators.instagram.setFaults(account.profile.id, {
      intercept: url => (url.searchParams.has('after') ? void killed.resolve(doomed.kill()) : undefined),
    })
    await returnFromConsent(creator, callback)
    await killed.promise
    expect((await creator.api('/ig/status')).account).toMatchObject({ hasWholeHistory: false })

    await start('worker')
    await eventually(async () =>
      expect((await creator.api('/ig/status')).account).toMatchObject({
        status: 'active',
        hasWholeHistory: true,
        postCount: 400,
      }),
    )
  })

  it('lose nothing acknowledged and charge nothing twice when PostgreSQL crashes under load', async context => {
    const { expect } = context
    const postgres = await startPostgres()
    context.onTestFinished(() => postgres[Symbol.asyncDispose](), 60_000)
    const { creator, database } = await launch(context, ['api', 'worker'], postgres.url)
    await buyPlan(creator, 'pro')
    await connectInstagram(creator, 'newcomer')
    const thread = await startThread(creator)

    const acknowledged = []
    let refusals = 0
    async function keepAsking(text) {
      for (let count = 0; count < 25; count++) {
        const requestId = randomUUID()
        const { reply } = await eventually(() =>
          sendMessage(creator, thread.id, text, requestId).catch(error => {
            refusals++
            throw error
          }),
        )
        acknowledged.push(reply.id)
        await sleep(50)
      }
    }
    const load = Promise.all(['most liked post', 'follower count', 'Write a poem', 'Write a song'].map(keepAsking))
    await eventually(() => expect(acknowledged.length).toBeGreaterThan(8))
    await postgres.crashAndRestart()
    await load
    expect(refusals).toBeGreaterThan(0)

    await eventually(async () => {
      const { rows: replies } = await database.query(`select id, status from chat_messages where role = 'assistant'`)
      expect(replies.map(({ id }) => id).sort()).toEqual(acknowledged.toSorted())
      expect(replies.filter(({ status }) => status === 'sending')).toEqual([])
      expect(await creditsUsed(creator)).toBe(replies.filter(({ status }) => status === 'done').length)
    })
    const socket = await openSocket(creator)
    expect(await ask(creator, socket, 'Write a poem')).toMatchObject({ status: 'done' })
    socket.close()
  })

  it('rejoin a tool run that another is working on, and retry it for one credit when that one is killed', async context => {
    const { expect } = context
    const {
      servers: [doomed, staying],
      simulators: { model },
      creator,
    } = await launch(context, ['api', 'all'])
    await connectInstagram(creator, 'newcomer')
    const elsewhere = through(staying, creator)
    const tool = await creator.api('/tools', {
      method: 'POST',
      body: { name: 'Poet', instructions: 'Write a short poem.', scopes: [] },
    })
    const requestId = randomUUID()
    const send = ({ api }, waitSeconds) =>
      api(`/tools/${tool.id}/run`, { method: 'POST', body: { requestId, waitSeconds } })
    model.script({ text: POEM, pausesAfter: 'Flour on the table, ' })
    const { id } = await send(creator, 0)
    await eventually(() => expect(model.requests).toHaveLength(1))
    expect(await send(elsewhere, 0)).toMatchObject({ id, status: 'running' })

    await doomed.kill()
    await eventually(async () => expect((await elsewhere.api(`/tool-runs/${id}`)).status).toBe('failed'))
    expect(await creditsUsed(elsewhere)).toBe(0)
    expect(await send(elsewhere)).toMatchObject({ id, status: 'done' })
    expect([model.requests.length, await creditsUsed(elsewhere)]).toEqual([2, 1])
  })
})
