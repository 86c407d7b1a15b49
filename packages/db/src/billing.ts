import type { PlanId, PlanSource } from '@iaa/contracts'
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'

import { instant } from './columns.ts'
import { owner } from './users.ts'

/** Each reason for a user to have a plan. The user's plan is the highest of the active ones. */
export const purchases = pgTable(
  'purchases',
  {
    source: text().$type<PlanSource>().notNull(),
    /** The App Store's original transaction id, Play's purchase token, or for the other sources the user's id. */
    key: text().notNull(),
    userId: owner(),
    plan: text().$type<PlanId>().notNull(),
    isActive: boolean().notNull(),
    /** A later purchase took its place. That is final, whatever the store goes on to say about this one. */
    isReplaced: boolean().notNull().default(false),
    willRenew: boolean().notNull(),
    /** Bought with a store's test account. */
    isSandbox: boolean().notNull(),
    expiresAt: instant(),
    /** When to ask its store again; null once there is nothing more to learn. */
    checkAt: instant(),
  },
  table => [primaryKey({ columns: [table.source, table.key] }), index().on(table.userId), index().on(table.checkAt)],
)
export type PurchaseRow = typeof purchases.$inferSelect
