import type { Result } from '@iaa/contracts'
import { figuresOf } from '@iaa/contracts'
import { uniq } from 'es-toolkit'

import type { Account } from '../account.ts'
import type { Currency } from '../formulas/price.ts'
import { CURRENCIES } from '../formulas/price.ts'
import { formatMoney } from '../present/numbers.ts'
import type { Query } from '../query/schema.ts'
import { MOST_POSTS_SHOWN } from '../query/schema.ts'

/** What a follow-up needs to know about the thread. It is stored as JSON. */
export interface QuestionContext {
  query: Query
  /** The posts that the last reply named. */
  postIds: string[]
  /** The days in the unit that its period was counted in, so that "the last 4" can follow "the last 2 weeks". */
  unitDays?: number
  /** The currency of the thread's last price. */
  currency?: Currency
}

export interface Situation {
  account: Account
  now: number
  previous: QuestionContext | null
}

function about(postIds: string[], currency: Currency | undefined): QuestionContext | null {
  if (postIds.length > 0) return { query: { ask: 'list', filter: { postIds } }, postIds, currency }
  return currency ? { query: { ask: 'price', currency }, postIds, currency } : null
}

/** What outlasts a reply that no query describes: the posts that "it" means, and the currency. */
export function subjectOf(context: QuestionContext | null, keepsPosts = true): QuestionContext | null {
  return context && about(keepsPosts ? context.postIds : [], context.currency ?? context.query.currency)
}

function currencyOf(display: string): Currency | undefined {
  return CURRENCIES.find(currency => display.startsWith(formatMoney(0, currency).slice(0, -1)))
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
