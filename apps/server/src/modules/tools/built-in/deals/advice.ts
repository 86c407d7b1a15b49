import type { Block } from '@iaa/contracts'

import type { Writing } from '../../../assistant/index.ts'
import { ModelFailure } from '../../../assistant/index.ts'
import type { ToolContext } from '../../definition.ts'
import type { ModelPart } from '../shared/model-part.ts'
import { tryModel } from '../shared/model-part.ts'
import { quotePosts } from '../shared/quote-posts.ts'
import { replyRoom } from '../shared/reply-room.ts'

const SPONSORED_QUOTED = 8

const TASK = `# This reply: a brand's offer
Advise the creator as a seasoned manager would, and write their answer.
Look first: this brand, its kind of product, any post that it names, and whatever would test its conditions or give \
the creator leverage, such as how their sponsored posts and their posts on this subject did.

Write to the creator in English, unless their notes ask for another language, in plain words that need one reading:
1. The decision in bold (take it, counter, or walk away), and the main reason.
2. Three to five bullets of a line or two, with bold leads, the gravest first. Say what the terms mean for this \
creator in practice, with the sum or date that makes it real, and what in their own posts is leverage or a warning. \
Only what bears on the decision: no remote worries.
3. The money, called your estimate, with the size and typical result behind it. For a yes, one sentence that sets \
their fee against it. For a counter, choose ONE package that this brand could really pay for and that gives it what it \
most needs. If it has several lines, show them and the total in a small table. Then say what to open at and the least \
to take, once. Any round fee between a package's floor and its total will do.
4. The reply that you recommend, in a blockquote under a short bold label. Add the other (a two-sentence decline, or \
a counter) only where they might really want it.
5. One closing line: what to do if the brand says no, or what to check before signing.

The reply is in the language and business manners of the brand's message, greets the sender by name, and is signed \
{your name} with the account's name. It is warm, sure and human, and as short as the deal allows.
- A yes puts every agreed term in writing, in a sentence or two, and asks the few practical things still open.
- A counter starts from what fits, with one true figure if it helps their case, and accepts whatever is fine. It \
names the same package and fee as your advice, one smaller fallback if there is one, and only the changes worth asking \
for. It ends on an easy next step.
- It never reveals the floor, and claims no use of the product, past client or free date.

Judge like a person. A good fee, or a fair one on decent terms, is a glad yes with no haggling. Meals, travel and \
product count, and a small local business is not an agency: a modest offer that makes a post they would want anyway \
can be worth taking. Accept what is customary in their market. Never give way on the ad label or an unsafe claim, and \
sell rights only for a fixed term. Code priced only Instagram posts and their rights, by a rule of thumb: where the \
deal is something else, price it from your own knowledge, and say so. Someone who wants their money or login gets no \
price: say how the trick works and what to do now. If their notes rule the deal out, decline.`

async function writeAdvice({ write, account, inputs }: ToolContext, computed: Block[]): Promise<Writing> {
  const sponsored = account.posts.filter(post => post.labels.isSponsored).slice(0, SPONSORED_QUOTED)
  const writing = await write({
    task: `${TASK}\nA draft must stay under ${replyRoom(account) / 2} characters.`,
    request: 'Is this a good offer, and what do I reply?',
    mayLookUp: true,
    evidence: computed,
    material: {
      "The brand's message": inputs.message,
      ...(sponsored.length > 0 && { 'Their latest sponsored posts': quotePosts(sponsored) }),
    },
  })
  if (!/^>/m.test(writing.markdown)) throw new ModelFailure('empty')
  return writing
}

/**
 * The decision and the reply, in the model's words, from what code `computed`.
 * A form that was filled in by hand has no sender or language to answer in, and so needs no model.
 */
export async function adviseOnDeal(context: ToolContext, computed: Block[]): Promise<Partial<ModelPart<Writing>>> {
  if (!context.inputs.message) return {}
  return tryModel(context, 'This is a plain reply in English.', () => writeAdvice(context, computed))
}
