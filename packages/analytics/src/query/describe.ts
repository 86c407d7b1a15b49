import type { MediaType } from '@iaa/contracts'
import { mediaTypeSchema } from '@iaa/contracts'
import { difference } from 'es-toolkit'

import { WEEKDAYS } from '../calendar.ts'
import { formatMetric, METRIC_WORDS } from '../present/metric-words.ts'
import { formatNumber } from '../present/numbers.ts'
import { FORMAT_NOUNS, formatHour, listOf, ordinalOf } from '../present/words.ts'
import { describePeriod } from './periods.ts'
import type { Bound, Filter } from './schema.ts'

/** A filter in words: `${noun}${conditions}${period}` reads as "reel with #bread in December 2026". The last two are empty or start with a space. */
export interface FilterWords {
  noun: string
  nouns: string
  conditions: string
  period: string
  /** "last 10 ", or empty. */
  position: string
}

function describeFormats(formats: MediaType[] = []): { noun: string; nouns: string } {
  const others = difference(mediaTypeSchema.options, formats)
  if (formats.length === 0 || others.length === 0) return { noun: 'post', nouns: 'posts' }
  if (others.length === 1 && others[0] !== 'video')
    return { noun: `non-${FORMAT_NOUNS[others[0]!]} post`, nouns: `non-${FORMAT_NOUNS[others[0]!]} posts` }
  const names = formats.map(format => FORMAT_NOUNS[format])
  return { noun: listOf(names, 'or'), nouns: listOf(names.map(name => `${name}s`)) }
}

function describeWeekdays(weekdays: Filter['weekdays'] = []): string {
  const others = difference(WEEKDAYS, weekdays)
  if (weekdays.length === 0 || others.length === 0) return ''
  if (others.join() === 'Saturday,Sunday') return 'on weekdays'
  if (others.join() === WEEKDAYS.slice(0, 5).join()) return 'on weekends'
  return others.length < 3 ? `on days other than ${listOf(others)}` : `on ${listOf(weekdays.map(day => `${day}s`))}`
}

function describeHours(hours: number[] = []): string {
  const has = (hour: number): boolean => hours.includes((hour + 24) % 24)
  const runs = hours
    .filter(hour => !has(hour - 1))
    .map(start => {
      let end = start
      while (has(end)) end++
      return `between ${formatHour(start)} and ${formatHour(end)}`
    })
  return listOf(runs, 'or')
}

function quoteTerm(term: string): string {
  return term.startsWith('#') ? term : `“${term}”`
}

function describeBound({ metric, is, value }: Bound): string {
  if (is === 'exactly' && value === 0)
    return metric === 'characters' ? 'an empty caption' : `zero ${METRIC_WORDS[metric].units}`
  return `${is} ${formatMetric(metric, value)} ${METRIC_WORDS[metric][value === 1 ? 'unit' : 'units']}`
}

function describePosition({ last, first, skip }: Filter): string {
  const size = first ?? last
  if (!size) return ''
  if (skip)
    return size === 1
      ? `${ordinalOf(skip + 1)} ${first ? 'oldest' : 'newest'} `
      : `${ordinalOf(skip + 1)} to ${ordinalOf(skip + size)} ${first ? 'oldest' : 'newest'} `
  if (size === 1) return first ? 'first ' : 'latest '
  return `${first ? 'first' : 'last'} ${formatNumber(size)} `
}

function describeFlag(flag: boolean | undefined, word: string): string {
  return flag === undefined ? '' : `${flag ? '' : 'non-'}${word}`
}

function describeLabels(labels: string[] = []): string {
  return listOf(
    labels.map(label => `“${label}”`),
    'or',
  )
}

function spaced(parts: (string | undefined)[]): string {
  return parts
    .filter(Boolean)
    .map(part => ` ${part}`)
    .join('')
}

export function describeFilter(filter: Filter, timeZone: string, now: number): FilterWords {
  const having = [
    ...(filter.mentions?.map(quoteTerm) ?? []),
    listOf(filter.mentionsAny?.map(quoteTerm) ?? [], 'or'),
    ...(filter.bounds?.map(describeBound) ?? []),
    filter.hooks?.length ? `a ${describeLabels(filter.hooks)} opening` : '',
  ].filter(Boolean)
  const lacking = listOf(filter.without?.map(quoteTerm) ?? [], 'or')
  const { noun, nouns } = describeFormats(filter.formats)
  const chosen = [
    filter.postIds?.length ? 'selected ' : '',
    describeFlag(filter.isSponsored, 'sponsored '),
    describeFlag(filter.isTrial, 'trial '),
  ].join('')
  return {
    noun: chosen + noun,
    nouns: chosen + nouns,
    position: describePosition(filter),
    conditions: spaced([
      filter.subjects?.length ? `labelled ${describeLabels(filter.subjects)}` : '',
      having.length > 0 ? `with ${listOf(having)}` : '',
      lacking && `without ${lacking}`,
      describeWeekdays(filter.weekdays),
      describeHours(filter.hours),
    ]),
    period: spaced([
      filter.period && describePeriod(filter.period, timeZone, now),
      filter.exceptPeriod && `except ${describePeriod(filter.exceptPeriod, timeZone, now)}`,
    ]),
  }
}

/** "last 10 reels with #bread in December 2026" */
export function filterPhrase(filter: Filter, timeZone: string, now: number): string {
  const { position, noun, nouns, conditions, period } = describeFilter(filter, timeZone, now)
  return `${position}${(filter.first ?? filter.last ?? filter.postIds?.length) === 1 ? noun : nouns}${conditions}${period}`
}
