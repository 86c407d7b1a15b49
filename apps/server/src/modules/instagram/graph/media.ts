import type { MediaType } from '@iaa/contracts'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { GraphFailure, orFailure } from './failure.ts'
import type { InsightValues } from './insights.ts'
import { metricsSchema } from './insights.ts'
import { graphId, graphTime, nextCursor, optionalCount, optionalText, storableText } from './shapes.ts'

export const POST_METRICS = ['reach', 'saved', 'views', 'shares']

const COLLAB_FIELDS = 'id,caption,media_type,timestamp,permalink,like_count,comments_count'
const FIELDS = `${COLLAB_FIELDS},media_product_type,media_url,thumbnail_url`
const FIELDS_WITH_HINT = `${FIELDS},is_shared_to_feed`
const COLLABS_READ = 50

type Insights = Record<'reach' | 'saves' | 'shares' | 'views', number | null>

export interface ListedPost {
  id: string
  mediaType: MediaType
  postedAt: Date
  caption: string | null
  permalink: string
  thumbnailUrl: string | null
  likes: number | null
  comments: number | null
  /** A reel that is kept off the grid, as every trial reel is. Null if Instagram did not say. */
  isOffGrid: boolean | null
  /** Null while they have not been read. */
  insights: Insights | null
  predatesInsights: boolean
}

export interface Listing {
  posts: ListedPost[]
  /** Entries that are still there, though we could not make sense of them. */
  unreadableIds: string[]
  next: string | null
}

export function insightsOf({ reach = null, saved = null, shares = null, views = null }: InsightValues): Insights {
  return { reach, saves: saved, shares, views }
}

export const mediaTypeSchema = z.enum(['IMAGE', 'VIDEO', 'CAROUSEL_ALBUM'])

/** Where the product type is not offered, a reel is known by its link. */
export function mediaTypeOf(post: {
  media_type: z.infer<typeof mediaTypeSchema>
  media_product_type?: string | null
  permalink: string
}): MediaType {
  if (post.media_type !== 'VIDEO') return post.media_type === 'IMAGE' ? 'image' : 'carousel'
  const isReel = post.media_product_type ? post.media_product_type === 'REELS' : post.permalink.includes('/reel/')
  return isReel ? 'reel' : 'video'
}

const pictureSchema = z.object({
  media_type: mediaTypeSchema,
  media_url: optionalText,
  thumbnail_url: optionalText,
})

// A video's media_url is the video itself.
function thumbnailOf({ media_type, media_url, thumbnail_url }: z.infer<typeof pictureSchema>): string | null {
  return thumbnail_url ?? (media_type === 'VIDEO' ? null : media_url)
}

const postSchema = pictureSchema
  .extend({
    id: graphId,
    caption: optionalText,
    media_product_type: optionalText,
    permalink: storableText.catch(''),
    timestamp: graphTime,
    is_shared_to_feed: z.boolean().nullable().catch(null),
    like_count: optionalCount,
    comments_count: optionalCount,
    insights: metricsSchema.transform(insightsOf).nullable().catch(null),
  })
  .transform((post): ListedPost => ({
    id: post.id,
    mediaType: mediaTypeOf(post),
    postedAt: post.timestamp,
    caption: post.caption,
    permalink: post.permalink,
    thumbnailUrl: thumbnailOf(post),
    likes: post.like_count,
    comments: post.comments_count,
    isOffGrid: post.is_shared_to_feed === null ? null : mediaTypeOf(post) === 'reel' && !post.is_shared_to_feed,
    insights: post.insights,
    predatesInsights: false,
  }))

const listingSchema = z
  .object({
    data: z.array(z.union([postSchema, z.object({ id: graphId }).transform(entry => entry.id)])),
    paging: nextCursor,
  })
  .transform(({ data, paging }): Listing => ({
    posts: [...new Map(data.filter(entry => typeof entry !== 'string').map(post => [post.id, post])).values()],
    unreadableIds: data.filter(entry => typeof entry === 'string'),
    next: paging,
  }))

/** One unknown field fails a whole call, so a listing that is refused is asked for again with only the sure ones. */
async function listWithFallback(
  list: (fields: string) => Promise<Listing>,
  wantedFields: string,
  sureFields: string,
): Promise<Listing> {
  const listing = await orFailure(list(wantedFields))
  if (!(listing instanceof GraphFailure)) return listing
  return listing.kind === 'refused' ? list(sureFields) : Promise.reject(listing)
}

export function listMedia(
  graph: GraphClient,
  igUserId: string,
  { after, limit, withInsights }: { after: string | null; limit: number; withInsights: boolean },
): Promise<Listing> {
  const list = (fields: string): Promise<Listing> =>
    graph.get(`${igUserId}/media`, { fields, limit, after }, listingSchema)
  return withInsights
    ? list(`${FIELDS_WITH_HINT},insights.metric(${POST_METRICS.join(',')})`)
    : listWithFallback(list, FIELDS_WITH_HINT, FIELDS)
}

export function listCollabs(graph: GraphClient, igUserId: string): Promise<Listing> {
  return listWithFallback(
    fields => graph.get(`${igUserId}/collaborative_media`, { fields, limit: COLLABS_READ }, listingSchema),
    FIELDS,
    COLLAB_FIELDS,
  )
}

export async function readThumbnailUrl(graph: GraphClient, postId: string): Promise<string | null> {
  return thumbnailOf(await graph.get(postId, { fields: Object.keys(pictureSchema.shape).join(',') }, pictureSchema))
}
