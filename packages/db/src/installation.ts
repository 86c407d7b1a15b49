import { bigint, bigserial, boolean, customType, pgTable, text } from 'drizzle-orm/pg-core'

import { instant } from './columns.ts'

/** One row, which describes the database itself. */
export const installation = pgTable('installation', {
  isOnlyRow: boolean().primaryKey().default(true),
  mode: text({ enum: ['demo', 'live'] }).notNull(),
  createdAt: instant().notNull(),
  /** How far the demo's clock has been moved. */
  clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
})

/** socket.io's Postgres adapter parks payloads here that are too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: customType({ dataType: () => 'bytea' })(),
})
