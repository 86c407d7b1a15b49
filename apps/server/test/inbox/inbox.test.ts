import { randomUUID } from 'node:crypto'

import { inboxItems } from '@iaa/db'
import { openSocket } from '@iaa/driver/creator'
import { eq } from 'drizzle-orm'
import { describe, expect, it, onTestFinished } from 'vitest'

import { addNotice, deliver } from '../../src/modules/inbox/index.ts'
import { DAY, readWhole, refusalOf, serveForTests } from '../support/server.ts'

const server = await serveForTests({ settings: { APP_BUNDLE_ID: 'com.example.assistant' } })
const {
  runtime,
  simulators: { push },
} = server

async function send(creator, method, overrides = {}) {
  const runId = randomUUID()
  const body = { blocks: [{ type: 'text', text: 'You gained 42 followers.' }], evidence: [], answeredBy: 'analyst' }
  await deliver(
    runtime,
    {
      userId: creator.user.id,
      connectionId: null,
      occasion: runId,
      runId,
      kind: 'briefing',
      title: 'Daily briefing',
      body,
      ...overrides,
    },
    method,
  )
  await runtime.jobs.drain()
  return runId
}

async function withPhone(platform = 'ios', { token = randomUUID(), ...identity } = {}) {
  const creator = await server.signIn(identity)
  await creator.api('/me/push-token', { method: 'PUT', body: { token, platform } })
  return { ...creator, pushToken: token, pushes: () => push.receivedBy(token) }
}

const inboxOf = creator => readWhole(creator, '/inbox')

describe('the inbox', () => {
  it('lists newest first, and keeps count of what is unread', async () => {
    const creator = await server.signIn({ timeZone: 'Asia/Tokyo' })
    for (const title of ['First', 'Second', 'Third']) await send(creator, 'inapp', { title })
    const items = await inboxOf(creator)
    expect(items.map(item => item.title)).toEqual(['Third', 'Second', 'First'])
    expect(items[0]).toMatchObject({
      isRead: false,
      preview: 'You gained 42 followers.',
      createdOn: expect.stringMatching(/^Jan 21, 12:00\sAM$/),
    })

    await creator.api(`/inbox/${items[0].id}`, { method: 'PATCH', body: { isRead: true } })
    expect(await creator.api(`/inbox/${items[0].id}`)).toMatchObject({ isRead: true })
    expect(await creator.api('/inbox/unread')).toEqual({ count: 2 })
    await creator.api('/inbox/read-all', { method: 'POST' })
    expect(await creator.api('/inbox/unread')).toEqual({ count: 0 })
  })

  it("keeps one user out of another's items", async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()]
    await send(owner, 'inapp')
    const [{ id }] = await inboxOf(owner)
    expect(await refusalOf(other.api(`/inbox/${id}`))).toMatchObject({ status: 404 })
    expect(await refusalOf(other.api(`/inbox/${id}`, { method: 'PATCH', body: { isRead: true } }))).toMatchObject({
      status: 404,
    })
    await other.api('/inbox/read-all', { method: 'POST' })
    expect(await owner.api('/inbox/unread')).toEqual({ count: 1 })
  })

  it('tells an open app at once', async () => {
    const creator = await server.signIn()
    const socket = await openSocket(creator)
    onTestFinished(() => socket.close())
    const change = new Promise(resolve => socket.once('changed', resolve))
    await send(creator, 'inapp')
    expect((await change).topics).toContain('inbox')
  })
})

describe('delivery', () => {
  it('pushes only what was asked for, and a tap opens where the text is', async () => {
    const creator = await withPhone()
    await send(creator, 'inapp')
    await send(creator, 'both')
    const runId = await send(creator, 'push')
    const items = await inboxOf(creator)
    expect(items).toHaveLength(2)
    expect(await creator.api('/inbox/unread')).toEqual({ count: 2 })
    expect(creator.pushes()).toMatchObject([
      {
        platform: 1,
        topic: 'com.example.assistant',
        title: 'Daily briefing',
        message: 'You gained 42 followers.',
        data: { body: { opens: 'inboxItem', id: items[0].id } },
      },
      { data: { body: { opens: 'automationRun', id: runId } } },
    ])
  })

  it('prunes a push-only item after 30 days, and none that is in the inbox', async () => {
    const creator = await withPhone()
    const listed = await send(creator, 'both')
    await send(creator, 'push')
    await server.advance(2 * DAY)
    const recent = await send(creator, 'push')
    await server.advance(29 * DAY)
    const kept = await runtime.db.select().from(inboxItems).where(eq(inboxItems.userId, creator.user.id))
    expect(kept.map(({ runId }) => runId).sort()).toEqual([listed, recent].sort())
  })

  it('sends Android its data as text, and no topic, which would broadcast', async () => {
    const creator = await withPhone('android')
    await addNotice(runtime, {
      userId: creator.user.id,
      occasion: 'expired',
      title: 'Reconnect Instagram',
      text: 'Automations are paused.',
    })
    await runtime.jobs.drain()
    const [sent] = creator.pushes()
    expect(JSON.parse(sent.data.body)).toEqual({ opens: 'inboxItem', id: (await inboxOf(creator))[0].id })
    expect(sent).not.toHaveProperty('topic')
  })

  it('makes one item and one push for an occasion, and neither if the transaction fails', async () => {
    const creator = await withPhone()
    const notice = { userId: creator.user.id, occasion: 'undone', title: 'Undone', text: 'Never sent.' }
    await expect(
      runtime.transaction(() => addNotice(runtime, notice).then(() => Promise.reject(new Error('undo')))),
    ).rejects.toThrow('undo')
    await Promise.all([1, 2, 3].map(() => send(creator, 'both', { occasion: 'once' })))
    expect(await inboxOf(creator)).toHaveLength(1)
    expect(creator.pushes()).toHaveLength(1)
  })

  it('falls back to the inbox with no token, a local one, or permission withdrawn', async () => {
    const withdrawn = await withPhone()
    await withdrawn.api('/me/push-token', { method: 'DELETE' })
    for (const creator of [await server.signIn(), await withPhone('local'), withdrawn]) {
      await send(creator, 'push')
      expect(await inboxOf(creator)).toHaveLength(1)
    }
    expect(withdrawn.pushes()).toEqual([])
  })

  it.each([
    ['ServiceUnavailable', 1],
    ['', 1],
    ['BadDeviceToken', 1],
    ['Requested entity was not found.', 1],
    ['Unregistered', 0],
  ])('falls back when a push fails with "%s", and drops only a dead token', async (reason, laterPushes) => {
    const creator = await withPhone()
    push.failFor(creator.pushToken, reason)
    await send(creator, 'push')
    expect(await inboxOf(creator)).toHaveLength(1)
    push.failFor(creator.pushToken, null)
    await send(creator, 'both', { title: 'Later' })
    expect(creator.pushes().filter(sent => sent.title === 'Later')).toHaveLength(laterPushes)
  })

  it('fits a long reply into a push, without its markdown', async () => {
    const creator = await withPhone()
    const markdown = `## Monday\n**Your best post** is [this reel](https://www.instagram.com/p/a). ${'👩‍👩‍👧‍👦'.repeat(2000)}`
    await send(creator, 'both', { body: { blocks: [{ type: 'prose', markdown }], evidence: [], answeredBy: 'model' } })
    expect(creator.pushes()[0].message).toMatch(/^Monday Your best post is this reel\. .*…$/)
  })
})

describe('a push token', () => {
  it('belongs to the last user who sent it', async () => {
    const first = await withPhone()
    const second = await withPhone('ios', { token: first.pushToken })
    await send(first, 'both', { title: 'For the first' })
    await send(second, 'both', { title: 'For the second' })
    expect(second.pushes().map(sent => sent.title)).toEqual(['For the second'])
  })

  it("goes at sign-out, and leaves the user's other phone alone", async () => {
    const [phone, tablet] = [
      await withPhone('ios', { email: 'two@example.com' }),
      await withPhone('android', { email: 'two@example.com' }),
    ]
    await phone.api('/auth/sign-out', { method: 'POST' })
    await send(tablet, 'both')
    expect([phone.pushes().length, tablet.pushes().length]).toEqual([0, 1])
  })
})
