import type { Account } from '@iaa/analytics'
import { measureVoice } from '@iaa/analytics'
import { estimateTokenCount } from 'tokenx'

/** Under the cap of 1,500, since a model counts roughly. */
const TOKENS = 1250
const CAPTIONS_SAMPLED = 5

const MANNER = `This is a piece of work for them, not an analysis, so the rule on showing your basis gives way here: \
they can tap any figure for that. Use only the two or three figures that change what they do or persuade their \
reader, rounded, with no sample sizes or arithmetic. "Usual" is the last 90 days' median, called "recent". Check much, \
and say little of it. Write as a sharp, warm friend would: short whole sentences, each thing once, nothing that they \
would skip. What they asked for and how they feel come before any shape suggested above.`

/** How many characters a reply has room for, which is several times fewer in Japanese than in English. */
function replyRoom(account: Account): number {
  const captions = measureVoice(account)?.sample.slice(0, CAPTIONS_SAMPLED) ?? []
  const text = captions.map(post => post.caption).join('\n')
  const perToken = text ? text.length / estimateTokenCount(text) : 3
  return Math.round((TOKENS * Math.min(perToken, 3.5)) / 100) * 100
}

/** A writing tool's task, with the manner and the length that they all share. */
export function briefFor(account: Account, task: string): string {
  return `${task}\n${MANNER}\nThe whole reply must fit in ${replyRoom(account)} characters, not counting the ids in links.`
}
