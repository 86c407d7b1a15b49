import { z } from 'zod'

import type { PlanId } from './plans.ts'
import { planIdSchema } from './plans.ts'

export type PaidPlan = Exclude<PlanId, 'free'>

/** The subscriptions' product ids, the same in both stores. */
export const STORE_PRODUCTS: Record<PaidPlan, string> = { pro: 'pro_monthly', elite: 'elite_monthly' }

/** Proof of a purchase, as the device has it. The server alone decides what it is worth. */
export const receiptSchema = z
  .discriminatedUnion('store', [
    z.object({ store: z.literal('apple'), signedTransaction: z.string().min(1).max(16_384) }),
    z.object({
      store: z.literal('google'),
      purchaseToken: z.string().regex(/^\w[\w.-]{0,1023}$/, 'That is not a Play purchase token.'),
    }),
    /** Accepted only by the demo. It replaces the last one, so `free` ends the subscription. */
    z.object({ store: z.literal('local'), plan: planIdSchema }),
  ])
  .meta({ id: 'Receipt' })
export type Receipt = z.infer<typeof receiptSchema>

export const planSourceSchema = z.enum(['apple', 'google', 'local', 'operator'])
export type PlanSource = z.infer<typeof planSourceSchema>

export const subscriptionSchema = z
  .object({
    plan: planIdSchema,
    /** Where the plan came from; null on Free. */
    source: planSourceSchema.nullable(),
    /** The last paid day in the user's zone, ready to show; null if the plan has no end. */
    paidUntil: z.string().nullable(),
    willRenew: z.boolean(),
  })
  .meta({ id: 'Subscription' })
export type Subscription = z.infer<typeof subscriptionSchema>
