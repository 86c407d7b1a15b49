import { partition } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import type { Measured } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'
import { beatsChance, rankTest } from './chance.ts'
import { middleOf, settledPosts, timesTypical } from './typical.ts'

export const FEWEST_EACH_SIDE = 5
/** A real difference that is smaller than this is not worth changing anything for. */
const SMALLEST_LIFT = 1.2

/** Some posts set against the rest. */
export interface Split {
  inside: Post[]
  outside: number
  /** The medians of the two sides. */
  within: number
  without: number
  z: number
}

/** Each settled post's multiple of what is typical of its format, so that "Sundays" cannot just mean "reels". */
export function measureLifts(account: Account, posts: Post[], metric: Metric): Measured[] {
  return settledPosts(posts, account.syncedAt).flatMap(post => {
    const value = timesTypical(account, post, metric)
    return value === null ? [] : { post, value }
  })
}

/** Prepares to split a sample in many ways. A split is null if either side is too small to test. */
export function splitter(measured: Measured[]): (has: (post: Post) => boolean) => Split | null {
  const test = rankTest(measured.map(({ value }) => value))
  return has => {
    const [inside, outside] = partition(measured, ({ post }) => has(post))
    if (Math.min(inside.length, outside.length) < FEWEST_EACH_SIDE) return null
    return {
      inside: inside.map(({ post }) => post),
      outside: outside.length,
      within: middleOf(inside.map(({ value }) => value)),
      without: middleOf(outside.map(({ value }) => value)),
      z: test(index => has(measured[index]!.post)),
    }
  }
}

/** Whether a split is beyond chance, among so many tried, and large enough to matter. */
export function isClearSplit({ within, without, z }: Split, tries: number): boolean {
  const [high, low] = z > 0 ? [within, without] : [without, within]
  return high > low && high >= low * SMALLEST_LIFT && beatsChance(z, tries)
}
