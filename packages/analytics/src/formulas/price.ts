import { clamp } from 'es-toolkit'

export const DELIVERABLES = ['post', 'reel', 'story'] as const
export type Deliverable = (typeof DELIVERABLES)[number]

/** The formula converts nothing, so it only makes sense in currencies worth about a dollar. */
export const CURRENCIES = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD', 'NZD', 'SGD'] as const
export type Currency = (typeof CURRENCIES)[number]

export const CURRENCY_REFUSAL = `The formula converts nothing, so it only suits currencies worth about a US dollar: ${CURRENCIES.join(', ')}.`

const FACTORS: Record<Deliverable, number> = { post: 1, reel: 1.5, story: 0.5 }

export interface PriceRange {
  base: number
  multiplier: number
  factor: number
  /** Unrounded. */
  middle: number
  low: number
  high: number
}

/** `rate` is the engagement rate in percent; it counts to two decimals, as it is shown. */
export function priceRange(followers: number, rate: number, deliverable: Deliverable): PriceRange {
  // Whole numbers until the last division, so that an end which is exactly half a unit rounds up.
  const fourHundredths = clamp(300 + Math.round(Number((rate * 100).toPrecision(12))), 400, 1200)
  const factor = FACTORS[deliverable]
  const atPercent = (percent: number): number => (followers * fourHundredths * factor * percent) / (100 * 400 * 100)
  return {
    base: followers / 100,
    multiplier: fourHundredths / 400,
    factor,
    middle: atPercent(100),
    low: Math.round(atPercent(80)),
    high: Math.round(atPercent(120)),
  }
}
