import { memoize } from 'es-toolkit'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { latestOccurrence, nextOccurrence, upcoming } from './schedule.ts'

const MINUTE = 60_000
const DAY = 1440 * MINUTE
const ZONES = [
  'UTC',
  'America/New_York',
  'America/Santiago',
  'America/Nuuk',
  'America/Havana',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
]

const daily = time => ({ type: 'daily', time })
function next(count, schedule, timeZone, now, last = null) {
  return upcoming(schedule, timeZone, Date.parse(now), last)
    .take(count)
    .map(({ at }) => new Date(at).toISOString().slice(0, 16))
    .toArray()
}

describe('when the clocks change', () => {
  it.each([
    [
      'skips 02:30 in New York',
      'America/New_York',
      '02:30',
      '2027-03-13T12:00Z',
      ['2027-03-14T07:00', '2027-03-15T06:30'],
    ],
    [
      'repeats 01:30 in New York',
      'America/New_York',
      '01:30',
      '2027-11-06T12:00Z',
      ['2027-11-07T05:30', '2027-11-08T06:30'],
    ],
    [
      'skips half an hour on Lord Howe',
      'Australia/Lord_Howe',
      '02:15',
      '2027-10-02T00:00Z',
      ['2027-10-02T15:30', '2027-10-03T15:15'],
    ],
    [
      'skips midnight in Santiago',
      'America/Santiago',
      '00:00',
      '2027-09-04T12:00Z',
      ['2027-09-05T04:00', '2027-09-06T03:00'],
    ],
    [
      'skips into the next day in Nuuk',
      'America/Nuuk',
      '23:30',
      '2027-03-27T12:00Z',
      ['2027-03-28T01:00', '2027-03-29T00:30'],
    ],
  ])('runs once a day when it %s', (_, timeZone, time, now, expected) => {
    expect(next(2, daily(time), timeZone, now)).toEqual(expected)
  })
})

it('gives no second run on the day of a move, east or west', () => {
  const inLosAngeles = latestOccurrence(daily('08:00'), 'America/Los_Angeles', Date.parse('2027-01-05T16:00Z'))
  expect(next(1, daily('08:00'), 'Pacific/Auckland', '2027-01-05T17:00Z', inLosAngeles)).toEqual(['2027-01-06T19:00'])
  const inLondon = latestOccurrence(daily('08:00'), 'Europe/London', Date.parse('2027-01-05T08:00Z'))
  expect(next(1, daily('08:00'), 'America/New_York', '2027-01-05T09:00Z', inLondon)).toEqual(['2027-01-06T13:00'])
})

describe('against the wall clock as Intl reads it', () => {
  const wallFormat = memoize(
    timeZone => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  )
  const wallClock = (instant, timeZone) => wallFormat(timeZone).format(instant)
  const time = fc
    .tuple(fc.oneof(fc.nat(23), fc.constantFrom(0, 1, 2, 23)), fc.nat(59))
    .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'))
  const schedule = fc.oneof(
    time.map(daily),
    fc.record({ type: fc.constant('weekly'), time, weekday: fc.integer({ min: 1, max: 7 }) }),
  )
  // Mostly from the weeks in which these zones change their clocks.
  const start = fc.constantFrom(
    '2027-01-01',
    '2027-03-11',
    '2027-03-25',
    '2027-04-01',
    '2027-09-02',
    '2027-09-23',
    '2027-09-30',
    '2027-10-28',
    '2027-11-04',
  )
  const now = fc.tuple(start, fc.nat(3 * DAY)).map(([day, offset]) => Date.parse(day) + offset)
  const zone = fc.constantFrom(...ZONES)
  const check = property => fc.assert(property, { seed: 7, numRuns: 300 })

  it('runs at the first moment that the clock has reached the time, once for each day in turn', () =>
    check(
      fc.property(schedule, zone, now, (schedule, timeZone, now) => {
        let last = latestOccurrence(schedule, timeZone, now)
        expect(last.at).toBeLessThanOrEqual(now)
        for (let step = 0; step < 5; step++) {
          const occurrence = nextOccurrence(schedule, timeZone, Math.max(now, last.at), last)
          const wanted = `${occurrence.day} ${schedule.time}`
          expect(occurrence.at).toBeGreaterThan(now)
          expect(wallClock(occurrence.at, timeZone) >= wanted).toBe(true)
          expect([1, 30, 60].every(minutes => wallClock(occurrence.at - minutes * MINUTE, timeZone) < wanted)).toBe(
            true,
          )
          expect(Date.parse(occurrence.day) - Date.parse(last.day)).toBe(schedule.type === 'daily' ? DAY : 7 * DAY)
          expect(new Date(occurrence.day).getUTCDay() || 7).toBe(
            schedule.weekday ?? (new Date(occurrence.day).getUTCDay() || 7),
          )
          last = occurrence
        }
      }),
    ))

  it('never repeats a date after a move, and loses at most one day', () =>
    check(
      fc.property(zone, zone, now, (from, to, now) => {
        const last = latestOccurrence(daily('08:00'), from, now)
        const { at, day } = nextOccurrence(daily('08:00'), to, now, last)
        expect(day > last.day && day > wallClock(last.at, to).slice(0, 10)).toBe(true)
        expect(at - now).toBeLessThanOrEqual(2 * DAY + 120 * MINUTE)
      }),
    ))
})
