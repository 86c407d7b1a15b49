import { createHmac } from 'node:crypto'

import { igConnections } from '@iaa/db'
import { SIMULATED_CREDENTIALS } from '@iaa/simulators/credentials'
import { generateAccount } from '@iaa/simulators/instagram'
import { expect, it } from 'vitest'

import { unseal } from '../../src/modules/instagram/token-vault.ts'
import { serveForTests } from '../support/server.ts'

const server = await serveForTests()
const account = generateAccount({ seed: 'proof', posts: 3 })
const creator = await server.signIn({ account })

it("signs every call with the app's secret", async () => {
  const [{ userId, accessTokenEnc }] = await server.runtime.db.select().from(igConnections)
  const token = unseal(server.runtime.services.tokenKeys, userId, accessTokenEnc)
  const proofs = server.simulators.instagram
    .requestsTo(account.profile.id)
    .map(url => url.searchParams.get('appsecret_proof'))
  expect(new Set(proofs)).toEqual(
    new Set([createHmac('sha256', SIMULATED_CREDENTIALS.metaAppSecret).update(token).digest('hex')]),
  )
})

it('asks Meta for a fresh sign-in', async () => {
  const { url } = await creator.api('/ig/connect/start', { method: 'POST' })
  expect(new URL(url).searchParams.get('prompt')).toBe('login')
})
