import type { PostComparison, PostSelection, PostTile } from '@iaa/contracts'

import type { Tone } from '@/theme'
import { SPACE } from '@/theme'

export const GRID = { columns: 3, gap: SPACE.sm }

export const LABEL_NAMES = { subject: 'Subject', hook: 'Hook' }
export type LabelKind = keyof typeof LABEL_NAMES

export const EVERY_POST: PostSelection = { measure: 'engagement', order: 'newest' }

export function toneOf({ verdict, times }: PostComparison): Tone {
  if (times === null) return 'secondary'
  return verdict === null ? 'text' : verdict === 'better' ? 'good' : 'bad'
}

/** The multiple, or why there is none. */
export function standingOf({ times, isTrial, isCollecting }: PostTile): string | null {
  return times ?? (isTrial ? 'Trial' : isCollecting ? 'New' : null)
}
