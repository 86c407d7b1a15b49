import { note, RATE_POSTS } from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'
import { compact } from 'es-toolkit'

import { writingToResult } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { postsToShow } from './outreach/proof.ts'
import { templateLetters } from './outreach/template.ts'
import { briefFor } from './shared/brief.ts'
import { tryModel } from './shared/model-part.ts'
import { quotePosts } from './shared/quote-posts.ts'
import { cards, report } from './shared/report.ts'

const TASK = `# This reply: a pitch
The creator names a brand and what they offer it. Write the pitch, ready to send, in the first person. The letters \
are in the language of their captions, unless they ask for another or the brand plainly works in another, and keep \
that language's business manners. Labels and everything that you say to the creator are in the language in which they \
wrote the offer.
Look first, with find_posts and withAddresses: one search for each product, place and series in the offer, and one \
for the brand and its rivals or kind of business, hashtags too. You want their closest precedents, the true best of \
each, and earlier work for a similar sponsor.

Open with one sentence on the angle that you took. Then three blockquotes, each under a short bold label:
1. The email, of 130 to 180 words or the like, confident and human. Its first line is "Subject: " and a specific \
subject. Say who they are, with their followers, and why this brand fits. Give the proof in a sentence or two. Then \
the offer as short bullets, each with a concrete idea that only this creator would pitch: what the viewer sees, and \
where the brand comes in. If their offer asks for pay, state the fee and what the brand provides, and keep any \
fallback out of it. Say that it will carry the ad label, ask one easy question, and sign with {your name} and their \
handle.
2. A DM of two sentences, with one figure.
3. A follow-up of one or two sentences, for a week later.
End with "Before you send" and two or three one-line bullets: anything that you assumed, such as the fee, with the \
least to take; the one term to settle in a deal like this; and any recent sponsor in this category, by month, whose \
exclusivity they should check. Add the email's gist if it is not in the language of their offer.

The proof is the strongest true facts that bear on this offer: their closest post or series with its figure, similar \
sponsored work, or the part of the audience that this brand sells to. Give what is usual too, in words that a brand \
would use, and never pass a hit off as usual. Leave out what is weak, unknown or years old. Write out the address of \
the one post most worth opening, and never point to a post or link that is not there. Never say that they use, love \
or have visited the brand, or worked with anyone, unless their words or captions say so, and claim nothing about the \
brand that you were not told.
Every price is one round number in the creator's own currency, from their noted rates if they have any. Otherwise \
start from the starting prices, which are in US dollars: convert them yourself, allow for a bundle and for their \
market, and show no dollars to a creator who does not earn in them.`

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, inputs, write } = context
  const [brand, offer] = [oneLine(inputs.brand!), oneLine(inputs.offer!)]
  const { value: writing, shortfall } = await tryModel(context, 'These are templates, in English.', () => {
    const posts = postsToShow(account, `${brand} ${offer}`)
    return write({
      task: briefFor(account, TASK),
      mayLookUp: true,
      request: `Brand: ${brand}\nOffer: ${offer}`,
      evidence: compact([cards(account, posts, ['views', 'reach', 'saves'])]),
      material: { 'Those posts, with their addresses': quotePosts(posts) },
    })
  })
  if (writing) return writingToResult(writing)

  return report(context, {
    answer: [
      ...templateLetters(account, brand, offer),
      note('Fill in the brackets before you send it. They mark what only you can know.', 'caution'),
    ],
    shortfall,
    sample: account.posts.slice(0, RATE_POSTS),
    nextStep: `Find the person who handles partnerships at ${brand}, and send the email to them by name.`,
    evidence: [
      {
        label: 'Figures',
        detail: `“Typical” is the median of your last ${RATE_POSTS} settled posts of the format, so one hit cannot inflate it`,
      },
    ],
    followUps: ['What should I charge?'],
  })
}

export const brandOutreach: ToolDefinition = {
  id: 'brand-outreach',
  name: 'Brand outreach',
  description: 'A pitch email with your real figures, a DM and a follow-up',
  group: 'earn',
  tier: 'advanced',
  inputs: [
    { key: 'brand', label: 'Brand name', type: 'text', maxLength: 60, placeholder: 'Who you are writing to' },
    {
      key: 'offer',
      label: 'Offer',
      type: 'text',
      isLong: true,
      maxLength: 500,
      placeholder: 'One reel and three stories about the new range, and anything true that ties you to them',
    },
  ],
  run,
}
