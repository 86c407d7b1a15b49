import { createIdGenerator } from 'ai'
import { estimateTokenCount } from 'tokenx'
import { z } from 'zod'

import { ModelFailure } from './failure.ts'
import type { CallOptions, StreamPart, StreamPartOf } from './protocol.ts'
import type { ReasoningHabit } from './reasoning.ts'
import { ReasoningFilter } from './reasoning.ts'
import { WrittenCallFilter } from './written-calls.ts'

// The only form of id that Mistral takes.
const newCallId = createIdGenerator({ size: 9 })
const detailSchema = z.object({ type: z.string(), text: z.string().nullish() }).catchall(z.json())
const detailsChunkSchema = z.object({
  choices: z.tuple([z.object({ delta: z.object({ reasoning_details: z.array(detailSchema) }) })]),
})

/** Servers have many words for a finished reply, so it is the bad endings that are listed. */
function isCutBy(ending: string): boolean {
  if (/error|abort|cancel|malformed|insufficient|time_?out/i.test(ending)) throw new ModelFailure('unreachable')
  if (/filter|safety|recitation|prohibited|refusal|sensitive/i.test(ending)) throw new ModelFailure('declined')
  return /length|max\w*tokens|context_window|token_limit/i.test(ending)
}

/**
 * Turns what one request streams into what every caller expects. The answer's text goes out as it comes. Tool calls,
 * and the reasoning that must be sent back with them, wait for a good ending, so that a broken stream runs nothing.
 */
export class Reply {
  /** An estimate that counts reasoning and tool calls too, since some servers ignore the limit or report no usage. */
  tokens = 0
  hasText = false
  readonly #emit: (part: StreamPart) => void
  readonly #prompt: CallOptions['prompt']
  readonly #mayCall: boolean
  readonly #reasoningFilter: ReasoningFilter
  readonly #callFilter: WrittenCallFilter
  readonly #calls: StreamPartOf<'tool-call'>[] = []
  readonly #details: z.infer<typeof detailSchema>[] = []
  #reasoning = ''

  constructor(
    { prompt, tools = [], toolChoice }: CallOptions,
    habit: ReasoningHabit,
    emit: (part: StreamPart) => void,
  ) {
    this.#emit = emit
    this.#prompt = prompt
    this.#mayCall = tools.length > 0 && toolChoice?.type !== 'none'
    this.#reasoningFilter = new ReasoningFilter(habit)
    this.#callFilter = new WrittenCallFilter(tools.map(({ name }) => name))
  }

  read(part: StreamPart): void {
    if ('delta' in part) this.tokens += estimateTokenCount(part.delta)
    switch (part.type) {
      case 'error':
        throw part.error
      case 'text-delta':
        return this.#show(this.#callFilter.push(this.#reasoningFilter.push(part.delta)))
      case 'reasoning-delta':
        this.#reasoning += part.delta
        return this.#reasoningFilter.noteMarked()
      case 'tool-call':
        return void this.#calls.push(part)
      case 'raw':
        return this.#keepDetails(part.rawValue)
    }
  }

  /** Sends what was held back, and says how the reply ended. */
  end(ending: string): StreamPartOf<'finish'>['finishReason'] {
    const isCut = isCutBy(ending)
    this.#show(this.#callFilter.push(this.#reasoningFilter.end(isCut)))
    const written = this.#callFilter.end(() => JSON.stringify(this.#prompt.filter(({ role }) => role !== 'assistant')))
    this.#show(written.text)
    if (this.hasText) this.#emit({ type: 'text-end', id: 'text' })

    const calls: StreamPartOf<'tool-call'>[] =
      this.#calls.length > 0
        ? this.#calls
        : written.calls.map(call => ({ type: 'tool-call', toolCallId: newCallId(), ...call }))
    if (isCut || !this.#mayCall || calls.length === 0) return { unified: isCut ? 'length' : 'stop', raw: ending }
    if (this.#reasoning) {
      this.#emit({ type: 'reasoning-start', id: 'reasoning' })
      this.#emit({ type: 'reasoning-delta', id: 'reasoning', delta: this.#reasoning })
      this.#emit({ type: 'reasoning-end', id: 'reasoning' })
    }
    const carried = this.#details.length > 0 ? { openaiCompatible: { reasoning_details: this.#details } } : undefined
    for (const call of calls) this.#emit({ ...call, providerMetadata: { ...call.providerMetadata, ...carried } })
    return { unified: 'tool-calls', raw: ending }
  }

  #show(text: string): void {
    if (!text) return
    if (!this.hasText) this.#emit({ type: 'text-start', id: 'text' })
    this.hasText = true
    this.#emit({ type: 'text-delta', id: 'text', delta: text })
  }

  /** OpenRouter streams signed reasoning in pieces, and wants it back whole. */
  #keepDetails(chunk: unknown): void {
    for (const detail of detailsChunkSchema.safeParse(chunk).data?.choices[0].delta.reasoning_details ?? []) {
      const last = this.#details.at(-1)
      if (last?.type === 'reasoning.text' && detail.type === last.type && detail.index === last.index)
        Object.assign(last, detail, { text: (last.text ?? '') + (detail.text ?? '') })
      else this.#details.push(detail)
    }
  }
}
