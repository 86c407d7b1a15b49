import { setTimeout as sleep } from 'node:timers/promises'

import type { ConnectionRow } from '@iaa/db'
import { igConnections } from '@iaa/db'
import { eq } from 'drizzle-orm'

import type { Runtime } from '../../../runtime.ts'
import { perRuntime } from '../../../runtime.ts'
import { findConnection } from '../connections.ts'
import { finishNewest, readNewest } from './newest.ts'
import { isDue, later, requestSync, SYNC_PRIORITY } from './schedule.ts'
import { announceSync } from './scheduled.ts'
import type { Sync } from './session.ts'
import { withSync } from './session.ts'

/** Stale: Instagram did not answer for a reason that may pass, so only stored data is at hand. */
export type Freshness = 'fresh' | 'stale' | 'disconnected'

interface SyncDemand {
  /** A sync, or a failed one, this recent counts as this one. */
  sharesWithinMs: number
  /** How long to wait for another sync to make way. */
  patienceMs: number
  work: (sync: Sync) => Promise<void>
}

const POLL_MS = 100

function outcomeWithoutSync(
  { lastSyncAt, lastFailureAt, problem, pausedUntil, firstSyncStage }: ConnectionRow,
  sharedAfter: Date,
  now: Date,
): Freshness | undefined {
  if (lastSyncAt && lastSyncAt > sharedAfter) return 'fresh'
  // An outage is worth another try, but a rate limit is not, and only its own job makes a first sync.
  const mustWait = pausedUntil !== null && pausedUntil > now && (problem === 'throttled' || firstSyncStage !== null)
  if (mustWait || (lastFailureAt && lastFailureAt > sharedAfter)) return 'stale'
}

async function syncOnDemand(
  runtime: Runtime,
  userId: string,
  { sharesWithinMs, patienceMs, work }: SyncDemand,
): Promise<Freshness> {
  const sharedAfter = later(runtime.clock.now(), -sharesWithinMs)
  const givesUpAt = Date.now() + patienceMs
  for (let hasFailed = false; ;) {
    const connection = await findConnection(runtime, userId)
    if (connection?.status !== 'active') return 'disconnected'
    if (connection.isSnapshot) return 'stale'
    const now = runtime.clock.now()
    const known = outcomeWithoutSync(connection, sharedAfter, now)
    if (known || hasFailed || Date.now() > givesUpAt) return known ?? 'stale'

    // The version makes sure that no other sync has finished since we looked.
    const outcome = connection.firstSyncStage
      ? null
      : await withSync(runtime, userId, eq(igConnections.dataVersion, connection.dataVersion), work)
    if (outcome && !outcome.hasFailed) {
      // A scheduled job that met our lease has given up.
      if (isDue(outcome.connection.nextSyncAt, now)) await requestSync(runtime, [userId], SYNC_PRIORITY.scheduled)
      return 'fresh'
    }
    hasFailed = outcome !== null
    if (hasFailed) continue
    // A walk through the history takes the lease page after page, but lets a due refresh go first.
    if (connection.historyCursor && !isDue(connection.refreshDueAt, now))
      await runtime.db.update(igConnections).set({ refreshDueAt: now }).where(eq(igConnections.id, connection.id))
    await sleep(POLL_MS)
  }
}

const syncsForRuns = perRuntime(() => new Map<string, Promise<Freshness>>())

/** Reads the profile and the 25 newest posts, in two calls. Runs that start within a minute share one. Call it outside a transaction. */
export function syncBeforeRun(runtime: Runtime, userId: string): Promise<Freshness> {
  const underWay = syncsForRuns(runtime)
  if (!underWay.has(userId)) {
    underWay.set(
      userId,
      syncOnDemand(runtime, userId, {
        sharesWithinMs: 60_000,
        patienceMs: 30_000,
        work: async sync =>
          finishNewest(sync, await readNewest(sync, { posts: 25, ageMs: 0, readsProfile: true, isThorough: false })),
      }).finally(() => underWay.delete(userId)),
    )
  }
  return underWay.get(userId)!
}

/** The creator's pull to refresh. */
export function syncOnRequest(runtime: Runtime, userId: string): Promise<Freshness> {
  return syncOnDemand(runtime, userId, {
    sharesWithinMs: 0,
    patienceMs: 10_000,
    work: async sync =>
      finishNewest(sync, await readNewest(sync, { posts: 50, ageMs: 0, readsProfile: true, isThorough: false }), () =>
        announceSync(sync),
      ),
  })
}
