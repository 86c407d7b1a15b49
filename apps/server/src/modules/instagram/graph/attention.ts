import type { StoredPost } from '@iaa/analytics'

import type { GraphClient } from './client.ts'
import { optional } from './failure.ts'
import { breakdownRowsSchema, MetricReader } from './insights.ts'

/** A figure that Instagram did not give is absent. */
type Attention = Partial<Pick<StoredPost, 'watchSeconds' | 'skipRate' | 'follows' | 'profileVisits' | 'bioLinkTaps'>>

export type AttentionReader = (postId: string) => Promise<Attention>

// A metric of the wrong format fails a whole call, so these cannot come with a page of mixed posts.

export function createWatchTimeReader(graph: GraphClient): AttentionReader {
  const reader = new MetricReader(graph, ['ig_reels_avg_watch_time', 'reels_skip_rate'])
  return async reelId => {
    const { ig_reels_avg_watch_time: milliseconds, reels_skip_rate: skipRate } = await reader.read(reelId)
    return {
      watchSeconds: typeof milliseconds === 'number' ? milliseconds / 1000 : undefined,
      skipRate: typeof skipRate === 'number' && skipRate <= 100 ? skipRate : undefined,
    }
  }
}

/** A breakdown fails any call that has a metric without it, so this takes a call of its own. */
async function readBioLinkTaps(graph: GraphClient, postId: string): Promise<number | undefined> {
  const rows = await optional(
    graph.get(`${postId}/insights`, { metric: 'profile_activity', breakdown: 'action_type' }, breakdownRowsSchema),
  )
  if (rows) return rows.find(row => row.of('action_type').toUpperCase() === 'BIO_LINK_CLICKED')?.value ?? 0
}

export function createPostActionsReader(graph: GraphClient): AttentionReader {
  const reader = new MetricReader(graph, ['follows', 'profile_visits'])
  return async postId => {
    const { follows, profile_visits } = await reader.read(postId)
    return {
      follows: follows ?? undefined,
      profileVisits: profile_visits ?? undefined,
      bioLinkTaps: await readBioLinkTaps(graph, postId),
    }
  }
}
