import type { Block } from '@iaa/contracts'

import type { Writing } from '../../../assistant/index.ts'
import type { ToolContext } from '../../definition.ts'
import { briefFor } from '../shared/brief.ts'
import type { ModelPart } from '../shared/model-part.ts'
import { tryModel } from '../shared/model-part.ts'
import { quotePosts } from '../shared/quote-posts.ts'

const SPONSORED_QUOTED = 8

const TASK = `# This reply: a brand's offer
Advise the creator as a seasoned manager would, and write their answer.
Look first: this brand, its kind of product, any post that it names, and whatever would test its conditions or give \
the creator leverage, such as how their sponsored posts and their posts on this subject did.

To the creator, in English unless their notes ask for another language, and in under 170 words:
- The decision in bold, and whether the pay is low, fair or good for what is asked, counting meals and product.
- The three or four things that matter most, as short bullets with bold leads: what these very terms mean for them, \
with the sum or date that makes it real, and any trap, leverage or recent rival sponsor that they would miss.
- Your estimate of the work's worth, with their followers or usual reach as its basis. For a counter, choose ONE \
package that this brand could really pay for and that gives it what it most needs, show its lines in a small table if \
it has three or more, and say once what to ask and the least to take. Any round fee from its floor to its total will do.

Then the reply, in a blockquote under a short bold label: in the language and business manners of the brand's \
message, warm, sure and human, answering what the sender said, and signed {your name}.
- A yes confirms the work, fee and dates, and gets in writing the two to four things that could go wrong for this \
creator, such as pay if a test fails, late product or a promise of results. It gives away nothing extra.
- A counter starts from what fits, accepts whatever is fine, and names the same package and fee as your advice, one \
smaller fallback, and only the changes worth asking for.
- It never reveals the floor, and claims no use of the product, past client or free date.
Add a two-sentence decline only where they may well need it. End with one line on what to do next, if there is more \
to say.

Judge like a person. A good fee, or a fair one on decent terms, is a glad yes with no haggling. A small local business \
is not an agency: a modest offer that makes a post they would want anyway is worth taking. Accept what is customary in \
their market. Never give way on the ad label or an unsafe claim, and sell rights only for a fixed term. Code's prices \
are a rule of thumb for Instagram posts and their rights: where the deal is something else, or their market pays \
otherwise, use your own knowledge. Someone who wants their money or login gets no price: name the signs in the \
message, say what to do now and if they have already paid, and add a one-line refusal in case they want one. If their \
notes rule the deal out, decline.`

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
