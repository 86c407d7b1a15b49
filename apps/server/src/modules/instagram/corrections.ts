import type { Post, PostLabels } from '@iaa/analytics'
import { posts } from '@iaa/db'
import { and, eq, sql } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { changeStoredAccount } from './stored-account.ts'

/** Records the creator's word on a post, which no sync and no model changes. What is left out stays as it is. */
export function correctPost(
  runtime: Runtime,
  userId: string,
  postId: string,
  { isTrial, labels }: { isTrial?: boolean; labels: Partial<PostLabels> },
): Promise<void> {
  const correct = (post: Post): Post =>
    post.id === postId ? { ...post, isTrial: isTrial ?? post.isTrial, labels: { ...post.labels, ...labels } } : post
  return changeStoredAccount(
    runtime,
    userId,
    async connection => {
      await runtime.db
        .update(posts)
        .set({
          trialCorrection: isTrial,
          labelCorrections: sql`coalesce(${posts.labelCorrections}, '{}') || ${JSON.stringify(labels)}::text::jsonb`,
        })
        .where(and(eq(posts.connectionId, connection.id), eq(posts.id, postId)))
    },
    account => ({ ...account, posts: account.posts.map(correct) }),
  )
}
