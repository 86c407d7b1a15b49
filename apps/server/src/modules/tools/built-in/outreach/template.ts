import type { Account } from '@iaa/analytics'
import { excerptOf, figure, FORMAT_NOUNS, say, sayAmount } from '@iaa/analytics'
import type { Block, MediaType } from '@iaa/contracts'
import { mediaTypeSchema } from '@iaa/contracts'

import { formatResults } from '../shared/habits.ts'
import { sayAudience, sayCredentials } from './credentials.ts'
import { biggestHit } from './proof.ts'

const asSentence = (text: string): string => (/[.!?。！？]$/.test(text) ? text : `${text}.`)

function offeredFormat(account: Account, offer: string): MediaType {
  const named = mediaTypeSchema.options
    .map(format => ({ format, at: offer.toLowerCase().indexOf(FORMAT_NOUNS[format]) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
  return (named[0] ?? formatResults(account)[0])?.format ?? 'reel'
}

function describeHit(account: Account, format: MediaType): string {
  const hit = biggestHit(account, format)
  if (!hit?.value) return '[A link to your best work.]'
  const amount = sayAmount(figure(hit.metric, hit.metric, hit.value), hit.metric)
  return say`My ${FORMAT_NOUNS[format]} “${excerptOf(hit.post)}” had ${amount}: ${hit.post.permalink}`.text
}

/** An email, a DM and a follow-up in English, for when no model writes them. */
export function templateLetters(account: Account, brand: string, offer: string): Block[] {
  const { username, name } = account.profile
  const format = offeredFormat(account, offer)
  const credentials = sayCredentials(account, format).text
  const subject = `An idea for ${brand}, from @${username}`
  const letter = (...paragraphs: string[]): string =>
    ['Hi [name],', ...paragraphs, `${name || '[your name]'}\ninstagram.com/${username}`].join('\n\n')
  return [
    {
      type: 'draft',
      label: 'Email',
      subject,
      text: letter(
        `I run @${username} on Instagram, and I'd like to work with ${asSentence(brand)} [One true line on why you chose them.]`,
        `What I'm proposing: ${asSentence(offer)} [What the viewer would see, in one line.]`,
        `${credentials} ${sayAudience(account)?.text ?? '[Who follows you, in one line.]'}`,
        describeHit(account, format),
        'Would you like me to send a short outline and my rates?',
      ),
    },
    {
      type: 'draft',
      label: 'DM version',
      text: `Hi ${brand} team! I'd like to propose: ${asSentence(offer)} ${credentials} Who is the best person to email about it?`,
    },
    {
      type: 'draft',
      label: 'Follow-up, a week later',
      subject: `Re: ${subject}`,
      text: letter(
        `I wrote last week with an idea for ${asSentence(brand)} In short, I'm proposing: ${asSentence(offer)}`,
        'I could start on [date]. If someone else looks after creator partnerships, could you point me to them?',
      ),
    },
  ]
}
