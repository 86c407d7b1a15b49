import { toPlainText } from '@iaa/contracts'
import { describe, expect, it } from 'vitest'

import { answersOf, makeAccount, NOW, postIdsOf, studioAccount } from '../../test/accounts.ts'
import {
  answerQuery,
  contextOf,
  figure,
  followUpsFor,
  isDataChip,
  postCard,
  readQuestion,
  relatedFigures,
  starterQuestions,
} from '../index.ts'

const studio = studioAccount()
const [reel, otherReel] = studio.posts.filter(post => post.mediaType === 'reel')
const read = (text, previous = null) => readQuestion(text, previous, studio, NOW)
const resultOf = (...blocks) => ({ blocks, evidence: [], answeredBy: 'model' })

describe('with a model attached', () => {
  it.each([
    'which post got the most comments?',
    'top 3 reels by shares last month',
    'How many followers do I have right now?',
    'What is my engagement rate?',
    'how many likes did my last reel get',
    'what percent of my followers are women',
  ])('code answers %j', text => {
    expect(read(text).isPlain).toBe(true)
    expect(read(text, read('average saves on photos in January').context).isPlain).toBe(true)
  })

  it.each([
    'a brand offered me $300 for a reel + 3 stories w 6 months usage rights is that lowball??',
    'I am getting hateful messages and feel awful',
    'write a caption: every morning I throw pots at 6am',
    'alert me if my engagement drops by 20%',
    'every weekday at 9 send me my best post',
    'why did my reach drop?',
    'what should I post?',
    'write me a reel hook',
    'What was the reach?',
    'which reel got the least likes 😭',
    'ugh what is my worst post',
    'help me with my top post',
    'I feel awful, what is my worst post',
    'what should I charge for a reel',
    'how did my last post do',
    'am I growing?',
    'do my reels or photos get more likes',
    'what is my average watch time on reels',
    'who unfollowed me',
    'hi',
  ])('the model gets %j', text => {
    expect(read(text).isPlain).toBe(false)
  })

  it('the model gets a question that leans on the last', () => {
    const { context } = read('most liked reel in January')
    expect(['and the least?', 'only photos', 'photos'].map(text => read(text, context).isPlain)).toEqual([
      false,
      false,
      false,
    ])
  })

  it('offers advice and writing, and tells its data chips from them', () => {
    const chips = [
      ...starterQuestions(studio, NOW, 4, { hasModel: true }),
      ...followUpsFor(studio, { ask: 'rank' }, NOW, { hasModel: true }),
    ]
    expect(chips.map(text => isDataChip(text, studio, NOW))).toEqual([true, false, true, false, false, true, true])
  })
})

describe('related figures', () => {
  it.each([
    ['why did my reach drop?', { ask: 'trend', metrics: ['reach'] }],
    ['what should I post?', { ask: 'findings' }],
    ['how do I grow?', { ask: 'findings' }],
    ['why did my last reel flop', { ask: 'list', filter: { formats: ['reel'], last: 1 } }],
    ['a brand offered me €300 for a reel + 3 stories, is that lowball??', { ask: 'price', currency: 'EUR' }],
  ])('for %j', (text, query) => {
    expect(relatedFigures(studio, text, null, NOW)).toEqual(answerQuery(studio, query, NOW))
  })

  it.each(['I am getting hateful messages and feel awful', 'write a caption: every morning I throw pots at 6am'])(
    'are none for %j',
    text => expect(relatedFigures(studio, text, null, NOW)).toBeNull(),
  )

  it('are none for an account with no posts', () => {
    expect(relatedFigures(makeAccount([]), 'why did my reach drop?', null, NOW)).toBeNull()
  })
})

describe('a thread keeps its subject', () => {
  const cards = post => ({ type: 'posts', posts: [postCard(post, studio)] })
  const linked = { type: 'prose', markdown: '', figures: [figure('likes', 'likes', 1, { postId: reel.id })] }

  it.each([
    ['an analysis', resultOf(cards(reel), cards(otherReel))],
    ["a model's linked figure", resultOf(linked)],
  ])('after %s, and through a reply that names no post', (_, result) => {
    const later = contextOf(resultOf({ type: 'prose', markdown: 'Try a shorter opening.' }), contextOf(result))
    for (const context of [contextOf(result), later, read('any thoughts on this, honestly?', later).context]) {
      const { result: answer } = read('What was the reach?', context)
      expect([postIdsOf(answer), answersOf(answer)]).toEqual([[reel.id], [reel.reach]])
    }
  })

  it.each(['EUR', 'CAD', 'SGD'])('in %s', currency => {
    const priced = contextOf(answerQuery(studio, { ask: 'price', deliverable: 'reel', currency }, NOW))
    const later = read('what is my engagement rate', priced).context
    expect(toPlainText(read('and for a story?', priced).result)).toContain(`for a story, in ${currency}`)
    expect(toPlainText(read('what do I charge for a post', later).result)).toContain(`for a post, in ${currency}`)
  })
})
