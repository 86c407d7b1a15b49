import { foldText, postCard } from '@iaa/analytics'
import type { Page, PageQuery, PostCard } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

import type { Runtime } from '../../runtime.ts'
import { requireAccount } from './stored-account.ts'

/** Posts whose caption holds every word, newest first. A post's place is counted from the oldest, so a new post does not shift the pages. */
export async function searchPosts(
  runtime: Runtime,
  user: UserRow,
  { search, before = Infinity, limit }: PageQuery & { search: string },
): Promise<Page<PostCard>> {
  const account = await requireAccount(runtime, user)
  const { posts } = account
  const words = foldText(search).split(/\s+/)
  const items: PostCard[] = []
  for (let place = Math.min(before - 1, posts.length); place > 0; place--) {
    const post = posts[posts.length - place]!
    if (!words.every(word => post.foldedCaption.includes(word))) continue
    if (items.length === limit) return { items, next: place + 1 }
    items.push(postCard(post, account))
  }
  return { items, next: null }
}
