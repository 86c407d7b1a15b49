import { isEqual } from 'es-toolkit'

import type { CalendarUnit, DaySpan } from '../calendar.ts'
import { formatDay, formatSpan, fromIsoDate, spanAround, toIsoDate } from '../calendar.ts'
import { DAY_MS, formatDate, localTime } from '../local-time.ts'
import { countOf } from '../present/words.ts'
import type { Period } from './schema.ts'

const CALENDAR: Record<NonNullable<Period['calendar']>, [CalendarUnit, number]> = {
  'today': ['day', 0],
  'yesterday': ['day', -1],
  'this week': ['week', 0],
  'last week': ['week', -1],
  'this month': ['month', 0],
  'last month': ['month', -1],
  'this year': ['year', 0],
  'last year': ['year', -1],
}

/** Local days, and for a period counted back from now the instants where it starts and ends. Open ends are infinite. */
export interface ResolvedPeriod extends DaySpan {
  since: number
  until: number
}

export function resolvePeriod(period: Period, timeZone: string, now: number): ResolvedPeriod {
  const named = period.calendar && spanAround(localTime(now, timeZone).day, ...CALENDAR[period.calendar])
  return {
    first: Math.max(named?.first ?? -Infinity, period.from ? fromIsoDate(period.from) : -Infinity),
    last: Math.min(named?.last ?? Infinity, period.to ? fromIsoDate(period.to) : Infinity),
    since: period.lastDays ? now - (period.lastDays + (period.endsDaysAgo ?? 0)) * DAY_MS : -Infinity,
    until: period.endsDaysAgo ? now - period.endsDaysAgo * DAY_MS : Infinity,
  }
}

export function spanPeriod({ first, last }: DaySpan): Period {
  return {
    ...(Number.isFinite(first) && { from: toIsoDate(first) }),
    ...(Number.isFinite(last) && { to: toIsoDate(last) }),
  }
}

/** The unit of which a period is exactly one, if there is any. */
export function calendarUnitOf(period: Period, timeZone: string, now: number): CalendarUnit | undefined {
  const { first, last } = resolvePeriod(period, timeZone, now)
  return (['day', 'week', 'month', 'quarter', 'year'] as const).find(
    unit => Number.isFinite(first) && isEqual(spanAround(first, unit), { first, last }),
  )
}

function describeDays({ first, last }: DaySpan): string {
  if (first === -Infinity) return last === Infinity ? '' : `before ${formatDay(last + 1)}`
  if (last === Infinity) return `since ${formatDay(first)}`
  const name = formatSpan({ first, last })
  if (first === last) return `on ${name}`
  return `${name.includes(' to ') ? 'from' : 'in'} ${name}`
}

function describeLength(days: number): string {
  return days > 1 && Number.isInteger(days) ? countOf(days, 'day') : countOf(days * 24, 'hour')
}

/** Words to follow a noun or verb: "in December 2026", "in the last 30 days", "last week (Jan 11 to Jan 17, 2027)". */
export function describePeriod(period: Period, timeZone: string, now: number): string {
  const span = resolvePeriod(period, timeZone, now)
  const { calendar, lastDays, endsDaysAgo, from, to } = period
  const days = calendar && !from && !to ? `${calendar} (${formatSpan(span)})` : describeDays(span)
  const rolling =
    lastDays &&
    (endsDaysAgo
      ? `in the ${describeLength(lastDays)} up to ${formatDate(span.until, timeZone)}`
      : `in the last ${describeLength(lastDays)}`)
  return [rolling, days].filter(Boolean).join(' and ')
}
