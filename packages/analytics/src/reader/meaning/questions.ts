import { isEqual, uniqWith } from 'es-toolkit'

import { answerQuery } from '../../answers/answer-query.ts'
import type { Query } from '../../query/schema.ts'
import type { Situation } from '../context.ts'
import { contextAfter } from '../context.ts'
import type { Clause } from '../language/clauses.ts'
import type { Token } from '../language/tokens.ts'
import { CONDITIONS, GLUE, has, without } from '../language/tokens.ts'
import { interpret } from './interpret.ts'

const MOST_QUESTIONS = 4

/** Talk around a question is dropped only if it names nothing that a query could hold, and "it" cannot point at it. */
export function dropTalk(clauses: Clause[]): Clause[] {
  const core = clauses.filter(({ kind }) => kind !== 'statement')
  const question = core.flatMap(({ tokens }) => tokens)
  const isPointing = has(question, 'that', 'those', 'one') && !has(question, 'mine')
  const isAboutAccount = !has(question, 'post', 'posted', 'growth', 'order', 'many', 'statistic', ...CONDITIONS)
  return clauses.filter((clause, index) => {
    if (clause.kind !== 'statement' || isPointing) return true
    // The day of a call, mentioned first, has no bearing on a rate.
    const passing = isAboutAccount && index < clauses.indexOf(core[0]!) ? (['weekdays', 'hours'] as const) : []
    const rest = without(clause.tokens, ...GLUE, ...passing, 'unknown', 'sponsor')
    return rest.length > 0 || has(clause.tokens, 'only', 'one', 'mention')
  })
}

/** One message can hold several questions. A request that only says "and how many?" belongs to the one before it. */
function splitQuestions(clauses: Clause[]): Token[][] {
  const questions: Token[][] = [[]]
  let hasRequest = false
  for (const { kind, tokens } of clauses) {
    const current = questions.at(-1)!
    const asksAnew =
      kind === 'request' &&
      without(tokens, ...GLUE, 'many', 'when', 'posted', 'doing', 'percent', 'comparative').length > 0
    const continues =
      (has(current, 'order', 'position') && has(tokens, 'that')) ||
      // "How is my reel doing? How many views?" and "how many likes and how many saves did it get?"
      (has(tokens, 'many') && (has(current, 'doing') || (has(current, 'many') && !has(current, 'verb', 'mine'))))
    if (asksAnew && hasRequest && !continues && has(tokens, 'wh', 'many', 'often', 'verb', 'when', 'unit'))
      questions.push([])
    questions.at(-1)!.push(...tokens)
    hasRequest ||= asksAnew
  }
  return questions
}

/** Reads each question as a follow-up to the one before. */
function readInTurn([tokens, ...later]: Token[][], situation: Situation): Query[] | null {
  const queries = interpret(tokens!, situation)
  if (!queries || later.length === 0) return queries
  const last = queries.at(-1)!
  const previous = contextAfter(last, answerQuery(situation.account, last, situation.now), tokens!, situation)
  const rest = readInTurn(later, { ...situation, previous })
  return rest && uniqWith([...queries, ...rest], isEqual)
}

/** The queries that some clauses ask for, or null unless all of them are understood. */
export function readQueries(clauses: Clause[], situation: Situation): [Query, ...Query[]] | null {
  const questions = splitQuestions(clauses)
  if (questions.length > MOST_QUESTIONS) return null
  const queries = readInTurn(questions, situation)
  // A statement can say what to price, or narrow a question with "only". Whether any other bears on it is a guess.
  const hasStatement = clauses.some(({ kind, tokens }) => kind === 'statement' && !has(tokens, 'only', 'again'))
  return hasStatement && queries?.[0]!.ask !== 'price' ? null : (queries as [Query, ...Query[]] | null)
}
