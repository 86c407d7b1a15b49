import type { Package, PriceList, Right } from '@iaa/analytics'
import { RIGHTS, USUAL_SHARES } from '@iaa/analytics'
import type { Note, ToolField, ToolInputs } from '@iaa/contracts'

import { CURRENCY_FIELD, PER_DOLLAR_FIELD } from './currency.ts'
import type { TermId } from './terms.ts'
import { TERM_IDS, TERMS } from './terms.ts'

export const DEAL_LIMITS = { count: 100, months: 120, money: 1e12, brand: 60, other: 300 }
/** Forever has no price, so it is counted as this long. */
export const PERPETUAL_MONTHS = 12

export const RIGHT_NAMES: Record<Right, string> = { usage: 'Usage', ads: 'Paid ads', exclusivity: 'Exclusivity' }

/** The form's fields, which the model may fill from a message, and chat from a question. */
export interface Deal {
  brand?: string
  reels?: number
  posts?: number
  stories?: number
  /** Names the stories as the brand did. It changes no price. */
  storyFrames?: number
  fee?: number
  productValue?: number
  currency?: string
  usageMonths?: number
  adsMonths?: number
  exclusivityMonths?: number
  terms?: TermId[]
  other?: string
}

const OF_THE_OFFER = { section: 'The offer, field by field', isOptional: true, isOneOff: true }

function numberField(key: keyof Deal, label: string, range: ToolField['range']): ToolField {
  return { key, label, type: 'number', range, ...OF_THE_OFFER }
}

const COUNT = { min: 0, max: DEAL_LIMITS.count, isWhole: true }
const MONTHS = { min: 0, max: DEAL_LIMITS.months }
const MONEY = { min: 0, max: DEAL_LIMITS.money }

const OFFER_FIELDS: ToolField[] = [
  { key: 'brand', label: 'Brand', type: 'text', maxLength: DEAL_LIMITS.brand, ...OF_THE_OFFER },
  numberField('reels', 'Reels', COUNT),
  numberField('posts', 'Posts', COUNT),
  numberField('stories', 'Stories', COUNT),
  numberField('storyFrames', 'Frames in those stories', COUNT),
  numberField('fee', 'Fee', MONEY),
  { ...CURRENCY_FIELD, ...OF_THE_OFFER, default: undefined, placeholder: 'As in the message, or my usual one' },
  numberField('productValue', 'Value of any product', MONEY),
  numberField('usageMonths', 'Months on their channels', MONTHS),
  numberField('adsMonths', 'Months in paid ads', MONTHS),
  numberField('exclusivityMonths', 'Months of exclusivity', MONTHS),
  {
    key: 'terms',
    label: 'Their terms',
    type: 'choice',
    allowsMany: true,
    choices: TERM_IDS.map(value => ({ value, label: TERMS[value].label })),
    ...OF_THE_OFFER,
  },
  { key: 'other', label: 'Anything else they want', type: 'text', maxLength: DEAL_LIMITS.other, ...OF_THE_OFFER },
]

export const DEAL_FIELDS: ToolField[] = [
  {
    key: 'message',
    label: "The brand's message",
    type: 'text',
    isLong: true,
    isOptional: true,
    isOneOff: true,
    maxLength: 6000,
    placeholder: 'Paste their email or DM, in any language',
  },
  ...OFFER_FIELDS.flatMap(field =>
    field.key === 'currency' ? [field, { ...PER_DOLLAR_FIELD, section: field.section }] : field,
  ),
  ...RIGHTS.map((right): ToolField => ({
    key: `${right}Share`,
    label: `${RIGHT_NAMES[right]}, % of the fee a month`,
    type: 'number',
    default: String(USUAL_SHARES[right]),
    range: { min: 0, max: 500 },
    section: 'What rights add (rules of thumb)',
  })),
]

/** The fields that are filled in. */
export function dealOf(inputs: ToolInputs): Deal {
  return Object.fromEntries(
    OFFER_FIELDS.filter(({ key }) => key in inputs).map(({ key, type, allowsMany }) => [
      key,
      type === 'number' ? Number(inputs[key]) : allowsMany ? inputs[key]!.split(',') : inputs[key],
    ]),
  )
}

export function inputsOf(deal: Deal): ToolInputs {
  const entries = OFFER_FIELDS.map(({ key }) => [key, String(deal[key as keyof Deal] ?? '')])
  return Object.fromEntries(entries.filter(([key, value]) => value && (value !== '0' || key === 'fee')))
}

export function hasDeliverables({ reels, posts, stories }: Deal): boolean {
  return Boolean(reels || posts || stories)
}

export function packageOf(deal: Deal): Package {
  const isForever = deal.terms?.includes('perpetual')
  return {
    isForever,
    productValue: deal.productValue,
    counts: { reel: deal.reels ?? 0, post: deal.posts ?? 0, story: deal.stories ?? 0 },
    months: {
      usage: deal.usageMonths || (isForever && !deal.adsMonths ? PERPETUAL_MONTHS : 0),
      ads: deal.adsMonths ?? 0,
      exclusivity: deal.exclusivityMonths ?? 0,
    },
  }
}

/** The currency of the latest note that names one. */
export function usualCurrency(notes: Note[]): string | undefined {
  return notes.flatMap(({ detail }) => (detail && 'currency' in detail ? detail.currency : [])).at(-1)
}

/** A rate in another currency is left out, since nothing here knows exchange rates. A later note wins. */
export function ownRatesIn(notes: Note[], currency: string): PriceList['ownRates'] {
  return Object.fromEntries(
    notes.flatMap(({ detail }) =>
      detail?.kind === 'rate' && detail.currency === currency ? [[detail.deliverable, detail.amount]] : [],
    ),
  )
}

export function needsFormula({ counts }: Package, ownRates: PriceList['ownRates']): boolean {
  return Object.entries(counts).some(([deliverable, count]) => count > 0 && !(deliverable in ownRates))
}
