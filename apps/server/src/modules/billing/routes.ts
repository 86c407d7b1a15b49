import { receiptSchema, subscriptionSchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { readSubscription } from './purchases.ts'
import { redeemReceipt } from './receipts.ts'

export function billingRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'plans')
    .get('/billing/subscription', ({ user }) => readSubscription(runtime, user), {
      response: subscriptionSchema,
      detail: { operationId: 'getSubscription', summary: 'Read the plan, where it came from and when it renews' },
    })
    .post('/billing/receipts', async ({ user, body }) => readSubscription(runtime, await redeemReceipt(runtime, user.id, body.receipt)), {
      body: z.object({ receipt: receiptSchema }),
      response: subscriptionSchema,
      detail: { operationId: 'redeemReceipt', summary: 'Verify a purchase and set the plan from it' },
    })
}
