import type { PaywallReason, ToolList } from '@iaa/contracts'
import { explainPaywall, PLANS } from '@iaa/contracts'
import type { Href } from 'expo-router'
import { router } from 'expo-router'

import { showToast } from '@/components'
import { openPaywall } from '@/lib/paywall'

const AT_LIMIT: PaywallReason = { kind: 'limit', limit: 'customTools' }

export function hasRoom({ customTools: { used, limit } }: ToolList): boolean {
  return used < limit
}

export function explainLimit({ plan }: ToolList): string {
  return `${explainPaywall(AT_LIMIT, plan)} Delete one to make room.`
}

/** No upgrade raises a fair-use limit, so it is stated instead of offered. */
export function offerMoreRoom(tools: ToolList, onUpgraded?: () => void): void {
  if (PLANS[tools.plan].isFairUse) showToast(explainLimit(tools))
  else openPaywall(AT_LIMIT, onUpgraded)
}

export function openIfRoom(tools: ToolList, editor: Href): void {
  if (hasRoom(tools)) router.push(editor)
  else offerMoreRoom(tools, () => router.push(editor))
}
