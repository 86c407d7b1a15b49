import { clamp } from 'es-toolkit'

export const DELIVERABLES = ['post', 'reel', 'story'] as const
export type Deliverable = (typeof DELIVERABLES)[number]

/** The formula applies as written to currencies worth about a US dollar. */
export const DOLLAR_LIKE = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD', 'NZD', 'SGD']

export const ASK_DOLLAR_VALUE =
  'For that currency I need to know what a US dollar is worth in it. The Rate calculator asks once, and remembers.'

/** In dollars. Less would not pay for the time that the work takes. */
const TOKEN_PRICE = 25

export function needsDollarValue(currency: string): boolean {
  return !DOLLAR_LIKE.includes(currency)
}

export function isTokenPrice(amount: number, perDollar: number): boolean {
  return amount < TOKEN_PRICE * perDollar
}

const FACTORS: Record<Deliverable, number> = { post: 1, reel: 1.5, story: 0.5 }

export interface PriceRange {
  /** Before `perDollar`. */
  base: number
  multiplier: number
  factor: number
  /** Unrounded. */
  middle: number
  low: number
  high: number
}

/** `rate` is the engagement rate in percent; it counts to two decimals, as it is shown. */
export function priceRange(followers: number, rate: number, deliverable: Deliverable, perDollar = 1): PriceRange {
  // Whole numbers until the last division, so that an end which is exactly half a unit rounds up.
  const fourHundredths = clamp(300 + Math.round(Number((rate * 100).toPrecision(12))), 400, 1200)
  const factor = FACTORS[deliverable]
  const atPercent = (percent: number): number =>
    (followers * fourHundredths * factor * percent * perDollar) / (100 * 400 * 100)
  return {
    base: followers / 100,
    multiplier: fourHundredths / 400,
    factor,
    middle: atPercent(100),
    low: Math.round(atPercent(80)),
    high: Math.round(atPercent(120)),
  }
}
