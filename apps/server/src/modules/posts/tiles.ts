import type { Account, Post } from '@iaa/analytics'
import {
  DAY_MS,
  excerptOf,
  figure,
  formatDay,
  formatMultiple,
  isAdditive,
  metricOf,
  SETTLING_DAYS,
  timesTypical,
} from '@iaa/analytics'
import type { PostComparison, PostMeasure, PostTile } from '@iaa/contracts'

/** Posts differ by less than this all the time. */
const NOTABLE = 1.5

export function isCollecting(account: Account, post: Post): boolean {
  return post.postedAt > account.syncedAt - SETTLING_DAYS * DAY_MS
}

export function displayOf(measure: PostMeasure, value: number): string {
  return `${figure('', measure, value).display}${measure === 'watchSeconds' ? ' s' : ''}`
}

/** The multiple that is shown and sorted by. A count that is still growing is not called low. */
export function shownTimes(account: Account, post: Post, measure: PostMeasure): number | null {
  const times = timesTypical(account, post, measure)
  return times !== null && times < 1 && isAdditive(measure) && isCollecting(account, post) ? null : times
}

export function readingOf(account: Account, post: Post, measure: PostMeasure): PostComparison {
  const value = metricOf(post, measure, account)
  const display = value === null ? null : displayOf(measure, value)
  const times = shownTimes(account, post, measure)
  if (times === null) return { display, times, verdict: null }
  const merit = measure === 'skipRate' ? 1 / times : times
  const verdict = merit >= NOTABLE ? 'better' : merit <= 1 / NOTABLE ? 'worse' : null
  return { display, times: formatMultiple(times), verdict }
}

export function tileOf(account: Account, post: Post, measure: PostMeasure = 'engagement'): PostTile {
  return {
    id: post.id,
    excerpt: excerptOf(post),
    mediaType: post.mediaType,
    postedOn: formatDay(post.day),
    isTrial: post.isTrial,
    isCollecting: isCollecting(account, post),
    ...readingOf(account, post, measure),
  }
}
