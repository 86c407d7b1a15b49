import type { ModelMessage, StopCondition, ToolSet } from 'ai'
import { streamText } from 'ai'
import { noop } from 'es-toolkit'

import type { ModelSession } from './session.ts'

export interface WholeReply {
  text: string
  toolInputs: unknown[]
  /** As the server counted them, if it did. */
  promptTokens: number | undefined
}

/** For a reply that nobody watches arrive. Rejects as `session.failureOf` says. */
export async function askWhole(
  { model, signal, failureOf }: ModelSession,
  question: { instructions?: string; messages: ModelMessage[]; tools?: ToolSet; stopWhen?: StopCondition<ToolSet> },
): Promise<WholeReply> {
  const reply: WholeReply = { text: '', toolInputs: [], promptTokens: undefined }
  try {
    const { stream } = streamText({ ...question, model, abortSignal: signal, maxRetries: 0, onError: noop })
    for await (const part of stream) {
      if (part.type === 'error') throw part.error
      if (part.type === 'text-delta') reply.text += part.text
      if (part.type === 'tool-call') reply.toolInputs.push(part.input)
      if (part.type === 'finish') reply.promptTokens = part.totalUsage.inputTokens
    }
    signal.throwIfAborted()
    return reply
  } catch (error) {
    throw failureOf(error)
  }
}
