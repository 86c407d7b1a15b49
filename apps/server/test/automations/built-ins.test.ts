import { toPlainText } from '@iaa/contracts'
import { buyPlan } from '@iaa/driver/billing'
import { connectInstagram } from '@iaa/driver/instagram'
import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { DAY, HOUR, refusalOf, serveForTests } from '../support/server.ts'
import { automationKit } from './support.ts'

const server = await serveForTests()
const { instagram, model } = server.simulators
const { advanceTo, newCreator, setModel } = automationKit(server)

it('starts with what the plan allows, and refuses the rest', async () => {
  const creator = await newCreator()
  const states = async () => (await creator.api('/automations')).builtIn.map(({ state }) => state)
  expect(await states()).toEqual(['on', 'on', 'locked', 'locked'])
  const review = await creator.builtIn('weeklyReview')
  for (const attempt of [() => creator.runNow(review), () => creator.change(review, { isEnabled: true })])
    expect(await refusalOf(attempt())).toMatchObject({ status: 402, paywall: { kind: 'tier', plan: 'elite' } })
  for (const body of [{ name: 'Mine' }, { threshold: 5 }, { trigger: { type: 'weekly', weekday: 1, time: '9' } }])
    expect(await refusalOf(creator.change(await creator.builtIn('briefing'), body))).toMatchObject({ status: 400 })

  await buyPlan(creator, 'elite')
  expect(await states()).toEqual(['on', 'on', 'on', 'on'])
  const thisWeek = creator.file.posts.filter(post => Date.parse(post.postedAt) > server.runtime.clock.now() - 7 * DAY)
  expect(toPlainText((await creator.runNow(review)).output)).toContain(`You published ${thisWeek.length} posts`)
})

describe('the daily briefing', () => {
  it('sets the day against a normal one, is short when nothing happened, and varies its advice', async () => {
    const creator = await newCreator({ historyDays: 20 })
    await creator.switchOff('growthTracking')
    for (const day of range(1, 7)) {
      instagram.setFollowers(creator.accountId, 10_000 + day * 20 + (day >= 2 ? 300 : 0))
      await advanceTo('08:00')
    }
    const briefings = (await creator.inbox()).reverse()
    expect(toPlainText(briefings[1].body)).toMatch(
      /gained 320 followers since yesterday, well above your usual \+\d+ a day/,
    )
    expect(briefings.at(-1).title).toBe('A quiet day: +20 followers')
    expect(toPlainText(briefings.at(-1).body).split(/\s+/).length).toBeLessThan(70)
    const advice = briefings.map(({ body }) => body.blocks.at(-1).items.at(-1).title)
    expect(advice.filter((title, day) => title === advice[day - 1])).toEqual([])
  })

  it('fills Home, but not once another account is connected', async () => {
    const creator = await newCreator()
    const onHome = async () => (await creator.api('/home')).overview.briefing.runId
    expect(await onHome()).toBeNull()
    await advanceTo('08:00')
    expect(await onHome()).toBe((await creator.runs('briefing'))[0].id)
    await connectInstagram(creator, 'newcomer')
    expect(await onHome()).toBeNull()
  })

  it("takes a model's words only when they keep the figures", async () => {
    const creator = await newCreator()
    const briefing = await creator.builtIn('briefing')
    const computed = (await creator.runNow(briefing)).output
    expect(computed.answeredBy).toBe('analyst')

    setModel('connected')
    model.script(
      { text: `Good news first. ${computed.blocks[0].text}` },
      { text: 'You have 77,777 followers!' },
      { text: 'What a lovely day.' },
      { failure: 'serverError' },
    )
    expect((await creator.runNow(briefing)).output).toMatchObject({
      answeredBy: 'model',
      blocks: { 0: { markdown: expect.stringContaining('Good news first') } },
    })
    for (const _ of range(3))
      expect(await creator.runNow(briefing)).toMatchObject({
        status: 'done',
        output: { answeredBy: 'analyst', blocks: { 0: computed.blocks[0] } },
      })
  })
})

describe('growth tracking', () => {
  it('alerts strictly past the threshold, up or down, and its other checks are not runs', async () => {
    const creator = await newCreator({ historyDays: 31 })
    await creator.switchOff('briefing')
    const dayWith = async followers => {
      instagram.setFollowers(creator.accountId, followers)
      await advanceTo('08:00')
    }
    await dayWith(10_000)
    await dayWith(10_100)
    expect([await creator.runs(), await creator.used()]).toEqual([[], 0])
    expect((await creator.builtIn('growthTracking')).lastCheck.finding).toBe('+100 followers')

    const post = instagram.addPost(creator.accountId, {
      postedAt: new Date(+server.runtime.clock.now() + HOUR).toISOString(),
    })
    await dayWith(10_201)
    const [{ title, body }] = await creator.inbox()
    expect(title).toBe('+101 followers since yesterday')
    expect(body.blocks).toMatchObject([
      {},
      { figures: [{ value: 10_201 }, { value: 101 }, { label: 'Last 7 days' }, { label: 'Last 30 days' }] },
      { type: 'line' },
      {},
      { posts: [{ id: post.id }] },
    ])

    await creator.change(await creator.builtIn('growthTracking'), { threshold: '10' })
    await dayWith(10_190)
    expect((await creator.inbox())[0].preview).toContain('lost 11 followers since yesterday, past your threshold of 10')
    expect(await creator.used()).toBe(2)
  })

  it('states the span after a gap', async () => {
    const creator = await newCreator()
    instagram.setFollowers(creator.accountId, 10_500)
    await server.advance(3 * DAY)
    expect((await creator.runs('growthTracking'))[0].summary).toMatch(/^\+500 followers in the 3 days since /)
  })
})

describe('the engagement alert', () => {
  async function postAndWaitADay(creator, counts) {
    const post = instagram.addPost(creator.accountId, counts)
    for (const _ of range(2)) await server.advance(12 * HOUR)
    return post
  }

  it.each([
    [150, false],
    [50, false],
    [151, true],
    [49, true],
  ])('with %i against an average of 100, fires: %s', async (engagement, fires) => {
    const creator = await newCreator({ plan: 'pro' })
    await postAndWaitADay(creator, { likes: engagement - 5, comments: 5 })
    expect(await creator.runs('engagementAlert')).toHaveLength(fires ? 1 : 0)
    expect((await creator.builtIn('engagementAlert')).lastCheck.finding).toBe(
      `${Math.abs(engagement - 100)}% ${engagement > 100 ? 'above' : 'below'} average`,
    )
  })

  it('compares first days with first days, names the outlier, and checks each post once', async () => {
    const creator = await newCreator({ plan: 'pro' })
    const hit = await postAndWaitADay(creator, { likes: 1290, comments: 10, caption: 'The big one' })
    instagram.changePost(creator.accountId, hit.id, { likes: 50_000 })
    const post = await postAndWaitADay(creator, { likes: 85, comments: 5 })
    await server.advance(DAY)

    const alerts = (await creator.inbox()).filter(item => item.kind === 'alert')
    expect(alerts.map(item => item.title)).toEqual([
      expect.stringContaining('slow start'),
      expect.stringContaining('taking off'),
    ])
    const text = toPlainText(alerts[0].body)
    expect(text).toContain(
      'got 90 likes + comments in its first 24 hours, 55% below the average of 200 for the 12 posts before it',
    )
    expect(text).toContain('“The big one”, with 1,300. This one is 10% below the median of 100')
    expect(text).toContain(post.permalink)
  })

  it('stays silent on Free', async () => {
    const creator = await newCreator()
    await postAndWaitADay(creator, { likes: 5000 })
    expect(await creator.runs('engagementAlert')).toEqual([])
  })
})
