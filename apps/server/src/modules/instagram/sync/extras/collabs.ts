import { posts } from '@iaa/db'
import { gt, notInArray } from 'drizzle-orm'

import { listCollabs } from '../../graph/media.ts'
import { hidePosts, storePosts } from '../post-store.ts'
import type { Sync } from '../session.ts'
import type { FetchedExtra } from './reading.ts'

/** The newest page of the collabs that other accounts own. */
export async function readCollabs(sync: Sync): Promise<FetchedExtra> {
  const listing = await listCollabs(sync.graph, sync.connection.igUserId)
  const listedIds = [...listing.posts.map(post => post.id), ...listing.unreadableIds]
  const oldest = listing.posts.at(-1)?.postedAt
  return {
    async write() {
      await storePosts(sync, listing, { renewsLinks: true, isCollab: true })
      if (listing.next && !oldest) return
      await hidePosts(
        sync,
        { isCollab: true },
        notInArray(posts.id, listedIds),
        listing.next ? gt(posts.postedAt, oldest!) : undefined,
      )
    },
  }
}
