import { minBy } from 'es-toolkit'

import type { Numeral, NumeralValue } from './numerals.ts'

/** "13,000" may stand for 13,279, but not "1,000" for 1,449, or "3×" for 2.5. */
const LOOSEST_ROUNDING = 0.1
/** "Over 26,000" rounds 26,659 the far way, and would turn false if the exact value were put in. */
const LOOSEST_BOUND = 0.05

function isRounding({ value, step }: NumeralValue, size: number): boolean {
  const zeros = /[1-9](0*)$/.exec(String(Math.round(value / step)))?.[1]?.length ?? 0
  const [gap, place] = [Math.abs(value - size) - size * 1e-9, step * 10 ** zeros]
  const isBound = place >= 10 && gap < Math.min(place - 1, size * LOOSEST_BOUND)
  return isBound || gap <= Math.min(place / 2, size * LOOSEST_ROUNDING)
}

/** How far a numeral is from a value, in orders of magnitude. */
export function distance({ value }: Pick<NumeralValue, 'value'>, truth: number): number {
  return Math.abs(Math.log((value + 1e-9) / (Math.abs(truth) + 1e-9)))
}

/** A numeral with no sign states a size, as in "fell 12%". */
export function statesValue({ sign, values }: Numeral, truth: number): boolean {
  return sign * truth >= 0 && values.some(value => isRounding(value, Math.abs(truth)))
}

/** The true value, to stand where `numeral` stood and with its separators. */
export function rewriteAs({ sign, values }: Numeral, truth: number): string {
  const { hasDecimalComma, step } = minBy(values, value => distance(value, truth))!
  const size = Math.abs(truth)
  const decimals = Math.max(Math.round(-Math.log10(step)), size < 10 ? 1 : 0)
  const digits = size.toLocaleString(
    hasDecimalComma ? 'de-DE' : 'en-US',
    size < 1 ? { maximumSignificantDigits: 2 } : { maximumFractionDigits: decimals },
  )
  return sign === 0 ? digits : `${truth < 0 ? '−' : '+'}${digits}`
}
