import { randomUUID } from 'node:crypto'

import { ask, sendMessage, startThread } from '@iaa/driver/chat'
import { runTool } from '@iaa/driver/tools'
import { maxBy, minBy } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { DAY, refusalOf, serveForTests } from '../support/server.ts'
import { openChat } from './support.ts'

const server = await serveForTests()
const QUESTION = 'which post got the most comments?'
const cardsOf = ({ result }) => result.blocks.flatMap(block => block.posts ?? [])

describe('computed replies', () => {
  it('names the most commented post at once, with no model, and follows up on it', async () => {
    const chat = await openChat(server)
    const posts = chat.account.posts.filter(post => post.comments !== null)
    const best = maxBy(posts, post => post.comments)
    const calls = server.simulators.model.requests.length

    const { reply } = await chat.send(QUESTION)
    expect(reply).toMatchObject({ status: 'done', result: { answeredBy: 'analyst' } })
    expect(reply.text).toContain(`${best.comments.toLocaleString('en-US')} comments`)
    expect(cardsOf(reply)[0]).toMatchObject({ id: best.id, permalink: best.permalink })
    expect(cardsOf(await chat.ask('and the least?')).map(card => card.id)).toContain(
      minBy(posts, post => post.comments).id,
    )
    expect(server.simulators.model.requests).toHaveLength(calls)
    expect(await chat.creditsUsed()).toBe(2)
  })

  it('answers its own starters, and a greeting without a model', async () => {
    const chat = await openChat(server)
    const { questions } = await chat.api('/chat/starters')
    expect(questions.length).toBeGreaterThanOrEqual(3)
    for (const question of [...questions, 'hi', 'what can you do?'])
      expect([question, (await chat.ask(question)).result.answeredBy]).toEqual([question, 'analyst'])
  })

  it('shows related figures for an open message when there is no model, and charges only if there are some', async () => {
    const chat = await openChat(server)
    server.simulators.model.reset()
    const related = await chat.ask('why did my reach drop?')
    expect(related.text).toMatch(/^Related figures\n[\s\S]*reach[\s\S]*needs an AI model/)
    expect([related.result.answeredBy, await chat.creditsUsed()]).toEqual(['stand-in', 1])

    const { result } = await chat.ask('I am getting hateful messages and feel awful')
    expect([result.answeredBy, result.followUps.length, await chat.creditsUsed()]).toEqual(['stand-in', 3, 1])
    expect(server.simulators.model.requests).toEqual([])
  })

  it('keeps its subject from a result, and through a failure, its Retry and the written reply', async () => {
    const chat = await openChat(server, { plan: 'pro' })
    const post = chat.account.posts.find((post, index) => index > 3 && post.reach)
    const run = await runTool(chat, 'post-performance', { post: post.id })
    const { id } = await startThread(chat, { about: { kind: 'toolRun', id: run.id } })
    const reach = async () => (await ask(chat, chat.socket, 'What was the reach?', id)).text
    expect(await reach()).toContain(post.reach.toLocaleString('en-US'))

    chat.script({ failure: 'unauthorized' }, { text: 'Roses are red.' })
    const failed = await ask(chat, chat.socket, chat.request, id)
    await chat.follow(() => chat.api(`/chat/messages/${failed.id}/retry`, { method: 'POST' }))
    expect(await reach()).toContain(post.reach.toLocaleString('en-US'))
  })
})

describe('threads', () => {
  it('titles a thread from its first message, and lists by latest activity', async () => {
    const chat = await openChat(server)
    const titles = async () => (await chat.api('/chat/threads')).items.map(thread => thread.title)
    expect(await titles()).toEqual([])
    await chat.send(QUESTION)
    await ask(chat, chat.socket, `write\n me ${'something lovely '.repeat(9)}`)
    const cut = 'Write me something lovely something lovely something lovely…'
    expect(await titles()).toEqual([cut, 'Which post got the most comments?'])
    await chat.send('hi')
    expect(await titles()).toEqual(['Which post got the most comments?', cut])
  })

  it('pages messages newest first', async () => {
    const chat = await openChat(server)
    const [first, second] = [await chat.send('hi'), await chat.send(QUESTION)]
    const path = `/chat/threads/${chat.thread.id}/messages`
    const page = await chat.api(path, { query: { limit: 3 } })
    expect(page.items).toEqual([second.reply, second.question, first.reply])
    expect(await chat.api(path, { query: { before: page.next } })).toEqual({ items: [first.question], next: null })
  })

  it('deletes a thread with its messages, and keeps the charge', async () => {
    const chat = await openChat(server)
    const { reply } = await chat.send(QUESTION)
    await chat.api(`/chat/threads/${chat.thread.id}`, { method: 'DELETE' })
    expect((await chat.api('/chat/threads')).items).toEqual([])
    expect(await refusalOf(chat.api(`/chat/messages/${reply.id}`))).toMatchObject({ status: 404 })
    expect(await refusalOf(chat.send(QUESTION))).toMatchObject({ status: 404 })
    expect(await chat.creditsUsed()).toBe(1)
  })

  it('starts a thread about a tool run, for free, and tells the model of it', async () => {
    const chat = await openChat(server)
    const run = await runTool(chat, 'rate-calculator', { deliverable: 'reel', currency: 'USD' })
    const thread = await startThread(chat, { about: { kind: 'toolRun', id: run.id } })
    expect((await chat.api(`/chat/threads/${thread.id}/messages`)).items).toMatchObject([
      { role: 'assistant', result: run.result },
    ])
    expect(await chat.creditsUsed()).toBe(1)
    await ask(chat, chat.socket, chat.request, thread.id)
    const [{ messages }] = chat.modelRequests()
    expect(messages.map(({ role }) => role)).toEqual(['system', 'user', 'assistant', 'user'])
    expect(messages[2].content.replaceAll(/\[|\]\(f\d+\)/g, '')).toContain(run.output.split('\n')[0])
  })

  it("shows nothing of one user's chat to another", async () => {
    const [owner, other] = [await openChat(server), await openChat(server)]
    const { reply } = await owner.send(QUESTION)
    const run = await runTool(owner, 'best-posting-times')
    const [thread, message] = [`/chat/threads/${owner.thread.id}`, `/chat/messages/${reply.id}`]
    const refusals = await Promise.all(
      [
        other.api(thread),
        other.api(thread, { method: 'DELETE' }),
        other.api(`${thread}/messages`),
        sendMessage(other, owner.thread.id, 'hi'),
        other.api(message),
        other.api(`${message}/retry`, { method: 'POST' }),
        other.api(`${message}/stop`, { method: 'POST' }),
        ...['toolRun', 'automationRun', 'inboxItem'].map(kind => startThread(other, { about: { kind, id: run.id } })),
      ].map(refusalOf),
    )
    expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]))
  })

  it('refuses an empty or over-long message, and a user with no Instagram account, for free', async () => {
    const chat = await openChat(server)
    expect(await refusalOf(chat.send('x'.repeat(2001)))).toMatchObject({
      status: 400,
      message: 'A message can have up to 2,000 characters; this has 2,001.',
    })
    expect(await refusalOf(chat.send(' \n'))).toMatchObject({ status: 400 })
    expect(await chat.creditsUsed()).toBe(0)
    const newcomer = await server.signIn()
    expect(await refusalOf(sendMessage(newcomer, (await startThread(newcomer)).id, 'hi', randomUUID()))).toMatchObject({
      status: 409,
      code: 'not_connected',
    })
  })
})

describe('with no model at all', async () => {
  const bare = await serveForTests()
  bare.runtime.services.model = null

  it('says that a model is needed, offers three questions, and charges nothing', async () => {
    const chat = await openChat(bare)
    const requestId = randomUUID()
    const exchange = await chat.send(chat.request, requestId)
    expect(exchange.reply.text).toContain('needs an AI model')
    expect(exchange.reply.result.followUps).toHaveLength(3)
    expect(await chat.send(chat.request, requestId)).toEqual(exchange)
    expect(await chat.creditsUsed()).toBe(0)
  })

  it('clears away a thread that never got a message', async () => {
    const chat = await openChat(bare)
    const { threadId } = await ask(chat, chat.socket, 'hi')
    await bare.advance(8 * DAY)
    expect(await refusalOf(chat.api(`/chat/threads/${chat.thread.id}`))).toMatchObject({ status: 404 })
    expect(await chat.api(`/chat/threads/${threadId}`)).toMatchObject({ title: 'Hi' })
  })
})
