import type { Account } from '../../account.ts'
import type { Clause } from '../language/clauses.ts'
import type { Token, TokenType } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, GLUE, has, isAnyOf, shapeOf, TRAITS, without } from '../language/tokens.ts'
import { isTopic } from '../language/topics.ts'

// People wrap a question in talk: "a brand emailed me on Friday, what is my engagement rate?". Talk is dropped only
// where it cannot be part of the question.

const DETAILS: TokenType[] = [...CONDITIONS, ...TRAITS, 'metric', 'story', 'currency', 'statistic']
const RESTRICTS = /\b(?:only|exclu\w+|ignor\w+|except|leav\w+ out|apart from|aside from|other than|without|not (?:count|includ)\w*|counted|meant?|the ones|interested in|talking about|care about)\b/
const PASSING_TIME = /^(?:today|tonight|yesterday|last night|this (?:morning|afternoon|evening|week)|recently|lately)/

export function isMeaningful(tokens: Token[]): boolean {
  return without(tokens, ...GLUE, 'unknown').length > 0
}

function isIdleFragment({ text, tokens }: Clause, account: Account): boolean {
  const unknown = allOf(tokens, 'unknown')
  const isLinked = /^(?:and |but )?(?:in|on|at|from|with|about|during|among|of|by)\b/.test(text) || has(tokens, 'only', 'one', 'those', 'again', 'mention', 'with')
  return unknown.length > 0 && !isMeaningful(without(tokens, 'sponsor', 'edge', 'doing', 'is')) && !isLinked && !(unknown.length < 3 && unknown.some(({ text: word }) => isTopic(word, account)))
}

/** "I only mean reels" is part of the question, so it must be understood in full. */
function restricts({ kind, text, tokens }: Clause, question: Token[]): boolean {
  const isSettled = has(tokens, 'metric') && has(question, 'metric') && !has(tokens, ...CONDITIONS, 'post', 'one', 'again')
  return kind === 'statement' && RESTRICTS.test(text) && has(tokens, ...DETAILS, 'post', 'one', 'not') && !isSettled
}

/** The details of a statement that the question needs: none, some to borrow, or null when there is no telling. */
function neededDetails({ tokens }: Clause, question: Token[]): Token[] | null {
  const isAboutPosts = has(tokens, 'post', 'posted', 'format', 'metric', 'followers', 'term')
  const isPassing = (token: Token): boolean => !isAboutPosts && ((isAnyOf(token, ['weekdays', 'hours', 'position']) && allOf(tokens, token.type).length === 1 && !token.isPlural) || PASSING_TIME.test(token.text))
  const details = allOf(tokens, ...DETAILS).filter(token => !has(question, token.type) && !isPassing(token) && !(token.type === 'statistic' && token.isQuality))
  if (has(question, 'price'))
    return has(question, 'format', 'story', 'post') ? allOf(details, 'currency') : allOf(tokens.filter((token, index) => token.type !== 'number' || !has(tokens.slice(Math.max(0, index - 1), index + 2), 'currency')), 'format', 'story', 'post', 'currency', 'number', 'unsure')
  const isAboutAccount = has(question, 'followers', 'following', 'audience', 'should', ...TRAITS) || firstOf(question, 'metric')?.metric === 'engagementRate' || /order unit to posted /.test(shapeOf(question))
  if (isAboutAccount && !has(question, 'those', 'growth') && (has(question, 'mine') || !has(question, 'that')))
    return []
  if (has(question, 'position') && has(question, 'post', 'format') && !has(question, 'those'))
    return []
  const relevant = has(question, 'growth') ? allOf(details, 'period') : details.filter(token => !(has(question, 'ever') && token.type === 'period') && !PASSING_TIME.test(token.text))
  // In "I posted a puppy reel, how did it do?" the words that pick the post are the unknown ones.
  const isVague = /unknown (?:post|format) |(?:post|format) (?:with|mention) (?:mine )?unknown /.test(shapeOf(tokens)) || (has(question, 'that') && !has(question, 'post', 'format', 'with') && !has(tokens, 'position'))
  if (isVague && has(question, 'that', 'those', 'one') && !has(question, 'post', 'format'))
    return null
  if (relevant.length === 0)
    return []
  const setsPeriod = relevant.every(({ type }) => type === 'period') && !has(tokens, 'not') && (!has(tokens, 'unknown') || has(tokens, 'posted')) && !question.some(({ text }) => text === 'do')
  const pointsBack = setsPeriod || has(question, 'one', 'those', 'that', 'each') || !has(question, 'post', 'format', 'posted', 'mine', 'followers')
  return pointsBack && !isVague && !has(tokens, 'unsure') && !/not (?:\w+ )?(?:format|term|period|weekdays|metric) /.test(shapeOf(tokens)) ? allOf(tokens, 'post', 'by', 'versus', 'comparative', 'or', ...relevant.map(({ type }) => type)) : null
}

/** The clauses that make up the question. A statement that may or may not bear on it is kept, and marked unsure. */
export function dropAsides(clauses: Clause[], account: Account): Clause[] {
  const core = clauses.filter(clause => clause.kind !== 'statement' && !(clause.kind === 'fragment' && isIdleFragment(clause, account)))
  const question = core.flatMap(({ tokens }) => tokens)
  if (!isMeaningful(question) && !core.some(({ kind, tokens }) => kind === 'request' && has(tokens, 'unknown')))
    return clauses.filter(clause => clause.kind !== 'statement' || isMeaningful(clause.tokens) || clauses.every(({ tokens }) => !isMeaningful(tokens)))
  return clauses.flatMap((clause) => {
    if (core.includes(clause) || restricts(clause, question))
      return [clause]
    const details = clause.kind === 'statement' ? neededDetails(clause, question) : []
    return details?.length === 0 ? [] : [{ kind: 'fragment' as const, text: '', tokens: details ?? [{ type: 'unsure' as const, text: clause.text }] }]
  })
}
