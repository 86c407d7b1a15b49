import type { FilePart, ModelMessage, ToolSet } from 'ai'
import { isStepCount, streamText } from 'ai'
import { noop } from 'es-toolkit'

import type { LinkedText } from './figures/linked-text.ts'
import { ModelFailure } from './model/failure.ts'
import type { ModelSession } from './model/session.ts'

const MOST_STEPS = 6
/** In tokens. "Let me look" before a tool call is no reply, but a whole answer before one is. */
const LONGEST_PREAMBLE = 30

export interface Conversation {
  session: ModelSession
  instructions: string
  messages: ModelMessage[]
  tools: ToolSet | undefined
  /** Tools put pictures here, for the next step. */
  pictures: FilePart[]
}

/** Runs the model and its tools until it answers in words. Returns what it said and did, for a further request. */
export async function converse(
  { session, pictures, ...prompt }: Conversation,
  text: LinkedText,
  onText: (markdown: string) => void = noop,
): Promise<{ isCut: boolean; messages: ModelMessage[] }> {
  const response = streamText({
    ...prompt,
    model: session.model,
    abortSignal: session.signal,
    maxRetries: 0,
    stopWhen: isStepCount(MOST_STEPS),
    prepareStep: ({ stepNumber, messages }) => ({
      ...(stepNumber === MOST_STEPS - 1 && { toolChoice: 'none' }),
      ...(pictures.length > 0 && { messages: [...messages, { role: 'user', content: pictures.splice(0) }] }),
    }),
    onError: noop,
  })
  function show(piece: string, isLast = false): void {
    const markdown = text.push(piece, isLast)
    if (markdown) onText(markdown)
  }

  let hasAnswered = false
  try {
    // The SDK reports most failures as parts of the stream and then ends normally, so every part is looked at.
    for await (const part of response.stream) {
      if (part.type === 'error') throw part.error
      if (part.type === 'abort') break
      if (part.type === 'start-step' && hasAnswered) show('\n\n')
      if (part.type === 'start-step') hasAnswered = false
      if (part.type === 'text-delta') {
        hasAnswered ||= /[^\s\0]/.test(part.text)
        show(part.text)
      }
      if (!text.isCut && part.type !== 'finish') continue
      show('', true)
      if (text.tokens <= (hasAnswered ? 0 : LONGEST_PREAMBLE)) throw new ModelFailure('empty')
      const isCut = text.isCut || (part.type === 'finish' && part.finishReason === 'length')
      return { isCut, messages: isCut ? [] : await response.responseMessages }
    }
    throw new ModelFailure('unreachable')
  } catch (error) {
    throw session.failureOf(error)
  }
}
