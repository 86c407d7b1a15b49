import { DAY_MS, HOUR_MS, prepareAccount } from '@iaa/analytics'
import { figuresOf, resultSchema, toPlainText } from '@iaa/contracts'
import * as fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'

import { ModelFailure } from '../../assistant/index.ts'
import { BUILT_IN_TOOLS } from './index.ts'

const NOW = Date.parse('2027-01-20T15:00:00Z')
const INPUTS = {
  deliverable: 'reel',
  currency: 'USD',
  topic: 'A new blue glaze',
  tone: 'usual',
  reels: '1',
  fee: '100',
  usageMonths: '6',
  usageShare: '15',
  adsShare: '25',
  exclusivityShare: '10',
  brand: 'Clayworks',
  offer: 'One reel about their glaze',
}

function accountOf(posts, { profile = {}, timeZone = 'UTC', now = NOW, ...rest } = {}) {
  return prepareAccount(
    {
      profile: {
        username: 'studio',
        name: 'Studio',
        biography: 'Handmade mugs',
        website: null,
        followers: 10_000,
        follows: 10,
        ...profile,
      },
      posts: posts.map(({ hoursAgo, ...post }, index) => ({
        id: `p${index}`,
        permalink: `https://instagram.example/p/${index}`,
        postedAt: now - (hoursAgo ?? (index + 1) * 72) * HOUR_MS,
        ...{
          mediaType: 'reel',
          caption: `Mug number ${index}`,
          likes: 290,
          comments: 10,
          reach: 5000,
          saves: 50,
          shares: 10,
          views: null,
          dayOne: null,
          watchSeconds: null,
          skipRate: null,
          follows: null,
          labels: { subject: null, hook: null, isSponsored: null },
        },
        ...post,
      })),
      ...{
        followerHistory: [],
        dailyFollows: [],
        demographics: null,
        stories: [],
        reachSplits: [],
        whyMissing: {},
        recentComments: [],
        syncedAt: now,
        hasWholeHistory: true,
        hasInsightsPermission: true,
      },
      ...rest,
    },
    timeZone,
  )
}

const alike = (count, post = {}) => Array.from({ length: count }).fill(post)

async function run(id, account, { inputs, previous = null, replies, now = NOW } = {}) {
  const answer = async () => {
    const reply = replies.shift()
    if (!reply) throw new ModelFailure('timedOut')
    return reply
  }
  const write = vi.fn(async () => {
    return { markdown: await answer(), figures: [], steps: [], leftOut: 0, isCut: false, answeredBy: 'model' }
  })
  const context = {
    account,
    now,
    inputs: { ...INPUTS, ...inputs },
    previous: async () => previous,
    notes: async () => [],
    model: replies ? 'connected' : 'stand-in',
    withoutModel: async () => (replies ? null : { text: 'No model.' }),
    write,
    ask: async ({ schema }) => schema.safeParse(await answer()).data ?? answer(),
  }
  const result = await BUILT_IN_TOOLS.find(tool => tool.id === id).run(context)
  return {
    result,
    write,
    text: toPlainText(result),
    drafts: result.blocks.filter(block => block.type === 'draft').map(draft => draft.text),
  }
}

describe('every tool', () => {
  const count = fc.option(fc.oneof(fc.constant(0), fc.nat(20_000)), { freq: 3 })
  const post = fc.record({
    hoursAgo: fc.nat(3000),
    mediaType: fc.constantFrom('image', 'video', 'carousel', 'reel'),
    caption: fc.oneof(
      fc.constantFrom(
        null,
        '',
        '#only #tags',
        '✨',
        '今日は新しい器を焼きました。ぜひ見てください✨\n#陶芸',
        'Glaze day? $& (*',
      ),
      fc.string({ unit: 'grapheme', maxLength: 80 }),
    ),
    likes: count,
    comments: count,
    reach: count,
    saves: count,
    shares: count,
    dayOne: fc.option(fc.record({ likes: count, comments: count, reach: count, saves: count })),
  })
  const situation = fc.record({
    posts: fc.array(post, { maxLength: 30, size: 'max' }),
    timeZone: fc.constantFrom('UTC', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'America/Santiago', 'Europe/London'),
    now: fc.nat(365).map(days => NOW + days * DAY_MS),
    profile: fc.record({
      followers: fc.constantFrom(0, 1, 42, 5000),
      name: fc.constantFrom(null, 'Studio'),
      biography: fc.constantFrom('', '陶芸家です', 'word '.repeat(30)),
    }),
  })

  it('gives a whole, honest result on any account, however thin', { timeout: 30_000 }, () =>
    fc.assert(
      fc.asyncProperty(situation, async ({ posts, ...setting }) => {
        const account = accountOf(posts, setting)
        for (const { id } of BUILT_IN_TOOLS) {
          const { result, text } = await run(id, account, setting)
          resultSchema.parse(result)
          expect(text, id).not.toMatch(/NaN|∞|Infinity|undefined|\bnull\b|\bfalse\b|\[object/)
          expect(text, id).toMatch(/(Based on \d+ posts?, .+|No posts to go on) · synced/)
          expect(result.blocks.at(-2), id).toEqual({ type: 'heading', text: 'Next step' })
          for (const { display, postId, measure, value } of result.blocks
            .flatMap(figuresOf)
            .filter(stated => stated.isAnswer || stated.postId)) {
            if (postId && measure in account.posts[0] && id !== 'post-performance')
              expect(value).toBe(account.posts.find(stored => stored.id === postId)[measure])
            else if (!postId) expect(text.slice(0, 400), id).toContain(display)
          }
        }
      }),
      { seed: 5, numRuns: 120 },
    ),
  )
})

describe('the profile audit', () => {
  it('does not take the strengths of an audit with no fixes for issues that have gone', async () => {
    const account = accountOf(alike(20))
    const blocks = [
      { type: 'text', text: 'I found nothing to fix.' },
      { type: 'list', isRanked: false, items: [{ title: 'You post steadily' }] },
    ]
    const { text } = await run('profile-audit', account, { previous: { result: { blocks }, ranAt: NOW } })
    expect(text).toContain('Since your last audit')
    expect(text).not.toContain('No longer an issue')
  })

  it('puts an empty bio and a silence before rules of thumb', async () => {
    const { result } = await run(
      'profile-audit',
      accountOf(
        alike(20).map((_, index) => ({ hoursAgo: 500 + index * 48 })),
        { profile: { biography: '' } },
      ),
    )
    expect(result.blocks[1].items.map(fix => fix.title)).toEqual([
      'You have gone quiet',
      'Write a bio',
      'Invite comments',
    ])
  })

  it('says what changed since the last one', async () => {
    const before = await run('profile-audit', accountOf(alike(20), { profile: { biography: '' } }))
    const after = await run('profile-audit', accountOf(alike(20), { profile: { followers: 10_250 } }), {
      previous: { result: before.result, ranAt: NOW - 7 * DAY_MS },
    })
    expect(after.text).toContain('You have published 2 posts since Jan 13, 2027.')
    expect(after.text).toContain('Followers: +250 (was 10,000)')
    expect(after.text).toContain('No longer an issue: Write a bio')
  })

  it("takes a model's bio, unless it is too long or has an address that it made up", async () => {
    const audit = rewrite =>
      run('profile-audit', accountOf(alike(20)), { replies: [{ niche: true, promise: true, contact: false, rewrite }] })
    const written = await audit('Mugs, thrown by hand')
    expect(written.drafts).toEqual(['Mugs, thrown by hand'])
    expect(written.text).toContain('Promise: found')
    for (const misfit of ['More words. '.repeat(20), 'Write to hello@studio.example'])
      expect((await audit(misfit)).drafts[0]).toMatch(/^Handmade mugs\n/)
  })

  it('counts the posts that its findings use, and never calls a quiet account steady', async () => {
    const { text } = await run(
      'profile-audit',
      accountOf(alike(130).map((_, index) => ({ hoursAgo: 200 + index * 24 }))),
    )
    expect(text).toContain('Based on 120 posts')
    expect(text).toContain('You have gone quiet')
    expect(text).not.toContain('You post steadily')
  })
})

describe('best posting times', () => {
  it("dates its test in the creator's zone, and is frank about a small sample", async () => {
    // In Tokyo it is already Thursday, and these went out on Wednesdays at 7 pm and Mondays at 7 pm.
    const weekly = (hoursAgo, likes) =>
      alike(5).map((_, week) => ({ hoursAgo: hoursAgo + week * 168, likes: likes + week * 40 }))
    const { text } = await run(
      'best-posting-times',
      accountOf([...weekly(5, 330), ...weekly(53, 300)], { timeZone: 'Asia/Tokyo' }),
    )
    expect(text).toMatch(/^Your best times to post are Wednesday at 7 pm and Monday at 7 pm\./)
    expect(text).toContain('Treat it as a lead, not a rule')
    expect(text).toContain(
      '• Monday, Jan 25 at 7 pm\n• Wednesday, Jan 27 at 7 pm\n• Monday, Feb 1 at 7 pm\n• Wednesday, Feb 3 at 7 pm',
    )
  })
})

describe('the rate calculator', () => {
  it("keeps the formula's price first, and gives a brand the fee and the rate without the outlier", async () => {
    const { text, drafts } = await run('rate-calculator', accountOf([{ likes: 3890 }, ...alike(11)]))
    expect(text).toMatch(/^Charge \$270–\$405 for a reel/)
    expect(text).toContain('it would be $180–$270')
    expect(text).toContain('A fee of $270 comes to $54.00')
    expect(drafts[0]).toMatch(/one reel is \$270\..* a typical engagement rate of 3\.00%/)
  })

  it('quotes the reach of the format that is priced', async () => {
    const account = accountOf([...alike(8, { mediaType: 'image', reach: 2000 }), ...alike(4, { reach: 9000 })])
    const reply = async deliverable => (await run('rate-calculator', account, { inputs: { deliverable } })).drafts[0]
    expect(await reply('reel')).toContain('my typical reel reaches 9,000')
    expect(await reply('post')).toContain('my typical photo reaches 2,000')
  })

  it('does not tell a tiny account to charge a token price', async () => {
    const account = accountOf(alike(12, { likes: 1, comments: 0 }), { profile: { followers: 130 } })
    const { text } = await run('rate-calculator', account)
    expect(text).toMatch(/^At your size the formula gives only about \$2 for a reel/)
    expect(text).not.toContain('$2–')
  })

  it('gives only a floor, free, when likes are hidden', async () => {
    const { text, result } = await run('rate-calculator', accountOf(alike(12, { likes: null })))
    expect(text).toContain('Reel: $120–180')
    expect(result).toMatchObject({ isFree: true, isUnavailable: true })
  })
})

describe('post performance', () => {
  const analyze = async (post, others = alike(12)) => (await run('post-performance', accountOf([post, ...others]))).text

  it('tells reach from response', async () => {
    expect(await analyze({ likes: 590, reach: 10_000 })).toMatch(
      /^This reel did better than usual: 600 .*\(2×\)\. It ranks 1st of 12[\s\S]*Reach moved\./,
    )
    expect(await analyze({ likes: 140 })).toMatch(/^This reel did worse than usual[\s\S]*Response moved\./)
  })

  it('uses watch time, the subject and waiting questions', async () => {
    const labels = { subject: 'Glaze tests' }
    const recentComments = [{ postId: 'p0', text: 'Which clay is that?', postedAt: NOW, isAnswered: false }]
    const posts = [{ watchSeconds: 4, labels }, ...alike(3, { likes: 590, labels }), ...alike(8, { watchSeconds: 10 })]
    const { text } = await run('post-performance', accountOf(posts, { recentComments }))
    expect(text).toContain('Seconds watched: 4 (typically 10)')
    expect(text).toContain('Change: cut the lead-in')
    expect(text).toContain('Its subject is “Glaze tests”. Your 3 latest other posts on it got a median of 2×')
    expect(text).toContain('1 question waiting in its comments\n\n• “Which clay is that?”')
  })

  it('is free when it is too early for a verdict', async () => {
    const { result } = await run('post-performance', accountOf([{ hoursAgo: 5, likes: 40 }, ...alike(12)]))
    expect(result.isFree).toBe(true)
  })

  it('compares only with the same format', async () => {
    expect(await analyze({}, [...alike(8, { mediaType: 'image', likes: 5000 }), ...alike(4)])).toMatch(
      /^This reel is within your usual range.*of 5 reels/,
    )
  })

  it("does not hold a post's youth against it", async () => {
    const dayOne = { likes: 95, comments: 5, reach: 1500, saves: 10 }
    expect(await analyze({ hoursAgo: 5, likes: 40 })).toMatch(/^It is too early for a verdict/)
    expect(
      await analyze({ hoursAgo: 30, likes: 200, dayOne: { ...dayOne, likes: 195 } }, alike(12, { dayOne })),
    ).toMatch(/^This reel did better than usual: 200 likes \+ comments in its first 24 hours, against 100/)
  })
})

describe('the caption generator', () => {
  const published = 'pulled these mugs from the kiln at dawn\n\nwhich one is yours?\n\n#pottery #ad'
  const account = accountOf(
    ['trimming day, all afternoon', 'handles are the hardest part', 'a shelf of seconds']
      .map(line => ({ caption: `${line}\n\nwhich one is yours?\n\n#pottery` }))
      .concat({ caption: published }),
  )

  const quote = caption => caption.replaceAll(/^/gm, '> ')

  it("drops repeats of old captions and of each other, and keeps to Instagram's five hashtags", async () => {
    const captions = [published.toUpperCase(), 'blue has arrived\n\n#a #b #c #d #e #f', 'Blue has arrived!']
    const reply = `So sorry.\n\n${captions.map((caption, index) => `**Angle ${index}**\n${quote(caption)}`).join('\n\n')}\n\nPost it Sunday.`
    const { text } = await run('caption-generator', account, { replies: [reply] })
    expect(text).toMatch(/^So sorry\.\n\nAngle 1:\n─+\nblue has arrived\n\n#a #b #c #d #e\n─+\n\nPost it Sunday\.$/)
  })

  it('gives simple drafts, free, when the model gives nothing usable', async () => {
    const { drafts, result, text } = await run('caption-generator', account, { replies: [quote(published)] })
    expect(drafts).toHaveLength(3)
    expect(text).toContain('These are simple drafts')
    expect(result.isFree).toBe(true)
  })

  it('gives new drafts on Regenerate without a model', async () => {
    const first = await run('caption-generator', account)
    const second = await run('caption-generator', account, {
      previous: { inputs: INPUTS, result: first.result, ranAt: NOW },
    })
    expect(new Set([...first.drafts, ...second.drafts]).size).toBe(6)
  })

  it('puts no English sentences into a Japanese caption', async () => {
    const { drafts } = await run(
      'caption-generator',
      accountOf(alike(5, { caption: '今日は新しい器を焼きました。\nぜひ見てください✨' })),
      { inputs: { topic: '青い釉薬' } },
    )
    expect(drafts).toHaveLength(3)
    for (const draft of drafts)
      expect(draft.replace(/\[.*\]/, '')).toMatch(/^[^a-z]*青い釉薬[^a-z]*ぜひ見てください✨$/i)
  })
})

describe('brand outreach', () => {
  const photos = alike(10, { mediaType: 'image', reach: 900 })
  const account = accountOf([...photos, { caption: 'The big one', views: 80_410, reach: 60_000 }, ...alike(4)])

  it("has a template with the offered format's typical reach and its hit, and blanks for the rest", async () => {
    const { drafts } = await run('brand-outreach', account)
    expect(drafts[0]).toContain('and a typical reel reaches 5,000 accounts. [Who follows you')
    expect(drafts[0]).toContain('My reel “The big one” had 80,410 views: https://instagram.example/p/10\n')
  })
})

describe('the weekly plan', () => {
  const account = accountOf(alike(20).map((_, index) => ({ likes: 100 + index })))
  const sourcesOf = ({ result }) => result.blocks.find(block => block.type === 'posts').posts.map(post => post.id)

  it('does not repeat the last one, with a model or without', async () => {
    const first = await run('weekly-content-plan', account)
    const previous = { result: first.result, ranAt: NOW - 7 * DAY_MS }
    const second = await run('weekly-content-plan', account, { previous })
    expect([sourcesOf(first), sourcesOf(second)]).toEqual([
      ['p19', 'p18'],
      ['p17', 'p16'],
    ])
    const { write } = await run('weekly-content-plan', account, { previous, replies: ['A new week.'] })
    expect(write.mock.calls[0][0].material['The last plan, of Jan 13, 2027']).toBe(first.text)
  })

  it("leaves out this week's plan for other circumstances, which no longer hold", async () => {
    const { result } = await run('weekly-content-plan', account)
    const previous = { result, ranAt: NOW - DAY_MS, inputs: { focus: 'My wrist hurts' } }
    const { write } = await run('weekly-content-plan', account, { previous, replies: ['A new week.'] })
    expect(Object.keys(write.mock.calls[0][0].material)).toEqual(['Computed times', 'Their best recent posts'])
  })
})
