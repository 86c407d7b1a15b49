import type { Scope, ToolField, ToolInputs, ToolRun } from '@iaa/contracts'
import { sql } from 'drizzle-orm'
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'

import { instant, position, storedResult } from './columns.ts'
import { instagramAccount } from './ownership.ts'
import { owner } from './users.ts'

/** Built-in tools are code, and have no rows. */
export const customTools = pgTable(
  'custom_tools',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position(),
    userId: owner(),
    name: text().notNull(),
    nameKey: text().notNull(),
    description: text().notNull(),
    instructions: text().notNull(),
    scopes: jsonb().$type<Scope[]>().notNull(),
    inputs: jsonb().$type<ToolField[]>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [unique().on(table.userId, table.nameKey)],
)
export type CustomToolRow = typeof customTools.$inferSelect

export const toolRuns = pgTable(
  'tool_runs',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: position(),
    userId: owner(),
    connectionId: instagramAccount(),
    /** Also the key of its credit in the ledger. */
    requestId: uuid().notNull(),
    /** Not a foreign key: a result outlives its tool. Null for a trial. */
    toolId: text(),
    toolName: text().notNull(),
    inputs: jsonb().$type<ToolInputs>().notNull(),
    summary: text().notNull(),
    status: text().$type<ToolRun['status']>().notNull(),
    result: storedResult(),
    failure: text(),
    isSaved: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    unique().on(table.userId, table.requestId),
    index().on(table.userId, table.position),
    index().on(table.connectionId),
    index().on(table.userId, table.toolId, table.position),
    index('tool_runs_saved')
      .on(table.userId, table.position)
      .where(sql`${table.isSaved}`),
    index('tool_runs_running')
      .on(table.userId)
      .where(sql`${table.status} = 'running'`),
  ],
)
export type ToolRunRow = typeof toolRuns.$inferSelect
