import { randomUUID } from 'node:crypto'

import type { ChatEvents, ChatMessage, ChatThread, Exchange, NewThread } from '@iaa/contracts'

import type { Creator, CreatorSocket } from './creator.ts'

export function startThread({ api }: Creator, body: NewThread = {}): Promise<ChatThread> {
  return api('/chat/threads', { method: 'POST', body })
}

/** Resolves as soon as the server has accepted the message. A model's reply is still sending then. */
export function sendMessage(
  { api }: Creator,
  threadId: string,
  text: string,
  requestId: string = randomUUID(),
): Promise<Exchange> {
  return api(`/chat/threads/${threadId}/messages`, { method: 'POST', body: { text, requestId } })
}

export interface Delivery {
  /** As stored, once it is done or has failed. */
  reply: ChatMessage
  /** In order of arrival. */
  deltas: ChatEvents['delta'][]
}

/** Follows on the socket the reply that `begin` sets going, as the app does. */
export async function followReply(
  { api }: Creator,
  socket: CreatorSocket,
  begin: () => Promise<ChatMessage>,
): Promise<Delivery> {
  const deltas: ChatEvents['delta'][] = []
  const ended = new Set<string>()
  let wake = (): void => {}
  const onDelta = (delta: ChatEvents['delta']): void => void deltas.push(delta)
  function onEnd({ messageId }: ChatEvents['done']): void {
    ended.add(messageId)
    wake()
  }

  socket.on('delta', onDelta).on('done', onEnd).on('error', onEnd)
  try {
    const begun = await begin()
    if (begun.status !== 'sending') return { reply: begun, deltas: [] }
    while (!ended.has(begun.id)) await new Promise<void>(resolve => (wake = resolve))
    return {
      reply: await api(`/chat/messages/${begun.id}`),
      deltas: deltas.filter(({ messageId }) => messageId === begun.id),
    }
  } finally {
    socket.off('delta', onDelta).off('done', onEnd).off('error', onEnd)
  }
}

/** Asks in a new thread, or in `threadId`, and waits for the whole reply. */
export async function ask(
  creator: Creator,
  socket: CreatorSocket,
  text: string,
  threadId?: string,
): Promise<ChatMessage> {
  const id = threadId ?? (await startThread(creator)).id
  return (await followReply(creator, socket, async () => (await sendMessage(creator, id, text)).reply)).reply
}
