import type { ErrorBody, Exchange } from '@iaa/contracts'
import { messageTextSchema } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'

import { createThread, sendMessage } from '@/api'
import { openPaywall } from '@/lib/paywall'

import { NEW_CHAT, readDraft, writeDraft } from './drafts'
import { addExchange, SENDING, startHistory } from './message-cache'

export interface Sender {
  /** Whose draft the composer shows. */
  place: string
  send: (text: string) => void
  isSending: boolean
  /** Why the last message was not taken. */
  problem?: string
  clearProblem: () => void
}

/** Sends to a thread, or to a new one if there is none. A message leaves the composer only once the server has taken it. */
export function useSender(threadId: string | undefined, onSent?: (exchange: Exchange) => void): Sender {
  const place = threadId ?? NEW_CHAT
  // Sending the same words again repeats the same request, so one that timed out is never answered or charged twice.
  const unconfirmedRef = useRef<{ text: string; requestId: string; threadId?: string }>(null)

  async function deliver(text: string): Promise<Exchange> {
    const invalid = messageTextSchema.safeParse(text).error?.issues[0]
    if (invalid) throw new Error(invalid.message)
    if (unconfirmedRef.current?.text !== text) unconfirmedRef.current = { text, requestId: randomUUID(), threadId }
    const attempt = unconfirmedRef.current
    if (!attempt.threadId) {
      attempt.threadId = (await createThread({ body: {}, throwOnError: true })).data.id
      startHistory(attempt.threadId)
    }
    return (
      await sendMessage({
        path: { id: attempt.threadId },
        body: { text, requestId: attempt.requestId },
        throwOnError: true,
      })
    ).data
  }

  const sending = useMutation<Exchange, Pick<ErrorBody, 'message' | 'paywall'>, string>({
    mutationKey: SENDING,
    mutationFn: deliver,
    onSuccess: (exchange, text) => {
      unconfirmedRef.current = null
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
