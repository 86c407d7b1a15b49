import { DAY_MS, HOUR_MS } from '@iaa/analytics'
import type { ConnectionRow } from '@iaa/db'
import { profileSnapshots } from '@iaa/db'
import { desc, eq } from 'drizzle-orm'

import type { FetchedProfile } from '../graph/profile.ts'
import type { Changes, Sync } from './session.ts'
import { thinSnapshots } from './thin-snapshots.ts'

type Doubt = ConnectionRow['doubtedFollowers']

const PLAUSIBLE_SHARE = 0.25
const PLAUSIBLE_COUNT = 100

const weekOf = (date: Date): number => Math.floor(date.getTime() / (7 * DAY_MS))

function isJump(from: number, to: number): boolean {
  return to === 0 ? from > 0 : Math.abs(to - from) > Math.max(PLAUSIBLE_COUNT, from * PLAUSIBLE_SHARE)
}

/**
 * Instagram now and then reports a wild count. A jump is believed once readings have stayed on that side of the last
 * count for an hour, and a fall to zero after a day.
 */
function doubtAbout(followers: number, last: number, earlier: Doubt, now: number): Doubt {
  if (!isJump(last, followers)) return null
  const isSameJump =
    earlier && earlier.followers > last === followers > last && (earlier.followers === 0) === (followers === 0)
  const since = isSameJump ? earlier.since : now
  return now - since >= (followers === 0 ? DAY_MS : HOUR_MS) ? null : { followers, since }
}

/** What to save of a profile reading. While its follower count is in doubt, the last one stands and no snapshot is taken. */
export async function weighProfile(
  sync: Sync,
  { profile, mediaCount, avatarUrl }: FetchedProfile,
  takenAt: Date,
): Promise<{ changes: Changes; write: () => Promise<void> }> {
  const { runtime, connection } = sync
  const { followers, follows, biography } = profile
  const [last = { followers }] = await runtime.db
    .select({ followers: profileSnapshots.followers })
    .from(profileSnapshots)
    .where(eq(profileSnapshots.connectionId, connection.id))
    .orderBy(desc(profileSnapshots.takenAt))
    .limit(1)
  const doubtedFollowers = doubtAbout(followers, last.followers, connection.doubtedFollowers, takenAt.getTime())
  return {
    changes: { profile: doubtedFollowers ? { ...profile, ...last } : profile, doubtedFollowers, avatarUrl },
    async write() {
      if (doubtedFollowers) return
      const counts = { followers, follows, biography, mediaCount }
      await runtime.db
        .insert(profileSnapshots)
        .values({ connectionId: connection.id, takenAt, ...counts })
        .onConflictDoUpdate({ target: [profileSnapshots.connectionId, profileSnapshots.takenAt], set: counts })
      if (weekOf(takenAt) !== weekOf(connection.lastSyncAt ?? takenAt)) await thinSnapshots(sync, takenAt)
    },
  }
}
