import type { AutomationRunRow } from '@iaa/db'
import { automationRuns, automations, users } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm'

import { prepareQuery } from '../../database/prepared.ts'
import type { Runtime } from '../../runtime.ts'
import type { AutomationEntry } from './entries.ts'
import { ENTRY_COLUMNS } from './entries.ts'

export const IS_UNFINISHED: SQL = inArray(automationRuns.status, ['queued', 'running'])

export interface RunWithOwner extends Omit<AutomationEntry, 'automation'> {
  run: AutomationRunRow
  automation: AutomationEntry['automation'] | null
  hasThresholds: boolean
}

const unfinishedRun = prepareQuery(
  'unfinished_run',
  {
    ...ENTRY_COLUMNS,
    run: getTableColumns(automationRuns),
    hasThresholds: sql<boolean>`exists (select from ${automations} other
      where other.user_id = ${users.id} and other.trigger->>'type' = 'threshold')`,
  },
  (db, fields) =>
    db
      .select(fields)
      .from(automationRuns)
      .innerJoin(users, eq(users.id, automationRuns.userId))
      .leftJoin(automations, eq(automations.id, automationRuns.automationId))
      .where(and(eq(automationRuns.id, sql.placeholder('runId')), IS_UNFINISHED)),
)

export async function loadWork(runtime: Runtime, runId: string): Promise<RunWithOwner | undefined> {
  const [work] = await unfinishedRun(runtime.db, { runId })
  return work && { ...work, automation: work.run.automationId ? work.automation : null }
}

/** False if the run had already finished. */
export async function updateUnfinished(
  runtime: Runtime,
  { id }: AutomationRunRow,
  change: Partial<AutomationRunRow>,
): Promise<boolean> {
  const updated = await runtime.db
    .update(automationRuns)
    .set(change)
    .where(and(eq(automationRuns.id, id), IS_UNFINISHED))
    .returning({ id: automationRuns.id })
  return updated.length > 0
}
