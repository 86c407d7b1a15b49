import { randomUUID } from 'node:crypto'

import { toPlainText } from '@iaa/contracts'
import { automationRuns, currentAccountOf } from '@iaa/db'
import { buyPlan } from '@iaa/driver/billing'
import { connectInstagram, endInstagramAccess } from '@iaa/driver/instagram'
import { eq, sql } from 'drizzle-orm'
import { range } from 'es-toolkit'
import { describe, expect, it, vi } from 'vitest'

import { runQueue } from '../../src/modules/automations/queues.ts'
import { abandonRun, performRun } from '../../src/modules/automations/run.ts'
import { claimDue } from '../../src/modules/automations/sweep.ts'
import { DAY, HOUR, refusalOf, serveForTests } from '../support/server.ts'
import { automationKit } from './support.ts'

const server = await serveForTests({ at: '2027-03-01T00:00:00Z' })
const {
  runtime,
  simulators: { instagram, model, push },
} = server
const { advanceTo, newCreator, setModel } = automationKit(server)

/** Starts the quota tests early in a month, so that no reset falls inside them. */
async function advanceToNextMonth() {
  const now = runtime.clock.now()
  await server.advance(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1) - now.getTime())
}

/** A run that is waiting for a worker, with no job yet. */
async function storeQueuedRun(user, { id: automationId, kind, name }) {
  const now = runtime.clock.now()
  const [run] = await runtime.db
    .insert(automationRuns)
    .values({
      userId: user.id,
      connectionId: currentAccountOf(user.id),
      automationId,
      kind,
      name,
      occasion: 'test',
      cause: 'schedule',
      dueAt: now,
      createdAt: now,
    })
    .returning()
  return run.id
}

describe('an occurrence', () => {
  it('runs at the local time, after a sync, with one charge and one inbox item', async () => {
    const creator = await newCreator({ timeZone: 'Asia/Kathmandu' })
    expect(await creator.builtIn('briefing')).toMatchObject({
      state: 'on',
      nextRunAt: '2027-03-02T02:15:00.000Z',
      nextRunOn: expect.stringMatching(/^Tomorrow, 8:00.AM$/),
    })
    await advanceTo('02:13')
    expect(await creator.runs()).toEqual([])

    instagram.setFollowers(creator.accountId, 10_037)
    await advanceTo('02:15')
    const [run, ...others] = await creator.runs()
    expect(others).toEqual([])
    expect(run).toMatchObject({
      kind: 'briefing',
      cause: 'schedule',
      status: 'done',
      countsToQuota: true,
      dueAt: '2027-03-02T02:15:00.000Z',
    })
    expect(await creator.inbox()).toMatchObject([{ kind: 'briefing', runId: run.id, isRead: false }])
    expect(await creator.textOf(run)).toContain('gained 37 followers')
    await creator.api(`/automations/runs/${run.id}/read`, { method: 'POST' })
    expect(await creator.inbox()).toMatchObject([{ isRead: true }])
    expect(await creator.used()).toBe(1)
  })

  it('happens once when sweeps race and its job is repeated', async () => {
    const creator = await newCreator()
    runtime.clock.offsetMs += 20 * HOUR
    await Promise.all(range(4).map(() => claimDue(runtime)))
    const job = { userId: creator.user.id, runId: (await creator.runs())[0].id }
    await Promise.all([server.advance(0), performRun(runtime, job), performRun(runtime, job)])
    await abandonRun(runtime, job)
    expect(await creator.runs()).toMatchObject([{ status: 'done' }])
    expect([await creator.used(), (await creator.inbox()).length]).toEqual([1, 1])
  })

  it('is not repeated on the same day by choosing a later time', async () => {
    const creator = await newCreator()
    instagram.setFollowers(creator.accountId, 10_500)
    await advanceTo('08:00')
    const trigger = { type: 'daily', time: '18:00' }
    for (const kind of ['briefing', 'growthTracking'])
      expect((await creator.change(await creator.builtIn(kind), { trigger })).nextRunOn).toMatch(/^Tomorrow, 6:00/)
    await advanceTo('18:00')
    expect(await creator.used()).toBe(2)
  })

  it('runs only the latest of those missed in downtime', async () => {
    const creator = await newCreator()
    await server.advance(4 * DAY)
    expect(await creator.runs()).toMatchObject([
      {
        dueAt: new Date(runtime.clock.now() - 4 * HOUR).toISOString(),
        happenedOn: expect.stringContaining('12:00'),
        lateFrom: expect.stringContaining('8:00'),
      },
    ])
  })

  it('uses stored data, and states its age, when Instagram is down', async () => {
    const creator = await newCreator()
    instagram.setFaults(creator.accountId, { intercept: () => new Response('down', { status: 500 }) })
    await advanceTo('08:00')
    expect(await creator.runs()).toMatchObject([{ status: 'done' }])
    expect(toPlainText((await creator.inbox())[0].body)).toMatch(/^Your Instagram was last read 20 hours ago/)
  })

  it('is skipped, free, if its automation was locked or deleted while it waited', async () => {
    const creator = await newCreator({ plan: 'pro' })
    const [locked, deleted] = [await creator.create(), await creator.create({ name: 'Short-lived' })]
    const runIds = [await storeQueuedRun(creator.user, locked), await storeQueuedRun(creator.user, deleted)]
    await creator.api(`/automations/${deleted.id}`, { method: 'DELETE' })
    await buyPlan(creator, 'free')
    await Promise.all(runIds.map(runId => performRun(runtime, { userId: creator.user.id, runId })))
    expect(await creator.runs()).toMatchObject([
      { status: 'skipped', problem: 'deleted' },
      { status: 'skipped', problem: 'plan' },
    ])
    expect(await creator.used()).toBe(0)
  })

  it('fails, and counts, when every try of its job is cut short', async () => {
    const { user, builtIn, runs, inbox, used } = await newCreator()
    const id = await storeQueuedRun(user, await builtIn('briefing'))
    // The check makes every try throw at its last step.
    await runtime.db.execute(
      sql.raw(`alter table automation_runs add constraint never_done check (id <> '${id}' or status <> 'done')`),
    )
    await runtime.jobs.send(runQueue, { data: { userId: user.id, runId: id }, retryLimit: 0 })
    await server.advance(0)
    await server.advance(0)
    expect(await runs()).toMatchObject([{ status: 'failed', problem: 'fault', countsToQuota: true }])
    expect([await used(), (await inbox()).length]).toEqual([1, 1])
  })
})

describe('the queue', () => {
  it('puts Elite first', async () => {
    const [free, elite] = [await newCreator(), await newCreator({ plan: 'elite' })]
    await advanceTo('08:00')
    const due = new Date(runtime.clock.now())
    const runs = await runtime.db
      .select()
      .from(automationRuns)
      .where(eq(automationRuns.dueAt, due))
      .orderBy(automationRuns.position)
    expect(runs.map(run => run.userId)).toEqual([elite.user.id, free.user.id])
    const priorities = await Promise.all(
      runs.map(
        async ({ id }) =>
          (await runtime.db.execute(sql`select priority from pgboss.job where data->>'runId' = ${id}`)).rows[0]
            .priority,
      ),
    )
    expect(priorities[0]).toBeGreaterThan(priorities[1])
  })

  it('lets a slow account and a slow model hold up no one else', async () => {
    const [slowAccount, slowModel, other] = [await newCreator(), await newCreator({ plan: 'pro' }), await newCreator()]
    const answer = Promise.withResolvers()
    instagram.setFaults(slowAccount.accountId, { intercept: () => answer.promise })
    model.script({ when: 'Take your time', text: 'Thinking it over', pausesAfter: 'Thinking' })
    await slowModel.create({ trigger: { type: 'daily', time: '07:59' }, instructions: 'Take your time over this.' })

    const advancing = advanceTo('08:00')
    await vi.waitFor(async () => {
      expect((await other.runs())[0].status).toBe('done')
      expect(model.requests.at(-1).prompt).toContain('Take your time')
    }, 20_000)
    expect([(await slowAccount.runs())[0].status, (await slowModel.runs('custom'))[0].status]).toEqual([
      'queued',
      'running',
    ])
    answer.resolve()
    model.resume()
    await advancing
    expect([(await slowAccount.runs())[0].status, (await slowModel.runs('custom'))[0].status]).toEqual(['done', 'done'])
  })
})

describe('the quota', () => {
  it('skips runs at the limit, explains once for each higher limit, and resets on the 1st', async () => {
    await advanceToNextMonth()
    const creator = await newCreator()
    const notices = async () =>
      (await creator.inbox()).filter(item => item.kind === 'notice').map(item => toPlainText(item.body))
    await creator.spend(50)
    await advanceTo('08:00')
    await advanceTo('08:00')
    expect(await creator.runs()).toMatchObject(
      range(2).map(() => ({ status: 'skipped', problem: 'quota', countsToQuota: false })),
    )
    expect(await notices()).toEqual([expect.stringMatching(/all 50 runs that Free includes.*on \w+ 1, 2027/)])
    expect(await creator.used()).toBe(50)
    const [{ id: noticeId }] = await creator.inbox()
    expect((await creator.api(`/inbox/${noticeId}`)).body.blocks.at(-1)).toMatchObject({
      opens: 'plan',
      label: 'Upgrade',
    })
    const waiting = await creator.builtIn('briefing')
    expect(waiting).toMatchObject({ nextRunOn: null, resumesOn: expect.stringMatching(/ 1, 2027$/) })
    expect((await creator.preview(waiting)).nextRuns[0]).toMatch(/ 1, 8:00/)
    expect(await refusalOf(creator.runNow(await creator.builtIn('briefing')))).toMatchObject({
      status: 402,
      paywall: { limit: 'automationRuns' },
    })

    await buyPlan(creator, 'pro')
    await creator.spend(49)
    await advanceTo('08:00')
    await advanceTo('08:00')
    await buyPlan(creator, 'free')
    await advanceTo('08:00')
    expect((await creator.runs()).slice(0, 3).map(run => run.status)).toEqual(['skipped', 'skipped', 'done'])
    expect(await notices()).toEqual([expect.stringContaining('all 100 runs'), expect.stringContaining('all 50 runs')])

    await advanceToNextMonth()
    expect([(await creator.runs())[0].status, await creator.used()]).toEqual(['done', 1])
  })

  it('counts Run now once for each request, also while switched off', async () => {
    const creator = await newCreator()
    const { id } = await creator.switchOff('briefing')
    const body = { requestId: randomUUID() }
    const answers = await Promise.all(
      range(3).map(() => creator.api(`/automations/${id}/run`, { method: 'POST', body })),
    )
    await advanceTo('08:00')
    expect(await creator.runs()).toMatchObject([{ id: answers[0].id, cause: 'request', status: 'done' }])
    expect([new Set(answers.map(run => run.id)).size, await creator.used()]).toEqual([1, 1])
  })

  it('counts a failed run once, however often it was tried', async () => {
    const creator = await newCreator({ plan: 'pro' })
    setModel('connected')
    model.script({ failure: 'serverError' })
    const run = await creator.runNow(await creator.create())
    expect(run).toMatchObject({
      status: 'failed',
      problem: 'model',
      summary: "The AI model didn't answer.",
      countsToQuota: true,
    })
    expect(run.output.blocks.map(block => block.type)).toContain('posts')
    expect(await creator.api('/usage')).toMatchObject({ automationRuns: { used: 1 }, aiCredits: { used: 0 } })

    model.script(
      { refusal: { status: 503, body: { error: { message: 'Overloaded' } } } },
      { text: 'Second time lucky.' },
    )
    expect(await creator.runNow({ id: run.automationId })).toMatchObject({ status: 'done' })
    expect(await creator.used()).toBe(2)
  })
})

it('pauses on an expired token, and resumes on reconnect with its switches and no backlog', async () => {
  const creator = await newCreator({ plan: 'pro' })
  await creator.switchOff('engagementAlert')
  await endInstagramAccess(creator, 'expired')
  for (const _ of range(3)) await advanceTo('08:00')
  expect(await creator.runs()).toMatchObject([
    { kind: 'briefing', status: 'skipped', problem: 'connection', countsToQuota: false },
  ])
  expect([await creator.used(), (await creator.inbox()).length]).toEqual([0, 1])
  const states = async () => (await creator.api('/automations')).builtIn.map(({ state }) => state)
  expect(await states()).toEqual(['disconnected', 'disconnected', 'disconnected', 'locked'])
  expect(await refusalOf(creator.runNow(await creator.builtIn('briefing')))).toMatchObject({ status: 409 })
  expect(await creator.preview(await creator.builtIn('briefing'))).toMatchObject({
    nextRuns: [],
    hindrance: expect.stringContaining('reconnect'),
  })

  await server.advance(HOUR)
  await connectInstagram(creator, creator.file)
  await server.advance(HOUR)
  expect(await creator.runs()).toHaveLength(1)
  await advanceTo('08:00')
  expect((await creator.runs()).map(run => run.status)).toEqual(['done', 'skipped'])
  expect(await states()).toEqual(['on', 'on', 'off', 'locked'])
})

it("keeps a push-only run's text in the history, and pages that history", async () => {
  const creator = await newCreator()
  const token = randomUUID()
  await creator.api('/me/push-token', { method: 'PUT', body: { token, platform: 'ios' } })
  const briefing = await creator.change(await creator.builtIn('briefing'), { delivery: 'push' })
  const runs = [await creator.runNow(briefing), await creator.runNow(briefing), await creator.runNow(briefing)]
  expect(await creator.inbox()).toEqual([])
  expect(push.receivedBy(token).map(({ title }) => title)).toEqual(runs.map(run => run.summary))
  expect(toPlainText(runs[0].output)).toContain('10,000 followers')

  const first = await creator.api('/automations/runs?limit=2')
  const second = await creator.api(`/automations/runs?limit=2&before=${first.next}`)
  expect([...first.items, ...second.items].map(run => run.id)).toEqual(runs.map(run => run.id).reverse())
  expect(second.next).toBeNull()
})
