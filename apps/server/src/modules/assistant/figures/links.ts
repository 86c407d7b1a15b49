import type { Post } from '@iaa/analytics'
import { formatNumber } from '@iaa/analytics'
import type { Block, Figure } from '@iaa/contracts'

import type { FigureCatalog } from './catalog.ts'
import { computePlainSum } from './formula.ts'
import type { Numeral } from './numerals.ts'
import { findNumerals } from './numerals.ts'
import { distance, rewriteAs, statesValue } from './rounding.ts'

/** What a `[text](target)` in a model's reply turned out to be. */
export type Link =
  | { kind: 'figure'; text: string; figure: Figure; isCorrected: boolean }
  | { kind: 'post'; text: string; post: Post }
  | { kind: 'chart'; chart: Block }
  | { kind: 'followUp'; text: string }
  /** The model's own number: a goal, a rule of thumb. */
  | { kind: 'suggestion'; text: string }
  /** It cites something that does not exist. */
  | { kind: 'broken'; text: string }
  | { kind: 'words'; text: string }

/** A model may write a ratio as a percentage without multiplying by 100. */
function inUnitOf({ unit, values }: Numeral, figure: Figure): Figure {
  const percent = figure.value * 100
  const isRatio = figure.measure === 'other' && !figure.display.endsWith('%')
  return unit === 'percent' && isRatio && distance(values.at(-1)!, percent) < distance(values.at(-1)!, figure.value)
    ? { ...figure, value: percent, display: `${formatNumber(percent)}%` }
    : figure
}

/** Whether the target is what is wrong, and not the number. Its value would then make the sentence false. */
function citesWrongly(numeral: Numeral, cited: Figure, target: string, catalog: FigureCatalog): boolean {
  const states = ({ value, display }: Figure): boolean =>
    (numeral.unit === 'percent') === display.endsWith('%') && statesValue(numeral, value)
  if (/^f\d+$/.test(target)) return catalog.neighboursOf(target).some(states)
  return /[-+*/]/.test(target) && numeral.values.every(value => distance(value, cited.value) > Math.LN2)
}

function tie(text: string, found: Figure, isSlip: (numeral: Numeral, figure: Figure) => boolean): Link {
  const numerals = findNumerals(text)
  if (!text.trim()) return { kind: 'figure', text: found.display, figure: found, isCorrected: false }
  // Words cannot be checked, so they must not look checked.
  if (numerals.length === 0) return { kind: 'words', text }
  if (numerals.length > 1) return { kind: 'broken', text }
  const numeral = numerals[0]!
  const figure = inUnitOf(numeral, found)
  if (statesValue(numeral, figure.value)) return { kind: 'figure', text, figure, isCorrected: false }
  if (isSlip(numeral, figure)) return { kind: 'broken', text }
  const corrected = text.slice(0, numeral.start) + rewriteAs(numeral, figure.value) + text.slice(numeral.end)
  return { kind: 'figure', text: corrected, figure, isCorrected: true }
}

export function resolveLink(text: string, target: string, catalog: FigureCatalog): Link {
  if (target === '~') return { kind: 'suggestion', text }
  if (target === 'next') return { kind: 'followUp', text }
  const [post, chart, figure] = [catalog.post(target), catalog.chart(target), catalog.find(target)]
  if (post) return { kind: 'post', text, post }
  if (chart) return { kind: 'chart', chart }
  if (figure) return tie(text, figure, (numeral, cited) => citesWrongly(numeral, cited, target, catalog))
  const [sum, [numeral]] = [computePlainSum(target), findNumerals(text)]
  if (numeral && sum !== undefined && statesValue(numeral, sum)) return { kind: 'suggestion', text }
  if (/^https?:/.test(target)) return { kind: 'words', text: `[${text}](${target})` }
  return { kind: findNumerals(text).length > 0 ? 'broken' : 'words', text }
}
