import type { ReportReason, ReportSource } from '@iaa/contracts'
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'

import { instant, position } from './columns.ts'
import { instagramAccount } from './ownership.ts'
import { owner } from './users.ts'

/** AI output that a creator has flagged for the operator. */
export const reports = pgTable(
  'reports',
  {
    userId: owner(),
    connectionId: instagramAccount(),
    /** Of the text, so that reporting the same output again amends the report. */
    digest: text().notNull(),
    position: position(),
    source: text().$type<ReportSource>().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.digest] }), index().on(table.connectionId)],
)
