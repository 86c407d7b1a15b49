import { hash, randomBytes } from 'node:crypto'

export function newSecret(): string {
  return randomBytes(32).toString('base64url')
}

/** What is stored in a secret's place, so that a copy of the database opens nothing. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url')
}
