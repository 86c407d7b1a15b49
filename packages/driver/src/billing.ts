import type { PlanId, Subscription } from '@iaa/contracts'

import type { Creator } from './creator.ts'

/** Moves the creator to a plan with a local receipt, which only the demo accepts. `free` downgrades. */
export function buyPlan({ api }: Pick<Creator, 'api'>, plan: PlanId): Promise<Subscription> {
  return api<Subscription>('/billing/receipts', { method: 'POST', body: { receipt: { store: 'local', plan } } })
}
