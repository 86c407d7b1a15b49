import type { Account, StoredAccount, StoredPost } from '@iaa/analytics'
import { AUDIENCE_MINIMUM, prepareAccount } from '@iaa/analytics'
import type { ConnectionRow, UserRow } from '@iaa/db'
import { dailyFollows, demographics, igConnections, postComments, posts, profileSnapshots, stories } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { sql } from 'drizzle-orm'
import { chunk, sumBy } from 'es-toolkit'
import { LRUCache } from 'lru-cache'

import { prepareQuery } from '../../database/prepared.ts'
import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { perRuntime } from '../../runtime.ts'
import { connectionStatus, isCurrentOf } from './connections.ts'
import type { LabelSources } from './post-labels.ts'
import { applyLabels } from './post-labels.ts'
import { explainMissing } from './why-missing.ts'

type Reader = Pick<UserRow, 'id' | 'timeZone'>

/** `connectionId` is the key of every row that is made from it. */
export type CurrentAccount = Account & { connectionId: string }

/** Its posts have no `labels` yet. */
type AccountRow = Omit<StoredAccount, 'posts'> & { posts: (StoredPost & LabelSources)[] }

const CACHE_BYTES = 96 * 1024 * 1024

const STORIES_LOADED = 300

function approximateBytes({ posts, followerHistory, stories, recentComments }: Account): number {
  return (
    4000 +
    followerHistory.length * 60 +
    stories.length * 300 +
    sumBy(recentComments, comment => 200 + comment.text.length * 2) +
    sumBy(posts, post => 650 + post.foldedCaption.length * 4)
  )
}

const cache = perRuntime(
  () =>
    new LRUCache<string, { dataVersion: number; account: CurrentAccount }>({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ account }) => approximateBytes(account),
    }),
)

function cachedAt(
  runtime: Runtime,
  userId: string,
  { id, dataVersion }: Pick<ConnectionRow, 'id' | 'dataVersion'>,
): CurrentAccount | undefined {
  const entry = cache(runtime).get(userId)
  return entry?.dataVersion === dataVersion && entry.account.connectionId === id ? entry.account : undefined
}

const milliseconds = (column: string): SQL => sql.raw(`round(date_part('epoch', ${column}) * 1000)::bigint`)

const listOf = (query: SQL): SQL => sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`

const POSTS = listOf(sql`
  select id, media_type as "mediaType", ${milliseconds('posted_at')} as "postedAt", caption, permalink,
    likes, comments, reach, saves, shares, views, day_one as "dayOne", watch_seconds as "watchSeconds",
    skip_rate as "skipRate", follows, profile_visits as "profileVisits", bio_link_taps as "bioLinkTaps",
    coalesce(trial_correction, is_off_grid, false) as "isTrial", is_collab as "isCollab",
    labels as "byModel", label_corrections as "byCreator"
  from ${posts} where connection_id = c.id and not is_hidden order by posted_at desc, id desc`)

const STORIES = listOf(sql`
  select id, ${milliseconds('posted_at')} as "postedAt", caption, reach, views, replies, shares, follows,
    profile_visits as "profileVisits", link_taps as "linkTaps"
  from ${stories} where connection_id = c.id order by posted_at desc limit ${STORIES_LOADED}`)

const COMMENTS = listOf(sql`
  select said.id, post_id as "postId", text, ${milliseconds('said.posted_at')} as "postedAt", said.likes,
    is_answered as "isAnswered"
  from ${postComments} said join ${posts} post on post.connection_id = c.id and post.id = post_id and not is_hidden
  where said.connection_id = c.id order by said.posted_at desc, said.id`)

const FOLLOWER_HISTORY = listOf(sql`
  select ${milliseconds('taken_at')} as "takenAt", followers
  from ${profileSnapshots} where connection_id = c.id order by taken_at`)

const DAILY_FOLLOWS = listOf(sql`
  select ${milliseconds('ends_at')} as "endsAt", follows, unfollows
  from ${dailyFollows} where connection_id = c.id order by ends_at`)

/** One statement, so that it sees one moment of the account even while a sync is writing. */
async function readStoredAccount(runtime: Runtime, connectionId: string): Promise<AccountRow | undefined> {
  const { rows } = await runtime.db.execute<Omit<AccountRow, 'whyMissing'> & Pick<ConnectionRow, 'extraOutcomes'>>(sql`
    select c.profile, ${milliseconds('c.last_sync_at')}::float8 as "syncedAt",
      c.has_whole_history as "hasWholeHistory", c.has_insights_permission as "hasInsightsPermission",
      c.is_snapshot as "isSnapshot", c.reach_splits as "reachSplits", c.extra_outcomes as "extraOutcomes",
      ${POSTS} as posts, ${STORIES} as stories, ${COMMENTS} as "recentComments",
      ${FOLLOWER_HISTORY} as "followerHistory", ${DAILY_FOLLOWS} as "dailyFollows",
      (select json_build_object('ageGender', age_gender, 'cities', cities, 'countries', countries) from ${demographics}
        where connection_id = c.id and (c.profile->>'followers')::int >= ${AUDIENCE_MINIMUM}) as demographics
    from ${igConnections} c where c.id = ${connectionId}`)
  if (!rows[0]) return
  const { extraOutcomes, ...account } = rows[0]
  return { ...account, whyMissing: explainMissing(account, extraOutcomes) }
}

const currentVersion = prepareQuery(
  'current_version',
  { id: igConnections.id, dataVersion: igConnections.dataVersion },
  () => sql`
    select id, data_version from ${igConnections}
    where user_id = ${sql.placeholder('userId')} and is_current and last_sync_at is not null`,
)

/** The user's account, ready for questions, or null until one has synced. It is shared between requests: never change it. */
export async function loadAccount(runtime: Runtime, user: Reader): Promise<CurrentAccount | null> {
  const [current] = await currentVersion(runtime.db, { userId: user.id })
  const cached = current && cachedAt(runtime, user.id, current)
  if (cached?.timeZone === user.timeZone) return cached

  cache(runtime).delete(user.id)
  const stored = current && (await readStoredAccount(runtime, current.id))
  if (!stored) return null
  const account = { ...prepareAccount(stored, user.timeZone), connectionId: current.id }
  applyLabels(account, new Map(stored.posts.map(post => [post.id, post])))
  cache(runtime).set(user.id, { dataVersion: current.dataVersion, account })
  return account
}

export function notConnected(message = 'Connect your Instagram account first.'): Refusal {
  return new Refusal(409, 'not_connected', message)
}

export async function requireAccount(runtime: Runtime, user: Reader): Promise<CurrentAccount> {
  const account = await loadAccount(runtime, user)
  if (account) return account
  throw (await connectionStatus(runtime, user.id)) === 'active'
    ? new Refusal(409, 'syncing', 'Syncing, check back in a minute.')
    : notConnected()
}

/**
 * Changes the user's stored account outside a sync, in one transaction, and has every process load it afresh.
 * With `mirror`, which makes the same change in a copy of the loaded account, this process need not.
 */
export function changeStoredAccount(
  runtime: Runtime,
  userId: string,
  change: (connection: ConnectionRow) => Promise<void>,
  mirror?: (account: CurrentAccount) => CurrentAccount,
): Promise<void> {
  return runtime.transaction(async () => {
    const [connection] = await runtime.db
      .update(igConnections)
      .set({ dataVersion: sql`${igConnections.dataVersion} + 1` })
      .where(isCurrentOf(userId))
      .returning()
    if (!connection) throw notConnected()
    await change(connection)
    const { id, dataVersion } = connection
    const before = cachedAt(runtime, userId, { id, dataVersion: dataVersion - 1 })
    if (mirror && before)
      runtime.afterCommit(() => cache(runtime).set(userId, { dataVersion, account: mirror(before) }))
    runtime.realtime.changed(userId, 'instagram', 'home')
  })
}

/** Adds follower totals from before the account was connected. Snapshots that syncs took are never replaced. */
export function importFollowerHistory(
  runtime: Runtime,
  userId: string,
  history: { takenAt: string | Date; followers: number }[],
): Promise<void> {
  return changeStoredAccount(runtime, userId, async connection => {
    const earlier = history
      .map(({ takenAt, followers }) => ({ connectionId: connection.id, takenAt: new Date(takenAt), followers }))
      .filter(row => row.takenAt < connection.createdAt)
    for (const rows of chunk(earlier, 5000))
      await runtime.db.insert(profileSnapshots).values(rows).onConflictDoNothing()
  })
}
