import type { Result } from '@iaa/contracts'
import type { ToolRunRow } from '@iaa/db'
import { toolRuns } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { pick, uniq } from 'es-toolkit'

import { prepareQuery } from '../../database/prepared.ts'
import type { Runtime } from '../../runtime.ts'
import type { CreditHold } from '../plans/index.ts'
import { chargeCredit, holdCredit, isAbandoned } from '../plans/index.ts'

// Each step here changes a run's row and its credit in one transaction, so neither is ever without the other.

export type NewRun = Pick<
  ToolRunRow,
  'userId' | 'requestId' | 'toolId' | 'toolName' | 'inputs' | 'summary' | 'createdAt'
> & { connectionId: string }
type RunKey = Pick<NewRun, 'userId' | 'requestId'>
type RunEnding = { result: Result } | { failure: string }

/** This request id is already under way or finished, perhaps in another process. */
export class RepeatedRequest extends Error {}

const isRun = ({ userId, requestId }: RunKey): SQL | undefined =>
  and(eq(toolRuns.userId, userId), eq(toolRuns.requestId, requestId))

export async function findRun(runtime: Runtime, key: RunKey): Promise<ToolRunRow | undefined> {
  return (await runtime.db.select().from(toolRuns).where(isRun(key)))[0]
}

const given = sql.placeholder

/** A retry takes over the row of the attempt that failed, and moves it to the top of History. A finished row is never replaced. */
const upsertRun = prepareQuery(
  'upsert_run',
  pick(getTableColumns(toolRuns), ['id', 'position', 'isSaved']),
  () => sql`
    insert into ${toolRuns} as run (
      user_id, request_id, connection_id, tool_id, tool_name, inputs, summary, created_at, status, result, failure)
    values (
      ${given('userId')}, ${given('requestId')}, ${given('connectionId')}, ${given('toolId')}, ${given('toolName')},
      ${given('inputs')}, ${given('summary')}, ${given('createdAt')}, ${given('status')}, ${given('result')},
      ${given('failure')})
    on conflict (user_id, request_id) do update set
      position = default, connection_id = excluded.connection_id, tool_id = excluded.tool_id,
      tool_name = excluded.tool_name, inputs = excluded.inputs, summary = excluded.summary,
      created_at = excluded.created_at, status = excluded.status, result = excluded.result, failure = excluded.failure
    where run.status <> 'done'
    returning id, position, is_saved`,
)

async function writeRow(
  runtime: Runtime,
  run: NewRun,
  state: Pick<ToolRunRow, 'status' | 'result' | 'failure'>,
): Promise<ToolRunRow> {
  const values = { ...run, ...state }
  const [made] = await upsertRun(runtime.db, values)
  if (!made) throw new RepeatedRequest()
  runtime.realtime.changed(run.userId, 'tools')
  return { ...values, ...made }
}

/** Stores a result that needed no model. */
export function recordResult(runtime: Runtime, run: NewRun, result: Result, isFree: boolean): Promise<ToolRunRow> {
  return runtime.transaction(async () => {
    if (!isFree && !(await chargeCredit(runtime, run.userId, run.requestId))) throw new RepeatedRequest()
    return writeRow(runtime, run, { status: 'done', result, failure: null })
  })
}

/** Stores the failure of a run that had reserved nothing. */
export function recordFailure(runtime: Runtime, run: NewRun, failure: string): Promise<ToolRunRow> {
  return writeRow(runtime, run, { status: 'failed', result: null, failure })
}

/** Reserves the credit and shows the run as under way, before the first model call. */
export function beginRun(runtime: Runtime, run: NewRun): Promise<CreditHold> {
  return runtime.transaction(async () => {
    const hold = await holdCredit(runtime, run.userId, run.requestId)
    if (!hold) throw new RepeatedRequest()
    await writeRow(runtime, run, { status: 'running', result: null, failure: null })
    return hold
  })
}

async function endRuns(runtime: Runtime, where: SQL | undefined, ending: RunEnding): Promise<void> {
  const ended = await runtime.db
    .update(toolRuns)
    .set({ ...ending, status: 'failure' in ending ? 'failed' : 'done' })
    .where(and(eq(toolRuns.status, 'running'), where))
    .returning({ userId: toolRuns.userId })
  for (const userId of uniq(ended.map(row => row.userId))) runtime.realtime.changed(userId, 'tools', 'plans')
}

export function settleRun(
  runtime: Runtime,
  run: RunKey,
  hold: CreditHold,
  ending: RunEnding,
  isFree = false,
): Promise<void> {
  return hold.settle(isFree || 'failure' in ending ? 'free' : 'charge', () => endRuns(runtime, isRun(run), ending))
}

/** Fails the runs, or the one run, that no living process is working on. */
export function failAbandonedRuns(runtime: Runtime, only?: RunKey): Promise<void> {
  return endRuns(runtime, and(only && isRun(only), isAbandoned(toolRuns)), { failure: 'This run was interrupted.' })
}
