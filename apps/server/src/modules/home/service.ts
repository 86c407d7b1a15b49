import type { Account } from '@iaa/analytics'
import { formatDateTime, staleNotice } from '@iaa/analytics'
import type { Home } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

import type { Runtime } from '../../runtime.ts'
import { latestBriefing, previewBriefing } from '../automations/index.ts'
import { countUnread } from '../inbox/index.ts'
import { loadAccount, readInstagramStatus } from '../instagram/index.ts'
import { readUsage } from '../plans/index.ts'
import { tileOf } from '../posts/index.ts'
import { describeStanding } from './standing.ts'

type Overview = NonNullable<Home['overview']>

const LATEST_POSTS = 3

function describeOverview(account: Account, briefing: Overview['briefing'] | null, now: number): Overview {
  const syncedOn = formatDateTime(account.syncedAt, account.timeZone)
  return {
    briefing: briefing ?? { ...previewBriefing({ account, now }), runId: null, isToday: true, createdOn: syncedOn },
    standing: describeStanding(account, now),
    latestPosts: account.posts.slice(0, LATEST_POSTS).map(post => tileOf(account, post)),
    syncedOn,
    staleNotice: staleNotice(account, now)?.text ?? null,
  }
}

export async function readHome(runtime: Runtime, user: UserRow): Promise<Home> {
  const [account, briefing, usage, unreadCount] = await Promise.all([
    loadAccount(runtime, user),
    latestBriefing(runtime, user),
    readUsage(runtime, user),
    countUnread(runtime, user.id),
  ])
  return {
    username: account?.profile.username ?? (await readInstagramStatus(runtime, user)).account?.username ?? null,
    overview: account && describeOverview(account, briefing, runtime.clock.now().getTime()),
    usage,
    unreadCount,
  }
}
