import { formatDateTime, localTime } from '@iaa/analytics'
import type { AutomationRun, AutomationRunSummary, Page, PageQuery, Result } from '@iaa/contracts'
import type { AutomationRunRow, UserRow } from '@iaa/db'
import { automationRuns, currentAccountOf, shownTo } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { omit, pick } from 'es-toolkit'

import { readInBatches } from '../../database/batches.ts'
import { readPage } from '../../database/paging.ts'
import { prepareQuery } from '../../database/prepared.ts'
import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'

const LATE_AFTER_MS = 15 * 60_000
const SUMMARY_COLUMNS = omit(getTableColumns(automationRuns), ['output'])

function toSummary(row: Omit<AutomationRunRow, 'output'>, timeZone: string): AutomationRunSummary {
  const { id, automationId, kind, name, cause, status, problem, summary, countsToQuota, dueAt, startedAt } = row
  const happenedAt = startedAt ?? row.createdAt
  return {
    id,
    automationId,
    kind,
    name,
    cause,
    status,
    problem,
    summary,
    countsToQuota,
    dueAt: dueAt.toISOString(),
    startedAt: startedAt?.toISOString() ?? null,
    happenedOn: formatDateTime(happenedAt, timeZone),
    lateFrom: happenedAt.getTime() - dueAt.getTime() > LATE_AFTER_MS ? formatDateTime(dueAt, timeZone) : null,
  }
}

function toRun(row: AutomationRunRow, timeZone: string): AutomationRun {
  return { ...toSummary(row, timeZone), output: row.output }
}

async function findLatest(
  runtime: Runtime,
  userId: string,
  where: SQL | undefined,
): Promise<AutomationRunRow | undefined> {
  const [row] = await runtime.db
    .select()
    .from(automationRuns)
    .where(and(shownTo(automationRuns, userId), where))
    .orderBy(desc(automationRuns.position))
    .limit(1)
  return row
}

export function listRuns(runtime: Runtime, user: UserRow, page: PageQuery): Promise<Page<AutomationRunSummary>> {
  return readPage(runtime.db.select(SUMMARY_COLUMNS).from(automationRuns), {
    position: automationRuns.position,
    where: shownTo(automationRuns, user.id),
    page,
    toItem: row => toSummary(row, user.timeZone),
  })
}

export function readAllRuns(runtime: Runtime, user: UserRow): AsyncIterable<AutomationRun> {
  return readInBatches(runtime, automationRuns, {
    where: eq(automationRuns.userId, user.id),
    toItem: row => toRun(row, user.timeZone),
  })
}

export async function findRunFor(
  runtime: Runtime,
  user: UserRow,
  automationId: string,
  occasion: string,
): Promise<AutomationRun | undefined> {
  const row = await findLatest(
    runtime,
    user.id,
    and(eq(automationRuns.automationId, automationId), eq(automationRuns.occasion, occasion)),
  )
  return row && toRun(row, user.timeZone)
}

export async function getRun(runtime: Runtime, user: UserRow, id: string): Promise<AutomationRun> {
  const row = await findLatest(runtime, user.id, eq(automationRuns.id, id))
  if (!row) throw notFound('run')
  return toRun(row, user.timeZone)
}

/** A run's output, for "Ask about this". */
export async function findAutomationRunResult(
  runtime: Runtime,
  userId: string,
  id: string,
): Promise<{ title: string; result: Result; createdAt: Date } | undefined> {
  const row = await findLatest(runtime, userId, eq(automationRuns.id, id))
  return row?.output ? { title: row.name, result: row.output, createdAt: row.createdAt } : undefined
}

export interface Briefing {
  runId: string
  title: string
  body: Result
  isToday: boolean
  createdOn: string
}

const lastBriefing = prepareQuery(
  'last_briefing',
  pick(getTableColumns(automationRuns), ['id', 'summary', 'output', 'startedAt']),
  (db, fields) =>
    db
      .select(fields)
      .from(automationRuns)
      .where(
        and(
          eq(automationRuns.userId, sql.placeholder('userId')),
          eq(automationRuns.connectionId, currentAccountOf(sql.placeholder('userId'))),
          eq(automationRuns.kind, 'briefing'),
          eq(automationRuns.status, 'done'),
        ),
      )
      .orderBy(desc(automationRuns.position))
      .limit(1),
)

/** Of the account that is connected now, never of one that it replaced. */
export async function latestBriefing(runtime: Runtime, { id, timeZone }: UserRow): Promise<Briefing | null> {
  const [row] = await lastBriefing(runtime.db, { userId: id })
  if (!row) return null
  const dayOf = (date: Date): number => localTime(date.getTime(), timeZone).day
  return {
    runId: row.id,
    title: row.summary!,
    body: row.output!,
    isToday: dayOf(row.startedAt!) === dayOf(runtime.clock.now()),
    createdOn: formatDateTime(row.startedAt!, timeZone),
  }
}
