import { crc32 } from 'node:zlib'

import { HOUR_MS } from '@iaa/analytics'
import type { ConnectionRow } from '@iaa/db'
import { igConnections } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, lte, sql } from 'drizzle-orm'
import { chunk } from 'es-toolkit'

import type { Runtime } from '../../../runtime.ts'
import { postsReadQueue, syncQueue } from '../queues.ts'

export const REFRESH_EVERY_MS = 6 * HOUR_MS

/** A little under a day, so that the fourth refresh finds it due. */
export const DAILY_MS = 23 * HOUR_MS

/** Someone is watching a first sync, while no one waits for older posts. */
export const SYNC_PRIORITY = { first: 2, scheduled: 1, continued: 0 }

export const LEASE_IS_FREE: SQL = sql`(${igConnections.leaseUntil} is null or ${igConnections.leaseUntil} < clock_timestamp())`

export function later(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds)
}

export function isDue(dueAt: Date | null, now: Date): boolean {
  return dueAt !== null && dueAt <= now
}

/** Each account has a moment of its own in the six hours, so refreshes stay spread out, also after downtime. */
export function nextRefreshAfter(now: Date, igUserId: string): Date {
  return later(now, REFRESH_EVERY_MS - ((now.getTime() + crc32(igUserId)) % REFRESH_EVERY_MS))
}

/** Schedules what could not be read without the insights permission. */
export function insightsGained(now: Date): Partial<ConnectionRow> {
  return { historyCursor: null, historyDueAt: now, followsDueAt: now }
}

export function requestSync(runtime: Runtime, userIds: string[], priority: number): Promise<void> {
  return runtime.jobs.send(syncQueue, ...userIds.map(userId => ({ data: { userId }, singletonKey: userId, priority })))
}

export function announcePosts(runtime: Runtime, userId: string): Promise<void> {
  return runtime.jobs.send(postsReadQueue, { data: { userId }, singletonKey: userId })
}

export async function requestDueSyncs(runtime: Runtime): Promise<void> {
  const due = await runtime.db
    .select({ userId: igConnections.userId })
    .from(igConnections)
    .where(and(lte(igConnections.nextSyncAt, runtime.clock.now()), LEASE_IS_FREE))
  for (const batch of chunk(due, 1000))
    await requestSync(
      runtime,
      batch.map(row => row.userId),
      SYNC_PRIORITY.scheduled,
    )
}
