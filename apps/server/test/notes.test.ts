import { connectInstagram } from '@iaa/driver/instagram'
import { generateAccount } from '@iaa/simulators/instagram'
import { expect, it } from 'vitest'

import { findConnection } from '../src/modules/instagram/index.ts'
import { removeNote } from '../src/modules/notes/index.ts'
import { DAY, refusalOf, serveForTests } from './support/server.ts'

const server = await serveForTests()
const GOAL = { text: 'Reach 20k by June', detail: { kind: 'followerGoal', followers: 20_000, date: '2027-06-01' } }

let seed = 1300
const newAccount = () => generateAccount({ seed: seed++, posts: 1 })
const signIn = identity => server.signIn({ account: newAccount(), ...identity })
const add = ({ api }, body) => api('/notes', { method: 'POST', body })
const list = async ({ api }) => (await api('/notes')).items
const restore = ({ api }, { id }) => api(`/notes/${id}/restore`, { method: 'POST' })

async function forget({ user }, { id }) {
  const connection = await findConnection(server.runtime, user.id)
  await removeNote(server.runtime, { userId: user.id, connectionId: connection.id }, id)
}

it("keeps a note tidy, dated in the creator's zone, and exports it", async () => {
  const creator = await signIn({ timeZone: 'Asia/Tokyo' })
  const detail = { kind: 'rate', deliverable: 'reel', amount: 450, currency: ' eur' }
  await add(creator, { text: ' I charge\n€450 a reel ', detail })

  const stored = { text: 'I charge €450 a reel', detail: { ...detail, currency: 'EUR' }, writtenOn: '2027-01-21' }
  expect(await list(creator)).toMatchObject([stored])
  expect((await creator.api('/account/export')).notes).toMatchObject([stored])
})

it('drops the detail when an edit does not give it again', async () => {
  const creator = await signIn()
  const { id } = await add(creator, GOAL)
  await creator.api(`/notes/${id}`, { method: 'PUT', body: { text: 'Reach 30k' } })
  expect(await list(creator)).toMatchObject([{ id, text: 'Reach 30k', detail: null }])
})

it.each([
  [{ text: ' ' }, 400, "can't be empty"],
  [{ text: 'x'.repeat(201) }, 400, 'up to 200'],
  [{ text: 'Launch', detail: { kind: 'commitment', date: '2027-02-30' } }, 400, 'Give a date'],
  [{ text: 'Goal', detail: { kind: 'followerGoal', followers: -5 } }, 400, 'whole number'],
  [{ text: 'reach 20K  by june' }, 409, 'already has'],
])('refuses %j', async (body, status, message) => {
  const creator = await signIn()
  await add(creator, GOAL)
  expect(await refusalOf(add(creator, body))).toMatchObject({ status, message: expect.stringContaining(message) })
})

it.each([
  ['number', 'Short', 30],
  ['size', '陶'.repeat(190), 7],
])('bounds their %s under simultaneous requests', async (_, text, most) => {
  const creator = await signIn()
  await Promise.allSettled(Array.from({ length: 33 }, (_, index) => add(creator, { text: `${text} ${index}` })))
  expect(await list(creator)).toHaveLength(most)
  expect((await refusalOf(add(creator, { text }))).code).toBe('notes_full')
})

it("shows an account's notes only while it is the current one", async () => {
  const first = newAccount()
  const creator = await signIn({ account: first })
  const note = await add(creator, GOAL)

  await connectInstagram(creator, newAccount())
  expect(await list(creator)).toEqual([])
  expect((await refusalOf(creator.api(`/notes/${note.id}`, { method: 'DELETE' }))).status).toBe(404)
  await connectInstagram(creator, first)
  expect(await list(creator)).toEqual([note])
})

it('has no notes, and takes none, before an account is connected', async () => {
  const creator = await server.signIn()
  expect(await list(creator)).toEqual([])
  expect((await refusalOf(add(creator, GOAL))).code).toBe('not_connected')
})

it("undoes the assistant's removal whole and in place, for 30 days, but not the creator's deletion", async () => {
  const creator = await signIn()
  const [goal, other] = [await add(creator, GOAL), await add(creator, { text: 'No alcohol brands' })]
  await forget(creator, goal)
  expect(await list(creator)).toEqual([other])
  await restore(creator, goal)
  await restore(creator, goal)
  expect(await list(creator)).toEqual([goal, other])

  await creator.api(`/notes/${other.id}`, { method: 'DELETE' })
  expect((await refusalOf(restore(creator, other))).status).toBe(404)
  await forget(creator, goal)
  await server.advance(31 * DAY)
  expect((await refusalOf(restore(creator, goal))).status).toBe(404)
})
