import { bestTimes, findFindings } from '@iaa/analytics'
import { installation } from '@iaa/db'
import { connectInstagram, giveConsent, returnFromConsent } from '@iaa/driver/instagram'
import { sql } from 'drizzle-orm'
import { medianBy } from 'es-toolkit'
import { expect, it, onTestFinished } from 'vitest'

import { demoCapability } from '../../src/modules/demo/capability.ts'
import { loadAccount } from '../../src/modules/instagram/index.ts'
import { startServer } from '../../src/server.ts'
import { POSTGRES_URL } from '../support/database.ts'
import { DAY, HOUR } from '../support/server.ts'
import { serveInstagram } from './support.ts'

const { server, runtime, ago, makeAccount } = await serveInstagram()

const nextDay = creator => creator.api('/demo/next-day', { method: 'POST' })

it('the newcomer has 8 posts, under 100 followers and no audience', async () => {
  const creator = await server.signIn()
  expect((await connectInstagram(creator, 'newcomer')).account).toMatchObject({ postCount: 8, followers: 64 })
  expect((await loadAccount(runtime, creator.user)).demographics).toBeNull()
})

it("the established creator comes with follower history, three posting slots in the user's own zone, and patterns to find", async () => {
  const creator = await server.signIn({ timeZone: 'Asia/Kathmandu' })
  await returnFromConsent(creator, await giveConsent(creator, ['established']))
  await runtime.catchUp()
  const account = await loadAccount(runtime, creator.user)
  const now = +runtime.clock.now()
  expect(account.followerHistory.length).toBeGreaterThan(100)
  expect(account.dailyFollows).toHaveLength(29)
  expect(bestTimes(account, now).top.map(({ weekday, hour }) => [weekday, hour])).toEqual([
    [2, 19],
    [7, 10],
    [4, 12],
  ])
  expect(findFindings(account, now).length).toBeGreaterThanOrEqual(3)
  expect(new Set(account.posts.map(post => post.caption.split('\n')[0])).size).toBe(account.posts.length)

  expect(account.whyMissing).toEqual({})
  const reels = account.posts.filter(post => post.mediaType === 'reel')
  const typicalLikes = posts => medianBy(posts, post => post.likes)
  expect(typicalLikes(reels.filter(post => post.hashtags.includes('willitsurvive')))).toBeGreaterThan(
    1.4 * typicalLikes(reels),
  )
  expect([reels.filter(post => post.isTrial).length, reels.filter(post => post.skipRate > 65).length]).toEqual([1, 1])
  const aboutClasses = account.recentComments.filter(comment => /course|lessons|workshops/.test(comment.text))
  expect(new Set(aboutClasses.map(comment => comment.postId)).size).toBeGreaterThan(5)
  expect(aboutClasses.filter(comment => comment.isAnswered)).toEqual([])
  const { id } = await creator.api('/chat/threads', { method: 'POST', body: {} })
  const { reply } = await creator.api(`/chat/threads/${id}/messages`, {
    method: 'POST',
    body: { text: 'what do people ask in my comments?', requestId: id },
  })
  expect(reply.text.match(/“.*?”/)[0]).toContain('course')
})

it('the first press of "next day" brings a briefing, with growth tracking\'s alert in it, on Free, whatever the local time', async () => {
  await server.advance(5.5 * HOUR)
  const creators = []
  for (const timeZone of [
    'UTC',
    'Europe/Moscow',
    'Asia/Dubai',
    'Australia/Sydney',
    'Pacific/Auckland',
    'America/Los_Angeles',
  ]) {
    creators.push(await server.signIn({ timeZone }))
    await connectInstagram(creators.at(-1))
  }
  const before = runtime.clock.now()
  await nextDay(creators[0])
  expect(runtime.clock.now() - before).toBe(DAY)
  expect((await runtime.db.select().from(installation))[0].clockOffsetMs).toBe(DAY)
  for (const { api, user } of creators) {
    const runs = (await api('/automations/runs')).items
    expect(runs.map(run => run.kind).sort(), user.timeZone).toEqual(['briefing', 'growthTracking'])
    expect(
      (await api('/inbox')).items.map(item => item.kind),
      user.timeZone,
    ).toEqual(['briefing'])
  }
  expect((await creators[0].api('/inbox')).items[0].createdOn).toMatch(/8:00.AM$/)
}, 60_000)

it('"next day" stops on the way for a post\'s 24-hour reading', async () => {
  const creator = await server.signIn()
  const file = makeAccount(2)
  file.posts[0].postedAt = ago(22 * HOUR)
  await connectInstagram(creator, file)
  await nextDay(creator)
  expect((await loadAccount(runtime, creator.user)).posts[0].dayOne).toMatchObject({ likes: file.posts[0].likes })
})

it.runIf(POSTGRES_URL)('workers and API processes follow a clock that another process moved', async () => {
  const creator = await server.signIn()
  const api = await startServer({ ...runtime.settings, ROLE: 'api' }, { stoppedAt: runtime.clock.now() })
  onTestFinished(api.stop)
  const [workerBefore, apiBefore] = [runtime.clock.now(), api.runtime.clock.now()]
  await runtime.db.update(installation).set({ clockOffsetMs: sql`clock_offset_ms + ${DAY}` })

  await runtime.catchUp()
  await creator.api(`${api.url}/me`, { baseURL: api.url })
  expect([runtime.clock.now() - workerBefore, api.runtime.clock.now() - apiBefore]).toEqual([DAY, DAY])
})

it("live mode has none of the demo's routes, jobs or sweeps", () => {
  const live = { ...runtime, settings: { ...runtime.settings, APP_MODE: 'live', DATABASE_URL: 'postgres://' } }
  expect([demoCapability.routes(live).routes, demoCapability.consumers(live), demoCapability.sweeps(live)]).toEqual([
    [],
    [],
    [],
  ])
})
