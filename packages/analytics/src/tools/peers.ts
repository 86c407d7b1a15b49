import { quantile } from 'simple-statistics'

import type { Account, Post } from '../account.ts'
import { baselinePosts, middleOf, setsBaseline, SETTLING_DAYS, TYPICAL } from '../formulas/typical.ts'
import { DAY_MS } from '../local-time.ts'

export const PEERS = { fewest: TYPICAL.fewest, most: TYPICAL.posts }
/** Until then a post's total is not a fair match for older posts' totals, so 24-hour readings are preferred. */
const YOUNG_DAYS = 7
const NOTABLE_RATIO = 1.2

export interface PeerGroup {
  /** On the `dayOne` basis, this and the peers hold their 24-hour counts. */
  post: Post
  /** The posts that make what is typical, which can include the post itself. */
  baseline: Post[]
  /** The others among them. */
  peers: Post[]
  isSameFormat: boolean
  /** `early` sets a post that is still collecting against finished ones, so it can only be shown to lead. */
  basis: 'dayOne' | 'totals' | 'early'
  /** When its counts were read. */
  ageMs: number
}

export interface Standing {
  value: number
  /** The baseline's median. */
  typical: number
  /** Null when the typical value is zero. */
  ratio: number | null
  /** Ahead or behind means outside the middle half of the peers, and by a margin that matters. */
  verdict: 'ahead' | 'usual' | 'behind'
  /** Among the peers and the post itself. */
  place: number
  peerCount: number
}

function atDayOne(post: Post): Post[] {
  if (!post.dayOne) return []
  const { likes, comments } = post.dayOne
  return [
    {
      ...post,
      ...post.dayOne,
      shares: null,
      views: null,
      follows: null,
      profileVisits: null,
      bioLinkTaps: null,
      engagement: likes === null || comments === null ? null : likes + comments,
    },
  ]
}

export function findPeers(account: Account, post: Post): PeerGroup {
  const ageMs = Math.max(0, account.syncedAt - post.postedAt)
  const others = (posts: Post[]): Post[] => posts.filter(other => other !== post)

  const [firstDay] = ageMs < YOUNG_DAYS * DAY_MS ? atDayOne(post) : []
  const firstDays = others(firstDay ? account.posts : [])
    .filter(other => other.mediaType === post.mediaType && setsBaseline(other))
    .flatMap(atDayOne)
    .slice(0, PEERS.most)
  if (firstDay && firstDays.length >= PEERS.fewest)
    return { post: firstDay, baseline: firstDays, peers: firstDays, isSameFormat: true, basis: 'dayOne', ageMs }

  const isSameFormat = others(baselinePosts(account, post.mediaType, post)).length >= PEERS.fewest
  const baseline = baselinePosts(account, isSameFormat ? post.mediaType : undefined, post)
  const basis = ageMs < SETTLING_DAYS * DAY_MS ? 'early' : 'totals'
  return { post, baseline, peers: others(baseline), isSameFormat, basis, ageMs }
}

/** Null when the value is unknown for the post, or known for too few peers. */
export function standingOf(
  { post, baseline, peers }: PeerGroup,
  valueOf: (post: Post) => number | null,
): Standing | null {
  const value = valueOf(post)
  const values = peers.map(valueOf).filter(known => known !== null)
  if (value === null || values.length < PEERS.fewest) return null
  const typical = middleOf(baseline.map(valueOf).filter(known => known !== null))
  const isAhead = value > quantile(values, 0.75) && value >= typical * NOTABLE_RATIO
  const isBehind = value < quantile(values, 0.25) && value * NOTABLE_RATIO <= typical
  return {
    value,
    typical,
    ratio: typical > 0 ? value / typical : null,
    verdict: isAhead ? 'ahead' : isBehind ? 'behind' : 'usual',
    place: values.filter(other => other > value).length + 1,
    peerCount: values.length,
  }
}

/** A count for every 1,000 accounts reached, which measures response apart from distribution. */
export function perThousandReached(post: Post, metric: 'engagement' | 'comments' | 'saves' | 'shares'): number | null {
  const count = post[metric]
  return count === null || !post.reach ? null : (count / post.reach) * 1000
}
