import type { PriceRange } from '@iaa/analytics'
import { DOLLAR_LIKE, figure, formatMoney, formatNumber, needsDollarValue } from '@iaa/analytics'
import type { Figure, Note, ToolField } from '@iaa/contracts'
import { describeNoteDetail } from '@iaa/contracts'
import currencyOfCountry from 'country-to-currency'
import { difference, sortBy, uniq } from 'es-toolkit'

import type { Refusal } from '../../../../http/refusal.ts'
import { invalidFields } from '../../../../http/refusal.ts'
import type { ToolContext } from '../../definition.ts'
import type { ReportPart } from '../shared/report.ts'

const ALIASES: Record<string, string[]> = {
  USD: ['$', 'US$', 'dollar', 'dollars'],
  EUR: ['euro', 'euros'],
  GBP: ['pound', 'pounds', 'quid'],
  CHF: ['franc', 'francs'],
  CAD: ['C$', 'Canadian'],
  AUD: ['AU$', 'Australian'],
  NZD: ['Zealand'],
  SGD: ['S$', 'Singapore'],
  INR: ['rupee', 'rupees', 'Rs'],
  BRL: ['real', 'reais'],
  JPY: ['yen', '円'],
}
const names = new Intl.DisplayNames('en', { type: 'currency' })

function choiceOf(value: string): NonNullable<ToolField['choices']>[number] {
  const [name, symbol] = [names.of(value)!, formatMoney(0, value).slice(0, -1).trim()]
  return { value, label: `${name} (${value})`, aliases: difference([name, symbol, ...(ALIASES[value] ?? [])], [value]) }
}

const OTHERS = difference(uniq(Object.values<string>(currencyOfCountry)), DOLLAR_LIKE)
export const CURRENCY_CODES = [...DOLLAR_LIKE, ...OTHERS]

export const CURRENCY_FIELD: ToolField = {
  key: 'currency',
  label: 'Currency',
  type: 'choice',
  default: 'USD',
  refusal: 'Choose a currency, or give its three-letter code, such as USD or INR.',
  choices: [...DOLLAR_LIKE.map(choiceOf), ...sortBy(OTHERS.map(choiceOf), ['label'])],
}

export const PER_DOLLAR_FIELD: ToolField = {
  key: 'perDollar',
  label: 'One US dollar in this currency',
  type: 'number',
  isOptional: true,
  isOneOff: true,
  range: { min: 0.01, max: 10_000_000 },
  placeholder: 'Asked once, then kept in About me',
  hiddenWhile: { key: 'currency', values: ['', ...DOLLAR_LIKE] },
}

/** The latest note on what a dollar is worth in a currency. */
export function findDollarValue(notes: Note[], currency: string): { note: Note; amount: number } | undefined {
  return notes
    .flatMap(note =>
      note.detail?.kind === 'dollarValue' && note.detail.currency === currency
        ? { note, amount: note.detail.amount }
        : [],
    )
    .at(-1)
}

export function askForDollarValue(currency: string): Refusal {
  return invalidFields({
    'inputs.perDollar': `The formula works in US dollars. Say once roughly how many ${currency} one dollar is, and it will be remembered.`,
  })
}

/** What a dollar is worth: as typed, which is then remembered, or as remembered. Undefined if it was never given. */
export async function readDollarValue(
  { inputs, notes, remember }: ToolContext,
  currency: string,
): Promise<{ perDollar?: number; saved?: ReportPart }> {
  if (!needsDollarValue(currency)) return { perDollar: 1 }
  const known = findDollarValue(await notes(), currency)
  const perDollar = inputs.perDollar ? Number(inputs.perDollar) : known?.amount
  if (perDollar === undefined || perDollar === known?.amount) return { perDollar }
  const detail = { kind: 'dollarValue', currency, amount: perDollar } as const
  return { perDollar, saved: await remember({ text: describeNoteDetail(detail), detail }, known?.note) }
}

export function rangeFigure(label: string, { low, middle, high }: PriceRange, currency: string): Figure {
  const display = `${formatMoney(low, currency)}${high > low ? `–${formatNumber(high)}` : ''}`
  return figure(label, 'price', middle, { display })
}
