import { z } from 'zod'

const paceSchema = z.object({ firstTokenMs: z.number().min(0), tokensPerSecond: z.number().positive() })

export const behaviourSchema = paceSchema.extend({
  /** Answers 400 to any request that offers tools. */
  refusesTools: z.boolean(),
  ignoresMaxTokens: z.boolean(),
  omitsUsage: z.boolean(),
})
export type Behaviour = z.infer<typeof behaviourSchema>

export const USUAL_BEHAVIOUR: Behaviour = {
  firstTokenMs: 60,
  tokensPerSecond: 250,
  refusesTools: false,
  ignoresMaxTokens: false,
  omitsUsage: false,
}

const toolCallSchema = z.object({ name: z.string(), input: z.unknown() })
export type ToolCall = z.infer<typeof toolCallSchema>

/** How to answer a coming request. A failure in mid-stream strikes after `text`. */
export const cueSchema = paceSchema.partial().extend({
  /** Only for requests whose messages contain this, so that tests can share one simulator. */
  when: z.string().optional(),
  times: z.int().positive().default(1),
  text: z.string().optional(),
  toolCalls: z.array(toolCallSchema).optional(),
  /** In place of the usual `finish_reason`. */
  ending: z.string().optional(),
  /** An error response in place of a reply. */
  refusal: z
    .object({ status: z.int(), body: z.unknown().optional(), headers: z.record(z.string(), z.string()).optional() })
    .optional(),
  failure: z
    .enum([
      'unauthorized',
      // A 500 that says not to try again. One that may pass is a `refusal`.
      'serverError',
      'errorEvent',
      'noFinishReason',
      'malformedChunk',
      'connectionCut',
      'stall',
      'onlyReasoning',
    ])
    .optional(),
  /** Waits for `resume()` once this much of `text` is out. */
  pausesAfter: z.string().optional(),
})
export type Cue = z.input<typeof cueSchema>

export const chatRequestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.looseObject({ role: z.string(), content: z.unknown() })),
  tools: z.array(z.unknown()).optional(),
  max_tokens: z.int().optional(),
  max_completion_tokens: z.int().optional(),
  stream: z.literal(true),
  stream_options: z.object({ include_usage: z.boolean() }).optional(),
})

export type ChatRequest = z.infer<typeof chatRequestSchema> & {
  /** Every message's content as one text. */
  prompt: string
}
