import { setTimeout as sleep } from 'node:timers/promises'

import { estimateTokenCount } from 'tokenx'

import type { Runtime } from '../../../runtime.ts'
import type { ModelConnection } from './connection.ts'
import { ModelFailure } from './failure.ts'
import type { CallOptions, ProviderModel, StreamPart, StreamPartOf } from './protocol.ts'
import { Reply } from './reply.ts'
import { readServerError } from './server-error.ts'
import { countCall, countTokens } from './usage.ts'

const READABLE_TOKENS = 1500
const MOST_RETRIES = 3
const FIRST_PAUSE_MS = 400

export interface ModelCall {
  connection: ModelConnection
  options: CallOptions
  signal: AbortSignal
  /** When the whole reply must be done, in epoch milliseconds. */
  deadline: number
  emit: (part: StreamPart) => void
}

const NO_USAGE: StreamPartOf<'finish'>['usage'] = {
  inputTokens: { total: undefined, noCache: undefined, cacheRead: undefined, cacheWrite: undefined },
  outputTokens: { total: undefined, text: undefined, reasoning: undefined },
}

function estimatePrompt({ prompt, tools }: CallOptions): number {
  // A picture's bytes say nothing of its tokens.
  return estimateTokenCount(JSON.stringify([prompt, tools], (key, value: unknown) => (key === 'data' ? '' : value)))
}

async function request(
  runtime: Runtime,
  client: ProviderModel,
  call: ModelCall,
  reply: Reply,
  day: string,
): Promise<void> {
  const maxOutputTokens = READABLE_TOKENS + runtime.settings.AI_REASONING_TOKENS
  const options = { ...call.options, maxOutputTokens, abortSignal: call.signal, includeRawChunks: true }
  const { stream } = await client.doStream(options)
  let usage = NO_USAGE
  let ending = 'length'
  try {
    for await (const part of stream) {
      reply.read(part)
      if (part.type === 'finish') {
        usage = part.usage
        ending = part.finishReason.raw ?? 'error'
      }
      // Estimates run high on small pieces, and a server that keeps the limit should be the one to end the reply.
      if (reply.tokens > maxOutputTokens * 1.5) break
    }
  } finally {
    const promptTokens = usage.inputTokens.total || estimatePrompt(options)
    const replyTokens = usage.outputTokens.total || reply.tokens
    runtime.background.track(countTokens(runtime, day, { promptTokens, replyTokens }))
  }
  call.emit({ type: 'finish', finishReason: reply.end(ending), usage })
}

/** Asks until the server answers: in other words after a refusal, and after a pause when the fault may pass. */
async function persist(runtime: Runtime, call: ModelCall, day: string): Promise<void> {
  const { connection, options, signal, deadline, emit } = call
  const negotiation = connection.dialect.negotiate()
  const client = connection.client(negotiation.adapt)
  let retries = 0
  while (!runtime.stopping.aborted) {
    const reply = new Reply(options, connection.habit, emit)
    try {
      await request(runtime, client, call, reply, day)
      return negotiation.conclude()
    } catch (error) {
      const refusal = readServerError(error)
      if (!refusal || reply.hasText || signal.aborted) throw error
      if (negotiation.concede(refusal)) continue
      const pauseMs = Math.max(0, refusal.retryAfterMs ?? FIRST_PAUSE_MS * 2 ** retries * (1 + Math.random() / 2))
      if (!refusal.mayPass || ++retries > MOST_RETRIES || Date.now() + pauseMs >= deadline) throw error
      await sleep(pauseMs, undefined, { signal: AbortSignal.any([signal, runtime.stopping]) }).catch(() =>
        signal.throwIfAborted(),
      )
    }
  }
  throw new ModelFailure('restarting')
}

/** One call to the model, once it has its slot. However many requests that takes, the ceiling counts one. */
export async function exchange(runtime: Runtime, call: ModelCall): Promise<void> {
  const day = await countCall(runtime)
  const stopTimer = runtime.metrics.modelLatency.startTimer()
  try {
    await persist(runtime, call, day)
    stopTimer({ outcome: 'done' })
  } catch (error) {
    const wasStopped = call.signal.aborted && !(call.signal.reason instanceof ModelFailure)
    stopTimer({ outcome: wasStopped ? 'stopped' : 'failed' })
    throw error
  }
}
