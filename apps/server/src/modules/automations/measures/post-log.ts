import type { Account, Post } from '@iaa/analytics'
import { DAY_MS, HOUR_MS } from '@iaa/analytics'
import type { PostCounts, PostLog } from '@iaa/db'

/** A post is followed at every sync for this long. */
export const EARLY_MS = 2 * DAY_MS
const MOST_POSTS = 150
const MOST_WITH_EARLY_COUNTS = 40

function extend(known: PostCounts[], post: Post, takenAt: number, keepsEarly: boolean): PostCounts[] {
  const isEarly = (at: number): boolean => at - post.postedAt <= EARLY_MS
  const isDue = takenAt - (known.at(-1)?.takenAt ?? 0) >= (isEarly(takenAt) ? 1 : 11) * HOUR_MS
  return [...known, ...(isDue ? [{ takenAt, engagement: post.engagement, reach: post.reach }] : [])].filter(
    counts => counts.takenAt > takenAt - 2 * DAY_MS || (keepsEarly && isEarly(counts.takenAt)),
  )
}

/** Adds the latest sync's counts. Instagram gives only totals, so how fast a post moves is known only by keeping them. */
export function extendLog(log: PostLog, { posts, syncedAt }: Account): PostLog {
  return Object.fromEntries(
    posts
      .slice(0, MOST_POSTS)
      .filter(post => post.postedAt < syncedAt)
      .map((post, index) => [post.id, extend(log[post.id] ?? [], post, syncedAt, index < MOST_WITH_EARLY_COUNTS)]),
  )
}
