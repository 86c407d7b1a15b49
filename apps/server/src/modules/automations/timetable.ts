import { automations } from '@iaa/db'
import { eq, min } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { connectionStatus, findConnection } from '../instagram/index.ts'
import { lockUser } from '../users/index.ts'
import { BUILT_INS } from './built-in/index.ts'
import type { AutomationEntry } from './entries.ts'
import { hasNothingToReport, isActive, isSchedule, readEntries } from './entries.ts'
import { nextOccurrence } from './schedule.ts'

/** What the automations have to read. */
export interface AccountSource {
  isConnected: boolean
  isSnapshot: boolean
}

export interface Timetable {
  entries: AutomationEntry[]
  source: AccountSource
}

function rightDueTime(entry: AutomationEntry, source: AccountSource, now: Date): Date | null {
  const {
    automation: { trigger, nextRunAt, timeZone, lastOccurrence },
    user,
  } = entry
  if (!isSchedule(trigger) || !isActive(entry) || (!nextRunAt && !source.isConnected)) return null
  if (hasNothingToReport(entry.automation, source)) return null
  // One that is already due is left for the sweep, which then plans the next in the new zone.
  if (nextRunAt && (timeZone === user.timeZone || nextRunAt <= now)) return nextRunAt
  return new Date(nextOccurrence(trigger, user.timeZone, now.getTime(), lastOccurrence).at)
}

function correctionsTo(
  { entries, source }: Timetable,
  now: Date,
): { entry: AutomationEntry; nextRunAt: Date | null }[] {
  return entries
    .map(entry => ({ entry, nextRunAt: rightDueTime(entry, source, now) }))
    .filter(({ entry, nextRunAt }) => nextRunAt !== entry.automation.nextRunAt)
}

function missingBuiltIns({ entries }: Timetable): typeof BUILT_INS {
  return BUILT_INS.filter(({ kind }) => !entries.some(({ automation }) => automation.kind === kind))
}

async function readStored(runtime: Runtime, userId: string): Promise<Timetable> {
  const connection = await findConnection(runtime, userId)
  const isConnected = connection?.status === 'active'
  return {
    entries: await readEntries(runtime, userId),
    source: { isConnected, isSnapshot: isConnected && connection.isSnapshot },
  }
}

/** Brings a user's due times in line with their switches, plan, zone and connection, and gives them any built-in that they lack. */
export function reschedule(runtime: Runtime, userId: string): Promise<Timetable> {
  return runtime.transaction(async () => {
    const { timeZone } = await lockUser(runtime, userId)
    const timetable = await readStored(runtime, userId)
    const missing = missingBuiltIns(timetable)
    if (missing.length > 0) {
      await runtime.db
        .insert(automations)
        .values(missing.map(({ kind, name, defaults }) => ({ userId, kind, name, timeZone, ...defaults })))
      return reschedule(runtime, userId)
    }
    const now = runtime.clock.now()
    if (correctionsTo(timetable, now).length === 0) return timetable

    // The sweep takes no user lock, so the rows are locked and read again before any is moved.
    await runtime.db
      .select({ id: automations.id })
      .from(automations)
      .where(eq(automations.userId, userId))
      .for('no key update')
    const locked = { ...timetable, entries: await readEntries(runtime, userId) }
    for (const {
      entry: { automation },
      nextRunAt,
    } of correctionsTo(locked, now)) {
      await runtime.db.update(automations).set({ nextRunAt, timeZone }).where(eq(automations.id, automation.id))
      Object.assign(automation, { nextRunAt, timeZone })
    }
    runtime.realtime.changed(userId, 'automations')
    return locked
  })
}

/** The user's automations, right even before the job that follows a change of plan or zone has run. */
export async function readTimetable(runtime: Runtime, userId: string): Promise<Timetable> {
  const timetable = await readStored(runtime, userId)
  const isRight = missingBuiltIns(timetable).length === 0 && correctionsTo(timetable, runtime.clock.now()).length === 0
  return isRight ? timetable : reschedule(runtime, userId)
}

/** Takes an automation off the clock until its account is connected again, so that no backlog builds up. */
export function pauseUntilConnected(runtime: Runtime, userId: string, automationId: string): Promise<void> {
  return runtime.transaction(async () => {
    await lockUser(runtime, userId)
    if ((await connectionStatus(runtime, userId)) !== 'active')
      await runtime.db.update(automations).set({ nextRunAt: null }).where(eq(automations.id, automationId))
  })
}

/** When the user's next automation is due, for the demo's clock. */
export async function nextDueAt(runtime: Runtime, userId: string): Promise<Date | null> {
  const [row] = await runtime.db
    .select({ at: min(automations.nextRunAt) })
    .from(automations)
    .where(eq(automations.userId, userId))
  return row!.at
}
