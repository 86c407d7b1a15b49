import { APICallError } from 'ai'
import { attempt } from 'es-toolkit'
import { z } from 'zod'

/** What a model's server said against a request. */
export interface ServerError {
  status?: number
  code?: string
  param?: string
  /** It can quote the prompt, so it is never logged. */
  words: string
  mayPass: boolean
  retryAfterMs?: number
}

// Anything longer or looser than an identifier could be a piece of the prompt.
const identifier = z.coerce
  .string()
  .regex(/^(?!null$|undefined$)[\w.[\]-]{1,64}$/)
  .optional()
  .catch(undefined)
const fieldsSchema = z.object({ code: identifier, type: identifier, status: identifier, param: identifier })
const nestedSchema = z.object({ error: fieldsSchema }).transform(({ error }) => error)
const bodySchema = z.union([nestedSchema, z.tuple([nestedSchema]).transform(([error]) => error), fieldsSchema])

function namesIn(body: unknown): Pick<ServerError, 'code' | 'param'> {
  const { code, type, status, param } = bodySchema.safeParse(body).data ?? {}
  return { code: code ?? type ?? status, param }
}

function retryAfterMs(headers: Record<string, string>): number | undefined {
  const after = headers['retry-after'] ?? ''
  return [
    Number(headers['retry-after-ms']),
    after ? Number(after) * 1000 : Number.NaN,
    Date.parse(after) - Date.now(),
  ].find(Number.isFinite)
}

/** Reads a refused request, a failed connection or an error event in a stream. Null for any other error. */
export function readServerError(error: unknown): ServerError | null {
  if (APICallError.isInstance(error)) {
    const { statusCode: status, responseBody: words = '', responseHeaders: headers = {} } = error
    const [, body] = attempt((): unknown => JSON.parse(words))
    const names = namesIn(status ? body : error.cause)
    const mayPass = error.isRetryable && headers['x-should-retry'] !== 'false' && names.code !== 'insufficient_quota'
    return { status, ...names, words: words || error.message, mayPass, retryAfterMs: retryAfterMs(headers) }
  }
  if (error instanceof Error || typeof error !== 'object' || error === null) return null
  return { ...namesIn(error), words: JSON.stringify(error), mayPass: true }
}

export function isTooLong({ status, words }: ServerError): boolean {
  return status === 413 || (status !== 429 && /context[ _](?:length|size|window)|prompt is too long/i.test(words))
}
