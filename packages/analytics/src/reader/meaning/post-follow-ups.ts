import { isUndefined, omit, omitBy } from 'es-toolkit'

import type { Filter, Query } from '../../query/schema.ts'
import { mergeFilters } from '../../query/select.ts'
import type { QuestionContext } from '../context.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, GLUE, has, shapeOf, without } from '../language/tokens.ts'
import { toFilter } from './conditions.ts'
import { extentOf, metricsIn, statisticsIn } from './measures.ts'
import { readPostQuestion } from './post-questions.ts'

type Picked = NonNullable<QuestionContext['picked']>

const STATISTICS: Query['ask'][] = ['total', 'mean', 'median']

/** A query with those of `changes` that say something. */
export function changed(query: Query, changes: Partial<Query>): Query {
  return { ...query, ...omitBy(changes, value => isUndefined(value) || (Array.isArray(value) && value.length === 0)) }
}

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

function reviseAsk(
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

/** Whether a question about posts leans on the one before it. */
export function leansBack(tokens: Token[]): boolean {
  // In "how many were reels?" the subject is left to the last question.
  if (
    /many verb (?:not |posted )?(?:format|period|weekdays|hours|term|bound|with) /.test(shapeOf(tokens)) &&
    !has(tokens, 'metric')
  )
    return true
  const hasNoun = has(tokens, 'post', 'format', 'posted')
  const asksOwn =
    has(tokens, 'order', 'statistic', 'many', 'often', 'gap', 'percent', 'trend', 'sinceLast', 'doing', 'when') ||
    (has(tokens, 'metric') && hasNoun) ||
    (has(tokens, 'versus', 'comparative') && allOf(tokens, ...CONDITIONS).length > 1)
  const isOwnRate =
    metricsIn(tokens).includes('engagementRate') && !has(tokens, 'order', 'that', 'those', 'by', 'again')
  if (
    isOwnRate ||
    (has(tokens, 'versus', 'comparative') && allOf(tokens, ...CONDITIONS).length > 1 && has(tokens, 'metric'))
  )
    return false
  if (!asksOwn && !(has(tokens, 'wh') && has(tokens, 'position'))) return true
  const isSelfContained =
    hasNoun ||
    (has(tokens, 'mine') && has(tokens, 'metric', 'unit', 'doing')) ||
    has(tokens, 'often') ||
    (has(tokens, 'unit') && has(tokens, 'wh'))
  const isPointing =
    has(tokens, 'that', 'those') &&
    !has(tokens.slice(0, tokens.indexOf(firstOf(tokens, 'that', 'those')!)), 'post', 'format')
  const continues =
    has(tokens.slice(0, 2), 'and', 'again') &&
    (!has(tokens, 'wh', 'many') || !has(tokens, 'period', 'term', 'weekdays', 'position', 'bound'))
  return (
    !isSelfContained ||
    isPointing ||
    (continues && !has(tokens, 'position')) ||
    (has(tokens, 'again') && !has(tokens, 'wh', 'many'))
  )
}
