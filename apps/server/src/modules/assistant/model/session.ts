import type { UserRow } from '@iaa/db'
import type { LanguageModel } from 'ai'
import { once } from 'es-toolkit'

import type { Runtime } from '../../../runtime.ts'
import { perRuntime } from '../../../runtime.ts'
import { connectionFor } from './connection.ts'
import { exchange } from './exchange.ts'
import { ModelFailure } from './failure.ts'
import type { CallOptions, ProviderModel, StreamPart } from './protocol.ts'
import { ModelQueue } from './queue.ts'
import { isTooLong, readServerError } from './server-error.ts'

export interface SessionOptions {
  signal?: AbortSignal
  /** Nobody is waiting on a screen for it. It never takes the place of the user's own requests. */
  isBackground?: boolean
}

/** The model, for the calls that make one reply. */
export interface ModelSession extends Disposable {
  /** For `streamText`. It queues, retries and adapts by itself, and ends in `stop`, `length`, `tool-calls` or an error. */
  model: LanguageModel
  /** Fires with the caller's signal, at the reply's deadline, and on disposal. */
  signal: AbortSignal
  /** What to throw for an error or an abort in the stream: the caller's reason, or a logged `ModelFailure`. */
  failureOf: (error: unknown) => unknown
}

const queueOf = perRuntime(({ settings, stopping }) => new ModelQueue(settings, stopping))

function toFailure(error: unknown): ModelFailure {
  if (error instanceof ModelFailure) return error
  const refusal = readServerError(error)
  return new ModelFailure(refusal && isTooLong(refusal) ? 'tooLong' : 'unreachable', { cause: error })
}

function loggedFailure({ log }: Runtime, model: string, error: unknown): ModelFailure {
  const failure = toFailure(error)
  const { kind, cause } = failure
  const { status, code, param } = readServerError(cause) ?? {}
  // The SDK's errors and the server's words can hold the prompt, so only names are logged.
  const errorName = cause instanceof Error ? cause.name : undefined
  log.warn({ model, kind, error: errorName, status, code, param }, 'model call failed')
  return failure
}

/** Throws a `ModelFailure` when there is no model, or when the user has too many replies under way. */
export function openModel(
  runtime: Runtime,
  user: Pick<UserRow, 'id' | 'plan'>,
  { signal: callerSignal, isBackground = false }: SessionOptions = {},
): ModelSession {
  const connection = connectionFor(runtime, user.plan)
  const place = queueOf(runtime).admit(user, isBackground)
  const timeoutMs = runtime.settings.AI_TIMEOUT_SECONDS * 1000
  const deadline = Date.now() + timeoutMs
  const ending = new AbortController()
  const timer = setTimeout(() => ending.abort(new ModelFailure('timedOut')), timeoutMs)
  const signal = AbortSignal.any([ending.signal, ...(callerSignal ? [callerSignal] : [])])

  function stream(options: CallOptions): ReadableStream<StreamPart> {
    const left = new AbortController()
    const callSignal = AbortSignal.any([signal, left.signal, ...(options.abortSignal ? [options.abortSignal] : [])])
    return new ReadableStream({
      // It does not wait for the reader, so the slot is free again while the caller runs its tools.
      async start(controller) {
        const emit = (part: StreamPart): void => controller.enqueue(part)
        emit({ type: 'stream-start', warnings: [] })
        await place
          .run(() => exchange(runtime, { connection, options, signal: callSignal, deadline, emit }), callSignal)
          .catch((error: unknown) => {
            callSignal.throwIfAborted()
            emit({ type: 'error', error: toFailure(error) })
          })
        controller.close()
      },
      cancel: () => left.abort(),
    })
  }

  const model: ProviderModel = {
    specificationVersion: 'v4',
    provider: 'operator',
    modelId: connection.name,
    supportedUrls: {},
    doStream: options => Promise.resolve({ stream: stream(options) }),
    doGenerate: () => Promise.reject(new Error('The model is only asked by streaming.')),
  }

  return {
    model,
    signal,
    failureOf(error) {
      if (callerSignal?.aborted) return callerSignal.reason as unknown
      const hasTimedOut = ending.signal.reason instanceof ModelFailure
      return loggedFailure(runtime, connection.name, hasTimedOut ? ending.signal.reason : error)
    },
    [Symbol.dispose]: once(() => {
      clearTimeout(timer)
      ending.abort()
      place[Symbol.dispose]()
    }),
  }
}
