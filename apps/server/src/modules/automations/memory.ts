import { DAY_MS, formatDate, localTime, startOfDay } from '@iaa/analytics'
import { toPlainText } from '@iaa/contracts'
import type { AutomationRunRow, PostLog, RunMemo } from '@iaa/db'
import { automationRuns, postLogs } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, desc, eq, gt, lt } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import type { CurrentAccount } from '../instagram/index.ts'
import { loadAccount } from '../instagram/index.ts'
import { lockUser } from '../users/index.ts'
import { extendLog } from './measures/post-log.ts'

// What automations remember of an account between runs.

const BRIEFINGS_REMEMBERED_MS = 90 * DAY_MS
const OUTPUTS = { whole: 3, wholeLength: 1000, openings: 40, openingLength: 140 }

export async function readPostLog(runtime: Runtime, { connectionId }: CurrentAccount): Promise<PostLog> {
  const [row] = await runtime.db.select().from(postLogs).where(eq(postLogs.connectionId, connectionId))
  return row?.log ?? {}
}

/** Adds the latest sync's counts to the log. */
export function logPosts(runtime: Runtime, userId: string): Promise<void> {
  return runtime.transaction(async () => {
    const account = await loadAccount(runtime, await lockUser(runtime, userId))
    if (!account) return
    const log = extendLog(await readPostLog(runtime, account), account)
    await runtime.db
      .insert(postLogs)
      .values({ connectionId: account.connectionId, log })
      .onConflictDoUpdate({ target: postLogs.connectionId, set: { log } })
  })
}

type RunOwner = Pick<AutomationRunRow, 'userId' | 'kind' | 'automationId' | 'connectionId'>

function doneBefore({ userId, kind, automationId, connectionId }: RunOwner): SQL | undefined {
  return and(
    eq(automationRuns.userId, userId),
    eq(automationRuns.kind, kind),
    eq(automationRuns.automationId, automationId!),
    eq(automationRuns.connectionId, connectionId!),
    eq(automationRuns.status, 'done'),
  )
}

/** What briefings said on earlier days, newest first. Today's are left out, so that running one again tells the same news. */
export async function readMemos(runtime: Runtime, run: RunOwner, timeZone: string): Promise<RunMemo[]> {
  const now = runtime.clock.now().getTime()
  const today = new Date(startOfDay(localTime(now, timeZone).day, timeZone))
  const rows = await runtime.db
    .select({ memo: automationRuns.memo })
    .from(automationRuns)
    .where(
      and(
        doneBefore(run),
        lt(automationRuns.startedAt, today),
        gt(automationRuns.startedAt, new Date(now - BRIEFINGS_REMEMBERED_MS)),
      ),
    )
    .orderBy(desc(automationRuns.position))
  return rows.flatMap(({ memo }) => memo ?? [])
}

/** A custom automation's own outputs, newest first: the last few whole, and the openings of those before. */
export async function readEarlierOutputs(runtime: Runtime, run: AutomationRunRow, timeZone: string): Promise<string[]> {
  const rows = await runtime.db
    .select({ at: automationRuns.createdAt, output: automationRuns.output })
    .from(automationRuns)
    .where(doneBefore(run))
    .orderBy(desc(automationRuns.position))
    .limit(OUTPUTS.openings)
  return rows.flatMap(({ at, output }, index) => {
    const text = toPlainText({ blocks: output!.blocks.filter(({ type }) => type === 'prose') })
    return text
      ? `${formatDate(at, timeZone)}: ${text.slice(0, index < OUTPUTS.whole ? OUTPUTS.wholeLength : OUTPUTS.openingLength).toWellFormed()}`
      : []
  })
}
