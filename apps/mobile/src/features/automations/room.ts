import type { AutomationList, PaywallReason, PlanId } from '@iaa/contracts'
import { explainPaywall, PLANS } from '@iaa/contracts'

import { showToast } from '@/components'
import { openPaywall } from '@/lib/paywall'

export const NO_ROOM: PaywallReason = { kind: 'limit', limit: 'customAutomations' }

export function hasRoom({ custom, plan }: AutomationList): boolean {
  return custom.length < PLANS[plan].customAutomations
}

/** Opens the paywall; or, at a fair-use limit that no upgrade raises, says the number. */
export function explainNoRoom(plan: PlanId, onUpgraded?: () => void): void {
  if (PLANS[plan].isFairUse) showToast(explainPaywall(NO_ROOM, plan))
  else openPaywall(NO_ROOM, onUpgraded)
}
