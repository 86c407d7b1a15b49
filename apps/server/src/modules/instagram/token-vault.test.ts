import { randomBytes } from 'node:crypto'

import { expect, it } from 'vitest'

import { seal, unseal } from './token-vault.ts'

const [oldKey, newKey] = [1, 2].map(() => randomBytes(32).toString('base64'))

it('opens with any listed key, and never seals the same way twice', () => {
  const sealed = seal([oldKey], 'user', 'secret')
  expect(unseal([newKey, oldKey], 'user', sealed)).toBe('secret')
  expect(seal([oldKey], 'user', 'secret')).not.toBe(sealed)
  expect(() => unseal([newKey], 'user', sealed)).toThrow('TOKEN_KEYS')
})

it('refuses a token that was altered, cut short or moved to another user', () => {
  const sealed = seal([oldKey], 'user', 'secret')
  const [name, nonce, , tag] = sealed.split('.')
  expect(() => unseal([oldKey], 'user', [name, nonce, randomBytes(6).toString('base64url'), tag].join('.'))).toThrow()
  expect(() => unseal([oldKey], 'user', sealed.slice(0, -6))).toThrow()
  expect(() => unseal([oldKey], 'another', sealed)).toThrow()
})
