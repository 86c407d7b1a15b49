import { randomUUID } from 'node:crypto'

import type { ConnectionRow } from '@iaa/db'
import { igConnections } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, sql } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

import type { Runtime } from '../../../runtime.ts'
import { endAccess, graphFor, isCurrentOf } from '../connections.ts'
import type { GraphClient } from '../graph/client.ts'
import { GraphFailure } from '../graph/failure.ts'
import { later, LEASE_IS_FREE, REFRESH_EVERY_MS } from './schedule.ts'

const LEASE_END = sql`clock_timestamp() + interval '15 seconds'`
const RENEW_EVERY_MS = 4000
const FIRST_RETRY_MS = 15_000
const RELEASED = { leaseId: null, leaseUntil: null }

export type Changes = PgUpdateSetSource<typeof igConnections>

/** The one sync of a connection that is under way. */
export interface Sync {
  runtime: Runtime
  /** As last saved. */
  connection: ConnectionRow
  graph: GraphClient
  /** Updates the connection and runs `write` in one transaction, unless the connection has been ended or replaced meanwhile. */
  save: (changes: Changes, write?: () => Promise<void>) => Promise<void>
  /** The last save, which also frees the connection. */
  finish: Sync['save']
}

class Superseded extends Error {}

/** Puts the connection's schedule on hold: as long as Instagram asks, ever longer in an outage, and a whole period after a refusal. */
function setback({ connection, graph, runtime }: Sync, kind: GraphFailure['kind']): Changes {
  const now = runtime.clock.now()
  const problem = graph.pauseMs > 0 ? 'throttled' : kind === 'unavailable' || kind === 'personal' ? kind : 'refused'
  const waitMs =
    graph.pauseMs ||
    Math.min(REFRESH_EVERY_MS, problem === 'unavailable' ? FIRST_RETRY_MS * 2 ** connection.failures : Infinity)
  return {
    ...RELEASED,
    problem,
    failures: connection.failures + 1,
    lastFailureAt: now,
    pausedUntil: later(now, waitMs),
  }
}

async function recordFailure(sync: Sync, isOurs: SQL, error: unknown): Promise<void> {
  const { runtime, connection } = sync
  const kind = error instanceof GraphFailure ? error.kind : 'unavailable'
  runtime.log[error instanceof GraphFailure ? 'warn' : 'error'](
    { err: error, connectionId: connection.id },
    'sync fell short',
  )
  runtime.metrics.syncErrors.inc({ kind })
  if (kind === 'expired' || kind === 'checkpoint' || kind === 'revoked')
    return endAccess(runtime, connection.userId, kind, isOurs)
  await runtime.db.update(igConnections).set(setback(sync, kind)).where(isOurs)
  runtime.realtime.changed(connection.userId, 'instagram', 'home')
}

/**
 * Runs `work` while holding the lease of the user's active connection, if the lease is free and `condition` holds.
 * Null if it did not start. A failure is recorded on the connection, not thrown.
 */
export async function withSync(
  runtime: Runtime,
  userId: string,
  condition: SQL | undefined,
  work: (sync: Sync) => Promise<void>,
): Promise<{ connection: ConnectionRow; hasFailed: boolean } | null> {
  const leaseId = randomUUID()
  const [connection] = await runtime.db
    .update(igConnections)
    .set({ leaseId, leaseUntil: LEASE_END })
    .where(and(isCurrentOf(userId), eq(igConnections.status, 'active'), LEASE_IS_FREE, condition))
    .returning()
  if (!connection) return null

  const isOurs = and(eq(igConnections.id, connection.id), eq(igConnections.leaseId, leaseId))!
  const sync: Sync = {
    runtime,
    connection,
    graph: graphFor(runtime, connection),
    save: (changes, write) =>
      runtime.transaction(async () => {
        const [saved] = await runtime.db
          .update(igConnections)
          .set({ ...changes, dataVersion: sql`${igConnections.dataVersion} + 1` })
          .where(isOurs)
          .returning()
        if (!saved) throw new Superseded()
        sync.connection = saved
        await write?.()
      }),
    finish(changes, write) {
      const { pauseMs } = sync.graph
      const pause =
        pauseMs > 0
          ? { problem: 'throttled' as const, pausedUntil: later(runtime.clock.now(), pauseMs) }
          : { problem: null, pausedUntil: null }
      return sync.save({ ...changes, ...RELEASED, ...pause, failures: 0, lastFailureAt: null }, write)
    },
  }

  const renewal = setInterval(
    () => runtime.background.track(runtime.db.update(igConnections).set({ leaseUntil: LEASE_END }).where(isOurs)),
    RENEW_EVERY_MS,
  )
  try {
    await work(sync)
    return { connection: sync.connection, hasFailed: false }
  } catch (error) {
    if (!(error instanceof Superseded)) await recordFailure(sync, isOurs, error)
    return { connection: sync.connection, hasFailed: true }
  } finally {
    clearInterval(renewal)
  }
}
