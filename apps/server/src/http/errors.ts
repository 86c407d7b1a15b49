import { BROKEN_LINK } from '@iaa/contracts'
import { NotFoundError, ParseError, ValidationError } from 'elysia'
import type { Logger } from 'pino'

import { invalidFields, notFound, Refusal } from './refusal.ts'

function toRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error
  if (error instanceof NotFoundError) return notFound('address')
  if (error instanceof ParseError)
    return error.cause instanceof Refusal
      ? error.cause
      : new Refusal(400, 'unreadable', "The request's body is not valid JSON.")
  if (error instanceof ValidationError && error.type === 'params') return new Refusal(404, 'not_found', BROKEN_LINK)
  if (error instanceof ValidationError && error.type !== 'response')
    return invalidFields(Object.fromEntries(error.all.map(issue => [issue.path, issue.message])))
}

/** The one place where an error becomes a response. */
export function respondToError(error: unknown, log: Logger): Response {
  const refusal = toRefusal(error)
  if (refusal) return refusal.respond()
  log.error({ err: error }, 'request failed')
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.').respond()
}
