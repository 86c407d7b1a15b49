import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import type { Dialect } from './dialects.ts'
import type { Behaviour, ChatRequest, Cue, ToolCall } from './script.ts'

const CANNED_TEXT = 'A connected AI model would write its answer here, from the figures computed for your account.'
const THOUGHT = 'Privately, I should weigh this first.'
export const CHARACTERS_PER_TOKEN = 4

export interface Performance {
  request: ChatRequest
  cue: Cue
  behaviour: Behaviour
  dialect: Dialect
  /** Fires when the client goes away. */
  signal: AbortSignal
  resumed: Promise<void>
}

/** Like a real tokeniser, it splits long words and every digit. */
function tokenise(text: string): string[] {
  return text.match(/\s*(?:\p{L}{1,8}|\S)|\s+$/gu) ?? []
}

function chunk(delta: object, finishReason: string | null = null): string {
  return JSON.stringify({
    object: 'chat.completion.chunk',
    choices: [{ index: 0, delta, finish_reason: finishReason }],
  })
}

function toolCallChunk(calls: ToolCall[], { callFields }: Dialect): string {
  return chunk({
    tool_calls: calls.map(({ name, input }, index) => ({
      index,
      id: randomUUID(),
      type: 'function',
      function: { name, arguments: JSON.stringify(input) },
      ...callFields,
    })),
  })
}

/** The data of each server-sent event of one completion. */
export async function* perform({
  request,
  cue,
  behaviour,
  dialect,
  signal,
  resumed,
}: Performance): AsyncGenerator<string> {
  const { firstTokenMs, tokensPerSecond } = { ...behaviour, ...cue }
  const abandoned = new Promise(resolve => signal.addEventListener('abort', resolve))
  const toolCalls = request.tools && !dialect.writeCall ? cue.toolCalls : undefined
  const writtenCalls = dialect.writeCall && cue.toolCalls?.map(dialect.writeCall).join('\n')
  const isReasoning = cue.failure === 'onlyReasoning'
  const wanted = tokenise((cue.text ?? (toolCalls || writtenCalls ? '' : CANNED_TEXT)) + (writtenCalls ?? ''))
  const limit = behaviour.ignoresMaxTokens
    ? Infinity
    : (request.max_completion_tokens ?? request.max_tokens ?? Infinity)
  const { hiddenTokens = 0 } = dialect
  const tokens = wanted.slice(0, Math.max(0, limit - hiddenTokens))
  const pauseIndex = cue.pausesAfter === undefined ? -1 : tokenise(cue.pausesAfter).length
  const callTokens = toolCalls ? Math.ceil(JSON.stringify(toolCalls).length / CHARACTERS_PER_TOKEN) : 0

  let dueAt = performance.now() + firstTokenMs
  async function spend(count: number): Promise<void> {
    const waitMs = dueAt - performance.now()
    if (waitMs > 0) await sleep(waitMs, undefined, { signal })
    dueAt += (count * 1000) / tokensPerSecond
  }

  for (const delta of dialect.think?.(THOUGHT) ?? []) yield chunk(delta)
  for (const [index, token] of tokens.entries()) {
    if (index === pauseIndex) await Promise.race([resumed, abandoned])
    await spend(1)
    yield chunk(isReasoning ? { reasoning_content: token } : { content: token })
  }
  if (toolCalls) {
    await spend(callTokens)
    await spend(0)
    yield toolCallChunk(toolCalls, dialect)
  }

  switch (cue.failure) {
    case 'errorEvent':
      return yield JSON.stringify({ error: { message: 'The model is overloaded.', type: 'server_error' } })
    case 'noFinishReason':
      return yield '[DONE]'
    case 'connectionCut':
      throw new Error('The simulated model cut the connection.')
    case 'stall':
      return void (await abandoned)
    case 'malformedChunk':
      yield '{"choices":['
  }

  const isCut = isReasoning || tokens.length < wanted.length
  yield chunk({}, cue.ending ?? (toolCalls ? 'tool_calls' : isCut ? 'length' : (dialect.ending ?? 'stop')))
  if (request.stream_options?.include_usage && !behaviour.omitsUsage) {
    const promptTokens = Math.ceil(
      (request.prompt.length + JSON.stringify(request.tools ?? []).length) / CHARACTERS_PER_TOKEN,
    )
    yield JSON.stringify({
      choices: [],
      usage: { prompt_tokens: promptTokens, completion_tokens: hiddenTokens + tokens.length + callTokens },
    })
  }
  yield '[DONE]'
}
