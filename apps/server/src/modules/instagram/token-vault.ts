import { Buffer } from 'node:buffer'
import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto'

const CIPHER = 'aes-256-gcm'

const keyName = (key: string): string => hash('sha256', key, 'hex').slice(0, 8)

/** How everything sealed under the newest key begins. */
export function newestKeyPrefix(keys: string[]): string {
  return `${keyName(keys[0]!)}.`
}

/** Encrypts under the first key. The result opens only for the same user, so it is of no use in another's row. */
export function seal(keys: string[], userId: string, secret: string): string {
  const nonce = randomBytes(12)
  const cipher = createCipheriv(CIPHER, Buffer.from(keys[0]!, 'base64'), nonce).setAAD(Buffer.from(userId))
  const encrypted = Buffer.concat([cipher.update(secret), cipher.final()])
  return (
    newestKeyPrefix(keys) + [nonce, encrypted, cipher.getAuthTag()].map(part => part.toString('base64url')).join('.')
  )
}

export function canUnseal(keys: string[], sealed: string): boolean {
  return keys.some(key => sealed.startsWith(keyName(key)))
}

export function unseal(keys: string[], userId: string, sealed: string): string {
  const [name, ...parts] = sealed.split('.')
  const key = keys.find(key => keyName(key) === name)
  if (!key) throw new Error('A stored token was encrypted with a key that TOKEN_KEYS no longer lists')
  const [nonce, encrypted, tag] = parts.map(part => Buffer.from(part, 'base64url'))
  const decipher = createDecipheriv(CIPHER, Buffer.from(key, 'base64'), nonce!, { authTagLength: 16 })
    .setAAD(Buffer.from(userId))
    .setAuthTag(tag!)
  return Buffer.concat([decipher.update(encrypted!), decipher.final()]).toString()
}
