import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { FigureCheck, WITHHELD } from './check.ts'
import { Facts } from './facts.ts'

const figure = (label, measure, value, display = value.toLocaleString('en-US')) => ({ label, measure, value, display })
const post = (id, excerpt, mediaType, postedOn, likes, comments) => ({
  id,
  excerpt,
  mediaType,
  postedOn,
  permalink: `https://example.com/${id}`,
  figures: [figure('Likes', 'likes', likes), figure('Comments', 'comments', comments)],
})

function newCheck() {
  const facts = new Facts()
  facts.addGiven('My friend has 77,700 followers')
  facts.addBlocks([
    {
      type: 'figures',
      figures: [
        figure('Followers', 'followers', 41_230),
        figure('Engagement rate', 'engagementRate', 3.14, '3.14%'),
        figure('Posts', 'posts', 221),
      ],
    },
    { type: 'bars', title: 'Average likes', bars: [figure('Reels', 'likes', 1840), figure('Photos', 'likes', 612)] },
    {
      type: 'posts',
      posts: [
        post('a', 'Overnight focaccia! 900 likes and I share the recipe', 'reel', 'Jan 4, 2027', 12_480, 36),
        post('b', 'Rye starter diary', 'image', 'Dec 12, 2026', 955, 8),
      ],
    },
    {
      type: 'text',
      text: 'That is 3.1× your typical reel.',
      figures: [{ ...figure('Against a typical reel', 'ratio', 3.1), postId: 'a' }],
    },
    {
      type: 'text',
      text: 'You lost 270 followers since yesterday.',
      figures: [figure('Net change', 'followerChange', -270, '270')],
    },
    { type: 'text', text: 'Your saves are 42% below your usual.', figures: [figure('Gap', 'percent', 42, '42%')] },
    { type: 'text', text: 'Women are 71% of your audience.' },
    {
      type: 'text',
      text: 'Your latest post has 955 likes.',
      figures: [{ ...figure('Likes', 'likes', 955), postId: 'b' }],
    },
  ])
  return new FigureCheck(facts)
}

function checked(...chunks) {
  const check = newCheck()
  return chunks.map(chunk => check.push(chunk)).join('') + check.end()
}

const TRUE = [
  'You have 41,230 followers and a 3.14% engagement rate.',
  'With about 41k followers, your 3.1% rate is healthy.',
  '“Overnight focaccia” got 12.5k likes and 36 comments. It did 3.1x better than usual.',
  'Your reel of January 4 drew over 12,000 likes.',
  'Your reels average 1,840 likes, while your photos average 612.',
  '“Overnight focaccia! 900 likes and I share the recipe” is your best post.',
  'Tienes 41.230 seguidores y una tasa de interacción del 3,14 %.',
  'Vous avez 41 230 abonnés.',
  'フォロワーは約4.1万人で、いいねは１２，４８０件でした。',
  'لديك ٤١٬٢٣٠ متابع.',
  'That is 3.1× your typical reel.',
  'Your friend has 77,700 followers.',
  '"Rye starter diary" has eight comments.',
  'You are down 270 followers, and your saves are 42% lower.',
]

const ADVICE = [
  'Try 3 posts a week.',
  'Aim for 5% engagement, up from your 3.14%.',
  '1. Post 4 reels a week at 6 PM.\n2. Use 3–5 hashtags.\n3. Keep each under 30 seconds.',
  'Reply to your first 20 comments within 15 minutes.',
  'You could grow your account to 50,000 followers by 2028.',
  'Bake at 220°C with 500 g of flour. 100% worth it, and 20% off for $5 today. #100daysofbread',
  'Here are 5 reel ideas for people aged 25–34.',
  'Intenta publicar 3 veces por semana y llegar a 50.000 seguidores.',
  'フォロワー5万人を目指しましょう。',
]

const WRONG = [
  ['“Overnight focaccia” got 15,000 likes.', '“Overnight focaccia” got 12,480 likes.'],
  ['“Rye starter diary” got 12,480 likes.', '“Rye starter diary” got 955 likes.'],
  ['“Rye starter diary” got 955 comments.', '“Rye starter diary” got 8 comments.'],
  ['“Rye starter diary” got 612 likes.', '“Rye starter diary” got 955 likes.'],
  ['“Rye starter diary” was quiet. It got 36 comments.', `“Rye starter diary” was quiet. It got ${WITHHELD} comments.`],
  ['“Overnight focaccia” got 900 likes.', '“Overnight focaccia” got 12,480 likes.'],
  ['Your latest post has 12,480 likes.', 'Your latest post has 955 likes.'],
  ['Make a sequel to “Rye starter diary” (2,000 likes).', 'Make a sequel to “Rye starter diary” (955 likes).'],
  ['You have 50k followers.', 'You have 41,230 followers.'],
  ['You have 5,000 followers in London.', `You have ${WITHHELD} followers in London.`],
  ['Your engagement rate is 71%.', 'Your engagement rate is 3.14%.'],
  ['Your photos average 1,840 likes.', `Your photos average ${WITHHELD} likes.`],
  ['Your reels got 1,840 likes in total.', `Your reels got ${WITHHELD} likes in total.`],
  ['Men are 71% of your audience.', `Men are ${WITHHELD} of your audience.`],
  ['Your reels get twice the saves.', `Your reels get ${WITHHELD} the saves.`],
  ['You gained three thousand followers.', `You gained ${WITHHELD} followers.`],
  ['You gained 270 followers.', `You gained ${WITHHELD} followers.`],
  ['That was +270 followers.', `That was ${WITHHELD} followers.`],
  ['Your saves are 42% above your usual.', `Your saves are ${WITHHELD} above your usual.`],
  ['You posted 9 reels last month.', `You posted ${WITHHELD} reels last month.`],
  ['Try more like your top reel, which got 9,999 views.', `Try more like your top reel, which got ${WITHHELD} views.`],
  ['You could charge $900 a reel.', `You could charge ${WITHHELD} a reel.`],
  ['Tienes 52.000 seguidores.', `Tienes ${WITHHELD} seguidores.`],
  ['いいねは３万件でした。', `いいねは${WITHHELD}件でした。`],
  ['आपके ५२,००० फ़ॉलोअर हैं।', `आपके ${WITHHELD} फ़ॉलोअर हैं।`],
]

describe('the figure check', () => {
  it.each([...TRUE, ...ADVICE])('leaves alone: %s', text => expect(checked(text)).toBe(text))

  it.each(WRONG)('corrects or withholds: %s', (text, shown) => expect(checked(text)).toBe(shown))

  it('holds back only from a number to the end of its sentence', () => {
    const check = newCheck()
    expect(check.push('Nice work. You have')).toBe('Nice work. You have')
    expect(check.push(' 5')).toBe(' ')
    expect(check.push('0,000 followers.')).toBe('')
    expect(check.push(' Keep going')).toBe('41,230 followers. Keep going')
    expect(check.tally).toEqual({ confirmed: 0, corrected: 1, withheld: 0 })
  })

  it('shows the same text however the stream is cut', async () => {
    const sentences = fc.array(fc.constantFrom(...TRUE, ...ADVICE, ...WRONG.map(([text]) => text)), {
      minLength: 1,
      maxLength: 4,
    })
    await fc.assert(
      fc.property(sentences, fc.integer({ min: 1, max: 9 }), (parts, size) => {
        const text = parts.join(' ')
        expect(checked(...text.match(new RegExp(`[^]{1,${size}}`, 'g')))).toBe(checked(text))
      }),
      { seed: 4, numRuns: 200 },
    )
  })
})
