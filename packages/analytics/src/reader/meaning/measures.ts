import { uniq } from 'es-toolkit'

import type { Metric, Query } from '../../query/schema.ts'
import { MOST_POSTS_SHOWN } from '../../query/schema.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, firstOf } from '../language/tokens.ts'

export function metricsIn(tokens: Token[]): Metric[] {
  return uniq(allOf(tokens, 'metric').map(({ metric }) => metric!))
}

/** "Usually" gives way to "average" in the same question, and "total" to either. */
export function statisticsIn(tokens: Token[]): NonNullable<Token['statistic']>[] {
  const stated = allOf(tokens, 'statistic')
  const firm = stated.filter(token => !token.isQuality)
  const named = uniq((firm.length > 0 ? firm : stated).map(({ statistic }) => statistic!))
  return named.length > 1 && stated.some(({ text }) => text === 'typical')
    ? named.filter(name => name !== 'median' || stated.some(({ text }) => text === 'median'))
    : named
}

/** How many to show and from which place, or null for a number that is neither. */
export function extentOf(tokens: Token[]): Pick<Query, 'order' | 'limit' | 'place'> | null {
  const [count, ...others] = uniq(allOf(tokens, 'number').map(({ value }) => value!))
  const place = firstOf(tokens, 'rank', 'ordinal')?.value
  if (
    others.length > 0 ||
    (count !== undefined && (!Number.isInteger(count) || count < 1 || count > MOST_POSTS_SHOWN)) ||
    place === 0 ||
    (place ?? 0) > 1e6
  )
    return null
  return { order: firstOf(tokens, 'order')?.order, limit: count, place }
}
