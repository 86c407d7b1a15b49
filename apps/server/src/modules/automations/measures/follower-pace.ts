import type { Account } from '@iaa/analytics'
import { followerLine } from '@iaa/analytics'
import { median, range } from 'es-toolkit'

const NORMAL_DAYS = 14
const FEWEST_NORMAL_DAYS = 5
export const PACE = { fewestDays: 3, mostDays: 21, daysBefore: 10 }
/** A new pace is at least half as fast again, or a third slower, and this many followers a day apart. */
const SMALLEST_STEP = { ratio: 1.5, followers: 5 }

export interface DayGain {
  day: number
  change: number
}

/** The net change of each finished day that has a count of its own and one for the day before, oldest first. */
export function dailyGains(account: Account, now: number, days: number): DayGain[] {
  const line = followerLine(account, now, days + 1).slice(0, -1)
  return line.flatMap(({ day, followers }, index) =>
    line[index - 1]?.day === day - 1 ? [{ day, change: followers - line[index - 1]!.followers }] : [],
  )
}

function medianDay(gains: DayGain[]): { change: number; wobble: number } {
  const change = median(gains.map(gain => gain.change))
  return { change: Math.round(change), wobble: median(gains.map(gain => Math.abs(gain.change - change))) }
}

export interface PaceChange {
  firstDay: number
  days: number
  /** The median day before it, and of the later half of the days since, which leaves out a spike at its start. */
  before: number
  after: number
}

const laterHalf = (gains: DayGain[]): DayGain[] => gains.slice(Math.floor(gains.length / 2))

function stepBetween(earlier: DayGain[], later: DayGain[]): PaceChange | null {
  const [{ change: before, wobble }, { change: after }] = [medianDay(earlier), medianDay(later)]
  const step = Math.abs(after - before)
  const slower = Math.min(Math.abs(before), Math.abs(after))
  if (step < Math.max(SMALLEST_STEP.followers, slower * (SMALLEST_STEP.ratio - 1), wobble * 5)) return null
  const isNew = ({ change }: DayGain): boolean => Math.abs(change - after) < Math.abs(change - before)
  const isClean =
    !isNew(earlier.at(-1)!) &&
    isNew(later[0]!) &&
    isNew(later.at(-1)!) &&
    earlier.filter(isNew).length <= earlier.length / 5 &&
    later.filter(isNew).length >= later.length * 0.8
  return isClean
    ? { firstDay: later[0]!.day, days: later.length, before, after: medianDay(laterHalf(later)).change }
    : null
}

/** The latest step in daily growth that has held for three days or more, and still holds. */
export function paceChange(account: Account, now: number): PaceChange | null {
  const gains = dailyGains(account, now, PACE.mostDays + PACE.daysBefore)
  for (const days of range(PACE.fewestDays, PACE.mostDays + 1)) {
    const earlier = gains.slice(0, -days).slice(-PACE.daysBefore)
    const step = earlier.length >= FEWEST_NORMAL_DAYS && stepBetween(earlier, gains.slice(-days))
    if (step) return step
  }
  return null
}

export interface NormalDay {
  change: number
  days: number
  /** The pace changed within the two weeks. */
  isNew: boolean
  /** Further than this from `change`, a day stands out. */
  spread: number
}

/** The median day of the last two weeks, or the new pace if there is one. Null with too few days. */
export function normalDay(account: Account, now: number): NormalDay | null {
  const recent = dailyGains(account, now, NORMAL_DAYS)
  if (recent.length < FEWEST_NORMAL_DAYS) return null
  const paceDays = paceChange(account, now)?.days ?? Infinity
  const isNew = paceDays < NORMAL_DAYS
  const gains = isNew ? laterHalf(recent.slice(-paceDays)) : recent
  const { change, wobble } = medianDay(gains)
  return {
    change,
    days: gains.length,
    isNew,
    spread: Math.max(8, account.profile.followers / 1000, Math.abs(change) * 0.8, wobble * 5),
  }
}

/** A round threshold that ordinary days stay under, once most of the last seven have passed the present one. */
export function betterThreshold(account: Account, now: number, threshold: number): number | null {
  const passed = dailyGains(account, now, 7)
    .map(({ change }) => Math.abs(change))
    .filter(size => size > threshold)
  if (passed.length < 4) return null
  const wanted = median(passed) * 1.5
  const step = Math.max(1, 10 ** Math.floor(Math.log10(wanted)) / 2)
  return Math.ceil(wanted / step) * step
}
