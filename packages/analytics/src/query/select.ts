import { sortedLastIndexBy } from 'es-toolkit/compat'

import type { Account, Post } from '../account.ts'
import { weekdayName } from '../calendar.ts'
import { foldText } from '../captions.ts'
import { metricOf } from './metrics.ts'
import { resolvePeriod } from './periods.ts'
import type { Bound, Filter, Period } from './schema.ts'

type Test = (post: Post) => boolean

const COMPARISONS: Record<Bound['is'], (value: number, limit: number) => boolean> = {
  'over': (value, limit) => value > limit,
  'under': (value, limit) => value < limit,
  'at least': (value, limit) => value >= limit,
  'at most': (value, limit) => value <= limit,
  'exactly': (value, limit) => value === limit,
}

/** A hashtag matches whole; anything else matches anywhere in the caption. */
function mentionTest(term: string): Test {
  const folded = foldText(term)
  const tag = folded.slice(1)
  return folded.startsWith('#') ? post => post.hashtags.includes(tag) : post => post.foldedCaption.includes(folded)
}

export function periodTest(
  period: Period,
  account: Account,
  now: number,
): (post: Pick<Post, 'day' | 'postedAt'>) => boolean {
  const { first, last, since, until } = resolvePeriod(period, account.timeZone, now)
  return post => post.day >= first && post.day <= last && post.postedAt >= since && post.postedAt < until
}

function boundTest({ metric, is, value: limit }: Bound, account: Account): Test {
  return post => {
    const value = metricOf(post, metric, account)
    return value !== null && COMPARISONS[is](value, limit)
  }
}

function labelTest(kind: 'subject' | 'hook', label: string): Test {
  const folded = foldText(label)
  return post => foldText(post.labels[kind] ?? '') === folded
}

function not(test: Test): Test {
  return post => !test(post)
}

function anyOf<Item>(items: Item[] | undefined, toTest: (item: Item) => Test): Test[] {
  const tests = items?.map(toTest) ?? []
  return tests.length > 0 ? [post => tests.some(test => test(post))] : []
}

/** Leaves out, unread, the posts before a period that counts back from now. */
function candidates({ posts, timeZone }: Account, period: Period = {}, now: number): Post[] {
  const start = { postedAt: resolvePeriod(period, timeZone, now).since }
  return posts.slice(
    0,
    sortedLastIndexBy(posts, start, post => -post.postedAt),
  )
}

/** The posts that pass a filter, newest first. `pool` defaults to every stored post. */
export function selectPosts(
  account: Account,
  filter: Filter,
  now: number,
  pool: Post[] = candidates(account, filter.period, now),
): Post[] {
  const { isSponsored, isTrial } = filter
  const tests = [
    ...anyOf(filter.postIds, id => post => post.id === id),
    ...anyOf(filter.formats, format => post => post.mediaType === format),
    ...anyOf(filter.weekdays, weekday => post => weekdayName(post.weekday) === weekday),
    ...anyOf(filter.hours, hour => post => post.hour === hour),
    ...anyOf(filter.subjects, subject => labelTest('subject', subject)),
    ...anyOf(filter.hooks, hook => labelTest('hook', hook)),
    ...(isSponsored === undefined ? [] : [(post: Post) => post.labels.isSponsored === isSponsored]),
    ...(isTrial === undefined ? [] : [(post: Post) => post.isTrial === isTrial]),
    ...(filter.period ? [periodTest(filter.period, account, now)] : []),
    ...(filter.exceptPeriod ? [not(periodTest(filter.exceptPeriod, account, now))] : []),
    ...(filter.bounds?.map(bound => boundTest(bound, account)) ?? []),
    ...(filter.mentions?.map(mentionTest) ?? []),
    ...anyOf(filter.mentionsAny, mentionTest),
    ...(filter.without?.map(term => not(mentionTest(term))) ?? []),
  ]
  const matches = tests.reduce((posts, test) => posts.filter(test), pool)
  const skip = filter.skip ?? 0
  if (filter.first)
    return matches
      .toReversed()
      .slice(skip, skip + filter.first)
      .reverse()
  return matches.slice(skip, skip + (filter.last ?? Infinity))
}

export const ACCUMULATING = ['mentions', 'without', 'bounds'] as const

/** `added` replaces what `base` says of the same thing, except that caption terms and bounds add up. */
export function mergeFilters(base: Filter = {}, added: Filter = {}): Filter {
  const joined = ACCUMULATING.filter(key => base[key] && added[key]).map(key => [
    key,
    [...new Set([...base[key]!, ...added[key]!])],
  ])
  return { ...base, ...added, ...Object.fromEntries(joined) }
}
