import { localTime } from '@iaa/analytics'
import { connectInstagram } from '@iaa/driver/instagram'
import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { DAY } from '../support/server.ts'
import { serveInstagram } from './support.ts'

const { server, makeAccount, prepare } = await serveInstagram()

it('thins old follower snapshots without changing the count at any post or at the end of any day', async () => {
  const creator = await prepare(makeAccount(40))
  await connectInstagram(creator, creator.file)
  await creator.api('/me', { method: 'PATCH', body: { timeZone: 'Asia/Kathmandu' } })
  const { id, profile } = await creator.connection()
  await server.runtime.db.execute(sql`
    insert into profile_snapshots (connection_id, taken_at, followers)
    select ${id}, ${server.runtime.clock.now()}::timestamptz - n * interval '3 hours', ${profile.followers} - n
    from generate_series(1, 8 * 365) n on conflict do nothing`)
  await creator.refresh()
  const { posts, followerHistory: before } = await creator.account()

  await server.advance(7 * DAY)
  const after = (await creator.account()).followerHistory.filter(({ takenAt }) => takenAt <= before.at(-1).takenAt)
  const readings = history => ({
    first: history[0],
    recent: history.slice(-8 * 27),
    atPosts: posts.map(post => history.findLast(({ takenAt }) => takenAt <= post.postedAt)),
    byDay: new Map(history.map(snapshot => [localTime(snapshot.takenAt, 'Asia/Kathmandu').day, snapshot])),
  })
  expect(readings(after)).toEqual(readings(before))
  expect(before.length).toBeGreaterThan(2900)
  expect(after.length).toBeLessThan(365 + 8 * 28 + 40)
})
