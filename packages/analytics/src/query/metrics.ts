import { mean, median, sum } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import type { Metric, Query } from './schema.ts'

/** Null when Instagram did not say. */
export function metricOf(post: Post, metric: Metric, account: Account): number | null {
  switch (metric) {
    case 'engagementRate':
      return post.engagement === null || account.profile.followers === 0
        ? null
        : (post.engagement / account.profile.followers) * 100
    case 'hashtags':
      return post.hashtags.length
    case 'characters':
      return [...(post.caption ?? '')].length
    default:
      return post[metric]
  }
}

/** Whether a total of it means anything. The others are averages or rates already. */
export function isAdditive(metric: Metric): boolean {
  return metric !== 'engagementRate' && metric !== 'watchSeconds' && metric !== 'skipRate'
}

export interface Measured {
  post: Post
  value: number
}

/** The posts whose metric is known, with its value, in the order given. */
export function measurePosts(posts: Post[], metric: Metric, account: Account): Measured[] {
  const measured: Measured[] = []
  for (const post of posts) {
    const value = metricOf(post, metric, account)
    if (value !== null) measured.push({ post, value })
  }
  return measured
}

/** Best first (or worst), the newer of two equals first. Posts whose metric is unknown are left out. */
export function rankPosts(
  posts: Post[],
  metric: Metric,
  account: Account,
  order: 'highest' | 'lowest' = 'highest',
): Measured[] {
  const direction = order === 'highest' ? -1 : 1
  return measurePosts(posts, metric, account).sort((a, b) => direction * (a.value - b.value))
}

/** The entries of a ranking that a query's place and limit pick, and with them any that tie for the last place. */
export function pickPlaces(
  ranked: Measured[],
  { place = 1, limit = 1 }: Pick<Query, 'place' | 'limit'>,
): { size: number; winners: Measured[] } {
  const chosen = ranked.slice(place - 1, place - 1 + limit)
  const winners = ranked.filter(entry => chosen.includes(entry) || entry.value === chosen.at(-1)?.value)
  return { size: chosen.length, winners }
}

const STATISTICS = { total: sum, mean, median }
export type Statistic = keyof typeof STATISTICS

export interface MetricSummary {
  /** Null when the metric is known for no post. */
  value: number | null
  counted: number
  /** Posts left out because their metric is unknown. */
  leftOut: number
}

export function summarize(posts: Post[], metric: Metric, statistic: Statistic, account: Account): MetricSummary {
  const values = measurePosts(posts, metric, account).map(({ value }) => value)
  return {
    value: values.length > 0 ? STATISTICS[statistic](values) : null,
    counted: values.length,
    leftOut: posts.length - values.length,
  }
}
