import type { Account, Post } from '@iaa/analytics'
import { OUTLIER_LIFT, RATE_POSTS, setsBaseline } from '@iaa/analytics'
import { maxBy, median, sum } from 'es-toolkit'

export const FEWEST_EARLIER_POSTS = 3

export function dayOneEngagement({ dayOne }: Post): number | null {
  return dayOne && dayOne.likes !== null && dayOne.comments !== null ? dayOne.likes + dayOne.comments : null
}

/** Likes + comments after 24 hours where that was recorded, and otherwise today's. */
function firstDayEngagement(post: Post): number | null {
  return dayOneEngagement(post) ?? post.engagement
}

export function postsBefore({ posts }: Account, post: Post): Post[] {
  return posts
    .values()
    .drop(posts.indexOf(post) + 1)
    .filter(setsBaseline)
    .take(RATE_POSTS)
    .toArray()
}

export interface FirstDay {
  post: Post
  value: number
  /** The mean of the earlier posts, which is what the alert compares with. */
  baseline: number
  typical: number
  isUnusual: boolean
  counted: number
  /** How many of those counted have their own 24-hour reading. */
  withReading: number
  leftOut: number
  /** The earlier post that lifts the mean more than 25% above the median. */
  outlier: { post: Post; value: number } | null
}

/** A post's first day against the 12 posts before it. Null when its counts are hidden or fewer than 3 of those have any. */
export function compareFirstDay(account: Account, post: Post): FirstDay | null {
  const value = firstDayEngagement(post)
  const earlier = postsBefore(account, post)
  const known = earlier
    .filter(other => firstDayEngagement(other) !== null)
    .map(other => ({ post: other, value: firstDayEngagement(other)! }))
  if (value === null || known.length < FEWEST_EARLIER_POSTS) return null
  const values = known.map(other => other.value)
  const readings = earlier.map(dayOneEngagement).filter(reading => reading !== null)
  const total = sum(values)
  const baseline = total / known.length
  const typical = median(values)
  return {
    post,
    value,
    baseline,
    typical,
    // In whole numbers, so that exactly 50% is never tipped over by rounding.
    isUnusual: 2 * Math.abs(value * known.length - total) > total,
    counted: known.length,
    withReading: readings.length,
    leftOut: earlier.length - known.length,
    outlier: baseline > typical * OUTLIER_LIFT ? maxBy(known, other => other.value)! : null,
  }
}
