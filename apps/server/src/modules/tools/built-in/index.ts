import type { ToolDefinition } from '../definition.ts'
import { bestPostingTimes } from './best-posting-times.ts'
import { brandOutreach } from './brand-outreach.ts'
import { captionGenerator } from './caption-generator.ts'
import { dealCheck } from './deal-check.ts'
import { mediaKit } from './media-kit.ts'
import { postPerformance } from './post-performance.ts'
import { profileAudit } from './profile-audit.ts'
import { rateCalculator } from './rate-calculator.ts'
import { weeklyContentPlan } from './weekly-content-plan.ts'

/** In the order that the Tools screen shows them. */
export const BUILT_IN_TOOLS: ToolDefinition[] = [
  profileAudit,
  bestPostingTimes,
  postPerformance,
  captionGenerator,
  weeklyContentPlan,
  rateCalculator,
  dealCheck,
  brandOutreach,
  mediaKit,
]
