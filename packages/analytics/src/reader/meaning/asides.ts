import type { Account } from '../../account.ts'
import type { Clause } from '../language/clauses.ts'
import { isEnglish } from '../language/spelling.ts'
import type { Token, TokenType } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, GLUE, has, isAnyOf, shapeOf, TRAITS, without } from '../language/tokens.ts'
import { isTopic } from '../language/topics.ts'

// People wrap a question in talk: "a brand emailed me on Friday, what is my engagement rate?". Talk is dropped only
// where it cannot be part of the question.

const DETAILS: TokenType[] = [...CONDITIONS, ...TRAITS, 'metric', 'story', 'currency', 'statistic']
const RESTRICTS =
  /\b(?:only|exclu\w+|ignor\w+|except|leav\w+ out|apart from|aside from|other than|without|not (?:count|includ)\w*|counted|meant?|the ones|interested in|talking about|care about)\b/
/** An event that bounds the question ("since we opened"), or a demand on its answer ("it must have a dog in it"). */
const QUALIFIES =
  /^(?:and |but )?(?:(?:ever )?since (?:i|we|my \w+|they) (?:\w+ed|went|got|had|took|left|came|became|won|hit|quit|ran|made)\b|(?:it|they) (?:must|should|has to|have to|needs? to) |(?:adjusted|weighted|normali[sz]ed|corrected|scaled|relative|divided) )|\bmust (?:be|have|show)\b|\bnot want (?:the|any|my)\b/
const COURTESY =
  /\b(?:thanks?|thx|ty|cheers|ta|please|pls|sorry|regards|love|dear|lol|lmao|haha|bless|urgent(?:ly)?|waiting|hurry|asap|curious|wondering|i|me|you|for (?:an?|my|the|our))\b/
const PASSING_TIME = /^(?:today|tonight|yesterday|last night|this (?:morning|afternoon|evening|week)|recently|lately)/

export function isMeaningful(tokens: Token[]): boolean {
  return without(tokens, ...GLUE, 'unknown').length > 0
}

/** Unknown words ahead of a question are a greeting. After it they may narrow it ("best post, Christmas season"). */
function isIdleFragment({ text, tokens }: Clause, earlier: Clause[], account: Account): boolean {
  const asked = earlier.filter(({ kind }) => kind !== 'statement').flatMap(clause => clause.tokens)
  if (
    has(asked, 'post', 'format', 'metric', 'growth') &&
    !has(asked, 'price') &&
    (has(tokens, 'edge') ||
      (!COURTESY.test(text) && allOf(tokens, 'unknown').some(({ text: word }) => isEnglish(word))))
  )
    return false
  const unknown = allOf(tokens, 'unknown')
  const isLinked =
    /^(?:and |but )?(?:in|on|at|from|with|about|during|among|of|by)\b/.test(text) ||
    has(tokens, 'only', 'one', 'those', 'again', 'mention', 'with')
  return (
    unknown.length > 0 &&
    !isMeaningful(without(tokens, 'sponsor', 'edge', 'doing', 'is')) &&
    !isLinked &&
    !(unknown.length < 3 && !COURTESY.test(text) && unknown.some(({ text: word }) => isTopic(word, account)))
  )
}

/** "I only mean reels" is part of the question, so it must be understood in full. */
function restricts({ kind, text, tokens }: Clause, question: Token[]): boolean {
  const isSettled =
    has(tokens, 'metric') && has(question, 'metric') && !has(tokens, ...CONDITIONS, 'post', 'one', 'again')
  return kind === 'statement' && RESTRICTS.test(text) && has(tokens, ...DETAILS, 'post', 'one', 'not') && !isSettled
}

/** "I want it by month" and "they want three" say what the answer must be, however the question was put. */
function reshapes({ text, tokens }: Clause, question: Token[]): boolean {
  const added = tokens.filter(token => !has(question, token.type))
  if (/^(?:it|that) (?:is|was) the one\b/.test(text)) return has(added, 'term', 'unknown')
  if (!/\b(?:want|need)s?\b/.test(text)) return false
  if (has(question, 'price') && /\b(?:usage|exclusiv\w+|rights)\b/.test(text)) return true
  const setsPeriod =
    /\b(?:it|this|that) for\b/.test(text) && allOf(added, 'period').some(token => !PASSING_TIME.test(token.text))
  const setsNumber = allOf(tokens, 'number').some(({ value }) => value !== 1) && !has(tokens, 'currency')
  return !has(tokens, 'unknown') && (has(added, 'unit', 'per') || setsPeriod || setsNumber)
}

/** The details of a statement that the question needs: none, some to borrow, or null when there is no telling. */
function neededDetails(clause: Clause, question: Token[]): Token[] | null {
  const { tokens } = clause
  if (reshapes(clause, question)) return null
  if (/\b(?:want|need)s?\b/.test(clause.text) && shapeOf(without(tokens, ...GLUE)) === 'percent ')
    return allOf(tokens, 'percent')
  const isAboutPosts = has(tokens, 'post', 'posted', 'format', 'metric', 'followers', 'term')
  const isPassing = (token: Token): boolean =>
    !isAboutPosts &&
    ((isAnyOf(token, ['weekdays', 'hours', 'position']) && allOf(tokens, token.type).length === 1 && !token.isPlural) ||
      PASSING_TIME.test(token.text))
  const details = allOf(tokens, ...DETAILS).filter(
    token => !has(question, token.type) && !isPassing(token) && !(token.type === 'statistic' && token.isQuality),
  )
  if (has(question, 'price'))
    return has(question, 'format', 'story', 'post')
      ? allOf(details, 'currency')
      : allOf(
          tokens.filter(
            (token, index) =>
              token.type !== 'number' || !has(tokens.slice(Math.max(0, index - 1), index + 2), 'currency'),
          ),
          'format',
          'story',
          'post',
          'currency',
          'number',
          'unsure',
        )
  const isAboutAccount =
    has(question, 'followers', 'following', 'audience', 'should', ...TRAITS) ||
    firstOf(question, 'metric')?.metric === 'engagementRate' ||
    /order unit to posted /.test(shapeOf(question))
  if (isAboutAccount && !has(question, 'those', 'growth') && (has(question, 'mine') || !has(question, 'that')))
    return []
  if (QUALIFIES.test(clause.text) && has(tokens, 'unknown', 'unsure')) return null
  if (has(question, 'position') && has(question, 'post', 'format') && !has(question, 'those')) return []
  const relevant = has(question, 'growth')
    ? allOf(details, 'period')
    : details.filter(token => !(has(question, 'ever') && token.type === 'period') && !PASSING_TIME.test(token.text))
  // In "I posted a puppy reel, how did it do?" the words that pick the post are the unknown ones.
  const isVague =
    /unknown (?:post|format) |(?:post|format) (?:with|mention) (?:mine )?unknown /.test(shapeOf(tokens)) ||
    (has(question, 'that') && !has(question, 'post', 'format', 'with') && !has(tokens, 'position'))
  if (isVague && has(question, 'that', 'those', 'one') && !has(question, 'post', 'format')) return null
  if (relevant.length === 0) return []
  const setsPeriod =
    relevant.every(({ type }) => type === 'period') &&
    !has(tokens, 'not') &&
    (!has(tokens, 'unknown') || has(tokens, 'posted')) &&
    !question.some(({ text }) => text === 'do')
  const pointsBack =
    setsPeriod ||
    has(question, 'one', 'those', 'that', 'each') ||
    !has(question, 'post', 'format', 'posted', 'mine', 'followers')
  return pointsBack &&
    !isVague &&
    !has(tokens, 'unsure') &&
    !/not (?:\w+ )?(?:format|term|period|weekdays|metric) /.test(shapeOf(tokens))
    ? allOf(tokens, 'post', 'by', 'versus', 'comparative', 'or', ...relevant.map(({ type }) => type))
    : null
}

/** The clauses that make up the question. A statement that may or may not bear on it is kept, and marked unsure. */
export function dropAsides(clauses: Clause[], account: Account): Clause[] {
  const core = clauses.filter(
    (clause, index) =>
      clause.kind !== 'statement' &&
      !(clause.kind === 'fragment' && isIdleFragment(clause, clauses.slice(0, index), account)),
  )
  const question = core.flatMap(({ tokens }) => tokens)
  if (!isMeaningful(question) && !core.some(({ kind, tokens }) => kind === 'request' && has(tokens, 'unknown')))
    return clauses.filter(
      clause =>
        clause.kind !== 'statement' ||
        isMeaningful(clause.tokens) ||
        clauses.every(({ tokens }) => !isMeaningful(tokens)),
    )
  return clauses.flatMap(clause => {
    if (core.includes(clause) || restricts(clause, question)) return [clause]
    const details = clause.kind === 'statement' ? neededDetails(clause, question) : []
    return details?.length === 0
      ? []
      : [
          {
            kind: 'fragment' as const,
            text: '',
            skipped: [],
            tokens: details ?? [{ type: 'unsure' as const, text: clause.text }],
          },
        ]
  })
}
