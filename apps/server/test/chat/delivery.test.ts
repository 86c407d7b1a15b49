import { randomUUID } from 'node:crypto'

import { chatMessages, ledger } from '@iaa/db'
import { openSocket } from '@iaa/driver/creator'
import { eq } from 'drizzle-orm'
import { countBy, range } from 'es-toolkit'
import { afterEach, describe, expect, it, vi } from 'vitest'

import { chargeCredit } from '../../src/modules/plans/index.ts'
import { refusalOf, serveForTests } from '../support/server.ts'
import { nextEvent, openChat } from './support.ts'

const server = await serveForTests()
const {
  runtime,
  simulators: { model },
} = server
const usualSettings = { ...runtime.settings }
const PAUSED = { text: 'Crumb by crumb, we rise together.', pausesAfter: 'Crumb by crumb,' }
const proseOf = ({ result }) => result.blocks[0].markdown
const post = (chat, reply, action) => chat.api(`/chat/messages/${reply.id}/${action}`, { method: 'POST' })
const stored = (chat, reply) => chat.api(`/chat/messages/${reply.id}`)

/** A reply that has shown its first words, and waits for `model.resume()`. */
async function pausedReply(chat) {
  chat.script(PAUSED)
  const { reply } = await chat.send()
  await vi.waitFor(async () => expect((await stored(chat, reply)).text).toBe(PAUSED.pausesAfter), 20_000)
  return reply
}

afterEach(() => {
  model.reset()
  Object.assign(runtime.settings, usualSettings)
})

describe('streaming', () => {
  it('sends numbered deltas that add up to the stored reply', async () => {
    const chat = await openChat(server)
    chat.script({ text: PAUSED.text, tokensPerSecond: 40 })
    const { reply, deltas } = await chat.follow(async () => (await chat.send()).reply)
    expect(deltas.length).toBeGreaterThan(1)
    expect(deltas.map(delta => delta.index)).toEqual(range(deltas.length))
    expect(deltas.map(delta => delta.text).join('')).toBe(PAUSED.text)
    expect(proseOf(reply)).toBe(PAUSED.text)
    expect(await chat.creditsUsed()).toBe(1)
  })

  it('is whole for an app that reconnects in mid-stream', async () => {
    const chat = await openChat(server)
    chat.socket.close()
    const reply = await pausedReply(chat)
    const socket = await openSocket(chat)
    const deltas = []
    socket.on('delta', delta => deltas.push(delta))
    const { text, nextDelta } = await stored(chat, reply)
    model.resume()
    await nextEvent(socket, 'done')
    socket.close()
    expect(
      text +
        deltas
          .filter(({ index }) => index >= nextDelta)
          .map(delta => delta.text)
          .join(''),
    ).toBe(PAUSED.text)
  })

  it('finishes and stores a reply that nobody is listening to', async () => {
    const chat = await openChat(server)
    chat.socket.close()
    const { reply } = await chat.send()
    await runtime.background.drain()
    expect(await stored(chat, reply)).toMatchObject({ status: 'done' })
  })
})

describe('failures', () => {
  const LOOK_UP = { toolCalls: [{ name: 'query_account', input: { ask: 'followers' } }] }
  it.each([
    ...[
      'unauthorized',
      'serverError',
      'errorEvent',
      'noFinishReason',
      'malformedChunk',
      'connectionCut',
      'stall',
      'onlyReasoning',
    ].map(failure => [failure, [{ failure }]]),
    ['a blank reply', [{ text: ' \n' }]],
    ['only inline thinking', [{ text: '<think>Hmm.</think>' }]],
    ['endless look-ups', [{ ...LOOK_UP, times: 6 }]],
    ['reasoning after a look-up', [{ ...LOOK_UP, text: 'Let me look.' }, { failure: 'onlyReasoning' }]],
  ])('%s fails for free, and Retry charges once', async (name, cues) => {
    const chat = await openChat(server)
    chat.script(...cues)
    runtime.settings.AI_TIMEOUT_SECONDS = name === 'stall' ? 0.3 : 120
    const failure = nextEvent(chat.socket, 'error')
    const failed = await chat.ask()
    expect(failed).toMatchObject({ status: 'failed', text: '', result: null, failure: (await failure).reason })
    expect(failed.failure).toContain(name === 'stall' ? 'too long' : 'AI model')
    expect(await chat.creditsUsed()).toBe(0)

    runtime.settings.AI_TIMEOUT_SECONDS = 120
    chat.script({ text: 'Second time lucky.' })
    const { reply, deltas } = await chat.follow(async () =>
      (await Promise.all([post(chat, failed, 'retry'), post(chat, failed, 'retry')])).find(
        ({ status }) => status === 'sending',
      ),
    )
    expect(proseOf(reply)).toBe('Second time lucky.')
    expect(deltas[0].index).toBe(failed.nextDelta)
    expect(await chat.creditsUsed()).toBe(1)
    expect(server.logLines.join()).not.toContain('Write a poem')
  })

  it('fails a reply whose process stopped renewing its credit, and keeps that process from finishing it', async () => {
    const chat = await openChat(server)
    const reply = await pausedReply(chat)
    await runtime.db
      .update(ledger)
      .set({ leaseUntil: new Date(0) })
      .where(eq(ledger.userId, chat.user.id))
    await runtime.catchUp()
    expect(await stored(chat, reply)).toMatchObject({
      status: 'failed',
      failure: expect.stringContaining('interrupted'),
    })
    expect(await chat.creditsUsed()).toBe(0)
    expect((await chat.follow(() => post(chat, reply, 'retry'))).reply.status).toBe('done')
  })

  it("stops calling the model at the operator's daily ceiling, but still computes", async () => {
    const chat = await openChat(server)
    await chat.ask()
    runtime.settings.AI_DAILY_CALLS = 1
    expect(await chat.ask()).toMatchObject({ status: 'failed', failure: expect.stringContaining('limit for today') })
    expect(chat.modelRequests()).toHaveLength(1)
    expect(await chat.ask('how many followers do I have?')).toMatchObject({ status: 'done' })
  })
})

describe('credits', () => {
  it('keeps and charges what was shown before Stop', async () => {
    const chat = await openChat(server)
    const begun = await pausedReply(chat)
    const { reply } = await chat.follow(() => post(chat, begun, 'stop').then(() => begun))
    expect(reply.text).toBe(`${PAUSED.pausesAfter}\n\nYou stopped this reply.`)
    expect(await chat.creditsUsed()).toBe(1)
  })

  it('keeps its linked figures after Stop, and no untied count', async () => {
    const chat = await openChat(server)
    const shown = 'It got [](p1.likes) likes and 987,654 views'
    chat.script({ text: `${shown}. And then some.`, pausesAfter: shown })
    const { reply: begun } = await chat.send()
    await vi.waitFor(async () => expect((await stored(chat, begun)).text).toContain('likes and'), 20_000)
    const { reply } = await chat.follow(() => post(chat, begun, 'stop').then(() => begun))
    expect(reply.result.blocks[0].figures).toMatchObject([{ value: chat.account.posts[0].likes }])
    expect(reply.text).not.toContain('987')
  })

  it('hears of a Stop that another process took', async () => {
    const chat = await openChat(server)
    const begun = await pausedReply(chat)
    const { reply } = await chat.follow(() =>
      runtime.db
        .update(chatMessages)
        .set({ isStopped: true })
        .where(eq(chatMessages.id, begun.id))
        .then(() => begun),
    )
    expect(proseOf(reply)).toBe(PAUSED.pausesAfter)
  })

  it('charges nothing for a Stop before any text', async () => {
    const chat = await openChat(server)
    chat.script({ pausesAfter: '' })
    const { reply: begun } = await chat.send()
    expect((await chat.follow(() => post(chat, begun, 'stop').then(() => begun))).reply.status).toBe('failed')
    expect(await chat.creditsUsed()).toBe(0)
  })

  it.each([
    ['after', 1],
    ['before', 0],
  ])('deleting the thread %s text has shown costs %i', async (when, cost) => {
    const chat = await openChat(server)
    if (when === 'before') chat.script({ pausesAfter: '' })
    await (when === 'after' ? pausedReply(chat) : chat.send())
    await chat.api(`/chat/threads/${chat.thread.id}`, { method: 'DELETE' })
    await runtime.background.drain()
    expect(await chat.creditsUsed()).toBe(cost)
  })

  it.each(['how many followers do I have?', undefined])(
    'answers and charges a repeated request once (%s)',
    async text => {
      const chat = await openChat(server)
      const requestId = randomUUID()
      const exchanges = await Promise.all(range(5).map(() => chat.send(text, requestId)))
      await runtime.background.drain()
      exchanges.push(await chat.send(text, requestId))
      expect(new Set(exchanges.map(({ reply }) => reply.id)).size).toBe(1)
      expect(await chat.creditsUsed()).toBe(1)
    },
  )

  it('gives no free reply for the id of an earlier charge', async () => {
    const chat = await openChat(server)
    const requestId = randomUUID()
    await chargeCredit(runtime, chat.user.id, requestId)
    expect(await refusalOf(chat.send('hi', requestId))).toMatchObject({ status: 409 })
  })

  it('gives the last credit to one of 50 simultaneous requests', async () => {
    const chat = await openChat(server)
    await runtime.transaction(async () => {
      for (const key of range(199)) await chargeCredit(runtime, chat.user.id, `${key}`)
    })
    const statuses = await Promise.all(
      range(50).map(index =>
        chat.send(index % 2 ? 'hi' : undefined).then(
          () => 200,
          error => error.data.paywall && error.status,
        ),
      ),
    )
    await runtime.background.drain()
    expect(countBy(statuses, String)).toEqual({ 200: 1, 402: 49 })
    expect(await chat.creditsUsed()).toBe(200)
    expect((await chat.api(`/chat/threads/${chat.thread.id}/messages`)).items).toHaveLength(2)
  })

  it.each([{}, { ignoresMaxTokens: true, omitsUsage: true }])(
    'cuts the whole reply at 1,500 tokens, and charges for it (%o)',
    async behaviour => {
      const chat = await openChat(server)
      model.configure({ ...behaviour, tokensPerSecond: 1e6 })
      chat.script(
        { text: 'la '.repeat(1000), toolCalls: [{ name: 'query_account', input: { ask: 'followers' } }] },
        { text: 'da '.repeat(1000) },
      )
      const reply = await chat.ask()
      expect(reply.result.isCut).toBe(true)
      expect(reply.text).toContain('was cut')
      expect(proseOf(reply).match(/\w+/g).length).toSatisfy(words => words > 1400 && words <= 1500)
      expect(await chat.creditsUsed()).toBe(1)
    },
  )
})
