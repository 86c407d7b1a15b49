import type { ChatEvents, ChatMessage } from '@iaa/contracts'
import { notifyManager, useQuery } from '@tanstack/react-query'
import { noop, omit } from 'es-toolkit'
import { create } from 'zustand'

import { getMessage } from '@/api'
import { queryClient, refreshTopics } from '@/lib/query-client'
import { onSessionEnd } from '@/lib/session'
import { socket } from '@/lib/socket'

import { findMessage, SENDING, updateMessage } from './message-cache'
import type { ReplyProgress } from './ReplyUnderWay'

const CHECK_EVERY_MS = { withSocket: 5000, withoutSocket: 1000 }

/** Deltas by message and index. They are kept out of the query cache, so that one re-renders only its own message. */
const useDeltas = create<Record<string, Record<number, string>>>(() => ({}))
/** What the assistant is looking at, by message, until its next words. */
const useActivities = create<Record<string, string>>(() => ({}))

function endActivity(messageId: string): void {
  useActivities.setState(activities => omit(activities, [messageId]), true)
}

async function readReply(id: string): Promise<ChatMessage['status']> {
  const { data: reply } = await getMessage({ path: { id }, throwOnError: true })
  // In one batch, so that the streamed text stays on screen until the finished reply replaces it.
  notifyManager.batch(() => {
    updateMessage(reply)
    if (reply.status !== 'sending') notifyManager.schedule(() => useDeltas.setState(deltas => omit(deltas, [id]), true))
  })
  return reply.status
}

function finish({ threadId, messageId }: ChatEvents['done']): void {
  endActivity(messageId)
  const known = findMessage(threadId, messageId)
  // If this read fails, the check in useReplyProgress makes another.
  if (known && known.status !== 'done') readReply(messageId).catch(noop)
  // Unless it has overtaken our own request, an unknown reply was asked for on another device.
  if (!known && queryClient.isMutating({ mutationKey: SENDING }) === 0) void refreshTopics('chat')
}

socket.on('delta', ({ messageId, index, text }) => {
  useDeltas.setState(deltas => ({ [messageId]: { ...deltas[messageId], [index]: text } }))
  endActivity(messageId)
})
socket.on('activity', ({ messageId, label }) => useActivities.setState({ [messageId]: label }))
socket.on('done', finish).on('error', finish)
onSessionEnd(() => useDeltas.setState({}, true))

/** The stored text of a reply that is being written, and the deltas that follow it without a gap. */
export function useReplyProgress({ id, text, nextDelta }: ChatMessage): ReplyProgress {
  // The socket only makes a reply faster. Reading it now and then makes it whole even if every event is lost.
  useQuery({
    queryKey: [{ replyUnderWay: id }],
    queryFn: () => readReply(id),
    refetchInterval: () => (socket.connected ? CHECK_EVERY_MS.withSocket : CHECK_EVERY_MS.withoutSocket),
    gcTime: 0,
  })

  const streamed = useDeltas(({ [id]: deltas = {} }) => {
    let whole = text
    for (let index = nextDelta; index in deltas; index++) whole += deltas[index]
    return whole
  })
  return { text: streamed, activity: useActivities(activities => activities[id]) }
}
