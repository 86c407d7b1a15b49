import type { Result } from '@iaa/contracts'
import { isEqual, uniqWith } from 'es-toolkit'

import type { Account } from '../account.ts'
import { answerQueries, answerQuery } from '../answers/answer-query.ts'
import { starterQuestions } from '../answers/suggestions.ts'
import { CURRENCY_REFUSAL } from '../formulas/price.ts'
import { staleNotice, withNotice } from '../present/staleness.ts'
import type { Query } from '../query/schema.ts'
import { selectPosts } from '../query/select.ts'
import type { QuestionContext, Situation } from './context.ts'
import { subjectOf } from './context.ts'
import { ADVICE, NO_QUESTION, SMALL_TALK, WANTS_HELP, WRITING } from './intents.ts'
import type { Clause } from './language/clauses.ts'
import { LONGEST_QUESTION, readClauses } from './language/clauses.ts'
import type { Token } from './language/tokens.ts'
import { allOf, firstOf, GLUE, has, shapeOf, without } from './language/tokens.ts'
import { dropAsides, isMeaningful } from './meaning/asides.ts'
import { guessQueries, interpret } from './meaning/interpret.ts'
import { isPlainQuestion } from './plain.ts'
import type { Missing } from './unavailable.ts'
import { findMissing, RECENT_RESPONSE } from './unavailable.ts'

export type ParsedQuestion = {
  queries: Query[]
  context: QuestionContext | null
  /** Code may answer even when a model is attached: a self-contained question for one figure or one ranking. */
  isPlain: boolean
} &
  /** `result` is the whole reply. For advice it holds the computed findings, which a model can improve on. */
  (
    | { kind: 'answer' | 'unavailable' | 'smallTalk' | 'advice'; result: Result }
    /** A model must reply; `queries` fetch what the text mentions. */
    | { kind: 'handOver'; result: null }
  )

const MOST_QUESTIONS = 4

/** "How is my reel doing?" only leads up to a sharper question that follows it. */
function isOpening({ ask, metrics, groupBy, compare, segments }: Query): boolean {
  return (
    ask === 'summary' ||
    ask === 'trend' ||
    (['list', 'mean', 'audience'].includes(ask) && !metrics && !groupBy && !compare && !segments)
  )
}

function tokensOf(clauses: Clause[]): Token[] {
  return clauses.flatMap(({ tokens }) => tokens)
}

function contextAfter(query: Query, result: Result, tokens: Token[]): QuestionContext {
  const cards =
    query.ask === 'rank' || query.ask === 'list' ? result.blocks.findLast(block => block.type === 'posts') : undefined
  return { query, postIds: cards?.posts.map(({ id }) => id) ?? [], unitDays: firstOf(tokens, 'period')?.value }
}

/** One message can hold several questions. A request that only says "and how many?" belongs to the one before it. */
function splitQuestions(clauses: Clause[]): Token[][] {
  const questions: Token[][] = [[]]
  let hasRequest = false
  for (const { kind, tokens } of clauses) {
    const asksAnew =
      kind === 'request' &&
      without(
        tokens,
        ...GLUE,
        'many',
        'when',
        'posted',
        'doing',
        'percent',
        'comparative',
        ...(has(questions.at(-1)!, 'growth') && !has(tokens, 'verb') ? ['followers' as const] : []),
      ).length > 0
    const isAboutWinner = has(questions.at(-1)!, 'order', 'position') && has(tokens, 'that')
    // "How many likes and how many comments did it get?" has one verb for both.
    const sharesVerb = has(tokens, 'many') && has(questions.at(-1)!, 'many') && !has(questions.at(-1)!, 'verb', 'mine')
    if (
      asksAnew &&
      hasRequest &&
      !isAboutWinner &&
      !sharesVerb &&
      has(tokens, 'wh', 'many', 'often', 'verb', 'when', 'unit')
    )
      questions.push([])
    questions.at(-1)!.push(...tokens)
    hasRequest ||= asksAnew
  }
  return questions
}

/** Reads each question as a follow-up to the one before. Null unless all are understood. */
function readAll(questions: Token[][], situation: Situation): Query[] | null {
  const { account, now } = situation
  let { previous } = situation
  let queries: Query[] = []
  for (const [index, tokens] of questions.entries()) {
    const read = interpret(tokens, { ...situation, previous })
    if (!read) return null
    const dropsConditions = queries.some(
      query =>
        isOpening(query) &&
        Object.keys(query.filter ?? {}).some(
          key => !read[0]!.filter?.postIds && !JSON.stringify(read[0]).includes(`"${key}"`),
        ),
    )
    if (dropsConditions) return interpret(questions.flat(), situation)
    const replacesLast = read[0]!.compare && has(tokens, 'that', 'those')
    queries = [...queries.filter(query => !isOpening(query)).slice(0, replacesLast ? -1 : undefined), ...read]
    if (index < questions.length - 1)
      previous = contextAfter(read.at(-1)!, answerQuery(account, read.at(-1)!, now), tokens)
  }
  return uniqWith(queries, isEqual)
}

/** "My follower count and engagement rate" and "best reel and best photo" are two questions with no second question word. */
function readListed(tokens: Token[], situation: Situation): Query[] | null {
  const at = tokens.findIndex(token => token.type === 'and')
  const parts = [tokens.slice(0, at), tokens.slice(at + 1)]
  if (at < 1 || has(tokens, 'period', 'not') || !parts.every(isMeaningful)) return null
  const [first, second] = parts.map(part => interpret(part, { ...situation, previous: null }))
  const asks = [first, second].map(queries => queries?.[0]!.ask)
  const isApart =
    asks[0] !== asks[1] &&
    !asks.includes('list') &&
    asks.some(ask => ['followers', 'following', 'engagementRate', 'audience'].includes(ask!))
  const [firstShape, secondShape] = parts.map(part => shapeOf(without(part, ...GLUE)))
  return first && second && (isApart || (asks[0] === 'rank' && firstShape === secondShape))
    ? [...first, ...second]
    : null
}

function sayMissing(
  { reason, nearest }: Missing,
  tokens: Token[],
  { account, now, previous }: Situation,
): ParsedQuestion {
  const period = firstOf(tokens, 'period')?.filter
  const isAverage = has(tokens, 'statistic') && firstOf(tokens, 'statistic')!.statistic !== 'total'
  const inPeriod =
    period && (nearest.ask === 'growth' || (nearest.ask === 'mean' && selectPosts(account, period, now).length > 0))
  const closest: Query = inPeriod
    ? {
        ...nearest,
        ask: nearest.ask === 'mean' && !isAverage ? 'total' : nearest.ask,
        filter: { formats: nearest.filter?.formats, ...period },
      }
    : nearest
  const queries = [closest, RECENT_RESPONSE, { ask: 'followers' as const }]
  const answers = queries.values().map(query => answerQuery(account, query, now))
  const near = answers.find(answer => !answer.isUnavailable)!
  const lead = { type: 'text' as const, text: `That is not available. ${reason}. The nearest thing I have:` }
  return {
    kind: 'unavailable',
    queries: [],
    isPlain: false,
    context: subjectOf(previous),
    result: { ...near, blocks: [lead, ...near.blocks], isUnavailable: true },
  }
}

function sayOnly(
  kind: 'smallTalk' | 'unavailable',
  text: string,
  { account, now, previous }: Situation,
): ParsedQuestion {
  const result: Result = {
    blocks: [{ type: 'text', text }],
    evidence: [],
    answeredBy: 'analyst',
    followUps: starterQuestions(account, now, 3),
    ...(kind === 'unavailable' && { isUnavailable: true }),
  }
  return { kind, queries: [], context: previous, result, isPlain: false }
}

/** Answers a message from the account's data if all of it is understood, and otherwise says what a model will need. */
export function readQuestion(
  text: string,
  previous: QuestionContext | null,
  account: Account,
  now: number,
): ParsedQuestion {
  const situation = { account, now, previous }
  const everyClause = readClauses(text.slice(0, LONGEST_QUESTION), account, now)
  // After a reply that no query describes, a follow-up must not fall back on an older one.
  const handOver = (): ParsedQuestion => ({
    kind: 'handOver',
    queries: guessQueries(tokensOf(everyClause), situation),
    result: null,
    isPlain: false,
    context: subjectOf(previous, !has(tokensOf(everyClause), 'post', 'format')),
  })
  const wording = (clauses: Clause[]): string =>
    clauses
      .map(clause => clause.text)
      .filter(Boolean)
      .join(' ')
  const chat = SMALL_TALK.find(([pattern]) => pattern.test(wording(everyClause)))
  if (chat) return sayOnly('smallTalk', chat[1], situation)

  const isAsking = everyClause.some(({ kind, tokens }) => kind === 'request' && isMeaningful(tokens))
  if (
    text.length > LONGEST_QUESTION ||
    everyClause.some(
      clause =>
        !(isAsking && clause.kind === 'statement') && (WRITING.test(clause.text) || NO_QUESTION.test(clause.text)),
    )
  )
    return handOver()
  const clauses = dropAsides(everyClause, account)
  const tokens = tokensOf(clauses)
  if (clauses.some(clause => ADVICE.test(clause.text))) {
    if (has(tokens, 'position', 'term') || /order (?:metric )?(?:post|format|one) /.test(shapeOf(tokens)))
      return handOver()
    const query: Query = { ask: 'findings' }
    return { kind: 'advice', queries: [query], result: answerQuery(account, query, now), context: null, isPlain: false }
  }
  if (
    has(tokens, 'currency') &&
    allOf(tokens, 'currency').every(({ code }) => code === 'other') &&
    (has(tokens, 'price') || shapeOf(tokens).startsWith('many ') || previous?.query.ask === 'price')
  )
    return sayOnly('unavailable', `A price in that currency is not available. ${CURRENCY_REFUSAL}`, situation)

  const isPricing =
    (has(tokens, 'price', 'currency') || previous?.query.ask === 'price') && !has(tokens, 'metric', 'unknown')
  const asksAboutStories =
    has(tokens, 'story') &&
    !isPricing &&
    !/\b(?:charg|quote|fee\b|price|ask for|for (?:an?|one) story$)/.test(wording(clauses))
  const missing = findMissing(
    wording(clauses)
      .replaceAll(`@${account.profile.username.toLowerCase()}`, 'me')
      .replaceAll(/\bstor(?:y|ies)\b/g, word => (asksAboutStories ? word : '')),
  )
  if (missing)
    return clauses.some(clause => WANTS_HELP.test(clause.text)) ? handOver() : sayMissing(missing, tokens, situation)

  const questions = splitQuestions(clauses)
  const { currency } = subjectOf(previous) ?? {}
  const [first, ...others] = (
    (questions.length <= MOST_QUESTIONS ? readAll(questions, situation) : null) ??
    readListed(tokens, situation) ??
    []
  ).map(query => (query.ask === 'price' && currency ? { currency, ...query } : query))
  // "I love reels" asks for nothing.
  if (!first || (first.ask === 'list' && !first.metrics && clauses.every(({ kind }) => kind === 'statement')))
    return handOver()
  const queries: [Query, ...Query[]] = [first, ...others]
  const result = withNotice(answerQueries(account, queries, now), staleNotice(account, now, queries))
  return {
    kind: result.isUnavailable ? 'unavailable' : 'answer',
    queries,
    result,
    context: { ...contextAfter(others.at(-1) ?? first, result, tokens), currency: first.currency ?? currency },
    isPlain:
      !result.isUnavailable &&
      isPlainQuestion(text, everyClause, [first, ...others]) &&
      isEqual(interpret(tokens, { ...situation, previous: null }), [first]),
  }
}
