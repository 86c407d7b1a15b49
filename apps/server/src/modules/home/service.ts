import type { Account } from '@iaa/analytics'
import { answerQuery, formatDateTime } from '@iaa/analytics'
import type { Home } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

import type { Runtime } from '../../runtime.ts'
import { countUnread } from '../inbox/index.ts'
import { loadAccount, readInstagramStatus } from '../instagram/index.ts'
import { readUsage } from '../plans/index.ts'
import { describeStanding } from './standing.ts'

type Overview = NonNullable<Home['overview']>

function describeOverview(account: Account, briefing: Overview['briefing'] | null, now: number): Overview {
  const { timeZone } = account
  const syncedOn = formatDateTime(account.syncedAt, timeZone)
  return {
    briefing: briefing ?? { title: 'Your account at a glance', body: answerQuery(account, { ask: 'summary' }, now), runId: null, createdOn: syncedOn },
    standing: describeStanding(account, now),
    syncedOn,
  }
}

export async function readHome(runtime: Runtime, user: UserRow): Promise<Home> {
  const [account, briefing, usage, unreadCount] = await Promise.all([loadAccount(runtime, user), null, readUsage(runtime, user), countUnread(runtime, user.id)])
  return {
    username: account?.profile.username ?? (await readInstagramStatus(runtime, user)).account?.username ?? null,
    overview: account && describeOverview(account, briefing, runtime.clock.now().getTime()),
    usage,
    unreadCount,
  }
}
