import { uniq } from 'es-toolkit'

import { isCalendarUnit, isPostGrouping } from '../../query/groups.ts'
import { isAdditive } from '../../query/metrics.ts'
import type { Metric, Query } from '../../query/schema.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, firstOf, has, isAnyOf, shapeOf, without } from '../language/tokens.ts'
import { extentOf, metricsIn, statisticsIn } from './measures.ts'

const DEFAULT_TOP = 5

/** The ranking metric first, then any that are asked about the winner. */
function rankMetrics(tokens: Token[]): Metric[] | null {
  const bare = without(tokens, 'mine', 'verb', 'many', 'people', 'statistic', 'number', 'rank')
  const at = bare.findIndex(token => token.type === 'order')
  const metrics = metricsIn(tokens)
  if (
    metrics.length === 2 &&
    metrics.includes('likes') &&
    metrics.includes('comments') &&
    /metric and metric /.test(shapeOf(bare.slice(at)))
  )
    return ['engagement']
  const next = bare.slice(at + 1).find(token => token.type !== 'of')
  const marked = bare.find((token, index) => token.type === 'metric' && bare[index - 1]?.type === 'by')
  const isAskedOf = (token: Token): boolean =>
    bare[at]!.isQuality === true &&
    (bare.indexOf(token) < at || /(?:and|many) (?:\w+ )?metric (?:verb )?that /.test(shapeOf(tokens)))
  const ranking =
    (next?.type === 'metric' ? next : undefined) ?? marked ?? allOf(bare, 'metric').findLast(token => !isAskedOf(token))
  if (
    /metric (?:and|or) metric /.test(shapeOf(bare.slice(bare.indexOf(ranking!)))) &&
    bare[bare.indexOf(ranking!) + 2]?.type === 'metric' &&
    !has(tokens, 'that')
  )
    return null
  return ranking || bare[at]!.isQuality ? uniq([ranking?.metric ?? 'engagement', ...metrics]) : null
}

export function rankQuery(tokens: Token[]): Query | null {
  const metrics = rankMetrics(tokens)
  const extent = extentOf(tokens)
  const hasOnlyOne = has(tokens, 'position') && (firstOf(tokens, 'position')!.value ?? 1) === 1
  if (
    !metrics ||
    !extent ||
    hasOnlyOne ||
    statisticsIn(tokens).some(name => name !== 'total') ||
    has(tokens, 'per', 'percent')
  )
    return null
  const noun = tokens.find(
    (token, index) =>
      isAnyOf(token, ['post', 'format', 'one']) &&
      !token.isNegated &&
      !has(tokens.slice(Math.max(0, index - 3), index), 'of', 'position') &&
      tokens.slice(0, index).some(other => isAnyOf(other, ['wh', 'order'])),
  )
  // "The best post at 9" counts no posts, and the best skip rate is the lowest.
  const isMisread =
    ((extent.limit ?? 1) > 1 && !/order number |number (?:\w+ ){0,3}order /.test(shapeOf(without(tokens, 'verb')))) ||
    (metrics[0] === 'skipRate' && firstOf(tokens, 'order')!.isQuality)
  const isAddingUp =
    has(tokens, 'statistic', 'combined') &&
    (extent.limit ?? 1) > 1 &&
    metrics.length > 0 &&
    tokens.indexOf(firstOf(tokens, 'statistic', 'combined')!) < tokens.indexOf(firstOf(tokens, 'order')!)
  return isAddingUp || isMisread
    ? null
    : {
        ask: 'rank',
        metrics,
        ...extent,
        limit: extent.limit ?? (noun?.isPlural && !extent.place && !has(tokens, 'one') ? DEFAULT_TOP : undefined),
      }
}

export function groupQuery(tokens: Token[], units: Token[]): Query | null {
  const names = uniq(units.map(({ unit }) => unit))
  const groupBy = ({ day: 'weekday', time: 'timeOfDay' } as const)[names[0] as string] ?? (names[0] as Query['groupBy'])
  const extent = extentOf(tokens)
  const metrics = metricsIn(tokens)
  const order = firstOf(tokens, 'order', 'comparative')
  const isListing = /(?:by|each|per|wh|versus) (?:verb |mine )*unit /.test(shapeOf(tokens)) || units[0]!.isPlural
  // "Which reel…" and "the best reel" want a post, whatever unit stands nearby, but "the most reels" counts them.
  const isCounting =
    metrics.length === 0 && !order?.isQuality && allOf(tokens, 'post', 'format').every(noun => noun.isPlural)
  const wantsPost =
    /wh (?:verb |of |mine )*(?:post|format) (?!unit )/.test(shapeOf(tokens)) &&
    !/(?:by|each|per) unit /.test(shapeOf(tokens))
  if (wantsPost || (!isCounting && /order (?:metric )?(?:post|format) /.test(shapeOf(tokens)))) return null
  if (
    names.length > 1 ||
    !isPostGrouping(groupBy) ||
    !extent ||
    metrics.length > 1 ||
    !(order || isListing) ||
    /^(?:less|fewer|lower|worse|weaker)/.test(order?.text ?? '')
  )
    return null
  const isLabel = groupBy === 'subject' || groupBy === 'hook'
  if (
    isLabel &&
    !has(tokens, 'statistic', 'many', 'posted', 'often') &&
    (has(tokens, 'doing') || order?.isQuality || metrics.length > 0)
  )
    return {
      ask: 'lift',
      metrics,
      groupBy,
      ...extent,
      limit: extent.limit ?? (units[0]!.text.endsWith('s') && !extent.place ? 3 : undefined),
    }
  const isJudged = metrics.length > 0 || order?.isQuality || has(tokens, 'doing')
  const usual =
    isCalendarUnit(groupBy) && metrics.length > 0 && !order?.isQuality && isAdditive(metrics[0]!) ? 'total' : 'mean'
  const limit = extent.limit ?? (order && units[0]!.text.endsWith('s') && !extent.place ? 3 : undefined)
  return { ask: isJudged ? (statisticsIn(tokens)[0] ?? usual) : 'count', metrics, groupBy, ...extent, limit }
}
