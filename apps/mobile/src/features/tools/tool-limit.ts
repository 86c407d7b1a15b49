import type { ToolList } from '@iaa/contracts'
import type { Href } from 'expo-router'
import { router } from 'expo-router'

import { offerMoreRoom } from '@/lib/paywall'

export function hasRoom({ customTools: { used, limit } }: ToolList): boolean {
  return used < limit
}

export function openIfRoom(tools: ToolList, editor: Href): void {
  if (hasRoom(tools)) router.push(editor)
  else offerMoreRoom('customTools', tools.plan, () => router.push(editor))
}
