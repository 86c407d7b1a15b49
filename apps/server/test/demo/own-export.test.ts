import { Buffer } from 'node:buffer'

import { importedAccounts } from '@iaa/db'
import { ask } from '@iaa/driver/chat'
import { openSocket, signIn } from '@iaa/driver/creator'
import { connectInstagram, waitForSync } from '@iaa/driver/instagram'
import { importPostExport } from '@iaa/driver/post-export'
import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'
import { range } from 'es-toolkit'
import { ofetch } from 'ofetch'
import { expect, it, onTestFinished } from 'vitest'

import { readSettings } from '../../src/config/settings.ts'
import { loadAccount } from '../../src/modules/instagram/index.ts'
import { startServer } from '../../src/server.ts'
import { createTestDatabase } from '../support/database.ts'
import { exportCsv, exportRow } from '../support/export-csv.ts'
import { DAY, refusalOf, serveForTests } from '../support/server.ts'

const server = await serveForTests()
const postsNumbered = (from, to) => exportCsv(range(from, to).map(number => exportRow(number)))
const stored = creator => loadAccount(server.runtime, creator.user)

async function importer(csv = postsNumbered(0, 20)) {
  const creator = await server.signIn()
  await importPostExport(creator, csv, { followers: '10,000', biography: 'Stoneware' })
  return creator
}

it("answers from the export's posts, with no made-up pictures", async () => {
  const creator = await importer(postsNumbered(0, 120))
  expect(await creator.api('/ig/status')).toMatchObject({
    state: 'active',
    account: { username: 'slow.clay', followers: 10_000, postCount: 120, isSnapshot: true },
  })
  const socket = await openSocket(creator)
  onTestFinished(() => void socket.close())
  expect(JSON.stringify(await ask(creator, socket, 'which post got the most comments?'))).toContain('Glaze test 119')
  expect(await runTool(creator, 'rate-calculator', { deliverable: 'post', currency: 'USD' })).toMatchObject({
    status: 'done',
  })
  expect(await refusalOf(creator.api(`/ig/posts/${exportRow(1)['Post ID']}/thumbnail`))).toMatchObject({ status: 404 })
})

it('merges a further file by post id, and keeps one follower count', async () => {
  const creator = await importer(postsNumbered(0, 60))
  await server.advance(1000)
  const further = exportCsv([
    exportRow(0, { Likes: '7', Comments: '', Saves: '' }),
    exportRow(1, { Likes: '3', Reach: '5' }),
    exportRow(84),
  ])
  expect(await importPostExport(creator, further, { followers: '12k' })).toEqual({
    postCount: 61,
    summary: 'Read 3 posts, for 61 in all.',
  })
  const { posts, followerHistory, profile } = await stored(creator)
  expect(posts).toHaveLength(61)
  expect(posts.find(post => post.id === exportRow(0)['Post ID'])).toMatchObject({ likes: 7, comments: 0, saves: 174 })
  expect(posts.find(post => post.id === exportRow(1)['Post ID']).likes).toBe(Number(exportRow(1).Likes))
  expect(followerHistory.map(snapshot => snapshot.followers)).toEqual([12_000])
  expect(profile.biography).toBe('Stoneware')
})

it('changes nothing as days pass', async () => {
  const creator = await importer()
  const before = await stored(creator)
  await server.advance(3 * DAY)
  await creator.api('/ig/refresh', { method: 'POST' })
  expect(await stored(creator)).toEqual(before)
  expect(before).toMatchObject({ demographics: null, dailyFollows: [], followerHistory: [{ followers: 10_000 }] })
})

it('spends no run on built-in automations, says why, and starts them once Instagram is connected', async () => {
  const creator = await server.signIn({ plan: 'elite', account: generateAccount({ seed: 'before', posts: 5 }) })
  const builtIn = async () => (await creator.api('/automations')).builtIn
  await importPostExport(creator, postsNumbered(0, 20), { followers: '500' })
  await server.advance(8 * DAY)
  const paused = await builtIn()
  expect(paused.map(({ state, nextRunAt }) => [state, nextRunAt])).toEqual(range(4).map(() => ['snapshot', null]))
  const body = { requestId: crypto.randomUUID() }
  expect(await refusalOf(creator.api(`/automations/${paused[0].id}/run`, { method: 'POST', body }))).toMatchObject({
    message: expect.stringContaining('An export never changes'),
  })
  expect((await creator.api('/inbox')).items).toEqual([])
  expect((await creator.api('/usage')).automationRuns.used).toBe(0)

  await connectInstagram(creator, generateAccount({ seed: 'after', posts: 5 }))
  await server.advance(DAY)
  expect((await builtIn()).map(({ state }) => state)).toEqual(range(4).map(() => 'on'))
  expect((await creator.api('/inbox')).items.map(({ kind }) => kind)).toContain('briefing')
})

it('loses nothing to a file that is refused', async () => {
  const creator = await importer()
  const before = await stored(creator)
  for (const [csv, followers, status, message] of [
    [exportCsv([exportRow(50), exportRow(51, { Likes: 'many' })]), '5', 400, 'row 3, Likes'],
    [postsNumbered(50, 52), 'lots', 400, 'follower count'],
    [postsNumbered(20, 10_001), '5', 400, 'up to 10,000 posts'],
    [Buffer.alloc(20 * 1024 * 1024 + 1), '5', 400, 'up to 20 MB'],
  ])
    expect(await refusalOf(importPostExport(creator, csv, { followers }))).toMatchObject({
      status,
      message: expect.stringContaining(message),
    })
  expect(await stored(creator)).toEqual(before)
})

it("keeps each user's copy apart, and deletes it with the user", async () => {
  const [first, second] = [await importer(postsNumbered(0, 3)), await importer(postsNumbered(3, 5))]
  expect([(await stored(first)).posts.length, (await stored(second)).posts.length]).toEqual([3, 2])
  const { url } = await second.api('/ig/connect/start', { method: 'POST' })
  expect(await ofetch(url)).not.toContain('slow.clay')

  const files = await server.runtime.db.$count(importedAccounts)
  await first.api('/account', { method: 'DELETE' })
  expect(await server.runtime.db.$count(importedAccounts)).toBe(files - 1)
})

it('finishes an import after a restart, and merges into it after another', async () => {
  const database = await createTestDatabase()
  onTestFinished(database.remove)
  async function whileRunning(ROLE, work) {
    const settings = readSettings({ PORT: '0', LOG_LEVEL: 'silent', ...database.settings })
    const { url, stop } = await startServer({ ...settings, ROLE })
    await work(await signIn(url, { email: 'potter@example.com' })).finally(stop)
  }

  const body = { followers: '500', file: Buffer.from(postsNumbered(0, 70)).toString('base64') }
  await whileRunning('api', ({ api }) => api('/demo/export', { method: 'POST', body }))
  await whileRunning('all', async creator =>
    expect((await waitForSync(creator)).account).toMatchObject({ postCount: 70, problem: null }),
  )
  await whileRunning('all', async creator => {
    await importPostExport(creator, postsNumbered(65, 75), { followers: '500' })
    expect((await creator.api('/ig/status')).account).toMatchObject({ postCount: 75, problem: null })
  })
}, 120_000)
