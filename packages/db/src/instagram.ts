import type { AccountChoice, ConnectionStatus, ConsentOutcome, MediaType } from '@iaa/contracts'
import type { NotNull } from 'drizzle-orm'
import { sql } from 'drizzle-orm'
import type { PgBigInt53BuilderInitial, PgUUIDBuilderInitial } from 'drizzle-orm/pg-core'
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'

import { instant } from './columns.ts'
import { owner } from './users.ts'

/** One user's link to one Instagram account. An account that another replaced stays, not current, until its purge. */
export const igConnections = pgTable(
  'ig_connections',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    igUserId: text().notNull(),
    /** Meta's callbacks may name the account, its system user or its business. */
    metaIds: text().array().notNull(),
    isCurrent: boolean().notNull().default(true),
    profile: jsonb()
      .$type<{
        username: string
        name: string | null
        biography: string
        website: string | null
        followers: number
        follows: number
      }>()
      .notNull(),
    /** Signed by Instagram, and good for a few days. */
    avatarUrl: text(),
    /** A follower count too far from the last one to be believed until it is seen again. */
    doubtedFollowers: jsonb().$type<{ followers: number; since: number }>(),
    reachSplits: jsonb()
      .$type<{ days: number; endsAt: number; followers: number; nonFollowers: number }[]>()
      .notNull()
      .default([]),
    /** How the latest reading of each optional kind of data went. */
    extraOutcomes: jsonb()
      .$type<Partial<Record<string, 'read' | 'forbidden' | 'refused' | 'unavailable'>>>()
      .notNull()
      .default({}),
    accessTokenEnc: text(),
    tokenExpiresAt: instant(),
    hasInsightsPermission: boolean().notNull(),
    /** Made from an export in the demo. It is read once, since reading it again would make old figures look new. */
    isSnapshot: boolean().notNull().default(false),
    status: text().$type<ConnectionStatus>().notNull(),
    /** Why it is not active, or why the latest sync fell short. */
    problem: text({
      enum: ['expired', 'checkpoint', 'revoked', 'disconnected', 'throttled', 'unavailable', 'personal', 'refused'],
    }),
    createdAt: instant().notNull(),
    /** The latest consent. */
    connectedAt: instant().notNull(),
    replacedAt: instant(),
    purgeAt: instant(),

    /** Goes up whenever stored data changes, which is how every process validates its cache. */
    dataVersion: integer().notNull().default(0),
    firstSyncStage: text({ enum: ['posts', 'audience'] }).default('posts'),
    lastSyncAt: instant(),
    lastFailureAt: instant(),
    failures: integer().notNull().default(0),
    hasWholeHistory: boolean().notNull().default(false),
    /** Counts walks through the whole listing. */
    historyPass: integer().notNull().default(0),
    /** Where the walk that is under way has got to. */
    historyCursor: jsonb().$type<{ after: string | null; listed: number; hasGaps: boolean; lastId?: string }>(),

    refreshDueAt: instant().notNull(),
    readingDueAt: instant(),
    followsDueAt: instant(),
    historyDueAt: instant(),
    demographicsDueAt: instant(),
    extrasDueAt: instant(),
    /** Nothing scheduled runs before this. */
    pausedUntil: instant(),
    nextSyncAt: instant().generatedAlwaysAs(
      sql`case when status = 'active' then greatest(paused_until, least(refresh_due_at, reading_due_at, follows_due_at, history_due_at, extras_due_at)) end`,
    ),
    /** Held by the one sync that may write. */
    leaseId: uuid(),
    leaseUntil: instant(),
  },
  table => [
    unique().on(table.userId, table.igUserId),
    uniqueIndex()
      .on(table.userId)
      .where(sql`is_current`),
    index().on(table.nextSyncAt),
    index().on(table.purgeAt),
    index().using('gin', table.metaIds),
  ],
)
export type ConnectionRow = typeof igConnections.$inferSelect

function connection(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => igConnections.id, { onDelete: 'cascade' })
}

// A reel's views can pass 2^31.
function tally(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' })
}

interface Labels {
  subject?: string | null
  hook?: string | null
  isSponsored?: boolean | null
}

export const posts = pgTable(
  'posts',
  {
    connectionId: connection(),
    id: text().notNull(),
    mediaType: text().$type<MediaType>().notNull(),
    postedAt: instant().notNull(),
    caption: text(),
    permalink: text().notNull(),
    /** Signed by Instagram, and good for a few days. */
    thumbnailUrl: text(),
    likes: tally(),
    comments: tally(),
    reach: tally(),
    saves: tally(),
    shares: tally(),
    views: tally(),
    dayOne: jsonb().$type<Record<'likes' | 'comments' | 'reach' | 'saves', number | null>>(),
    watchSeconds: doublePrecision(),
    skipRate: doublePrecision(),
    follows: tally(),
    profileVisits: tally(),
    bioLinkTaps: tally(),
    /** When the five above were last asked for. */
    attentionReadAt: instant(),
    /** When its comments were last read, and how many it counted then. */
    commentsReadAt: instant(),
    commentsWhenRead: tally(),
    /** A reel that is kept off the grid, as every trial reel is. Null if Instagram has not said. */
    isOffGrid: boolean(),
    /** The creator's word on whether it is a trial reel, which no sync changes. */
    trialCorrection: boolean(),
    /** It comes from the listing of collabs, not from the account's own. */
    isCollab: boolean().notNull().default(false),
    labels: jsonb().$type<Labels>(),
    /** The creator's own labels. Each key that is present hides the one in `labels`. */
    labelCorrections: jsonb().$type<Labels>(),
    /** It dates from before the account turned professional, so its insights are never asked for again. */
    predatesInsights: boolean().notNull(),
    /** The latest history pass in which it was listed. */
    listedInPass: integer().notNull(),
    /** It has left Instagram's listing. It is kept in case it returns, since its 24-hour reading cannot be taken again. */
    isHidden: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.connectionId, table.id] }), index().on(table.connectionId, table.postedAt)],
)

export const stories = pgTable(
  'stories',
  {
    connectionId: connection(),
    id: text().notNull(),
    postedAt: instant().notNull(),
    caption: text(),
    reach: tally(),
    views: tally(),
    replies: tally(),
    shares: tally(),
    follows: tally(),
    profileVisits: tally(),
    linkTaps: tally(),
  },
  table => [primaryKey({ columns: [table.connectionId, table.id] })],
)

/** Only on recent posts, and without their authors. */
export const postComments = pgTable(
  'post_comments',
  {
    connectionId: connection(),
    postId: text().notNull(),
    id: text().notNull(),
    text: text().notNull(),
    postedAt: instant().notNull(),
    likes: tally(),
    isAnswered: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.connectionId, table.postId, table.id] })],
)

export const profileSnapshots = pgTable(
  'profile_snapshots',
  {
    connectionId: connection(),
    takenAt: instant().notNull(),
    followers: integer().notNull(),
    /** These are null in imported history. */
    follows: integer(),
    mediaCount: integer(),
    biography: text(),
  },
  table => [primaryKey({ columns: [table.connectionId, table.takenAt] })],
)

export const dailyFollows = pgTable(
  'daily_follows',
  {
    connectionId: connection(),
    endsAt: instant().notNull(),
    follows: integer().notNull(),
    unfollows: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.connectionId, table.endsAt] })],
)

export const demographics = pgTable('demographics', {
  connectionId: connection().primaryKey(),
  takenAt: instant().notNull(),
  ageGender: jsonb().$type<{ age: string; gender: string; followers: number }[]>().notNull().default([]),
  cities: jsonb().$type<{ name: string; followers: number }[]>().notNull().default([]),
  countries: jsonb().$type<{ name: string; followers: number }[]>().notNull().default([]),
})

/** A user's latest attempt to connect. */
export const igConsents = pgTable('ig_consents', {
  id: uuid().primaryKey().defaultRandom(),
  userId: owner().unique(),
  phase: text().$type<'opened' | 'returned' | 'confirming' | 'connected' | ConsentOutcome>().notNull(),
  stateHash: text().unique(),
  /** Of the one-time code that the callback hands to the app. */
  codeHash: text().unique(),
  returnUrl: text().notNull(),
  /** Meta's code until it is exchanged, then the token while the user chooses an account. */
  secretEnc: text(),
  choices: jsonb().$type<AccountChoice[]>().notNull().default([]),
  /** In real time. */
  expiresAt: instant().notNull(),
})
