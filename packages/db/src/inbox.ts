import type { InboxKind, Result } from '@iaa/contracts'
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'

import { instant, position } from './columns.ts'
import { owner } from './users.ts'

export const inboxItems = pgTable('inbox_items', {
  id: uuid().primaryKey().defaultRandom(),
  position: position(),
  userId: owner(),
  /** Names the occasion, such as a run or an expiry, so that it is written once. */
  occasion: text().notNull(),
  kind: text().$type<InboxKind>().notNull(),
  title: text().notNull(),
  body: jsonb().$type<Result>().notNull(),
  isRead: boolean().notNull().default(false),
  createdAt: instant().notNull(),
}, table => [unique().on(table.userId, table.occasion), index().on(table.userId, table.position)])
