import { Buffer } from 'node:buffer'
import { createHmac, randomInt } from 'node:crypto'

import { SIMULATED_CREDENTIALS } from '../credentials.ts'

export type AccessEnd = 'expired' | 'revoked'

/** What one consent allowed. The token carries all of it, so tokens outlive a restart. */
export interface Grant {
  /** Above 2^53, as Meta's ids can be. */
  systemUserId: string
  accountIds: string[]
  hasInsights: boolean
  hasComments?: boolean
  timeZone: string
  /** In real time, to a fraction of a millisecond. */
  issuedAt: number
  /** In business time; null for never. */
  expiresAt: number | null
}

export const TOKEN_PREFIX = 'SIMTOKEN'

const preciseNow = (): number => performance.timeOrigin + performance.now()
const sign = (text: string): string =>
  createHmac('sha256', SIMULATED_CREDENTIALS.metaAppSecret).update(text).digest('base64url')

export function issueToken(consent: Omit<Grant, 'systemUserId' | 'issuedAt'>): string {
  const grant: Grant = { ...consent, systemUserId: `271${randomInt(1e13, 1e14)}`, issuedAt: preciseNow() }
  const body = Buffer.from(JSON.stringify(grant)).toString('base64url')
  return `${TOKEN_PREFIX}.${body}.${sign(body)}`
}

export function readToken(token: string): Grant | undefined {
  const [prefix, body = '', signature] = token.split('.')
  return prefix === TOKEN_PREFIX && signature === sign(body)
    ? JSON.parse(Buffer.from(body, 'base64url').toString())
    : undefined
}

/** The `signed_request` of a deauthorize or deletion callback. It takes JSON text, so that an id can be a bare number of any size. */
export function signRequest(payloadJson: string): string {
  const payload = Buffer.from(payloadJson).toString('base64url')
  return `${sign(payload)}.${payload}`
}

/** Which tokens have stopped working. */
export class EndedAccess {
  readonly #ends = new Map<string, { how: AccessEnd; at: number }>()

  /** Ends one system user's token, or every token issued so far for an account. */
  end(id: string, how: AccessEnd): void {
    this.#ends.set(id, { how, at: preciseNow() })
  }

  of(grant: Grant, now: Date): AccessEnd | undefined {
    const end = [grant.systemUserId, ...grant.accountIds]
      .map(id => this.#ends.get(id))
      .find(end => end && end.at >= grant.issuedAt)
    return end?.how ?? (grant.expiresAt !== null && grant.expiresAt <= now.getTime() ? 'expired' : undefined)
  }
}
