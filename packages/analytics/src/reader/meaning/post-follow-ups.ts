import { omit } from 'es-toolkit'

import type { Filter, Query } from '../../query/schema.ts'
import { mergeFilters } from '../../query/select.ts'
import type { QuestionContext } from '../context.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, GLUE, has, shapeOf, without } from '../language/tokens.ts'
import { toFilter } from './conditions.ts'
import { extentOf, metricsIn, statisticsIn } from './measures.ts'
import { reviseAsk } from './revise-ask.ts'

type Picked = NonNullable<QuestionContext['picked']>

/** The last filter with this question's conditions: they narrow "those", and otherwise replace their own kind. */
function reviseFilter(before: Filter, added: Filter, tokens: Token[]): Filter {
  const narrows = has(tokens, 'those', 'only') || /many verb /.test(shapeOf(tokens))
  const dropped: (keyof Filter)[] = [
    ...(!narrows && (added.mentions || added.mentionsAny) ? (['mentions', 'mentionsAny', 'without'] as const) : []),
    ...(added.without?.some(term => before.mentions?.includes(term)) ? (['mentions'] as const) : []),
    ...(!narrows && added.bounds ? (['bounds'] as const) : []),
    ...(has(tokens, 'ever') ? (['period', 'exceptPeriod', 'last', 'first', 'skip'] as const) : []),
    ...(added.last || added.first || (added.period && !narrows && (before.last ?? 0) > 1)
      ? (['last', 'first', 'skip'] as const)
      : []),
    ...((added.last ?? 0) > 1 && !narrows ? (['period'] as const) : []),
    ...(has(tokens, 'post') &&
    !has(tokens, 'format', 'those') &&
    (tokens.length < 5 || has(tokens, 'order', 'many')) &&
    !has(tokens, 'per', 'term', 'weekdays', 'period')
      ? (['formats'] as const)
      : []),
  ]
  return mergeFilters(omit(before, dropped), added)
}

/** "The second one" or "the last one" of the posts that were ranked or listed, or undefined if it picks none. */
function pickByPlace(tokens: Token[], { query, postIds }: Picked): string[] | undefined {
  const word = firstOf(tokens, 'ordinal', 'position')
  if (!word || postIds.length < 2 || !has(tokens, 'one') || has(tokens, 'order')) return undefined
  // In a list of the newest, "the last one" could be either end.
  if (word.text === 'last') return query.ask === 'list' ? [] : postIds.slice(-1)
  const place = word.type === 'ordinal' ? word.value! : Number(word.text === '1th')
  return place > 0 ? postIds.slice(place - 1, place) : []
}

function aboutPosts(tokens: Token[], postIds: string[], before: Query): Query | null {
  const rest = without(
    tokens,
    ...GLUE,
    'metric',
    'many',
    'when',
    'posted',
    'doing',
    'unit',
    'post',
    'sinceLast',
    'statistic',
  )
  if (postIds.length === 0 || rest.length > 0 || (postIds.length > 1 && has(tokens, 'that'))) return null
  const metrics = metricsIn(tokens)
  const keepsMetrics = metrics.length === 0 && (has(tokens, 'many') || has(tokens.slice(0, 1), 'and', 'again'))
  return {
    ask: postIds.length > 1 ? (statisticsIn(tokens)[0] ?? 'list') : 'list',
    filter: { postIds },
    metrics: keepsMetrics ? before.metrics : metrics,
  }
}

function pointsAtPosts(tokens: Token[], { postIds }: QuestionContext): boolean {
  if (postIds.length === 0 || has(tokens, 'order', 'only', 'not', 'versus', ...CONDITIONS)) return false
  if (has(tokens, 'that')) return !has(tokens, 'again') || /^(?:its|th(?:at|is) )/.test(firstOf(tokens, 'that')!.text)
  const asksForValue = has(tokens, 'many', 'when') || /^(?:and )?wh verb metric /.test(shapeOf(tokens))
  return asksForValue && postIds.length === 1 && !has(tokens, 'statistic', 'those', 'post', 'mine')
}

/** A new ask about the same posts, or the same ask with something changed. */
export function revisePostQuery(tokens: Token[], context: QuestionContext): Query | null {
  const picked = context.picked ?? context
  const placed = pickByPlace(tokens, picked)
  if (placed) return aboutPosts(without(tokens, 'ordinal', 'position'), placed, context.query)
  if (pointsAtPosts(tokens, context)) return aboutPosts(tokens, context.postIds, context.query)
  // "And the worst one?" returns to the question that picked the post.
  const returns = has(tokens, 'those') ? context.postIds.length === 1 : has(tokens, 'order', ...CONDITIONS)
  const { query: before, postIds } = returns ? picked : context
  if (
    (returns && before.filter?.postIds?.length === 1) ||
    (has(tokens, 'that') && !has(tokens, 'again', 'versus', 'comparative', 'by', 'only', 'percent', 'per'))
  )
    return null
  return reviseQuestion(tokens, before, postIds)
}

function reviseQuestion(tokens: Token[], before: Query, postIds: string[]): Query | null {
  const conditions = allOf(tokens, ...CONDITIONS)
  const added = toFilter(conditions, has(tokens, 'or'))
  const extent = extentOf(tokens)
  // After a search, "only #kiln" could add to it or replace it.
  if (has(tokens, 'only') && !has(tokens, 'those') && added?.mentions && before.filter?.mentions) return null
  if (!added || !extent || has(tokens, 'rest') || (has(tokens, 'not') && !before.filter?.mentions)) return null
  const isAboutWinners =
    before.ask === 'rank' &&
    postIds.length > 1 &&
    (has(tokens, 'those') ||
      (statisticsIn(tokens).includes('total') && !has(tokens, 'order', 'post', 'ever', ...CONDITIONS)))
  const isAboutPosition = has(tokens, 'those') && before.filter?.last && conditions.length > 0
  const kept = isAboutWinners ? { postIds } : (before.filter ?? {})
  const filter = has(tokens, 'not')
    ? { ...omit(kept, ['mentions']), ...added, without: kept.mentions }
    : reviseFilter(isAboutPosition ? {} : kept, added, tokens)
  const changesSide = before.compare?.some(side => Object.keys(side).some(key => key in added))
  const base: Query = {
    ...before,
    filter,
    among: isAboutPosition ? kept : before.among,
    compare: changesSide ? undefined : before.compare,
  }
  if (before.ask === 'share' && added.period && before.among?.period)
    Object.assign(base, { filter: omit(filter, ['period']), among: { ...before.among, period: added.period } })
  const query = reviseAsk(tokens, base, extent, before)
  // One post has no best or worst.
  return query?.ask === 'rank' && (query.filter?.last ?? query.filter?.first) === 1 ? null : query
}
