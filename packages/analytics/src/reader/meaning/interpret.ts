import { isPlainObject, isUndefined, omitBy } from 'es-toolkit'

import { refusalOf } from '../../query/refusals.ts'
import type { Query } from '../../query/schema.ts'
import { querySchema } from '../../query/schema.ts'
import type { Situation } from '../context.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, has, shapeOf } from '../language/tokens.ts'
import { applyCorrections, applyNegations } from './conditions.ts'
import { completeTokens, readFollowUp } from './follow-ups.ts'
import { resolveThen } from './pointers.ts'
import { resolveEarlier } from './scope.ts'
import { settle } from './settle.ts'
import { accountsFor, POSTS, SUBJECTS } from './subjects.ts'

function isBlank(value: unknown): boolean {
  return isUndefined(value) || ((Array.isArray(value) || isPlainObject(value)) && Object.keys(value).length === 0)
}

/** Only queries that the engine's own schema takes, whatever numbers and lists the text held. */
function checked(queries: Query[] | null | undefined): Query[] | null {
  const tidy = queries?.map(query => omitBy(query, isBlank) as Query)
  return tidy?.length && tidy.every(query => querySchema.safeParse(query).success && !refusalOf(query)) ? tidy : null
}

const STEPS = [applyCorrections, resolveThen, completeTokens, resolveEarlier, applyNegations, settle]

/** Whether a question about posts leans on something that was never said. */
function hasLooseEnd(tokens: Token[]): boolean {
  const pointer = firstOf(tokens, 'that', 'those')
  const before = pointer ? tokens.slice(0, tokens.indexOf(pointer)) : []
  // In "my reels, what is their reach?" it points within the question.
  const pointsAtNothing =
    pointer && !has(before, 'post', 'metric', ...CONDITIONS) && !has(tokens, 'term', 'bound', 'versus')
  const pointsAtUnknownPost = pointer && !has(tokens, 'mine', 'post', 'posted', ...CONDITIONS)
  const namesUnknownPost =
    pointer?.type === 'that' && pointer.text.includes(' ') && !has(tokens, 'order', 'position', 'period', 'term')
  const searchesForNothing =
    !has(tokens, 'term', 'unit', 'bound') &&
    /(?:post|format|one) (?:verb )?with (?:period |verb |$)/.test(shapeOf(tokens))
  const continuesNothing =
    has(tokens.slice(0, 2), 'and', 'again', 'only') &&
    !has(tokens, 'wh', 'many', 'position') &&
    !(has(tokens, 'metric', 'post', 'format') && has(tokens, 'order', 'statistic'))
  // "What is reach?" and "what was the reach?"
  const namesNoOwner = /^wh verb (?:statistic )?(?:metric (?:and )?)+$/.test(shapeOf(tokens))
  const negatesNothing = has(tokens, 'not') && !has(tokens, 'term')
  return Boolean(
    negatesNothing ||
    pointsAtNothing ||
    pointsAtUnknownPost ||
    namesUnknownPost ||
    searchesForNothing ||
    continuesNothing ||
    namesNoOwner,
  )
}

/** Whether a question about posts has two fair meanings. */
function isAmbiguous(tokens: Token[]): boolean {
  const day = firstOf(tokens, 'weekdays')
  const isPast = tokens.some(token => token.isPast || /^how (?:did|was)$/.test(token.text))
  return (
    // "How did Tuesday's post do?": the latest, or all of them
    (day !== undefined && !day.isPlural && isPast && !has(tokens, 'order', 'statistic', 'versus', 'comparative')) ||
    // "Is Tuesday my best day?" and "did my last reel get over 500 likes?": a condition, or the thing to check
    /^verb .*(?:(?:period|weekdays|format|hours|term) .*order .*unit|position .*bound) /.test(shapeOf(tokens)) ||
    // "Which reel got more views?": than what
    (has(tokens, 'comparative') &&
      !has(tokens, 'versus', 'or') &&
      allOf(tokens, 'post', 'format').some(noun => !noun.isPlural)) ||
    // "Were likes up in May?": within it, or on April
    (has(tokens, 'trend', 'growth') &&
      allOf(tokens, 'period').filter(({ filter }) => !filter!.period?.lastDays).length === 1)
  )
}

/** The queries that a question asks for, or null unless every token of it is accounted for. */
export function interpret(question: Token[], situation: Situation): Query[] | null {
  const { previous } = situation
  const tokens = STEPS.reduce((current, step) => step(current, situation), question)
  const subject = SUBJECTS.find(({ isAbout }) => isAbout(tokens))!
  if (has(tokens, 'mention') && !has(tokens, 'term')) return null
  if (subject === POSTS && isAmbiguous(tokens)) return null
  // Followers have no "them" to be gained between.
  if (has(tokens, 'those') && subject.asks.includes('growth')) return null
  const followUp = previous ? readFollowUp(tokens, subject, previous) : undefined
  const isLoose =
    subject === POSTS
      ? hasLooseEnd(tokens)
      : has(tokens, 'that') && Boolean(previous?.postIds.length) && !has(tokens, 'price')
  const queries = followUp === undefined && accountsFor(subject, tokens) && !isLoose ? subject.read(tokens) : followUp
  // "A month ago" is a day, on which there was a follower count but seldom a post.
  const namesFarDay = tokens.some(({ daysAgo, filter, text }) => daysAgo && filter?.period?.to && !text.includes('day'))
  if (namesFarDay && queries?.some(({ ask }) => ask !== 'followers')) return null
  return checked(
    queries?.map(query =>
      query.ask === 'price' ? { ...query, currency: query.currency ?? previous?.currency } : query,
    ),
  )
}
