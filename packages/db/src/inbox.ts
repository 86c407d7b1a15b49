import type { InboxKind, PushDevice } from '@iaa/contracts'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'

import { instant, position, storedResult } from './columns.ts'
import { instagramAccount } from './ownership.ts'
import { owner, sessions } from './users.ts'

export const inboxItems = pgTable(
  'inbox_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position(),
    userId: owner(),
    connectionId: instagramAccount(),
    /** Names the occasion, such as a run or an expiry, so that it is written once. */
    occasion: text().notNull(),
    runId: uuid(),
    kind: text().$type<InboxKind>().notNull(),
    title: text().notNull(),
    preview: text().notNull(),
    body: storedResult().notNull(),
    /** False for a push-only item, unless its push fails. */
    isListed: boolean().notNull().default(true),
    isRead: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    unique().on(table.userId, table.occasion),
    index().on(table.userId, table.position),
    index().on(table.connectionId),
    index('inbox_items_unread')
      .on(table.userId)
      .where(sql`is_listed and not is_read`),
    index('inbox_items_unlisted')
      .on(table.createdAt)
      .where(sql`not is_listed`),
  ],
)
export type InboxRow = typeof inboxItems.$inferSelect

/** One token for each signed-in device. It hangs on the session, so signing out removes it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: text().$type<PushDevice['platform']>().notNull(),
    userId: owner(),
    sessionId: uuid()
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  table => [index().on(table.userId)],
)
