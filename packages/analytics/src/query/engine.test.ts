import { resultSchema, toPlainText } from '@iaa/contracts'
import * as fc from 'fast-check'
import { Temporal } from 'temporal-polyfill'
import { describe, expect, it, vi } from 'vitest'

import { answersOf, anyAccount, makeAccount, makePost, NOW, postIdsOf, ZONES } from '../../test/accounts.ts'
import { answerQuery, localTime, querySchema, refusalOf, selectPosts, WEEKDAYS } from '../index.ts'

vi.setConfig({ testTimeout: 30_000 })

const SEEDED = { seed: 4, numRuns: 150 }

const zoned = (instant, timeZone) => Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone)
const mondayOf = date => date.subtract({ days: date.dayOfWeek - 1 })

/** Each condition as a filter, beside a slow and plain statement of what it means. */
const CONDITIONS = [
  [{ formats: ['reel', 'video'] }, post => post.mediaType === 'reel' || post.mediaType === 'video'],
  [{ weekdays: ['Saturday', 'Sunday'] }, (_, at) => at.dayOfWeek >= 6],
  [{ hours: [0, 1, 2, 3, 22, 23] }, (_, at) => at.hour < 4 || at.hour > 21],
  [{ mentions: ['glaze'] }, post => /glaze/i.test(post.caption ?? '')],
  [{ mentionsAny: ['#kiln', 'raku'] }, post => /#kiln\b|raku/i.test(post.caption ?? '')],
  [{ without: ['#AD'] }, post => !post.caption?.split(' ').includes('#ad')],
  [{ bounds: [{ metric: 'likes', is: 'under', value: 20 }] }, post => post.likes !== null && post.likes < 20],
  [{ period: { calendar: 'last month' } }, (_, at) => at.year === 2027 && at.month === 2],
  [
    { period: { calendar: 'last week' } },
    (_, at, today) => mondayOf(at.toPlainDate()).equals(mondayOf(today).subtract({ weeks: 1 })),
  ],
  [{ period: { from: '2026-10-01', to: '2026-12-31' } }, (_, at) => at.year === 2026 && at.month >= 10],
  [{ period: { lastDays: 100 } }, post => NOW - post.postedAt <= 100 * 86_400_000],
  [{ exceptPeriod: { calendar: 'this year' } }, (_, at) => at.year !== 2027],
]
const anyConditions = fc.uniqueArray(fc.constantFrom(...CONDITIONS), {
  maxLength: 2,
  selector: ([filter]) => Object.keys(filter)[0],
})

function pick(account, conditions) {
  const today = zoned(NOW, account.timeZone).toPlainDate()
  return {
    filter: Object.assign({}, ...conditions.map(([filter]) => filter)),
    expected: account.posts.filter(post =>
      conditions.every(([, passes]) => passes(post, zoned(post.postedAt, account.timeZone), today)),
    ),
  }
}

describe('against plain computations', () => {
  it('reads the local clock, also in the hours around a change of the clocks', async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(...ZONES),
        fc.integer({ min: 0, max: 700 }),
        fc.integer({ min: -200, max: 200 }),
        (zone, days, minutes) => {
          const start = zoned(NOW - days * 86_400_000, zone)
          const at = (start.getTimeZoneTransition('next') ?? start).add({ minutes })
          expect(localTime(at.epochMilliseconds, zone)).toEqual({
            day: at.toPlainDate().since('1970-01-01').days,
            weekday: at.dayOfWeek,
            hour: at.hour,
          })
        },
      ),
      SEEDED,
    )
  })

  it('selects, counts, totals and averages the same posts', async () => {
    await fc.assert(
      fc.property(anyAccount, anyConditions, (account, conditions) => {
        const { filter, expected } = pick(account, conditions)
        const ask = name => answerQuery(account, { ask: name, metrics: name === 'count' ? [] : ['reach'], filter }, NOW)
        expect(selectPosts(account, filter, NOW)).toEqual(expected)
        expect(answersOf(ask('count'))).toEqual([expected.length])
        const known = expected
          .map(post => post.reach)
          .filter(reach => reach !== null)
          .sort((a, b) => a - b)
        expect(ask('mean').isUnavailable ?? false).toBe(expected.length > 0 && known.length === 0)
        if (known.length === 0) return
        const total = known.reduce((sum, reach) => sum + reach)
        expect(answersOf(ask('total'))).toEqual([total])
        expect(answersOf(ask('mean'))[0]).toBeCloseTo(total / known.length)
        expect(answersOf(ask('median'))).toEqual([
          (known[Math.floor((known.length - 1) / 2)] + known[Math.floor(known.length / 2)]) / 2,
        ])
      }),
      SEEDED,
    )
  })

  it('names every post that ties for the extreme, and none whose count is unknown', async () => {
    await fc.assert(
      fc.property(anyAccount, anyConditions, fc.constantFrom('highest', 'lowest'), (account, conditions, order) => {
        const { filter, expected } = pick(account, conditions)
        const known = expected.filter(post => post.likes !== null)
        fc.pre(known.length > 0)
        const extreme = Math[order === 'highest' ? 'max' : 'min'](...known.map(post => post.likes))
        const result = answerQuery(account, { ask: 'rank', metrics: ['likes'], order, filter }, NOW)
        expect(answersOf(result)).toEqual([extreme])
        expect(postIdsOf(result)).toEqual(known.filter(post => post.likes === extreme).map(post => post.id))
      }),
      SEEDED,
    )
  })
})

it('gives a well-formed reply to any valid query, with no NaN or undefined in its words', async () => {
  const { shape } = querySchema
  const option = schema => fc.constantFrom(...schema.unwrap().options)
  const filter = anyConditions.chain(conditions =>
    fc
      .constantFrom(
        {},
        { last: 1 },
        { first: 3 },
        { last: 2, skip: 5 },
        { period: { from: '2030-01-01' } },
        { period: { from: '2027-02-01', to: '2026-01-01' } },
        { formats: [] },
      )
      .map(more => Object.assign({}, ...conditions.map(([part]) => part), more)),
  )
  const anyQuery = fc
    .record(
      {
        ask: fc.constantFrom(...shape.ask.options),
        metrics: fc.array(fc.constantFrom(...shape.metrics.unwrap().element.options), { maxLength: 2 }),
        filter,
        among: filter,
        compare: fc.oneof(fc.constant([]), fc.array(filter, { maxLength: 3 })),
        contrast: option(shape.contrast),
        groupBy: option(shape.groupBy),
        order: option(shape.order),
        per: option(shape.per),
        limit: fc.integer({ min: 1, max: 25 }),
        place: fc.integer({ min: 1, max: 4 }),
        segments: fc.constantFrom(
          [],
          [{}],
          [{ gender: 'F', minAge: 20 }],
          [{ places: ['Leeds', 'nowhere'] }],
          [{ maxAge: 24, isExcluded: true }],
        ),
      },
      { requiredKeys: ['ask'] },
    )
    .chain(query =>
      fc
        .subarray(Object.keys(query), { maxLength: Math.min(3, Object.keys(query).length) })
        .map(keys => Object.fromEntries(['ask', ...keys].map(key => [key, query[key]]))),
    )
  await fc.assert(
    fc.property(anyAccount, anyQuery, (account, query) => {
      if (refusalOf(query)) return void expect(() => answerQuery(account, query, NOW)).toThrow(refusalOf(query))
      const result = resultSchema.parse(answerQuery(account, querySchema.parse(query), NOW))
      expect(toPlainText(result)).not.toMatch(/NaN|undefined|null|∞|Infinity|\bfalse\b|^$/)
    }),
    { ...SEEDED, numRuns: 3000 },
  )
})

describe('replies', () => {
  const account = makeAccount([
    makePost(1, { mediaType: 'reel', likes: 12_480 }),
    makePost(2, { mediaType: 'reel', likes: null }),
    makePost(3, { likes: 300 }),
    makePost(4, { likes: 100 }),
    makePost(40, { mediaType: 'reel', likes: 20 }),
  ])
  const ask = query => answerQuery(account, query, NOW)

  it('writes counts in full, and states the filter, the period and what was left out', () => {
    const text = toPlainText(
      ask({ ask: 'total', metrics: ['likes'], filter: { formats: ['reel'], period: { calendar: 'this month' } } }),
    )
    expect(text).toContain('Your reels this month (March 2027) have a total of 12,480 likes.')
    expect(text).toContain('1 post is left out')
  })

  it('takes the last N after the filter, but before it when they are the pool', () => {
    expect(answersOf(ask({ ask: 'count', filter: { formats: ['reel'], last: 3 } }))).toEqual([3])
    expect(answersOf(ask({ ask: 'count', filter: { formats: ['reel'] }, among: { last: 3 } }))).toEqual([2])
  })

  it('compares sides in the order asked, and doubts a lead that few posts support', () => {
    const result = ask({ ask: 'mean', metrics: ['likes'], compare: [{ formats: ['image'] }, { formats: ['reel'] }] })
    expect(answersOf(result)).toEqual([200, 6250])
    expect(toPlainText(result)).toContain('could be chance')
  })

  it('counts a weekday without posts as the quietest', () => {
    const [bars] = ask({ ask: 'count', groupBy: 'weekday', order: 'lowest' }).blocks.filter(
      block => block.type === 'bars',
    )
    expect(bars.bars.map(bar => [bar.label, bar.value])).toEqual(
      WEEKDAYS.map((day, index) => [day, [1, 1, 1, 0, 0, 1, 1][index]]),
    )
  })

  it('never passes off an unknown metric as zero', () => {
    expect(ask({ ask: 'total', metrics: ['saves'] })).toMatchObject({ isUnavailable: true })
    expect(
      toPlainText(ask({ ask: 'count', filter: { bounds: [{ metric: 'views', is: 'over', value: 5 }] } })),
    ).toContain('The true number is unknown')
  })
})
