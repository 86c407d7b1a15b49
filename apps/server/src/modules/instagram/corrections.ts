import { posts } from '@iaa/db'
import { and, eq } from 'drizzle-orm'

import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { changeStoredAccount } from './stored-account.ts'

/** Records the creator's word on whether a reel is a trial. Null goes back to Instagram's hint. */
export function correctTrial(runtime: Runtime, userId: string, reelId: string, isTrial: boolean | null): Promise<void> {
  return changeStoredAccount(runtime, userId, async connection => {
    const corrected = await runtime.db
      .update(posts)
      .set({ trialCorrection: isTrial })
      .where(and(eq(posts.connectionId, connection.id), eq(posts.id, reelId), eq(posts.mediaType, 'reel')))
      .returning({ id: posts.id })
    if (corrected.length === 0) throw notFound('reel')
  })
}
