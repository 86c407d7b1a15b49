import { toPlainText } from '@iaa/contracts'
import { buyPlan } from '@iaa/driver/billing'
import { endInstagramAccess } from '@iaa/driver/instagram'
import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { checkThresholds } from '../../src/modules/automations/checks.ts'
import { DAY, HOUR, refusalOf, serveForTests } from '../support/server.ts'
import { automationKit } from './support.ts'

const server = await serveForTests({ at: '2027-03-01T00:00:00Z' })
const { instagram, model } = server.simulators
const { advanceTo, newCreator, setModel } = automationKit(server)

const daily = time => ({ type: 'daily', time })
const threshold = (metric, op, value) => ({ type: 'threshold', metric, op, value })
const preview = ({ api }, trigger, automationId) =>
  api('/automations/preview', { method: 'POST', body: { trigger, automationId } })

describe('the preview', () => {
  it('lists the next three runs, and forecasts the day that the quota runs out', async () => {
    const creator = await newCreator({ plan: 'pro' })
    const weekly = await preview(creator, { type: 'weekly', weekday: 2, time: '9:30pm' })
    expect(weekly.sentence).toBe('Every Tuesday at 9:30 PM')
    expect(weekly.nextRuns.map(run => run.replace(/\s/g, ' '))).toEqual([
      'Tomorrow, 9:30 PM',
      'Tue, Mar 9, 9:30 PM',
      'Tue, Mar 16, 9:30 PM',
    ])
    expect(weekly.forecast).toEqual({ runsOut: false, summary: expect.stringContaining('about 34 of your 100 runs') })

    // 15 runs are left, and three a day are needed from the 2nd.
    await creator.spend(85)
    const saved = await creator.create({ trigger: daily('09:00') })
    expect((await preview(creator, daily('10:00'))).forecast).toEqual({
      runsOut: true,
      summary: expect.stringContaining('run out on the 7th'),
    })
    expect((await preview(creator, daily('10:00'), saved.id)).forecast.summary).toContain('run out on the 9th')

    await creator.create({ name: 'Another', trigger: daily('10:00') })
    while (!(await creator.runs()).some(run => run.status === 'skipped')) await advanceTo('11:00')
    expect(server.runtime.clock.now().getUTCDate()).toBe(7)
  })

  it('replays a threshold over stored history', async () => {
    const creator = await newCreator({ plan: 'pro' })
    for (const followers of [10_060, 10_070, 10_130, 10_190, 10_195]) {
      instagram.setFollowers(creator.accountId, followers)
      await server.advance(DAY)
    }
    expect((await preview(creator, threshold('followerChange', 'above', 50))).replay.summary).toMatch(
      /^It would have fired 2 times in the last 5 days: /,
    )
    expect((await preview(creator, threshold('followers', 'above', '10.1k'))).replay).toMatchObject({
      summary: expect.stringContaining('fired once'),
      notes: [expect.stringContaining('already meets it')],
    })
    expect((await preview(creator, threshold('likes', 'above', 90))).replay.summary).toContain('would not have fired')
  })
})

describe('the limit', () => {
  it.each([
    ['free', 0, [402, 'customAutomations']],
    ['pro', 3, [402, 'customAutomations']],
    ['elite', 50, [409, expect.stringContaining('fair-use limit of 50')]],
  ])('of %s holds at %i under simultaneous creates', async (plan, limit, refusal) => {
    const creator = await newCreator({ plan })
    const outcomes = await Promise.allSettled(
      range(limit + 5).map(index => creator.create({ name: `Number ${index}` })),
    )
    expect(
      outcomes
        .filter(({ reason }) => reason)
        .map(({ reason }) => [reason.status, reason.data.paywall?.limit ?? reason.data.message]),
    ).toEqual(range(5).map(() => refusal))
    expect((await creator.api('/automations')).custom).toHaveLength(limit)
  })

  it('locks the newest after a downgrade, until there is room', async () => {
    const creator = await newCreator({ plan: 'elite' })
    const made = []
    for (const name of ['A', 'B', 'C', 'D']) made.push(await creator.create({ name, trigger: daily('07:00') }))
    await creator.change(made[0], { isEnabled: false })
    await buyPlan(creator, 'pro')
    const states = async () => (await creator.api('/automations')).custom.map(({ state }) => state)
    expect(await states()).toEqual(['off', 'on', 'on', 'locked'])
    expect(await refusalOf(creator.runNow(made[3]))).toMatchObject({ status: 402 })
    await advanceTo('07:00')
    expect((await creator.runs('custom')).map(run => run.name).sort()).toEqual(['B', 'C'])

    await creator.api(`/automations/${made[1].id}`, { method: 'DELETE' })
    expect(await states()).toEqual(['off', 'on', 'on'])
    expect((await creator.runs('custom')).find(run => run.name === 'B')).toMatchObject({
      automationId: null,
      status: 'done',
    })
  })
})

it("checks what is typed, and keeps each creator's automations their own", async () => {
  const [creator, stranger] = [await newCreator({ plan: 'pro' }), await newCreator({ plan: 'pro' })]
  const saved = await creator.create({ name: '  Night owl ', trigger: daily('11.15 PM') })
  expect(saved).toMatchObject({ name: 'Night owl', trigger: daily('23:15') })
  for (const [input, field] of [
    [{ name: 'NIGHT  OWL' }, 'name'],
    [{ name: 'daily briefing' }, 'name'],
    [{ name: 'x'.repeat(41) }, 'name'],
    [{ instructions: 'Too short' }, 'instructions'],
    [{ trigger: daily('25:00') }, 'trigger.time'],
    [{ trigger: threshold('likes', 'above', 'many') }, 'trigger.value'],
  ])
    expect(Object.keys((await refusalOf(creator.create(input))).fields)).toEqual([field])
  expect(await creator.change(saved, { name: 'Night Owl' })).toMatchObject({
    name: 'Night Owl',
    nextRunAt: saved.nextRunAt,
  })

  const run = await creator.runNow(saved)
  for (const attempt of [
    () => stranger.change(saved, { isEnabled: false }),
    () => stranger.runNow(saved),
    () => stranger.api(`/automations/${saved.id}`, { method: 'DELETE' }),
    () => stranger.api(`/automations/runs/${run.id}`),
  ])
    expect(await refusalOf(attempt())).toMatchObject({ status: 404 })
})

it('writes with the model, and delivers the computed evidence without one', async () => {
  const creator = await newCreator({ plan: 'pro' })
  const { id, permalink } = creator.file.posts[4]
  instagram.changePost(creator.accountId, id, { comments: 777 })
  await server.advance(6 * HOUR)
  const saved = await creator.create()

  setModel('connected')
  model.script({ when: saved.instructions, text: 'People had a lot to say: [777](p5.comments) comments.' })
  expect(toPlainText((await creator.runNow(saved)).output)).toMatch(/^People had a lot to say: 777 comments\./)

  server.runtime.services.model = null
  const { status, output } = await creator.runNow(saved)
  expect([status, output.answeredBy]).toEqual(['done', 'analyst'])
  expect(toPlainText(output)).toContain(permalink)
  expect(toPlainText(output)).toContain('needs an AI model')
})

it('computes what its instructions ask, and does not mistake directions for questions', async () => {
  const creator = await newCreator({ plan: 'pro' })
  const saved = await creator.create()
  const outputOf = async instructions => (await creator.runNow(await creator.change(saved, { instructions }))).output
  setModel('none')
  expect(await outputOf('Reply in the first person. Add no hashtags.')).toEqual(await outputOf('Write something kind.'))

  const question = 'my top 5 posts of the last 90 days'
  const [answer] = (await outputOf(`Show ${question}.`)).blocks
  for (const instructions of [
    `Show ${question}, and suggest a follow-up to one of them.`,
    `Suggest one post idea, based on ${question}.`,
  ])
    expect((await outputOf(instructions)).blocks).toContainEqual(answer)
})

it("shows the model the notes and what it sent before, and no other automation's outputs", async () => {
  const creator = await newCreator({ plan: 'pro' })
  await creator.api('/notes', { method: 'POST', body: { text: 'I only film on Sundays' } })
  const [ideas, other] = [
    await creator.create({ instructions: 'An idea a day, never repeated' }),
    await creator.create({ name: 'Other' }),
  ]
  setModel('connected')
  model.script(
    { text: 'Glaze a mug blindfolded.' },
    { text: 'Something else entirely.' },
    { text: 'Throw with one hand.' },
  )
  for (const automation of [ideas, other, ideas]) await creator.runNow(automation)
  const { prompt } = model.requests.at(-1)
  expect(['only film on Sundays', 'mug blindfolded', 'else entirely'].map(text => prompt.includes(text))).toEqual([
    true,
    true,
    false,
  ])
  expect((await creator.inbox())[0].preview).toBe('Throw with one hand.')

  setModel('none')
  expect((await creator.runNow(ideas)).summary).not.toContain(creator.file.profile.username)
})

describe('a threshold', () => {
  async function watching(trigger) {
    const creator = await newCreator({ plan: 'pro' })
    const saved = await creator.create({ trigger })
    return { ...creator, saved, fired: async () => (await creator.runs('custom')).length }
  }

  async function syncWith({ api, accountId }, followers) {
    instagram.setFollowers(accountId, followers)
    await server.advance(HOUR)
    await api('/ig/refresh', { method: 'POST' })
    await server.advance(0)
  }

  it('fires on crossing, at most once a day, and again only after it has been false', async () => {
    const creator = await watching(threshold('followers', 'above', 10_050))
    const firedAfter = async followers => syncWith(creator, followers).then(creator.fired)
    expect([
      await firedAfter(10_050),
      await firedAfter(10_051),
      await firedAfter(10_060),
      await firedAfter(10_000),
      await firedAfter(10_070),
    ]).toEqual([0, 1, 1, 1, 1])
    await advanceTo('01:00')
    expect(await firedAfter(10_070)).toBe(2)
    await advanceTo('01:00')
    expect(await firedAfter(10_080)).toBe(2)
    expect((await creator.inbox()).find(item => item.title === creator.saved.name).preview).toContain(
      'You have 10,070 followers. You asked to hear when your followers rise above 10,050.',
    )
  })

  it('does not fire again on the same day after an edit', async () => {
    const creator = await watching(threshold('followers', 'above', 10_050))
    await syncWith(creator, 10_060)
    await creator.change(creator.saved, { trigger: threshold('followers', 'above', 10_070) })
    await syncWith(creator, 10_080)
    expect(await creator.fired()).toBe(1)
  })

  it('tells of a post taking off, once', async () => {
    const creator = await watching(threshold('postPace', 'above', 2))
    const { id } = instagram.addPost(creator.accountId, { likes: 140, comments: 10 })
    await server.advance(6 * HOUR)
    expect(await creator.fired()).toBe(0)
    instagram.changePost(creator.accountId, id, { likes: 440 })
    for (const _ of range(2)) await server.advance(12 * HOUR)
    const [run, ...others] = await creator.runs('custom')
    expect([run.summary, others]).toEqual([
      expect.stringMatching(/450 likes \+ comments after 18 hours.* at most 100 by then/),
      [],
    ])
    expect((await preview(creator, creator.saved.trigger)).replay.summary).toContain('fired once')
  })

  it('does not fire for what was true when it was saved, or crossed while it was paused', async () => {
    const creator = await watching(threshold('followers', 'above', 9000))
    await syncWith(creator, 10_001)
    await creator.change(creator.saved, { trigger: threshold('followers', 'above', 10_100), isEnabled: false })
    await syncWith(creator, 10_200)
    await creator.change(creator.saved, { isEnabled: true })
    await syncWith(creator, 10_300)
    expect(await creator.fired()).toBe(0)
  })

  it('starts afresh with each post, and judges a low count only after a day', async () => {
    const creator = await watching(threshold('likes', 'above', 50))
    await creator.create({ name: 'Slow', trigger: threshold('likes', 'below', 70) })
    instagram.addPost(creator.accountId, { likes: 60 })
    await server.advance(6 * HOUR)
    expect((await creator.runs('custom')).map(run => run.name)).toEqual([creator.saved.name])
    await server.advance(18 * HOUR)
    expect((await creator.runs('custom')).map(run => run.name)).toEqual(['Slow', creator.saved.name])
  })

  it('does not fire on reconnection for what only stale data shows', async () => {
    const creator = await watching(threshold('daysSincePost', 'above', 4))
    await endInstagramAccess(creator, 'expired')
    await server.advance(6 * DAY)
    instagram.addPost(creator.accountId, {})
    // The look that a reconnection brings can come before its sync.
    await checkThresholds(server.runtime, creator.user.id)
    await server.advance(0)
    expect(await creator.fired()).toBe(0)
  })

  it('notices days without a post', async () => {
    const creator = await watching(threshold('daysSincePost', 'above', 4))
    await server.advance(DAY)
    expect(await creator.fired()).toBe(0)
    for (const _ of range(2)) await server.advance(2 * DAY)
    expect(await creator.fired()).toBe(1)
  })
})
