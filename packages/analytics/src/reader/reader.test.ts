import { toPlainText } from '@iaa/contracts'
import * as fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'

import {
  answersOf,
  anyAccount,
  converse,
  makeAccount,
  makePost,
  NOW,
  postIdsOf,
  studioAccount,
} from '../../test/accounts.ts'
import { readQuestion, starterQuestions } from '../index.ts'

vi.setConfig({ testTimeout: 30_000 })

const studio = studioAccount()

const reels = { formats: ['reel'] }
const photos = { formats: ['image'] }
const carousels = { formats: ['carousel'] }
const days = (from, to) => ({ period: { from, to } })
const january = days('2027-01-01', '2027-01-31')
const february = days('2027-02-01', '2027-02-28')
const bounds = (metric, is, value) => ({ bounds: [{ metric, is, value }] })
const top = (metric, filter, more) => ({ ask: 'rank', metrics: [metric], order: 'highest', filter, ...more })
const bottom = (metric, filter, more) => top(metric, filter, { order: 'lowest', ...more })
const of = (ask, metric, filter, more) => ({ ask, metrics: [metric], filter, ...more })
const count = (filter, more) => ({ ask: 'count', filter, ...more })
const audience = (...segments) => ({ ask: 'audience', segments })

const READINGS = {
  'words after the question': [
    ['how many likes do my reels get, as a rule', of('median', 'likes', reels)],
    ['most liked reel >> and how is it with the shares?', top('shares', reels)],
    ['percent of followers who are women >> and men, how much?', audience({ gender: 'M' })],
  ],
  'other kinds of English': [
    ['top 2 assets as per views', top('views', undefined, { limit: 2 })],
    ['which contribution has the most remarks', top('comments')],
    ['how many posts from 01.02.2027 to 03.02.2027', count(days('2027-02-01', '2027-02-03'))],
    ['50th percentile of reel views', of('median', 'views', reels)],
  ],
  'rankings': [
    ['which post got the most comments?', top('comments')],
    [
      'Kindly identify the Reel with the greatest reach in Q4 2026.',
      top('reach', { ...reels, ...days('2026-10-01', '2026-12-31') }),
    ],
    ['yo what pic flopped the hardest fr 💀', bottom('engagement', photos)],
    ['um show me my top four reals by shares question mark', top('shares', reels, { limit: 4 })],
    ['wich carosel hav the most lieks', top('likes', carousels)],
    ['third most liked reel', top('likes', reels, { place: 3 })],
    ['how many likes did my best post get', top('engagement', undefined, { metrics: ['engagement', 'likes'] })],
    ['best reel out of my last 20 posts', top('engagement', reels, { among: { last: 20 } })],
    ['best and worst photo', top('engagement', photos), bottom('engagement', photos)],
    ['which year had the most posts', { ask: 'count', groupBy: 'year', order: 'highest' }],
    [
      'top 3 reels by save rate',
      { ask: 'ratio', metrics: ['saves', 'reach'], contrast: 'percent', order: 'highest', limit: 3, filter: reels },
    ],
  ],
  'periods': [
    ['post count last month', count({ period: { calendar: 'last month' } })],
    ['post count in the past month', count({ period: { lastDays: 30 } })],
    ['how many posts this past fortnight', count({ period: { lastDays: 14 } })],
    ['how many posts in May', count(days('2026-05-01', '2026-05-31'))],
    ['how many posts in March', count(days('2027-03-01', '2027-03-31'))],
    ['how many posts last March', count(days('2026-03-01', '2026-03-31'))],
    ['how many posts between Dec 20 and Jan 5', count(days('2026-12-20', '2027-01-05'))],
    ['how many posts from the first to the tenth of February', count(days('2027-02-01', '2027-02-10'))],
    ['how many posts from 1/2/2027 to 14/2/2027', count(days('2027-02-01', '2027-02-14'))],
    ['how many posts after January', count(days('2027-02-01'))],
    ['how many posts from January to now', count(days('2027-01-01'))],
    ['how many likes do I get on a Sunday', of('mean', 'likes', { weekdays: ['Sunday'] })],
    ['how many posts last summer', count(days('2026-06-01', '2026-08-31'))],
    ['how many posts in January, I mean February', count(february)],
    ['go ahead and total my likes for January', of('total', 'likes', january)],
    ['average likes in January, sorry, February', of('mean', 'likes', february)],
    ['how many posts between 6 and 9 pm', count({ hours: [18, 19, 20] })],
  ],
  'conditions': [
    ['how many posts have two thousand likes or more', count(bounds('likes', 'at least', 2000))],
    ['how many posts reached over 1.5k people', count(bounds('reach', 'over', 1500))],
    ["how many posts didn't get 200 likes", count(bounds('likes', 'under', 200))],
    ['how many posts have more than 1.500 views', count(bounds('views', 'over', 1500))],
    ['how many posts have more than 1,5k views', count(bounds('views', 'over', 1500))],
    ['how many posts got no comments', count(bounds('comments', 'exactly', 0))],
    ['how many posts use #kiln but not #ad', count({ mentions: ['#kiln'], without: ['#ad'] })],
    ['how many posts with hashtag kiln opening', count({ mentions: ['#kilnopening'] })],
    ['how many posts mention glaze or raku', count({ mentionsAny: ['glaze', 'raku'] })],
    ['how many posts mention Sunday', count({ mentions: ['sunday'] })],
    ['how many posts say "for sale"', count({ mentions: ['for sale'] })],
    ['average likes on my sunday market posts', of('mean', 'likes', { mentions: ['sunday market'] })],
    ['typical reach excluding reels, photos and carousels', of('median', 'reach', { formats: ['video'] })],
    ['how many of my last 20 posts were reels', count(reels, { among: { last: 20 } })],
    ['what % of my reels got over 300 likes', { ask: 'share', filter: bounds('likes', 'over', 300), among: reels }],
  ],
  'statistics': [
    ['how many likes did my reels get', of('total', 'likes', reels)],
    ['how many likes do my reels get', of('mean', 'likes', reels)],
    [
      'like and comment counts for the most recent post',
      { ask: 'list', metrics: ['likes', 'comments'], filter: { last: 1 } },
    ],
    [
      'how many likes and how many saves did my last reel get?',
      { ask: 'list', metrics: ['likes', 'saves'], filter: { last: 1, ...reels } },
    ],
    ['how many reels a month do I post', { ask: 'frequency', per: 'month', filter: reels }],
    ['benchmark reels against carousels on saves', of('mean', 'saves', undefined, { compare: [reels, carousels] })],
    ['net of reels, what are total views', of('total', 'views', { formats: ['image', 'video', 'carousel'] })],
    ["median likes on photos, don't hold back", of('median', 'likes', photos)],
    [
      'difference in total likes between January and February',
      of('total', 'likes', undefined, { compare: [january, february] }),
    ],
    [
      'reels vs photos on likes between January and February',
      of('mean', 'likes', days('2027-01-01', '2027-02-28'), { compare: [reels, photos] }),
    ],
    ['comments per like', { ask: 'ratio', metrics: ['comments', 'likes'] }],
    [
      'which day of the week gets the most saves',
      { ask: 'mean', metrics: ['saves'], groupBy: 'weekday', order: 'highest' },
    ],
    ['which gets more shares, photos or reels?', of('mean', 'shares', undefined, { compare: [photos, reels] })],
    [
      'avg likes with and without #kiln',
      of('mean', 'likes', undefined, { compare: [{ mentions: ['#kiln'] }, { without: ['#kiln'] }] }),
    ],
    ['did I post more in january or february', count(undefined, { compare: [january, february] })],
    ['is my reach going up or down', of('trend', 'reach')],
  ],
  'account': [
    ['how many more followers do I have than 2 weeks ago', { ask: 'growth', filter: { period: { lastDays: 14 } } }],
    ['US and UK combined share of followers', audience({ places: ['US', 'GB'] })],
    ['what percent are men over 35', audience({ gender: 'M', minAge: 35 })],
    ['how many of my followers are in Sao Paulo', { ...audience({ places: ['São Paulo'] }), asCount: true }],
    [
      'A paint company wants a story, what do I quote them in quid?',
      { ask: 'price', deliverable: 'story', currency: 'GBP' },
    ],
    ['going rate for a story frame in USD', { ask: 'price', deliverable: 'story', currency: 'USD' }],
    ["when's the best time to post for the most engagement", { ask: 'bestTimes' }],
  ],
  'talk': [
    ["I've got a call on Friday and I'm dreading it, what's my engagement rate?", { ask: 'engagementRate' }],
    ['When I post on a Saturday, how many likes do I average?', of('mean', 'likes', { weekdays: ['Saturday'] })],
    ["I'm only asking about February. What was my best post?", top('engagement', february)],
  ],
  'followUps': [
    ['top 3 reels by views >> and the bottom?', bottom('views', reels, { limit: 3 })],
    ['top reel by views >> by saves instead >> just from January', top('saves', { ...reels, ...january })],
    ['average likes in February >> and the month before?', of('mean', 'likes', january)],
    [
      'average likes in February >> how does that compare to January?',
      of('mean', 'likes', undefined, { compare: [february, january] }),
    ],
    ['average reach on reels >> not reels, carousels', of('mean', 'reach', carousels)],
    ['top post by reach >> take the reels out', top('reach', { formats: ['image', 'video', 'carousel'] })],
    ['top post by reach >> filter out reels', top('reach', { formats: ['image', 'video', 'carousel'] })],
    ['how many posts mention glaze >> and raku?', count({ mentions: ['raku'] })],
    ['how many reels in January >> what was their total reach', of('total', 'reach', { ...reels, ...january })],
    ['how many posts in January >> Wow. How many were reels?', count({ ...reels, ...january })],
    ["how many reels in January >> what's my best post", top('engagement')],
    [
      'followers gained in the past 2 weeks >> and the past 4?',
      { ask: 'growth', filter: { period: { lastDays: 28 } } },
    ],
    ['price for a reel in euros >> thanks! >> and a story?', { ask: 'price', deliverable: 'story', currency: 'EUR' }],
  ],
}

describe.each(Object.entries(READINGS))('%s', (_, readings) => {
  it.each(readings.map(([thread, ...queries]) => ({ thread, queries })))('$thread', ({ thread, queries }) => {
    expect(converse(thread).result?.isUnavailable).toBeUndefined()
    expect(converse(thread).queries).toEqual(queries)
  })
})

it('knows which post "it" is', () => {
  const [id] = postIdsOf(converse('most liked reel').result)
  expect(answersOf(converse('most liked reel >> how many saves did it get?').result)).toEqual([
    studio.posts.find(post => post.id === id).saves,
  ])
})

it('keeps to the posts that it named', () => {
  const likes = answersOf(converse('top 3 reels by likes').result)
  expect(answersOf(converse('top 3 reels by likes >> total?').result)).toEqual([likes[0] + likes[1] + likes[2]])
  expect(postIdsOf(converse('most liked photo >> what about its reach').result)).toEqual(
    postIdsOf(converse('most liked photo').result),
  )
})

it('ranks by a ratio, without posts that have none', () => {
  const account = makeAccount(
    [
      { id: 'large', saves: 90, reach: 9000 },
      { id: 'keen', saves: 20, reach: 400 },
      { id: 'unseen', saves: 1, reach: 0 },
      { id: 'unknown', saves: null, reach: 100 },
    ].map((post, age) => makePost(age, post)),
  )
  const [best, worst] = ['best save rate', 'best save rate >> and the worst?'].map(
    thread => converse(thread, account).result,
  )
  expect([postIdsOf(best), answersOf(best)]).toEqual([['keen'], [5]])
  expect([postIdsOf(worst), answersOf(worst)]).toEqual([['large'], [1]])
})

it('writes one comment in the singular', () => {
  expect(toPlainText(converse('latest post', makeAccount([makePost(1, { comments: 1 })])).result)).toContain(
    '100 likes · 1 comment\n',
  )
})

it('warns when a total for an unfinished period is set against a finished one', () => {
  const texts = [
    'total likes this month vs last month',
    'average likes this month vs last month',
    'total likes january vs february',
  ].map(text => toPlainText(converse(text).result))
  expect(texts.map(text => text.includes('not over yet'))).toEqual([true, false, false])
})

it.each([
  'why did my last reel flop',
  'total views for the January report',
  'best post, Christmas season',
  'average likes, outliers removed',
  'how many posts since we opened the shop',
  'What is my best post? It should have a dog in it.',
  'average likes on reels, I want it by month',
  'what is my engagement rate? I want it for January',
  'what do I charge for a reel? They want three.',
  'what do I charge for a reel? They want usage rights too',
  'how many likes did my last post get? It was the one about the kiln',
  'how many comments did I leave',
  'how many followers do I need',
  'how many big posts do I have',
  'which post got the most likes proportionally',
  'how many of my posts are reels? I need it as a percentage',
  'what is the carousel with less saves?',
  'best reel and best photo',
  'what is the post more commented',
  'is Tuesday my best day',
  'were my likes up in February',
  'did my last reel get over 500 likes',
  'my follower count and engagement rate',
  'my reach vs last month',
  "how did Sunday's post do",
  'how many reels got more likes than my average',
  'what percent of my followers live in Osaka',
  'most liked reel, customer waiting',
  "I posted loads of carousels in January and can't remember, which one got the most saves?",
  'We might open a shop in Brazil. How many followers live there?',
  'did my sister see my last photo',
  'how many real followers do I have',
  'how many followers does nike have',
  'what did people write under my last post',
  'what do I charge for a mug',
  'how many posts this time last year',
  'remind me to post on Friday',
  'let me know if my likes drop',
  'what is reach',
  'what is the average engagement rate on instagram',
  'how old is my account',
  'do hashtags help',
  'how many posts this month, raku?',
  'median shares for reels >> drop the reel filter',
  'what do my followers want to see',
  'across the year, which reel was viewed least',
  'how many posts have a question about glaze',
  'if I post daily how many followers will I gain',
  'average likes of my top 5 posts',
  'which of my funny reels did best',
  'how many lakes did I get',
  'best post, ignoring the giveaway',
  'I did a giveaway last month, how many likes did it get?',
  'I posted some puppy reels in January, which one did best?',
  'what percent of my female followers are under 25',
  'how many posts on 3/4',
  'how many posts on February 31',
  'how many posts did I like',
  'posts with more comments than saves',
  'how many posts are about work',
  "what's my bounce rate",
  'how do I post a reel',
  'how much should I charge for 3 reels',
  'give me a story idea to boost sales',
  'I need three hooks, based on my top reel',
  'cuál es mi mejor reel',
  'and the least?',
  'most liked photo >> write me a poem >> and for reels?',
  '',
])('hands over %j', text => {
  expect(converse(text)).toMatchObject({ result: null })
})

it.each([
  'how many people watched my story',
  'who stopped following me',
  'who is it that likes my photos most',
  'how many followers does @another.potter have',
  'what are people saying in the comments on my last post',
  'which reel brought me the most followers',
  'what percent of my followers live in Peru',
  'price for a reel in yen',
])('says that it lacks the data for %j', text => {
  expect(converse(text)).toMatchObject({ result: { isUnavailable: true } })
})

it.each(['hey there!', 'what can you do?', 'thanks a lot'])('has a reply to %j', text => {
  expect(converse(text)).toMatchObject({ queries: [], result: { answeredBy: 'analyst' } })
})

it('answers every question that it suggests', async () => {
  const seeds = [
    'top post',
    'worst reel',
    'how many posts',
    'total likes',
    'median reach by format',
    'how often do I post',
    'am I growing',
    'top cities',
    'story price',
    'likes reels vs photos',
  ]
  await fc.assert(
    fc.property(fc.oneof(fc.constant(studio), anyAccount), account => {
      for (const question of [...starterQuestions(account, NOW, Infinity), ...seeds]) {
        const { result, context } = converse(question, account)
        expect(result, question).not.toBeNull()
        for (const next of result.followUps)
          expect(readQuestion(next, context, account, NOW).result, `${question} >> ${next}`).not.toBeNull()
      }
    }),
    { seed: 5, numRuns: 12 },
  )
})

it('survives any jumble of words and signs', async () => {
  const words = [
    ...new Set(Object.values(READINGS).flatMap(readings => readings.flatMap(([thread]) => thread.split(' ')))),
    '0',
    '99999999999999999999',
    '0th',
    '1/1/0001',
    '"',
    '#',
    '@',
    '__proto__',
    'constructor',
    '999 years ago',
    'last 0 days',
    '25:00',
  ]
  const jumble = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 7 }).map(picked => picked.join(' '))
  const opening = fc.constantFrom(
    '',
    ...Object.values(READINGS).flatMap(readings => readings.map(([thread]) => `${thread} >> `)),
  )
  await fc.assert(
    fc.property(opening, fc.oneof({ arbitrary: jumble, weight: 9 }, fc.string({ unit: 'binary' })), (before, text) => {
      expect(toPlainText(converse(before + text).result ?? { blocks: [] })).not.toMatch(/NaN|undefined|Infinity/)
    }),
    { seed: 6, numRuns: 1500 },
  )
})
