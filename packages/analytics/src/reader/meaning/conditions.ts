import { mediaTypeSchema } from '@iaa/contracts'
import { difference, intersection, isEqual, range, union, uniqWith } from 'es-toolkit'

import { WEEKDAYS } from '../../calendar.ts'
import type { Bound, Filter, Period } from '../../query/schema.ts'
import { mergeFilters } from '../../query/select.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, has, isAnyOf, shapeOf, TRAITS, without } from '../language/tokens.ts'

const OPPOSITES: Partial<Record<Bound['is'], Bound['is']>> = {
  'over': 'at most',
  'under': 'at least',
  'at least': 'under',
  'at most': 'over',
}
const EVERY = { formats: mediaTypeSchema.options, weekdays: WEEKDAYS, hours: range(24) }
const SETS = ['formats', 'weekdays', 'hours'] as const

/** The posts that a one-part filter leaves out, or null if no filter can say that. */
export function complement(filter: Filter): Filter | null {
  const set = SETS.find(key => filter[key])
  if (set) return { [set]: difference<string | number>(EVERY[set], filter[set]!) }
  if (filter.bounds) {
    const [bound, other] = filter.bounds
    const is = bound!.is === 'exactly' && bound!.value === 0 ? 'over' : OPPOSITES[bound!.is]
    return is && !other ? { bounds: [{ ...bound!, is }] } : null
  }
  if (filter.period) return { exceptPeriod: filter.period }
  if (filter.without) return { mentionsAny: filter.without }
  return filter.mentions ? { without: filter.mentions } : null
}

function negate(token: Token): Token {
  if (token.segment) return { ...token, segment: { ...token.segment, isExcluded: true }, isNegated: true }
  const filter = complement(token.filter!)
  return filter ? { ...token, filter, isNegated: true, isPlural: undefined } : { type: 'unsure', text: token.text }
}

function countBound(token: Token, is: Bound['is']): Token {
  return { type: 'bound', text: token.text, filter: { bounds: [{ metric: token.metric ?? 'hashtags', is, value: 0 }] } }
}

/** "With and without #x" names its condition once for both sides. */
function spellOutBothSides(tokens: Token[]): Token[] {
  const [pair] =
    /(?<=^| )(?:with|verb) (?:and|or|versus) (?:verb |post |one |those )*not (?:with |mention )?term /.exec(
      shapeOf(tokens),
    ) ?? []
  const [term, other] = allOf(tokens, 'term')
  return pair && !other
    ? tokens.toSpliced(
        tokens.slice(0, tokens.indexOf(term!)).findLastIndex(token => isAnyOf(token, ['and', 'or', 'versus'])),
        0,
        term!,
      )
    : tokens
}

/** In "November, I mean December", what follows the correction replaces its own kind before it. */
export function applyCorrections(tokens: Token[]): Token[] {
  const at = tokens.findLastIndex(
    ({ type, text }) => type === 'again' && /mean|wait|sorry|rather|scratch|correction/.test(text),
  )
  const replaced = allOf(tokens.slice(at + 1), ...CONDITIONS, ...TRAITS, 'metric', 'order', 'statistic', 'number').map(
    ({ type }) => type,
  )
  const earlier = tokens.slice(0, Math.max(0, at))
  return has(earlier, ...replaced) ? [...without(earlier, ...replaced), ...tokens.slice(at + 1)] : tokens
}

/** Gives each "not" to the conditions that follow it. One that has none stays, for "with #x or without". */
export function applyNegations(tokens: Token[]): Token[] {
  const result = [...spellOutBothSides(tokens)]
  for (let index = result.length - 1; index >= 0; index--) {
    const word = result[index]!
    if (
      word.type === 'hashtag' &&
      result[index - 1]?.type === 'with' &&
      word.text.endsWith('s') &&
      !has(result.slice(Math.max(0, index - 4), index), 'not')
    )
      result[index] = countBound(word, 'over')
    if (word.type !== 'not') continue
    let at = index + 1
    while (
      isAnyOf(result[at], [
        'verb',
        'of',
        'with',
        'mention',
        'posted',
        'post',
        'mine',
        'one',
        'those',
        'caption',
        'people',
        'years',
      ])
    )
      at++
    const target = result[at]
    const isCorrection =
      isAnyOf(target, ['metric', 'statistic', 'percent', 'many']) &&
      at === index + 1 &&
      /^(?:not|rather|instead)/.test(word.text) &&
      result[index - 1]?.type !== 'verb'
    if (isCorrection) {
      result.splice(index, 2)
    } else if (isAnyOf(target, ['metric', 'hashtag']) || target?.type === 'caption') {
      result[at] = countBound(target!, 'exactly')
      result.splice(index, 1)
    } else if (isAnyOf(target, [...CONDITIONS, ...TRAITS])) {
      // It covers a list ("not reels, photos or videos"), but not a correction ("not reels, photos") or a comparison.
      const [list = ''] =
        new RegExp(`^(?:(?:${target!.type} )+(?:or|and) (?:mine )?)*${target!.type} `).exec(
          shapeOf(result.slice(at)),
        ) ?? []
      const length = has(result, 'comparative') ? 1 : list.split(' ').length - 1
      result.splice(
        at,
        length,
        ...result
          .slice(at, at + length)
          .map(token => (token.type === target!.type && !token.isNegated ? negate(token) : token)),
      )
      result.splice(index, 1)
    } else if (result[at - 1]?.type === 'caption' && !has(result, 'term')) {
      result.splice(index, at - index, countBound({ ...word, metric: 'characters' }, 'exactly'))
    }
  }
  return result
}

export function distinct(tokens: Token[]): Token[] {
  return uniqWith(tokens, (a, b) => a.type === b.type && isEqual(a.filter, b.filter) && isEqual(a.segment, b.segment))
}

/** Two periods as one, if they are neighbours ("November and December") or open ends ("after May but before August"). */
function joinPeriods(a: Period, b: Period): Period | null {
  if (a.calendar || a.lastDays || b.calendar || b.lastDays) return null
  if (Object.keys(a).length === 1 && Object.keys(b).length === 1 && !a.from !== !b.from) return { ...a, ...b }
  const [early, late] = [a, b].sort((x, y) => (x.from ?? '').localeCompare(y.from ?? '')) as [Period, Period]
  return early.to && late.from && Date.parse(late.from) - Date.parse(early.to) === 86_400_000
    ? { from: early.from, to: late.to }
    : null
}

function addCondition(filter: Filter, { filter: added = {}, isNegated }: Token, isEither: boolean): Filter | null {
  const set = SETS.find(key => filter[key] && added[key])
  if (set) {
    const members = (isNegated || filter[set]!.length >= EVERY[set].length - 1 ? intersection : union)<string | number>(
      filter[set]!,
      added[set]!,
    )
    return members.length > 0 ? { ...filter, [set]: members } : null
  }
  if (filter.period && added.period) {
    const period = joinPeriods(filter.period, added.period)
    return period && { ...filter, period }
  }
  if (isEither && added.mentions) return { ...filter, mentionsAny: [...(filter.mentionsAny ?? []), ...added.mentions] }
  const isClash =
    (filter.exceptPeriod && added.exceptPeriod) ||
    ((filter.last ?? filter.first) && (added.last ?? added.first)) ||
    (isEither && filter.bounds && added.bounds)
  return isClash ? null : mergeFilters(filter, added)
}

/** All the conditions as one filter, or null if they cannot be one. `isEither` says that "or" stood between them. */
export function toFilter(conditions: Token[], isEither = false): Filter | null {
  const parts = distinct(conditions).sort((a, b) => Number(a.isNegated ?? false) - Number(b.isNegated ?? false))
  const hasAlternatives =
    isEither && parts.some(part => parts.some(other => other !== part && other.type === part.type))
  if (isEither && !hasAlternatives && parts.length > 1) return null
  const terms = parts.filter(part => part.filter?.mentions).length
  return parts.reduce<Filter | null>(
    (filter, part) => filter && addCondition(filter, part, isEither && (part.type !== 'term' || terms > 1)),
    {},
  )
}
