import type { Account } from '@iaa/analytics'
import { measureVoice } from '@iaa/analytics'
import { estimateTokenCount } from 'tokenx'

/** Under the cap of 1,500, since a model counts roughly. */
const TOKENS = 1250
const CAPTIONS_SAMPLED = 5

/** How many characters a reply has room for, which is several times fewer in Japanese than in English. */
export function replyRoom(account: Account): number {
  const captions = measureVoice(account)?.sample.slice(0, CAPTIONS_SAMPLED) ?? []
  const text = captions.map(post => post.caption).join('\n')
  const perToken = text ? text.length / estimateTokenCount(text) : 3
  return Math.round((TOKENS * Math.min(perToken, 3.5)) / 100) * 100
}
