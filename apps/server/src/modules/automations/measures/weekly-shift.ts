import type { Post } from '@iaa/analytics'
import { DAY_MS, PEERS, settledPosts, SETTLING_DAYS } from '@iaa/analytics'
import { median, medianBy } from 'es-toolkit'

const FEWEST_RECENT = 3
const FEWEST_EARLIER = 8
const WEEK_MS = 7 * DAY_MS

export interface WeeklyShift {
  percent: number
  recentCount: number
  earlierCount: number
}

/** The posts since an instant, or the first `fewest` if those are more. */
function since(posts: Post[], instant: number, fewest: number): Post[] {
  return posts.filter((post, index) => index < fewest || post.postedAt > instant)
}

/**
 * The last week's finished posts against the four weeks before. Each is set against its own format, so that
 * a week of photos after a month of reels is not a fall.
 */
export function weeklyShift(posts: Post[], metric: 'reach' | 'engagement', at: number): WeeklyShift | null {
  const known = settledPosts(posts, at).filter(post => post[metric] !== null)
  const recent = since(known, at - SETTLING_DAYS * DAY_MS - WEEK_MS, FEWEST_RECENT)
  if (known.length < recent.length + FEWEST_EARLIER) return null
  const older = known.slice(recent.length)
  const earlier = since(older, recent.at(-1)!.postedAt - 4 * WEEK_MS, FEWEST_EARLIER)
  const ratios = recent.flatMap(post => {
    const alike = earlier.filter(other => other.mediaType === post.mediaType)
    const usual = medianBy(alike.length >= PEERS.fewest - 1 ? alike : earlier, other => other[metric]!)
    return usual > 0 ? post[metric]! / usual : []
  })
  return ratios.length < FEWEST_RECENT
    ? null
    : { percent: Math.round((median(ratios) - 1) * 100), recentCount: ratios.length, earlierCount: earlier.length }
}
