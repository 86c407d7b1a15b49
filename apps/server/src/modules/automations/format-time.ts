import { localTime } from '@iaa/analytics'
import { memoize } from 'es-toolkit'

const dayFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, weekday: 'short', month: 'short', day: 'numeric' }),
)
const clockFormat = memoize((timeZone: string) => new Intl.DateTimeFormat('en-US', { timeZone, timeStyle: 'short' }))

const NEAR_DAYS: Record<number, string> = { '-1': 'Yesterday', '0': 'Today', '1': 'Tomorrow' }

/** "Tomorrow, 8:00 AM" or "Mon, Jan 25, 9:00 AM" */
export function formatDayAndTime(instant: number, now: number, timeZone: string): string {
  const day =
    NEAR_DAYS[localTime(instant, timeZone).day - localTime(now, timeZone).day] ?? dayFormat(timeZone).format(instant)
  return `${day}, ${clockFormat(timeZone).format(instant)}`
}
