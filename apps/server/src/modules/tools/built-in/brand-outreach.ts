import { note, RATE_POSTS } from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'
import { compact } from 'es-toolkit'

import { writingToResult } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { postsToShow } from './outreach/proof.ts'
import { templateLetters } from './outreach/template.ts'
import { tryModel } from './shared/model-part.ts'
import { quotePosts } from './shared/quote-posts.ts'
import { cards, report } from './shared/report.ts'

const TASK = `# This reply: a pitch
The creator names a brand and what they offer it. Write the pitch, ready to send, in the first person. \
Use the language of their captions throughout, unless they ask for another or the brand plainly works in another. \
It sounds like them on a professional day, and keeps that language's business manners.

Give three blockquotes, each under a short bold label, and start with the first label:
1. The email, of 110 to 160 words or the like. Its first line is "Subject: " and a specific subject. \
Open on why this brand and this audience fit. Then one concrete idea that only this creator would pitch, growing out \
of a series or subject that works for them: what the viewer sees, and where the brand comes in. \
Then the offer as they gave it, the proof, one easy question, and their name and handle.
2. A DM of two or three sentences, with one figure.
3. A follow-up of two sentences, for a week later.
End with one or two sentences for the creator: what to fill in or attach, and what to quote if asked for a price, from \
their own rates if they have noted any. Give the formula's price only in a currency that it is shown in, and say what \
it covers.

The proof is the three or four strongest true facts for what is offered: what is typical of that format, its biggest \
relevant hit (called a best, never passed off as typical) with the post's address written out, and the part of the \
audience that this brand sells to. Leave out a figure that is weak or unknown. \
Earlier sponsored posts may be cited as such. Never say that they use, love or have visited the brand, or worked with \
anyone, unless their words or captions say so, and claim nothing about the brand that you were not told. \
No price in the letters unless they gave one. Use at most two {blanks}.`

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, inputs, write } = context
  const [brand, offer] = [oneLine(inputs.brand!), oneLine(inputs.offer!)]
  const { value: writing, shortfall } = await tryModel(context, 'These are templates, in English.', () => {
    const posts = postsToShow(account, `${brand} ${offer}`)
    return write({
      task: TASK,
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
