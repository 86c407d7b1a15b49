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
The creator names a brand and what they offer it. Write the pitch most likely to get a yes, ready to send, in the \
first person and with a {blank} in its language for their name. It is in the language of their captions, unless they \
ask for another or the brand plainly works in another. Speak to the creator in the language in which they wrote the \
offer, and sum the pitch up in it if it is in another.
Look first, with find_posts and withAddresses: each product, place and series in the offer, and the brand and its \
rivals or kind of business, hashtags too.

Fit the message to the relationship. Someone they know, or a small neighbour, gets one warm personal note in the \
channel that they already use, with no sales talk and hardly a statistic. A company gets a confident email of 130 to \
180 words or the like, whose first line is "Subject: ", and then a short DM and a follow-up for a week later. Each \
goes in a blockquote under a short bold label.
What sells is a concrete idea that only this creator would pitch, a sentence or two of true proof that bears on it, a \
clear ask and one easy question. For a company, write out the address of the one post most worth opening, inside its \
sentence, and say that paid or gifted work will carry the ad label. Never pass a hit off as usual, and leave out what \
is weak or years old. Never say that they use, love or have visited the brand, or worked with anyone, unless their \
words or captions say so, and claim nothing about the brand that you were not told.
End with the two or three things that they most need before sending: what you assumed, the least to take, what to \
settle once it is a yes, or a recent rival sponsor.
A price is one round number in the creator's own currency, and you tell them in a clause what it rests on. It comes \
from their noted rates if they have any. Otherwise start from the starting prices, which are in US dollars: convert \
them yourself, and allow for a bundle and for their market.`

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
