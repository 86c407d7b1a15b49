import type { PaywallReason } from '@iaa/contracts'
import { create } from 'zustand'

import { onSessionEnd } from './session'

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

onSessionEnd(closePaywall)
