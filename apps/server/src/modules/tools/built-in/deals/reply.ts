import type { Sentence } from '@iaa/analytics'
import { figure, say, sayAll, sayList } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'

import type { CheckedDeal } from './breakdown.ts'
import { addOnsTo, describeProposal, quoteFigure } from './breakdown.ts'
import { deliverableReach } from './reach.ts'
import { termOf } from './terms.ts'

/** Everything that the brand is to be told, as the creator would say it. */
function sayProposal(checked: CheckedDeal): Sentence[] {
  const { account, asked, counter, fallback, deal } = checked
  const isAccepting = counter !== null && counter.fee === deal.fee
  const fee = counter ? quoteFigure(checked, counter) : '[your fee]'
  const price = counter?.price ?? asked
  const sold = deliverableReach(account, price.items[0]!.deliverable)
  const work = describeProposal(checked, price)
  const addOns = addOnsTo(checked, price)
  const followers = figure('followers', 'followers', account.profile.followers)
  return [
    sayAll(
      isAccepting ? say`${fee} works for me, for ${work}.` : say`For ${work}, my fee is ${fee}.`,
      addOns.length > 0 &&
        say`${price.rights.length > 0 ? 'Each further month is' : 'Rights can be added by the month, at'} ${sayList(addOns)}.`,
      asked.rights.length === 0 &&
        'That covers posting on my account; usage rights and exclusivity are quoted separately.',
      !isAccepting &&
        sold &&
        say`I have ${followers} followers, and my typical ${sold.noun} reaches ${sold.reach} accounts.`,
    ),
    sayAll(
      fallback &&
        say`If the budget is tight, I could do ${describeProposal(checked, fallback.price)}, for ${quoteFigure(checked, fallback)}.`,
    ),
    sayAll(
      ...(deal.terms ?? []).map(id => termOf(id).reply),
      deal.other && `I can quote separately for the rest (${deal.other}).`,
    ),
  ].filter(({ text }) => text)
}

/** In English, for when there is no message or no model. */
export function plainReply(checked: CheckedDeal): Block {
  const { profile } = checked.account
  const text = [
    checked.deal.brand ? `Hi ${checked.deal.brand} team,` : 'Hi,',
    "Thanks for thinking of me. I'd like to make this work.",
    ...sayProposal(checked).map(sentence => sentence.text),
    'If that suits you, send over the brief and your dates.',
    profile.name || `@${profile.username}`,
  ].join('\n\n')
  return { type: 'draft', label: 'Reply to send', text }
}
