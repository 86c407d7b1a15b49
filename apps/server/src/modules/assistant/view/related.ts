import type { Post } from '@iaa/analytics'
import { postsAbout } from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'

import { clip } from '../describe.ts'
import type { ScopedAccount } from '../scoped-account.ts'
import { knownMetrics, postHeading, postRow } from './tables.ts'

const MOST_POSTS = 5
const CAPTION_TOKENS = 110

/** Rows of the posts table, each followed by part of its caption. */
export function postsWithWords(scoped: ScopedAccount, posts: Post[], wordsOf: (post: Post) => string): string {
  const metrics = knownMetrics(scoped, posts)
  const rows = posts.map(post => `${postRow(scoped, post, metrics)}\n  ${oneLine(wordsOf(post))}`)
  return rows.length > 0 ? [postHeading(metrics), ...rows].join('\n') : ''
}

/** Precedents that the model would not know to look for, since the view holds only recent posts. */
export function relatedPosts(scoped: ScopedAccount, request: string): string {
  const posts = postsAbout(scoped.account, request, scoped.visiblePosts).slice(0, MOST_POSTS)
  return postsWithWords(scoped, posts, post => clip(post.caption ?? '', CAPTION_TOKENS))
}
