import { isUndefined, omit, omitBy } from 'es-toolkit'

import type { Filter, Query } from '../../query/schema.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, has, without } from '../language/tokens.ts'
import { toFilter } from './conditions.ts'
import { metricsIn, statisticsIn } from './measures.ts'
import { readPostQuestion } from './post-questions.ts'

const STATISTICS: Query['ask'][] = ['total', 'mean', 'median']

/** A query with those of `changes` that say something. */
export function changed(query: Query, changes: Partial<Query>): Query {
  return { ...query, ...omitBy(changes, value => isUndefined(value) || (Array.isArray(value) && value.length === 0)) }
}

export function reviseAsk(
  tokens: Token[],
  base: Query,
  extent: Pick<Query, 'order' | 'limit' | 'place'>,
  before: Query,
): Query | null {
  const metrics = metricsIn(tokens)
  const [statistic] = statisticsIn(tokens)
  const inherited =
    metrics.length > 0
      ? metrics
      : (before.metrics ?? (before.ask === 'engagementRate' ? ['engagementRate' as const] : undefined))
  const scope = { filter: base.filter, among: base.among }
  if (has(tokens, 'versus', 'comparative', 'contrast')) {
    const added = toFilter(allOf(tokens, ...CONDITIONS))!
    const keys = Object.keys(added) as (keyof Filter)[]
    const earlier = omitBy(before.filter ?? {}, (_, key) => !keys.includes(key))
    const isComparable =
      keys.length === 1 &&
      keys[0]! in earlier &&
      allOf(tokens, ...CONDITIONS).length === 1 &&
      [...STATISTICS, 'count', 'engagementRate'].includes(before.ask)
    return isComparable
      ? changed({ ...before, filter: omit(before.filter!, keys), compare: [earlier, added] }, { metrics })
      : null
  }
  if (
    has(tokens, 'unit', 'percent', 'trend', 'often', 'gap', 'ratio', 'growth', 'when', 'sinceLast') ||
    firstOf(tokens, 'per')?.unit
  ) {
    const borrowed: Token[] =
      metrics.length === 0 && !has(tokens, 'percent', 'posted', 'often', 'gap')
        ? (inherited ?? []).slice(0, 1).map(metric => ({ type: 'metric', text: '', metric }))
        : []
    const isShare = has(tokens, 'percent') && before.ask === 'count'
    const own = isShare
      ? null
      : readPostQuestion([...without(tokens, ...CONDITIONS), ...borrowed, { type: 'post', text: '', isPlural: true }])
    const isNarrowed = has(tokens, ...CONDITIONS)
    return isShare
      ? isNarrowed
        ? { ask: 'share', among: before.filter, filter: toFilter(allOf(tokens, ...CONDITIONS))! }
        : null
      : own && {
          ...own,
          ...(STATISTICS.includes(before.ask) &&
            own.groupBy &&
            !statistic &&
            own.ask !== 'count' && { ask: before.ask }),
          ...scope,
        }
  }
  if (has(tokens, 'order') || extent.limit || extent.place) {
    if (before.ask === 'ratio')
      return metrics.length === 0 && !statistic && (extent.order ?? before.order)
        ? changed({ ...base, place: undefined }, extent)
        : null
    if (before.groupBy) return changed({ ...base, place: undefined }, { ...extent, metrics, ask: statistic })
    const ranked =
      metrics.length > 0 || before.ask === 'rank' || !firstOf(tokens, 'order')?.isQuality ? inherited : undefined
    const isUnclear =
      statistic ||
      before.compare ||
      metrics.length > 1 ||
      (before.ask !== 'rank' && !has(tokens, 'order')) ||
      (!ranked?.length && !firstOf(tokens, 'order')?.isQuality)
    const keepsLimit =
      before.ask === 'rank' &&
      !extent.place &&
      !allOf(tokens, 'one', 'post').some(noun => !noun.isPlural) &&
      !has(tokens, 'those')
    return isUnclear
      ? null
      : changed(
          {
            ask: 'rank',
            ...scope,
            ...(before.ask === 'rank' && { order: before.order }),
            limit: keepsLimit ? before.limit : undefined,
          },
          { ...extent, metrics: ranked?.slice(0, 1) },
        )
  }
  if (
    has(tokens, 'many') &&
    metrics.length === 0 &&
    !statistic &&
    (has(tokens, 'those', 'post', 'format', 'posted', 'bound', 'term') || before.ask === 'count')
  )
    return { ask: 'count', ...scope, compare: base.compare }
  if (statistic || has(tokens, 'per')) {
    const isUnmeasured = !inherited?.length && ['count', 'frequency', 'share'].includes(before.ask)
    if (isUnmeasured) return statistic === 'total' ? { ask: 'count', ...scope } : null
    const isOne = base.filter?.last === 1 || base.filter?.postIds?.length === 1
    return isOne
      ? null
      : { ask: statistic ?? 'mean', metrics: inherited, ...scope, compare: base.compare, groupBy: base.groupBy }
  }
  if (
    metrics.length > 0 &&
    ['list', 'rank'].includes(before.ask) &&
    has(tokens, 'many') &&
    has(tokens, 'those') &&
    !has(tokens, 'each')
  )
    return { ask: 'total', metrics, ...scope }
  if (metrics.length > 0 && !['rank', 'list', 'trend', ...STATISTICS].includes(before.ask))
    return has(tokens, 'many', 'those') && before.ask === 'count' ? { ask: 'total', metrics, ...scope } : null
  if (before.ask === 'count' && !has(tokens, ...CONDITIONS, 'ever', 'not', 'post') && has(tokens, 'those', 'one'))
    return { ask: 'list', ...scope }
  return has(tokens, 'metric', 'ever', 'not', 'post', ...CONDITIONS) ? changed(base, { metrics }) : null
}
