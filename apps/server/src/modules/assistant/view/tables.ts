import type { Metric, Post } from '@iaa/analytics'
import { excerptOf, HOUR_MS, metricOf, timesTypical, toIsoDate, weekdayName } from '@iaa/analytics'
import { compact, round } from 'es-toolkit'

import type { ScopedAccount } from '../scoped-account.ts'

const YOUNG_HOURS = 72

export function tableRow(cells: (string | number | null | undefined)[]): string {
  const show = (cell: string | number): string | number =>
    typeof cell === 'number'
      ? round(cell, Math.abs(cell) < 2 ? 2 : Math.abs(cell) < 100 ? 1 : 0)
      : cell.replaceAll('|', '/')
  return cells.map(cell => show(cell ?? '')).join('|')
}

/** The metrics worth a column: those that are known for some of the posts. */
export function knownMetrics({ metrics, account }: ScopedAccount, posts: Post[]): Metric[] {
  return metrics.filter(metric => posts.some(post => metricOf(post, metric, account) !== null))
}

function labelsOf({ labels, isTrial, isCollab }: Post): string {
  const flags = [labels.isSponsored && 'sponsored', isTrial && 'trial', isCollab && 'collab']
  return compact([labels.subject, labels.hook, ...flags]).join(', ')
}

export function postHeading(metrics: Metric[]): string {
  return tableRow(['id', 'posted', 'format', 'opening', 'labels', ...metrics, 'vsTypical'])
}

export function postRow({ account, visiblePosts, now }: ScopedAccount, post: Post, metrics: Metric[]): string {
  const hours = Math.round((now - post.postedAt) / HOUR_MS)
  return tableRow([
    `p${visiblePosts.indexOf(post) + 1}`,
    `${weekdayName(post.weekday).slice(0, 3)} ${toIsoDate(post.day)} ${post.hour}h${hours < YOUNG_HOURS ? ` (${hours} hours old)` : ''}`,
    post.mediaType,
    excerptOf(post),
    labelsOf(post),
    ...metrics.map(metric => metricOf(post, metric, account)),
    timesTypical(account, post, 'engagement'),
  ])
}
