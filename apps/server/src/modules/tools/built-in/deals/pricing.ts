import type { PriceList } from '@iaa/analytics'
import { judgeDeal, USUAL_SHARES } from '@iaa/analytics'
import { mapValues } from 'es-toolkit'

import type { ToolContext } from '../../definition.ts'
import type { ReportPart } from '../shared/report.ts'
import type { CheckedDeal } from './breakdown.ts'
import { askForDollarValue, readDollarValue } from './currency.ts'
import type { Deal } from './form.ts'
import { needsFormula, ownRatesIn, packageOf } from './form.ts'

/** `saved` says that a dollar's value was kept. `estimate` is the model's, for a creator who has never given one. */
export async function priceDeal(
  context: ToolContext,
  deal: Deal & { currency: string },
  estimate?: number,
): Promise<{ checked: CheckedDeal; saved?: ReportPart }> {
  const { account, inputs } = context
  const { currency } = deal
  const [wanted, ownRates] = [packageOf(deal), ownRatesIn(await context.notes(), currency)]
  const { perDollar: given, saved } = await readDollarValue(context, currency)
  const isDollarEstimated = given === undefined && needsFormula(wanted, ownRates)
  if (isDollarEstimated && !estimate) throw askForDollarValue(currency)
  const list: PriceList = {
    currency,
    ownRates,
    perDollar: given ?? estimate ?? 1,
    shares: mapValues(USUAL_SHARES, (_, right) => Number(inputs[`${right}Share`])),
  }
  return { checked: { account, deal, list, isDollarEstimated, ...judgeDeal(account, list, wanted, deal.fee) }, saved }
}
