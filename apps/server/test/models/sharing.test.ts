import { chatMessages } from '@iaa/db'
import { sendMessage, startThread } from '@iaa/driver/chat'
import { countBy, range } from 'es-toolkit'
import { expect, it, vi } from 'vitest'

import { openModel } from '../../src/modules/assistant/model/session.ts'
import { openChat } from '../chat/support.ts'
import { creditsUsed, serveForTests } from '../support/server.ts'
import { setModel } from './support.ts'

const server = await serveForTests({ settings: { AI_CONCURRENCY: '2' } })
const { runtime } = server
const { model } = server.simulators

/** Sends messages, each in a thread of its own, on which the model waits for `model.resume()`. */
async function flood(chat, count) {
  chat.script({ text: 'At last.', pausesAfter: '' })
  const replies = []
  for (const _ of range(count))
    replies.push((await sendMessage(chat, (await startThread(chat)).id, chat.request)).reply)
  await vi.waitFor(() => expect(chat.modelRequests()).toHaveLength(1), 20_000)
  return async () => {
    const stored = await Promise.all(replies.map(({ id }) => chat.api(`/chat/messages/${id}`)))
    return countBy(stored, ({ status, failure }) => failure ?? status)
  }
}

it("answers another user during a flood, and refuses the flood's excess for free", async () => {
  setModel(server)
  const [flooder, other] = [await openChat(server), await openChat(server, { plan: 'pro' })]
  const outcomes = await flood(flooder, 10)
  expect(await other.ask()).toMatchObject({ status: 'done' })
  await vi.waitFor(async () => expect((await outcomes()).sending).toBe(6), 20_000)
  expect(Object.keys(await outcomes())).toContainEqual(expect.stringContaining('several AI requests under way'))
  expect(flooder.modelRequests()).toHaveLength(1)

  model.resume()
  await runtime.background.drain()
  expect(await creditsUsed(flooder)).toBe(6)
})

it('counts the wait in the queue toward the deadline', async () => {
  setModel(server, undefined, { AI_TIMEOUT_SECONDS: 120 })
  const chat = await openChat(server)
  await flood(chat, 1)
  runtime.settings.AI_TIMEOUT_SECONDS = 0.2
  expect(await chat.ask()).toMatchObject({ status: 'failed', failure: expect.stringContaining('too long') })
  expect(chat.modelRequests()).toHaveLength(1)
})

it('lets a creator chat while their background work waits', async () => {
  setModel(server)
  const chat = await openChat(server)
  using jobs = new DisposableStack()
  for (const _ of range(20)) jobs.use(openModel(runtime, chat.user, { isBackground: true }))
  expect(await chat.ask()).toMatchObject({ status: 'done' })
})

// It stops the file's server, so it comes last.
it('at shutdown fails waiting replies at once, and begins no new call', async () => {
  setModel(server)
  const chat = await openChat(server)
  await flood(chat, 4)
  const stopped = server.stop()
  const failures = async () => (await runtime.db.select().from(chatMessages)).filter(m => /restart/.test(m.failure))
  await vi.waitFor(async () => expect(await failures()).toHaveLength(3), 20_000)
  model.resume()
  await stopped
  expect(chat.modelRequests()).toHaveLength(1)
})
