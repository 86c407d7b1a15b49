import { countOf, DAY_MS, formatShortDay, HOUR_MS, listOf, localTime, trackingSince } from '@iaa/analytics'
import type { AutomationPreview, Threshold } from '@iaa/contracts'
import type { Watch } from '@iaa/db'
import { range } from 'es-toolkit'

import type { Observed } from './measures/watched.ts'
import { measure } from './measures/watched.ts'
import { holds, look } from './thresholds.ts'

const REPLAY_DAYS = 30
const LOOK_EVERY_MS = 6 * HOUR_MS
const MOST_DATES_NAMED = 5

export interface Replay extends NonNullable<AutomationPreview['replay']> {
  runsADay: number
}

function firings(threshold: Threshold, observed: Observed, instants: number[]): number[] {
  let watch: Watch | null = null
  return instants.filter(now => {
    const looked = look(threshold, watch, observed, { now, mayFire: true })
    watch = looked.watch
    return looked.fires
  })
}

function describePresent(threshold: Threshold, observed: Observed, now: number): string {
  const seen = measure(threshold, observed, now)
  if (!seen && threshold.metric === 'postPace') return 'It starts with your next post.'
  if (!seen) return 'There is no figure for this yet, so it will wait for one.'
  const waits = seen.post ? 'it starts with your next post' : "it won't fire until that changes and then crosses again"
  return holds(threshold, seen) ? `${seen.sentence.text} That already meets it, so ${waits}.` : seen.sentence.text
}

/** Plays a threshold over the last 30 days of stored history, by the same rules that fire it. */
export function replay(threshold: Threshold, observed: Observed, now: number): Replay {
  const { account } = observed
  const isOnFollowers = threshold.metric === 'followers' || threshold.metric === 'followerChange'
  const since = Math.max(
    now - REPLAY_DAYS * DAY_MS,
    isOnFollowers ? trackingSince(account) : (account.posts.at(-1)?.postedAt ?? now),
  )
  const days = Math.floor((now - since) / DAY_MS)
  const present = describePresent(threshold, observed, now)
  if (days < 1) return { summary: 'There is no history to try it on yet.', notes: [present], runsADay: 0 }

  const instants = isOnFollowers
    ? [since, ...account.followerHistory.map(({ takenAt }) => takenAt).filter(takenAt => takenAt > since)]
    : [...range(since, now, LOOK_EVERY_MS), now]
  const fired = firings(threshold, observed, instants)
  const dates =
    fired.length > 0 && fired.length <= MOST_DATES_NAMED
      ? `: ${listOf(fired.map(at => formatShortDay(localTime(at, account.timeZone).day)))}`
      : ''
  return {
    summary:
      'It would ' +
      `${fired.length === 0 ? 'not have fired' : `have fired ${fired.length === 1 ? 'once' : `${fired.length} times`}`} ` +
      `in the last ${countOf(days, 'day')}${dates}.`,
    notes: [
      present,
      ...(isOnFollowers || threshold.metric === 'daysSincePost'
        ? []
        : ['Past posts are tried with the counts that are stored now, so the dates are approximate.']),
    ],
    runsADay: fired.length / days,
  }
}
