import type { Metric, Post } from '@iaa/analytics'
import {
  countOf,
  DAY_MS,
  figure,
  METRIC_WORDS,
  settledPosts,
  slotName,
  timesTypical,
  weekdayName,
} from '@iaa/analytics'
import { median } from 'es-toolkit'

import type { FigureCatalog } from '../figures/catalog.ts'
import type { ScopedAccount } from '../scoped-account.ts'
import { knownMetrics, tableRow } from './tables.ts'

const DAYS = 365
const FEWEST_POSTS = 4
const MOST_SLOTS = 8

/** The creator's regular hours, with the format taken out: a slot can look strong only because it gets the reels. */
export function regularSlots(scoped: ScopedAccount, catalog: FigureCatalog): string {
  const { account, now, visiblePosts } = scoped
  const recent = settledPosts(visiblePosts, now).filter(post => post.postedAt > now - DAYS * DAY_MS)
  const metrics = knownMetrics(scoped, recent).filter(metric => metric === 'engagement' || metric === 'reach')

  function cell(id: string, posts: Post[], metric: Metric): number | null {
    const multiples = posts.flatMap(post => timesTypical(account, post, metric) ?? [])
    if (multiples.length === 0) return null
    const label = `${METRIC_WORDS[metric].name} on ${slotName(posts[0]!)} ÷ typical`
    const basis = `The median of ${countOf(multiples.length, 'post')} in the last year, each against its own format`
    catalog.name(`${id}.${metric}`, figure(label, 'ratio', median(multiples), { basis }))
    return median(multiples)
  }

  const rows = [...Map.groupBy(recent, post => `${weekdayName(post.weekday).slice(0, 3).toLowerCase()}${post.hour}h`)]
    .filter(([, posts]) => posts.length >= FEWEST_POSTS)
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_SLOTS)
    .map(([id, posts]) => {
      catalog.name(`${id}.posts`, figure(`Posts on ${slotName(posts[0]!)} in the last year`, 'posts', posts.length))
      return tableRow([id, posts.length, ...metrics.map(metric => cell(id, posts, metric))])
    })
  return rows.length > 0 ? [tableRow(['id', 'posts', ...metrics]), ...rows].join('\n') : ''
}
