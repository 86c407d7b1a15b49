import process from 'node:process'

import { automationRuns, inboxItems, ledger } from '@iaa/db'
import { buyPlan } from '@iaa/driver/billing'
import { connectInstagram, endInstagramAccess } from '@iaa/driver/instagram'
import { generateAccount } from '@iaa/simulators/instagram'
import { and, eq, gt, isNotNull, like } from 'drizzle-orm'
import { countBy, range } from 'es-toolkit'
import * as fc from 'fast-check'
import { expect, it } from 'vitest'

import { chargeRun } from '../../src/modules/plans/index.ts'
import { DAY, serveForTests } from '../support/server.ts'
import { Reckoning, TICK } from './reckoning.ts'

// The quick version spans a month's end and the clock changes of Europe, Nuuk, Lord Howe, Chatham and Santiago.
const DAYS = Number(process.env.SIMULATED_DAYS ?? 9)
const SEED = Number(process.env.SIMULATION_SEED ?? 1)
const START = '2027-03-27T00:00:00Z'
const ZONES = [
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
  'America/Nuuk',
  'Europe/London',
  'America/New_York',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
]
const PLANS = ['pro', 'free', 'elite']
const CUSTOM_TRIGGERS = [
  { type: 'daily', time: '02:15' },
  { type: 'daily', time: '23:30' },
  { type: 'daily', time: '00:00' },
  { type: 'weekly', weekday: 7, time: '01:30' },
]

const server = await serveForTests({ at: START })
const { db, clock } = server.runtime
const now = () => clock.now().getTime()
const rolls = Iterator.from(await fc.sample(fc.noBias(fc.nat(9999)), { seed: SEED, numRuns: 150 * DAYS + 500 }))
const pick = choices => choices[rolls.next().value % choices.length]

async function enrol(timeZone, index) {
  const creator = await server.signIn({ timeZone, plan: 'elite' })
  const file = generateAccount({ seed: 700 + index, posts: 4, asOf: START })
  await connectInstagram(creator, file)
  const change = (id, body) => creator.api(`/automations/${id}`, { method: 'PATCH', body })
  const [briefing, growth, alert, review] = (await creator.api('/automations')).builtIn
  // Growth tracking's daily check stays on, and must never become a run.
  await change(growth.id, { threshold: 1e9 })
  await change(alert.id, { isEnabled: false })
  // Every plan has the briefing, so it gets a time that the clocks skip or repeat in several of the zones.
  const trigger = { type: 'daily', time: index % 2 === 0 ? '01:30' : '23:30' }
  const automations = [
    { ...(await change(briefing.id, { trigger })), plans: PLANS },
    { ...review, plans: ['elite'] },
  ]
  for (const [position, trigger] of CUSTOM_TRIGGERS.entries()) {
    const custom = await creator.api('/automations', {
      method: 'POST',
      body: { name: `Custom ${position}`, trigger, instructions: 'How many followers do I have?', delivery: 'inapp' },
    })
    automations.push({ ...custom, plans: position < 3 ? ['pro', 'elite'] : ['elite'] })
  }
  const plan = PLANS[index % PLANS.length]
  await buyPlan(creator, plan)
  const reckoning = new Reckoning({ timeZone, plan, automations })
  // They start near their limit, so that the quick version meets it too.
  const spent = { free: 49, pro: 97, elite: 1 }[plan]
  const { period } = await chargeRun(server.runtime, creator.user.id, 'earlier-0')
  await db
    .insert(ledger)
    .values(
      range(spent).map(key => ({ userId: creator.user.id, meter: 'automationRuns', key: `earlier-${key}`, period })),
    )
    .onConflictDoNothing()
  reckoning.spend(spent, now())
  return { creator, file, reckoning, change, spent, seenThrough: 0 }
}

const EVENTS = {
  async move({ creator, reckoning }) {
    reckoning.timeZone = pick(ZONES)
    await creator.api('/me', { method: 'PATCH', body: { timeZone: reckoning.timeZone } })
  },
  async changePlan({ creator, reckoning }) {
    reckoning.plan = pick(PLANS.filter(plan => plan !== reckoning.plan))
    await buyPlan(creator, reckoning.plan)
  },
  async expire({ creator, reckoning }) {
    reckoning.hasAccess = false
    await endInstagramAccess(creator, 'expired')
  },
  async reconnect({ creator, file, reckoning }) {
    reckoning.hasAccess = true
    await connectInstagram(creator, file)
  },
  async flipSwitch({ reckoning, change }) {
    const allowed = reckoning.automations.filter(({ plans }) => plans.includes(reckoning.plan))
    const automation = allowed.find(({ isEnabled }) => !isEnabled) ?? pick(allowed)
    automation.isEnabled = !automation.isEnabled
    await change(automation.id, { isEnabled: automation.isEnabled })
  },
}

function pickEvent({ reckoning }) {
  if (!reckoning.hasAccess && pick(range(4)) === 0) return 'reconnect'
  const quietSteps = DAYS > 30 ? 80 : 15
  return pick([
    'move',
    'move',
    'changePlan',
    'changePlan',
    'flipSwitch',
    reckoning.hasAccess && 'expire',
    ...Array.from({ length: quietSteps }),
  ])
}

/** Every charge so far. The ledger itself keeps only two periods. */
async function chargesOf(person) {
  const entries = await db.select({ key: ledger.key }).from(ledger).where(eq(ledger.userId, person.creator.user.id))
  person.charges = new Set([...(person.charges ?? []), ...entries.map(({ key }) => key)])
  return person.charges.size
}

async function compare(person, from) {
  const { creator, reckoning } = person
  const expected = reckoning.runsBetween(from, now())
  const runs = await db
    .select()
    .from(automationRuns)
    .where(and(eq(automationRuns.userId, creator.user.id), gt(automationRuns.position, person.seenThrough)))
  person.seenThrough = Math.max(person.seenThrough, ...runs.map(run => run.position))
  const where = `${reckoning.timeZone} on ${reckoning.plan} at ${clock.now().toISOString()}`
  expect(runs.map(run => `${run.name} ${run.dueAt.toISOString()}`).sort(), where).toEqual(
    expected.map(run => `${run.name} ${run.dueAt}`).sort(),
  )
  // When runs race for the last of the quota, any of them may get it.
  expect(runs.map(run => run.problem ?? run.status).sort(), where).toEqual(expected.map(run => run.outcome).sort())
  if (expected.some(run => run.outcome === 'done')) {
    const {
      period,
      automationRuns: { used, limit },
    } = await creator.api('/usage')
    expect({ period, used }, where).toEqual({ period: reckoning.period.month, used: reckoning.period.used })
    expect(used, where).toBeLessThanOrEqual(limit)
  }
  await chargesOf(person)
  return expected.map(run => run.outcome)
}

it(
  `misses and doubles no run in ${DAYS} days of moves, plan changes, expiry and downtime`,
  { timeout: 60_000 + DAYS * 15_000 },
  async ({ annotate }) => {
    const people = []
    for (const [index, timeZone] of ZONES.entries()) people.push(await enrol(timeZone, index))
    await server.advance(0)

    const happened = []
    for (let step = 1; now() < Date.parse(START) + DAYS * DAY; step++) {
      const from = now()
      const isDowntime = step % 40 === 5
      await server.advance(TICK * (isDowntime ? pick(range(2 * 96, 3 * 96)) : pick(range(1, 80))))
      happened.push(isDowntime && 'downtime')
      for (const person of people) happened.push(...(await compare(person, from)))
      for (const person of people) {
        const event = pickEvent(person)
        if (!event) continue
        await EVENTS[event](person)
        await server.advance(0)
        person.reckoning.review((await person.creator.api('/ig/status')).account?.status === 'active')
        happened.push(event)
      }
    }

    for (const person of people) {
      const {
        creator: { user },
        reckoning,
        spent,
      } = person
      const count = (table, where) => db.$count(table, and(eq(table.userId, user.id), where))
      const done = await count(automationRuns, eq(automationRuns.status, 'done'))
      expect(await chargesOf(person)).toBe(done + spent)
      expect(await count(inboxItems, isNotNull(inboxItems.runId))).toBe(done)
      expect(await count(inboxItems, like(inboxItems.title, '%automation runs'))).toBe(reckoning.limitNotices)
    }
    const tally = countBy(happened.filter(Boolean), String)
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining(['done', 'quota', 'connection', 'downtime', ...Object.keys(EVENTS)]),
    )
    await annotate(JSON.stringify(tally))
  },
)
