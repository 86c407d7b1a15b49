import type { Query } from '@iaa/analytics'
import {
  countOf,
  DAY_MS,
  excerptOf,
  figure,
  followerLine,
  formatDay,
  formatShortDay,
  measureVoice,
  rankPosts,
  toIsoDate,
} from '@iaa/analytics'
import type { Block } from '@iaa/contracts'
import { oneLine } from '@iaa/contracts'
import { median, orderBy, uniq, uniqBy } from 'es-toolkit'
import { estimateTokenCount } from 'tokenx'

import { clip, describeBlocks } from '../describe.ts'
import type { FigureCatalog } from '../figures/catalog.ts'
import type { ScopedAccount } from '../scoped-account.ts'
import { formatMedians, periodMedians } from './medians.ts'
import { regularSlots } from './slots.ts'
import { knownMetrics, tableRow } from './tables.ts'

export interface ViewSection {
  title: string
  /** The most of the view that it may take. */
  share: number
  write: (scoped: ScopedAccount, catalog: FigureCatalog, tokens: number) => string
}

const DAILY_CHANGES_SHOWN = 14
const PACE_DAYS = 90
const LINK_LEADERS = 8
const COMMENTS_SHOWN = 6

/** The engine's own answers: each one's lead, and the kinds of block that are named. */
function answers(...parts: [Query, ...Block['type'][]][]): ViewSection['write'] {
  return (scoped, catalog) =>
    parts
      .flatMap(([query, ...kept]) => {
        const { blocks = [], evidence = [], isUnavailable } = scoped.read(query) ?? {}
        const shown = blocks.filter((block, index) => index === 0 || (!isUnavailable && kept.includes(block.type)))
        return describeBlocks(shown, evidence, catalog) || []
      })
      .join('\n')
}

/** Whole captions, since a voice shows in how one ends as much as in how it opens. */
function voice({ account, visiblePosts }: ScopedAccount, catalog: FigureCatalog, tokens: number): string {
  const measured = visiblePosts.length > 0 && measureVoice(account)
  if (!measured) return ''
  const tags = measured.usualHashtags.map(tag => `#${tag}`).join(' ')
  let text = `Usually about ${measured.length} characters and ${countOf(measured.hashtagCount, 'hashtag')}. ${tags}`
  const best = measured.sample.toSorted((a, b) => (b.engagement ?? -1) - (a.engagement ?? -1))
  for (const [index, post] of uniq([measured.sample[0]!, ...best.slice(0, 5)]).entries()) {
    const longer = `${text}\nCaption of ${catalog.shortIdOf(post.id)}:\n${post.caption}`
    if (index === 0 || estimateTokenCount(longer) < tokens * 0.75) text = longer
  }
  return text
}

function followers(scoped: ScopedAccount, catalog: FigureCatalog, tokens: number): string {
  if (!scoped.allows('insights')) return ''
  const growth = answers(
    [{ ask: 'growth', filter: { period: { lastDays: 7 } } }],
    [{ ask: 'growth', filter: { period: { lastDays: 30 } } }, 'line'],
    [{ ask: 'growth', filter: { period: { lastDays: 90 } } }],
  )
  const line = followerLine(scoped.account, scoped.now, DAILY_CHANGES_SHOWN)
  const changes = line.slice(1).map((point, index) => {
    const [before, day] = [line[index]!, formatShortDay(point.day)]
    const basis = `The last count on ${day} minus the last on ${formatShortDay(before.day)}`
    const change = figure(`Net followers, ${day}`, 'followerChange', point.followers - before.followers, { basis })
    return `${day} ${catalog.cite(change)}`
  })
  const long = followerLine(scoped.account, scoped.now, PACE_DAYS)
  const gains = long
    .slice(1)
    .map((point, index) => (point.followers - long[index]!.followers) / (point.day - long[index]!.day))
  const pace =
    gains.length >= DAILY_CHANGES_SHOWN &&
    figure('Median net followers a day', 'followerChange', median(gains), {
      basis: `${countOf(gains.length, 'day')} since ${formatDay(long[0]!.day)}`,
    })
  if (pace) changes.push(`and on an ordinary day, without spikes, ${catalog.cite(pace)}`)
  const lines = uniq(growth(scoped, catalog, tokens).split('\n'))
  return [...lines, changes.length > 0 ? `Net change by day: ${changes.join(', ')}` : ''].join('\n')
}

function comments(scoped: ScopedAccount, catalog: FigureCatalog, tokens: number): string {
  const waiting = scoped.account.recentComments.filter(comment => !comment.isAnswered)
  const liked = uniqBy(orderBy(waiting, [comment => comment.likes ?? 0], ['desc']), comment => comment.text)
    .slice(0, COMMENTS_SHOWN)
    .map(({ postId, text }) => `- ${catalog.shortIdOf(postId)}: ${clip(oneLine(text), 25)}`)
  const asked = answers([{ ask: 'comments' }, 'list'])(scoped, catalog, tokens)
  return [asked, ...(liked.length > 0 ? ['The most liked ones with no answer:', ...liked] : [])].join('\n')
}

function coverage(scoped: ScopedAccount, catalog: FigureCatalog): string {
  const { account, visiblePosts } = scoped
  const oldest = visiblePosts.at(-1)
  const known = knownMetrics(scoped, visiblePosts)
  const unknown = scoped.metrics.filter(metric => !known.includes(metric))
  const count = (label: string, value: number): string => `${catalog.cite(figure(label, 'other', value))} ${label}`
  return [
    oldest && `${count('posts stored', visiblePosts.length)}, back to ${formatDay(oldest.day)}.`,
    oldest && !account.hasWholeHistory && 'Older posts are still loading.',
    oldest && unknown.length > 0 && `Unknown for every post: ${unknown.join(', ')}.`,
    oldest && `The text of ${count('recent comments', account.recentComments.length)} is stored,`,
    oldest && 'of the newest posts only, and not all of a very busy one.',
    scoped.allows('insights') && `${count('stories stored', account.stories.length)}.`,
    ...uniq(Object.values(account.whyMissing)),
  ]
    .filter(Boolean)
    .join(' ')
}

/** What sells is seldom what is liked, and no other section shows it. */
function linkLeaders({ account, now, visiblePosts, metrics }: ScopedAccount, catalog: FigureCatalog): string {
  if (!metrics.includes('bioLinkTaps')) return ''
  const year = visiblePosts.filter(post => post.postedAt > now - 365 * DAY_MS)
  const rows = rankPosts(year, 'bioLinkTaps', account)
    .slice(0, LINK_LEADERS)
    .map(({ post, value }) =>
      tableRow([catalog.shortIdOf(post.id)!, toIsoDate(post.day), post.mediaType, excerptOf(post), value]),
    )
  return rows.length > 0 ? [tableRow(['id', 'posted', 'format', 'opening', 'bioLinkTaps']), ...rows].join('\n') : ''
}

/** Steadiest first. Each has a fixed share, so the view does not grow with the account. */
export const SECTIONS: ViewSection[] = [
  { title: 'Profile', share: 0.04, write: answers([{ ask: 'profile' }, 'text', 'draft']) },
  { title: 'Voice', share: 0.19, write: voice },
  {
    title: 'Audience (give counts beside shares, and say what the shares are of)',
    share: 0.1,
    write: answers([{ ask: 'audience' }, 'bars', 'note']),
  },
  {
    title: 'Medians by format: typical (the latest settled posts), the last 90 and 365 days, and sponsored',
    share: 0.11,
    write: formatMedians,
  },
  {
    title: 'Medians by month and year, of all formats but without trial reels and collabs',
    share: 0.09,
    write: periodMedians,
  },
  {
    title: 'Patterns, tested against chance',
    share: 0.11,
    write: answers(
      [{ ask: 'trend' }],
      [{ ask: 'trend', metrics: ['reach'] }],
      [{ ask: 'frequency', filter: { period: { lastDays: 90 } } }],
      [{ ask: 'findings', limit: 5 }, 'list'],
    ),
  },
  {
    title: 'Reach and stories (a window counts each account once, and say so: it is not a sum of days)',
    share: 0.05,
    write: answers(
      [{ ask: 'mean', metrics: ['reach', 'saves'], filter: { period: { lastDays: 90 } } }],
      [{ ask: 'reachSplit' }],
      [{ ask: 'stories' }],
    ),
  },
  { title: 'Subjects', share: 0.05, write: answers([{ ask: 'lift', groupBy: 'subject' }, 'bars']) },
  { title: 'Most bio-link taps (counted only for newer posts, and never for reels)', share: 0.05, write: linkLeaders },
  { title: 'Comments (grouped by wording only; search them for a theme)', share: 0.07, write: comments },
  {
    title: 'The Best times tool, which ranks only slots in regular use and mixes formats',
    share: 0.03,
    write: answers([{ ask: 'bestTimes' }, 'list']),
  },
  {
    title: 'Regular slots of the last year, like for like: median ÷ typical of the format',
    share: 0.03,
    write: regularSlots,
  },
  {
    title:
      'Engagement rate, and starting prices: $10 a 1,000 followers, raised for engagement, ×1.5 a reel, ×0.5 a story',
    share: 0.04,
    write: answers([{ ask: 'engagementRate' }, 'text'], [{ ask: 'price' }, 'text']),
  },
  { title: 'Followers', share: 0.07, write: followers },
  { title: 'What data exists', share: 0.04, write: coverage },
]
