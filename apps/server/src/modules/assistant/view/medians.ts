import type { Metric, Post } from '@iaa/analytics'
import {
  baselinePosts,
  countOf,
  dateOf,
  DAY_MS,
  figure,
  FORMAT_NOUNS,
  formatDay,
  measurePosts,
  METRIC_WORDS,
  middleOf,
  MONTHS,
  setsBaseline,
  toIsoDate,
  TYPICAL,
} from '@iaa/analytics'
import { mediaTypeSchema } from '@iaa/contracts'

import type { FigureCatalog } from '../figures/catalog.ts'
import type { ScopedAccount } from '../scoped-account.ts'
import { knownMetrics, tableRow } from './tables.ts'

interface PostGroup {
  /** A cell is cited as `id.metric`. */
  id: string
  name: string
  posts: Post[]
}

const WINDOW_DAYS = [90, 365]
const MONTHS_SHOWN = 13
const YEARS_SHOWN = 5
const PERIOD_METRICS: Metric[] = ['likes', 'comments', 'engagement', 'reach', 'saves', 'shares']

function medianRow(
  scoped: ScopedAccount,
  catalog: FigureCatalog,
  { id, name, posts }: PostGroup,
  metrics: Metric[],
): string {
  const span = `${formatDay(posts.at(-1)!.day)} to ${formatDay(posts[0]!.day)}`
  catalog.name(`${id}.posts`, figure(`Number of ${name}`, 'posts', posts.length, { basis: span }))
  const medians = metrics.map(metric => {
    const values = measurePosts(posts, metric, scoped.account).map(({ value }) => value)
    if (values.length === 0) return null
    const label = `Median ${METRIC_WORDS[metric].name} of ${name}`
    const median = figure(label, metric, middleOf(values), { basis: `${countOf(values.length, 'post')}, ${span}` })
    catalog.name(`${id}.${metric}`, median)
    return median.value
  })
  return tableRow([id, toIsoDate(posts.at(-1)!.day), posts.length, ...medians])
}

function medianTable(
  scoped: ScopedAccount,
  catalog: FigureCatalog,
  groups: PostGroup[],
  wanted = scoped.metrics,
): string {
  const filled = scoped.allows('posts') ? groups.filter(({ posts }) => posts.length > 0) : []
  const metrics = knownMetrics(
    scoped,
    filled.flatMap(({ posts }) => posts),
  ).filter(metric => wanted.includes(metric))
  const rows = filled.map(group => medianRow(scoped, catalog, group, metrics))
  return rows.length > 0 ? [tableRow(['id', 'since', 'posts', ...metrics]), ...rows].join('\n') : ''
}

export function formatMedians(scoped: ScopedAccount, catalog: FigureCatalog): string {
  const groups = mediaTypeSchema.options.map(format => ({
    id: format,
    name: `your latest settled ${FORMAT_NOUNS[format]}s`,
    posts: baselinePosts(scoped.account, format),
  }))
  const sponsored = mediaTypeSchema.options.map(format => ({
    id: `sponsored_${format}`,
    name: `your latest sponsored ${FORMAT_NOUNS[format]}s`,
    posts: scoped.visiblePosts
      .filter(post => post.labels.isSponsored && post.mediaType === format)
      .slice(0, TYPICAL.posts),
  }))
  const windows = WINDOW_DAYS.flatMap(days =>
    mediaTypeSchema.options.map(format => ({
      id: `${format}_${days}d`,
      name: `${FORMAT_NOUNS[format]}s in the last ${days} days, without trial reels and collabs`,
      posts: scoped.visiblePosts.filter(
        post => post.mediaType === format && setsBaseline(post) && post.postedAt > scoped.now - days * DAY_MS,
      ),
    })),
  )
  return medianTable(scoped, catalog, [...groups, ...windows, ...sponsored])
}

export function periodMedians(scoped: ScopedAccount, catalog: FigureCatalog): string {
  const ordinary = scoped.visiblePosts.filter(setsBaseline)
  function latest(count: number, nameOf: (date: ReturnType<typeof dateOf>) => [id: string, name: string]): PostGroup[] {
    const groups = [...Map.groupBy(ordinary, post => nameOf(dateOf(post.day))[0])].slice(0, count)
    return groups.map(([id, posts]) => ({
      id,
      name: `posts in ${nameOf(dateOf(posts[0]!.day))[1]}, without trial reels and collabs`,
      posts,
    }))
  }
  const months = latest(MONTHS_SHOWN, ({ year, month }) => {
    const name = MONTHS[month - 1]!
    return [`${name.slice(0, 3).toLowerCase()}${year}`, `${name} ${year}`]
  })
  const years = latest(YEARS_SHOWN, ({ year }) => [`y${year}`, `${year}`])
  return medianTable(scoped, catalog, [...months, ...(years.length > 2 ? years : [])], PERIOD_METRICS)
}
