import type { Query } from '@iaa/analytics'
import { readQuestion } from '@iaa/analytics'
import type { MediaType } from '@iaa/contracts'
import { postMetricSchema } from '@iaa/contracts'

import { measuresNamedIn } from './figure-check/claims.ts'
import type { Lens } from './lens.ts'

const MOST_SENTENCES = 40
const MOST_QUESTIONS = 4
const FORMAT_WORDS: [MediaType, RegExp][] = [
  ['reel', /\breels?\b/i],
  ['carousel', /\bcarousels?\b/i],
  ['image', /\bphotos?\b/i],
]

/** Where a request for data meets a request for words, as in "Show my best post, and say why". */
const JOINT = /, and |,? based on |,? (?:and|then) (?=(?:say|suggest|tell|write|explain|give)\b)/i

/** What the instructions of a custom tool or automation ask of the data. Only what is wholly understood: a guess would read "add no hashtags" as a search for posts without any. */
export function questionsIn({ account, now }: Lens, instructions: string): Query[] {
  function understand(text: string): Query[] {
    const { kind, queries } = readQuestion(text, null, account, now)
    return kind === 'handOver' ? [] : queries
  }

  return instructions
    .split(/(?<=[.?!])\s+|\n+/, MOST_SENTENCES)
    .flatMap(sentence => {
      const parts = sentence.split(JOINT, MOST_QUESTIONS)
      const whole = understand(sentence)
      return parts.length === 1 || whole.some(({ ask }) => ask !== 'findings') ? whole : parts.flatMap(understand)
    })
    .slice(0, MOST_QUESTIONS)
}

/** Posts to learn from, in the format and by the measure that the instructions speak of. */
export function bestPostsFor({ account: { posts } }: Lens, instructions: string): Query {
  const formats = FORMAT_WORDS.filter(
    ([format, words]) => words.test(instructions) && posts.some(post => post.mediaType === format),
  ).map(([format]) => format)
  const named = measuresNamedIn(instructions)
  // The lens has already emptied the measures that are outside its scopes.
  const metrics = postMetricSchema.options.filter(
    metric => named.includes(metric) && posts.some(post => post[metric] !== null),
  )
  return {
    ask: 'rank',
    limit: 3,
    ...(metrics.length === 1 && { metrics }),
    ...(formats.length > 0 && { filter: { formats } }),
  }
}

/** What a model gets for a run: what its instructions ask, then a base for each scope. Queries outside the scopes are dropped when they are read. */
export function queriesForInstructions(lens: Lens, instructions: string): Query[] {
  const asked = questionsIn(lens, instructions)
  return [
    ...asked,
    ...(asked.some(({ ask }) => ask === 'rank' || ask === 'list') ? [] : [bestPostsFor(lens, instructions)]),
    { ask: 'profile' },
    { ask: 'mean', metrics: ['reach', 'saves'], filter: { period: { lastDays: 90 } } },
    { ask: 'audience' },
  ]
}
