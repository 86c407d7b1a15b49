import type { MediaType } from '@iaa/contracts'
import { groupBy, median, memoize } from 'es-toolkit'
import { sortedIndexBy } from 'es-toolkit/compat'

import type { Account, Post } from '../account.ts'
import { formatDay } from '../calendar.ts'
import { DAY_MS } from '../local-time.ts'
import { perAccount } from '../per-account.ts'
import { countOf, FORMAT_NOUNS } from '../present/words.ts'
import { measurePosts, metricOf } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'

export const TYPICAL = { posts: 12, fewest: 3 }
/** Younger posts are still collecting, and would always look like a dip. */
export const SETTLING_DAYS = 2

/** A trial reel and another account's collab met a different audience. */
export function setsBaseline({ isTrial, isCollab }: Post): boolean {
  return !isTrial && !isCollab
}

/** The posts that others can be judged against. */
export function settledPosts(posts: Post[], now: number): Post[] {
  return posts.filter(post => setsBaseline(post) && post.postedAt <= now - SETTLING_DAYS * DAY_MS)
}

/** The median. Of counts it is a count too, since no post has 190.5 saves. */
export function middleOf(values: number[]): number {
  return values.every(Number.isInteger) ? Math.floor(median(values)) : median(values)
}

/** The whole account's, as of its last sync. */
export const allSettledPosts = perAccount(({ posts, syncedAt }) => settledPosts(posts, syncedAt))

const settledByFormat = perAccount(account => groupBy(allSettledPosts(account), post => post.mediaType))

/** The latest 12 settled posts of a format. For a post older than those, the 12 around it. */
export function baselinePosts(account: Account, format?: MediaType, around?: Post): Post[] {
  const posts = format ? (settledByFormat(account)[format] ?? []) : allSettledPosts(account)
  const index = around ? sortedIndexBy(posts, around, post => -post.postedAt) : 0
  const start = index < TYPICAL.posts ? 0 : Math.min(index - TYPICAL.posts / 2, posts.length - TYPICAL.posts)
  return posts.slice(start, start + TYPICAL.posts)
}

export interface Typical {
  value: number
  /** Its window in words: "your last 12 reels", or "the 12 reels around Mar 3, 2026". */
  basis: string
  /** False when it is what was typical at the time of an older post. */
  isCurrent: boolean
}

function middleOfPosts(account: Account, metric: Metric, posts: Post[], subject?: Post): number | null {
  const known = measurePosts(posts, metric, account)
  const others = known.filter(({ post }) => post !== subject)
  return others.length < TYPICAL.fewest ? null : middleOf(known.map(({ value }) => value))
}

/** The one meaning of "typical": of any post, of a format, or of a post's format in its day. Null with too few posts. */
export function typicalOf(account: Account, metric: Metric, of?: MediaType | Post): Typical | null {
  const [format, post] = typeof of === 'object' ? [of.mediaType, of] : [of]
  const posts = baselinePosts(account, format, post)
  const value = middleOfPosts(account, metric, posts, post)
  if (value === null) return null
  const isCurrent = posts[0] === baselinePosts(account, format)[0]
  const counted = countOf(posts.length, format ? FORMAT_NOUNS[format] : 'post')
  return {
    value,
    isCurrent,
    basis: isCurrent ? `your last ${counted}` : `the ${counted} around ${formatDay(post!.day)}`,
  }
}

// Sorting by it, or a calculation over it, asks for every post's.
const knownMultiples = perAccount(() => memoize((_: Metric) => new WeakMap<Post, number | null>()))

/** A post's value ÷ what is typical of its format: the "4.1×". Null for a trial reel, or with nothing to divide. */
export function timesTypical(account: Account, post: Post, metric: Metric): number | null {
  const known = knownMultiples(account)(metric)
  if (!known.has(post)) {
    const value = metricOf(post, metric, account)
    const typical = middleOfPosts(account, metric, baselinePosts(account, post.mediaType, post), post)
    known.set(post, value === null || !typical || post.isTrial ? null : value / typical)
  }
  return known.get(post)!
}
