import type { ReachSplit } from '@iaa/analytics'

import { readByFollowType } from '../../graph/audience.ts'
import { instagramMidnight } from '../instagram-days.ts'
import type { Sync } from '../session.ts'
import type { FetchedExtra } from './reading.ts'

/** The last four weeks and the last week, each with the window before it. In the order of `reachSplits`. */
const WINDOWS = [
  { days: 28, endedDaysAgo: 0 },
  { days: 7, endedDaysAgo: 0 },
  { days: 7, endedDaysAgo: 7 },
  { days: 28, endedDaysAgo: 28 },
]

/** Once in each of Instagram's days. */
export async function readReachSplits({ runtime, graph, connection }: Sync): Promise<FetchedExtra> {
  const now = runtime.clock.now()
  if (connection.reachSplits[0]?.endsAt === +instagramMidnight(now, 0)) return {}
  const reachSplits: ReachSplit[] = []
  for (const { days, endedDaysAgo } of WINDOWS) {
    const endsAt = instagramMidnight(now, endedDaysAgo)
    const startsAt = instagramMidnight(now, endedDaysAgo + days)
    const reach = await readByFollowType(graph, connection.igUserId, 'reach', startsAt, endsAt)
    if (!reach) break
    reachSplits.push({ days, endsAt: +endsAt, ...reach })
  }
  return { changes: { reachSplits } }
}
