import type { AutomationKind } from '@iaa/contracts'

import { dailyBriefing } from './daily-briefing.ts'
import type { BuiltIn } from './definition.ts'
import { engagementAlert } from './engagement-alert.ts'
import { growthTracking } from './growth-tracking.ts'
import { weeklyReview } from './weekly-review.ts'

/** In the order that they are shown. */
export const BUILT_INS: BuiltIn[] = [dailyBriefing, growthTracking, engagementAlert, weeklyReview]

/** Undefined for a custom automation. */
export function builtInOf(kind: AutomationKind): BuiltIn | undefined {
  return BUILT_INS.find(builtIn => builtIn.kind === kind)
}
