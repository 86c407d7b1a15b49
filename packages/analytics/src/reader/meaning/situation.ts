import type { Account } from '../../account.ts'
import type { Query } from '../../query/schema.ts'

/** What a follow-up needs to know about the previous reply. Plain JSON. */
export interface QuestionContext {
  query: Query
  /** The posts that the reply named. */
  postIds: string[]
  /** The days in the unit that its period was counted in, so that "the last 4" can follow "the last 2 weeks". */
  unitDays?: number
}

export interface Situation {
  account: Account
  now: number
  previous: QuestionContext | null
}
