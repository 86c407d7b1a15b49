import { AUDIENCE_MINIMUM, DAY_MS } from '@iaa/analytics'
import { dailyFollows, demographics } from '@iaa/db'
import { and, eq, gt, sql } from 'drizzle-orm'
import { chunk, range, sumBy } from 'es-toolkit'

import { readDemographics, readFollows } from '../graph/audience.ts'
import { instagramMidnight } from './instagram-days.ts'
import { DAILY_MS, later } from './schedule.ts'
import type { Sync } from './session.ts'

const SETTLES_AFTER_MS = 2 * DAY_MS
// Instagram refuses a window over 30 days, which 30 days across a clock change would be.
const DAYS_KEPT_BY_INSTAGRAM = 29
const DAYS_AT_ONCE = 5

function offersAudience({ connection }: Sync): boolean {
  return connection.hasInsightsPermission && connection.profile.followers >= AUDIENCE_MINIMUM
}

/** A part that Instagram does not give this time keeps its last reading, and is asked for again at the next refresh. */
export async function syncDemographics(sync: Sync): Promise<void> {
  const { runtime, graph, connection } = sync
  if (!offersAudience(sync)) return
  const parts = await readDemographics(graph, connection.igUserId)
  if (!Object.values(parts).some(Boolean)) return
  const reading = { ...parts, takenAt: runtime.clock.now() }
  await sync.save(
    { demographicsDueAt: Object.values(parts).every(Boolean) ? later(reading.takenAt, DAILY_MS) : null },
    async () => {
      await runtime.db
        .insert(demographics)
        .values({ connectionId: connection.id, ...reading })
        .onConflictDoUpdate({ target: demographics.connectionId, set: reading })
    },
  )
}

/** Oldest first. */
function finishedDays(now: Date): { startsAt: Date; endsAt: Date }[] {
  const midnights = range(DAYS_KEPT_BY_INSTAGRAM, -1, -1).map(daysAgo => instagramMidnight(now, daysAgo))
  return midnights.slice(1).map((endsAt, index) => ({ startsAt: midnights[index]!, endsAt }))
}

async function readNewDays(
  { runtime, graph, connection }: Sync,
  now: Date,
): Promise<(typeof dailyFollows.$inferInsert)[]> {
  const days = finishedDays(now)
  const total = await readFollows(graph, connection.igUserId, days[0]!.startsAt, days.at(-1)!.endsAt)
  if (!total) return []
  const stored = await runtime.db
    .select()
    .from(dailyFollows)
    .where(and(eq(dailyFollows.connectionId, connection.id), gt(dailyFollows.endsAt, days[0]!.startsAt)))
  const isSettling = (endsAt: Date): boolean => later(endsAt, SETTLES_AFTER_MS) > now
  const wanted = days.filter(
    ({ endsAt }) => isSettling(later(endsAt, DAY_MS)) || !stored.some(day => +day.endsAt === +endsAt),
  )

  const read: (typeof dailyFollows.$inferInsert)[] = []
  for (const batch of chunk(wanted, DAYS_AT_ONCE)) {
    await Promise.all(
      batch.map(async ({ startsAt, endsAt }) => {
        const day = await readFollows(graph, connection.igUserId, startsAt, endsAt)
        // The newest days can be placeholders of zero.
        if (day && (day.follows + day.unfollows > 0 || !isSettling(endsAt)))
          read.push({ connectionId: connection.id, endsAt, ...day })
      }),
    )
  }
  // Days that add up to far more than the whole window are that window's total, repeated.
  return sumBy(read, day => day.follows + day.unfollows) > 1.5 * (total.follows + total.unfollows) ? [] : read
}

/** Instagram gives one total for any window, so each day takes a call of its own. */
export async function syncDailyFollows(sync: Sync): Promise<void> {
  const now = sync.runtime.clock.now()
  const days = offersAudience(sync) ? await readNewDays(sync, now) : []
  await sync.finish({ followsDueAt: later(now, DAY_MS) }, async () => {
    if (days.length === 0) return
    await sync.runtime.db
      .insert(dailyFollows)
      .values(days)
      .onConflictDoUpdate({
        target: [dailyFollows.connectionId, dailyFollows.endsAt],
        set: { follows: sql`excluded.follows`, unfollows: sql`excluded.unfollows` },
      })
    sync.runtime.realtime.changed(sync.connection.userId, 'home')
  })
}
