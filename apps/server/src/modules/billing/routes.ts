import { receiptSchema, subscriptionSchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import { createRateLimit } from '../../http/rate-limit.ts'
import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { readSubscription } from './purchases.ts'
import { redeemReceipt, restorePurchases } from './receipts.ts'

export function billingRoutes(runtime: Runtime): AnyElysia {
  // Each of these calls can cost one of the operator's calls to a store.
  const limitStoreCalls = createRateLimit(runtime.settings, 20, 60)

  return signedInRoutes(runtime, 'plans')
    .get('/billing/subscription', ({ user }) => readSubscription(runtime, user), {
      response: subscriptionSchema,
      detail: { operationId: 'getSubscription', summary: 'Read the plan, where it came from and when it renews' },
    })
    .post(
      '/billing/receipts',
      async ({ user, body }) => {
        await limitStoreCalls(user.id)
        return readSubscription(runtime, await redeemReceipt(runtime, user.id, body.receipt))
      },
      {
        body: z.object({ receipt: receiptSchema }),
        response: subscriptionSchema,
        detail: { operationId: 'redeemReceipt', summary: 'Verify a purchase and set the plan from it' },
      },
    )
    .post(
      '/billing/restore',
      async ({ user, body }) => {
        await limitStoreCalls(user.id)
        return readSubscription(runtime, await restorePurchases(runtime, user.id, body.receipts))
      },
      {
        body: z.object({ receipts: z.array(receiptSchema).max(4) }),
        response: subscriptionSchema,
        detail: {
          operationId: 'restorePurchases',
          summary: "Verify the device's receipts, and ask the stores again about known purchases",
        },
      },
    )
}
