import type { PlanId } from '@iaa/contracts'
import type { NotNull } from 'drizzle-orm'
import type { PgUUIDBuilderInitial } from 'drizzle-orm/pg-core'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant } from './columns.ts'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  googleSub: text().notNull().unique(),
  email: text().notNull(),
  displayName: text().notNull(),
  timeZone: text().notNull(),
  plan: text().$type<PlanId>().notNull().default('free'),
  planRenewsAt: instant(),
  /** The latest usage period that has begun, as YYYY-MM, and its fixed end. Kept here so that one row lock guards a charge. */
  usagePeriod: text(),
  usagePeriodEndsAt: instant(),
  createdAt: instant().notNull(),
})
export type UserRow = typeof users.$inferSelect

/** The owning user. Deleting the user deletes the row. */
export function owner(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    tokenHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.expiresAt)],
)
