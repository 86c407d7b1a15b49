import { DAY_MS } from '@iaa/analytics'
import { posts } from '@iaa/db'
import { gt, lt } from 'drizzle-orm'

import { GraphFailure, orFailure } from '../graph/failure.ts'
import { createPostReader, hidePosts, MOST_POSTS, PAGE_SIZE, storePosts } from './post-store.ts'
import { announcePosts, later, REFRESH_EVERY_MS } from './schedule.ts'
import type { Changes, Sync } from './session.ts'

const WALK_EVERY_MS = 7 * DAY_MS
const FROM_THE_TOP = { after: null, listed: 0, hasGaps: false }

export function walkCompleted(now: Date, hasGaps: boolean): Changes {
  return { hasWholeHistory: true, historyCursor: null, historyDueAt: later(now, hasGaps ? DAY_MS : WALK_EVERY_MS) }
}

/** Reads one page of the walk through the whole listing. The cursor is saved with the page, so a walk resumes after a crash. */
export async function walkHistory(sync: Sync): Promise<void> {
  const { runtime } = sync
  if (!sync.connection.historyCursor)
    await sync.save({ historyCursor: FROM_THE_TOP, historyPass: sync.connection.historyPass + 1 })
  const { historyCursor, historyPass, hasInsightsPermission, hasWholeHistory, userId } = sync.connection
  const cursor = historyCursor!

  const page = await orFailure(
    createPostReader(sync, { skipsInsights: !hasInsightsPermission }).readPage(cursor.after, PAGE_SIZE, cursor.lastId),
  )
  if (page instanceof GraphFailure) {
    if (page.kind !== 'refused') throw page
    // Most likely the cursor has gone stale. That is no reason to hold up the refreshes.
    return sync.finish({ historyCursor: null, historyDueAt: later(runtime.clock.now(), REFRESH_EVERY_MS) })
  }
  const write = (): Promise<void> => storePosts(sync, page, { renewsLinks: true })
  if (page.interruption) {
    await sync.save({}, write)
    throw page.interruption
  }

  // An empty page counts too, so that no listing is endless.
  const listed = cursor.listed + (page.posts.length + page.unreadableIds.length || (page.next ? PAGE_SIZE : 0))
  const hasGaps = cursor.hasGaps || page.hasGaps
  const isComplete = !page.next || listed >= MOST_POSTS
  const { id: lastId, postedAt: oldest } = page.posts.at(-1) ?? {}
  // Posts beyond the listing's limit, or its repeats, may still exist though Instagram does not show them.
  const isWholeListing = listed < MOST_POSTS && !page.isCutShort
  // Each time that an open app is told, the whole account is loaded again.
  const hasDoubled = Math.floor(Math.log2(listed)) > Math.floor(Math.log2(cursor.listed))
  await sync.finish(
    isComplete
      ? walkCompleted(runtime.clock.now(), hasGaps)
      : { historyCursor: { after: page.next, listed, hasGaps, lastId } },
    async () => {
      await write()
      if (isComplete && listed > 0 && (isWholeListing || oldest))
        await hidePosts(
          sync,
          { isCollab: false },
          lt(posts.listedInPass, historyPass),
          isWholeListing ? undefined : gt(posts.postedAt, oldest!),
        )
      if (isComplete) await announcePosts(runtime, userId)
      if (!hasWholeHistory && (isComplete || hasDoubled))
        runtime.realtime.changed(userId, 'instagram', ...(isComplete ? ['home' as const] : []))
    },
  )
}
