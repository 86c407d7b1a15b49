import { note, ratePosts, say, sayList } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'
import { compact } from 'es-toolkit'

import { writingToResult } from '../../../assistant/index.ts'
import type { ToolContext, ToolOutcome } from '../../definition.ts'
import { report, section } from '../shared/report.ts'
import { adviseOnDeal, hasDraft } from './advice.ts'
import { dealFormula, describeBasis } from './basis.ts'
import { itemize } from './breakdown.ts'
import type { Deal } from './form.ts'
import { priceDeal } from './pricing.ts'
import { termsToPushBackOn } from './terms.ts'

/** An offer that names no reel, post or story, such as a gift or a licence, gets the rates and no verdict. */
export async function checkOpenOffer(
  context: ToolContext,
  { currency, terms }: Deal & { currency: string },
  estimate: number | undefined,
  correction: Block,
): Promise<ToolOutcome> {
  const { checked, saved } = await priceDeal(context, { currency, reels: 1, posts: 1, stories: 1 }, estimate)
  const basis = describeBasis(checked)
  const computed = compact([
    say`They name no reels, posts or stories, so there is no package to price.`,
    !checked.isToken && say`Your rates, should they want any: ${sayList(itemize(checked, checked.asked))}.`,
    basis && note(basis),
    ...section('Push back on', termsToPushBackOn(terms)),
  ])
  const [actions, evidence] = [compact([saved, correction]), [dealFormula(checked)]]
  const { value: advice, shortfall } = await adviseOnDeal(context, computed)
  if (advice) return writingToResult(advice, { blocks: [...(hasDraft(advice) ? [] : computed), ...actions], evidence })
  return report(context, {
    answer: [...computed, ...actions],
    shortfall,
    sample: ratePosts(context.account.posts),
    nextStep: 'Ask exactly what they want, where they will use it and for how long. Then fill in the form.',
    evidence,
  })
}
