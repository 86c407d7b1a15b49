import { isEmptyObject, omit } from 'es-toolkit'

import { typicalOf } from '../formulas/typical.ts'
import { note } from '../present/evidence.ts'
import { figure } from '../present/figures.ts'
import { METRIC_WORDS, PARTIAL_METRICS } from '../present/metric-words.ts'
import { formatNumber } from '../present/numbers.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAll, sayCount, sayList } from '../present/say.ts'
import { countOf } from '../present/words.ts'
import { describeFilter, filterPhrase } from '../query/describe.ts'
import { metricOf, summarize } from '../query/metrics.ts'
import type { Filter, Metric } from '../query/schema.ts'
import { selectPosts } from '../query/select.ts'
import type { Answer, Asked, Selection } from './selection.ts'
import {
  ANSWER,
  metricsOf,
  noPostsAnswer,
  postCount,
  postsBlock,
  selectFor,
  unknownMetricAnswer,
  withWorking,
} from './selection.ts'
import { leftOutOf, statisticFor, weigh } from './statistic.ts'

const MOST_CARDS_WITH_COUNT = 3

/** Posts that a bound could not judge, because their metric is unknown. */
function unjudged(asked: Asked, { filter, pool }: Selection): { leftOut: [Metric, number][]; isBlind: boolean } {
  const candidates = filter.bounds
    ? selectPosts(asked.account, omit(filter, ['bounds', 'last', 'first', 'skip']), asked.now, pool)
    : []
  const leftOut = leftOutOf(asked, candidates, filter.bounds?.map(bound => bound.metric) ?? [])
  return { leftOut, isBlind: leftOut.some(([, count]) => count > 0 && count === candidates.length) }
}

/** What a count is a share of: "reels with #kiln" of reels, and "reels in May" of the posts in May. */
function widerThan({ formats, period, ...narrower }: Filter): Filter {
  return Object.keys(narrower).length > 0 ? { formats, period } : { period }
}

export function answerCount(asked: Asked): Answer {
  const { account, query, now } = asked
  const selection = selectFor(asked)
  const { posts, words, among, filter } = selection
  const { leftOut, isBlind } = unjudged(asked, selection)
  const wider = query.among ?? widerThan(filter)
  const whole = figure(filterPhrase(wider, account.timeZone, now), 'posts', selectPosts(account, wider, now).length)
  const share = figure(`share of ${whole.label.toLowerCase()}`, 'percent', (posts.length / (whole.value || 1)) * 100)
  const counted = say`${sayCount(postCount(selection, ANSWER), words.noun, words.nouns)}${words.conditions}${words.period}`
  const stated =
    posts.length === 0
      ? {
          ...say`You ${words.period ? 'published' : 'have'} no ${words.nouns}${words.conditions}${words.period}${among}.`,
          figures: counted.figures,
        }
      : say`You ${words.period ? 'published' : 'have'} ${counted}${among}.`
  const pool = query.among
    ? say`the ${whole} there`
    : say`your ${whole} ${describeFilter(wider, account.timeZone, now).nouns}${wider.period && ' in that period'}`
  const lead = isBlind
    ? say`I can confirm ${counted}, but only because Instagram gives no
      ${METRIC_WORDS[leftOut.find(([, count]) => count > 0)![0]].name} for any of them. The true number is unknown.`
    : sayAll(stated, posts.length > 0 && posts.length < whole.value && say`That is ${share} of ${pool}.`)
  const isShort = posts.length > 0 && posts.length <= MOST_CARDS_WITH_COUNT
  return withWorking(
    asked,
    selection,
    [
      lead,
      isShort &&
        postsBlock(
          account,
          posts,
          filter.bounds?.map(bound => bound.metric),
        ),
    ],
    { formula: 'The number of posts that pass the filter', leftOut },
  )
}

/** The filter's part of the pool: of its posts, or of a metric's total if one is named. */
export function answerShare(asked: Asked): Answer {
  const { account, query, now } = asked
  const selection = selectFor(asked)
  const { leftOut, isBlind } = unjudged(asked, selection)
  const metric = query.metrics?.[0]
  const bounded = selection.filter.bounds?.map(bound => bound.metric) ?? []
  const pool = selection.pool.filter(post => bounded.every(name => metricOf(post, name, account) !== null))
  const [part, whole] = [selection.posts, pool].map(posts => weigh(asked, posts) ?? 0) as [number, number]
  if (isBlind || (metric && pool.length > 0 && whole === 0))
    return unknownMetricAnswer(asked, { ...selection, posts: selection.pool, phrase: 'posts' }, metric ?? bounded[0]!)
  if (whole === 0) return noPostsAnswer(asked, selection)
  const poolPhrase = filterPhrase(query.among ?? {}, account.timeZone, now)
  const partPhrase = filterPhrase(selection.filter, account.timeZone, now)
  const share = figure(`share of ${poolPhrase}`, 'percent', (part / whole) * 100, ANSWER)
  const fraction = say`${figure(partPhrase, metric ?? 'posts', part)} of ${figure(poolPhrase, metric ?? 'posts', whole)}`
  const lead = metric
    ? say`${share} of the ${METRIC_WORDS[metric].name} on your ${poolPhrase} came from ${partPhrase}: ${fraction}.`
    : say`${share} of your ${poolPhrase} ${partPhrase.startsWith('posts with ') ? partPhrase.replace('posts with', 'have') : `are ${partPhrase}`}: ${fraction}.`
  return withWorking(asked, selection, [lead], {
    formula: `${formatNumber(part)} ÷ ${formatNumber(whole)} × 100`,
    leftOut: [...leftOut, ...leftOutOf(asked, pool, [metric])],
  })
}

function sayContext({ account, query }: Asked, { posts }: Selection, metric: Metric): Sentence | null {
  const other = query.ask === 'mean' ? 'median' : 'mean'
  const { value, counted } = summarize(posts, metric, other, account)
  if (value === null || counted < 2) return null
  const stated = figure(`${other} ${METRIC_WORDS[metric].name}`, metric, value)
  const sample = sayCount(figure('posts counted', 'posts', counted), 'post')
  return query.ask === 'total'
    ? say`That is ${stated} each across ${sample}.`
    : say`The ${other === 'mean' ? 'average' : 'median'} is ${stated}, across ${sample}.`
}

/** "Typical" asked of a whole format gets the median of all of it, and then the baseline that other screens show. */
function sayTypical({ account, query }: Asked, metric: Metric): Sentence | null {
  const { formats = [], ...narrower } = query.filter ?? {}
  const isWhole = query.ask === 'median' && formats.length < 2 && isEmptyObject(narrower) && !query.among
  const typical = isWhole ? typicalOf(account, metric, formats[0]) : null
  return (
    typical &&
    say`Lately ${figure(`typical ${METRIC_WORDS[metric].name}`, metric, typical.value, { basis: typical.basis })} is typical, going by ${typical.basis}.`
  )
}

/** A total, mean or median of each metric. */
export function answerStatistic(asked: Asked): Answer {
  const { query } = asked
  const selection = selectFor(asked)
  const { posts, phrase, filter } = selection
  if (posts.length === 0) return noPostsAnswer(asked, selection)
  const metrics = metricsOf(query)
  const taken = metrics.map(metric => {
    const statistic = statisticFor(asked, metric)
    return { statistic, metric, value: statistic.take(posts, `${statistic.name}, ${phrase}`, filter) }
  })
  if (taken.every(({ value }) => !value)) return unknownMetricAnswer(asked, selection, metrics[0])
  const values = sayList(
    taken.map(({ statistic, metric, value }) =>
      value ? statistic.sayValue({ ...value, ...ANSWER }) : `unknown ${METRIC_WORDS[metric].name}`,
    ),
  )
  const isTotal = query.ask === 'total' && !query.per
  const verb = query.ask === 'median' ? 'have a median of' : isTotal ? 'have a total of' : 'average'
  const trials = query.ask === 'total' || filter.isTrial ? 0 : posts.filter(post => post.isTrial).length
  const isOne = (filter.last ?? filter.first ?? filter.postIds?.length) === 1
  return withWorking(
    asked,
    selection,
    [
      sayAll(
        say`Your ${phrase} ${isOne ? 'has' : verb} ${values}.`,
        metrics.length === 1 && sayContext(asked, selection, metrics[0]),
        metrics.length === 1 && sayTypical(asked, metrics[0]),
      ),
      trials > 0 && note(`This includes ${countOf(trials, 'trial reel')}, shown only to non-followers.`),
      posts.length === 1 && postsBlock(asked.account, posts, metrics),
      isTotal &&
        metrics.includes('reach') &&
        posts.length > 1 &&
        note('Someone who saw several posts is counted once for each.'),
      isTotal &&
        metrics.some(metric => PARTIAL_METRICS[metric]) &&
        note('This counts only what came from these posts, not from reels, stories or elsewhere.'),
    ],
    { formula: taken.map(({ statistic }) => statistic.formula).join('. '), leftOut: leftOutOf(asked, posts, metrics) },
  )
}
