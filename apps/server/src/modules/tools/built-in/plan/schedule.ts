import type { Account, Slot } from '@iaa/analytics'
import { bestTimes, FORMAT_NOUNS, HOUR_MS, selectPosts } from '@iaa/analytics'
import { clamp, uniqBy } from 'es-toolkit'

import { measureCadence } from '../shared/cadence.ts'
import { bestRecentPosts, describeOccasion, formatResults, nextDayOf } from '../shared/habits.ts'

/** More than four cannot be written out within a reply's length. */
export const PLANNED_POSTS = { fewest: 2, most: 4 }
/** A second format joins the plan only if it does about as well as the first. */
const CLOSE_ENOUGH = 0.7
const TIME_TO_SHOOT_MS = 18 * HOUR_MS
const SPARE_SLOTS = [2, 4, 6, 7].map(weekday => ({ weekday, hour: 18 }))

export interface Opening {
  /** 0 for the best time, which has the best format. */
  rank: number
  when: string
  why: string
  format: string
}

/** When to post in the next seven days, in date order: at the creator's own pace, and once a day at most. */
export function scheduleWeek(account: Account, now: number): Opening[] {
  const lately = selectPosts(account, { period: { lastDays: 14 } }, now).length / 2
  const pace = Math.round(Math.max(measureCadence(account, now).perWeek ?? 0, lately))
  const times = bestTimes(account, now)
  const candidates: [why: string, slots: Pick<Slot, 'weekday' | 'hour'>[]][] = [
    ['One of your best times.', times.top],
    ['A time that you already use.', [...times.slots.filter(slot => slot.posts > 1), ...bestRecentPosts(account)]],
    ['A time to test.', SPARE_SLOTS],
  ]
  const ranked = formatResults(account)
  const formats = ranked.slice(0, 2).filter(({ typical }) => (typical ?? 0) >= (ranked[0]!.typical ?? 0) * CLOSE_ENOUGH)
  return uniqBy(
    candidates.flatMap(([why, slots]) => slots.map(slot => ({ slot, why }))),
    ({ slot }) => slot.weekday,
  )
    .slice(0, clamp(pace, PLANNED_POSTS.fewest, PLANNED_POSTS.most))
    .map(({ slot, why }, rank) => ({ slot, why, rank, day: nextDayOf(slot, account, now + TIME_TO_SHOOT_MS) }))
    .sort((a, b) => a.day - b.day)
    .map(({ slot, why, rank, day }) => ({
      rank,
      why,
      when: describeOccasion(slot, day),
      format: FORMAT_NOUNS[formats[rank % formats.length]?.format ?? (rank % 2 ? 'carousel' : 'reel')],
    }))
}
