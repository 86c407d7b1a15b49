import { toPlainText } from '@iaa/contracts'
import { ask } from '@iaa/driver/chat'
import { openSocket } from '@iaa/driver/creator'
import { generateAccount } from '@iaa/simulators/instagram'
import { expect, it, onTestFinished } from 'vitest'

import { creditsUsed, HOUR, refusalOf, serveForTests } from '../support/server.ts'

const server = await serveForTests()

/** Reels at 100 likes + comments and photos at 1,000, by turns. The third is a reel at 410, the fourth a photo at 500. */
async function newCreator(seed) {
  const file = generateAccount({ seed, posts: 30 })
  file.posts.forEach((post, index) =>
    Object.assign(
      post,
      { caption: `Pot ${index}`, comments: 10, saves: 20 + index },
      [
        { mediaType: 'reel', likes: 90 },
        { mediaType: 'image', likes: 990 },
      ][index % 2],
    ),
  )
  file.posts[0].likes = 5
  file.posts[0].postedAt = new Date(Date.parse(file.asOf) - HOUR).toISOString()
  file.posts[2].likes = 400
  file.posts[2].commentList = [{ text: 'Which glaze is that?', postedAt: file.posts[2].postedAt, id: '1', likes: 2 }]
  file.posts[3].likes = 490
  file.posts[5].likes = null
  const creator = await server.signIn({ account: file })
  const ids = file.posts.map(post => post.id)
  const tiles = async query => (await creator.api('/posts', { query })).items
  return {
    ...creator,
    ids,
    tiles,
    places: async query => (await tiles(query)).map(({ id }) => ids.indexOf(id)),
    correct: (place, body) => creator.api(`/posts/${ids[place]}`, { method: 'PATCH', body }),
  }
}

it('sets each post against its own format, and sorts, filters and pages', async () => {
  const { api, ids, tiles, places } = await newCreator('grid')
  const newest = await tiles({ limit: 6 })
  expect(newest.map(({ display, times, verdict }) => [display, times, verdict])).toEqual([
    [expect.any(String), null, null],
    ['1,000', '1×', null],
    ['410', '4.1×', 'better'],
    ['500', '0.5×', 'worse'],
    ['100', '1×', null],
    [null, null, null],
  ])
  expect((await api('/home')).overview.latestPosts).toEqual(newest.slice(0, 3))
  expect(await places({ order: 'standouts', limit: 1 })).toEqual([2])
  expect(await places({ order: 'lowest', format: 'image', limit: 2 })).toEqual([3, 1])
  expect(await places({ order: 'highest', measure: 'saves', limit: 2 })).toEqual([29, 28])
  expect(await places({ order: 'highest' })).not.toContain(5)

  const seen = []
  for (let before; before !== null;) {
    const { items, next } = await api('/posts', { query: { limit: 10, before } })
    seen.push(...items.map(({ id }) => id))
    before = next
  }
  expect(seen).toEqual(ids)
})

it("shows a post's figures and comments, and keeps corrections through a sync", async () => {
  const { api, ids, places, correct } = await newCreator('page')
  const post = await api(`/posts/${ids[2]}`)
  expect(post.figures[0]).toMatchObject({ label: 'Likes', display: '400', typical: '90', times: '4.4×' })
  expect(post.comments).toMatchObject([{ text: 'Which glaze is that?', isAnswered: false }])

  await correct(2, { subject: 'Mugs, large' })
  await correct(2, { isSponsored: true, isTrial: true })
  await correct(4, { subject: ' mugs,  LARGE ' })
  expect(await refusalOf(correct(4, { subject: ' ' }))).toMatchObject({ status: 400 })
  const corrected = {
    labels: { subject: 'Mugs, large', hook: null, isSponsored: true },
    tile: { isTrial: true, times: null },
  }
  expect(await api(`/posts/${ids[2]}`)).toMatchObject(corrected)
  await server.advance(6 * HOUR)
  expect(await api(`/posts/${ids[2]}`)).toMatchObject(corrected)
  expect((await api('/posts/choices')).subjects).toEqual(['Mugs, large'])
  expect(await places({ subject: 'Mugs, large' })).toEqual([2, 4])
})

it('opens a free chat in which "it" is the post', async () => {
  const creator = await newCreator('chat')
  const about = { kind: 'post', id: creator.ids[2] }
  const thread = await creator.api('/chat/threads', { method: 'POST', body: { about } })
  const [opening] = (await creator.api(`/chat/threads/${thread.id}/messages`)).items
  expect([thread.title, await creditsUsed(creator)]).toEqual(['About “Pot 2”', 0])
  const socket = await openSocket(creator)
  onTestFinished(() => void socket.close())
  const say = async text => toPlainText((await ask(creator, socket, text, thread.id)).result)
  expect(opening.text).toContain('4.1× your typical reel')
  expect(opening.result.followUps).toHaveLength(3)
  for (const chip of opening.result.followUps) expect(await say(chip), chip).toMatch(/^That reel has/)
  for (const aside of ['how many followers do I have?', 'Tell me a joke about my best reels']) {
    await say(aside)
    expect(await say('how many saves did it get?'), aside).toMatch(/^That reel has 22 saves/)
    await say(aside)
    expect(await say('what did people ask in the comments?'), aside).toMatch(
      /^I read the latest 1 comment on that reel/,
    )
  }
  await say('which post got the most saves?')
  expect(await say('how many likes did it get?')).toMatch(/^That photo has 990 likes/)
})
