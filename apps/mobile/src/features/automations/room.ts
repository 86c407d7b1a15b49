import type { AutomationList } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'

export function hasRoom({ custom, plan }: AutomationList): boolean {
  return custom.length < PLANS[plan].customAutomations
}
