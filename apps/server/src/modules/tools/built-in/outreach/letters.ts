import type { Account, Post, Sentence } from '@iaa/analytics'
import { audienceGap, audienceShares, figure, say, sayList } from '@iaa/analytics'
import type { BlockOf } from '@iaa/contracts'

import { sayCredentials } from '../shared/credentials.ts'

export const EMAIL_WORD_LIMIT = 150

export interface Pitch {
  account: Account
  brand: string
  offer: string
  idea: string
  example: Post | undefined
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0
}

export function sayAudience(account: Account): Sentence | null {
  if (audienceGap(account)) return null
  const shares = (['gender', 'age', 'country'] as const).flatMap(by => {
    const [top] = audienceShares(account.demographics!, by)
    const percent = Math.round(top?.percent ?? 0)
    return !top || top.label === 'unspecified'
      ? []
      : [
          say`${figure(top.label, 'audienceShare', percent)} are ${{ gender: '', age: 'aged ', country: 'in ' }[by]}${by === 'country' ? top.label.replace(/^(?=United |Netherlands|Philippines)/, 'the ') : top.label}`,
        ]
  })
  return say`Of my followers, ${sayList(shares)}.`
}

const asSentence = (text: string): string => (/[.!?。！？]$/.test(text) ? text : `${text}.`)

function signature({ profile }: Account): string {
  return `${profile.name || '[your name]'}\ninstagram.com/${profile.username}`
}

/** Null when the creator's own words leave no room. The audience, then the example, give way first. */
export function composeEmail({ account, brand, offer, idea, example }: Pitch): BlockOf<'draft'> | null {
  const audience = sayAudience(account)?.text ?? '[Who follows you, in one line.]'
  const link = example ? `You can see my work here: ${example.permalink}` : ''
  const text = [
    [audience, link],
    ['', link],
    ['', ''],
  ]
    .map(([who, where]) =>
      [
        'Hi [name],',
        `I run @${account.profile.username} on Instagram, and I'd like to work with ${asSentence(brand)} [One true line on why you chose them.]`,
        `My idea: ${asSentence(idea)} ${where}`,
        `${sayCredentials(account).text} ${who}`,
        `What I'm proposing: ${asSentence(offer)}`,
        'Would you like me to send a short outline and my rates?',
        signature(account),
      ]
        .map(paragraph => paragraph.trim())
        .join('\n\n'),
    )
    .find(email => countWords(email) < EMAIL_WORD_LIMIT)
  return text ? { type: 'draft', label: 'Email', subject: subjectOf(account, brand), text } : null
}

function subjectOf({ profile }: Account, brand: string): string {
  return `An idea for ${brand}, from @${profile.username}`
}

export function composeDirectMessage({ account, brand, idea }: Pitch): BlockOf<'draft'> {
  return {
    type: 'draft',
    label: 'DM version',
    text: `Hi ${brand} team! I have an idea for you: ${asSentence(idea)} ${sayCredentials(account).text} Who is the best person to email about it?`,
  }
}

export function composeFollowUp({ account, brand, offer }: Pitch): BlockOf<'draft'> {
  const text = [
    'Hi [name],',
    `I wrote last week with an idea for ${asSentence(brand)} In short, I'm proposing: ${asSentence(offer)}`,
    'I could start on [date]. If someone else looks after creator partnerships, could you point me to them?',
    signature(account),
  ].join('\n\n')
  return { type: 'draft', label: 'Follow-up, a week later', subject: `Re: ${subjectOf(account, brand)}`, text }
}
