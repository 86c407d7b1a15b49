import type { ChatMessage } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import { omit } from 'es-toolkit'
import { create } from 'zustand'

import { getMessage } from '@/api'
import { onSessionEnd } from '@/lib/session'
import { socket } from '@/lib/socket'

import { updateMessage } from './message-cache'

const CHECK_EVERY_MS = { withSocket: 5000, withoutSocket: 1000 }

/** Deltas by message and index. They are kept out of the query cache, so that one re-renders only its own message. */
const useDeltas = create<Record<string, Record<number, string>>>(() => ({}))

async function readReply(id: string): Promise<ChatMessage['status']> {
  const { data: reply } = await getMessage({ path: { id }, throwOnError: true })
  updateMessage(reply)
  return reply.status
}

async function finish({ messageId }: { messageId: string }): Promise<void> {
  // If this read fails, the check in useStreamedText makes another.
  const status = await readReply(messageId).catch(() => 'sending')
  if (status !== 'sending')
    useDeltas.setState(deltas => omit(deltas, [messageId]), true)
}

socket.on('delta', ({ messageId, index, text }) => useDeltas.setState(deltas => ({ [messageId]: { ...deltas[messageId], [index]: text } })))
socket.on('done', finish).on('error', finish)
onSessionEnd(() => useDeltas.setState({}, true))

/** The stored text of a reply that is being written, and the deltas that follow it without a gap. */
export function useStreamedText({ id, text, nextDelta }: ChatMessage): string {
  // The socket only makes a reply faster. Reading it now and then makes it whole even if every event is lost.
  useQuery({
    queryKey: [{ replyUnderWay: id }],
    queryFn: () => readReply(id),
    refetchInterval: () => socket.connected ? CHECK_EVERY_MS.withSocket : CHECK_EVERY_MS.withoutSocket,
    gcTime: 0,
  })

  return useDeltas(({ [id]: deltas = {} }) => {
    let whole = text
    for (let index = nextDelta; index in deltas; index++)
      whole += deltas[index]
    return whole
  })
}
