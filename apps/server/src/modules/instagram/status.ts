import { formatDate, formatDateTime } from '@iaa/analytics'
import type { ConnectedAccount, InstagramStatus } from '@iaa/contracts'
import { consentOutcomeSchema } from '@iaa/contracts'
import type { ConnectionRow, UserRow } from '@iaa/db'
import { igConnections, igConsents, posts, users } from '@iaa/db'
import { and, eq } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { isCurrentOf } from './connections.ts'
import { CONSENT_IS_LIVE } from './consent.ts'
import { explainProblem } from './problems.ts'
import { isDue } from './sync/schedule.ts'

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
    purgesOn: purgeAt && formatDate(purgeAt, timeZone),
  }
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
    choices: row?.choices ?? [],
  }
}
