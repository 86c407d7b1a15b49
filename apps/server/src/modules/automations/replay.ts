import type { Account } from '@iaa/analytics'
import { countOf, DAY_MS, formatShortDay, HOUR_MS, listOf, localTime, trackingSince } from '@iaa/analytics'
import type { AutomationPreview, Threshold } from '@iaa/contracts'
import type { Watch } from '@iaa/db'
import { range } from 'es-toolkit'

import { holds, look, measure } from './thresholds.ts'

const REPLAY_DAYS = 30
const LOOK_EVERY_MS = 6 * HOUR_MS
const MOST_DATES_NAMED = 5

export interface Replay extends NonNullable<AutomationPreview['replay']> {
  runsADay: number
}

function firings(threshold: Threshold, account: Account, moments: number[]): number[] {
  let watch: Watch | null = null
  return moments.filter(now => {
    const outcome = look(threshold, watch, measure(threshold, account, now), { account, now, mayFire: true })
    watch = outcome.watch
    return outcome.fires
  })
}

function describePresent(threshold: Threshold, account: Account, now: number): string {
  const reading = measure(threshold, account, now)
  if (!reading) return 'There is no figure for this yet, so it will wait for one.'
  const waits = reading.post
    ? 'it starts with your next post'
    : "it won't fire until that changes and then crosses again"
  return holds(threshold, reading)
    ? `${reading.sentence.text} That already meets it, so ${waits}.`
    : reading.sentence.text
}

/** Plays a threshold over the last 30 days of stored history, by the same rules that fire it. */
export function replay(threshold: Threshold, account: Account, now: number): Replay {
  const isOnFollowers = threshold.metric === 'followers' || threshold.metric === 'followerChange'
  const since = Math.max(
    now - REPLAY_DAYS * DAY_MS,
    isOnFollowers ? trackingSince(account) : (account.posts.at(-1)?.postedAt ?? now),
  )
  const days = Math.floor((now - since) / DAY_MS)
  const present = describePresent(threshold, account, now)
  if (days < 1) return { summary: 'There is no history to try it on yet.', notes: [present], runsADay: 0 }

  const moments = isOnFollowers
    ? [since, ...account.followerHistory.map(({ takenAt }) => takenAt).filter(takenAt => takenAt > since)]
    : [...range(since, now, LOOK_EVERY_MS), now]
  const fired = firings(threshold, account, moments)
  const dates =
    fired.length > 0 && fired.length <= MOST_DATES_NAMED
      ? `: ${listOf(fired.map(at => formatShortDay(localTime(at, account.timeZone).day)))}`
      : ''
  return {
    summary: `It would ${fired.length === 0 ? 'not have fired' : `have fired ${fired.length === 1 ? 'once' : `${fired.length} times`}`} in the last ${countOf(days, 'day')}${dates}.`,
    notes: [
      present,
      ...(isOnFollowers || threshold.metric === 'daysSincePost'
        ? []
        : ['Past posts are tried with the counts that are stored now, so the dates are approximate.']),
    ],
    runsADay: fired.length / days,
  }
}
