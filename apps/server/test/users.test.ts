import { setTimeout as sleep } from 'node:timers/promises'

import { sessions } from '@iaa/db'
import { openSocket } from '@iaa/driver/creator'
import { createGoogleSimulator } from '@iaa/simulators/google'
import { ofetch } from 'ofetch'
import { describe, expect, it } from 'vitest'

import { refusalOf, serveForTests } from './support/server.ts'

const server = await serveForTests()
const { google } = server.simulators
const guest = ofetch.create({ baseURL: server.url, retry: false })
const signInWith = (idToken, timeZone = 'UTC') => guest('/auth/google', { method: 'POST', body: { idToken, timeZone } })

describe('signing in', () => {
  // First, while Google's keys are not cached yet.
  it.each([
    ['down', () => new Response('<html>down</html>', { status: 502 })],
    ['garbled', () => Response.json({ keys: 'nonsense' })],
    ['too slow', () => sleep(6000, new Response())],
  ])('answers 503, which ends no session, when Google is %s', async (_, answer) => {
    google.faults.keys = answer
    const refusal = await refusalOf(signInWith(await google.issueIdToken('a@example.com')))
    delete google.faults.keys
    expect(refusal).toMatchObject({ status: 503, code: 'google_unavailable' })
  })

  it('keys the user on sub, follows a changed email and keeps the first time zone', async () => {
    const first = await signInWith(await google.issueIdToken('old@example.com', { sub: '1' }), ' asia/tokyo ')
    const second = await signInWith(await google.issueIdToken('new@example.com', { sub: '1' }), 'Europe/Paris')
    expect(second.user).toMatchObject({
      id: first.user.id,
      email: 'new@example.com',
      timeZone: 'Asia/Tokyo',
      plan: 'free',
    })
  })

  it.each([
    ['another audience', { aud: 'someone-else' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 400 }],
    ['an unverified email', { email_verified: false }],
  ])('refuses a token with %s', async (_, claims) => {
    expect(await refusalOf(signInWith(await google.issueIdToken('a@example.com', claims)))).toMatchObject({
      status: 401,
    })
  })

  it('refuses a token that Google did not sign', async () => {
    for (const token of [await createGoogleSimulator().issueIdToken('a@example.com'), 'not-a-token'])
      expect(await refusalOf(signInWith(token))).toMatchObject({ status: 401 })
  })
})

describe('a session', () => {
  it('is stored only as a hash', async () => {
    const { token } = await server.signIn()
    expect(JSON.stringify(await server.runtime.db.select().from(sessions))).not.toContain(token)
  })

  it("ends at sign-out, with its socket, and leaves the user's other sessions", async () => {
    const phone = await server.signIn({ email: 'two@example.com' })
    const tablet = await server.signIn({ email: 'two@example.com' })
    const socket = await openSocket(phone)
    const closed = new Promise(resolve => socket.once('disconnect', resolve))
    await phone.api('/auth/sign-out', { method: 'POST' })
    await closed
    expect(await refusalOf(phone.api('/me'))).toMatchObject({ status: 401 })
    await expect(openSocket(phone)).rejects.toThrow('signed_out')
    expect(await tablet.api('/me')).toMatchObject({ id: phone.user.id })
  })

  it('is checked before the body', async () => {
    for (const body of ['{broken', '{"timeZone":7}'])
      expect(
        await refusalOf(guest('/me', { method: 'PATCH', body, headers: { 'content-type': 'application/json' } })),
      ).toMatchObject({ status: 401 })
  })
})

it('names the field and the cause of invalid input', async () => {
  const { api } = await server.signIn()
  expect(await refusalOf(api('/me', { method: 'PATCH', body: { timeZone: 'Mars/Olympus' } }))).toMatchObject({
    status: 400,
    fields: { timeZone: expect.stringContaining('not a time zone') },
  })
  expect(await api('/me', { method: 'PATCH', body: { timeZone: 'america/new york' } })).toMatchObject({
    timeZone: 'America/New_York',
  })
})
