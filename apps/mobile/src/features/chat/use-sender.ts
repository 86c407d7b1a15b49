import type { ErrorBody, Exchange } from '@iaa/contracts'
import { messageTextSchema } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { createThread, sendMessage } from '@/api'
import { NO_ANSWER } from '@/lib/api-client'
import { openPaywall } from '@/lib/paywall'
import { refreshTopics } from '@/lib/query-client'

import { NEW_CHAT, readDraft, writeDraft } from './drafts'
import { addExchange, SENDING, startHistory } from './message-cache'
import { dropUnconfirmed, findUnconfirmed, keepUnconfirmed } from './unconfirmed-sends'

export interface Sender {
  /** Whose draft the composer shows. */
  place: string
  send: (text: string) => void
  isSending: boolean
  /** Why the last message was not taken. */
  problem?: string
  clearProblem: () => void
}

async function startThread(): Promise<string> {
  const { data: thread } = await createThread({ body: {}, throwOnError: true })
  startHistory(thread.id)
  return thread.id
}

/** Sending the same words again repeats the same request, so one whose answer was lost is never charged twice. */
async function deliver(threadId: string | undefined, typed: string): Promise<Exchange> {
  const { data: text, error: invalid } = messageTextSchema.safeParse(typed)
  if (invalid) throw new Error(invalid.issues[0]!.message)
  const place = threadId ?? NEW_CHAT
  const earlier = findUnconfirmed(place, text)
  const send = earlier ?? {
    text,
    requestId: randomUUID(),
    threadId: threadId ?? (await startThread()),
    sentAt: Date.now(),
  }
  await keepUnconfirmed(place, send)

  const { data, error } = await sendMessage({ path: { id: send.threadId }, body: { text, requestId: send.requestId } })
  const isThreadGone = error?.code === 'not_found'
  if (data || isThreadGone) dropUnconfirmed(place)
  if (data) return data
  // The chat that the first try started has been deleted since.
  if (isThreadGone && earlier && !threadId) return deliver(threadId, text)
  // It may have been taken, and its reply's events were ignored while it was being sent.
  if (error.code === NO_ANSWER) void refreshTopics('chat')
  throw error
}

/** Sends to a thread, or to a new one if there is none. A message leaves the composer only once the server has taken it. */
export function useSender(threadId: string | undefined, onSent?: (exchange: Exchange) => void): Sender {
  const place = threadId ?? NEW_CHAT

  const sending = useMutation<Exchange, Pick<ErrorBody, 'message' | 'paywall'>, string>({
    mutationKey: SENDING,
    mutationFn: text => deliver(threadId, text),
    onSuccess: (exchange, text) => {
      addExchange(exchange)
      const draft = readDraft(place)
      if (draft.startsWith(text)) writeDraft(place, draft.slice(text.length).trimStart())
    },
    // A suggestion that was refused lands in the composer too, ready to be sent again.
    onError: (_error, text) => writeDraft(place, readDraft(place) || text),
  })

  function send(text: string): void {
    sending.mutate(text, {
      onSuccess: onSent,
      onError: ({ paywall }) => paywall && openPaywall(paywall, () => send(text)),
    })
  }

  return {
    place,
    send: text => sending.isPending || send(text),
    isSending: sending.isPending,
    problem: sending.error?.paywall ? undefined : sending.error?.message,
    clearProblem: () => sending.isError && sending.reset(),
  }
}
