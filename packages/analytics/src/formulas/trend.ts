import type { Account, Post } from '../account.ts'
import { measurePosts } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'
import { differsClearly } from './chance.ts'
import { middleOf, settledPosts } from './typical.ts'

export const FEWEST_FOR_TREND = 8

export interface Trend {
  /** The medians of the newer and the older half. */
  recent: number
  earlier: number
  /** Null when the earlier median is zero. */
  percent: number | null
  postsEach: number
  /** The halves differ by more than chance. */
  isClear: boolean
}

/** Compares the newer half of `posts` with the older, using at most `most` posts. Null with too few. */
export function metricTrend(account: Account, posts: Post[], metric: Metric, most = 24): Trend | null {
  const values = measurePosts(settledPosts(posts, account.syncedAt), metric, account)
    .slice(0, most)
    .map(({ value }) => value)
  if (values.length < FEWEST_FOR_TREND) return null
  const postsEach = Math.floor(values.length / 2)
  const halves = [values.slice(0, postsEach), values.slice(postsEach, postsEach * 2)] as const
  const [recent, earlier] = [middleOf(halves[0]), middleOf(halves[1])]
  return {
    recent,
    earlier,
    percent: earlier > 0 ? (recent / earlier - 1) * 100 : null,
    postsEach,
    isClear: recent !== earlier && differsClearly(...halves),
  }
}
