import type { PaywallReason, PlanId } from '@iaa/contracts'
import { explainPaywall, PLANS } from '@iaa/contracts'

import { needsUpgrade, Refusal } from '../../http/refusal.ts'

/** For one custom tool or automation too many. No upgrade raises a fair-use limit, so that one is stated and opens no paywall. */
export function noRoomFor(limit: 'customTools' | 'customAutomations', plan: PlanId): Refusal {
  const reason: PaywallReason = { kind: 'limit', limit }
  return PLANS[plan].isFairUse
    ? new Refusal(409, 'fair_use_limit', explainPaywall(reason, plan))
    : needsUpgrade(reason, plan)
}
