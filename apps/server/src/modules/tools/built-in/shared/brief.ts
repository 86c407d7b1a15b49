import type { Account } from '@iaa/analytics'
import { measureVoice } from '@iaa/analytics'
import { estimateTokenCount } from 'tokenx'

/** Under the cap of 1,500, since a model counts roughly. */
const TOKENS = 1250
const CAPTIONS_SAMPLED = 5

const MANNER = `There is no template: shape the reply to this person and this request, as the best adviser they know \
would. First work out what they most need, what limits them (time, health, money, mood, who they are writing to), and \
whether the account contradicts something that they said, which you tell them kindly. Every wish of theirs overrules \
the advice above.
Here they can tap a figure for its basis, so recite no sample sizes or formulas. Use a figure only where it changes \
what they do or persuades their reader, and only one that is simple to check: a named post's count, their followers, \
or the last 90 days' median, called "recent". Round large counts of comments. Check much, and say little of it.
Write plainly and warmly, in whole sentences. Then reread it as them: mend whatever needs a second reading, and cut \
whatever they would skip.`

/** How many characters a reply has room for, which is several times fewer in Japanese than in English. */
function replyRoom(account: Account): number {
  const captions = measureVoice(account)?.sample.slice(0, CAPTIONS_SAMPLED) ?? []
  const text = captions.map(post => post.caption).join('\n')
  const perToken = text ? text.length / estimateTokenCount(text) : 3
  return Math.round((TOKENS * Math.min(perToken, 3.5)) / 100) * 100
}

/** A writing tool's task, with the manner and the length that they all share. */
export function briefFor(account: Account, task: string): string {
  const length = `The whole reply must fit in ${replyRoom(account)} characters, not counting the ids in links.`
  return [task, MANNER, length].join('\n')
}
