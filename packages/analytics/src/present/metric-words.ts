import type { OptionalData } from '../account.ts'
import type { Metric } from '../query/schema.ts'
import { formatNumber, formatPercent, formatRate } from './numbers.ts'

interface MetricWords {
  /** As in "by reach". */
  name: string
  /** As in "1 account reached" and "20 accounts reached". */
  unit: string
  units: string
  /** As in "your most liked post". */
  highest: string
  lowest: string
}

function counted(unit: string, done: string): MetricWords {
  return { name: `${unit}s`, unit, units: `${unit}s`, highest: `most ${done}`, lowest: `least ${done}` }
}

/** Something that a post led to. Its amount follows in the sentence, so "top" says enough. */
function led(unit: string): MetricWords {
  return { name: `${unit}s`, unit, units: `${unit}s`, highest: 'top', lowest: 'bottom' }
}

export const METRIC_WORDS: Record<Metric, MetricWords> = {
  likes: counted('like', 'liked'),
  comments: counted('comment', 'commented'),
  saves: counted('save', 'saved'),
  shares: counted('share', 'shared'),
  views: counted('view', 'viewed'),
  hashtags: counted('hashtag', 'tagged'),
  follows: led('follow'),
  profileVisits: led('profile visit'),
  bioLinkTaps: led('bio-link tap'),
  watchSeconds: {
    name: 'watch time',
    unit: 'second watched',
    units: 'seconds watched',
    highest: 'longest-watched',
    lowest: 'shortest-watched',
  },
  skipRate: { name: 'skip rate', unit: 'skipped', units: 'skipped', highest: 'most skipped', lowest: 'least skipped' },
  reach: {
    name: 'reach',
    unit: 'account reached',
    units: 'accounts reached',
    highest: 'highest-reach',
    lowest: 'lowest-reach',
  },
  engagement: {
    name: 'likes + comments',
    unit: 'like or comment',
    units: 'likes + comments',
    highest: 'best',
    lowest: 'weakest',
  },
  engagementRate: {
    name: 'engagement rate',
    unit: 'engagement',
    units: 'engagement',
    highest: 'best',
    lowest: 'weakest',
  },
  characters: {
    name: 'caption length',
    unit: 'character',
    units: 'characters',
    highest: 'longest-captioned',
    lowest: 'shortest-captioned',
  },
}

const WATCHED = { data: 'watchTime', posts: 'recent reels' } as const
const ACTED_ON = { data: 'postActions', posts: 'recent feed posts, never for reels' } as const

/** Metrics that only some posts can have, and that Instagram may refuse altogether. */
export const PARTIAL_METRICS: Partial<Record<Metric, { data: OptionalData; posts: string }>> = {
  watchSeconds: WATCHED,
  skipRate: WATCHED,
  follows: ACTED_ON,
  profileVisits: ACTED_ON,
  bioLinkTaps: ACTED_ON,
}

export function formatMetric(metric: Metric, value: number): string {
  if (metric === 'skipRate') return formatPercent(value)
  return metric === 'engagementRate' ? formatRate(value) : formatNumber(value)
}
