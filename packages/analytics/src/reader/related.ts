import type { Result } from '@iaa/contracts'

import type { Account } from '../account.ts'
import { answerQuery } from '../answers/answer-query.ts'
import { staleNotice, withNotice } from '../present/staleness.ts'
import { refusalOf } from '../query/refusals.ts'
import type { Query } from '../query/schema.ts'
import { selectPosts } from '../query/select.ts'
import type { QuestionContext, Situation } from './context.ts'
import { LONGEST_QUESTION, readClauses } from './language/clauses.ts'
import type { Token } from './language/tokens.ts'
import { allOf, firstOf, has, TRAITS } from './language/tokens.ts'
import { toFilter } from './meaning/conditions.ts'
import { readQueries } from './meaning/questions.ts'

const WANTS_ADVICE = /\b(?:tips|advice|ideas|improve|do better|work(?:s|ing)|doing (?:wrong|right)|stands? out)\b/

/** Queries for what a text touches on, the closest first. They ignore the rest of it, so none is an answer. */
function candidatesFor(tokens: Token[], wording: string, { account, now, previous }: Situation): (Query | false)[] {
  const metrics = allOf(tokens, 'metric')
    .slice(0, 1)
    .map(({ metric }) => metric!)
  const formats = toFilter(allOf(tokens, 'format')) ?? {}
  const picked = toFilter(allOf(tokens, 'format', 'term', 'position')) ?? {}
  const currency = firstOf(tokens, 'currency')?.code ?? previous?.currency
  const wantsAdvice = WANTS_ADVICE.test(wording) || (has(tokens, 'should') && has(tokens, 'post', 'posted', 'format'))
  return [
    has(tokens, 'sponsor', 'price') &&
      has(tokens, 'price', 'currency') &&
      has(tokens, 'sponsor', 'post', 'format', 'story') &&
      currency !== 'other' && { ask: 'price', currency },
    has(tokens, 'that', 'those') &&
      !has(tokens, 'post', 'format', 'mine') &&
      Boolean(previous?.postIds.length) && { ask: 'list', filter: { postIds: previous!.postIds } },
    has(tokens, 'term', 'position') &&
      has(tokens, 'post', 'format') &&
      selectPosts(account, picked, now).length > 0 && { ask: picked.mentions ? 'rank' : 'list', filter: picked },
    has(tokens, 'order') && has(tokens, 'post', 'format') && !wantsAdvice
      ? { ask: 'rank', metrics, filter: formats, order: firstOf(tokens, 'order')!.order }
      : metrics.length > 0 && !has(tokens, 'many') && { ask: 'trend', metrics, filter: formats },
    has(tokens, 'sponsor') && has(tokens, 'comparative', 'doing') && { ask: 'lift', groupBy: 'sponsored' },
    has(tokens, 'often') && { ask: 'frequency', filter: { period: { lastDays: 90 } } },
    has(tokens, 'when') && has(tokens, 'post', 'posted') && { ask: 'bestTimes' },
    (wantsAdvice || (has(tokens, 'growth') && !has(tokens, 'followers'))) && { ask: 'findings' },
    has(tokens, 'followers', 'audience') && {
      ask: has(tokens, 'audience', 'percent', ...TRAITS) ? 'audience' : 'growth',
    },
  ]
}

/** What code can compute that bears on an open message, to be shown as related and not as its answer. */
export function relatedFigures(
  account: Account,
  text: string,
  previous: QuestionContext | null,
  now: number,
): Result | null {
  const clauses = readClauses(text.slice(0, LONGEST_QUESTION), account, now)
  const tokens = clauses.flatMap(clause => clause.tokens)
  const wording = clauses.map(clause => clause.text).join(' ')
  if (account.posts.length === 0) return null
  const situation = { account, now, previous }
  const inQuestion =
    readQueries(
      clauses.filter(({ kind }) => kind === 'request'),
      situation,
    ) ?? []
  return (
    [...inQuestion, ...candidatesFor(tokens, wording, situation)]
      .filter((query): query is Query => query !== false && !refusalOf(query))
      .values()
      .map(query => withNotice(answerQuery(account, query, now), staleNotice(account, now, [query])))
      .find(result => !result.isUnavailable) ?? null
  )
}
