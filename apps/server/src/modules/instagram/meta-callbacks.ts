import { Buffer } from 'node:buffer'
import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto'

import { igConnections } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, arrayContains, lte } from 'drizzle-orm'
import { attempt } from 'es-toolkit'
import { z } from 'zod'

import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { endAccess, eraseConnections } from './connections.ts'

export const DELETION_PATH = '/ig/data-deletion'

const payloadSchema = z.object({
  algorithm: z.string().toUpperCase().pipe(z.literal('HMAC-SHA256')),
  user_id: z.string().min(1),
  issued_at: z.int().min(0).max(1e11).optional(),
})

function sign({ services }: Runtime, text: string): Buffer {
  return createHmac('sha256', services.meta.appSecret).update(text).digest()
}

// An id can come as a bare number that a double would round.
function keepIdDigits(key: string, value: unknown, context?: { source?: string }): unknown {
  return key === 'user_id' && typeof value === 'number' ? context?.source : value
}

/** The connections that a signed request is about. One that predates the latest consent is a late or repeated delivery, and leaves that consent alone. */
function verify(runtime: Runtime, signedRequest: string): { isNamed: SQL; isNotNewer: SQL | undefined } {
  const [signature = '', encoded = ''] = signedRequest.split('.')
  const given = Buffer.from(signature, 'base64url')
  const expected = sign(runtime, encoded)
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected)
  const payload =
    isGenuine &&
    attempt(() => payloadSchema.parse(JSON.parse(Buffer.from(encoded, 'base64url').toString(), keepIdDigits)))[1]
  if (!payload) throw new Refusal(400, 'bad_signature', 'That request was not signed by Meta.')
  return {
    isNamed: arrayContains(igConnections.metaIds, [payload.user_id]),
    isNotNewer: payload.issued_at
      ? lte(igConnections.connectedAt, new Date((payload.issued_at + 1) * 1000))
      : undefined,
  }
}

export async function deauthorize(runtime: Runtime, signedRequest: string): Promise<void> {
  const { isNamed, isNotNewer } = verify(runtime, signedRequest)
  for (const { userId } of await runtime.db.select({ userId: igConnections.userId }).from(igConnections).where(isNamed))
    await endAccess(runtime, userId, 'revoked', and(isNamed, isNotNewer))
}

const checkDigits = (runtime: Runtime, serial: string): string =>
  sign(runtime, `deletion:${serial}`).toString('hex').slice(0, 12)

/** Deletes at once, so the confirmation code only has to prove that we issued it, and nothing about the request is kept. */
export async function deleteOnRequest(
  runtime: Runtime,
  signedRequest: string,
): Promise<{ url: string; confirmation_code: string }> {
  await eraseConnections(runtime, verify(runtime, signedRequest).isNamed)
  const serial = randomBytes(6).toString('hex')
  const code = serial + checkDigits(runtime, serial)
  return { url: `${runtime.services.publicUrl}${DELETION_PATH}/${code}`, confirmation_code: code }
}

export function isDeletionCode(runtime: Runtime, code: string): boolean {
  return code.slice(12) === checkDigits(runtime, code.slice(0, 12))
}
