import type { Account, Snapshot } from '@iaa/analytics'
import { DAY_MS, followerLine, formatDateTime, formatNumber, HOUR_MS, localTime, snapshotAt } from '@iaa/analytics'
import type { EvidenceStep } from '@iaa/contracts'
import { median, minBy } from 'es-toolkit'

const NORMAL_DAYS = 14
const FEWEST_NORMAL_DAYS = 5

export interface DailyChange {
  change: number
  start: Snapshot
  end: Snapshot
  hours: number
}

/** The followers gained since the snapshot of an earlier day that is nearest to 24 hours before `at`. Null without one. */
export function dailyChange(account: Account, at: number): DailyChange | null {
  const dayOf = (instant: number): number => localTime(instant, account.timeZone).day
  const before = snapshotAt(account, at - DAY_MS)
  const after = account.followerHistory[before ? account.followerHistory.lastIndexOf(before) + 1 : 0]
  const candidates = [before, after]
    .filter(snapshot => snapshot !== undefined)
    .filter(({ takenAt }) => dayOf(takenAt) < dayOf(at))
  const start = minBy(candidates, ({ takenAt }) => Math.abs(at - DAY_MS - takenAt))
  const end = snapshotAt(account, at)
  if (!start || !end || end.takenAt <= start.takenAt) return null
  return { change: end.followers - start.followers, start, end, hours: (end.takenAt - start.takenAt) / HOUR_MS }
}

export function isAboutADay({ hours }: DailyChange): boolean {
  return Math.abs(hours - 24) <= 6
}

/** "since yesterday"; after a gap, "in the 3 days since Jan 17, 8:00 AM". */
export function describeSpan(day: DailyChange, timeZone: string): string {
  if (isAboutADay(day)) return 'since yesterday'
  const length = day.hours < 48 ? `${Math.max(2, Math.round(day.hours))} hours` : `${Math.round(day.hours / 24)} days`
  return `${day.hours < 2 ? '' : `in the ${length} `}since ${formatDateTime(day.start.takenAt, timeZone)}`
}

export function dailyChangeStep({ start, end }: DailyChange, timeZone: string): EvidenceStep {
  const [from, to] = [start, end].map(
    ({ followers, takenAt }) => `${formatNumber(followers)} on ${formatDateTime(takenAt, timeZone)}`,
  )
  return { label: 'Follower change', detail: `${to}, minus ${from}` }
}

export interface NormalDay {
  change: number
  days: number
  /** Within this much of `change`, a day is close to normal. */
  margin: number
  /** Beyond this much, it stands out. */
  spread: number
}

/** The median day of the last two weeks, today left out. Null with too few days. */
export function normalDay(account: Account, now: number): NormalDay | null {
  const line = followerLine(account, now, NORMAL_DAYS + 1).slice(0, -1)
  const changes = line.flatMap((point, index) =>
    line[index - 1]?.day === point.day - 1 ? [point.followers - line[index - 1]!.followers] : [],
  )
  if (changes.length < FEWEST_NORMAL_DAYS) return null
  const change = Math.round(median(changes))
  const margin = Math.max(4, Math.abs(change) * 0.4)
  return {
    change,
    days: changes.length,
    margin,
    spread: Math.max(2 * margin, 3 * median(changes.map(other => Math.abs(other - change)))),
  }
}
