import type { Result } from '@iaa/contracts'

import type { Account } from '../account.ts'
import type { Query } from '../query/schema.ts'

/** What a follow-up needs to know about the previous reply. Plain JSON. */
export interface QuestionContext {
  query: Query
  /** The posts that the reply named. */
  postIds: string[]
}

export type Reading = { queries: Query[], context: QuestionContext | null } & (
  /** `result` is the whole reply. For advice it holds the computed findings, which a model can improve on. */
  | { kind: 'answer' | 'unavailable' | 'smallTalk' | 'advice', result: Result }
  /** A model must reply; `queries` fetch what the text mentions. */
  | { kind: 'handOver', result: null }
)

export function readQuestion(_text: string, previous: QuestionContext | null, _account: Account, _now: number): Reading {
  return { kind: 'handOver', queries: [], result: null, context: previous }
}
