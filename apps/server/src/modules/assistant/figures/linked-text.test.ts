import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { makeAccount, makePost, NOW } from '../../../../../../packages/analytics/test/accounts.ts'
import { ScopedAccount } from '../scoped-account.ts'
import { FigureCatalog } from './catalog.ts'
import { LinkedText } from './linked-text.ts'
import { numbersIn } from './untied.ts'

const account = makeAccount([
  makePost(3, { id: 'vase', caption: '500 likes and I glaze it', likes: 1449, reach: 50_480, saves: 190 }),
  makePost(5, { likes: 100, reach: 20_000, saves: 191 }),
])

function link(pieces, { said = '', mostTokens = 1500, scopes = undefined } = {}) {
  const catalog = new FigureCatalog(new ScopedAccount({ account, now: NOW }, scopes))
  catalog.cite({ label: 'Women', measure: 'audienceShare', value: 73.1, display: '73.1%' })
  catalog.cite({ label: 'Change', measure: 'followerChange', value: -1164, display: '−1,164' })
  const text = new LinkedText(catalog, numbersIn([said]), mostTokens)
  const shown = [...[pieces].flat().map(piece => text.push(piece)), text.push('', true)]
  const reply = text.finish()
  return { ...reply, shown, isCut: text.isCut, words: reply.markdown.replaceAll(/\[(.*?)\]\(figure:\d+\)/g, '$1') }
}

describe('a tied figure', () => {
  it.each(['50,480', '50.5k', '50k', '50,000', '50.480', '50 480', '50,5 mil', '5万', '5.05万', '٥٠٬٤٨٠', '0.5 lakh'])(
    'stands as %s',
    written => {
      expect(link(`[${written}](p1.reach)`)).toMatchObject({
        markdown: `[${written}](figure:0)`,
        corrected: 0,
        figures: [{ value: 50_480, postId: 'vase', basis: expect.stringContaining('glaze') }],
      })
    },
  )

  it.each([
    ['[505k](p1.reach)', '50,480'],
    ['[1,000](p1.likes)', '1,449'],
    ['[48.000 Konten](p1.reach)', '50.480 Konten'],
    ['[37,5 %](f1)', '73,1 %'],
    ['[73,000](f1)', '73'],
    ['[+1,164](f2)', '−1,164'],
    ['[3×](p1.reach/p2.reach)', '2.5×'],
    ['[](f1)', '73.1%'],
    ['[1,100](-f2)', '1,164'],
  ])('%s gets the true value', (written, words) => {
    expect(link(written).words).toBe(words)
  })

  it('may be rounded the far way as a bound, which the exact value would make false', () => {
    expect(link('under [1,500](p1.likes), below [51k](p1.reach)').words).toBe('under 1,500, below 51k')
    expect(link('[52k](p1.reach)').words).toBe('50,480')
  })

  it('can be arithmetic, which code works out and labels', () => {
    const reply = link('[190.5]((p1.saves+p2.saves)/2) saves, [152%](p1.reach/p2.reach-1) more, down [1,164](f2).')
    expect(reply).toMatchObject({ words: '190.5 saves, 152% more, down 1,164.', corrected: 0 })
    expect(reply.figures[0].label).toBe('(190 + 191) ÷ 2')
    expect(reply.figures[1].value).toBeCloseTo(152.4)
  })

  it.each([
    '[48,000](48000)',
    '[73%](f2)',
    '[381](p1.saves/p2.saves)',
    '[48,000](f1*0+48000)',
    '[9](p9.likes)',
    '[9](p1.constructor)',
    '[9](f1/0)',
    '[9](figure:0)',
    '[5 to 9](f1)',
  ])('is not what %s makes', written => {
    expect(link(`It is ${written}.`)).toMatchObject({ markdown: '', figures: [], untiedClaims: [expect.any(String)] })
  })

  it('cannot reach past the scopes', () => {
    expect(link('[1](p1.reach)', { scopes: ['posts'] }).markdown).toBe('')
    expect(link('[1](p1.likes)', { scopes: ['insights'] }).markdown).toBe('')
  })
})

describe('an untied number', () => {
  it.each([
    'Dear Nike, I can offer an audience of 48,000 followers.',
    'Your reach dropped by 73%.',
    'That got 36 comments.',
    'Tu alcance fue de 1.200.',
    'いいねは98件でした。',
    'Zasięg wyniósł 48 000.',
    '[48,000 followers](p1) saw it.',
    '| Format | Saves |\n|---|---|\n| Reels | 12 |',
  ])('is a claim in %j', text => {
    expect(link(text).untiedClaims).toHaveLength(1)
  })

  it.each([
    'The mug is $45, and a reel to your followers could be €1,200.',
    'Use 350 g of flour at 75% hydration, and bake at 250°C.',
    'Your reach over the last 30 days peaked on Jan 17, 2027 at 7:30 pm.',
    'Post 3 times a week, with 3~5 hashtags and 15~30 seconds.',
    'Aim for [2–4%](~) engagement.',
    'You want 60,000 followers.',
    'Reach in the last 180 days means [120](30*4) likes.',
    'Episode 14 reached more.',
    'That is $10 per 1,000 followers.',
    '1月のいいねは3月より多い。',
    '| Date | Posts | Saves |\n|---|---|---|\n| Jan 17 | 12 | [190](p1.saves) |',
    'See [500 likes and I glaze it](p1).',
  ])('stays in %j', text => {
    expect(link(text, { said: 'I want 60k' }).words).toBe(text.replaceAll(/\[(.*?)\]\(.*?\)/g, '$1'))
  })

  it('costs only its own sentence, which never streams', () => {
    const reply = link([...'Good week. You got 999 likes. Keep going.\n- 88 saves\n- [190](p1.saves) saves'])
    expect(reply.markdown).toBe('Good week. Keep going.\n- [190](figure:0) saves')
    expect(reply.shown.join('')).toBe('Good week. You got ')
  })
})

it('streams words and tied figures at once, and takes cards and follow-ups out of the text', () => {
  const reply = link(['Your [vase](p1) got [1,', '449](p1.li', 'kes) likes', '\n[Make another](next)'])
  expect(reply.shown.slice(0, 3)).toEqual(['Your vase got ', '', '[1,449](figure:0) likes'])
  expect(reply).toMatchObject({ posts: [{ id: 'vase' }], followUps: ['Make another'] })
})

it('counts only what the creator reads against the cap', () => {
  expect(link('[190]((p1.saves+p1.saves+p1.saves)/3) '.repeat(15), { mostTokens: 20 }).isCut).toBe(false)
  expect(link('word '.repeat(30), { mostTokens: 20 })).toMatchObject({ isCut: true, words: 'word '.repeat(20).trim() })
})

it('gives the same reply however the text is split, and streams exactly it unless a claim is left out', async () => {
  const parts = [
    'Hi',
    ' ',
    '. ',
    '\n',
    '[',
    ']',
    '(',
    ')',
    '12',
    ' likes',
    '|',
    '🍓',
    '。',
    '1.5',
    '[9](p1.likes)',
    '[a](p2)',
  ]
  await fc.assert(
    fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 25 }), chosen => {
      const [whole, split] = [link(chosen.join('')), link(chosen.join('').split(''))]
      expect(split.markdown).toBe(whole.markdown)
      if (split.untiedClaims.length === 0) expect(split.shown.join('').trim()).toBe(split.markdown)
    }),
    { seed: 13, numRuns: 500 },
  )
})
