import { mean, median } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import { rankPosts } from '../query/metrics.ts'
import { setsBaseline } from './typical.ts'

export const RATE_POSTS = 12
export const OUTLIER_LIFT = 1.25

export interface EngagementRate {
  /** In percent, unrounded. */
  rate: number
  medianRate: number
  /** What a brand is told and pays for: the median after a lone hit, otherwise the mean. */
  repeatableRate: number
  /** The posts that count, newest first. */
  posts: Post[]
  /** How many of the last 12 have no like or comment count. */
  leftOut: number
  /** The top post, when the mean is more than 25% above the median. */
  outlier: Post | null
}

/** The posts that the rate covers. */
export function ratePosts(posts: Post[]): Post[] {
  return posts.values().filter(setsBaseline).take(RATE_POSTS).toArray()
}

/** The mean of (likes + comments) ÷ today's followers over the newest 12 of `posts`. Null with no such post or no followers. */
export function engagementRate(account: Account, posts: Post[] = account.posts): EngagementRate | null {
  const recent = ratePosts(posts)
  const ranked = rankPosts(recent, 'engagementRate', account)
  if (!ranked[0]) return null
  const rates = ranked.map(({ value }) => value)
  const rate = mean(rates)
  const medianRate = median(rates)
  const outlier = rate > medianRate * OUTLIER_LIFT ? ranked[0].post : null
  return {
    rate,
    medianRate,
    repeatableRate: outlier ? medianRate : rate,
    posts: recent.filter(post => post.engagement !== null),
    leftOut: recent.length - ranked.length,
    outlier,
  }
}
