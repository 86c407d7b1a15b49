import type { Result } from '@iaa/contracts'
import { figuresOf } from '@iaa/contracts'
import { pick, range, uniq } from 'es-toolkit'

import type { Account } from '../account.ts'
import { formatSpan, spanAround } from '../calendar.ts'
import { DOLLAR_LIKE } from '../formulas/price.ts'
import { localTime } from '../local-time.ts'
import { formatMoney } from '../present/numbers.ts'
import { isCalendarUnit } from '../query/groups.ts'
import { spanPeriod } from '../query/periods.ts'
import type { Period, Query } from '../query/schema.ts'
import { MOST_POSTS_SHOWN } from '../query/schema.ts'
import type { Token } from './language/tokens.ts'
import { firstOf } from './language/tokens.ts'

/** What a follow-up needs to know about the thread. It is stored as JSON. */
export interface QuestionContext {
  query: Query
  /** The posts that the last reply named. */
  postIds: string[]
  /** The days in the unit that its period was counted in, so that "the last 4" can follow "the last 2 weeks". */
  unitDays?: number
  /** While the thread dwells on posts that a question picked: that question, and all that it named. */
  picked?: Pick<QuestionContext, 'query' | 'postIds'>
  /** The month, week or day that the last reply named as the leader. */
  winner?: Period
  /** The currency of the thread's last price. */
  currency?: string
}

export interface Situation {
  account: Account
  now: number
  previous: QuestionContext | null
}

const MOST_UNITS_BACK = 1000

function winnerOf({ groupBy }: Query, { blocks }: Result, { account, now }: Situation): Period | undefined {
  const [leader, other] = blocks.flatMap(figuresOf).filter(({ isAnswer }) => isAnswer)
  if (!isCalendarUnit(groupBy) || !leader || other) return undefined
  const today = localTime(now, account.timeZone).day
  const spans = range(MOST_UNITS_BACK)
    .values()
    .map(back => spanAround(today, groupBy, -back))
  const span = spans.find(candidate => formatSpan(candidate) === leader.label)
  return span && spanPeriod(span)
}

/** The context after the reader's own answer. */
export function contextAfter(query: Query, result: Result, tokens: Token[], situation: Situation): QuestionContext {
  const { previous } = situation
  const cards = ['rank', 'list', 'ratio'].includes(query.ask)
    ? result.blocks.findLast(block => block.type === 'posts')
    : undefined
  return {
    query,
    postIds: cards?.posts.map(({ id }) => id) ?? query.filter?.postIds ?? [],
    picked:
      query.filter?.postIds && query.ask !== 'rank' && previous
        ? (previous.picked ?? pick(previous, ['query', 'postIds']))
        : undefined,
    winner: winnerOf(query, result, situation),
    unitDays: firstOf(tokens, 'period')?.value,
    currency: query.currency ?? previous?.currency,
  }
}

function about(postIds: string[], currency: string | undefined): QuestionContext | null {
  if (postIds.length > 0) return { query: { ask: 'list', filter: { postIds } }, postIds, currency }
  return currency ? { query: { ask: 'price', currency }, postIds, currency } : null
}

/** What outlasts a reply that no query describes: the posts that "it" means, and the currency. */
export function subjectOf(context: QuestionContext | null, keepsPosts = true): QuestionContext | null {
  return context && about(keepsPosts ? context.postIds : [], context.currency ?? context.query.currency)
}

function currencyOf(display: string): string | undefined {
  return DOLLAR_LIKE.find(currency => display.startsWith(formatMoney(0, currency).slice(0, -1)))
}

/** The first cards are a result's subject, and any later ones are there for comparison. */
function postsNamedIn({ blocks }: Result): string[] {
  const cards = blocks.find(block => block.type === 'posts')?.posts.map(({ id }) => id)
  const linked = blocks.flatMap(block => (block.type === 'prose' ? figuresOf(block) : []))
  return uniq(cards ?? linked.flatMap(({ postId }) => postId ?? [])).slice(0, MOST_POSTS_SHOWN)
}

/** The context after a tool's result or a model's reply. One that names no post and no price changes no subject. */
export function contextOf(result: Result, previous: QuestionContext | null = null): QuestionContext | null {
  const price = result.blocks.flatMap(figuresOf).find(({ measure }) => measure === 'price')
  if (price) return about([], currencyOf(price.display))
  const postIds = postsNamedIn(result)
  return postIds.length > 0 ? about(postIds, subjectOf(previous)?.currency) : subjectOf(previous)
}
