import type { NoteDetail } from '@iaa/contracts'
import { sql } from 'drizzle-orm'
import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant, position } from './columns.ts'
import { instagramAccount } from './ownership.ts'
import { owner } from './users.ts'

/** What a creator has said about themselves. */
export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position(),
    userId: owner(),
    connectionId: instagramAccount().notNull(),
    text: text().notNull(),
    detail: jsonb().$type<NoteDetail>(),
    writtenOn: date().notNull(),
    /** When the assistant removed it. The row stays for a while, so that Undo can bring it back whole. */
    removedAt: instant(),
  },
  table => [
    index().on(table.connectionId, table.position),
    index().on(table.userId),
    index()
      .on(table.removedAt)
      .where(sql`${table.removedAt} is not null`),
  ],
)
export type NoteRow = typeof notes.$inferSelect
