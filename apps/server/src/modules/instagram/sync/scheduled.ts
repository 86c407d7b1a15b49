import { DAY_MS } from '@iaa/analytics'
import { igConnections } from '@iaa/db'
import { lte } from 'drizzle-orm'

import type { Runtime } from '../../../runtime.ts'
import { GraphFailure, orFailure } from '../graph/failure.ts'
import { accountChangedQueue } from '../queues.ts'
import { syncDailyFollows, syncDemographics } from './audience.ts'
import { POSTS_WITH_ATTENTION } from './extras/attention.ts'
import { syncExtras } from './extras/index.ts'
import { walkCompleted, walkHistory } from './history.ts'
import { finishNewest, readNewest } from './newest.ts'
import { LATEST_READING_MS, PAGE_SIZE } from './post-store.ts'
import { announcePosts, insightsGained, isDue, nextRefreshAfter, requestSync, SYNC_PRIORITY } from './schedule.ts'
import type { Sync } from './session.ts'
import { withSync } from './session.ts'

export async function announceSync({ runtime, connection: { userId, hasWholeHistory } }: Sync): Promise<void> {
  await runtime.jobs.send(accountChangedQueue, { data: { userId, change: 'synced' } })
  if (hasWholeHistory) await announcePosts(runtime, userId)
  runtime.realtime.changed(userId, 'instagram', 'home')
}

/** The profile, one page of posts and the demographics: enough for Home, in five calls when all goes well. */
async function firstSync(sync: Sync): Promise<void> {
  const {
    runtime,
    connection: { userId, igUserId },
  } = sync
  const { changes, write, lastPage, listed } = await readNewest(sync, {
    posts: PAGE_SIZE,
    ageMs: 0,
    readsProfile: true,
    isThorough: true,
  })
  await sync.save({ ...changes, firstSyncStage: 'audience' }, write)
  runtime.realtime.changed(userId, 'instagram')

  const outcome = lastPage.interruption ?? (await orFailure(syncDemographics(sync)))
  const now = runtime.clock.now()
  const synced = { firstSyncStage: null, lastSyncAt: now, extrasDueAt: now, followsDueAt: now, historyDueAt: now }
  if (outcome instanceof GraphFailure) {
    // Home need not wait out a pause. The refresh stays due, and fetches what is missing.
    await sync.save(synced, () => announceSync(sync))
    throw outcome
  }
  const history = lastPage.next
    ? { historyCursor: { after: lastPage.next, listed, hasGaps: lastPage.hasGaps, lastId: lastPage.posts.at(-1)?.id } }
    : walkCompleted(now, lastPage.hasGaps)
  await sync.finish({ ...synced, ...history, refreshDueAt: nextRefreshAfter(now, igUserId) }, () => announceSync(sync))
}

async function refresh(sync: Sync): Promise<void> {
  const {
    runtime,
    connection: { igUserId, demographicsDueAt, hasInsightsPermission },
  } = sync
  const { changes, write, lastPage } = await readNewest(sync, {
    posts: PAGE_SIZE,
    ageMs: 90 * DAY_MS,
    readsProfile: true,
    isThorough: true,
  })
  await sync.save(changes, write)
  if (lastPage.interruption) throw lastPage.interruption
  const now = runtime.clock.now()
  if (isDue(demographicsDueAt ?? now, now)) await syncDemographics(sync)
  const hasGainedInsights = !hasInsightsPermission && sync.connection.hasInsightsPermission
  await sync.finish(
    { refreshDueAt: nextRefreshAfter(now, igUserId), extrasDueAt: now, ...(hasGainedInsights && insightsGained(now)) },
    () => announceSync(sync),
  )
}

async function takeReadings(sync: Sync): Promise<void> {
  await finishNewest(
    sync,
    await readNewest(sync, { posts: 10, ageMs: LATEST_READING_MS, readsProfile: false, isThorough: false }),
  )
}

/** Holds the schedule until the account is connected again. */
function rest(sync: Sync): Promise<void> {
  return sync.save({ leaseId: null, leaseUntil: null, readingDueAt: null, pausedUntil: new Date('9999-01-01') })
}

function mostUrgentStep({ connection, runtime }: Sync): (sync: Sync) => Promise<void> {
  const now = runtime.clock.now()
  if (connection.firstSyncStage) return firstSync
  if (connection.isSnapshot) return connection.hasWholeHistory ? rest : walkHistory
  if (isDue(connection.refreshDueAt, now)) return refresh
  if (isDue(connection.readingDueAt, now)) return takeReadings
  const lacksRecentPosts =
    !connection.hasWholeHistory && (connection.historyCursor?.listed ?? Infinity) < POSTS_WITH_ATTENTION
  if (lacksRecentPosts) return walkHistory
  if (isDue(connection.extrasDueAt, now)) return syncExtras
  return isDue(connection.followsDueAt, now) ? syncDailyFollows : walkHistory
}

/** Takes one step and queues up again, so that a long history never keeps other accounts waiting. */
export async function syncNextStep(runtime: Runtime, userId: string): Promise<void> {
  const step = await withSync(runtime, userId, lte(igConnections.nextSyncAt, runtime.clock.now()), sync =>
    mostUrgentStep(sync)(sync),
  )
  if (step && !step.hasFailed && isDue(step.connection.nextSyncAt, runtime.clock.now()))
    await requestSync(runtime, [userId], SYNC_PRIORITY.continued)
}

/** Takes the user's 24-hour readings that are due, and nothing else. */
export async function takeDueReadings(runtime: Runtime, userId: string): Promise<void> {
  await withSync(runtime, userId, lte(igConnections.readingDueAt, runtime.clock.now()), takeReadings)
}
