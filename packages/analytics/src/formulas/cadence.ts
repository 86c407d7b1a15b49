import type { Account, Post } from '../account.ts'
import { DAY_MS, startOfDay } from '../local-time.ts'
import { resolvePeriod } from '../query/periods.ts'
import type { Period } from '../query/schema.ts'

export const DAYS_PER = { day: 1, week: 7, month: 365.25 / 12 }

export interface Gap {
  days: number
  before: Post
  after: Post
}

/** The pauses between consecutive posts, newest first. */
export function postingGaps(posts: Post[]): Gap[] {
  return posts.slice(1).map((before, index) => ({
    before,
    after: posts[index]!,
    days: (posts[index]!.postedAt - before.postedAt) / DAY_MS,
  }))
}

/** The length of a period in days, without the part that is still to come or that precedes the first stored post. */
export function activeDays(account: Account, period: Period, now: number): number {
  const { first, last, since, until } = resolvePeriod(period, account.timeZone, now)
  const firstPost = account.posts.at(-1)
  const start = Math.max(since, firstPost ? startOfDay(Math.max(first, firstPost.day), account.timeZone) : now)
  const end = Math.min(now, until, Number.isFinite(last) ? startOfDay(last + 1, account.timeZone) : Infinity)
  return Math.max(0, (end - start) / DAY_MS)
}
