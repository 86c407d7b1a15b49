import type { Post } from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'

import type { ScopedAccount } from '../scoped-account.ts'
import { knownMetrics, postHeading, postRow } from './tables.ts'

/** Rows of the posts table, each followed by part of its caption. */
export function postsWithWords(scoped: ScopedAccount, posts: Post[], wordsOf: (post: Post) => string): string {
  const metrics = knownMetrics(scoped, posts)
  const rows = posts.map(post => `${postRow(scoped, post, metrics)}\n  ${oneLine(wordsOf(post))}`)
  return rows.length > 0 ? [postHeading(metrics), ...rows].join('\n') : ''
}
