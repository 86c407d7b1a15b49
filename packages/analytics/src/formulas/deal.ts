import { clamp, mapValues, rangeRight, sumBy, uniqBy } from 'es-toolkit'

import type { Account } from '../account.ts'
import { typicalOf } from '../formulas/typical.ts'
import { engagementRate } from './engagement-rate.ts'
import type { Deliverable } from './price.ts'
import { isTokenPrice, priceRange } from './price.ts'

export const RIGHTS = ['usage', 'ads', 'exclusivity'] as const
export type Right = (typeof RIGHTS)[number]

/** Rules of thumb: the percentage of the content's fee that each month adds. */
export const USUAL_SHARES: Record<Right, number> = { usage: 15, ads: 25, exclusivity: 10 }
/** A brand that is short of money is offered rights this long, which it can renew. */
export const SHORT_TERM_MONTHS = 3

const LARGEST_FIRST: Deliverable[] = ['reel', 'post', 'story']
/** A counter of more than this many times the offer ends the talk, so it gives up rights, and then work. */
const LONGEST_STRETCH = 2
/** A counter stands at least this far above its floor, to leave something to give. */
const ROOM_TO_GIVE = 1.1
const FLOOR_OF_OWN_RATE = 0.8
/** Product counts for half of its price, and stands in for at most a quarter of a fee. */
const PRODUCT = { worth: 0.5, mostOfFee: 0.25 }
const SMALLEST_ROUNDED = 25

export interface Package {
  counts: Record<Deliverable, number>
  months: Record<Right, number>
  /** The brand wants the content for good, which `months` only stands in for. */
  isForever?: boolean
  /** The price of what the creator gets besides the fee. */
  productValue?: number
}

export interface PriceList {
  currency: string
  perDollar: number
  /** What the creator really charges, which comes before the formula. */
  ownRates: Partial<Record<Deliverable, number>>
  shares: Record<Right, number>
}

/** Each rate is rounded first, so that the lines add up to the total as they are shown. */
export interface PackagePrice extends Package {
  items: { deliverable: Deliverable; count: number; each: number; isOwnRate: boolean }[]
  /** What a month of each right adds to this content. */
  monthly: Record<Right, number>
  rights: { right: Right; months: number; fee: number }[]
  content: number
  total: number
  /** It throws in a short term on the brand's own channels, which is seldom worth losing a deal for. */
  floor: number
  /** An offer of this much is a good one. */
  top: number
}

export interface Quote {
  price: PackagePrice
  fee: number
}

export interface DealAdvice {
  asked: PackagePrice
  /** Null when no fee was named. */
  verdict: 'low' | 'fair' | 'good' | null
  /** What to propose. Null when the formula's price is too small to quote and there is no fee to accept. */
  counter: Quote | null
  /** What their own fee buys, or else the least work, for a brand that cannot meet the counter. */
  fallback: Quote | null
  /** What could be sold: all that they ask, unless that is forever, and then ever less. */
  packages: PackagePrice[]
  /** The formula's price would not pay for the work. */
  isToken: boolean
}

/** As a person would name a fee: 2,150 for 2,137. */
function roundFee(amount: number): number {
  if (amount < SMALLEST_ROUNDED) return Math.round(amount)
  const magnitude = 10 ** Math.floor(Math.log10(amount))
  const step = Math.max(5, magnitude / (amount < 3 * magnitude ? 20 : 10))
  return Math.round(amount / step) * step
}

/** Prices packages for one account. With hidden likes the formula's multiplier is at its lowest. */
function pricerFor(account: Account, { perDollar, ownRates, shares }: PriceList): (offered: Package) => PackagePrice {
  const rate = engagementRate(account)?.repeatableRate ?? 0
  const unitOf = (deliverable: Deliverable): { each: number; floor: number; top: number } => {
    const own = ownRates[deliverable]
    if (own) return { each: Math.round(own), floor: own * FLOOR_OF_OWN_RATE, top: own }
    const { low, middle, high } = priceRange(account.profile.followers, rate, deliverable, perDollar)
    return { each: roundFee(middle), floor: low, top: high }
  }
  return ({ counts, months, isForever, productValue = 0 }) => {
    const items = LARGEST_FIRST.filter(deliverable => counts[deliverable] > 0).map(deliverable => ({
      deliverable,
      count: counts[deliverable],
      isOwnRate: deliverable in ownRates,
      ...unitOf(deliverable),
    }))
    const content = sumBy(items, ({ count, each }) => count * each)
    const monthly = mapValues(shares, share => roundFee((content * share) / 100))
    const rights = RIGHTS.filter(right => months[right] > 0).map(right => ({
      right,
      months: months[right],
      fee: Math.round(months[right] * monthly[right]),
    }))
    const total = content + sumBy(rights, line => line.fee)
    const thrownIn = sumBy(rights, line => (line.right === 'usage' && line.months <= SHORT_TERM_MONTHS ? line.fee : 0))
    const feeAt = (end: 'floor' | 'top', charged: number): number => {
      const worth = sumBy(items, item => item.count * item[end]) * (content ? charged / content : 1)
      const fee = worth - Math.min(productValue * PRODUCT.worth, worth * PRODUCT.mostOfFee)
      return end === 'floor' ? roundFee(fee) : Math.round(fee)
    }
    return {
      counts,
      months,
      isForever,
      productValue,
      items,
      monthly,
      rights,
      content,
      total,
      floor: feeAt('floor', total - thrownIn),
      top: feeAt('top', total),
    }
  }
}

function withMonthsUpTo({ counts, months, productValue }: Package, most: number): Package {
  return { counts, productValue, months: mapValues(months, asked => Math.min(asked, most)) }
}

function postsBeatReels(account: Account): boolean {
  const [reel, ...still] = (['reel', 'carousel', 'image'] as const).map(
    format => typicalOf(account, 'engagement', format)?.value ?? 0,
  )
  return Math.max(...still) > reel!
}

/** The largest deliverable, unless that is a reel and the account's posts do better. */
function mainItem(account: Account, { items }: PackagePrice): PackagePrice['items'][number] {
  return (postsBeatReels(account) && items.find(item => item.deliverable === 'post')) || items[0]!
}

/** Shorter rights, then none, then less work, down to one of the main deliverable. */
function smallerThan(account: Account, price: PackagePrice): Package[] {
  const { deliverable, count } = mainItem(account, price)
  const bare = withMonthsUpTo(price, 0)
  const alone = (kept: number): Package => ({ ...bare, counts: { post: 0, reel: 0, story: 0, [deliverable]: kept } })
  const shorter = [SHORT_TERM_MONTHS, 1].map(months => withMonthsUpTo(price, months))
  return [...shorter, bare, ...rangeRight(1, count + 1).map(alone)]
}

/** `wanted` has at least one deliverable. `fee` is the money offered for all of it. */
export function judgeDeal(account: Account, list: PriceList, wanted: Package, fee?: number): DealAdvice {
  const priceOf = pricerFor(account, list)
  const asked = priceOf(wanted)
  const verdict = fee === undefined ? null : fee < Math.max(asked.floor, 1) ? 'low' : fee < asked.top ? 'fair' : 'good'
  const [main] = asked.items
  const isToken = !main!.isOwnRate && isTokenPrice(asked.top, list.perDollar)
  const judged = { asked, verdict, isToken, packages: [], counter: null, fallback: null } satisfies DealAdvice
  if (isToken) return { ...judged, counter: verdict === 'good' ? { price: asked, fee: fee! } : null }

  const smaller = smallerThan(account, asked).map(priceOf)
  const packages = uniqBy(wanted.isForever ? smaller : [asked, ...smaller], ({ total }) => total)
  const worthOf = (price: PackagePrice): number =>
    price.items.every(item => item.isOwnRate) && price.rights.length === 0 ? price.total : roundFee(price.total)
  const quoteOf = (price: PackagePrice): Quote => ({ price, fee: Math.max(fee ?? 0, worthOf(price)) })
  if (verdict !== 'low') return { ...judged, packages, counter: quoteOf(verdict ? asked : packages[0]!) }

  const most = roundFee(fee! * LONGEST_STRETCH)
  // To come within reach, a counter may discount rights, but never the work itself.
  const inReach = packages.find(({ content, floor }) => Math.max(content, floor * ROOM_TO_GIVE) <= most)
  const least = quoteOf(packages.at(-1)!)
  if (!inReach) return { ...judged, packages, counter: least }
  const counter = { price: inReach, fee: clamp(worthOf(inReach), fee!, most) }
  const affordable = packages.find(({ total, floor }) => total < inReach.total && floor <= fee!)
  const fallback = affordable ? { price: affordable, fee: fee! } : least
  return { ...judged, packages, counter, fallback: fallback.fee < counter.fee ? fallback : null }
}
