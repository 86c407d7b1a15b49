import { uniq } from 'es-toolkit'

import { isCalendarUnit, isPostGrouping } from '../../query/groups.ts'
import { isAdditive } from '../../query/metrics.ts'
import type { Metric, Query } from '../../query/schema.ts'
import { MOST_POSTS_SHOWN } from '../../query/schema.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, has, isAnyOf, shapeOf, without } from '../language/tokens.ts'
import { comparisonScope, isComparing, singleScope } from './scope.ts'

const DEFAULT_TOP = 5
const DEFAULT_RECENT = 10

/** Settles words whose meaning depends on their neighbours. */
export function settle(tokens: Token[]): Token[] {
  const bare = without(tokens, 'mine', 'verb', 'of', 'wh')
  // "Which post got the most followers?" and "how many followers did it get me?"
  const asksForFollows =
    /(?:post|format|one) .*order (?:growth )?followers $|many (?:growth )?followers verb (?:that|mine position (?:post|format)) /.test(
      shapeOf(tokens),
    )
  return tokens.flatMap((token): Token[] => {
    if (asksForFollows && token.type === 'growth' && /^(?:gain|new)/.test(token.text)) return []
    if (asksForFollows && token.type === 'followers') return [{ type: 'metric', text: token.text, metric: 'follows' }]
    const [before, after] = [bare[bare.indexOf(token) - 1], bare[bare.indexOf(token) + 1]]
    if (token.type === 'hashtag') {
      const isCounted =
        isAnyOf(before, ['many', 'statistic']) ||
        (before?.type === 'order' &&
          !before.isQuality &&
          has(tokens, 'post', 'format') &&
          !has(tokens, 'metric') &&
          token.text.endsWith('s') &&
          after?.type !== 'with')
      return [
        isCounted ? { ...token, type: 'metric', metric: 'hashtags' } : { ...token, type: 'unit', unit: 'hashtag' },
      ]
    }
    // "Which post did my followers like most?"
    if (isAnyOf(token, ['followers', 'audience']) && after?.type === 'metric' && !after.text.endsWith('s')) return []
    if (
      token.type === 'position' &&
      token.value === undefined &&
      allOf(tokens.slice(tokens.indexOf(token)), 'post', 'format')[0]?.isPlural
    )
      return [
        {
          ...token,
          value: DEFAULT_RECENT,
          filter: token.filter!.first ? { first: DEFAULT_RECENT } : { last: DEFAULT_RECENT },
        },
      ]
    // "The video with more views" has nothing to compare with, so it means the most.
    if (
      token.type === 'comparative' &&
      (has(tokens, 'wh', 'number') || tokens[0] === token) &&
      has(tokens, 'post', 'format', 'unit') &&
      !has(tokens, 'versus', 'or', 'rest', 'not', 'order', 'contrast') &&
      allOf(tokens, 'format').length < 2
    )
      return [
        {
          ...token,
          type: 'order',
          order: /^(?:less|fewer|lower|worse|weaker|slower)/.test(token.text) ? 'lowest' : 'highest',
        },
      ]
    if (token.type === 'order' && token.metric)
      return [token, { type: 'metric', text: token.text, metric: token.metric }]
    // "How many times", "at the time" and "the day" count nothing.
    return token.unit === 'time' && token.type === 'unit' && has(tokens, 'metric', 'many') && !has(tokens, 'wh', 'by')
      ? []
      : [token]
  })
}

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

function rankQuery(tokens: Token[]): Query | null {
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

function groupQuery(tokens: Token[], units: Token[]): Query | null {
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

function comparisonQuery(tokens: Token[]): Query | null {
  const metrics = metricsIn(tokens)
  const [statistic] = statisticsIn(tokens)
  const judging = firstOf(tokens, 'comparative', 'order')
  const contrast = firstOf(tokens, 'contrast')?.contrast ?? (has(tokens, 'ratio') ? 'ratio' : undefined)
  const asked = { metrics, contrast: has(tokens, 'percent') ? ('percent' as const) : contrast }
  const isCounting =
    metrics.length === 0 &&
    !judging?.isQuality &&
    !has(tokens, 'doing') &&
    (has(tokens, 'many', 'posted', 'often', 'contrast', 'ratio', 'per') ||
      judging !== undefined ||
      statistic === 'total')
  if (has(tokens, 'number', 'rank') || (has(tokens, 'percent') && !judging && !contrast && !has(tokens, 'growth')))
    return null
  if (isCounting)
    return firstOf(tokens, 'per')?.unit
      ? { ask: 'frequency', ...asked, per: firstOf(tokens, 'per')!.unit as Query['per'] }
      : { ask: 'count', ...asked }
  if (has(tokens, 'order') && allOf(tokens, 'post', 'format').some(noun => !noun.isPlural) && !has(tokens, 'per'))
    return rankQuery(tokens)
  const isAddingUp =
    allOf(tokens, 'period').length > 1 &&
    metrics.length > 0 &&
    !judging?.isQuality &&
    !has(tokens, 'per', 'each', 'doing', 'trend')
  return firstOf(tokens, 'per')?.unit ? null : { ask: statistic ?? (isAddingUp ? 'total' : 'mean'), ...asked }
}

function ratioQuery(tokens: Token[]): Query | null {
  const rate = firstOf(tokens, 'ratio')
  const metrics = rate?.metric ? [rate.metric, 'reach' as const] : metricsIn(tokens)
  const extent = extentOf(tokens)
  if (
    metrics.length !== 2 ||
    !extent ||
    has(tokens, 'unit', 'versus', 'comparative', 'trend', 'growth') ||
    (has(tokens, 'order') ? has(tokens, 'statistic') : (extent.limit ?? extent.place))
  )
    return null
  return {
    ask: 'ratio',
    metrics,
    ...extent,
    contrast: rate?.contrast ?? (has(tokens, 'percent') ? 'percent' : undefined),
  }
}

/** A metric with no word for what to do with it: tense and number decide. */
function measureQuery(tokens: Token[], metrics: Metric[]): Query | null {
  const per = firstOf(tokens, 'per')
  const nouns = allOf(tokens, 'post', 'format')
  const [statistic] = statisticsIn(tokens)
  const position = firstOf(tokens, 'position')
  if (
    /(?<!metric )many (?:of )?(?:mine )?(?:(?:period|term|weekdays|position) )*(?:post|format) (?!metric )/.test(
      shapeOf(tokens),
    ) &&
    nouns[0]!.isPlural
  )
    return null
  // "Which reel…" wants a post, and the word that picks it was not understood.
  if (/^wh (?:of mine )?(?:post|format|one) /.test(shapeOf(tokens)) && !position && !has(tokens, 'bound')) return null
  if (per?.unit) return { ask: 'total', metrics, per: per.unit as Query['per'] }
  if (position && (position.value ?? 1) === 1) return { ask: 'list', metrics }
  if (metrics.length === 1 && metrics[0] === 'engagementRate' && statistic !== 'median')
    return { ask: 'engagementRate' }
  if (
    position &&
    !per &&
    statistic !== 'mean' &&
    statistic !== 'median' &&
    (has(tokens, 'each') || (!statistic && !has(tokens, 'many', 'combined')))
  )
    return { ask: 'list', metrics }
  if (statistic || per || has(tokens, 'each')) return { ask: statistic ?? 'mean', metrics }
  const isPast = allOf(tokens, 'verb').some(verb => verb.isPast)
  if (
    nouns.length > 0 &&
    nouns.every(noun => !noun.isPlural) &&
    has(tokens, 'mine') &&
    has(tokens, 'period', 'term', 'weekdays') &&
    !/(?:post|format) metric /.test(shapeOf(tokens))
  )
    return { ask: 'list', metrics }
  if (metrics.join() === 'engagement' && !has(tokens, 'many', ...CONDITIONS)) return { ask: 'engagementRate' }
  // "How many likes did the reel get?" does not say which.
  if (isPast && /verb (?:mine )?(?:post|format) (?:verb )?$/.test(shapeOf(tokens)) && !nouns[0]!.isPlural) return null
  const isHabit = !isPast && tokens.some(({ text }) => /^(?:get|gets|use)$/.test(text))
  return {
    ask:
      isHabit ||
      !metrics.every(isAdditive) ||
      has(tokens, 'doing') ||
      !(isPast || has(tokens, 'many', 'period', 'combined', 'ever'))
        ? 'mean'
        : 'total',
    metrics,
  }
}

/** Questions that name no metric: how many, how often, which. */
function postsQuery(tokens: Token[]): Query | null {
  const per = firstOf(tokens, 'per')?.unit as Query['per']
  const [statistic] = statisticsIn(tokens)
  const position = firstOf(tokens, 'position')
  const isPast = allOf(tokens, 'verb').some(verb => verb.isPast)
  if (!has(tokens, 'post', 'posted', 'often', 'doing', ...CONDITIONS) || has(tokens, 'people')) return null
  if (per || (has(tokens, 'often') && !isPast)) return has(tokens, 'position') ? null : { ask: 'frequency', per }
  if (statistic && statistic !== 'total') return has(tokens, 'many', 'posted') ? null : { ask: statistic }
  if (has(tokens, 'many', 'often') || statistic)
    return position && !/\d(?!th)/.test(position.text) ? null : { ask: 'count' }
  if (
    has(tokens, 'doing') &&
    !position &&
    !(allOf(tokens, 'post', 'format').some(noun => !noun.isPlural) && has(tokens, 'period', 'term'))
  )
    return has(tokens, 'format', 'term', 'weekdays', 'hours') ? { ask: 'mean' } : { ask: 'summary' }
  return has(tokens, 'post', 'posted', 'format', 'position') &&
    (has(without(tokens, 'format'), ...CONDITIONS) || firstOf(tokens, 'format')?.isPlural)
    ? { ask: 'list' }
    : null
}

function chooseQuery(tokens: Token[], isCompared: boolean): Query | null {
  const metrics = metricsIn(tokens)
  const units = allOf(tokens, 'unit')
  const isPlain = !has(tokens, 'number', 'rank', 'ordinal')
  if (has(tokens, 'sinceLast'))
    return isPlain && metrics.length === 0 && !has(tokens, 'order') ? { ask: 'list', per: 'day' } : null
  if (has(tokens, 'gap'))
    return isPlain && metrics.length === 0
      ? { ask: firstOf(tokens, 'gap', 'order')!.order === 'highest' ? 'longestGap' : 'averageGap' }
      : null
  if (has(tokens, 'ratio') ? metrics.length !== 0 || !isCompared : /metric per metric /.test(shapeOf(tokens)))
    return ratioQuery(tokens)
  if (isCompared) return comparisonQuery(tokens)
  if (units.length > 0 && has(tokens, 'position') && (firstOf(tokens, 'position')!.value ?? 1) === 1)
    return has(tokens, 'wh', 'when') &&
      isPlain &&
      units.every(({ unit }) => unit !== 'hashtag' && unit !== 'country' && unit !== 'city')
      ? { ask: 'list', metrics }
      : null
  if (units.length > 0) return groupQuery(tokens, units)
  if (has(tokens, 'trend', 'growth'))
    return isPlain &&
      metrics.length <= 1 &&
      !has(tokens, 'order', 'many', 'posted') &&
      !(has(tokens, 'statistic') && has(tokens, 'period')) &&
      has(tokens, 'metric', 'post', 'format')
      ? { ask: 'trend', metrics }
      : null
  if (has(tokens, 'order'))
    return has(tokens, 'posted') && !has(tokens, 'metric', 'post', 'format') && !firstOf(tokens, 'order')!.isQuality
      ? { ask: 'count', groupBy: has(tokens, 'when') ? 'weekday' : 'format', order: firstOf(tokens, 'order')!.order }
      : rankQuery(tokens)
  if (!isPlain || (has(tokens, 'when') && !has(tokens, 'position'))) return null
  if (has(tokens, 'percent') && metrics[0] !== 'engagementRate')
    return has(tokens, ...CONDITIONS) && metrics.length <= 1 && !has(tokens, 'statistic', 'people')
      ? { ask: 'share', metrics }
      : metrics.join() === 'engagement'
        ? { ask: 'engagementRate' }
        : null
  return metrics.length > 0 ? measureQuery(tokens, metrics) : postsQuery(tokens)
}

/** "Each week" asks for a pace; "each month" for a table. */
function settlePace(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    const isPace =
      token.type === 'unit' &&
      tokens[index - 1]?.type === 'each' &&
      !has(tokens, 'order') &&
      (token.text === 'week' ||
        token.text === 'day' ||
        (token.text === 'month' && statisticsIn(tokens).includes('mean')))
    return [isPace ? { ...token, type: 'per' } : token]
  })
}

export function readPostQuestion(question: Token[]): Query | null {
  const tokens = settlePace(question)
  // "Posts with more comments than saves" is a condition that no filter can state.
  if (
    /(?:(?:post|format|one) (?:verb )?with|(?:wh|many) (?:of mine )?(?:post|format|one) verb) comparative metric versus /.test(
      shapeOf(tokens),
    )
  )
    return null
  const conditions = allOf(tokens, ...CONDITIONS)
  const isCompared =
    isComparing(tokens) &&
    conditions.length > 0 &&
    !(has(tokens, 'unit') && conditions.length < 2) &&
    !(metricsIn(tokens).length > 1 && /metric (?:or|versus) metric /.test(shapeOf(tokens)))
  if (!isCompared && tokens.some(({ text }) => text === 'who')) return null
  if (
    !isCompared &&
    has(tokens, 'versus', 'comparative', 'contrast') &&
    !has(tokens, 'unit') &&
    metricsIn(tokens).length < 2
  )
    return null
  const query = chooseQuery(tokens, isCompared)
  const scope = query && (isCompared ? comparisonScope(tokens) : singleScope(tokens, query.ask))
  if (!query || !scope) return null
  return { ...query, ...scope, ...(has(tokens, 'sinceLast') && { filter: { ...scope.filter, last: 1 } }) }
}
