import type { Sentence } from '@iaa/analytics'
import { say, sayAll, sayList } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'

import { section } from '../shared/report.ts'
import type { CheckedDeal } from './breakdown.ts'
import { addOnsTo, describeProposal, floorFigure, itemize, sayCounter, sayVerdict, totalFigure } from './breakdown.ts'

const MOST_PACKAGES = 7

function sayPackages(checked: CheckedDeal): Sentence[] {
  const { packages } = checked
  return packages
    .filter((_, index) => index < MOST_PACKAGES - 1 || index === packages.length - 1)
    .map(price => {
      const addOns = addOnsTo(checked, price)
      return sayAll(
        say`${describeProposal(checked, price)}. ${sayList(itemize(checked, price), ', ')}.`,
        say`Total ${totalFigure(checked, price)}, floor ${floorFigure(checked, price)}.`,
        addOns.length > 0 && say`Each further month: ${sayList(addOns)}.`,
      )
    })
}

/** For a model, which chooses what to propose: every sum that it could need, already worked out. */
export function priceMenu(checked: CheckedDeal): Block[] {
  return [
    sayVerdict(checked),
    ...section('Packages, the largest first', ...sayPackages(checked)),
    ...section('By the numbers alone', sayCounter(checked)),
  ]
}
