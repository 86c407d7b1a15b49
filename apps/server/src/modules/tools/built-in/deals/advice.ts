import type { Block } from '@iaa/contracts'

import type { Writing } from '../../../assistant/index.ts'
import type { ToolContext } from '../../definition.ts'
import { briefFor } from '../shared/brief.ts'
import type { ModelPart } from '../shared/model-part.ts'
import { tryModel } from '../shared/model-part.ts'
import { quotePosts } from '../shared/quote-posts.ts'

const SPONSORED_QUOTED = 8

const TASK = `# This reply: a brand's offer
Tell the creator whether to take it, and write their answer, as a seasoned manager would. Advise them in the language \
of their captions. Write the answer in the sender's language and business manners, with a {blank} in that language for \
their name, and give the gist of both messages in a line if that language is not the creator's.
Look first: this brand, its kind of product, any post that it names, and whatever would test its conditions or give \
the creator leverage.

They should come away knowing: the decision, and whether the pay is low, fair or good; what the few terms that matter \
would really mean for them, and any trap; for a counter, one price to ask and where to walk away; and what to do next. \
The simpler the offer, the shorter the advice.
The answer is warm, sure and ready to send, with several terms as a short list. A yes puts the deal in writing, guards \
against what could go wrong for this creator, and gives away nothing extra. A counter accepts whatever is fine, and \
proposes one package that this brand could really pay for and that gives it what it most needs. It never reveals the \
floor, and claims no use of the product, past client or free date.

Code's prices are a rule of thumb for Instagram posts and their rights, for you to judge by: name round fees, as your \
estimate, say in a clause what it rests on (their followers or usual reach, linked), and itemise only lines that add \
up to what you ask. Where the deal is something else, or their market pays otherwise, use your own knowledge. A good \
fee, or a fair one on decent terms, is a glad yes with no haggling. Meals and product count, a small local business is \
not an agency, and a gift with no strings needs only warm thanks and no prices. Never give way on the ad label or an \
unsafe claim, and sell rights only for a fixed term. Someone who wants their money or login gets no price: briefly \
name the signs, say what to do, and draft a one-line refusal. If their notes rule the deal out, decline.`

/** Without one the model has not done its job, and code's own answer must stand beside its words. */
export function hasDraft({ markdown }: Writing): boolean {
  return /^>/m.test(markdown)
}

function writeAdvice({ write, account, inputs }: ToolContext, computed: Block[]): Promise<Writing> {
  const sponsored = account.posts.filter(post => post.labels.isSponsored).slice(0, SPONSORED_QUOTED)
  return write({
    task: briefFor(account, TASK),
    request: 'Is this a good offer, and what do I reply?',
    mayLookUp: true,
    evidence: computed,
    material: {
      "The brand's message": inputs.message,
      ...(sponsored.length > 0 && { 'Their latest sponsored posts': quotePosts(sponsored) }),
    },
  })
}

/**
 * The decision and the reply, in the model's words, from what code `computed`.
 * A form that was filled in by hand has no sender or language to answer in, and so needs no model.
 */
export async function adviseOnDeal(context: ToolContext, computed: Block[]): Promise<Partial<ModelPart<Writing>>> {
  if (!context.inputs.message) return {}
  return tryModel(context, 'This is a plain reply in English.', () => writeAdvice(context, computed))
}
