import { Buffer } from 'node:buffer'

import { memoize } from 'es-toolkit'

import type { AccountFile, FilePost } from '../account-file.ts'
import { predatesInsights } from '../account-file.ts'
import { positionOf } from '../accounts.ts'
import { signPictureLinks } from '../pictures/links.ts'
import type { Call } from './call.ts'
import { graphTime, pageFrom, pageOf, pageSize } from './call.ts'
import { refuse } from './errors.ts'
import { selectFields } from './fields.ts'
import { postInsights } from './media-insights.ts'

const LISTING_LIMIT = 10_000
const MEDIA_TYPES = { image: 'IMAGE', video: 'VIDEO', reel: 'VIDEO', carousel: 'CAROUSEL_ALBUM' }

const withoutCollabs = memoize((posts: FilePost[]) => posts.filter(post => !post.isCollab), {
  cache: new WeakMap() as Map<FilePost[], FilePost[]>,
})

/** The posts that the account itself owns. */
export const listedPosts = ({ posts }: AccountFile): FilePost[] => withoutCollabs(posts)

export function publicFields(post: FilePost): Record<string, () => unknown> {
  return {
    id: () => post.id,
    caption: () => post.caption,
    media_type: () => MEDIA_TYPES[post.mediaType],
    media_product_type: () => (post.mediaType === 'reel' ? 'REELS' : 'FEED'),
    permalink: () => post.permalink,
    timestamp: () => graphTime(post.postedAt),
    like_count: () => post.likes,
    comments_count: () => post.comments,
  }
}

/** Describes posts for one reply. */
export function postDescriber(call: Call): (post: FilePost) => object {
  const linkTo = signPictureLinks(call)
  return post => {
    const isVideo = MEDIA_TYPES[post.mediaType] === 'VIDEO'
    return selectFields(call.url, {
      ...publicFields(post),
      media_url: () => (isVideo ? null : linkTo(post)),
      thumbnail_url: () => (isVideo ? linkTo(post) : null),
      is_shared_to_feed: () => (post.mediaType === 'reel' ? !post.isTrial : null),
      insights: ({ argument }) =>
        call.faults.omitsMissingInsights && predatesInsights(post) ? null : postInsights(call, post, argument),
    })
  }
}

const cursorOf = (post: FilePost | undefined): string =>
  Buffer.from(`${post?.id} ${post?.postedAt}`).toString('base64url')

function firstPostedBy(posts: FilePost[], instant: number): number {
  const position = posts.findIndex(post => Date.parse(post.postedAt) <= instant)
  return position === -1 ? posts.length : position
}

function positionAfter(posts: FilePost[], cursor: string): number {
  const [id = '', postedAt = ''] = Buffer.from(cursor, 'base64url').toString().split(' ')
  if (Number.isNaN(Date.parse(postedAt))) refuse(100, '(#100) The after cursor is not valid')
  const position = positionOf({ posts }, id)
  return position === undefined ? firstPostedBy(posts, Date.parse(postedAt)) : position + 1
}

export function listMedia(call: Call): object {
  const { url, account, world, faults } = call
  const listed = listedPosts(account)
  // A post dated ahead of its file appears when the clock gets there.
  const newest = firstPostedBy(listed, Math.max(world.now().getTime(), Date.parse(account.asOf)))
  const end = Math.min(listed.length, newest + LISTING_LIMIT)
  const after = url.searchParams.get('after')
  const asked = after ? positionAfter(listed, after) : newest
  const start = faults.repeatsLastPage && asked >= end ? Math.max(newest, end - pageSize(url)) : asked
  const posts = listed.slice(start, Math.min(end, start + pageSize(url)))
  return pageOf(
    url,
    posts.map(postDescriber(call)),
    { before: cursorOf(posts[0]), after: cursorOf(posts.at(-1)) },
    faults.repeatsLastPage || start + posts.length < end,
  )
}

export function listCollabs(call: Call): object {
  return pageFrom(
    call.url,
    call.account.posts.filter(post => post.isCollab),
    postDescriber(call),
  )
}
