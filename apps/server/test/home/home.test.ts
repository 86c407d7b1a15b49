import { generateAccount } from '@iaa/simulators/instagram'
import { expect, it } from 'vitest'

import { DAY, serveForTests } from '../support/server.ts'

const server = await serveForTests()

const connected = account => server.signIn({ account })

function steadyAccount(seed, posts) {
  const account = generateAccount({ seed, posts, followers: 10_000 })
  for (const post of account.posts) Object.assign(post, { likes: 280, comments: 20 })
  return account
}

it('has no account to show before one is connected', async () => {
  const { api } = await server.signIn()
  expect(await api('/home')).toMatchObject({ username: null, overview: null, unreadCount: 0, usage: { plan: 'free' } })
})

it('gives followers and the engagement rate, with their working', async () => {
  const { api } = await connected(steadyAccount(701, 20))
  const { standing } = (await api('/home')).overview
  expect(standing.blocks[0].figures).toMatchObject([{ display: '10,000' }, { display: '3.00%', note: 'Last 12 posts' }])
  expect(standing.evidence).toContainEqual({ label: 'Formula', detail: expect.stringContaining('÷ 10,000 followers') })
})

it('says how many of the last posts count when likes are hidden', async () => {
  const account = steadyAccount(705, 20)
  for (const post of account.posts.slice(0, 5)) post.likes = null
  const { api } = await connected(account)
  const [{ figures }, { text }] = (await api('/home')).overview.standing.blocks
  expect([figures[1].note, text]).toEqual(['7 of the last 12 posts', expect.stringContaining('5 posts are left out')])
})

it('names a post that lifts the rate, and gives the median', async () => {
  const account = steadyAccount(702, 12)
  Object.assign(account.posts[3], { likes: 9000, caption: 'The one that took off' })
  const { api } = await connected(account)
  expect((await api('/home')).overview.standing.blocks[1].text).toMatch(/The one that took off.*3\.00%/)
})

it('says that the rate is not available without posts', async () => {
  const { api } = await connected(steadyAccount(703, 0))
  expect((await api('/home')).overview.standing.blocks[1].text).toContain('not available')
})

it('shows a free summary until the first briefing takes its place', async () => {
  const { api } = await connected(steadyAccount(704, 20))
  expect(await api('/home')).toMatchObject({
    overview: { briefing: { runId: null } },
    usage: { aiCredits: { used: 0 }, automationRuns: { used: 0 } },
  })

  await server.advance(DAY)
  const home = await api('/home')
  expect(home.overview.briefing.runId).toEqual(expect.any(String))
  expect(home.unreadCount).toBeGreaterThan(0)
})
