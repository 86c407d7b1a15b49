import { range, sortedIndexBy } from 'es-toolkit/compat'

import type { Account, StoredAccount } from '../account.ts'
import { DAY_MS, localTime, startOfDay } from '../local-time.ts'
import { resolvePeriod } from '../query/periods.ts'
import type { Period } from '../query/schema.ts'

export type Snapshot = StoredAccount['followerHistory'][number]

/** The last snapshot at or before an instant. */
export function snapshotAt({ followerHistory }: Account, instant: number): Snapshot | undefined {
  return followerHistory[
    sortedIndexBy(followerHistory, { takenAt: instant + 1, followers: 0 }, snapshot => snapshot.takenAt) - 1
  ]
}

/** For a post older than the history, the earliest count that is known. */
export function followersAt(account: Account, instant: number): number {
  return (snapshotAt(account, instant) ?? account.followerHistory[0] ?? account.profile).followers
}

export function trackingSince(account: Account): number {
  return account.followerHistory[0]?.takenAt ?? account.syncedAt
}

/** The count when a local day ended: today's if it has not yet, and undefined if tracking began later. */
export function followersAtEndOf(account: Account, day: number, now: number): Snapshot | undefined {
  if (day >= localTime(now, account.timeZone).day)
    return { takenAt: account.syncedAt, followers: account.profile.followers }
  return snapshotAt(account, startOfDay(day + 1, account.timeZone))
}

export interface FollowerChange {
  change: number
  start: Snapshot
  end: Snapshot
  /** False when tracking began inside the period, so that `start` is the first snapshot. */
  isWhole: boolean
}

/** Null when no part of the period has been tracked. A period with no start begins at the first snapshot. */
export function followerChange(account: Account, period: Period, now: number): FollowerChange | null {
  const { first, last, since, until } = resolvePeriod(period, account.timeZone, now)
  const startsAt = Math.max(since, Number.isFinite(first) ? startOfDay(first, account.timeZone) : -Infinity)
  const before = snapshotAt(account, startsAt)
  const start = before ?? account.followerHistory[0]
  const end = until < now ? snapshotAt(account, until) : followersAtEndOf(account, last, now)
  if (!start || !end || startsAt > now || end.takenAt <= start.takenAt) return null
  return {
    change: end.followers - start.followers,
    start,
    end,
    isWhole: before !== undefined || startsAt === -Infinity,
  }
}

export interface FollowerPoint {
  day: number
  followers: number
  isEstimate: boolean
}

/** Counts before the first snapshot, worked back through Instagram's daily follows and unfollows for as long as no day is missing. */
function estimatedPoints(account: Account, earliest: Snapshot): FollowerPoint[] {
  const points: FollowerPoint[] = []
  const firstTrackedDay = localTime(earliest.takenAt, account.timeZone).day
  let { followers, takenAt: reached } = earliest
  for (const { endsAt, follows, unfollows } of account.dailyFollows
    .filter(day => day.endsAt <= earliest.takenAt)
    .reverse()) {
    if (reached - endsAt > 2.5 * DAY_MS || (points.length > 0 && reached - endsAt > 1.5 * DAY_MS)) break
    points.unshift({
      day: localTime(endsAt - DAY_MS / 2, account.timeZone).day,
      followers: Math.max(0, followers),
      isEstimate: true,
    })
    followers -= follows - unfollows
    reached = endsAt
  }
  return points.filter(point => point.day < firstTrackedDay)
}

/** One point for each of the last `days` days that has a count, plus the day before them, oldest first. */
export function followerLine(account: Account, now: number, days = 30): FollowerPoint[] {
  const today = localTime(now, account.timeZone).day
  const latest = { takenAt: account.syncedAt, followers: account.profile.followers }
  const points = new Map(
    estimatedPoints(account, account.followerHistory[0] ?? latest).map(point => [point.day, point]),
  )
  for (const { takenAt, followers } of [
    ...account.followerHistory.filter(snapshot => snapshot.takenAt > now - (days + 2) * DAY_MS),
    latest,
  ]) {
    const { day } = localTime(takenAt, account.timeZone)
    points.set(day, { day, followers, isEstimate: false })
  }
  return range(today - days, today + 1).flatMap(day => points.get(day) ?? [])
}
