import { memoize } from 'es-toolkit'
import { Temporal } from 'temporal-polyfill'

const dateFormat = memoize((timeZone: string) => new Intl.DateTimeFormat('en-US', { timeZone, dateStyle: 'medium' }))
const dateTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' }),
)

/** "Jan 18, 2027" */
export function formatDate(instant: number | Date, timeZone: string): string {
  return dateFormat(timeZone).format(instant)
}

/** "Jan 18, 8:00 AM" */
export function formatDateTime(instant: number | Date, timeZone: string): string {
  return dateTimeFormat(timeZone).format(instant)
}

export const HOUR_MS = 3_600_000
export const DAY_MS = 24 * HOUR_MS

/** A moment on the creator's wall clock. `day` counts local days since 1970, and `weekday` runs from 1 (Monday) to 7. */
export interface LocalTime {
  day: number
  weekday: number
  hour: number
}

function exactOffset(instant: number, timeZone: string): number {
  return Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone).offsetNanoseconds / 1e6
}

// Asking Temporal about every post is slow, so it is asked about whole weeks, and about a post only in a week when the clocks change.
const WEEK_MS = 7 * DAY_MS
const weeklyOffsets = memoize((timeZone: string) => memoize((week: number) => exactOffset(week * WEEK_MS, timeZone)))

export function weekdayOf(day: number): number {
  return (((day % 7) + 10) % 7) + 1
}

export function localTime(instant: number, timeZone: string): LocalTime {
  const offsetOf = weeklyOffsets(timeZone)
  const week = Math.floor(instant / WEEK_MS)
  const wallClock = instant + (offsetOf(week) === offsetOf(week + 1) ? offsetOf(week) : exactOffset(instant, timeZone))
  const day = Math.floor(wallClock / DAY_MS)
  return { day, weekday: weekdayOf(day), hour: Math.floor((wallClock - day * DAY_MS) / HOUR_MS) }
}

/** The first instant of a local day. */
export function startOfDay(day: number, timeZone: string): number {
  return Temporal.PlainDate.from('1970-01-01').add({ days: day }).toZonedDateTime(timeZone).epochMilliseconds
}
