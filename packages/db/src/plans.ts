import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { instant } from './columns.ts'
import { owner } from './users.ts'

/** One row for each credit or run. Usage is whatever these rows add up to. */
export const ledger = pgTable(
  'ledger',
  {
    userId: owner(),
    meter: text({ enum: ['aiCredits', 'automationRuns'] }).notNull(),
    /** The client's request id, or the automation's occurrence. */
    key: text().notNull(),
    period: text().notNull(),
    /** Set while the row is only reserved, and null once it is charged. Past this moment the reservation is void. */
    leaseUntil: instant(),
    leaseId: uuid(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.meter, table.key] }),
    index().on(table.userId, table.period, table.meter, table.leaseUntil),
  ],
)
