import { median } from 'es-toolkit'
import { quantile } from 'simple-statistics'

import type { Account, Post } from '../account.ts'
import { settledPosts, SETTLING_DAYS } from '../formulas/trend.ts'
import { DAY_MS } from '../local-time.ts'

export const PEERS = { fewest: 3, most: 12 }
/** Until then a post's total is not a fair match for older posts' totals, so 24-hour readings are preferred. */
const YOUNG_DAYS = 7
const NOTABLE_RATIO = 1.2

export interface PeerGroup {
  /** On the `dayOne` basis, this and the peers hold their 24-hour counts. */
  post: Post
  /** The posts published nearest to it, which met about the same audience. */
  peers: Post[]
  isSameFormat: boolean
  /** `early` sets a post that is still collecting against finished ones, so it can only be shown to lead. */
  basis: 'dayOne' | 'totals' | 'early'
  /** When its counts were read. */
  ageMs: number
}

export interface Standing {
  value: number
  /** The peers' median. */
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
      engagement: likes === null || comments === null ? null : likes + comments,
    },
  ]
}

export function findPeers(account: Account, post: Post): PeerGroup {
  const ageMs = Math.max(0, account.syncedAt - post.postedAt)
  const others = account.posts.filter(other => other !== post)
  const nearest = (posts: Post[]): Post[] =>
    posts
      .toSorted((a, b) => Math.abs(a.postedAt - post.postedAt) - Math.abs(b.postedAt - post.postedAt))
      .slice(0, PEERS.most)
  const sameFormat = others.filter(other => other.mediaType === post.mediaType)

  const [reading] = ageMs < YOUNG_DAYS * DAY_MS ? atDayOne(post) : []
  const readings = reading ? sameFormat.flatMap(atDayOne) : []
  if (reading && readings.length >= PEERS.fewest)
    return { post: reading, peers: nearest(readings), isSameFormat: true, basis: 'dayOne', ageMs }

  const settled = settledPosts(sameFormat, account.syncedAt)
  const isSameFormat = settled.length >= PEERS.fewest
  const peers = nearest(isSameFormat ? settled : settledPosts(others, account.syncedAt))
  return { post, peers, isSameFormat, basis: ageMs < SETTLING_DAYS * DAY_MS ? 'early' : 'totals', ageMs }
}

/** Null when the value is unknown for the post, or known for too few peers. */
export function standingOf({ post, peers }: PeerGroup, valueOf: (post: Post) => number | null): Standing | null {
  const value = valueOf(post)
  const values = peers.map(valueOf).filter(known => known !== null)
  if (value === null || values.length < PEERS.fewest) return null
  const typical = median(values)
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
