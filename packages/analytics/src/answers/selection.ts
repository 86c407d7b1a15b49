import type { Block, EvidenceStep, Figure, Result } from '@iaa/contracts'
import { isEmptyObject, upperFirst } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import { coverageStep, describeLeftOut, note } from '../present/evidence.ts'
import { figure, postCard } from '../present/figures.ts'
import { METRIC_WORDS, PARTIAL_METRICS } from '../present/metric-words.ts'
import { formatNumber } from '../present/numbers.ts'
import { say } from '../present/say.ts'
import { countOf } from '../present/words.ts'
import type { FilterWords } from '../query/describe.ts'
import { describeFilter, filterPhrase } from '../query/describe.ts'
import { measurePosts, rankPosts } from '../query/metrics.ts'
import type { Filter, Metric, Query } from '../query/schema.ts'
import { mergeFilters, selectPosts } from '../query/select.ts'

/** What every kind of answer is computed from. */
export interface Asked {
  account: Account
  query: Query
  now: number
}

export type Answer = Pick<Result, 'blocks' | 'evidence' | 'isUnavailable'>

export const ANSWER = { isAnswer: true } satisfies Partial<Figure>

export interface Selection {
  posts: Post[]
  /** The posts that the filter picked from. */
  pool: Post[]
  filter: Filter
  words: FilterWords
  /** " among your last 10 posts", or empty. */
  among: string
  /** "reels with #bread in December 2026" */
  phrase: string
}

export function selectFor({ account, query, now }: Asked, side?: Filter): Selection {
  const filter = mergeFilters(query.filter, side)
  const pool = selectPosts(account, query.among ?? {}, now)
  const among =
    query.among && !isEmptyObject(query.among) ? ` among your ${filterPhrase(query.among, account.timeZone, now)}` : ''
  return {
    posts: selectPosts(account, filter, now, pool),
    pool,
    filter,
    among,
    words: describeFilter(filter, account.timeZone, now),
    phrase: filterPhrase(filter, account.timeZone, now) + among,
  }
}

export function metricsOf(query: Query): [Metric, ...Metric[]] {
  const [first = 'engagement', ...others] = new Set(query.metrics)
  return [first, ...others]
}

export function postsBlock(account: Account, posts: Post[], metrics: Metric[] = []): Block {
  return { type: 'posts', posts: posts.map(post => postCard(post, account, metrics)) }
}

export function postCount({ posts, phrase }: Selection, more?: Partial<Figure>): Figure {
  return figure(phrase, 'posts', posts.length, more)
}

function describeSpan({ query }: Asked, { filter }: Selection): string {
  return [filter, query.among, ...(query.compare ?? [])].some(
    part => part?.period ?? part?.last ?? part?.first ?? part?.postIds,
  )
    ? ''
    : ', all time'
}

/** "Based on 5 reels in December 2026" */
function describeBasis({ posts, words, phrase }: Selection): string {
  if (posts.length === 0) return `Looked for ${phrase}`
  const isWhole = words.position !== '' && phrase.startsWith(words.position)
  return `Based on ${isWhole ? `your ${phrase}` : `${formatNumber(posts.length)} ${posts.length === 1 ? phrase.replace(words.nouns, words.noun) : phrase}`}`
}

interface Working {
  formula: string
  /** Posts left out for each metric that is unknown on some. */
  leftOut?: [Metric, number][]
}

/** Ends an answer about posts with the filter and period that it used, and its evidence. */
export function withWorking(
  asked: Asked,
  selection: Selection,
  blocks: (Block | false)[],
  { formula, leftOut = [] }: Working,
): Answer {
  const span = describeSpan(asked, selection)
  const omissions = leftOut.map(([metric, count]) => describeLeftOut(count, metric)).filter(Boolean)
  const sample = [`${countOf(selection.posts.length, 'post')}.`, ...omissions].join(' ')
  const evidence: EvidenceStep[] = [
    { label: 'Filter', detail: upperFirst(selection.phrase) + span },
    { label: 'Formula', detail: formula },
    { label: 'Sample', detail: sample },
    coverageStep(asked.account),
  ]
  const loading =
    !asked.account.hasWholeHistory && note('Older posts are still loading, so this may change.', 'caution')
  return {
    blocks: [...blocks, note([`${describeBasis(selection)}${span}.`, ...omissions].join(' ')), loading].filter(
      block => block !== false,
    ),
    evidence,
  }
}

export function noPostsAnswer(asked: Asked, selection: Selection): Answer {
  const { account, query } = asked
  const [metric] = metricsOf(query)
  if (PARTIAL_METRICS[metric] && measurePosts(account.posts, metric, account).length === 0)
    return unknownMetricAnswer(asked, selection, metric)
  const { nouns, conditions, period } = selection.words
  const isPastEnd = selection.filter.skip || query.place
  const text = isPastEnd
    ? say`You don't have that many ${nouns}${conditions}${period}.`
    : say`You have no ${nouns}${conditions}${period}${selection.among}.`
  return withWorking(asked, selection, [{ ...text, figures: [postCount(selection, isPastEnd ? {} : ANSWER)] }], {
    formula: 'Posts that pass the filter',
  })
}

function whyUnknown(account: Account, metric: Metric): string {
  const partial = PARTIAL_METRICS[metric]
  if (partial) return account.whyMissing[partial.data] ?? `At best I have it for ${partial.posts}.`
  return ['reach', 'saves', 'shares', 'views'].includes(metric) && !account.hasInsightsPermission
    ? 'Reconnect Instagram and allow insights to see it.'
    : 'Instagram gives none.'
}

export function missingDataAnswer(what: string, reason: string): Answer {
  return { blocks: [say`Data on ${what} is not available. ${reason}`], evidence: [], isUnavailable: true }
}

/** For a metric that is unknown on every selected post. */
export function unknownMetricAnswer(asked: Asked, selection: Selection, metric: Metric): Answer {
  const { account } = asked
  const [best] = rankPosts(selection.posts, 'engagement', account)
  const nearest = best
    ? [
        say`The nearest thing I have is likes and comments${selection.posts.length > 1 && ', where this one leads'}:`,
        postsBlock(account, [best.post]),
      ]
    : []
  const lead = say`Data on ${METRIC_WORDS[metric].name} is not available for
    ${selection.filter.postIds?.length === 1 ? 'that post' : `your ${selection.phrase}`}. ${whyUnknown(account, metric)}`
  return {
    ...withWorking(asked, selection, [lead, ...nearest], { formula: 'An unknown value is never counted as zero' }),
    isUnavailable: true,
  }
}
