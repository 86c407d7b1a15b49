import { Buffer } from 'node:buffer'

import type { FilePost } from '../account-file.ts'
import { predatesInsights } from '../account-file.ts'
import { positionOf } from '../accounts.ts'
import { signPictureLinks } from '../pictures/links.ts'
import type { Call } from './call.ts'
import { graphTime, pageOf, pageSize, requireInsightsPermission, selectFields } from './call.ts'
import { refuse } from './errors.ts'

const LISTING_LIMIT = 10_000
const MEDIA_TYPES = { image: 'IMAGE', video: 'VIDEO', reel: 'VIDEO', carousel: 'CAROUSEL_ALBUM' }
const METRICS = new Map(
  Object.entries({
    reach: 'reach',
    saved: 'saves',
    shares: 'shares',
    views: 'views',
    likes: 'likes',
    comments: 'comments',
  } as const),
)

export function postInsights(call: Call, post: FilePost, metricList: string): object {
  requireInsightsPermission(call)
  const metrics = metricList.split(',')
  const isRefused = (name: string): boolean =>
    !METRICS.has(name) ||
    !!call.faults.refusedMetrics?.some(({ metric, postId = post.id }) => metric === name && postId === post.id)
  if (metrics.some(isRefused))
    refuse(
      100,
      `(#100) The Media Insights API does not support the ${metrics.find(isRefused)} metric for this media product type.`,
    )
  if (predatesInsights(post)) refuse(100, 'Invalid parameter', { subcode: 2108006 })
  return {
    data: metrics.flatMap(name => {
      const value = post[METRICS.get(name)!]
      return value === null
        ? []
        : { name, period: 'lifetime', values: [{ value }], title: name, id: `${post.id}/insights/${name}/lifetime` }
    }),
  }
}

export function describePosts(call: Call, posts: FilePost[]): object[] {
  const linkTo = signPictureLinks(call)
  return posts.map(post => {
    const isVideo = MEDIA_TYPES[post.mediaType] === 'VIDEO'
    return selectFields(call.url, {
      id: () => post.id,
      caption: () => post.caption,
      media_type: () => MEDIA_TYPES[post.mediaType],
      media_product_type: () => (post.mediaType === 'reel' ? 'REELS' : 'FEED'),
      media_url: () => (isVideo ? null : linkTo(post)),
      thumbnail_url: () => (isVideo ? linkTo(post) : null),
      permalink: () => post.permalink,
      timestamp: () => graphTime(post.postedAt),
      like_count: () => post.likes,
      comments_count: () => post.comments,
      insights: metrics =>
        call.faults.omitsMissingInsights && predatesInsights(post) ? null : postInsights(call, post, metrics),
    })
  })
}

const cursorOf = (post: FilePost | undefined): string =>
  Buffer.from(`${post?.id} ${post?.postedAt}`).toString('base64url')

function firstPostedBy({ posts }: Call['account'], instant: number): number {
  const position = posts.findIndex(post => Date.parse(post.postedAt) <= instant)
  return position === -1 ? posts.length : position
}

function positionAfter({ account }: Call, cursor: string): number {
  const [id = '', postedAt = ''] = Buffer.from(cursor, 'base64url').toString().split(' ')
  if (Number.isNaN(Date.parse(postedAt))) refuse(100, '(#100) The after cursor is not valid')
  const position = positionOf(account, id)
  return position === undefined ? firstPostedBy(account, Date.parse(postedAt)) : position + 1
}

export function listMedia(call: Call): object {
  const { url, account, world } = call
  // A post dated ahead of its file appears when the clock gets there.
  const newest = firstPostedBy(account, Math.max(world.now().getTime(), Date.parse(account.asOf)))
  const end = Math.min(account.posts.length, newest + LISTING_LIMIT)
  const after = url.searchParams.get('after')
  const start = after ? positionAfter(call, after) : newest
  const posts = account.posts.slice(start, Math.min(end, start + pageSize(url)))
  return pageOf(
    url,
    describePosts(call, posts),
    { before: cursorOf(posts[0]), after: cursorOf(posts.at(-1)) },
    start + posts.length < end,
  )
}
