import { randomUUID } from 'node:crypto'

import type { Profile } from '@iaa/analytics'
import { DAY_MS, formatDate } from '@iaa/analytics'
import type { ConnectionStatus } from '@iaa/contracts'
import type { ConnectionRow } from '@iaa/db'
import { igConnections, igConsents } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, inArray, lte, ne, sql } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { addNotice } from '../inbox/index.ts'
import { lockUser } from '../users/index.ts'
import { GraphClient } from './graph/client.ts'
import type { Grant } from './graph/login.ts'
import { explainProblem } from './problems.ts'
import { accountChangedQueue, instagramErasedQueue, simulatedAccountQueue } from './queues.ts'
import { insightsGained, later, requestSync, SYNC_PRIORITY } from './sync/schedule.ts'
import { seal, unseal } from './token-vault.ts'

export const KEPT_FOR_MS = 30 * DAY_MS

// Without its lease, a sync that is still running can write nothing.
const WITHOUT_ACCESS = { accessTokenEnc: null, tokenExpiresAt: null, leaseId: null, leaseUntil: null }

export function isCurrentOf(userId: string): SQL {
  return and(eq(igConnections.userId, userId), igConnections.isCurrent)!
}

export async function findConnection(runtime: Runtime, userId: string): Promise<ConnectionRow | undefined> {
  return (await runtime.db.select().from(igConnections).where(isCurrentOf(userId)))[0]
}

export async function connectionStatus(runtime: Runtime, userId: string): Promise<ConnectionStatus | 'none'> {
  return (
    (await runtime.db.select({ status: igConnections.status }).from(igConnections).where(isCurrentOf(userId)))[0]
      ?.status ?? 'none'
  )
}

export function graphFor(
  { services }: Runtime,
  { userId, accessTokenEnc }: Pick<ConnectionRow, 'userId' | 'accessTokenEnc'>,
): GraphClient {
  return new GraphClient(services.meta, () => unseal(services.tokenKeys, userId, accessTokenEnc!))
}

async function announceStatus(runtime: Runtime, userId: string): Promise<void> {
  await runtime.jobs.send(accountChangedQueue, { data: { userId, change: 'status' } })
  runtime.realtime.changed(userId, 'instagram', 'home', 'notes', 'chat', 'tools', 'automations', 'inbox')
}

// A purge that is already counting down keeps its date.
function purgeDate(now: Date): SQL {
  return sql`coalesce(${igConnections.purgeAt}, ${later(now, KEPT_FOR_MS).toISOString()})`
}

/** Makes this account the user's current one. One that was connected before keeps its data, and any other starts its countdown. Needs the user's lock. */
export async function activateConnection(
  runtime: Runtime,
  userId: string,
  { igUserId, profile, grant }: { igUserId: string; profile: Profile; grant: Grant },
): Promise<void> {
  const now = runtime.clock.now()
  await runtime.db
    .update(igConnections)
    .set({
      ...WITHOUT_ACCESS,
      isCurrent: false,
      status: 'revoked',
      problem: 'disconnected',
      replacedAt: now,
      purgeAt: purgeDate(now),
    })
    .where(and(isCurrentOf(userId), ne(igConnections.igUserId, igUserId)))

  const lackedInsights = and(
    eq(igConnections.userId, userId),
    eq(igConnections.igUserId, igUserId),
    eq(igConnections.hasInsightsPermission, false),
  )
  if (grant.hasInsightsPermission) await runtime.db.update(igConnections).set(insightsGained(now)).where(lackedInsights)

  const access = {
    ...WITHOUT_ACCESS,
    accessTokenEnc: seal(runtime.services.tokenKeys, userId, grant.token),
    tokenExpiresAt: grant.expiresInSeconds ? later(now, grant.expiresInSeconds * 1000) : null,
    status: 'active' as const,
    metaIds: [igUserId, ...grant.metaIds],
    hasInsightsPermission: grant.hasInsightsPermission,
    connectedAt: now,
    refreshDueAt: now,
  }
  const [connection] = await runtime.db
    .insert(igConnections)
    .values({ ...access, userId, igUserId, profile, createdAt: now })
    .onConflictDoUpdate({
      target: [igConnections.userId, igConnections.igUserId],
      set: {
        ...access,
        isCurrent: true,
        problem: null,
        replacedAt: null,
        purgeAt: null,
        pausedUntil: null,
        lastFailureAt: null,
        failures: 0,
      },
    })
    .returning()

  await requestSync(runtime, [userId], SYNC_PRIORITY.first)
  await announceStatus(runtime, userId)
  if (runtime.settings.APP_MODE === 'demo' && connection!.firstSyncStage)
    await runtime.jobs.send(simulatedAccountQueue, { data: { userId } })
}

/** Drops the token of the user's current connection, if `condition` still holds for it. The creator is told once, unless they did it here. */
export function endAccess(
  runtime: Runtime,
  userId: string,
  problem: 'expired' | 'checkpoint' | 'revoked' | 'disconnected',
  condition?: SQL,
): Promise<void> {
  const status = problem === 'revoked' || problem === 'disconnected' ? 'revoked' : 'expired'
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, userId)
    if (problem === 'disconnected') await runtime.db.delete(igConsents).where(eq(igConsents.userId, userId))
    const [ended] = await runtime.db
      .update(igConnections)
      .set({
        ...WITHOUT_ACCESS,
        status,
        problem,
        purgeAt: status === 'revoked' ? purgeDate(runtime.clock.now()) : null,
      })
      .where(
        and(
          isCurrentOf(userId),
          inArray(igConnections.status, status === 'revoked' ? ['active', 'expired'] : ['active']),
          condition,
        ),
      )
      .returning()
    if (!ended) return
    await announceStatus(runtime, userId)
    if (problem === 'disconnected') return
    const outlook = ended.purgeAt
      ? `Your data is kept until ${formatDate(ended.purgeAt, user.timeZone)}, and then deleted.`
      : 'Nothing has been lost.'
    await addNotice(runtime, {
      userId,
      connectionId: ended.id,
      // The change of status above happens once, so each notice is an occasion of its own.
      occasion: `instagram-${status}:${randomUUID()}`,
      title: 'Reconnect Instagram',
      text: `${explainProblem(problem)} Automations are paused until you reconnect @${ended.profile.username}. ${outlook}`,
    })
  })
}

/** Erases each matching connection with everything read through it or made from it. */
export async function eraseConnections(runtime: Runtime, condition: SQL): Promise<void> {
  for (const { userId } of await runtime.db
    .selectDistinct({ userId: igConnections.userId })
    .from(igConnections)
    .where(condition)) {
    await runtime.transaction(async () => {
      await lockUser(runtime, userId)
      const erased = await runtime.db
        .delete(igConnections)
        .where(and(eq(igConnections.userId, userId), condition))
        .returning()
      await runtime.jobs.send(instagramErasedQueue, { data: { userId } })
      runtime.realtime.changed(userId, 'instagram')
      if (erased.some(connection => connection.isCurrent)) await announceStatus(runtime, userId)
    })
  }
}

export function purgeEndedConnections(runtime: Runtime): Promise<void> {
  return eraseConnections(runtime, lte(igConnections.purgeAt, runtime.clock.now()))
}
