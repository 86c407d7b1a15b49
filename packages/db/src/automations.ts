import type { AutomationDelivery, AutomationKind, RunCause, RunProblem, RunStatus, Trigger } from '@iaa/contracts'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { instant, position, storedResult } from './columns.ts'
import { instagramAccount } from './ownership.ts'
import { owner } from './users.ts'

/** One moment of a schedule, in epoch milliseconds, with the local date (YYYY-MM-DD) that it belongs to. */
export interface Occurrence {
  at: number
  day: string
  timeZone: string
}

/** What a threshold remembers between looks. */
export interface Watch {
  /** The Instagram account that was looked at. Another one starts afresh. */
  username: string
  /** When the newest post that it has measured went out, for a threshold on the latest post. */
  postedAt: number | null
  /** Null once the threshold is edited, until it has taken a first look. */
  isArmed: boolean | null
  firedAt: number | null
  /** For a post taking off: the latest posts that have had their turn. */
  spentPostIds?: string[]
}

export interface LastCheck {
  at: number
  finding: string
  connectionId: string
  /** Growth tracking: when the count that it saw was taken, and a threshold that would fire less. */
  countedAt?: number
  betterThreshold?: number | null
}

/** Something that a run said, and how big it was then. */
export interface ToldTopic {
  key: string
  level?: number
}

/** What a built-in's run leaves for the next. */
export interface RunMemo {
  at: number
  topics: ToldTopic[]
  hook?: string
  /** When the follower count that it reported was taken. */
  countedAt?: number
}

export interface PostCounts {
  takenAt: number
  engagement: number | null
  reach: number | null
}

/** By post id, oldest first. */
export type PostLog = Record<string, PostCounts[]>

export const postLogs = pgTable('post_logs', {
  connectionId: instagramAccount().primaryKey(),
  log: jsonb().$type<PostLog>().notNull(),
})

export const automations = pgTable(
  'automations',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position(),
    userId: owner(),
    kind: text().$type<AutomationKind>().notNull(),
    name: text().notNull(),
    /** Empty for a built-in. */
    instructions: text().notNull().default(''),
    trigger: jsonb().$type<Trigger>().notNull(),
    /** Growth tracking's, in followers. */
    threshold: integer(),
    delivery: text().$type<AutomationDelivery>().notNull().default('both'),
    isEnabled: boolean().notNull().default(true),
    /** Null while nothing is scheduled: it is off, locked, waiting for a connection, or not on a clock. */
    nextRunAt: instant(),
    /** The zone that `nextRunAt` was worked out in. */
    timeZone: text().notNull(),
    lastOccurrence: jsonb().$type<Occurrence>(),
    watch: jsonb().$type<Watch>(),
    lastCheck: jsonb().$type<LastCheck>(),
  },
  table => [
    index().on(table.userId, table.position),
    index().on(table.nextRunAt),
    uniqueIndex()
      .on(table.userId, table.kind)
      .where(sql`kind <> 'custom'`),
  ],
)
export type AutomationRow = typeof automations.$inferSelect

export const automationRuns = pgTable(
  'automation_runs',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position(),
    userId: owner(),
    connectionId: instagramAccount(),
    /** A run outlives its automation, so that history always accounts for the quota. */
    automationId: uuid().references(() => automations.id, { onDelete: 'set null' }),
    kind: text().$type<AutomationKind>().notNull(),
    name: text().notNull(),
    /** Names what it runs for, so that the same occasion never makes a second run. */
    occasion: text().notNull(),
    cause: text().$type<RunCause>().notNull(),
    /** The post that set it off. */
    postId: text(),
    /** For growth tracking: when the count that it compares with was taken. */
    countsFrom: instant(),
    status: text().$type<RunStatus>().notNull().default('queued'),
    problem: text().$type<RunProblem>(),
    /** The output's headline, or the problem in the creator's words. */
    summary: text(),
    output: storedResult(),
    memo: jsonb().$type<RunMemo>(),
    countsToQuota: boolean().notNull().default(false),
    /** For a run skipped for lack of quota: the usage period, and the limit that it met. */
    quotaPeriod: text(),
    quotaLimit: integer(),
    dueAt: instant().notNull(),
    startedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    unique().on(table.automationId, table.occasion),
    index().on(table.userId, table.position),
    index().on(table.connectionId),
    index().on(table.userId, table.kind, table.position),
    index()
      .on(table.userId, table.quotaPeriod)
      .where(sql`quota_period is not null`),
  ],
)
export type AutomationRunRow = typeof automationRuns.$inferSelect

/** The model's words for a briefing's idea, and the prompt that they answer. */
export interface KeptWording {
  promptHash: string
  title: string
  hook: string
}

/** The slow parts of an account's next briefing, done early because many are due together. */
export const preparedBriefings = pgTable('prepared_briefings', {
  connectionId: instagramAccount().primaryKey(),
  dueAt: instant().notNull(),
  /** When the sync for it began. Null until that has succeeded. */
  readAt: instant(),
  wording: jsonb().$type<KeptWording>(),
})
