import { endInstagramAccess } from '@iaa/driver/instagram'
import { expect, it } from 'vitest'

import { DAY, serveForTests } from '../support/server.ts'
import { automationKit } from './support.ts'

const server = await serveForTests({ settings: { BRIEFINGS_PER_MINUTE: '1' } })
const { model, instagram } = server.simulators
const { advanceTo, newCreator, setModel } = automationKit(server)
const callsOf = ({ accountId }) => instagram.requestsTo(accountId).length

const WORDING = { toolCalls: [{ name: 'answer', input: { title: 'Film one rim', hook: 'Watch the rim' } }], times: 9 }

it('prepares only the briefings that would be late, shows and charges nothing early, and delivers all on time', async () => {
  // The seed sets the moment of an account's own refresh, which calls Instagram and the model too. None is near 08:00.
  const creators = []
  for (const seed of [1, 2, 3, 4]) creators.push(await newCreator({ seed }))
  const itemCounts = () => Promise.all(creators.map(async creator => (await creator.inbox()).length))
  const usage = () => Promise.all(creators.map(creator => creator.used()))
  // Far past the usual gap between posts, so that each briefing has an idea for the model to word.
  const briefings = await Promise.all(creators.map(creator => creator.switchOff('briefing')))
  await server.advance(9 * DAY)
  await Promise.all(creators.map((creator, index) => creator.change(briefings[index], { isEnabled: true })))
  await advanceTo('07:50')
  setModel('connected')
  model.script(WORDING)
  const [asked, items, used] = [model.requests.length, await itemCounts(), await usage()]
  const modelCalls = () => model.requests.length - asked

  await advanceTo('07:57')
  expect(modelCalls()).toBe(0)
  const unprepared = creators.map(callsOf)
  await advanceTo('07:59')
  await server.advance(0)
  const prepared = creators.filter((creator, index) => callsOf(creator) > unprepared[index])
  expect([prepared.length, modelCalls()]).toEqual([2, 2])
  expect([await itemCounts(), await usage()]).toEqual([items, used])

  // What the model was told has changed for one of them, so its words are asked for again.
  await prepared[0].api('/notes', { method: 'POST', body: { text: 'I never show my face' } })
  const callsAhead = prepared.map(callsOf)
  await advanceTo('08:05')
  expect(prepared.map(callsOf)).toEqual(callsAhead)
  expect(modelCalls()).toBe(5)
  expect(await itemCounts()).toEqual(items.map(count => count + 1))
  for (const creator of creators)
    expect(await creator.textOf((await creator.runs('briefing'))[0])).toContain('Watch the rim')
}, 60_000)

it('skips a prepared briefing, uncharged, if the runs or the access have run out since', async () => {
  const creators = []
  for (const seed of [1, 2, 3, 4]) creators.push(await newCreator({ seed }))
  await advanceTo('07:57')
  const unprepared = creators.map(callsOf)
  await advanceTo('07:59')
  await server.advance(0)
  const [spent, expired] = creators.filter((creator, index) => callsOf(creator) > unprepared[index])
  await spent.spend(50)
  await endInstagramAccess(expired, 'expired')
  await expired.api('/ig/refresh', { method: 'POST', ignoreResponseError: true })
  const used = await expired.used()

  await advanceTo('08:00')
  expect((await spent.runs())[0]).toMatchObject({ status: 'skipped', problem: 'quota', countsToQuota: false })
  expect((await expired.runs())[0]).toMatchObject({ status: 'skipped', problem: 'connection', countsToQuota: false })
  expect([await spent.used(), await expired.used()]).toEqual([50, used])
  for (const creator of [spent, expired]) expect((await creator.inbox())[0].kind).toBe('notice')
}, 60_000)
