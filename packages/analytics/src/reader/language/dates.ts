import { en } from 'chrono-node'

import type { CalendarUnit, DaySpan } from '../../calendar.ts'
import { dateOf, dayOf, MONTHS, spanAround } from '../../calendar.ts'
import { weekdayOf } from '../../local-time.ts'
import type { Period } from '../../query/schema.ts'
import type { Meaning } from './tokens.ts'

export interface Calendar {
  today: number
  timeZone: string
  /** The whole question, whose other dates may show whether 3/4 is in March or April. */
  text: string
}

export const DAYS_IN = { hour: 1 / 24, day: 1, week: 7, fortnight: 14, month: 30, quarter: 90, year: 365 }

export function period(value: Period, more?: Partial<Meaning>): Meaning {
  return { type: 'period', filter: { period: value }, ...more }
}

/** Days that need no year. `calendar` keeps the name that the creator used, if no rule makes a range of it. */
export function fixed(span: DaySpan, calendar?: Period['calendar']): Meaning {
  return {
    type: 'date',
    date: { inYear: () => span, year: dateOf(span.first).year },
    ...(calendar && { filter: { period: { calendar } } }),
  }
}

export function yearly(inYear: (year: number) => DaySpan, year: string | undefined, { today }: Calendar): Meaning {
  const thisYear = dateOf(today).year
  return {
    type: 'date',
    date: {
      inYear,
      year: year ? ({ 'this year': thisYear, 'last year': thisYear - 1 }[year] ?? Number(year)) : undefined,
    },
  }
}

export function months(first: number, count: number): (year: number) => DaySpan {
  return year => ({ first: dayOf(year, first, 1), last: dayOf(year, first + count, 0) })
}

export function monthNumber(name: string): number {
  return MONTHS.findIndex(month => month.toLowerCase().startsWith(name.slice(0, 3))) + 1
}

/** From one written date to another in the same month. Null for a date that does not exist. */
export function writtenDays(
  from: string,
  to: string,
  year: string | undefined,
  calendar: Calendar,
  parser = en.strict,
): Meaning | null {
  // A leap year, so that February 29 can be read before its year is known.
  const [start, end] = [from, to].map(text => parser.parse(text, new Date(2024, 6, 1))[0]?.start)
  if (!start?.isCertain('day') || !end?.isCertain('day') || start.get('day')! > end.get('day')!) return null
  const inYear = (value: number): DaySpan => ({
    first: dayOf(value, start.get('month')!, start.get('day')!),
    last: dayOf(value, end.get('month')!, end.get('day')!),
  })
  return yearly(inYear, year ?? (start.isCertain('year') ? `${start.get('year')}` : undefined), calendar)
}

export function numericDate([text, a, b]: string[], calendar: Calendar): Meaning | null {
  const isDayFirst = /(?<![\d/])(?:1[3-9]|[23]\d)\/\d/.test(calendar.text)
  const isMonthFirst = /(?<![\d/])\d\d?\/(?:1[3-9]|[23]\d)\b/.test(calendar.text)
  if (isDayFirst === isMonthFirst && Number(a) !== Number(b)) return null
  return writtenDays(text!, text!, undefined, calendar, isDayFirst ? en.GB : en.casual)
}

export function countedBack([, count = '1', unit]: string[]): Meaning | null {
  const size = { 'one': 1, 'couple': 2, 'couple of': 2 }[count] ?? Number(count)
  const each = DAYS_IN[unit as keyof typeof DAYS_IN]
  const lastDays = unit === 'month' && size % 12 === 0 ? (size / 12) * DAYS_IN.year : size * each
  return lastDays > 0 && lastDays <= 36_500 ? period({ lastDays }, { value: each }) : null
}

export function latestWeekday(weekday: number, onOrBefore: number): number {
  return onOrBefore - ((weekdayOf(onOrBefore) - weekday + 7) % 7)
}

export function calendarUnit([, which, unit]: string[], { today }: Calendar): Meaning {
  const isCurrent = which === 'this' || which === 'current'
  const name =
    unit === 'quarter' || unit === 'day' ? undefined : (`${isCurrent ? 'this' : 'last'} ${unit}` as Period['calendar'])
  return fixed(spanAround(today, unit as CalendarUnit, isCurrent ? 0 : -1), name)
}
