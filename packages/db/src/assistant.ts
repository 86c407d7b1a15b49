import { bigint, date, integer, pgTable } from 'drizzle-orm/pg-core'

/** What every process together asked of the model on one UTC day. */
export const modelUsage = pgTable('model_usage', {
  day: date().primaryKey(),
  calls: integer().notNull().default(1),
  promptTokens: bigint({ mode: 'number' }).notNull().default(0),
  replyTokens: bigint({ mode: 'number' }).notNull().default(0),
})
