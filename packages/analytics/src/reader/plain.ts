import type { Query } from '../query/schema.ts'
import type { Clause } from './language/clauses.ts'
import { has } from './language/tokens.ts'

/** The only words that a plain question may hold besides those that its query accounts for. */
const EMPTY_WORDS = new Set(
  `a an the in on at for from all there me you can could please show tell give list right now so far current currently
  received receive day days`.split(/\s+/),
)

const SINGLE_FIGURES: Query['ask'][] = [
  'count',
  'share',
  'total',
  'mean',
  'median',
  'frequency',
  'followers',
  'following',
  'growth',
  'engagementRate',
]

function isOneFigureOrRanking({ ask, metrics = [], compare, groupBy, order, segments, filter }: Query): boolean {
  if (compare || (metrics.length > 1 && ask !== 'ratio')) return false
  if (groupBy) return order !== undefined
  if (ask === 'audience') return segments?.length === 1
  if (ask === 'list') return metrics.length === 1 && (filter?.last ?? filter?.first) === 1
  return ask === 'rank' || ask === 'ratio' || SINGLE_FIGURES.includes(ask)
}

/** Whether a model could add nothing: one whole question about the account, with no feeling, judgement or loose end. */
export function isPlainQuestion(text: string, [clause, ...more]: Clause[], [query, ...others]: Query[]): boolean {
  if (!clause || !query || more.length > 0 || others.length > 0) return false
  const { kind, tokens, skipped } = clause
  return (
    kind !== 'statement' &&
    !/[!\p{Extended_Pictographic}]/u.test(text) &&
    skipped.every(word => EMPTY_WORDS.has(word)) &&
    // In a thread, "how many reels?" may lean on what came before.
    (has(tokens, 'mine', 'followers') || (has(tokens, 'order') && has(tokens, 'post', 'format'))) &&
    has(tokens, 'post', 'posted', 'format', 'metric', 'followers', 'following', 'audience', 'unit') &&
    !has(tokens.slice(0, 1), 'and') &&
    // Whether a caption is about something is a judgement, and so is how a post is doing.
    !has(tokens, 'unknown', 'should', 'doing', 'trend', 'term', 'that', 'those', 'one', 'again', 'only') &&
    // "Am I growing?" and "is my rate 3%?" ask for a verdict.
    !has(tokens.slice(0, 1), 'verb') &&
    isOneFigureOrRanking(query)
  )
}
