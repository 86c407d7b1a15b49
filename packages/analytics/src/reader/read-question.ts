import type { Result } from '@iaa/contracts'
import { isEqual } from 'es-toolkit'

import type { Account } from '../account.ts'
import { answerQueries } from '../answers/answer-query.ts'
import { starterQuestions } from '../answers/suggestions.ts'
import { say } from '../present/say.ts'
import { staleNotice, withNotice } from '../present/staleness.ts'
import type { Query } from '../query/schema.ts'
import type { QuestionContext, Situation } from './context.ts'
import { contextAfter, subjectOf } from './context.ts'
import { LONGEST_QUESTION, readClauses } from './language/clauses.ts'
import { has } from './language/tokens.ts'
import { dropTalk, readQueries } from './meaning/questions.ts'
import { isPlainQuestion } from './plain.ts'
import { SMALL_TALK } from './small-talk.ts'
import { whyUnavailable } from './unavailable.ts'

export interface ParsedQuestion {
  /** The whole reply, or null when the reader abstains. */
  result: Result | null
  /** Those behind the reply. */
  queries: Query[]
  /** For the next question in the thread. */
  context: QuestionContext | null
  /** Code may answer even when a model is attached: a self-contained question for one figure or one ranking. */
  isPlain: boolean
}

function sayOnly(text: string, { account, now, previous }: Situation, more?: Partial<Result>): ParsedQuestion {
  const followUps = starterQuestions(account, now, 3)
  const result: Result = { blocks: [say`${text}`], evidence: [], answeredBy: 'analyst', followUps, ...more }
  return { result, queries: [], context: previous, isPlain: false }
}

/** Answers a message from the account's data if all of it is understood, and otherwise abstains. */
export function readQuestion(
  text: string,
  previous: QuestionContext | null,
  account: Account,
  now: number,
): ParsedQuestion {
  const situation = { account, now, previous }
  const clauses = text.length > LONGEST_QUESTION ? [] : readClauses(text, account, now)
  const tokens = clauses.flatMap(clause => clause.tokens)
  const chat = SMALL_TALK.find(([pattern]) => pattern.test(clauses.map(clause => clause.text).join(' ')))
  if (chat) return sayOnly(chat[1], situation)

  const asked = dropTalk(clauses)
  const reason = asked[0] && whyUnavailable(asked[0], account.profile.username)
  if (reason) return sayOnly(`That is not available. ${reason}`, situation, { isUnavailable: true })

  const queries = readQueries(asked, situation)
  // A message about other posts ends what "it" meant, even though we cannot tell which they are.
  if (!queries)
    return { result: null, queries: [], context: subjectOf(previous, !has(tokens, 'post', 'format')), isPlain: false }

  const result = withNotice(answerQueries(account, queries, now), staleNotice(account, now, queries))
  const isPlain =
    !result.isUnavailable &&
    isPlainQuestion(text, clauses, queries) &&
    isEqual(readQueries(clauses, { ...situation, previous: null }), queries)
  return { result, queries, context: contextAfter(queries.at(-1)!, result, tokens, situation), isPlain }
}
