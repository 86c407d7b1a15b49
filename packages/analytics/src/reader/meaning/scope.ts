import { groupBy, isEqual, partition } from 'es-toolkit'

import { spanAround } from '../../calendar.ts'
import { calendarUnitOf, resolvePeriod, spanPeriod } from '../../query/periods.ts'
import type { Filter, Period, Query } from '../../query/schema.ts'
import type { Situation } from '../context.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, GLUE, has, isAnyOf, shapeOf, without } from '../language/tokens.ts'
import { complement, distinct, toFilter } from './conditions.ts'

/** Which posts a question is about. */
export type PostScope = Pick<Query, 'filter' | 'among' | 'compare'>

function earlierPeriod(period: Period, { value, code }: Token, { account, now }: Situation): Period | null {
  if (period.lastDays) {
    const days = value && code ? value * ({ day: 1, week: 7 }[code] ?? period.lastDays / value) : period.lastDays
    return { lastDays: days, endsDaysAgo: period.lastDays + (period.endsDaysAgo ?? 0) }
  }
  const { first } = resolvePeriod(period, account.timeZone, now)
  const unit = calendarUnitOf(period, account.timeZone, now)
  return unit && !value && (code ?? unit) === unit ? spanPeriod(spanAround(first, unit, -1)) : null
}

/** Works out "the month before" and "the previous 10" from what came before them, in this question or the last. */
export function resolveEarlier(tokens: Token[], situation: Situation): Token[] {
  return tokens.map((token, index) => {
    const before = tokens.slice(0, index).findLast(other => isAnyOf(other, ['period', 'position']))?.filter
    const isRepeat =
      before &&
      /^(?:previous|preceding|prior)/.test(token.text) &&
      isEqual(token.filter, before) &&
      !before.period?.calendar
    const [, unit] = /^(?:previous|prior) (week|month|year)$/.exec(token.text) ?? []
    const anchor = (before ?? (without(tokens, ...GLUE).length === 1 ? situation.previous?.query.filter : undefined))
      ?.period
    const previousUnit = unit && anchor && earlierPeriod(anchor, { type: 'earlier', text: '', code: unit }, situation)
    if (previousUnit) return { type: 'period', text: token.text, filter: { period: previousUnit } }
    if (token.type !== 'earlier' && !isRepeat) return token
    const { period, last, skip = 0 } = before ?? situation.previous?.query.filter ?? {}
    if (last && !token.code)
      return {
        type: 'position',
        text: token.text,
        value: token.value ?? last,
        filter: { last: token.value ?? last, skip: skip + last },
      }
    const earlier = period && earlierPeriod(period, isRepeat ? { type: 'earlier', text: '' } : token, situation)
    return earlier ? { type: 'period', text: token.text, filter: { period: earlier } } : token
  })
}

/** Whether the question sets things against each other, rather than adding them up. */
export function isComparing(tokens: Token[]): boolean {
  if (has(tokens, 'versus', 'comparative', 'contrast')) return true
  const repeats = Object.values(groupBy(distinct(allOf(tokens, ...CONDITIONS)), ({ type }) => type)).some(
    same => same.length > 1 && same.every(token => !token.isNegated),
  )
  const picksOne =
    has(tokens, 'order') &&
    has(tokens, 'or') &&
    !has(tokens, 'number', 'of') &&
    allOf(tokens, 'post', 'format').every(noun => noun.isPlural)
  const isAveraging =
    firstOf(tokens, 'statistic') &&
    firstOf(tokens, 'statistic')!.statistic !== 'total' &&
    distinct(allOf(tokens, 'format')).length > 1
  const isWithAndWithout =
    /(?:and|or) (?:\w+ ){0,3}not /.test(shapeOf(tokens)) ||
    allOf(tokens, 'term').some(term => tokens.some(other => isEqual(other.filter, complement(term.filter!))))
  return (
    isWithAndWithout ||
    (repeats &&
      !has(tokens, 'combined') &&
      (picksOne || isAveraging || has(tokens, 'each', 'ratio') || allOf(tokens, 'many').length > 1))
  )
}

/** Beside reels, "videos" are the ones that are not reels. */
function separateVideos(sides: Filter[]): Filter[] {
  const hasReels = sides.some(side => isEqual(side.formats, ['reel']))
  return sides.map(side =>
    hasReels && isEqual(side.formats, ['reel', 'video']) ? { ...side, formats: ['video'] } : side,
  )
}

/** One condition against what is left without it, or against everything. */
function againstTheRest(tokens: Token[], conditions: Token[]): PostScope | null {
  const subject =
    conditions.length === 1
      ? conditions[0]
      : ['term', 'bound', 'hours', 'weekdays', 'format']
          .map(type => conditions.filter(token => token.type === type))
          .find(same => same.length > 0)?.[0]
  const turn = tokens.findIndex(token => isAnyOf(token, ['versus', 'or']))
  const isSplit =
    turn > 0 &&
    has(tokens.slice(0, turn), ...CONDITIONS) &&
    has(tokens.slice(turn), 'format', 'term', 'weekdays', 'hours')
  // "Reach versus last month" does not say what the other side is.
  const lacksRival =
    (isAnyOf(subject, ['period', 'position']) && !has(tokens, 'rest', 'not', 'ever', 'statistic')) ||
    (subject?.type === 'period' && has(tokens.slice(0, tokens.indexOf(subject)), 'versus'))
  if (!subject || isSplit || lacksRival) return null
  const isAgainstAll =
    !has(tokens, 'rest', 'not') &&
    (subject.type === 'position' ||
      subject.type === 'period' ||
      has(tokens, 'ever') ||
      /(?:versus|comparative) (?:metric )?mine statistic /.test(shapeOf(tokens)))
  const other = isAgainstAll ? {} : complement(subject.filter!)
  const filter = toFilter(conditions.filter(token => token !== subject))
  return other && filter && { filter, compare: [subject.filter!, other] }
}

export function comparisonScope(tokens: Token[]): PostScope | null {
  const conditions = distinct(allOf(tokens, ...CONDITIONS))
  if (conditions.some(({ daysAgo, filter }) => daysAgo && filter?.period?.lastDays)) return null
  const [varying, shared] = partition(Object.values(groupBy(conditions, ({ type }) => type)), same => same.length > 1)
  if (!varying[0]) return againstTheRest(tokens, conditions)
  const filter = toFilter(shared.flat())
  const sides = varying[0].map((_, index) => toFilter(varying.map(same => same[index]!).filter(Boolean)))
  if (
    !filter ||
    has(tokens, 'not', 'rest') ||
    sides.length > 7 ||
    sides.includes(null) ||
    varying.some(same => same.length !== sides.length)
  )
    return null
  return { filter, compare: separateVideos(sides as Filter[]) }
}

/** The conditions of the noun phrase that starts at `start`: through its noun, or on to the next verb. */
function nounPhrase(tokens: Token[], start: number, reachesVerb: boolean): Token[] {
  const rest = tokens.slice(start)
  const noun = rest.findIndex(token => isAnyOf(token, ['post', 'format', 'one']))
  const verb = rest.findIndex((token, index) => index > noun && token.type === 'verb')
  return allOf(rest.slice(0, reachesVerb && verb > 0 ? verb : noun + 1), ...CONDITIONS)
}

/** "My last 10 reels" takes reels and then ten; "reels among my last 10 posts" takes ten and then reels. */
function poolOf(tokens: Token[], ask: Query['ask']): Token[] {
  const conditions = allOf(tokens, ...CONDITIONS)
  const position = tokens.findIndex(token => token.type === 'position' && (token.value ?? 1) > 1)
  const periods = allOf(tokens, 'period')
  if (ask === 'share') {
    const phrase = has(tokens, 'metric')
      ? allOf(tokens, 'position')
      : nounPhrase(
          tokens,
          tokens.findIndex(token => token.type === 'percent'),
          true,
        )
    return (
      [[...phrase, ...periods], phrase, periods].find(pool => conditions.some(token => !pool.includes(token))) ?? []
    )
  }
  if (position < 0) return []
  const picksFromIt = ask === 'count' || (ask === 'list' && /wh of /.test(shapeOf(tokens)))
  const pool = [
    tokens[position]!,
    ...(picksFromIt ? nounPhrase(tokens, position, true) : allOf(tokens.slice(position), ...CONDITIONS)),
    ...periods,
  ]
  const after = allOf(tokens.slice(position + 1), 'format')
  const laterFormats = has(tokens.slice(position + 1, position + 2), 'post')
    ? after
    : after.slice(1).filter(token => !isEqual(token.filter, after[0]!.filter))
  const own = pool.filter(token => !laterFormats.includes(token))
  return conditions.some(token => !own.includes(token)) ? own : []
}

export function singleScope(tokens: Token[], ask: Query['ask']): PostScope | null {
  if (has(tokens, 'not', 'rest')) return null
  const pool = poolOf(tokens, ask)
  const isEither = /(?:format|period|weekdays|hours|term|bound) or /.test(shapeOf(without(tokens, 'post', 'caption')))
  const filter = toFilter(
    allOf(tokens, ...CONDITIONS).filter(token => !pool.includes(token)),
    isEither,
  )
  const among = toFilter(pool)
  return filter && among && { filter, ...(pool.length > 0 && { among }) }
}
