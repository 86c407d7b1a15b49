import type { Figure } from '@iaa/contracts'

import type { Post } from '../account.ts'
import { activeDays, DAYS_PER } from '../formulas/cadence.ts'
import { figure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import { formatNumber } from '../present/numbers.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAmount, sayCount } from '../present/say.ts'
import { metricOf, summarize } from '../query/metrics.ts'
import type { Filter, Metric } from '../query/schema.ts'
import type { Asked } from './selection.ts'
import { metricsOf, selectFor } from './selection.ts'

/** One number that can be taken of any set of posts, so that single answers, comparisons and groups share it. */
export interface PostStatistic {
  /** "average likes" */
  name: string
  formula: string
  /** Absent for statistics of the posts themselves, such as their count. */
  metric?: Metric
  /** Null when it cannot be known. */
  take: (posts: Post[], label: string, filter: Filter) => Figure | null
  sayValue: (value: Figure) => Sentence
}

const STATISTIC_WORDS = {
  total: { name: 'total', formula: 'The sum' },
  mean: { name: 'average', formula: 'The mean' },
  median: { name: 'median', formula: 'The median' },
}

/** Divides by the days, weeks or months that the filter's period has run. */
function perUnit({ account, query, now }: Asked, value: number, filter: Filter): number | null {
  const days = activeDays(account, filter.period ?? query.among?.period ?? {}, now)
  return days > 0 ? (value / Math.max(1, days)) * DAYS_PER[query.per ?? 'week'] : null
}

function countStatistic(asked: Asked): PostStatistic {
  if (asked.query.ask !== 'frequency')
    return {
      name: 'posts',
      formula: 'The number of posts that pass the filter',
      take: (posts, label) => figure(label, 'posts', posts.length),
      sayValue: value => sayCount(value, 'post'),
    }
  const unit = asked.query.per ?? 'week'
  return {
    name: `posts a ${unit}`,
    formula: `Posts ÷ ${unit}s in the period, counted from your first stored post at the earliest and up to now at the latest`,
    take: (posts, label, filter) => figure(label, 'posts', perUnit(asked, posts.length, filter) ?? 0),
    sayValue: value => say`${sayCount(value, 'post')} a ${unit}`,
  }
}

/** How much some posts weigh: their number, or the total of the query's metric. */
export function weigh({ account, query }: Asked, posts: Post[]): number | null {
  return query.metrics?.[0] ? summarize(posts, query.metrics[0], 'total', account).value : posts.length
}

function shareStatistic(asked: Asked): PostStatistic {
  const metric = asked.query.metrics?.[0]
  const name = metric ? METRIC_WORDS[metric].name : 'posts'
  const whole = weigh(asked, selectFor(asked).posts)
  return {
    name: `share of ${name}`,
    formula: `Its ${name} ÷ all ${name} in the filter`,
    metric,
    take: (posts, label) => {
      const part = weigh(asked, posts)
      return whole && part !== null ? figure(label, 'percent', (part / whole) * 100) : null
    },
    sayValue: value => say`${value}`,
  }
}

export function ratioMetrics({ query }: Asked): [top: Metric, bottom: Metric] {
  const [top, bottom = 'reach'] = metricsOf(query)
  return [top, bottom]
}

/** The first metric's total ÷ the second's, over posts where both are known. */
function ratioStatistic(asked: Asked): PostStatistic {
  const { account, query } = asked
  const pair = ratioMetrics(asked)
  const [top, bottom] = [METRIC_WORDS[pair[0]], METRIC_WORDS[pair[1]]]
  return {
    name: `${top.name} per ${bottom.unit}`,
    formula: `Total ${top.name} ÷ total ${bottom.name}, over posts where both are known`,
    metric: pair[0],
    take: (posts, label) => {
      const known = posts.filter(post => pair.every(metric => metricOf(post, metric, account) !== null))
      const [above, below] = pair.map(metric => summarize(known, metric, 'total', account).value)
      if (!below) return null
      return query.contrast === 'percent'
        ? figure(label, 'percent', (above! / below) * 100)
        : figure(label, 'ratio', above! / below, { display: formatNumber(above! / below) })
    },
    sayValue: value => say`${value}`,
  }
}

export function statisticFor(asked: Asked, metric: Metric): PostStatistic {
  const {
    account,
    query: { ask, per },
  } = asked
  if (ask === 'count' || ask === 'frequency') return countStatistic(asked)
  if (ask === 'share') return shareStatistic(asked)
  if (ask === 'ratio') return ratioStatistic(asked)
  const kind = ask === 'median' || ask === 'total' ? ask : 'mean'
  const unit = kind === 'total' && per ? ` a ${per}` : ''
  const definition = metric === 'engagementRate' ? "(likes + comments) ÷ today's followers" : METRIC_WORDS[metric].name
  return {
    name: `${unit ? 'average' : STATISTIC_WORDS[kind].name} ${METRIC_WORDS[metric].name}${unit}`,
    formula: `${STATISTIC_WORDS[kind].formula} of each post's ${definition} to date${unit && `, ÷ ${per}s in the period`}`,
    metric,
    take: (posts, label, filter) => {
      const known = kind === 'total' && posts.length === 0 ? 0 : summarize(posts, metric, kind, account).value
      const value = unit && known !== null ? perUnit(asked, known, filter) : known
      return value === null ? null : figure(label, metric, value)
    },
    sayValue: value => say`${sayAmount(value, metric)}${unit}`,
  }
}

export function leftOutOf({ account }: Asked, posts: Post[], metrics: (Metric | undefined)[]): [Metric, number][] {
  return [...new Set(metrics)].flatMap(metric =>
    metric ? [[metric, summarize(posts, metric, 'total', account).leftOut]] : [],
  )
}
