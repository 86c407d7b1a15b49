import { DAY_MS, HOUR_MS } from '@iaa/analytics'
import { triggerInputSchema } from '@iaa/contracts'
import { range } from 'es-toolkit'
import { expect, it } from 'vitest'

import { makeAccount, makePost, NOW } from '../../../../../packages/analytics/test/accounts.ts'
import { extendLog } from './measures/post-log.ts'
import { measure } from './measures/watched.ts'
import { replay } from './replay.ts'

const threshold = (metric, op, value) => ({ type: 'threshold', metric, op, value })
const observing = (posts, postLog = {}) => ({ account: makeAccount(posts), postLog })

it('replays a fall in reach as one event, and takes no change of format for one', () => {
  const drop = threshold('reachChange', 'below', 25)
  const fallen = observing(range(1, 90, 2).map(age => makePost(age, { reach: age < 16 ? 600 : 1000 })))
  expect(replay(drop, fallen, NOW).summary).toMatch(/fired once in the last 30 days: Mar \d+/)
  expect(replay(threshold('reachChange', 'above', 25), fallen, NOW).summary).toContain('would not have fired')

  const isPhoto = age => age < 12 || age % 3 === 0
  const mixed = range(1, 90).map(age =>
    makePost(age, isPhoto(age) ? { reach: 300 } : { mediaType: 'reel', reach: 1000 }),
  )
  expect(measure(drop, observing(mixed), NOW).value).toBe(0)
})

it('sets a young post against what earlier posts had at its age', () => {
  const earlier = range(3, 15).map(age => makePost(age, { likes: 1000 }))
  const counts = ({ postedAt }) =>
    [
      [1, 100],
      [7, 400],
    ].map(([hours, engagement]) => ({ takenAt: postedAt + hours * HOUR_MS, engagement, reach: null }))
  const postLog = Object.fromEntries(earlier.map(post => [post.id, counts(post)]))
  const posts = [makePost(4 / 24, { likes: 750 }), ...earlier]
  const pace = threshold('postPace', 'above', 2)
  expect(measure(pace, observing(posts, postLog), NOW)).toMatchObject({ value: 3, display: '3× its usual' })
  // Unwatched, they count with their totals, so that nothing fires on a guess.
  expect(measure(pace, observing(posts), NOW).display).toBe('at least 0.75× its usual')
  expect(measure(pace, observing([{ ...posts[0], isTrial: true }, ...earlier], postLog), NOW)).toBeNull()
})

it("keeps a post's first two days and its last two, however often it is synced", () => {
  const posts = [makePost(0)]
  const log = range(1, 30 * 24).reduce(
    (kept, hour) => extendLog(kept, makeAccount(posts, { syncedAt: NOW + hour * HOUR_MS })),
    {},
  )
  expect(log.p0.filter(({ takenAt }) => takenAt <= NOW + 2 * DAY_MS)).toHaveLength(48)
  expect(log.p0.length).toBeLessThanOrEqual(53)
})

it.each([
  ['postPace', 'above', 1, 'above 1'],
  ['postPace', 'below', 2, 'above 1'],
  ['reachChange', 'below', -20, 'without a minus sign'],
  ['engagementChange', 'below', 120, 'more than 100%'],
])('refuses %s %s %d', (metric, op, value, message) => {
  expect(triggerInputSchema.safeParse(threshold(metric, op, value)).error.issues[0].message).toContain(message)
})
