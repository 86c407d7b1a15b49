import { Temporal } from 'temporal-polyfill'

/** Instagram's days end at midnight US Pacific, wherever the creator lives. With 0, the latest such midnight. */
export function instagramMidnight(now: Date, daysAgo: number): Date {
  const today = Temporal.Instant.fromEpochMilliseconds(now.getTime())
    .toZonedDateTimeISO('America/Los_Angeles')
    .startOfDay()
  return new Date(today.subtract({ days: daysAgo }).epochMilliseconds)
}
