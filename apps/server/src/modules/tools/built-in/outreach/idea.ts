import type { Account, Post } from '@iaa/analytics'
import { excerptOf, FORMAT_NOUNS, measureVoice } from '@iaa/analytics'

import type { ToolContext } from '../../definition.ts'
import { formatResults } from '../shared/habits.ts'
import { splitOptions } from '../shared/model-text.ts'
import { countWords } from './letters.ts'

const MOST_WORDS = 45

const TASK = `Suggest one concrete idea for a sponsored Instagram post that the creator could pitch to a brand. Say what the viewer would see.
Write one sentence of at most 30 words, in English, starting with "A". No greeting, numbers or hashtags. Do not say that the creator has used or likes the product.`

// Claims about the past or about feelings, which only the creator can know to be true.
const UNKNOWABLE =
  /\b(?:I|we)(?:'ve|'m| have| had| am| was| were| already| always| often| recently| really| absolutely| love| adore| used?| worked| partnered| collaborated| swear| rely| bought| tried)\b|\b(?:my|our) (?:favou?rite|go-to|trusted|clients?|past|previous|last)\b|\b(?:fan of|been using|worked with|loyal|for years)\b|https?:|@\w/i

function formatFor(account: Account, offer: string): string {
  const named = /\b(reel|carousel|photo|video|stor(?:y|ies))/i
    .exec(offer)?.[1]
    ?.toLowerCase()
    .replace('stories', 'story')
  return named ?? FORMAT_NOUNS[formatResults(account)[0]?.format ?? 'reel']
}

export function plainIdea(account: Account, brand: string, offer: string, example: Post | undefined): string {
  const format = formatFor(account, offer)
  return example?.caption
    ? `a ${format} that follows on from my post “${excerptOf(example)}”, this time built around [product] from ${brand}`
    : `a ${format} that shows [product] from ${brand} in use, from first look to result`
}

/** The model writes this one sentence. Null when nothing in its reply is safe to send in the creator's name. */
export async function writeIdea(
  { account, write }: ToolContext,
  brand: string,
  offer: string,
  example: Post | undefined,
): Promise<string | null> {
  const { text, isCut } = await write({
    task: TASK,
    request: `The brand is ${brand}. My offer: ${offer}\nDescribe one ${formatFor(account, offer)} idea in one sentence. ${brand} will read it, so use that name and never "they" or "their".`,
    material: {
      'my bio': account.profile.biography,
      'subjects of my posts': measureVoice(account)?.nicheWords ?? [],
      ...(example && { 'a post of mine': excerptOf(example) }),
    },
  })
  const sentences = (splitOptions(text)[0] ?? '')
    .replaceAll('’', "'")
    .replaceAll(/ ?#\S+/g, '')
    .split(/\n+|(?<=[.!?]) (?=\p{Lu})/u)
    .map(sentence => sentence.trim().replace(/^(?:my |one |the )?(?:\w+ )?idea: /i, ''))
  const [idea] = (isCut ? sentences.slice(0, -1) : sentences).filter(
    sentence => countWords(sentence) >= 6 && !/^(?:hi|hello|dear|subject)\b|:$/i.test(sentence),
  )
  return idea && countWords(idea) <= MOST_WORDS && !UNKNOWABLE.test(idea)
    ? idea.replace(/^An? /, article => article.toLowerCase())
    : null
}
