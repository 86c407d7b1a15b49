import type { Sentence } from '@iaa/analytics'
import { figure, note, say, sayAll, sayList } from '@iaa/analytics'
import type { Block, Result } from '@iaa/contracts'
import { compact } from 'es-toolkit'

import { writingToResult } from '../../../assistant/index.ts'
import type { ToolContext, ToolOutcome } from '../../definition.ts'
import { tryModel } from '../shared/model-part.ts'
import { list } from '../shared/report.ts'
import type { CheckedDeal } from './breakdown.ts'
import { describeProposal, money, quoteFigure, sayVerdict } from './breakdown.ts'
import { RIGHT_NAMES } from './form.ts'
import { deliverableReach } from './reach.ts'
import { termOf } from './terms.ts'

const LABEL = 'Reply to send'

const TASK = `# This task
Write the creator's reply to a brand's offer. Code has priced the deal, and the creator already sees its verdict, sums \
and warnings, so repeat none of that.
- Put the whole reply in one blockquote, in the language and register of the brand's message. \
A DM gets 60 to 100 words, an email up to 150. Greet the sender by name if they gave one, and sign as the creator.
- Sound like this creator on a good day: warm, sure of their worth, never offended or apologetic. Plain paragraphs; \
a short list only for two options.
- Propose exactly what "The reply proposes" says, with its fees linked, and no other price. \
Name the deliverables as the brand did. Never reveal the floor, the formula or this app.
- Show in one sentence why it is worth it: one or two linked figures for the format that they want, or a concrete idea \
that grows from a real post or series of the creator's that suits this brand. When accepting, skip the selling.
- Settle each listed term in a clause, as how the creator works, and keep it from reading like a list of demands. \
Answer whatever the brand asked, and end on one easy next step.
- Claim no use of the product, past client or free date. It should be ready to send, with no blank unless only the \
creator can know it.
- If the creator's notes rule this deal out, decline kindly instead.
After the blockquote, add one or two sentences to the creator, in English, only if you see something that changes the \
decision and that code could not: a clash with their notes or audience, an odd clause, a sign of a scam.`

/** Everything that the brand is to be told, as the creator would say it. */
function sayProposal(checked: CheckedDeal): Sentence[] {
  const { account, asked, counter, fallback, deal } = checked
  const sold = deliverableReach(account, asked.items[0]!.deliverable)
  const isAccepting = counter !== null && counter.fee === deal.fee
  const fee = counter ? quoteFigure(checked, counter) : '[your fee]'
  const price = counter?.price ?? asked
  const work = describeProposal(checked, price)
  const addOns = (counter ? asked.rights : [])
    .filter(({ right, months }) => price.months[right] < months || (asked.isForever && right !== 'exclusivity'))
    .map(({ right, monthly }) => {
      const name = RIGHT_NAMES[right].toLowerCase()
      return say`${money(checked, `${name}, each month`, monthly)} for ${name}`
    })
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

function plainReply(checked: CheckedDeal): Block {
  const { profile } = checked.account
  const text = [
    checked.deal.brand ? `Hi ${checked.deal.brand} team,` : 'Hi,',
    "Thanks for thinking of me. I'd like to make this work.",
    ...sayProposal(checked).map(sentence => sentence.text),
    'If that suits you, send over the brief and your dates.',
    profile.name || `@${profile.username}`,
  ].join('\n\n')
  return { type: 'draft', label: LABEL, text }
}

async function writtenReply({ write }: ToolContext, checked: CheckedDeal, message: string): Promise<Result> {
  const proposal = list(sayProposal(checked).map(({ text, figures }) => ({ title: 'To say', detail: text, figures })))
  const writing = await write({
    task: TASK,
    request: 'Write my reply to this brand.',
    evidence: compact([
      { type: 'heading', text: 'For the creator only' },
      sayVerdict(checked),
      { type: 'heading', text: 'The reply proposes' },
      proposal,
    ]),
    material: { "The brand's message": message },
  })
  const markdown = /^>/m.test(writing.markdown) ? writing.markdown : writing.markdown.replaceAll(/^/gm, '> ')
  const written = writingToResult({ ...writing, markdown })
  const isFeeLinked = !checked.counter || writing.figures.some(({ value }) => value === checked.counter!.fee)
  const check =
    !isFeeLinked && note('Before you send it, check any fee in this reply against the one above.', 'caution')
  return { ...written, blocks: compact([{ type: 'heading', text: LABEL }, ...written.blocks, check]) }
}

/** A form that was filled in by hand has no sender or language to answer in, and so needs no model. */
export async function replyToBrand(context: ToolContext, checked: CheckedDeal): Promise<ToolOutcome> {
  const { message } = context.inputs
  const part = message
    ? await tryModel(context, 'This is a plain reply in English.', () => writtenReply(context, checked, message))
    : null
  if (part?.value) return part.value
  const blocks = compact([plainReply(checked), part?.shortfall?.notice])
  return { blocks, evidence: [], answeredBy: 'analyst', isFree: part?.shortfall?.isFree }
}
