import { measureVoice, note, postsAbout, RATE_POSTS, say } from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'

import { invalidFields } from '../../../http/refusal.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { plainIdea, writeIdea } from './outreach/idea.ts'
import type { Pitch } from './outreach/letters.ts'
import {
  composeDirectMessage,
  composeEmail,
  composeFollowUp,
  EMAIL_WORD_LIMIT,
  sayAudience,
} from './outreach/letters.ts'
import { sayCredentials } from './shared/credentials.ts'
import { bestRecentPosts, recentPosts } from './shared/habits.ts'
import { cards, report, section } from './shared/report.ts'

// Words that every offer has, and that would match captions on any subject.
const DEAL_WORDS =
  /\b(?:reels?|stor(?:y|ies)|posts?|carousels?|photos?|videos?|sponsored|paid|collab\w*|partnership|featur\w+|campaign|content|bundle|package|series|brand|weeks?|months?)\b/gi

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, inputs, model } = context
  const [brand, offer] = [oneLine(inputs.brand!), oneLine(inputs.offer!)]
  const [related] = postsAbout(account, `${brand} ${offer}`.replaceAll(DEAL_WORDS, ''), recentPosts(account))
  const example = related ?? bestRecentPosts(account)[0] ?? account.posts[0]
  const plain: Pitch = { account, brand, offer, example, idea: plainIdea(account, brand, offer, example) }
  if (!composeEmail(plain))
    throw invalidFields({
      'inputs.offer': `Shorten the offer, so that the email stays under ${EMAIL_WORD_LIMIT} words.`,
    })

  const idea = model === 'connected' ? await writeIdea(context, brand, offer, example) : null
  const pitch = idea && composeEmail({ ...plain, idea }) ? { ...plain, idea } : plain
  const language = measureVoice(account)?.language
  const isForeign = language && language.code !== 'en'
  return report(context, {
    answer: [
      composeEmail(pitch),
      note('Fill in the brackets before you send it. They mark what only you can know.', 'caution'),
    ],
    sample: account.posts.slice(0, RATE_POSTS),
    detail: [
      composeDirectMessage(pitch),
      composeFollowUp(pitch),
      isForeign && note(`The drafts are in English. Use “Ask about this” to have them put into ${language.name}.`),
      ...section(
        'The post that it points to',
        example &&
          say`${related ? 'Your closest recent post to this brand and offer:' : 'No recent caption matches this brand or offer, so this is your best recent post. Swap it if you have a closer one.'}`,
        cards(account, [example], ['reach']),
      ),
    ],
    nextStep: `Find the person who handles partnerships at ${brand}, and send the email to them by name.`,
    evidence: [
      {
        label: 'Figures',
        detail: `${sayCredentials(account).text} “Typical” is the median of your last ${RATE_POSTS} posts, so one hit cannot inflate it`,
      },
      {
        label: 'Audience',
        detail: sayAudience(account)
          ? "The largest groups in Instagram's figures for your followers"
          : 'Instagram gives no demographics for you, so that line is left blank',
      },
      {
        label: 'Wording',
        detail:
          pitch === plain
            ? 'Put together from your own figures and posts'
            : 'The model wrote the idea. Every figure and link was placed by code',
      },
    ],
    answeredBy: pitch === plain ? 'analyst' : 'model',
    followUps: [...(isForeign ? [`Translate the email into ${language.name}`] : []), 'What should I charge?'],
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
      maxLength: 240,
      placeholder: 'One reel and three stories about the new range',
    },
  ],
  run,
}
