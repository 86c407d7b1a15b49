import type { Automation, AutomationChange, AutomationInput, AutomationList, AutomationRun } from '@iaa/contracts'
import { nameKey, PLANS } from '@iaa/contracts'
import type { AutomationRow, UserRow } from '@iaa/db'
import { automations } from '@iaa/db'
import { eq } from 'drizzle-orm'
import { isEqual } from 'es-toolkit'

import { rowIdFor } from '../../database/request-row-id.ts'
import { invalidFields, needsUpgrade, Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { findConnection, notConnected } from '../instagram/index.ts'
import { noRoomFor, readUsage } from '../plans/index.ts'
import { lockUser } from '../users/index.ts'
import { BUILT_INS } from './built-in/index.ts'
import { checkThresholds } from './checks.ts'
import type { AutomationEntry } from './entries.ts'
import { hasNothingToReport, lockOf, NOTHING_TO_REPORT, readEntries, requireEntry } from './entries.ts'
import { findRunFor, readAllRuns } from './history.ts'
import { isOutOfRuns, toAutomation } from './present.ts'
import { enqueueRuns } from './queues.ts'
import { readTimetable, reschedule } from './timetable.ts'

export async function listAutomations(runtime: Runtime, user: UserRow): Promise<AutomationList> {
  const { entries, source } = await readTimetable(runtime, user.id)
  const usage = await readUsage(runtime, user)
  const all = entries.map(entry => toAutomation(entry, source, usage, runtime.clock.now().getTime()))
  return {
    builtIn: BUILT_INS.flatMap(({ kind }) => all.filter(automation => automation.kind === kind)),
    custom: all.filter(({ kind }) => kind === 'custom'),
    plan: user.plan,
  }
}

function requireFreeName(name: string, others: AutomationEntry[]): void {
  const taken = [...BUILT_INS, ...others.map(({ automation }) => automation)].find(
    other => nameKey(other.name) === nameKey(name),
  )
  if (taken) throw invalidFields({ name: `You already have an automation called “${taken.name}”.` })
}

/** Schedules what was just saved. A threshold takes its first look now, so that only a later crossing fires it. */
async function settle(runtime: Runtime, { id, userId, trigger }: AutomationRow): Promise<Automation> {
  if (trigger.type === 'threshold') await checkThresholds(runtime, userId)
  const { entries, source } = await reschedule(runtime, userId)
  runtime.realtime.changed(userId, 'automations')
  const entry = entries.find(({ automation }) => automation.id === id)!
  return toAutomation(entry, source, await readUsage(runtime, entry.user), runtime.clock.now().getTime())
}

export function createAutomation(
  runtime: Runtime,
  userId: string,
  input: AutomationInput,
  requestId?: string,
): Promise<Automation> {
  return runtime.transaction(async () => {
    const { plan, timeZone } = await lockUser(runtime, userId)
    const customs = await readEntries(runtime, userId, eq(automations.kind, 'custom'))
    const id = rowIdFor(userId, input.name, requestId)
    if (customs.some(({ automation }) => automation.id === id)) return updateAutomation(runtime, userId, id, input)
    if (customs.length >= PLANS[plan].customAutomations) throw noRoomFor('customAutomations', plan)
    requireFreeName(input.name, customs)
    const [created] = await runtime.db
      .insert(automations)
      .values({ ...input, id, userId, kind: 'custom', timeZone })
      .returning()
    return settle(runtime, created!)
  })
}

function requireFitting(change: AutomationChange, { kind, name, trigger, threshold }: AutomationRow): void {
  if (change.threshold !== undefined && threshold === null)
    throw invalidFields({ threshold: `“${name}” has no follower threshold.` })
  if (kind === 'custom') return
  const fixed = (['name', 'instructions'] as const).find(field => change[field] !== undefined)
  if (fixed) throw invalidFields({ [fixed]: `A built-in automation keeps its ${fixed}.` })
  if (change.trigger && change.trigger.type !== trigger.type)
    throw invalidFields({ trigger: `“${name}” keeps its kind of trigger.` })
}

/** A new trigger is planned afresh, but a day that has had its run gets no second. */
function consequencesOf(
  change: AutomationChange,
  { trigger, watch, lastCheck, isEnabled }: AutomationRow,
): Partial<AutomationRow> {
  const isRetriggered = change.trigger && !isEqual(change.trigger, trigger)
  // Growth tracking goes on from the count that it last saw, unless it has been off since.
  const forgets = lastCheck?.countedAt === undefined ? isRetriggered : change.isEnabled && !isEnabled
  return {
    ...(change.threshold !== undefined && lastCheck && { lastCheck: { ...lastCheck, betterThreshold: null } }),
    ...(forgets && { lastCheck: null }),
    ...(isRetriggered && { nextRunAt: null, watch: watch && { ...watch, isArmed: null } }),
  }
}

export function updateAutomation(
  runtime: Runtime,
  userId: string,
  id: string,
  change: AutomationChange,
): Promise<Automation> {
  return runtime.transaction(async () => {
    const { plan } = await lockUser(runtime, userId)
    const entry = await requireEntry(runtime, userId, id)
    const lock = lockOf(entry)
    if (lock && !isEqual(change, { isEnabled: false })) throw needsUpgrade(lock, plan)
    requireFitting(change, entry.automation)
    if (change.name)
      requireFreeName(
        change.name,
        (await readEntries(runtime, userId)).filter(({ automation }) => automation.id !== id),
      )
    const [updated] = await runtime.db
      .update(automations)
      .set({ isEnabled: entry.automation.isEnabled, ...change, ...consequencesOf(change, entry.automation) })
      .where(eq(automations.id, id))
      .returning()
    return settle(runtime, updated!)
  })
}

export function deleteAutomation(runtime: Runtime, userId: string, id: string): Promise<void> {
  return runtime.transaction(async () => {
    await lockUser(runtime, userId)
    const { automation } = await requireEntry(runtime, userId, id)
    if (automation.kind !== 'custom')
      throw new Refusal(409, 'built_in', 'A built-in automation can be switched off, but not deleted.')
    await runtime.db.delete(automations).where(eq(automations.id, id))
    // There may now be room for one that was locked.
    await reschedule(runtime, userId)
    runtime.realtime.changed(userId, 'automations')
  })
}

/** Queues a run, which counts like any other. The same request id gives the same run. */
export function runNow(runtime: Runtime, userId: string, id: string, requestId: string): Promise<AutomationRun> {
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, userId)
    const entry = await requireEntry(runtime, userId, id)
    const occasion = `request:${requestId}`
    const earlier = await findRunFor(runtime, user, id, occasion)
    if (earlier) return earlier
    const lock = lockOf(entry)
    if (lock) throw needsUpgrade(lock, user.plan)
    const connection = await findConnection(runtime, userId)
    if (connection?.status !== 'active') throw notConnected('Connect Instagram to run this automation.')
    if (hasNothingToReport(entry.automation, connection)) throw notConnected(NOTHING_TO_REPORT)
    if (isOutOfRuns(await readUsage(runtime, user)))
      throw needsUpgrade({ kind: 'limit', limit: 'automationRuns' }, user.plan)
    await enqueueRuns(runtime, [{ entry, cause: 'request', occasion, dueAt: runtime.clock.now().getTime() }])
    runtime.realtime.changed(userId, 'automations')
    return (await findRunFor(runtime, user, id, occasion))!
  })
}

export async function exportAutomations(
  runtime: Runtime,
  user: UserRow,
): Promise<{ automations: Automation[]; runs: AsyncIterable<AutomationRun> }> {
  const { builtIn, custom } = await listAutomations(runtime, user)
  return { automations: [...builtIn, ...custom], runs: readAllRuns(runtime, user) }
}
