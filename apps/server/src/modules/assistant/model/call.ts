import { createOpenAICompatible } from '@ai-sdk/openai-compatible'
import type { PlanId } from '@iaa/contracts'
import type { FinishReason, LanguageModel, ModelMessage, ToolSet } from 'ai'
import { APICallError, extractReasoningMiddleware, streamText, wrapLanguageModel } from 'ai'
import PQueue from 'p-queue'
import { estimateTokenCount, sliceByTokens } from 'tokenx'

import type { Runtime } from '../../../runtime.ts'
import { perRuntime } from '../../../runtime.ts'
import { ModelFailure } from './failure.ts'
import type { Tokens } from './usage.ts'
import { countCall, countTokens } from './usage.ts'

export interface Call {
  plan: PlanId
  instructions: string
  messages: ModelMessage[]
  tools: ToolSet | undefined
  toolChoice?: 'none'
  maxTokens: number
  temperature: number
  signal: AbortSignal | undefined
  onText: (text: string) => void
}

export interface Completion extends Tokens {
  finishReason: FinishReason
  /** Its tool calls and their results, for the next call. */
  messages: ModelMessage[]
}

const queueOf = perRuntime(({ settings }) => new PQueue({ concurrency: settings.AI_CONCURRENCY }))
const modelsWithoutTools = perRuntime(() => new Set<string>())

export { writerOf } from './connection.ts'

function modelFor({ services, settings }: Runtime, plan: PlanId): Exclude<LanguageModel, string> {
  if (!services.model) throw new ModelFailure('notConnected')
  const name =
    { free: undefined, pro: settings.AI_MODEL_PRO, elite: settings.AI_MODEL_ELITE ?? settings.AI_MODEL_PRO }[plan] ??
    services.model.name
  const provider = createOpenAICompatible({
    name: 'operator',
    baseURL: services.model.baseUrl,
    apiKey: settings.AI_API_KEY,
    includeUsage: true,
  })
  return wrapLanguageModel({ model: provider(name), middleware: extractReasoningMiddleware({ tagName: 'think' }) })
}

/** The SDK reports most failures as parts of the stream and then ends normally, so every part is looked at. */
async function readCompletion(
  model: LanguageModel,
  { plan: _, maxTokens, signal, onText, ...call }: Call,
  timeoutMs: number,
): Promise<Completion> {
  const leave = new AbortController()
  const abortSignal = AbortSignal.any([leave.signal, ...(signal ? [signal] : [])])
  const response = streamText({
    ...call,
    model,
    abortSignal,
    maxOutputTokens: maxTokens,
    maxRetries: 0,
    timeout: { totalMs: timeoutMs },
    onError: () => {},
  })
  const estimate = {
    promptTokens: estimateTokenCount(call.instructions + JSON.stringify(call.messages)),
    replyTokens: 0,
  }
  try {
    for await (const part of response.stream) {
      if (part.type === 'error') throw part.error
      if (part.type === 'abort') throw new ModelFailure('timedOut')
      if (part.type === 'finish') {
        const { inputTokens, outputTokens } = part.totalUsage
        return {
          finishReason: part.finishReason,
          messages: await response.responseMessages,
          promptTokens: inputTokens || estimate.promptTokens,
          replyTokens: outputTokens || estimate.replyTokens,
        }
      }
      // Some servers ignore the cap or report no usage, so the reply is counted here as well.
      const text =
        part.type === 'text-delta' || part.type === 'reasoning-delta'
          ? part.text
          : part.type === 'tool-input-delta'
            ? part.delta
            : ''
      const room = maxTokens - estimate.replyTokens
      estimate.replyTokens += estimateTokenCount(text)
      const isOver = estimate.replyTokens > maxTokens
      if (part.type === 'text-delta') onText(isOver ? sliceByTokens(text, 0, room) : text)
      if (isOver) return { ...estimate, replyTokens: maxTokens, finishReason: 'length', messages: [] }
    }
    throw new ModelFailure('unreachable')
  } finally {
    leave.abort()
  }
}

async function attempt(runtime: Runtime, model: LanguageModel, call: Call): Promise<Completion> {
  const day = await countCall(runtime)
  const stopTimer = runtime.metrics.modelLatency.startTimer({ outcome: 'failed' })
  const completion = await readCompletion(model, call, runtime.settings.AI_TIMEOUT_SECONDS * 1000).catch(
    (error: unknown) => {
      stopTimer(call.signal?.aborted ? { outcome: 'stopped' } : {})
      throw error
    },
  )
  stopTimer({ outcome: 'done' })
  await countTokens(runtime, day, completion)
  return completion
}

/** One request to the model, in its turn. A server that refuses tools is asked again without them, and not offered them again. */
export async function callModel(runtime: Runtime, call: Call): Promise<Completion> {
  const model = modelFor(runtime, call.plan)
  const withoutTools = modelsWithoutTools(runtime)
  const plainCall = { ...call, tools: undefined, toolChoice: undefined }

  async function ask(): Promise<Completion> {
    if (!call.tools || withoutTools.has(model.modelId)) return attempt(runtime, model, plainCall)
    return attempt(runtime, model, call).catch((error: unknown) => {
      const { statusCode = 0, responseBody = '' } = APICallError.isInstance(error) ? error : {}
      if (/tool|function/i.test(responseBody) && /support|require|enable|allow|permit/i.test(responseBody))
        withoutTools.add(model.modelId)
      // A refusal that gives no reason may still be about the tools.
      else if (![400, 422].includes(statusCode)) throw error
      return attempt(runtime, model, plainCall)
    })
  }

  try {
    return await queueOf(runtime).add(ask, { signal: call.signal })
  } catch (error) {
    call.signal?.throwIfAborted()
    const failure = error instanceof ModelFailure ? error : new ModelFailure('unreachable')
    // The SDK's errors carry the prompt, so only their kind is logged.
    runtime.log.warn(
      {
        kind: failure.kind,
        error: (error as Error | undefined)?.name,
        status: APICallError.isInstance(error) ? error.statusCode : undefined,
      },
      'model call failed',
    )
    throw failure
  }
}
