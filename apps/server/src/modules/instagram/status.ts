import { formatDate, formatDateTime } from '@iaa/analytics'
import type { ConnectedAccount, InstagramStatus } from '@iaa/contracts'
import { consentOutcomeSchema } from '@iaa/contracts'
import type { ConnectionRow, UserRow } from '@iaa/db'
import { igConnections, igConsents, posts, users } from '@iaa/db'
import { and, eq, not } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { isCurrentOf, KEPT_FOR_MS } from './connections.ts'
import { CONSENT_IS_LIVE } from './consent.ts'
import { explainProblem } from './problems.ts'
import { isDue, later } from './sync/schedule.ts'

function describeAccount(connection: ConnectionRow, postCount: number, now: Date, timeZone: string): ConnectedAccount {
  const { profile, status, problem, firstSyncStage, lastSyncAt, hasWholeHistory, hasInsightsPermission, purgeAt } =
    connection
  return {
    username: profile.username,
    followers: profile.followers,
    status,
    problem: problem && explainProblem(problem),
    firstSyncStage,
    isSyncing: isDue(connection.nextSyncAt, now) || (connection.leaseUntil?.getTime() ?? 0) > Date.now(),
    lastSyncAt: lastSyncAt?.toISOString() ?? null,
    lastSyncOn: lastSyncAt && formatDateTime(lastSyncAt, timeZone),
    postCount,
    hasWholeHistory,
    hasInsightsPermission,
    isSnapshot: connection.isSnapshot,
    purgesOn: purgeAt && formatDate(purgeAt, timeZone),
    purgesOnIfReplaced: formatDate(purgeAt ?? later(now, KEPT_FOR_MS), timeZone),
    isPersonal: problem === 'personal',
  }
}

async function listSetAside(
  runtime: Runtime,
  user: Pick<UserRow, 'id' | 'timeZone'>,
): Promise<InstagramStatus['setAside']> {
  const rows = await runtime.db
    .select({ profile: igConnections.profile, purgeAt: igConnections.purgeAt })
    .from(igConnections)
    .where(and(eq(igConnections.userId, user.id), not(igConnections.isCurrent)))
    .orderBy(igConnections.purgeAt)
  return rows.map(({ profile, purgeAt }) => ({
    username: profile.username,
    purgesOn: formatDate(purgeAt!, user.timeZone),
  }))
}

export async function readInstagramStatus(
  runtime: Runtime,
  user: Pick<UserRow, 'id' | 'timeZone'>,
): Promise<InstagramStatus> {
  const [row] = await runtime.db
    .select({
      connection: igConnections,
      postCount: runtime.db.$count(posts, and(eq(posts.connectionId, igConnections.id), eq(posts.isHidden, false))),
      phase: igConsents.phase,
      choices: igConsents.choices,
    })
    .from(users)
    .leftJoin(igConnections, isCurrentOf(user.id))
    .leftJoin(igConsents, and(eq(igConsents.userId, user.id), CONSENT_IS_LIVE))
    .where(eq(users.id, user.id))
  const account = row?.connection
    ? describeAccount(row.connection, row.postCount, runtime.clock.now(), user.timeZone)
    : null
  const isLearning = row?.phase === 'confirming' || (account?.status === 'active' && account.firstSyncStage !== null)
  return {
    state: consentOutcomeSchema.safeParse(row?.phase).data ?? (isLearning ? 'syncing' : (account?.status ?? 'none')),
    account,
    setAside: await listSetAside(runtime, user),
    choices: row?.choices ?? [],
  }
}
