import type { Account, Gap, Post, Sentence } from '@iaa/analytics'
import {
  activeDays,
  DAY_MS,
  figure,
  formatShortDay,
  postingGaps,
  say,
  sayAll,
  sayCount,
  selectPosts,
} from '@iaa/analytics'
import { maxBy } from 'es-toolkit'

const PERIOD = { lastDays: 90 }
/** A pace measured over less time than this means little. */
const FEWEST_DAYS = 14

export interface Cadence {
  /** Those of the last 90 days. */
  posts: Post[]
  perWeek: number | null
  /** The longest pause that ended in the last 90 days. */
  longestGap: Gap | undefined
  daysSilent: number | null
}

export function measureCadence(account: Account, now: number): Cadence {
  const posts = selectPosts(account, { period: PERIOD }, now)
  const days = activeDays(account, PERIOD, now)
  const [latest] = account.posts
  return {
    posts,
    perWeek: days >= FEWEST_DAYS ? Math.round((posts.length / days) * 70) / 10 : null,
    longestGap: maxBy(postingGaps(account.posts.slice(0, posts.length + 1)), gap => gap.days),
    daysSilent: latest ? Math.max(0, Math.floor((account.syncedAt - latest.postedAt) / DAY_MS)) : null,
  }
}

export function sayPace({ posts, perWeek }: Cadence): Sentence {
  const weekly = posts.length > 0 && perWeek !== null && say`, about ${figure('posts a week', 'posts', perWeek)} a week`
  return say`You published ${sayCount(figure('posts in the last 90 days', 'posts', posts.length), 'post')} in the last 90 days${weekly}.`
}

export function sayGap({ days, before, after }: Gap): Sentence {
  return say`Your longest recent gap was ${sayCount(figure('longest gap', 'days', Math.round(days)), 'day')}, from
    ${formatShortDay(before.day)} to ${formatShortDay(after.day)}.`
}

export function sayCadence(cadence: Cadence): Sentence {
  const { longestGap, daysSilent } = cadence
  return sayAll(
    sayPace(cadence),
    longestGap && longestGap.days >= 1 && sayGap(longestGap),
    daysSilent !== null &&
      daysSilent > 0 &&
      say`Your last post was ${sayCount(figure('days since the last post', 'days', daysSilent), 'day')} ago.`,
  )
}
