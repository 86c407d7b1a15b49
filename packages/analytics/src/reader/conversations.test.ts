import { toPlainText } from '@iaa/contracts'
import { maxBy, meanBy, minBy, sumBy } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import {
  answersOf,
  converse,
  fullAccount,
  makeAccount,
  makePost,
  postIdsOf,
  studioAccount,
} from '../../test/accounts.ts'

const studio = studioAccount()
const reels = studio.posts.filter(post => post.mediaType === 'reel')
const monthOf = post => new Date(post.day * 86_400_000).toISOString().slice(0, 7)
const postsIn = month => studio.posts.filter(post => monthOf(post) === month)
const figures = (thread, account = studio) => answersOf(converse(thread, account).result)
const posts = (thread, account = studio) => postIdsOf(converse(thread, account).result)
const text = (thread, account) => toPlainText(converse(thread, account).result)

describe('posts that the thread has named', () => {
  const byLikes = reels.toSorted((a, b) => b.likes - a.likes)

  it('returns to the ranking after a question about its winner', () => {
    const thread = 'most liked reel >> how many saves did it get? >> and the worst one?'
    const worst = minBy(reels, post => post.likes)
    expect([posts(thread)[0], figures(thread)]).toEqual([worst.id, [worst.likes]])
    expect(figures('most liked reel >> what was the reach?')).toEqual([byLikes[0].reach])
  })

  it('counts places within the ranking', () => {
    expect(posts('top 3 reels by likes >> the last one')).toEqual([byLikes[2].id])
    expect(figures('top 3 reels by likes >> the last one >> how many saves did it get >> and the second one?')).toEqual(
      [byLikes[1].saves],
    )
  })

  it('adds up "they", also after a look at one of them', () => {
    const total = sumBy(postsIn('2027-01'), post => post.likes)
    expect(figures('my posts from January >> how many likes did they get')).toEqual([total])
    expect(figures('my posts from January >> the first one >> how many likes did they get in total')).toEqual([total])
  })

  it('stays among "those"', () => {
    expect(posts('top 5 reels by likes >> which of those has the most saves >> and the least')).toEqual([
      minBy(byLikes.slice(0, 5), post => post.saves).id,
    ])
  })
})

describe('a time that the thread has named', () => {
  it.each(['that month', 'then', 'in that time'])('is what "%s" means', when => {
    expect(figures(`best post in January >> how many posts did I make ${when}`)).toEqual([postsIn('2027-01').length])
  })

  it('can be the month of a post, or the month that won', () => {
    const best = maxBy(reels, post => post.likes)
    const totals = studio.posts.map(post => sumBy(postsIn(monthOf(post)), ({ likes }) => likes))
    expect(figures('most liked reel >> how many posts did I make that month')).toEqual([postsIn(monthOf(best)).length])
    expect(figures('which month had the most likes >> total likes that month')).toEqual([Math.max(...totals)])
  })
})

it.each(['how many followers do I have >> and a month ago?', 'how many followers did I have a month ago'])(
  'takes a month ago for a day in %j',
  thread => expect(figures(thread)).toEqual([10_000 - 30 * 10]),
)

it('narrows "them", and never crosses a place with a gender', () => {
  expect(figures('how many of my followers are men >> how many of them are under 25?')).toEqual([50])
  expect(converse('how many are in the US? >> how many of them are women?').result.isUnavailable).toBe(true)
})

it('finds an emoji hashtag, and the singular of a topic', () => {
  const captions = ['Shortcake #🍓', 'Just a 🍓', 'One bowl', 'Two bowls #kiln🔥', 'Bad news', 'A new mug']
  const account = makeAccount(captions.map((caption, age) => makePost(age, { caption })))
  const questions = [
    'how many posts have #🍓',
    'posts about bowls',
    'how many posts about news',
    'how many posts use #kiln',
  ]
  expect(questions.map(question => figures(question, account))).toEqual([[1], [2], [1], [1]])
})

it('keeps the period when asked about losses', () => {
  expect(converse('how many followers did I gain this month >> how many did I lose').queries).toEqual([
    { ask: 'unfollows', filter: { period: { calendar: 'this month' } } },
  ])
})

it('narrows to a hashtag', () => {
  expect(figures('how many posts >> only #kiln')).toEqual([
    studio.posts.filter(post => post.hashtags.includes('kiln')).length,
  ])
})

it.each([
  'and a month ago?',
  'how many posts 2 months ago',
  'how many posts did I make then',
  'best post >> how many posts did I make in that time',
  'best reel last week >> what is my engagement rate >> how many likes did it get',
  'my last 5 posts >> the last one',
  'most liked reel >> how many followers did I gain from it',
  'how many followers did it get me',
  'how many of my followers are men >> what percent of them are under 25',
  'every weekday at 9 send me my best post',
  'weekdays at 9 show me my best post',
  'how many posts have 🍓',
  'how many posts have only #kiln',
  'how many posts use #kiln >> only #ad',
  'posts by May',
  'how many followers did I have in January >> how many did I gain between them',
  'how many likes did the reel get',
  'What was the reach?',
  'price for a reel >> 🙂',
  'a brand offered me $300 for a reel + 3 stories w 6 months usage rights is that lowball??',
  'I am getting hateful messages and feel awful',
  'is my reach going up? >> I am getting hateful messages and feel awful',
  'write a caption: every morning I throw pots at 6am',
  'alert me if my engagement drops by 20%',
])('abstains from %j', thread => {
  expect(converse(thread).result).toBeNull()
})

describe('attention, stories, comments and subjects', () => {
  const full = fullAccount()
  const feed = full.posts.filter(post => post.mediaType !== 'reel')
  const QUESTIONS = {
    watchTime: 'whats my avg watch time on reels',
    reachSplit: 'how much of my reach is non followers',
    stories: 'how are my stories doing',
    postActions: 'how many link in bio clicks did i get in january',
    comments: 'what are ppl asking in my comments',
  }

  it('gives their figures', () => {
    const watched = meanBy(
      full.posts.filter(post => post.mediaType === 'reel'),
      post => post.watchSeconds,
    )
    const taps = sumBy(
      feed.filter(post => monthOf(post) === '2027-01'),
      post => post.bioLinkTaps,
    )
    expect(figures(QUESTIONS.watchTime, full)).toEqual([watched])
    expect(figures(QUESTIONS.postActions, full)).toEqual([taps])
    expect(text(QUESTIONS.reachSplit, full)).toMatch(/^75% .*\(9,000 of 12,000\), against 40% in the 28 days before/)
    expect(text(QUESTIONS.stories, full)).toMatch(/median of 429 accounts each.* 120 replies, 240 link taps/)
    expect(text(QUESTIONS.comments, full)).toMatch(/glaze[\s\S]*Asked 3 times.*2 unanswered[\s\S]*ship to Spain/i)
    expect(converse('which subjects work for me?', full).queries).toEqual([
      { ask: 'lift', groupBy: 'subject', limit: 3 },
    ])
  })

  it('ranks by skip rate when asked what people skip', () => {
    expect(converse('which reel do people skip most?', full).queries).toMatchObject([{ metrics: ['skipRate'] }])
    expect(figures('which reel do people skip most?', full)).toEqual([
      maxBy(full.posts, post => post.skipRate).skipRate,
    ])
    expect(figures('which reel do viewers skip the least', full)).toEqual([
      minBy(full.posts, post => post.skipRate ?? 100).skipRate,
    ])
  })

  it.each(['which reel do they ignore most?', 'which post did not do best', 'which reel should I skip most'])(
    'does not drop a negation that it cannot place: %j',
    question => expect(converse(question, full).result).toBeNull(),
  )

  it('reads the comments of the post that is being talked about', () => {
    const filterOf = thread => converse(`most liked reel >> ${thread}`, full).queries[0].filter
    const postIds = posts('most liked reel', full)
    expect(filterOf('what did people ask in the comments?')).toEqual({ postIds })
    expect(filterOf('what are people saying in the comments on it')).toEqual({ postIds })
    expect(filterOf('what do people ask in my comments?')).toBeUndefined()
    expect(filterOf('what do people ask in the comments on my photos?')).toEqual({ formats: ['image'] })
  })

  it('gives the follows from a post, which a reel does not have', () => {
    const photo = maxBy(
      feed.filter(post => post.mediaType === 'image'),
      post => post.likes,
    )
    expect(figures('which post got me the most followers', full)).toEqual([16])
    expect(figures('most liked photo >> how many followers did it get me', full)).toEqual([photo.follows])
    expect(text('most liked reel >> how many followers did it get me', full)).toMatch(/not available.*never for reels/)
  })

  it.each(Object.entries(QUESTIONS))('says why %s is missing', (data, question) => {
    const { result } = converse(question, { ...studio, whyMissing: { [data]: 'Instagram refused it.' } })
    expect([result.isUnavailable, toPlainText(result)]).toEqual([
      true,
      expect.stringContaining('Instagram refused it.'),
    ])
  })
})
