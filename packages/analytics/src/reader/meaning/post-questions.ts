import { isAdditive } from '../../query/metrics.ts'
import type { Metric, Query } from '../../query/schema.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, has, shapeOf, without } from '../language/tokens.ts'
import { extentOf, metricsIn, statisticsIn } from './measures.ts'
import { groupQuery, rankQuery } from './rankings.ts'
import { comparisonScope, isComparing, singleScope } from './scope.ts'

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
