import type { Account, DealAdvice, PackagePrice, PriceList, Quote, Sentence } from '@iaa/analytics'
import { countOf, figure, formatMoney, formatNumber, pluralOf, say, sayAll, sayList } from '@iaa/analytics'
import type { Figure } from '@iaa/contracts'
import { compact, upperFirst } from 'es-toolkit'

import { ANSWER } from '../shared/report.ts'
import type { Deal } from './form.ts'
import { PERPETUAL_MONTHS, RIGHT_NAMES } from './form.ts'

/** A deal with everything that was worked out about it. */
export interface CheckedDeal extends DealAdvice {
  account: Account
  deal: Deal
  list: PriceList
  /** A dollar's value is the model's guess. */
  isDollarEstimated?: boolean
}

function money({ list }: CheckedDeal, label: string, amount: number, more?: Partial<Figure>): Figure {
  const display = formatMoney(amount, list.currency, Number.isInteger(amount) ? 0 : 2)
  return figure(label, 'price', amount, { display, ...more })
}

function countItems({ deal }: CheckedDeal, { count, deliverable }: PackagePrice['items'][number]): string {
  if (deliverable === 'story' && deal.storyFrames && count === deal.stories)
    return countOf(deal.storyFrames, 'story frame')
  return countOf(count, deliverable, deliverable === 'story' ? 'stories' : undefined)
}

function countMonths(months: number): string {
  return `${formatNumber(months)} ${pluralOf(months, 'month')}`
}

function isEndless({ isForever }: PackagePrice, { right, months }: PackagePrice['rights'][number]): boolean {
  return Boolean(isForever) && right !== 'exclusivity' && months >= PERPETUAL_MONTHS
}

function nameRights(rights: PackagePrice['rights'], joiner?: string): string {
  return sayList(
    rights.map(({ right }) => RIGHT_NAMES[right].toLowerCase()),
    joiner,
  ).text
}

/** "1 reel and 3 stories, with 3 months of usage and paid ads". Only the brand's own ask is ever worded as forever. */
function describePackage(checked: CheckedDeal, price: PackagePrice, isAsAsked = false): string {
  const byLength = Map.groupBy(price.rights, line => (isAsAsked && isEndless(price, line) ? Infinity : line.months))
  const terms = Array.from(byLength, ([months, rights]) =>
    months === Infinity ? `${nameRights(rights)} forever` : `${countMonths(months)} of ${nameRights(rights)}`,
  )
  return `${sayList(price.items.map(item => countItems(checked, item))).text}${terms.length > 0 ? `, with ${terms.join(', plus ')}` : ''}`
}

/** A package to propose, naming any rights that were asked for and that it leaves out. */
export function describeProposal(checked: CheckedDeal, price: PackagePrice): string {
  const { asked } = checked
  const isBare = price.rights.length === 0 && asked.rights.length > 0
  return `${describePackage(checked, price)}${isBare ? `, with no ${nameRights(asked.rights, ' or ')}` : ''}`
}

export function quoteFigure(checked: CheckedDeal, { price, fee }: Quote): Figure {
  const basis = `Its lines add up to ${money(checked, '', price.total).display}`
  return money(checked, `Fee to ask for ${describePackage(checked, price)}`, fee, { basis })
}

export function totalFigure(checked: CheckedDeal, price: PackagePrice): Figure {
  return money(checked, `Total for ${describePackage(checked, price)}`, price.total)
}

function sayOffer(checked: CheckedDeal): Sentence {
  const { deal, asked } = checked
  const product = deal.productValue ? say`product worth ${money(checked, 'their product', deal.productValue)}` : null
  const wanted = describePackage(checked, asked, true)
  if (deal.fee === undefined) return say`They name no fee for ${wanted}.`
  const paid = deal.fee
    ? say`${money(checked, 'their fee', deal.fee)}${product && say` and ${product}`}`
    : product
      ? say`${product} and no fee`
      : 'no fee'
  return say`They offer ${paid} for ${wanted}.`
}

const VERDICTS = { low: 'This offer is low.', fair: 'This offer is fair.', good: 'This is a good fee.' }

export function sayVerdict(checked: CheckedDeal): Sentence {
  const { asked, verdict, isToken } = checked
  const total = { ...totalFigure(checked, asked), ...ANSWER }
  if (isToken)
    return sayAll(
      verdict === 'good' ? VERDICTS.good : 'Judge this one by your time.',
      sayOffer(checked),
      say`At your size the formula gives only ${total}, which prices your audience and not your work.`,
    )
  const content = money(checked, 'the content alone', asked.content)
  return sayAll(
    verdict && VERDICTS[verdict],
    sayOffer(checked),
    asked.isForever
      ? say`The content alone is worth ${content}. Rights forever are not for sale.`
      : asked.rights.length > 0
        ? say`The content alone is worth ${content}, and those rights take it to ${total}.`
        : say`That is worth ${total}.`,
  )
}

export function floorFigure(checked: CheckedDeal, price: PackagePrice): Figure {
  return money(checked, `Floor for ${describePackage(checked, price)}`, price.floor, ANSWER)
}

/** Whether the counter is for a smaller package than the brand asked for. */
export function proposesLess({ asked, counter }: CheckedDeal): boolean {
  return counter !== null && counter.price.total < asked.total
}

/** What to propose, the least to take for it, and what to fall back on. */
export function sayCounter(checked: CheckedDeal): Sentence {
  const { counter, fallback, deal } = checked
  if (!counter) return say`Take it if you want the product or the experience. If not, ask what your hours are worth.`
  const fee = quoteFigure(checked, counter)
  const shorter = proposesLess(checked) && ` for ${describeProposal(checked, counter.price)}`
  const isRenewable = addOnsTo(checked, counter.price).length > 0
  if (counter.fee === deal.fee)
    return say`Accept ${fee}${shorter && `, but only${shorter}`}${deal.terms?.length ? ', once the terms below are settled' : ''}.`
  return sayAll(
    say`Ask for ${fee}${shorter}${isRenewable && ', and sell rights by the month'}. Your floor is ${floorFigure(checked, counter.price)}.`,
    checked.verdict === 'fair' && 'If they hold firm, their fee is still worth taking.',
    fallback &&
      say`If they can't stretch, offer
        ${describePackage(checked, fallback.price)}${fallback.price.rights.length > 0 ? ',' : ' alone'} for
        ${quoteFigure(checked, fallback)}.`,
    checked.verdict === 'low' &&
      fallback?.fee !== deal.fee &&
      'They may not have the budget, so be ready to walk away.',
  )
}

/** A line to each part of a package. */
export function itemize(checked: CheckedDeal, price: PackagePrice): Sentence[] {
  const items = price.items.map(item => {
    const name = upperFirst(countItems(checked, item))
    const each = item.count > 1 && say` (${money(checked, `One ${item.deliverable}`, item.each)} each)`
    return say`${name}: ${money(checked, name, item.count * item.each)}${each}${item.isOwnRate && ', at your own rate'}`
  })
  const rights = price.rights.map(({ right, months, fee }) => {
    const name = `${RIGHT_NAMES[right]}, ${countMonths(months)}`
    return say`${name}: ${money(checked, name, fee)}`
  })
  return [...items, ...rights]
}

/** The package to propose, and then the rights that it leaves to be bought by the month. */
export function priceLines(checked: CheckedDeal): Sentence {
  const { asked, counter, verdict } = checked
  const price = counter?.price ?? asked
  const total = totalFigure(checked, price)
  const isOpen = counter && (verdict === 'low' || verdict === null)
  const isRounded = isOpen && counter.fee !== price.total && counter.fee !== checked.deal.fee
  const rounded = isRounded && say`, offered at ${quoteFigure(checked, counter)}`
  const extras = addOnsTo(checked, price)
  const lines = compact([
    ...itemize(checked, price),
    sayAll(
      say`Total: ${total}${rounded}${isOpen && say`, with a floor of ${floorFigure(checked, price)}`}.`,
      verdict &&
        !checked.isToken &&
        `${proposesLess(checked) ? 'For all that they ask, their' : 'Their'} offer is ${verdict}.`,
    ),
    extras.length > 0 && say`Extra, by the month: ${sayList(extras)}.`,
  ])
  return { type: 'text', text: lines.map(line => line.text).join('\n'), figures: lines.flatMap(line => line.figures) }
}

/** "$95 for paid ads", for each right that the brand wants for longer than this package gives. */
export function addOnsTo(checked: CheckedDeal, price: PackagePrice): Sentence[] {
  const { asked, counter } = checked
  return (counter ? asked.rights : [])
    .filter(line => price.months[line.right] < line.months || isEndless(asked, line))
    .map(({ right }) => {
      const name = RIGHT_NAMES[right].toLowerCase()
      return say`${money(checked, `${name}, each month`, price.monthly[right])} for ${name}`
    })
}
