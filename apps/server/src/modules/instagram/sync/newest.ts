import { igConnections, posts } from '@iaa/db'
import { gt, notInArray, sql } from 'drizzle-orm'
import { minBy } from 'es-toolkit'

import type { PostPage } from '../graph/post-reader.ts'
import { readProfile } from '../graph/profile.ts'
import { weighProfile } from './follower-count.ts'
import {
  createPostReader,
  hidePosts,
  MOST_POSTS,
  PAGE_SIZE,
  readingTimeOf,
  storeDayOneReadings,
  storePosts,
} from './post-store.ts'
import { later } from './schedule.ts'
import type { Changes, Sync } from './session.ts'

export interface Depth {
  /** At least this many of the newest posts, and every post younger than `ageMs`. */
  posts: number
  ageMs: number
  readsProfile: boolean
  /** Also renews picture links, and finds out whether insights have been allowed since. */
  isThorough: boolean
}

/** What is left to save after the last page, so that the caller can save it together with changes of its own. */
export interface Unsaved {
  changes: Changes
  write: () => Promise<void>
  lastPage: PostPage
  /** How many posts were listed in all. */
  listed: number
}

/** Reads the profile and the newest posts. Pages are kept as they come, but a missing post is hidden only once the whole stretch has been read. */
export async function readNewest(sync: Sync, depth: Depth): Promise<Unsaved> {
  const {
    runtime,
    graph,
    connection: { igUserId, hasInsightsPermission, firstSyncStage },
  } = sync
  const reader = createPostReader(sync, { skipsInsights: !hasInsightsPermission && !depth.isThorough })
  const reading = depth.readsProfile ? await readProfile(graph, igUserId) : undefined
  const listedIds: string[] = []
  const readingTimes: Date[] = []

  for (let previous: PostPage | undefined; ;) {
    const page: PostPage = await reader.readPage(
      previous?.next ?? null,
      Math.min(depth.posts, PAGE_SIZE),
      previous?.posts.at(-1)?.id,
    )
    const now = runtime.clock.now()
    const oldest = page.posts.at(-1)?.postedAt
    listedIds.push(...page.posts.map(post => post.id), ...page.unreadableIds)
    readingTimes.push(...page.posts.map(readingTimeOf).filter(time => time > now))

    const profile = !previous && reading ? await weighProfile(sync, reading, now) : undefined
    const changes: Changes = {
      hasInsightsPermission: reader.hasInsightsPermission,
      ...(profile && { ...profile.changes, lastSyncAt: firstSyncStage ? null : now }),
    }
    const write = async (): Promise<void> => {
      await profile?.write()
      await storePosts(sync, page, { renewsLinks: depth.isThorough })
      await storeDayOneReadings(sync, page.posts, now)
    }
    const isDeepEnough =
      !page.next ||
      !oldest ||
      listedIds.length >= MOST_POSTS ||
      (listedIds.length >= depth.posts && later(oldest, depth.ageMs) <= now)
    if (isDeepEnough || page.interruption) {
      const isWholeListing = !page.next && !page.isCutShort && listedIds.length < MOST_POSTS
      // An empty listing proves nothing while the profile still counts posts.
      const isConclusive =
        isDeepEnough &&
        (oldest !== undefined || (isWholeListing && (listedIds.length > 0 || reading?.mediaCount === 0)))
      const nextReading = minBy(readingTimes, Number) ?? null
      return {
        lastPage: page,
        listed: listedIds.length,
        // A shallow read may not have reached the post whose reading is next.
        changes: {
          ...changes,
          readingDueAt:
            isDeepEnough && depth.ageMs > 0
              ? nextReading
              : sql`least(${igConnections.readingDueAt}, ${nextReading?.toISOString() ?? null})`,
        },
        async write() {
          await write()
          if (isConclusive)
            await hidePosts(
              sync,
              { isCollab: false },
              notInArray(posts.id, listedIds),
              isWholeListing || !oldest ? undefined : gt(posts.postedAt, oldest),
            )
        },
      }
    }
    await sync.save(changes, write)
    previous = page
  }
}

/** Saves the end of a read. If its insights were cut short the posts are kept, and the sync then fails, to be tried again. */
export async function finishNewest(
  sync: Sync,
  { changes, write, lastPage: { interruption } }: Unsaved,
  announce?: () => Promise<void>,
): Promise<void> {
  if (interruption) {
    await sync.save(changes, write)
    throw interruption
  }
  await sync.finish(changes, async () => {
    await write()
    await announce?.()
  })
}
