import { DAY_MS, localTime } from '@iaa/analytics'
import { posts, profileSnapshots, users } from '@iaa/db'
import { and, eq, inArray, sql } from 'drizzle-orm'

import type { Sync } from './session.ts'

const KEPT_WHOLE_MS = 35 * DAY_MS
const MOST_AT_ONCE = 10_000

/**
 * Every sync takes a snapshot. Of the old ones this keeps those that a figure is read from: the first, each local
 * day's last and the last before each post. A change of bio stays too.
 */
export async function thinSnapshots({ runtime, connection: { id, userId } }: Sync, now: Date): Promise<void> {
  const { rows } = await runtime.db.execute<{ at: number; nextAt: number; timeZone: string }>(sql`
    with neighbours as (
      select taken_at, lag(taken_at) over by_time as earlier, lead(taken_at) over by_time as later,
        biography is not distinct from lag(biography) over by_time as has_same_bio
      from ${profileSnapshots} where connection_id = ${id} window by_time as (order by taken_at)
    )
    select round(date_part('epoch', taken_at) * 1000) as at, round(date_part('epoch', later) * 1000) as "nextAt",
      (select time_zone from ${users} where id = ${userId}) as "timeZone"
    from neighbours
    where earlier is not null and has_same_bio and later < ${new Date(now.getTime() - KEPT_WHOLE_MS)}
      and not exists (select from ${posts} where connection_id = ${id} and posted_at between taken_at and later)
    order by taken_at desc limit ${MOST_AT_ONCE}`)
  // One taken on the stroke of midnight closes the day before, too.
  const spare = rows.filter(
    ({ at, nextAt, timeZone }) => localTime(at - 1, timeZone).day === localTime(nextAt, timeZone).day,
  )
  const times = spare.map(({ at }) => new Date(at))
  await runtime.db
    .delete(profileSnapshots)
    .where(and(eq(profileSnapshots.connectionId, id), inArray(profileSnapshots.takenAt, times)))
}
