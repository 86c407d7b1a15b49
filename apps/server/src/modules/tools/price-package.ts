import { judgeDeal, needsDollarValue, note, USUAL_SHARES } from '@iaa/analytics'
import { tierLock } from '@iaa/contracts'
import { compact } from 'es-toolkit'
import { z } from 'zod'

import { defineAssistantTool, showResult } from '../assistant/index.ts'
import { dealCheck, offerDealCheck } from './built-in/deal-check.ts'
import { dealFormula, describeBasis } from './built-in/deals/basis.ts'
import { findDollarValue } from './built-in/deals/currency.ts'
import { hasDeliverables, inputsOf, needsFormula, ownRatesIn, packageOf } from './built-in/deals/form.ts'
import { priceMenu } from './built-in/deals/menu.ts'
import { countSchema, currencySchema, moneySchema, monthsSchema } from './built-in/deals/read-message.ts'

/** Deal check's arithmetic, for a chat reply on any plan. */
export const pricePackage = defineAssistantTool({
  description: "Prices a brand deal from the creator's own rates or the formula: total, floor, verdict and counter.",
  input: z
    .object({
      reels: countSchema,
      posts: countSchema,
      stories: countSchema,
      usageMonths: monthsSchema,
      adsMonths: monthsSchema,
      exclusivityMonths: monthsSchema,
      fee: moneySchema.describe('Offered'),
      currency: currencySchema,
      perDollar: z.number().positive().describe("Units to a US dollar: the creator's, else say it is your estimate"),
    })
    .partial()
    .required({ currency: true }),
  activity: () => 'Pricing the deal',
  run({ perDollar: told, ...deal }, workspace) {
    const { scoped, notes, user, offers } = workspace
    const { currency } = deal
    if (!hasDeliverables(deal)) return 'Give at least one reel, post or story.'
    const [wanted, ownRates] = [packageOf(deal), ownRatesIn(notes, currency)]
    const perDollar = needsDollarValue(currency) ? (findDollarValue(notes, currency)?.amount ?? told) : 1
    if (!perDollar && needsFormula(wanted, ownRates)) return `${currency} needs perDollar.`
    const list = { currency, ownRates, perDollar: perDollar ?? 1, shares: USUAL_SHARES }
    const checked = { account: scoped.account, deal, list, ...judgeDeal(scoped.account, list, wanted, deal.fee) }
    if (!tierLock(user.plan, dealCheck)) offers.push(offerDealCheck(`Open ${dealCheck.name}`, inputsOf(deal)))
    const basis = describeBasis(checked)
    const blocks = compact([...priceMenu(checked), basis ? note(basis) : null])
    return showResult({ blocks, evidence: [dealFormula(checked)], answeredBy: 'analyst' }, workspace)
  },
})
