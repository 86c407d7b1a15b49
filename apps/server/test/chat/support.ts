import { randomUUID } from 'node:crypto'

import { ask, followReply, sendMessage, startThread } from '@iaa/driver/chat'
import { openSocket } from '@iaa/driver/creator'
import { generateAccount } from '@iaa/simulators/instagram'
import { onTestFinished } from 'vitest'

import { creditsUsed } from '../support/server.ts'

let seed = 4000

/** A connected creator with a socket and a thread. `request` is one that only a model can answer, and no other test sends it. */
export async function openChat(server, { plan = 'free', account = generateAccount({ seed: seed++, posts: 20 }) } = {}) {
  const { requests } = server.simulators.model
  const before = requests.length
  const creator = await server.signIn({ plan, account })
  // Those that labelled the posts are not the chat's.
  requests.length = before
  const socket = await openSocket(creator)
  onTestFinished(() => void socket.close())
  const thread = await startThread(creator)
  // Left alone, the stand-in counts as no model.
  server.simulators.model.configure({})
  const marker = randomUUID().replaceAll(/[^a-f]/g, 'x')
  const request = `Write a poem called ${marker}`
  return {
    ...creator,
    account,
    socket,
    thread,
    request,
    script: (...cues) => server.simulators.model.script(...cues.map(cue => ({ when: marker, ...cue }))),
    modelRequests: () => server.simulators.model.requests.filter(({ prompt }) => prompt.includes(marker)),
    send: (text = request, requestId = undefined) => sendMessage(creator, thread.id, text, requestId),
    ask: (text = request) => ask(creator, socket, text, thread.id),
    follow: begin => followReply(creator, socket, begin),
    creditsUsed: () => creditsUsed(creator),
  }
}

export function nextEvent(socket, name) {
  return new Promise(resolve => socket.once(name, resolve))
}
