import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import type { RunRequest, ToolOutput, TrialRequest } from '@iaa/contracts'
import { toPlainText, toToolFields } from '@iaa/contracts'
import type { ToolRunRow, UserRow } from '@iaa/db'
import { isEqual } from 'es-toolkit'

import { needsUpgrade, Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { requireAccount } from '../instagram/index.ts'
import { attemptRun } from './attempt.ts'
import { findTool } from './catalog.ts'
import { defineCustomTool } from './custom/definition.ts'
import { checkRoom, listCustomTools } from './custom/store.ts'
import type { ToolDefinition } from './definition.ts'
import { hadSameData, toToolRun } from './history.ts'
import { checkInputs, summarizeInputs } from './inputs.ts'
import type { NewRun } from './run-record.ts'
import { failAbandonedRuns, findRun } from './run-record.ts'

const POLL_MS = 250

/** Follows a run through the database, since another process may be the one working on it. */
async function follow(runtime: Runtime, run: NewRun, deadline: number): Promise<ToolRunRow> {
  while (true) {
    const row = await findRun(runtime, run)
    if (!row || row.toolId !== run.toolId || !isEqual(row.inputs, run.inputs))
      throw new Refusal(
        409,
        'request_used',
        'That request was already used, for a different run or for one that has been deleted. Run the tool again.',
      )
    if (row.status !== 'running' || Date.now() >= deadline) return row
    await sleep(POLL_MS)
    await failAbandonedRuns(runtime, run)
  }
}

async function runDefinition(
  runtime: Runtime,
  user: UserRow,
  tool: Pick<ToolDefinition, 'name' | 'inputs' | 'pinInputs' | 'run'> & { id: string | null },
  request: RunRequest,
): Promise<ToolOutput> {
  const given = checkInputs(tool.inputs, request.inputs)
  const account = await requireAccount(runtime, user)
  const inputs = tool.pinInputs?.(given, account) ?? given
  const run: NewRun = {
    userId: user.id,
    requestId: request.requestId ?? randomUUID(),
    toolId: tool.id,
    toolName: tool.name,
    connectionId: account.connectionId,
    inputs,
    summary: summarizeInputs(tool.inputs, inputs, account),
    createdAt: runtime.clock.now(),
  }

  const { regenerates } = request
  const isRepeat = regenerates !== undefined && (await hadSameData(runtime, regenerates, run, account.syncedAt))
  const deadline = Date.now() + (request.waitSeconds ?? Infinity) * 1000
  const { begun, ended } = attemptRun(runtime, { user, account, run, isRepeat, perform: tool.run })
  const waitedEnough =
    request.waitSeconds === undefined
      ? ended
      : begun.then(() => sleep(Math.max(0, deadline - Date.now()), undefined, { ref: false }))
  const row = (await Promise.race([ended, waitedEnough])) ?? (await follow(runtime, run, deadline))
  if (row.status === 'failed') throw new Refusal(502, 'run_failed', row.failure!)
  return { ...toToolRun(row, user.timeZone), output: row.result ? toPlainText(row.result) : '' }
}

export async function runTool(
  runtime: Runtime,
  user: UserRow,
  toolId: string,
  request: RunRequest,
): Promise<ToolOutput> {
  const tool = await findTool(runtime, user, toolId)
  if (tool.lock) throw needsUpgrade(tool.lock, user.plan)
  return runDefinition(runtime, user, tool, request)
}

/** Runs an unsaved draft. It needs the same room as saving it would, or trials would be a way around the limit. */
export async function tryDraft(
  runtime: Runtime,
  user: UserRow,
  { draft, toolId, ...request }: TrialRequest,
): Promise<ToolOutput> {
  checkRoom(await listCustomTools(runtime, user), user.plan, toolId)
  return runDefinition(
    runtime,
    user,
    { ...defineCustomTool({ ...draft, inputs: toToolFields(draft.inputs) }), id: null },
    request,
  )
}
