import { ratePosts, say } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'

import { writingToResult } from '../../../assistant/index.ts'
import type { ToolContext, ToolOutcome } from '../../definition.ts'
import { report, section } from '../shared/report.ts'
import { adviseOnDeal, hasDraft } from './advice.ts'
import type { Deal } from './form.ts'
import { TERMS, termsToPushBackOn } from './terms.ts'

const WARNING = say`Don't take this one. They want your money or your login, and a real partner needs neither:
  in a real deal the brand pays you. It is either a scam or a way to sell to you.`

const DECLINE =
  "Thanks for getting in touch. I don't pay to take part or share account access. " +
  "If you have a budget for a paid partnership, send the brief from your company email and I'll quote for it."

const NEXT_STEP =
  'Pay nothing and open none of their links. If they name a brand that you know, ask it through its own ' +
  'website. If you already gave a password or card, change or block it now.'

/** An offer that wants the creator's money or login is not priced. */
export async function warnOfScam(context: ToolContext, deal: Deal, correction: Block): Promise<ToolOutcome> {
  const evidence = [{ label: 'Terms', detail: TERMS.payFirst.advice }]
  const { value: advice, shortfall } = await adviseOnDeal(context, [WARNING])
  if (advice)
    return writingToResult(advice, { blocks: hasDraft(advice) ? [correction] : [WARNING, correction], evidence })
  return report(context, {
    answer: [
      WARNING,
      { type: 'draft', label: 'If you want to answer', text: DECLINE },
      ...section('Also in their terms', termsToPushBackOn(deal.terms!.filter(id => id !== 'payFirst'))),
      correction,
    ],
    shortfall,
    sample: ratePosts(context.account.posts),
    nextStep: NEXT_STEP,
    evidence,
  })
}
