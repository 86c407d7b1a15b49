import { dailyFollows, demographics, igConnections, postComments, posts, profileSnapshots, stories } from '@iaa/db'
import { eq, getTableColumns } from 'drizzle-orm'
import { omit } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'

const POST_EXPORT = omit(getTableColumns(posts), [
  'connectionId',
  'thumbnailUrl',
  'listedInPass',
  'attentionReadAt',
  'commentsReadAt',
  'commentsWhenRead',
])

/** Everything held about each account that the user has connected, hidden posts included, and no token. */
export async function exportInstagramData(runtime: Runtime, userId: string): Promise<object[]> {
  const exported: object[] = []
  for (const {
    id,
    igUserId,
    profile,
    status,
    isCurrent,
    createdAt,
    lastSyncAt,
    purgeAt,
    reachSplits,
  } of await runtime.db.select().from(igConnections).where(eq(igConnections.userId, userId))) {
    exported.push({
      account: { igUserId, ...profile, status, isCurrent, createdAt, lastSyncAt, purgeAt },
      posts: await runtime.db.select(POST_EXPORT).from(posts).where(eq(posts.connectionId, id)).orderBy(posts.postedAt),
      stories: await runtime.db.select().from(stories).where(eq(stories.connectionId, id)).orderBy(stories.postedAt),
      comments: await runtime.db
        .select()
        .from(postComments)
        .where(eq(postComments.connectionId, id))
        .orderBy(postComments.postedAt),
      reachSplits,
      profileSnapshots: await runtime.db
        .select()
        .from(profileSnapshots)
        .where(eq(profileSnapshots.connectionId, id))
        .orderBy(profileSnapshots.takenAt),
      dailyFollows: await runtime.db
        .select()
        .from(dailyFollows)
        .where(eq(dailyFollows.connectionId, id))
        .orderBy(dailyFollows.endsAt),
      demographics: (await runtime.db.select().from(demographics).where(eq(demographics.connectionId, id)))[0] ?? null,
    })
  }
  return exported
}
