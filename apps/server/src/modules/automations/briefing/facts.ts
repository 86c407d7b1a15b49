import type { Post } from '@iaa/analytics'

import type { ReportInput } from '../built-in/definition.ts'
import type { DailyChange } from '../measures/daily-change.ts'
import type { NormalDay } from '../measures/follower-pace.ts'

/** What every part of a briefing works from. Its account has no trial reels or collabs. */
export interface BriefingFacts extends ReportInput {
  /** The follower change since the last briefing. */
  move: DailyChange | null
  normal: NormalDay | null
  /** The latest post, trial reels and collabs included. */
  lastPost: Post | undefined
}
