import type { Profile } from '@iaa/analytics'
import { igConnections, igConsents, profileSnapshots } from '@iaa/db'
import { eq } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { lockUser } from '../users/index.ts'
import { activateConnection, isCurrentOf } from './connections.ts'

/** Connects an account that never changes, to be read once from the top. Needs a transaction, and returns the connection's id. */
export async function connectSnapshot(
  runtime: Runtime,
  userId: string,
  { igUserId, profile, token }: { igUserId: string; profile: Profile; token: string },
): Promise<string> {
  await lockUser(runtime, userId)
  await runtime.db.delete(igConsents).where(eq(igConsents.userId, userId))
  const grant = { token, expiresInSeconds: null, hasInsightsPermission: true, metaIds: [] }
  await activateConnection(runtime, userId, { igUserId, profile, grant })
  const [connection] = await runtime.db
    .update(igConnections)
    .set({ isSnapshot: true, firstSyncStage: 'posts', lastSyncAt: null, hasWholeHistory: false })
    .where(isCurrentOf(userId))
    .returning()
  // The creator types the follower count, so a second one may be a correction and not growth.
  await runtime.db.delete(profileSnapshots).where(eq(profileSnapshots.connectionId, connection!.id))
  return connection!.id
}
