import type { Account, Snapshot } from '@iaa/analytics'
import {
  DAY_MS,
  formatDateTime,
  formatNumber,
  formatSigned,
  HOUR_MS,
  localTime,
  pluralOf,
  snapshotAt,
} from '@iaa/analytics'
import type { EvidenceStep } from '@iaa/contracts'
import { minBy } from 'es-toolkit'

export interface DailyChange {
  change: number
  start: Snapshot
  end: Snapshot
  hours: number
}

/** The snapshot of an earlier day that is nearest to 24 hours before `at`. */
function dayBefore(account: Account, at: number): Snapshot | undefined {
  const dayOf = (instant: number): number => localTime(instant, account.timeZone).day
  const before = snapshotAt(account, at - DAY_MS)
  const after = account.followerHistory[before ? account.followerHistory.lastIndexOf(before) + 1 : 0]
  const candidates = [before, after]
    .filter(snapshot => snapshot !== undefined)
    .filter(({ takenAt }) => dayOf(takenAt) < dayOf(at))
  return minBy(candidates, ({ takenAt }) => Math.abs(at - DAY_MS - takenAt))
}

/** The followers gained since the count that was last reported, or else since a day before. Null without two counts. */
export function dailyChange(account: Account, at: number, countedAt?: number): DailyChange | null {
  const start = (countedAt === undefined ? undefined : snapshotAt(account, countedAt)) ?? dayBefore(account, at)
  const end = snapshotAt(account, at)
  if (!start || !end || end.takenAt <= start.takenAt) return null
  return { change: end.followers - start.followers, start, end, hours: (end.takenAt - start.takenAt) / HOUR_MS }
}

/** "+160 followers" */
export function describeChange(change: number): string {
  return `${formatSigned(change)} ${pluralOf(Math.abs(change), 'follower')}`
}

/** Syncs are six hours apart, so an older count means that one was missed. */
export function isOutOfDate({ syncedAt }: Account, now: number): boolean {
  return now - syncedAt > 7 * HOUR_MS
}

export function isAboutADay({ hours }: DailyChange): boolean {
  return Math.abs(hours - 24) <= 6
}

export function describeLength({ hours }: DailyChange): string {
  return hours < 48 ? `${Math.max(2, Math.round(hours))} hours` : `${Math.round(hours / 24)} days`
}

/** "since yesterday"; after a gap, "in the 3 days since Jan 17, 8:00 AM". */
export function describeSpan(day: DailyChange, timeZone: string): string {
  if (isAboutADay(day)) return 'since yesterday'
  return `${day.hours < 2 ? '' : `in the ${describeLength(day)} `}since ${formatDateTime(day.start.takenAt, timeZone)}`
}

export function dailyChangeStep({ start, end }: DailyChange, timeZone: string): EvidenceStep {
  const [from, to] = [start, end].map(
    ({ followers, takenAt }) => `${formatNumber(followers)} on ${formatDateTime(takenAt, timeZone)}`,
  )
  return { label: 'Follower change', detail: `${to}, minus ${from}` }
}
