import { formatDateTime } from '@iaa/analytics'
import type { Result, SummaryPage, SummaryQuery, ToolRun, ToolRunSummary } from '@iaa/contracts'
import type { ToolRunRow, UserRow } from '@iaa/db'
import { shownTo, toolRuns } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { isEqual, pick } from 'es-toolkit'
import { z } from 'zod'

import { readPage, unlessHeld } from '../../database/paging.ts'
import { prepareQuery } from '../../database/prepared.ts'
import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import type { EarlierRun } from './definition.ts'
import type { NewRun } from './run-record.ts'

const SUMMARY_COLUMNS = pick(getTableColumns(toolRuns), [
  'id',
  'position',
  'toolId',
  'toolName',
  'summary',
  'status',
  'isSaved',
  'createdAt',
])

export function toToolRun(
  { id, requestId, toolId, toolName, inputs, summary, status, result, failure, isSaved, createdAt }: ToolRunRow,
  timeZone: string,
): ToolRun {
  return {
    id,
    requestId,
    toolId,
    toolName,
    inputs,
    summary,
    status,
    result,
    failure,
    isSaved,
    createdAt: createdAt.toISOString(),
    createdOn: formatDateTime(createdAt, timeZone),
  }
}

function isOwnRun(userId: string, id: string): SQL | undefined {
  return z.guid().safeParse(id).success ? and(shownTo(toolRuns, userId), eq(toolRuns.id, id)) : sql`false`
}

function existing<Row>([row]: Row[]): Row {
  if (!row) throw notFound('result')
  return row
}

export async function listRuns(
  runtime: Runtime,
  user: UserRow,
  { filter, toolId, ...page }: SummaryQuery & { filter: 'all' | 'saved'; toolId?: string },
): Promise<SummaryPage<ToolRunSummary>> {
  const runs = await readPage(runtime.db.select(SUMMARY_COLUMNS).from(toolRuns), {
    position: toolRuns.position,
    where: and(
      shownTo(toolRuns, user.id),
      filter === 'saved' ? sql`${toolRuns.isSaved}` : undefined,
      toolId ? eq(toolRuns.toolId, toolId) : undefined,
    ),
    page,
    toItem: row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      createdOn: formatDateTime(row.createdAt, user.timeZone),
    }),
  })
  return unlessHeld(runs, page)
}

export async function readRun(runtime: Runtime, user: UserRow, id: string): Promise<ToolRun> {
  return toToolRun(existing(await runtime.db.select().from(toolRuns).where(isOwnRun(user.id, id))), user.timeZone)
}

export async function setRunSaved(runtime: Runtime, user: UserRow, id: string, isSaved: boolean): Promise<ToolRun> {
  const row = existing(await runtime.db.update(toolRuns).set({ isSaved }).where(isOwnRun(user.id, id)).returning())
  runtime.realtime.changed(user.id, 'tools')
  return toToolRun(row, user.timeZone)
}

export async function deleteRun(runtime: Runtime, userId: string, id: string): Promise<void> {
  existing(await runtime.db.delete(toolRuns).where(isOwnRun(userId, id)).returning({ id: toolRuns.id }))
  runtime.realtime.changed(userId, 'tools')
}

export async function findLatestRun(runtime: Runtime, userId: string, toolId: string): Promise<ToolRunRow | undefined> {
  const [row] = await runtime.db
    .select()
    .from(toolRuns)
    .where(and(shownTo(toolRuns, userId), eq(toolRuns.toolId, toolId)))
    .orderBy(desc(toolRuns.position))
    .limit(1)
  return row
}

const latestResult = prepareQuery(
  'latest_result',
  pick(getTableColumns(toolRuns), ['inputs', 'result', 'createdAt']),
  (db, fields) =>
    db
      .select(fields)
      .from(toolRuns)
      .where(
        and(
          eq(toolRuns.userId, sql.placeholder('userId')),
          eq(toolRuns.toolId, sql.placeholder('toolId')),
          eq(toolRuns.connectionId, sql.placeholder('connectionId')),
          eq(toolRuns.status, 'done'),
        ),
      )
      .orderBy(desc(toolRuns.position))
      .limit(1),
)

export async function findPreviousResult(runtime: Runtime, run: NewRun): Promise<EarlierRun | null> {
  const [row] = await latestResult(runtime.db, run)
  return row?.result ? { inputs: row.inputs, result: row.result, ranAt: row.createdAt.getTime() } : null
}

/** Whether that run had this one's tool and inputs, and came after the latest sync. */
export async function hadSameData(runtime: Runtime, id: string, run: NewRun, syncedAt: number): Promise<boolean> {
  const [row] = await runtime.db.select().from(toolRuns).where(isOwnRun(run.userId, id))
  return (
    row?.status === 'done' &&
    row.toolId === run.toolId &&
    isEqual(row.inputs, run.inputs) &&
    row.createdAt.getTime() >= syncedAt
  )
}

/** A finished result, for a chat that starts from it. */
export async function findToolRunResult(
  runtime: Runtime,
  userId: string,
  id: string,
): Promise<{ title: string; result: Result; createdAt: Date } | undefined> {
  const [row] = await runtime.db.select().from(toolRuns).where(isOwnRun(userId, id))
  return row?.result ? { title: row.toolName, result: row.result, createdAt: row.createdAt } : undefined
}
