import { memoize, range, sum } from 'es-toolkit'

import { DAY_MS } from '../account-file.ts'
import { createDice } from '../dice.ts'

// Days are counted from the demo's first start.
export const FIRST_DAY = -364
export const BREAKOUT_DAY = -4

/** Since the breakout reel every day brings over 100 followers, so growth tracking has something to report. */
const gainOn = memoize((day: number): number => {
  const dice = createDice(`gain:${day}`)
  if (day >= BREAKOUT_DAY) return Math.round(dice.between(120, 175) + 260 * 0.5 ** (day - BREAKOUT_DAY))
  return Math.round(dice.chance(0.1) ? dice.between(-14, 4) : dice.between(14, 58) + (dice.chance(0.08) ? 55 : 0))
})

export const followersAtStartOf = memoize(
  (day: number): number => 12_400 + sum(range(FIRST_DAY, day).map(earlier => gainOn(earlier))),
)

export function followersAt(instant: number, startedAt: Date): number {
  const days = (instant - startedAt.getTime()) / DAY_MS
  const day = Math.floor(days)
  return followersAtStartOf(day) + Math.round(gainOn(day) * (days - day))
}
