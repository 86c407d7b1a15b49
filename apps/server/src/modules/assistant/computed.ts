import type { Query } from '@iaa/analytics'
import { note, readQuestion } from '@iaa/analytics'
import type { Result, Scope } from '@iaa/contracts'
import { SCOPE_WORDS } from '@iaa/contracts'
import { uniqBy } from 'es-toolkit'

import type { AccountAtTime } from './scoped-account.ts'
import { ScopedAccount } from './scoped-account.ts'

const MOST_SENTENCES = 40
const MOST_QUESTIONS = 4
/** Where a request for data meets a request for words, as in "Show my best post, and say why". */
const JOINT = /, and |,? based on /i

/** What stands for each scope. */
const OVERVIEW: Record<Scope, Query[]> = {
  profile: [{ ask: 'profile' }],
  posts: [
    { ask: 'list', filter: { last: 3 } },
    { ask: 'median', groupBy: 'format', among: { last: 30 } },
  ],
  insights: [
    { ask: 'growth', filter: { period: { lastDays: 30 } } },
    { ask: 'mean', metrics: ['reach', 'saves'], filter: { period: { lastDays: 30 } } },
  ],
  demographics: [{ ask: 'audience' }],
}

function readAll(scoped: ScopedAccount, queries: Query[]): Result[] {
  return queries.flatMap(query => scoped.read(query) ?? [])
}

export function joinResults(results: Pick<Result, 'blocks' | 'evidence'>[]): Result {
  const [blocks, evidence] = [results.flatMap(result => result.blocks), results.flatMap(result => result.evidence)]
  return {
    blocks: uniqBy(blocks, block => JSON.stringify(block)),
    evidence: uniqBy(evidence, step => step.label + step.detail),
    answeredBy: 'analyst',
  }
}

/** For when there is no model: the answers to the instructions' plain questions, or else an overview of the scopes. */
export function figuresForInstructions(at: AccountAtTime, scopes: Scope[], instructions: string): Result {
  const scoped = new ScopedAccount(at, scopes)
  function queriesIn(text: string): Query[] {
    return readQuestion(text, null, scoped.account, at.now).queries
  }
  const questions = instructions.split(/(?<=[.?!])\s+|\n+/, MOST_SENTENCES).flatMap(sentence => {
    const whole = queriesIn(sentence)
    return whole.length > 0 ? whole : sentence.split(JOINT, MOST_QUESTIONS).flatMap(queriesIn)
  })
  const answers = readAll(scoped, questions.slice(0, MOST_QUESTIONS))
  return joinResults(answers.length > 0 ? answers : scopes.flatMap(scope => readAll(scoped, OVERVIEW[scope])))
}

/** A sample of what each scope opens, read the way that a run would read it. */
export function previewScopes(at: AccountAtTime, scopes: Scope[]): Result {
  const scoped = new ScopedAccount(at, scopes)
  const nothing = note('This tool sees nothing of your account, only what you type into it.')
  if (scoped.scopes.length === 0) return joinResults([{ blocks: [nothing], evidence: [] }])
  return joinResults(
    scoped.scopes.flatMap(scope => [
      { blocks: [{ type: 'heading', text: SCOPE_WORDS[scope].name }], evidence: [] },
      ...readAll(scoped, OVERVIEW[scope]),
    ]),
  )
}
