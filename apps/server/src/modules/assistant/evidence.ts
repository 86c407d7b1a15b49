import type { Account, Query, QuestionContext } from '@iaa/analytics'
import { HOUR_MS, note, readQuestion } from '@iaa/analytics'
import type { Block, Result, Scope } from '@iaa/contracts'
import { postMetricSchema } from '@iaa/contracts'
import { uniqBy } from 'es-toolkit'

import { measuresNamedIn } from './figure-check/claims.ts'
import { bestPostsFor, questionsIn } from './instructions.ts'
import type { Moment } from './lens.ts'
import { Lens } from './lens.ts'

const MOST_QUERIES_AHEAD = 4

/** What a model is always told. Every part has a fixed size, so the prompt does not grow with the account. */
const BRIEF: { query: Query; keeps: Block['type'][] }[] = [
  { query: { ask: 'profile' }, keeps: ['text', 'draft'] },
  { query: { ask: 'engagementRate' }, keeps: ['text'] },
  { query: { ask: 'growth', filter: { period: { lastDays: 30 } } }, keeps: ['text'] },
  { query: { ask: 'frequency', filter: { period: { lastDays: 90 } } }, keeps: ['text'] },
  { query: { ask: 'audience' }, keeps: ['text'] },
  { query: { ask: 'list', filter: { last: 1 } }, keeps: ['text', 'posts'] },
  { query: { ask: 'rank', limit: 3, among: { last: 30 } }, keeps: ['text', 'posts'] },
  { query: { ask: 'findings', limit: 3 }, keeps: ['list'] },
]

/** What stands for each scope when the instructions name nothing in particular. */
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

const SCOPE_NAMES: Record<Scope, string> = {
  profile: 'Profile',
  posts: 'Posts',
  insights: 'Insights',
  demographics: 'Demographics',
}

function readBriefPart(lens: Lens, { query, keeps }: (typeof BRIEF)[number]): Block[] {
  const result = lens.read(query)
  const blocks = result && !result.isUnavailable ? result.blocks.filter(block => keeps.includes(block.type)) : []
  // Ties can lengthen a ranking.
  return blocks.map(block => (block.type === 'posts' ? { ...block, posts: block.posts.slice(0, query.limit) } : block))
}

// An account object is replaced at each sync, which drops its briefs with it.
const briefs = new WeakMap<Account, Map<string, Block[]>>()

/** Kept for an hour, which spares the work and keeps the prompt's opening the same for the model server's cache. */
export function briefOf(account: Account, lens: Lens): Block[] {
  const kept = briefs.get(account) ?? briefs.set(account, new Map()).get(account)!
  const key = `${Math.floor(lens.now / HOUR_MS)} ${lens.scopes}`
  return (
    kept.get(key) ??
    kept
      .set(
        key,
        BRIEF.flatMap(part => readBriefPart(lens, part)),
      )
      .get(key)!
  )
}

export function readAll(lens: Lens, queries: Query[]): Result[] {
  return uniqBy(queries, query => JSON.stringify(query)).flatMap(query => lens.read(query) ?? [])
}

/** For measures that a text names and the question reader passed over, as it does in languages other than English. */
function queriesForMeasures(text: string, read: Query[]): Query[] {
  const named = measuresNamedIn(text)
  const metrics = postMetricSchema.options.filter(
    metric => named.includes(metric) && !read.some(query => (query.metrics ?? ['engagement']).includes(metric)),
  )
  if (metrics.length === 0)
    return read.length === 0 && named.includes('posts') ? [{ ask: 'count', groupBy: 'format' }] : []
  return metrics.flatMap((metric): Query[] => [
    { ask: 'rank', metrics: [metric] },
    { ask: 'mean', metrics: [metric], groupBy: 'format' },
  ])
}

/** Answers for what a chat message mentions, so that the model seldom needs to ask. */
export function fetchAhead(lens: Lens, text: string, previous: QuestionContext | null = null): Result[] {
  const { queries } = readQuestion(text, previous, lens.account, lens.now)
  return readAll(lens, [...queries, ...queriesForMeasures(text, queries)]).slice(0, MOST_QUERIES_AHEAD)
}

export function joinResults(results: Pick<Result, 'blocks' | 'evidence'>[]): Result {
  return {
    blocks: uniqBy(
      results.flatMap(result => result.blocks),
      block => JSON.stringify(block),
    ),
    evidence: uniqBy(
      results.flatMap(result => result.evidence),
      step => step.label + step.detail,
    ),
    answeredBy: 'analyst',
  }
}

/** The computed answers to what instructions ask; failing that, an overview of the scopes. It needs no model. */
export function gatherEvidence(moment: Moment, scopes: Scope[], instructions: string): Result {
  const lens = new Lens(moment, scopes)
  const asked = readAll(lens, questionsIn(lens, instructions))
  return joinResults(
    asked.length > 0
      ? asked
      : readAll(lens, [...lens.scopes.flatMap(scope => OVERVIEW[scope]), bestPostsFor(lens, instructions)]),
  )
}

/** A sample of what each scope opens, read the way that a run would read it. */
export function previewScopes(moment: Moment, scopes: Scope[]): Result {
  const lens = new Lens(moment, scopes)
  if (lens.scopes.length === 0)
    return joinResults([
      { blocks: [note('This tool sees nothing of your account, only what you type into it.')], evidence: [] },
    ])
  return joinResults(
    lens.scopes.flatMap(scope => [
      { blocks: [{ type: 'heading', text: SCOPE_NAMES[scope] }], evidence: [] },
      ...readAll(lens, OVERVIEW[scope]),
    ]),
  )
}
