import type { PaywallReason, Schedule, Trigger } from '@iaa/contracts'
import { PLANS, tierLock } from '@iaa/contracts'
import type { AutomationRow, UserRow } from '@iaa/db'
import { automations, users } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm'

import { prepareQuery } from '../../database/prepared.ts'
import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import type { BuiltIn } from './built-in/definition.ts'
import { builtInOf } from './built-in/index.ts'

/** An automation with all that decides whether it may run. */
export interface AutomationEntry {
  automation: AutomationRow
  user: UserRow
  /** How many of the user's custom automations are older. After a downgrade, the newest are the ones locked. */
  olderCustoms: number
}

export const ENTRY_COLUMNS = {
  automation: getTableColumns(automations),
  user: getTableColumns(users),
  olderCustoms: sql<number>`(select count(*)::int from ${automations} older
    where older.user_id = ${automations.userId} and older.kind = 'custom'
      and older.position < ${automations.position})`,
}

export function readEntries(runtime: Runtime, userId: string, where?: SQL): Promise<AutomationEntry[]> {
  return runtime.db
    .select(ENTRY_COLUMNS)
    .from(automations)
    .innerJoin(users, eq(users.id, automations.userId))
    .where(and(eq(automations.userId, userId), where))
    .orderBy(automations.position)
}

const oneEntry = prepareQuery('one_entry', ENTRY_COLUMNS, (db, fields) =>
  db
    .select(fields)
    .from(automations)
    .innerJoin(users, eq(users.id, automations.userId))
    .where(
      and(
        eq(automations.userId, sql.placeholder('userId')),
        or(eq(automations.id, sql.placeholder('id')), eq(automations.kind, sql.placeholder('kind'))),
      ),
    ),
)

export async function findEntry(
  runtime: Runtime,
  userId: string,
  which: { id: string } | { kind: BuiltIn['kind'] },
): Promise<AutomationEntry | undefined> {
  return (await oneEntry(runtime.db, { userId, id: null, kind: null, ...which }))[0]
}

export async function requireEntry(runtime: Runtime, userId: string, id: string): Promise<AutomationEntry> {
  const entry = await findEntry(runtime, userId, { id })
  if (!entry) throw notFound('automation')
  return entry
}

/** Why the user's plan does not allow it, or null if it does. */
export function lockOf({ automation, user, olderCustoms }: AutomationEntry): PaywallReason | null {
  const builtIn = builtInOf(automation.kind)
  if (builtIn) return tierLock(user.plan, builtIn)
  return olderCustoms < PLANS[user.plan].customAutomations ? null : { kind: 'limit', limit: 'customAutomations' }
}

export function isActive(entry: AutomationEntry): boolean {
  return entry.automation.isEnabled && !lockOf(entry)
}

/** The built-ins report news, and an export never has any. A custom one may ask for something else. */
export function hasNothingToReport({ kind }: AutomationRow, { isSnapshot }: { isSnapshot: boolean }): boolean {
  return isSnapshot && kind !== 'custom'
}

export const NOTHING_TO_REPORT = 'An export never changes, so there is no news to report. Connect Instagram to run it.'

/** Its trigger takes a look, and makes a run only if that finds something. */
export function onlyChecks({ automation }: AutomationEntry): boolean {
  return builtInOf(automation.kind)?.check !== undefined
}

export function isSchedule(trigger: Trigger): trigger is Schedule {
  return 'time' in trigger
}
