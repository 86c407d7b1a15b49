import type { ChatMessage } from '@iaa/contracts'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, json, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'

import { instant, position, storedResult } from './columns.ts'
import { instagramAccount } from './ownership.ts'
import { owner } from './users.ts'

export const chatThreads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Renewed by each message, so that the list runs by latest activity. */
    position: position(),
    userId: owner(),
    connectionId: instagramAccount(),
    /** Null until the thread has a message. */
    title: text(),
    /** What the question reader needs for a follow-up such as "and the least?". */
    context: jsonb(),
    updatedAt: instant().notNull(),
  },
  table => [
    index().on(table.userId, table.position),
    index().on(table.connectionId),
    index()
      .on(table.updatedAt)
      .where(sql`${table.title} is null`),
  ],
)
export type ThreadRow = typeof chatThreads.$inferSelect

/** A model's call to a tool that only reads the account. */
export interface LookUp {
  name: string
  input: unknown
}

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position(),
    userId: owner(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    /** Shared by a question and its reply, and the key of their credit. Null for the result that a thread is about. */
    requestId: uuid(),
    role: text().$type<ChatMessage['role']>().notNull(),
    status: text().$type<ChatMessage['status']>().notNull(),
    text: text().notNull(),
    result: storedResult(),
    /** What a model's reply looked up, for the replies that follow it. */
    lookUps: json().$type<LookUp[]>(),
    failure: text(),
    tokens: integer().notNull().default(0),
    nextDelta: integer().notNull().default(0),
    /** Raised by Retry, so that an earlier attempt that is still running can no longer write. */
    attempt: integer().notNull().default(0),
    isStopped: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    unique().on(table.userId, table.requestId, table.role),
    index().on(table.threadId, table.position),
    index()
      .on(table.status)
      .where(sql`${table.status} = 'sending'`),
  ],
)
export type MessageRow = typeof chatMessages.$inferSelect

/** The text of a reply that is being written, so that a delta adds a row and does not rewrite the whole. */
export const chatDeltas = pgTable(
  'chat_deltas',
  {
    messageId: uuid()
      .notNull()
      .references(() => chatMessages.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    text: text().notNull(),
  },
  table => [primaryKey({ columns: [table.messageId, table.index] })],
)
