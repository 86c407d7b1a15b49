import { randomUUID } from 'node:crypto'

import { HTTPException } from 'hono/http-exception'
import type { ContentfulStatusCode } from 'hono/utils/http-status'

interface ErrorDetails {
  subcode?: number
  status?: ContentfulStatusCode
  message?: string
}

/** Meta's error envelope. Its `type` says OAuthException whatever went wrong. */
export function graphError(
  code: number,
  { subcode, status = 400, message = 'An error occurred' }: ErrorDetails = {},
): Response {
  return Response.json(
    { error: { message, type: 'OAuthException', code, error_subcode: subcode, fbtrace_id: randomUUID().slice(0, 11) } },
    { status },
  )
}

export function refuse(code: number, message: string, details: Omit<ErrorDetails, 'message'> = {}): never {
  throw new HTTPException(details.status ?? 400, { res: graphError(code, { ...details, message }) })
}
