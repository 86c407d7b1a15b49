import type { Figure, Measure, PostCard } from '@iaa/contracts'
import { round, upperFirst } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import { formatDay } from '../calendar.ts'
import { metricOf } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'
import { METRIC_WORDS } from './metric-words.ts'
import { formatMultiple, formatNumber, formatPercent, formatRate, formatSigned } from './numbers.ts'

const DISPLAYS: Partial<Record<Measure, (value: number) => string>> = {
  engagementRate: formatRate,
  audienceShare: formatPercent,
  percent: formatPercent,
  skipRate: formatPercent,
  watchSeconds: value => formatNumber(round(value, 1)),
  followerChange: formatSigned,
  ratio: formatMultiple,
  days: value => formatNumber(value < 1 ? value : round(value, 1)),
}

/** A figure, shown in the usual way for its measure unless `more` gives a `display`. */
export function figure(label: string, measure: Measure, value: number, more: Partial<Figure> = {}): Figure {
  return { label: upperFirst(label), measure, value, display: (DISPLAYS[measure] ?? formatNumber)(value), ...more }
}

export function trendOf(change: number): Pick<Figure, 'trend'> {
  return change === 0 ? {} : { trend: change > 0 ? 'up' : 'down' }
}

const EXCERPT_LENGTH = 60
const SHORTEST_EXCERPT = 16
const MOST_LINES_READ = 12
const graphemes = new Intl.Segmenter()

/** The caption's first line of words, cut between whole characters. */
export function excerptOf(post: Pick<Post, 'caption'>): string {
  const lines = post.caption?.split('\n', MOST_LINES_READ).filter(line => /[\p{L}\p{N}]/u.test(line)) ?? []
  // A greeting such as "Hello!" names nothing, so a short line runs on into the next.
  const opening = (
    lines.reduce((text, line) => (text.length < SHORTEST_EXCERPT ? `${text} ${line}`.trim() : text), '') ||
    (post.caption ?? '')
  )
    .replaceAll(/\s+/g, ' ')
    .trim()
  if (opening.length <= EXCERPT_LENGTH) return opening || 'No caption'
  return `${opening.slice(0, graphemes.segment(opening).containing(EXCERPT_LENGTH - 1)!.index).trimEnd()}…`
}

/** A post's own number, or null when it is unknown. */
export function postFigure(post: Post, metric: Metric, account: Account, more: Partial<Figure> = {}): Figure | null {
  const value = metricOf(post, metric, account)
  return value === null
    ? null
    : figure(
        METRIC_WORDS[metric][metric === 'characters' || metric === 'watchSeconds' ? 'units' : 'name'],
        metric,
        value,
        {
          postId: post.id,
          ...more,
        },
      )
}

/** Shows the known ones of `metrics`, then likes and comments. */
export function postCard(post: Post, account: Account, metrics: Metric[] = []): PostCard {
  const shown = new Set<Metric>([...metrics.filter(metric => metric !== 'engagement'), 'likes', 'comments'])
  return {
    id: post.id,
    excerpt: excerptOf(post),
    mediaType: post.mediaType,
    postedOn: formatDay(post.day),
    permalink: post.permalink,
    figures: [...shown].flatMap(
      metric =>
        postFigure(
          post,
          metric,
          account,
          metricOf(post, metric, account) === 1 ? { label: upperFirst(METRIC_WORDS[metric].unit) } : {},
        ) ?? [],
    ),
  }
}
