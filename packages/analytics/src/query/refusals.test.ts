import { toPlainText } from '@iaa/contracts'
import { median, sumBy } from 'es-toolkit'
import * as fc from 'fast-check'
import { expect, it, vi } from 'vitest'

import { fullAccount, NOW } from '../../test/accounts.ts'
import { answerQuery, querySchema, refusalOf } from '../index.ts'

vi.setConfig({ testTimeout: 60_000 })

const account = fullAccount()
const days = (from, to) => ({ period: { from, to } })
const [winter, spring] = [days('2026-12-01', '2027-01-31'), days('2027-02-01', '2027-03-17')]

/** For each part of a query, pairs of values that differ in one thing. */
const ALTERNATIVES = {
  metrics: [
    [['likes'], ['saves']],
    [
      ['likes', 'saves'],
      ['likes', 'shares'],
    ],
    [
      ['likes', 'saves', 'reach'],
      ['likes', 'saves', 'views'],
    ],
  ],
  filter: [
    [winter, spring],
    [{ formats: ['image'] }, { formats: ['carousel'] }],
    [{ last: 20 }, { last: 14 }],
    [{ last: 20 }, { last: 20, skip: 4 }],
    [{ isSponsored: true }, { isSponsored: false }],
  ],
  among: [[{ last: 150 }, { last: 15 }]],
  compare: [
    [
      [winter, spring],
      [winter, days('2027-01-01', '2027-02-28')],
    ],
    [
      [{ hooks: ['Question'] }, { hooks: ['Number'] }],
      [{ hooks: ['Question'] }, { subjects: ['Tutorials'] }],
    ],
  ],
  contrast: [
    ['percent', undefined],
    ['difference', 'ratio'],
  ],
  groupBy: [
    ['weekday', 'subject'],
    ['month', 'week'],
    ['age', 'country'],
    ['format', undefined],
  ],
  order: [['highest', 'lowest']],
  limit: [[1, 2]],
  place: [[1, 2]],
  per: [['day', 'month']],
  segments: [
    [[{ gender: 'F' }], [{ gender: 'M' }]],
    [
      [{ gender: 'F' }, { minAge: 25 }],
      [{ gender: 'F' }, { minAge: 35 }],
    ],
  ],
  asCount: [[true, undefined]],
  deliverable: [['reel', 'story']],
  currency: [
    ['EUR', 'GBP'],
    ['INR', 'JPY'],
  ],
  perDollar: [[83, 150]],
}

const anyPart = fc.constantFrom(
  ...Object.entries(ALTERNATIVES).flatMap(([part, pairs]) => pairs.map(values => ({ part, values }))),
)

it('has alternatives for every part of a query', () => {
  expect(['ask', ...Object.keys(ALTERNATIVES)].sort()).toEqual(Object.keys(querySchema.shape).sort())
})

it.each(querySchema.shape.ask.options)('refuses or honours each part of a %s query', async ask => {
  await fc.assert(
    fc.property(anyPart, fc.array(anyPart, { maxLength: 3 }), ({ part, values }, others) => {
      const rest = Object.fromEntries(others.map(other => [other.part, other.values[0]]))
      const queries = values.map(value => querySchema.parse({ ...rest, ask, [part]: value }))
      const refused = queries.find(refusalOf)
      if (refused)
        return void expect(() => answerQuery(account, refused, NOW)).toThrow(`The ${ask} query was refused. `)
      const [first, second] = queries.map(query => answerQuery(account, query, NOW))
      const hasNothingToShow =
        first.isUnavailable || /^(?:You have no|Not enough|There is no \d)/.test(toPlainText(first))
      const hasNothingToRank = first.blocks.some(block => block.type === 'bars' && block.bars.length === 1)
      if (!hasNothingToShow && !hasNothingToRank) expect(first.blocks).not.toEqual(second.blocks)
    }),
    { seed: 7, numRuns: 400 },
  )
})

const barsOf = query =>
  answerQuery(account, query, NOW).blocks.flatMap(block =>
    block.type === 'bars' ? [Object.fromEntries(block.bars.map(({ label, value }) => [label, value]))] : [],
  )
const reels = account.posts.filter(post => post.mediaType === 'reel')

it("gives each group's share", () => {
  const likes = posts => sumBy(posts, post => post.likes)
  expect(barsOf({ ask: 'share', groupBy: 'format' })[0].Reels).toBeCloseTo(reels.length / 2)
  expect(barsOf({ ask: 'share', groupBy: 'format', metrics: ['likes'] })[0].Reels).toBeCloseTo(
    (likes(reels) / likes(account.posts)) * 100,
  )
})

it('gives a grouped median of each metric', () => {
  const metrics = ['likes', 'saves', 'reach']
  expect(barsOf({ ask: 'median', groupBy: 'format', metrics }).map(bars => bars.Reels)).toEqual(
    metrics.map(metric => median(reels.map(post => post[metric]))),
  )
})

it('says what to change', () => {
  expect(refusalOf({ ask: 'growth', filter: { formats: ['reel'] } })).toContain('It can filter only by period')
  expect(refusalOf({ ask: 'total', metrics: ['skipRate'] })).toContain('Ask for mean or median')
  expect(refusalOf({ ask: 'following', metrics: [], filter: {} })).toBeNull()
})
