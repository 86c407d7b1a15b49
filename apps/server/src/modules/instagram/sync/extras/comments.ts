import { DAY_MS } from '@iaa/analytics'
import { postComments, posts } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, gt, isNotNull, notInArray } from 'drizzle-orm'

import { readComments } from '../../graph/comments.ts'
import { GraphFailure } from '../../graph/failure.ts'
import { isPost, newestPosts } from '../post-store.ts'
import { DAILY_MS, later } from '../schedule.ts'
import type { Sync } from '../session.ts'
import type { FetchedExtra } from './reading.ts'
import { readEach } from './reading.ts'

const MOST_POSTS = 40
const OLDEST_POST_MS = 90 * DAY_MS

async function removeComments({ runtime, connection }: Sync, condition: SQL): Promise<void> {
  await runtime.db.delete(postComments).where(and(eq(postComments.connectionId, connection.id), condition))
}

/** A post's comments are replaced whole, and dropped once they are no longer checked, so none outlives its deletion. */
export async function readRecentComments(sync: Sync): Promise<FetchedExtra> {
  const { runtime, graph, connection } = sync
  const now = runtime.clock.now()
  const recent = (await newestPosts(sync, MOST_POSTS, gt(posts.postedAt, later(now, -OLDEST_POST_MS)))).filter(
    post => post.comments !== 0,
  )
  const due = recent.filter(
    ({ comments, commentsWhenRead, commentsReadAt }) =>
      !commentsReadAt || comments !== commentsWhenRead || later(commentsReadAt, DAILY_MS) <= now,
  )
  const { results, failure } = await readEach(due, post => readComments(graph, post.id, connection.profile.username))
  const checkedIds = failure?.kind === 'forbidden' ? [] : recent.map(post => post.id)
  return {
    failure,
    async write() {
      for (const [{ id, comments }, result] of results) {
        const hasFailed = result instanceof GraphFailure
        if (hasFailed && !result.isAboutTheRequest) continue
        await removeComments(sync, eq(postComments.postId, id))
        if (hasFailed) continue
        if (result.length > 0)
          await runtime.db
            .insert(postComments)
            .values(result.map(comment => ({ ...comment, connectionId: connection.id, postId: id })))
        await runtime.db.update(posts).set({ commentsReadAt: now, commentsWhenRead: comments }).where(isPost(sync, id))
      }
      await removeComments(sync, notInArray(postComments.postId, checkedIds))
      await runtime.db
        .update(posts)
        .set({ commentsReadAt: null })
        .where(
          and(eq(posts.connectionId, connection.id), isNotNull(posts.commentsReadAt), notInArray(posts.id, checkedIds)),
        )
    },
  }
}
