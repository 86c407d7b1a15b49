import type { AutomationRow, AutomationRunRow } from '@iaa/db'
import { automationRuns, automations } from '@iaa/db'
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import { isEqual } from 'es-toolkit'

import { prepareQuery } from '../../database/prepared.ts'
import type { Runtime } from '../../runtime.ts'
import { deliver } from '../inbox/index.ts'
import { isUnsaid } from './briefing/news.ts'
import type { GrowthSetting } from './built-in/definition.ts'
import { findEntry, isActive } from './entries.ts'

// Growth tracking that is due with the briefing keeps its run, but its alert goes inside the briefing.

/** Growth tracking's setting, if this briefing is due with it and reaches the creator wherever its alert would. */
export async function growthDueWith(
  runtime: Runtime,
  briefing: AutomationRow,
  userId: string,
): Promise<GrowthSetting | undefined> {
  const entry = await findEntry(runtime, userId, { kind: 'growthTracking' })
  if (!entry || !isActive(entry)) return
  const { id, trigger, delivery, threshold } = entry.automation
  if (isEqual(trigger, briefing.trigger) && [delivery, 'both'].includes(briefing.delivery))
    return { id, threshold: threshold! }
}

const runsOfMoment = prepareQuery(
  'runs_of_moment',
  { run: getTableColumns(automationRuns), delivery: automations.delivery },
  (db, fields) =>
    db
      .select(fields)
      .from(automations)
      .innerJoin(automationRuns, eq(automationRuns.automationId, automations.id))
      .where(
        and(
          eq(automations.userId, sql.placeholder('userId')),
          inArray(automations.kind, ['briefing', 'growthTracking']),
          eq(automationRuns.occasion, sql.placeholder('occasion')),
        ),
      ),
)

/**
 * Delivers a scheduled growth alert, unless the briefing of the same moment has told it or still may. Call it under
 * the user's lock whenever either run ends, however it ends: whichever is last then decides.
 */
export async function deliverGrowthAlert(
  runtime: Runtime,
  { userId, kind, occasion }: AutomationRunRow,
): Promise<void> {
  if ((kind !== 'briefing' && kind !== 'growthTracking') || !occasion.startsWith('due:')) return
  const pair = await runsOfMoment(runtime.db, { userId, occasion })
  const growth = pair.find(({ run }) => run.kind === 'growthTracking' && run.status === 'done')
  const briefing = pair.find(({ run }) => run.kind === 'briefing')?.run
  if (!growth || briefing?.status === 'queued' || briefing?.status === 'running') return
  const { id, connectionId, summary, output, memo } = growth.run
  const [topic] = memo?.topics ?? []
  if (topic && briefing?.memo && !isUnsaid({ ...topic, since: 0 }, [briefing.memo])) return
  await deliver(
    runtime,
    { userId, connectionId, occasion: `run:${id}`, runId: id, kind: 'alert', title: summary!, body: output! },
    growth.delivery,
  )
}
