import type { OptionalData } from '@iaa/analytics'

import { GraphFailure, orFailure } from '../../graph/failure.ts'
import type { Sync } from '../session.ts'
import { readPostActions, readWatchTime } from './attention.ts'
import { readCollabs } from './collabs.ts'
import { readRecentComments } from './comments.ts'
import { readReachSplits } from './reach.ts'
import type { FetchedExtra } from './reading.ts'
import { readStories } from './stories.ts'

// Stories come first, since they alone cannot be read later.
const EXTRAS: { kind: OptionalData; needsInsights?: true; read: (sync: Sync) => Promise<FetchedExtra> }[] = [
  { kind: 'stories', read: readStories },
  { kind: 'reachSplit', needsInsights: true, read: readReachSplits },
  { kind: 'collabs', read: readCollabs },
  { kind: 'comments', read: readRecentComments },
  { kind: 'watchTime', needsInsights: true, read: readWatchTime },
  { kind: 'postActions', needsInsights: true, read: readPostActions },
]

function outcomeOf(failure: GraphFailure | undefined): 'read' | 'forbidden' | 'refused' | 'unavailable' {
  if (!failure) return 'read'
  if (failure.kind === 'throttled' || failure.kind === 'unavailable') return 'unavailable'
  return failure.kind === 'forbidden' ? 'forbidden' : 'refused'
}

/**
 * Reads the data that an account can do without. A failure costs only its own kind, even one that blames the token:
 * some calls do that for a token of the wrong sort, and the next refresh finds out if it is really dead.
 */
export async function syncExtras(sync: Sync): Promise<void> {
  for (const { kind, needsInsights, read } of EXTRAS) {
    const { hasInsightsPermission, extraOutcomes } = sync.connection
    const reading =
      needsInsights && !hasInsightsPermission ? new GraphFailure('forbidden') : await orFailure(read(sync))
    const { failure, changes, write }: FetchedExtra = reading instanceof GraphFailure ? { failure: reading } : reading
    await sync.save({ ...changes, extraOutcomes: { ...extraOutcomes, [kind]: outcomeOf(failure) } }, write)
    if (sync.graph.pauseMs > 0) throw new GraphFailure('throttled')
  }
  await sync.finish({ extrasDueAt: null }, async () =>
    sync.runtime.realtime.changed(sync.connection.userId, 'instagram', 'home'),
  )
}
