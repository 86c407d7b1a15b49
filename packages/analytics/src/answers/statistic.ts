import type { Figure } from '@iaa/contracts'

import type { Post } from '../account.ts'
import { activeDays, DAYS_PER } from '../formulas/cadence.ts'
import { figure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAmount, sayCount } from '../present/say.ts'
import { summarize } from '../query/metrics.ts'
import type { Filter, Metric } from '../query/schema.ts'
import type { Asked } from './selection.ts'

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

export function statisticFor(asked: Asked, metric: Metric): PostStatistic {
  const {
    account,
    query: { ask, per },
  } = asked
  if (ask === 'count' || ask === 'share' || ask === 'frequency') return countStatistic(asked)
  const kind = ask === 'median' || (ask === 'total' && metric !== 'engagementRate') ? ask : 'mean'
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
