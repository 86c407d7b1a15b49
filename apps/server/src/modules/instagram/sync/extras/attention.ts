import { DAY_MS } from '@iaa/analytics'
import { posts } from '@iaa/db'
import { eq, gt } from 'drizzle-orm'

import type { AttentionReader } from '../../graph/attention.ts'
import { createPostActionsReader, createWatchTimeReader } from '../../graph/attention.ts'
import { GraphFailure } from '../../graph/failure.ts'
import { insightsKeptSince, isPost, newestPosts } from '../post-store.ts'
import type { Sync } from '../session.ts'
import type { FetchedExtra } from './reading.ts'
import { readEach } from './reading.ts'

/** Each costs a call or two, so only the newest are asked about. Older ones keep what was read. */
export const POSTS_WITH_ATTENTION = 100
const LONGEST_WAIT_MS = 30 * DAY_MS

async function readAttention(sync: Sync, isForReels: boolean, read: AttentionReader): Promise<FetchedExtra> {
  const now = sync.runtime.clock.now()
  const recent = await newestPosts(
    sync,
    POSTS_WITH_ATTENTION,
    gt(posts.postedAt, insightsKeptSince(now)),
    eq(posts.predatesInsights, false),
  )
  // Figures move ever more slowly, so a post is read again when its last reading is a quarter of its age.
  const due = recent.filter(
    ({ mediaType, postedAt, attentionReadAt }) =>
      (mediaType === 'reel') === isForReels &&
      (!attentionReadAt || +now - +attentionReadAt >= Math.min((+now - +postedAt) / 4, LONGEST_WAIT_MS)),
  )
  const { results, failure } = await readEach(due, post => read(post.id))
  // Every post stays due, so all of them fill in as soon as Instagram relents.
  if (failure) return { failure }
  return {
    async write() {
      for (const [{ id }, result] of results) {
        const hasFailed = result instanceof GraphFailure
        if (hasFailed && !result.isAboutTheRequest) continue
        await sync.runtime.db
          .update(posts)
          .set({ ...(!hasFailed && result), attentionReadAt: now })
          .where(isPost(sync, id))
      }
    },
  }
}

export const readWatchTime = (sync: Sync): Promise<FetchedExtra> =>
  readAttention(sync, true, createWatchTimeReader(sync.graph))

export const readPostActions = (sync: Sync): Promise<FetchedExtra> =>
  readAttention(sync, false, createPostActionsReader(sync.graph))
