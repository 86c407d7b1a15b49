import { DAY_MS, HOUR_MS } from '@iaa/analytics'
import { posts } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm'

import type { ListedPost, Listing } from '../graph/media.ts'
import { PostReader } from '../graph/post-reader.ts'
import { dayOneReadQueue } from '../queues.ts'
import { later } from './schedule.ts'
import type { Sync } from './session.ts'

/** Instagram lists no more than this. */
export const MOST_POSTS = 10_000
export const PAGE_SIZE = 50

/** After this age a post's counts would no longer pass for its 24-hour reading. */
export const LATEST_READING_MS = DAY_MS + 6 * HOUR_MS

/** Instagram keeps insights for two years. Around then they start to shrink, and it goes on serving what is left. */
export function insightsKeptSince(now: Date): Date {
  return later(now, -700 * DAY_MS)
}

export function isPost({ connection }: Sync, postId: string): SQL {
  return and(eq(posts.connectionId, connection.id), eq(posts.id, postId))!
}

/** The account's own listed posts. */
export function newestPosts(
  { runtime, connection }: Sync,
  limit: number,
  ...conditions: SQL[]
): Promise<(typeof posts.$inferSelect)[]> {
  return runtime.db
    .select()
    .from(posts)
    .where(
      and(eq(posts.connectionId, connection.id), eq(posts.isHidden, false), eq(posts.isCollab, false), ...conditions),
    )
    .orderBy(desc(posts.postedAt))
    .limit(limit)
}

export function createPostReader(
  { runtime, connection, graph }: Sync,
  options: { skipsInsights: boolean },
): PostReader {
  return new PostReader(
    {
      graph,
      igUserId: connection.igUserId,
      insightsSince: insightsKeptSince(runtime.clock.now()),
      async findPredating(postIds) {
        const found = await runtime.db
          .select({ id: posts.id })
          .from(posts)
          .where(and(eq(posts.connectionId, connection.id), inArray(posts.id, postIds), posts.predatesInsights))
        return new Set(found.map(post => post.id))
      },
    },
    options,
  )
}

const WATCHED = 'listed_in_pass caption likes comments reach saves shares views predates_insights is_off_grid is_collab'

function watchedColumns(row: 'stored' | 'excluded'): SQL {
  return sql.raw(`(${WATCHED.split(' ').map(column => `${row}.${column}`)})`)
}

/**
 * An insight that this reading lacks keeps its last known value, while a like count that has been hidden becomes unknown.
 * Picture links differ in every reply, so with `renewsLinks` off a post is only written if something else changed.
 * A post that is in the account's own listing is never made a collab.
 */
export async function storePosts(
  { runtime, connection }: Sync,
  listing: Listing,
  { renewsLinks, isCollab = false }: { renewsLinks: boolean; isCollab?: boolean },
): Promise<void> {
  if (listing.unreadableIds.length > 0)
    await runtime.db
      .update(posts)
      .set({ listedInPass: connection.historyPass })
      .where(and(eq(posts.connectionId, connection.id), inArray(posts.id, listing.unreadableIds)))
  if (listing.posts.length === 0) return
  const rows = JSON.stringify(listing.posts.map(({ insights, ...post }) => ({ ...post, ...insights })))
  await runtime.db.execute(sql`
    insert into ${posts} as stored (
      connection_id, listed_in_pass, is_collab, id, media_type, posted_at, caption, permalink, thumbnail_url,
      likes, comments, reach, saves, shares, views, predates_insights, is_off_grid)
    select ${connection.id}, ${connection.historyPass}, ${isCollab}, *
    from json_to_recordset(${rows}::text::json) as listed (
      id text, "mediaType" text, "postedAt" timestamptz, caption text, permalink text, "thumbnailUrl" text,
      likes bigint, comments bigint, reach bigint, saves bigint, shares bigint, views bigint,
      "predatesInsights" boolean, "isOffGrid" boolean)
    on conflict (connection_id, id) do update set
      listed_in_pass = excluded.listed_in_pass, is_hidden = false, is_collab = excluded.is_collab,
      media_type = excluded.media_type, posted_at = excluded.posted_at, caption = excluded.caption,
      permalink = excluded.permalink, thumbnail_url = excluded.thumbnail_url,
      likes = excluded.likes, comments = excluded.comments,
      reach = coalesce(excluded.reach, stored.reach), saves = coalesce(excluded.saves, stored.saves),
      shares = coalesce(excluded.shares, stored.shares), views = coalesce(excluded.views, stored.views),
      is_off_grid = coalesce(excluded.is_off_grid, stored.is_off_grid),
      predates_insights = stored.predates_insights or excluded.predates_insights
    where (stored.is_collab or not excluded.is_collab)
      and (${renewsLinks} or stored.is_hidden or ${watchedColumns('stored')} is distinct from ${watchedColumns('excluded')})`)
}

/** Collabs have a listing of their own, so the absence of a post from one says nothing about the other. */
export async function hidePosts(
  { runtime, connection }: Sync,
  { isCollab }: { isCollab: boolean },
  ...conditions: (SQL | undefined)[]
): Promise<void> {
  await runtime.db
    .update(posts)
    .set({ isHidden: true })
    .where(
      and(
        eq(posts.connectionId, connection.id),
        eq(posts.isHidden, false),
        eq(posts.isCollab, isCollab),
        ...conditions,
      ),
    )
}

export const readingTimeOf = (post: ListedPost): Date => later(post.postedAt, DAY_MS)

/** Keeps the counts of posts that have just turned 24 hours old, unless they were older than that at connection. */
export async function storeDayOneReadings(
  { runtime, connection }: Sync,
  listed: ListedPost[],
  now: Date,
): Promise<void> {
  const due = listed.filter(
    post =>
      readingTimeOf(post) >= connection.connectedAt &&
      readingTimeOf(post) <= now &&
      now <= later(post.postedAt, LATEST_READING_MS),
  )
  for (const { id, likes, comments, insights } of due) {
    const taken = await runtime.db
      .update(posts)
      .set({ dayOne: { likes, comments, reach: insights?.reach ?? null, saves: insights?.saves ?? null } })
      .where(and(eq(posts.connectionId, connection.id), eq(posts.id, id), isNull(posts.dayOne)))
      .returning({ id: posts.id })
    await runtime.jobs.send(
      dayOneReadQueue,
      ...taken.map(post => ({ data: { userId: connection.userId, postId: post.id } })),
    )
  }
}
