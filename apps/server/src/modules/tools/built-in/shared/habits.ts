import type { Account, Post, Slot } from '@iaa/analytics'
import {
  formatHour,
  formatShortDay,
  groupPosts,
  localTime,
  perAccount,
  rankPosts,
  typicalOf,
  weekdayName,
} from '@iaa/analytics'
import type { MediaType } from '@iaa/contracts'

const RECENT_POSTS = 50
const FEWEST_IN_FORMAT = 3

export interface FormatResult {
  format: MediaType
  label: string
  posts: number
  /** Likes + comments. */
  typical: number | null
}

export function recentPosts(account: Account): Post[] {
  return account.posts.slice(0, RECENT_POSTS)
}

export function bestRecentPosts(account: Account): Post[] {
  return rankPosts(recentPosts(account), 'engagement', account).map(({ post }) => post)
}

/** The formats of the recent posts, best first. One with too few posts to judge comes last. */
export const formatResults = perAccount((account): readonly FormatResult[] => {
  const merit = ({ posts, typical }: FormatResult): number => (posts < FEWEST_IN_FORMAT ? -1 : (typical ?? -1))
  return groupPosts(recentPosts(account), 'format')
    .map(({ label, posts }) => ({
      format: posts[0]!.mediaType,
      label,
      posts: posts.length,
      typical: typicalOf(account, 'engagement', posts[0]!.mediaType)?.value ?? null,
    }))
    .sort((a, b) => merit(b) - merit(a) || b.posts - a.posts)
})

/** The local day on which a slot next begins. */
export function nextDayOf(
  { weekday, hour }: Pick<Slot, 'weekday' | 'hour'>,
  { timeZone }: Account,
  now: number,
): number {
  const today = localTime(now, timeZone)
  const ahead = (weekday - today.weekday + 7) % 7
  return today.day + (ahead === 0 && hour <= today.hour ? 7 : ahead)
}

/** "Sunday, Jan 24 at 7 pm" */
export function describeOccasion({ weekday, hour }: Pick<Slot, 'weekday' | 'hour'>, day: number): string {
  return `${weekdayName(weekday)}, ${formatShortDay(day)} at ${formatHour(hour)}`
}
