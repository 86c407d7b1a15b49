import type { Account, Query } from '@iaa/analytics'
import { readQuestion } from '@iaa/analytics'
import type { MediaType, Scope } from '@iaa/contracts'

const MOST_SENTENCES = 40
const MOST_QUESTIONS = 4
const RECENT = { period: { lastDays: 90 } }
const FORMAT_WORDS: [MediaType, RegExp][] = [['reel', /\breels?\b/i], ['carousel', /\bcarousels?\b/i], ['image', /\bphotos?\b/i]]

/** Only sentences that are wholly understood: a guess would read "add no hashtags" as a search for posts without any. */
function questionsIn(instructions: string, account: Account, now: number): Query[] {
  return instructions.split(/(?<=[.?!])\s+|\n+/, MOST_SENTENCES)
    .map(sentence => readQuestion(sentence, null, account, now))
    .flatMap(({ kind, queries }) => kind === 'answer' ? queries : [])
    .slice(0, MOST_QUESTIONS)
}

/** Posts to learn from, in the format and by the measure that the instructions speak of. */
function bestPosts(instructions: string, account: Account, scopes: Scope[]): Query {
  const formats = FORMAT_WORDS.filter(([format, words]) => words.test(instructions) && account.posts.some(post => post.mediaType === format)).map(([format]) => format)
  const bySaves = scopes.includes('insights') && /\bsaves\b/i.test(instructions) && account.posts.some(post => post.saves !== null)
  return { ask: 'rank', limit: 3, ...bySaves && { metrics: ['saves'] }, ...formats.length > 0 && { filter: { formats } } }
}

/** What to compute for a run: what its instructions ask, then a base for each scope. Queries outside the scopes are dropped when they are read. */
export function queriesFor(instructions: string, scopes: Scope[], account: Account, now: number): Query[] {
  const asked = questionsIn(instructions, account, now)
  return [
    ...asked,
    ...asked.some(({ ask }) => ask === 'rank' || ask === 'list') ? [] : [bestPosts(instructions, account, scopes)],
    { ask: 'profile' },
    { ask: 'mean', metrics: ['reach', 'saves'], filter: RECENT },
    { ask: 'audience' },
  ]
}
