import { expect, it } from 'vitest'

import { describeTrigger } from './trigger-words.ts'
import { triggerInputSchema } from './triggers.ts'

const readTime = time => triggerInputSchema.safeParse({ type: 'daily', time })
const readThreshold = (metric, op, value) => triggerInputSchema.safeParse({ type: 'threshold', metric, op, value })

it.each(
  Object.entries({
    '08:00': ['08:00', '8:00', '8', ' 8 AM ', '8a.m.', '0800', '800', '8.00', '8h', '０８：００', '08:00:00'],
    '21:30': ['21:30', '9:30pm', '9.30 P.M.', '2130', '21h30', '930 pm'],
    '00:00': ['00:00', '12am', 'Midnight'],
    '12:00': ['12 pm', 'noon', '12'],
  }),
)('reads %s as people type it', (time, spellings) => {
  expect(spellings.map(typed => readTime(typed).data?.time)).toEqual(spellings.map(() => time))
})

it.each(['', '24:00', '25:00', '9:60', '8:5', '13pm', '0am', 'soon', '-1:00', 'constructor'])(
  'refuses the time "%s" and shows a good one',
  typed => {
    expect(readTime(typed).error.issues).toMatchObject([{ path: ['time'], message: expect.stringContaining('08:30') }])
  },
)

it('reads amounts as people type them', () => {
  const spellings = [10_000, '10000', '10,000', '10 000', '10.000', '10k', ' 10 K', "+10'000", '0.01m']
  expect(spellings.map(typed => readThreshold('followers', 'above', typed).data?.value)).toEqual(
    spellings.map(() => 10_000),
  )
  expect(['3.5', '3,5', '3.5 %'].map(typed => readThreshold('engagementRate', 'below', typed).data.value)).toEqual([
    3.5, 3.5, 3.5,
  ])
  expect(readThreshold('followers', 'above', '1.1k').data.value).toBe(1100)
  expect(readThreshold('followerChange', 'below', '−50').data.value).toBe(-50)
})

it.each([
  ['followers', 'above', 'lots', 'Enter a number'],
  ['followers', 'above', '1,2,3', 'Enter a number'],
  ['followers', 'above', 1e12, 'one billion'],
  ['likes', 'above', '2.5', 'whole number'],
  ['likes', 'above', '-2', 'never negative'],
  ['saves', 'below', '0', 'never goes below 0'],
])('refuses %s %s %s', (metric, op, value, message) => {
  expect(readThreshold(metric, op, value).error.issues[0]).toMatchObject({
    path: ['value'],
    message: expect.stringContaining(message),
  })
})

it('says a trigger as a sentence', () => {
  expect(describeTrigger({ type: 'weekly', weekday: 7, time: '00:05' })).toBe('Every Sunday at 12:05 AM')
  expect(describeTrigger({ type: 'threshold', metric: 'followerChange', op: 'below', value: -1500 })).toBe(
    'When you lose more than 1,500 followers in a day',
  )
})
