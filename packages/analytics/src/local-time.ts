import { memoize } from 'es-toolkit'

const dateFormat = memoize((timeZone: string) => new Intl.DateTimeFormat('en-US', { timeZone, dateStyle: 'medium' }))
const dateTimeFormat = memoize((timeZone: string) => new Intl.DateTimeFormat('en-US', { timeZone, month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' }))

/** "Jan 18, 2027" */
export function formatDate(instant: number | Date, timeZone: string): string {
  return dateFormat(timeZone).format(instant)
}

/** "Jan 18, 8:00 AM" */
export function formatDateTime(instant: number | Date, timeZone: string): string {
  return dateTimeFormat(timeZone).format(instant)
}
