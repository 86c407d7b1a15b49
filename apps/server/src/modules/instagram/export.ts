import { dailyFollows, demographics, igConnections, postComments, posts, profileSnapshots, stories } from '@iaa/db'
import { eq } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import { omit, pick } from 'es-toolkit'

import { readInBatches } from '../../database/batches.ts'
import type { Runtime } from '../../runtime.ts'

const BOOKKEEPING = [
  'connectionId',
  'thumbnailUrl',
  'listedInPass',
  'attentionReadAt',
  'commentsReadAt',
  'commentsWhenRead',
]

/** Everything held about each account that the user has connected, hidden posts included, and no token. */
export async function* exportInstagramData(runtime: Runtime, userId: string): AsyncGenerator<object> {
  for (const connection of await runtime.db.select().from(igConnections).where(eq(igConnections.userId, userId))) {
    const { id, igUserId, profile, reachSplits } = connection
    const rowsOf = (table: PgTable & { connectionId: PgColumn }, ...order: PgColumn[]): AsyncIterable<object> =>
      readInBatches(runtime, table, { where: eq(table.connectionId, id), order, toItem: row => omit(row, BOOKKEEPING) })
    yield {
      // The key by which notes name their account.
      connectionId: id,
      account: {
        igUserId,
        ...profile,
        ...pick(connection, ['status', 'isCurrent', 'createdAt', 'lastSyncAt', 'purgeAt']),
      },
      posts: rowsOf(posts, posts.postedAt, posts.id),
      stories: rowsOf(stories, stories.id),
      comments: rowsOf(postComments, postComments.postId, postComments.id),
      reachSplits,
      profileSnapshots: rowsOf(profileSnapshots, profileSnapshots.takenAt),
      dailyFollows: rowsOf(dailyFollows, dailyFollows.endsAt),
      demographics: (await runtime.db.select().from(demographics).where(eq(demographics.connectionId, id)))[0] ?? null,
    }
  }
}
