import { note } from '@iaa/analytics'
import type { Result } from '@iaa/contracts'
import { compact } from 'es-toolkit'

import { ModelFailure, writingToResult } from '../../../assistant/index.ts'
import type { ToolContext } from '../../definition.ts'
import { quotePosts } from '../shared/quote-posts.ts'
import { replyRoom } from '../shared/reply-room.ts'
import { section } from '../shared/report.ts'
import type { CheckedDeal } from './breakdown.ts'
import { priceLines, sayCounter, sayVerdict } from './breakdown.ts'
import { termsToPushBackOn } from './terms.ts'

const SPONSORED_QUOTED = 8

const TASK = `# This reply: a brand's offer
Advise the creator as a seasoned manager would, and write their answer. Code has priced the deal by a rule of thumb, \
and shows its short sum under your reply, so do no arithmetic in words and never mention a formula.
Look first, with find_posts: this brand, its kind of product and its rivals, its area, and any series that it names. \
You want earlier ads that could clash with this one, and posts that show the fit.

Write to the creator in English, the app's language, unless their notes ask for another:
1. One bold sentence with the decision: take it, counter, or turn it down as written. Then the main reason, in a \
sentence.
2. Three to five short bullets with bold leads, the gravest first: what the fee and each term that matters mean for \
this creator in practice (the month when they would be paid, the season or the work that exclusivity would block, the \
law of their country on hiding an ad), and their own precedent with its month or figure. Say so if an earlier sponsor \
in this category may still bind them, or if their sponsored posts reach less, so that they guarantee nothing. A \
deadline meant to rush them can be ignored.
3. For a counter only, one line: what to ask, the least to take, and the size and typical result that justify it, as \
your estimate.
4. The reply, in one blockquote under a short bold label, in the language and business manners of the brand's \
message. Greet the sender by name, and sign with {your name} and the account's name.
5. If the gap is hopeless or a term is a deal-breaker, a second blockquote under its own label: a polite two-sentence \
decline.

Judge like a person:
- A good fee, or a fair one on decent terms, is a plain, glad yes, with no floor and no haggling. Meals, travel and \
product count, and a near-enough offer from a small business is worth taking. Counter a fair fee only when a large \
brand clearly has room. The yes confirms the deal in a sentence or two, and then lists the two to four practical \
things still open, such as dates, delivery, when the rights start, or cancellation.
- Raise only the terms that are worth a fight, and accept what is customary in their market. Never give way on the ad \
label. Rights forever are not for sale: offer a fixed term.
- A counter thanks them, says plainly that these terms don't work, and lists the creator's own in short bullets: work \
and fee, label, rights, exclusivity, revisions, payment, dates. Use the computed ask, with the smaller option beside \
it. When the ask is over ten times their fee, a small business is offered only the smaller package, and its rights \
are quoted separately. You may add a story to it at its computed price.
- Link every amount, theirs too, and name fees in round numbers. Name the deliverables as the brand did. The reply is \
warm and sure, never reveals the floor, and claims no use of the product, past client or free date. If their notes \
rule the deal out, decline.`

/** The decision and the reply, in the model's words, from code's prices. */
export async function adviseOnDeal(
  { write, account }: ToolContext,
  checked: CheckedDeal,
  message: string,
): Promise<Result> {
  const sponsored = account.posts.filter(post => post.labels.isSponsored).slice(0, SPONSORED_QUOTED)
  const writing = await write({
    task: `${TASK}\nA draft must stay under ${replyRoom(account) / 2} characters.`,
    request: 'Is this a good offer, and what do I reply?',
    mayLookUp: true,
    evidence: [
      sayVerdict(checked),
      ...section('By the numbers alone', sayCounter(checked), priceLines(checked)),
      ...section('Terms that may be worth raising', termsToPushBackOn(checked.deal.terms)),
    ],
    material: {
      "The brand's message": message,
      ...(sponsored.length > 0 && { 'Their latest sponsored posts': quotePosts(sponsored) }),
    },
  })
  if (!/^>/m.test(writing.markdown)) throw new ModelFailure('empty')
  const isPriced = !checked.counter || writing.figures.some(({ measure }) => measure === 'price')
  const check = !isPriced && note('Before you send it, check any fee in this reply against the sum below.', 'caution')
  return writingToResult(writing, { blocks: compact([check]), evidence: [] })
}
