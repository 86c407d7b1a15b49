import type { Threshold } from '@iaa/contracts'
import type { PostLog } from '@iaa/db'
import { automations, currentAccountOf } from '@iaa/db'
import { and, eq, isNotNull, sql } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import type { CurrentAccount } from '../instagram/index.ts'
import { loadAccount } from '../instagram/index.ts'
import { lockUser } from '../users/index.ts'
import { builtInOf } from './built-in/index.ts'
import type { AutomationEntry } from './entries.ts'
import { findEntry, isActive, readEntries } from './entries.ts'
import { readPostLog } from './memory.ts'
import { syncUnlessPrepared } from './prepared.ts'
import type { CheckJob, RunToQueue } from './queues.ts'
import { enqueueRuns } from './queues.ts'
import { look } from './thresholds.ts'
import { pauseUntilConnected } from './timetable.ts'

// A check looks at the account, and makes a run only when it finds something. It costs no quota.

function checkBuiltIn(runtime: Runtime, request: Omit<RunToQueue, 'cause'>): Promise<void> {
  const { entry, postId, dueAt } = request
  const { id, kind, threshold, lastCheck } = entry.automation
  return runtime.transaction(async () => {
    const account = await loadAccount(runtime, await lockUser(runtime, entry.user.id))
    // A repeated job would compare the count with itself.
    if (!account || (!postId && lastCheck && lastCheck.at >= dueAt)) return
    const now = runtime.clock.now().getTime()
    const countsFrom = lastCheck?.connectionId === account.connectionId ? lastCheck.countedAt : undefined
    const { isMet, ...found } = builtInOf(kind)!.check!({ account, now, threshold, countsFrom, postId })
    if (isMet)
      await enqueueRuns(runtime, [
        { ...request, cause: 'condition', countsFrom: countsFrom ? new Date(countsFrom) : null },
      ])
    await runtime.db
      .update(automations)
      .set({ lastCheck: { ...found, at: now, connectionId: account.connectionId } })
      .where(eq(automations.id, id))
    runtime.realtime.changed(entry.user.id, 'automations')
  })
}

export async function checkOnSchedule(runtime: Runtime, { userId, automationId, dueAt }: CheckJob): Promise<void> {
  const entry = await findEntry(runtime, userId, { id: automationId })
  if (!entry || !isActive(entry)) return
  const { sync } = await syncUnlessPrepared(runtime, userId, new Date(dueAt))
  if (sync === 'disconnected') await pauseUntilConnected(runtime, userId, automationId)
  else await checkBuiltIn(runtime, { entry, occasion: `due:${dueAt}`, dueAt })
}

export async function checkAfterPost(
  runtime: Runtime,
  { userId, postId }: { userId: string; postId: string },
): Promise<void> {
  const entries = await readEntries(runtime, userId, sql`${automations.trigger}->>'type' = 'afterPost'`)
  for (const entry of entries.filter(isActive))
    await checkBuiltIn(runtime, { entry, occasion: `post:${postId}`, dueAt: runtime.clock.now().getTime(), postId })
}

async function checkThreshold(
  runtime: Runtime,
  entry: AutomationEntry,
  account: CurrentAccount,
  postLog: PostLog,
): Promise<void> {
  const { id, trigger, watch: before } = entry.automation
  const threshold = trigger as Threshold
  const now = runtime.clock.now().getTime()
  // A paused or locked one keeps watching, so that a crossing from that time does not fire later.
  const { watch, seen, fires } = look(threshold, before, { account, postLog }, { now, mayFire: isActive(entry) })
  await runtime.db
    .update(automations)
    .set({
      watch,
      lastCheck: {
        at: now,
        finding: seen?.display ?? (threshold.metric === 'postPace' ? 'no new post' : 'no figure yet'),
        connectionId: account.connectionId,
      },
    })
    .where(eq(automations.id, id))
  if (fires)
    await enqueueRuns(runtime, [
      { entry, cause: 'condition', occasion: `crossing:${now}`, dueAt: now, postId: seen?.post?.id },
    ])
}

/** What a check saw is about one account, and goes when that is no longer the current one. */
export async function forgetOtherAccounts(runtime: Runtime, userId: string): Promise<void> {
  const isOfAnother = sql`(${automations.lastCheck}->>'connectionId')::uuid is distinct from ${currentAccountOf(userId)}`
  await runtime.db
    .update(automations)
    .set({ lastCheck: null, watch: null })
    .where(and(eq(automations.userId, userId), isNotNull(automations.lastCheck), isOfAnother))
}

/** Looks at each of the user's thresholds. The user's lock makes a crossing fire once, however many syncs report it. */
export function checkThresholds(runtime: Runtime, userId: string): Promise<void> {
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, userId)
    const entries = await readEntries(runtime, userId, sql`${automations.trigger}->>'type' = 'threshold'`)
    const account = entries.length > 0 && (await loadAccount(runtime, user))
    if (!account) return
    const postLog = await readPostLog(runtime, account)
    for (const entry of entries) await checkThreshold(runtime, entry, account, postLog)
    runtime.realtime.changed(userId, 'automations')
  })
}
