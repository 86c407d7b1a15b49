import { WEEKDAY_NAMES } from '@iaa/contracts'

import { DAY_MS, weekdayOf } from './local-time.ts'

// Arithmetic on local days (whole days since 1970), which needs no time zone.

export const WEEKDAYS = WEEKDAY_NAMES
export type Weekday = (typeof WEEKDAYS)[number]
export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const

export type CalendarUnit = 'day' | 'week' | 'month' | 'quarter' | 'year'

/** Both ends are included. */
export interface DaySpan {
  first: number
  last: number
}

/** Months and dates past their ends roll over. */
export function dayOf(year: number, month: number, date: number): number {
  return Date.UTC(year, month - 1, date) / DAY_MS
}

export function dateOf(day: number): { year: number; month: number; date: number } {
  const moment = new Date(day * DAY_MS)
  return { year: moment.getUTCFullYear(), month: moment.getUTCMonth() + 1, date: moment.getUTCDate() }
}

export function toIsoDate(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10)
}

export function fromIsoDate(date: string): number {
  return Date.parse(date) / DAY_MS
}

/** The calendar unit that holds `day`, or the one `shift` units from it. Weeks start on Monday. */
export function spanAround(day: number, unit: CalendarUnit, shift = 0): DaySpan {
  if (unit === 'day') return { first: day + shift, last: day + shift }
  if (unit === 'week') {
    const first = day - weekdayOf(day) + 1 + shift * 7
    return { first, last: first + 6 }
  }
  const length = { month: 1, quarter: 3, year: 12 }[unit]
  const { year, month } = dateOf(day)
  const firstMonth = month - ((month - 1) % length) + shift * length
  return { first: dayOf(year, firstMonth, 1), last: dayOf(year, firstMonth + length, 0) }
}

export function weekdayName(weekday: number): Weekday {
  return WEEKDAYS[weekday - 1]!
}

/** "Jan 18" */
export function formatShortDay(day: number): string {
  const { month, date } = dateOf(day)
  return `${MONTHS[month - 1]!.slice(0, 3)} ${date}`
}

/** "Jan 18, 2027" */
export function formatDay(day: number): string {
  return `${formatShortDay(day)}, ${dateOf(day).year}`
}

/** The shortest name of a span: "2026", "Q4 2026", "December 2026" or "Dec 1 to Dec 15, 2026". */
export function formatSpan({ first, last }: DaySpan): string {
  const { year, month } = dateOf(first)
  const names = {
    day: formatDay(first),
    month: `${MONTHS[month - 1]} ${year}`,
    quarter: `Q${Math.ceil(month / 3)} ${year}`,
    year: `${year}`,
  }
  const whole = (['day', 'month', 'quarter', 'year'] as const).find(unit => {
    const span = spanAround(first, unit)
    return span.first === first && span.last === last
  })
  return whole
    ? names[whole]
    : `${dateOf(last).year === year ? formatShortDay(first) : formatDay(first)} to ${formatDay(last)}`
}
