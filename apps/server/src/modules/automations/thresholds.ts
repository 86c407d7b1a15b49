import { localTime } from '@iaa/analytics'
import type { Threshold } from '@iaa/contracts'
import { isShiftMetric } from '@iaa/contracts'
import type { Watch } from '@iaa/db'

import type { Observed, WatchedValue } from './measures/watched.ts'
import { measure } from './measures/watched.ts'

const SPENT_POSTS_KEPT = 10

export function holds({ metric, op, value }: Threshold, seen: WatchedValue): boolean {
  if (op === 'above') return seen.value > value
  return seen.value < (isShiftMetric(metric) ? -value : value)
}

/** A rise or fall that hovers at its line is one event, so it has to come half way back before it can fire again. */
function hasEnded(threshold: Threshold, seen: WatchedValue): boolean {
  return !holds(isShiftMetric(threshold.metric) ? { ...threshold, value: threshold.value / 2 } : threshold, seen)
}

export interface ThresholdLook {
  watch: Watch
  seen: WatchedValue | null
  fires: boolean
}

/**
 * One look at a threshold. It fires when it is armed and its condition holds, and is armed again when the condition
 * is false or a newer post is measured. A second crossing on one day waits for the next day.
 */
export function look(
  threshold: Threshold,
  before: Watch | null,
  observed: Observed,
  { now, mayFire }: { now: number; mayFire: boolean },
): ThresholdLook {
  const {
    timeZone,
    profile: { username },
  } = observed.account
  const { firedAt = null, spentPostIds = [] } = before ?? {}
  const isPerPost = threshold.metric === 'postPace'
  const seen = measure(threshold, observed, now, ({ id }) => !spentPostIds.includes(id))
  const postedAt = seen?.post?.postedAt ?? null
  const isTrue = seen !== null && holds(threshold, seen)

  function settle(isArmed: boolean, fires = false): ThresholdLook {
    const spent = isPerPost && isTrue && !isArmed ? [seen.post!.id, ...spentPostIds] : spentPostIds
    const watch = { username, postedAt, isArmed, firedAt: fires ? now : firedAt }
    return { watch: isPerPost ? { ...watch, spentPostIds: spent.slice(0, SPENT_POSTS_KEPT) } : watch, seen, fires }
  }

  if (before?.username !== username || before.isArmed === null) return settle(!isTrue)
  // An older post is the latest only because the newer one was deleted.
  if (!seen || (!isPerPost && (postedAt ?? 0) < (before.postedAt ?? 0))) return { watch: before, seen, fires: false }

  const isArmed = isPerPost || before.isArmed || postedAt !== before.postedAt
  if (!isTrue) return settle(isArmed || hasEnded(threshold, seen))
  const hasFiredToday = firedAt !== null && localTime(firedAt, timeZone).day === localTime(now, timeZone).day
  const fires = isArmed && mayFire && !hasFiredToday
  return settle(isArmed && mayFire && !fires, fires)
}
