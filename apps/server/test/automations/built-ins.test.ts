import { randomUUID } from 'node:crypto'

import { toPlainText } from '@iaa/contracts'
import { automationRuns, currentAccountOf } from '@iaa/db'
import { buyPlan } from '@iaa/driver/billing'
import { connectInstagram } from '@iaa/driver/instagram'
import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { abandonRun } from '../../src/modules/automations/run.ts'
import { DAY, HOUR, refusalOf, serveForTests } from '../support/server.ts'
import { automationKit } from './support.ts'

const server = await serveForTests()
const { runtime } = server
const { instagram, model, push } = server.simulators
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
  it('remembers what it said on earlier days, but tells the same news when run again', async () => {
    const creator = await newCreator({ historyDays: 20 })
    await creator.switchOff('growthTracking')
    instagram.changePost(creator.accountId, creator.file.posts[0].id, { likes: 900, reach: 90_000 })
    await advanceTo('08:00')
    const [first] = await creator.runs()
    expect(first.summary).toMatch(/is your highest-reach post|× your usual/)
    expect((await creator.runNow(await creator.builtIn('briefing'))).summary).toBe(first.summary)
    await advanceTo('08:00')
    expect((await creator.runs())[0].summary).not.toMatch(/is your highest-reach post|× your usual/)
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

  it('has a model word its idea in one call, and is whole when the model fails', async () => {
    const creator = await newCreator()
    await creator.api('/notes', { method: 'POST', body: { text: 'I never show my face' } })
    // Far past the usual gap, so that it is a day to post.
    await creator.switchOff('growthTracking')
    const briefing = await creator.switchOff('briefing')
    await server.advance(5 * DAY)
    const computed = (await creator.runNow(briefing)).output
    const hookOf = ({ blocks }) => blocks.find(block => block.type === 'draft').text

    setModel('connected')
    const before = model.requests.length
    model.script({
      toolCalls: [{ name: 'answer', input: { title: 'Film one rim, hands only', hook: 'Watch the rim' } }],
    })
    const worded = (await creator.runNow(briefing)).output
    expect([worded.answeredBy, hookOf(worded)]).toEqual(['model', 'Watch the rim'])
    expect(worded.blocks[0]).toEqual(computed.blocks[0])
    expect(worded.blocks.find(block => block.type === 'offer')).toMatchObject({
      opens: 'chat',
      values: { message: expect.stringContaining('hands only') },
    })
    expect(model.requests.slice(before).map(({ prompt }) => prompt)).toEqual([
      expect.stringContaining('never show my face'),
    ])

    model.script({ failure: 'serverError', times: 5 })
    const { status, output } = await creator.runNow(briefing)
    expect([status, output.answeredBy, hookOf(output)]).toEqual(['done', 'analyst', hookOf(computed)])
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

  async function withPhone() {
    const creator = await newCreator({ historyDays: 10 })
    const token = randomUUID()
    await creator.api('/me/push-token', { method: 'PUT', body: { token, platform: 'ios' } })
    return { ...creator, pushes: () => push.receivedBy(token) }
  }

  it('keeps its run but goes inside the briefing, which offers a better threshold once most days pass it', async () => {
    const creator = await withPhone()
    for (const day of range(1, 7)) {
      instagram.setFollowers(creator.accountId, 10_000 + day * 160)
      await advanceTo('08:00')
    }
    expect([(await creator.runs('growthTracking')).length, await creator.used()]).toEqual([6, 12])
    expect((await creator.inbox()).map(({ kind }) => kind)).toEqual(range(6).map(() => 'briefing'))
    expect(creator.pushes()).toHaveLength(6)
    const briefings = await Promise.all(
      (await creator.runs('briefing')).map(({ id }) => creator.api(`/automations/runs/${id}`)),
    )
    for (const { output } of briefings) expect(toPlainText(output)).toContain('past your threshold of 100')

    const growth = await creator.builtIn('growthTracking')
    expect(
      briefings.flatMap(({ output }) => output.blocks.filter(block => block.opens === 'growthThreshold')),
    ).toMatchObject([{ values: { id: growth.id, threshold: '250' } }])
    expect(growth.betterThreshold).toBe(250)
    expect((await creator.change(growth, { threshold: 250 })).betterThreshold).toBeNull()
  })

  it('is delivered by itself when the briefing it waited for does not come', async () => {
    const creator = await withPhone()
    instagram.setFollowers(creator.accountId, 10_500)
    runtime.clock.offsetMs += 20 * HOUR
    const dueAt = runtime.clock.now()
    const { id: automationId, kind, name } = await creator.builtIn('briefing')
    // A briefing that no worker has taken up.
    const [{ id: runId }] = await runtime.db
      .insert(automationRuns)
      .values({
        userId: creator.user.id,
        connectionId: currentAccountOf(creator.user.id),
        automationId,
        kind,
        name,
        occasion: `due:${+dueAt}`,
        cause: 'schedule',
        dueAt,
        createdAt: dueAt,
      })
      .returning()
    await server.advance(0)
    expect([(await creator.runs('growthTracking'))[0].status, await creator.inbox()]).toEqual(['done', []])
    await abandonRun(runtime, { userId: creator.user.id, runId })
    expect((await creator.inbox()).map(item => item.kind).sort()).toEqual(['alert', 'notice'])
  })

  it('loses no rise to an outage or to a late check, and the briefing does not call an outage steady', async () => {
    const creator = await newCreator()
    await advanceTo('08:00')
    instagram.setFaults(creator.accountId, { intercept: () => new Response('down', { status: 500 }) })
    instagram.setFollowers(creator.accountId, 10_300)
    await advanceTo('08:00')
    expect(await creator.textOf((await creator.runs('briefing'))[0])).not.toMatch(/steady|held at|quiet/)
    instagram.setFaults(creator.accountId, {})
    for (const time of ['10:00', '08:00']) await advanceTo(time)

    // The rise is synced at 10:00, and the next check is twelve hours late.
    instagram.setFollowers(creator.accountId, 10_600)
    await advanceTo('10:00')
    await creator.api('/ig/refresh', { method: 'POST' })
    await server.advance(34 * HOUR)
    expect((await creator.runs('growthTracking')).map(run => run.summary)).toEqual([
      expect.stringMatching(/^\+300 followers in the 36 hours since/),
      expect.stringMatching(/^\+300 followers in the 2 days since/),
    ])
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
