import type { SQL, SQLWrapper } from 'drizzle-orm'
import { and, eq, sql } from 'drizzle-orm'
import type { PgColumn, PgUUIDBuilderInitial } from 'drizzle-orm/pg-core'
import { uuid } from 'drizzle-orm/pg-core'

import { igConnections } from './instagram.ts'

/**
 * The Instagram account that a row is about. Erasing that account deletes the row. Null is a row that belongs to no one
 * account, such as a notice about the plan; add `.notNull()` where there are none.
 */
export function instagramAccount(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => igConnections.id, { onDelete: 'cascade' })
}

/** For a query: the connection id of the user's current account, or null. */
export function currentAccountOf(userId: string | SQLWrapper): SQL<string> {
  return sql`(select id from ${igConnections} current where current.user_id = ${userId} and current.is_current)`
}

/** Selects the user's rows, without those of accounts that are set aside. */
export function shownTo(table: { userId: PgColumn; connectionId: PgColumn }, userId: string): SQL {
  // With an `or`, PostgreSQL expects next to no rows, so it reads and sorts all of a user's for one page.
  const isShown = sql`coalesce(${table.connectionId} = ${currentAccountOf(userId)}, ${table.connectionId} is null)`
  return and(eq(table.userId, userId), isShown)!
}
