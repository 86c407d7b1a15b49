import type { PaywallReason, PlanId } from '@iaa/contracts'
import { explainPaywall, PLANS } from '@iaa/contracts'
import { create } from 'zustand'

import { onSessionEnd } from './session'
import { showToast } from './toast'

interface PaywallRequest {
  reason: PaywallReason
  /** Carries on with what the creator was doing. */
  onUpgraded?: () => void
}

export const usePaywall = create<{ request: PaywallRequest | null }>(() => ({ request: null }))

export function openPaywall(reason: PaywallReason, onUpgraded?: () => void): void {
  usePaywall.setState({ request: { reason, onUpgraded } })
}

export function closePaywall(): void {
  usePaywall.setState({ request: null })
}

type CustomLimit = 'customTools' | 'customAutomations'

export function explainLimit(limit: CustomLimit, plan: PlanId): string {
  return `${explainPaywall({ kind: 'limit', limit }, plan)} Delete one to make room.`
}

/** No upgrade raises a fair-use limit, so it is stated instead of offered. */
export function offerMoreRoom(limit: CustomLimit, plan: PlanId, onUpgraded?: () => void): void {
  if (PLANS[plan].isFairUse) showToast(explainLimit(limit, plan))
  else openPaywall({ kind: 'limit', limit }, onUpgraded)
}

onSessionEnd(closePaywall)
