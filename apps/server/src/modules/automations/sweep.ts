import type { Schedule } from '@iaa/contracts'
import { planIdSchema, PLANS } from '@iaa/contracts'
import type { Occurrence } from '@iaa/db'
import { automations, users } from '@iaa/db'
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm'
import { memoize, partition } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'
import type { AutomationEntry } from './entries.ts'
import { ENTRY_COLUMNS, isActive, onlyChecks } from './entries.ts'
import { checkQueue, enqueueRuns, priorityOf } from './queues.ts'
import { latestOccurrence, nextOccurrence } from './schedule.ts'

const PRIORITY_PLANS = planIdSchema.options.filter(plan => PLANS[plan].hasPriority)

// Passing over a user who is being deleted keeps the sweep and the deletion from waiting for each other.
const OWNER_STAYS = sql`exists (select from ${users} staying where staying.id = ${automations.userId} for key share skip locked)`

function lockDue(runtime: Runtime, now: Date, batchSize: number): Promise<AutomationEntry[]> {
  return runtime.db
    .select(ENTRY_COLUMNS)
    .from(automations)
    .innerJoin(users, eq(users.id, automations.userId))
    .where(and(lte(automations.nextRunAt, now), OWNER_STAYS))
    .orderBy(desc(inArray(users.plan, PRIORITY_PLANS)), automations.nextRunAt, automations.userId)
    .limit(batchSize)
    .for('no key update', { of: automations, skipLocked: true })
}

interface Step {
  entry: AutomationEntry
  due: Occurrence
  next: Occurrence
}

function planSteps(entries: AutomationEntry[], now: number): Step[] {
  // Rows that come due together mostly share a schedule and a zone.
  const stepOf = memoize(
    ([schedule, plannedZone, timeZone]: [Schedule, string, string]) => {
      const due = latestOccurrence(schedule, plannedZone, now)
      return { due, next: nextOccurrence(schedule, timeZone, now, due) }
    },
    { getCacheKey: key => JSON.stringify(key) },
  )
  return entries.map(entry => ({
    entry,
    ...stepOf([entry.automation.trigger as Schedule, entry.automation.timeZone, entry.user.timeZone]),
  }))
}

async function moveOn(runtime: Runtime, steps: Step[]): Promise<void> {
  const moves = steps.map(({ entry, due, next }) => ({
    id: entry.automation.id,
    due,
    zone: next.timeZone,
    next: isActive(entry) ? new Date(next.at) : null,
  }))
  await runtime.db
    .update(automations)
    .set({ nextRunAt: sql`moves.next`, timeZone: sql`moves.zone`, lastOccurrence: sql`moves.due` })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(moves)}::text::jsonb) as moves (id uuid, due jsonb, zone text, next timestamptz)`,
    )
    .where(eq(automations.id, sql`moves.id`))
}

/** Moving a due time on and making its run are one transaction, which is what makes each occurrence happen exactly once. */
function claimBatch(runtime: Runtime, batchSize: number): Promise<number> {
  return runtime.transaction(async () => {
    const now = runtime.clock.now()
    const steps = planSteps(await lockDue(runtime, now, batchSize), now.getTime())
    if (steps.length === 0) return 0
    await moveOn(runtime, steps)
    const [checks, runs] = partition(
      steps.filter(({ entry }) => isActive(entry)),
      ({ entry }) => onlyChecks(entry),
    )
    await enqueueRuns(
      runtime,
      runs.map(({ entry, due }) => ({ entry, cause: 'schedule', occasion: `due:${due.at}`, dueAt: due.at })),
    )
    await runtime.jobs.send(
      checkQueue,
      ...checks.map(({ entry: { automation, user }, due }) => ({
        data: { userId: user.id, automationId: automation.id, dueAt: due.at },
        priority: priorityOf(user),
      })),
    )
    return steps.length
  })
}

export async function claimDue(runtime: Runtime): Promise<void> {
  // The embedded database works on the event loop, where a large batch would stall requests.
  const batchSize = runtime.settings.DATABASE_URL ? 250 : 25
  let claimed = batchSize
  while (claimed === batchSize) claimed = await claimBatch(runtime, batchSize)
}
