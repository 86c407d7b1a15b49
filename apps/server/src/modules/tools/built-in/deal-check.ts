import { note, ratePosts } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'
import { compact, pickBy } from 'es-toolkit'

import { invalidFields } from '../../../http/refusal.ts'
import { writingToResult } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { adviseOnDeal, hasDraft } from './deals/advice.ts'
import { dealFormula, describeBasis } from './deals/basis.ts'
import type { CheckedDeal } from './deals/breakdown.ts'
import { priceLines, proposesLess, sayCounter, sayVerdict } from './deals/breakdown.ts'
import { DEAL_FIELDS, dealOf, hasDeliverables, inputsOf, usualCurrency } from './deals/form.ts'
import { priceMenu } from './deals/menu.ts'
import { checkOpenOffer } from './deals/open-offer.ts'
import { priceDeal } from './deals/pricing.ts'
import { readMessage } from './deals/read-message.ts'
import { plainReply } from './deals/reply.ts'
import { warnOfScam } from './deals/scam.ts'
import { termsToPushBackOn } from './deals/terms.ts'
import { report, section } from './shared/report.ts'

const ID = 'deal-check'

export function offerDealCheck(label: string, values: Record<string, string>): Block {
  return { type: 'offer', label, opens: 'tool', toolId: ID, values }
}

/** Once a deliverable is filled in, the form is the deal. Until then the message is read, and what is typed wins. */
async function readOffer(context: ToolContext, currency?: string): ReturnType<typeof readMessage> {
  const typed = dealOf(context.inputs)
  const { message } = context.inputs
  if (hasDeliverables(typed)) return { ...typed, isOffer: true }
  if (!message) throw invalidFields({ 'inputs.message': "Paste the brand's message, or fill in what they ask for." })
  if (await context.withoutModel())
    throw invalidFields({
      'inputs.reels':
        'Reading a message needs an AI model, and none is attached. Fill in the reels, posts or stories, and the fee.',
    })
  const read = await readMessage(context, message, typed.currency ?? currency)
  const isSameCurrency = !typed.currency || typed.currency === read.currency
  return { ...read, ...typed, perDollar: isSameCurrency ? read.perDollar : undefined }
}

function nextStepFor({ counter, deal }: CheckedDeal): string {
  return counter && counter.fee === deal.fee
    ? 'Send the reply, and get the fee, the dates and the rights in writing before you start.'
    : 'Send the reply. If they push back, take away work or rights before you lower the price.'
}

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, inputs } = context
  const notes = await context.notes()
  const { isOffer, perDollar: estimate, ...read } = await readOffer(context, usualCurrency(notes))
  if (!isOffer) {
    const text =
      "That doesn't read as an offer from a brand. Paste their whole message, or fill in the form. This run cost no credit."
    return { blocks: [{ type: 'text', text }], evidence: [], answeredBy: 'model', isFree: true }
  }

  const deal = { ...read, currency: read.currency ?? usualCurrency(notes) ?? 'USD' }
  const correction = offerDealCheck('Correct the details', {
    ...pickBy(inputs, (_, key) => key === 'message' || key.endsWith('Share')),
    ...inputsOf(deal),
  } as Record<string, string>)
  if (deal.terms?.includes('payFirst')) return warnOfScam(context, deal, correction)
  if (!hasDeliverables(deal)) return checkOpenOffer(context, deal, estimate, correction)

  const { checked, saved } = await priceDeal(context, deal, estimate)
  const basis = describeBasis(checked)
  const caveats = compact([deal.other && note(`Not priced: ${deal.other}`), basis && note(basis)])
  const heading = proposesLess(checked) ? 'How your counter adds up' : 'How it adds up'
  const sum = section(heading, priceLines(checked), ...caveats)
  const formula = dealFormula(checked)
  const terms = termsToPushBackOn(deal.terms)
  const actions = compact([saved, correction])
  const { value: advice, shortfall } = await adviseOnDeal(context, [
    ...priceMenu(checked),
    ...caveats,
    ...section('Terms that may be worth raising', terms),
  ])
  if (advice) {
    // The sum is of code's own counter, and would confuse beside another. It is for a model that links nothing.
    const isChecked = !checked.counter || advice.figures.length > 0
    const closing = compact([
      !hasDraft(advice) && plainReply(checked),
      ...(isChecked
        ? []
        : [note('Before you send it, check any fee in this reply against the sum below.', 'caution'), ...sum]),
    ])
    return writingToResult(advice, {
      blocks: [...closing, ...actions],
      evidence: [{ label: 'By the numbers', detail: sayVerdict(checked).text }, formula],
    })
  }
  return report(context, {
    answer: [
      sayVerdict(checked),
      sayCounter(checked),
      plainReply(checked),
      ...section('Push back on', terms),
      ...sum,
      ...actions,
    ],
    shortfall,
    sample: ratePosts(account.posts),
    nextStep: nextStepFor(checked),
    evidence: [formula],
  })
}

export const dealCheck: ToolDefinition = {
  id: ID,
  name: 'Deal check',
  description: "Whether a brand's offer is fair, and what to write back",
  group: 'earn',
  tier: 'advanced',
  inputs: DEAL_FIELDS,
  run,
}
