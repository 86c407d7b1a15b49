import { buyPlan } from '@iaa/driver/billing'
import { expect, it } from 'vitest'

import { serveForTests } from './support/server.ts'

const server = await serveForTests()

it('moves between plans with local receipts', async () => {
  const creator = await server.signIn()
  expect(await buyPlan(creator, 'pro')).toMatchObject({ plan: 'pro', source: 'local', willRenew: true })
  expect((await creator.api('/usage')).automationRuns.limit).toBe(100)
  expect(await buyPlan(creator, 'free')).toEqual({ plan: 'free', source: null, paidUntil: null, willRenew: false })
})
