import { HOUR_MS } from '@iaa/analytics'
import { countBy, range } from 'es-toolkit'
import { expect, it } from 'vitest'

import { nextRefreshAfter } from './schedule.ts'

it('spreads accounts that are all due at once evenly over the six hours', () => {
  const now = new Date('2027-01-20T15:00:00Z')
  const perHour = countBy(range(6000), index =>
    Math.ceil((nextRefreshAfter(now, `178414000000${10_000 + index}`) - now) / HOUR_MS),
  )
  expect(Object.keys(perHour)).toEqual(['1', '2', '3', '4', '5', '6'])
  expect(Math.max(...Object.values(perHour))).toBeLessThan(1100)
})
