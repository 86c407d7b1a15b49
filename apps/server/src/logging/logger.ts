import { DrizzleQueryError } from 'drizzle-orm'
import type { DestinationStream, Logger } from 'pino'
import { pino } from 'pino'

/**
 * Libraries put request bodies, query parameters and whole URLs into their errors, and those can hold
 * tokens or a creator's words. Only the kind of error, its first line and where it happened are logged.
 */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query }
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    subcode: 'subcode' in error ? error.subcode : undefined,
    traceId: 'traceId' in error ? error.traceId : undefined,
    message: error.message
      .split('\n')[0]
      ?.replace(/\?\S+/g, '')
      .replace(/["{].*/, '…'),
    stack: error.stack
      ?.split('\n')
      .filter(line => line.startsWith('    at '))
      .join('\n'),
  }
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination)
}
