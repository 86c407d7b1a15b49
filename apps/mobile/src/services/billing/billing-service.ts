import type { PaidPlan, PlanId, Receipt } from '@iaa/contracts'

/** The device's side of a subscription. It only gets receipts: the server decides what they are worth. */
export interface BillingService {
  /** The plan that this device's store account holds. */
  getPlan: () => Promise<PlanId>
  /** Resolves to null if the creator backs out. Rejects, with a message for them, if the store refuses. */
  purchase: (plan: PaidPlan) => Promise<Receipt | null>
  /** The receipts of the store account's current subscriptions. */
  restore: () => Promise<Receipt[]>
  /** Reports changes that did not come from `purchase`. Returns the way to stop listening. */
  onChange: (listener: (receipt: Receipt) => void) => () => void
}
