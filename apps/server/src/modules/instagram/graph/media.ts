import type { MediaType } from '@iaa/contracts'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { GraphFailure } from './failure.ts'
import { graphId, nextCursor, optionalCount, optionalText, storableText } from './shapes.ts'

export const POST_METRICS = ['reach', 'saved', 'views', 'shares']

const FIELDS =
  'id,caption,media_type,media_product_type,media_url,thumbnail_url,permalink,timestamp,like_count,comments_count'

export type Insights = Record<'reach' | 'saves' | 'shares' | 'views', number | null>

export interface ListedPost {
  id: string
  mediaType: MediaType
  postedAt: Date
  caption: string | null
  permalink: string
  thumbnailUrl: string | null
  likes: number | null
  comments: number | null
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

const insightsSchema = z
  .object({
    data: z.array(z.object({ name: z.string(), values: z.array(z.object({ value: optionalCount })).catch([]) })),
  })
  .transform(({ data }): Insights => {
    const valueOf = (metric: string): number | null =>
      data.find(entry => entry.name === metric)?.values[0]?.value ?? null
    return { reach: valueOf('reach'), saves: valueOf('saved'), shares: valueOf('shares'), views: valueOf('views') }
  })

const pictureSchema = z.object({
  media_type: z.enum(['IMAGE', 'VIDEO', 'CAROUSEL_ALBUM']),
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
    timestamp: z
      .string()
      .transform(text => new Date(text))
      .pipe(z.date()),
    like_count: optionalCount,
    comments_count: optionalCount,
    insights: insightsSchema.nullable().catch(null),
  })
  .transform((post): ListedPost => ({
    id: post.id,
    mediaType:
      post.media_type === 'VIDEO'
        ? post.media_product_type === 'REELS'
          ? 'reel'
          : 'video'
        : post.media_type === 'IMAGE'
          ? 'image'
          : 'carousel',
    postedAt: post.timestamp,
    caption: post.caption,
    permalink: post.permalink,
    thumbnailUrl: thumbnailOf(post),
    likes: post.like_count,
    comments: post.comments_count,
    insights: post.insights,
    predatesInsights: false,
  }))

const listingSchema = z.object({
  data: z.array(z.union([postSchema, z.object({ id: graphId }).transform(entry => entry.id)])),
  paging: nextCursor,
})

export async function listMedia(
  graph: GraphClient,
  igUserId: string,
  { after, limit, withInsights }: { after: string | null; limit: number; withInsights: boolean },
): Promise<Listing> {
  const fields = withInsights ? `${FIELDS},insights.metric(${POST_METRICS.join(',')})` : FIELDS
  const { data, paging: next } = await graph.get(`${igUserId}/media`, { fields, limit, after }, listingSchema)
  if (next !== null && next === after) throw new GraphFailure('unavailable')
  return {
    posts: [...new Map(data.filter(entry => typeof entry !== 'string').map(post => [post.id, post])).values()],
    unreadableIds: data.filter(entry => typeof entry === 'string'),
    next,
  }
}

export function readPostInsights(graph: GraphClient, postId: string, metrics: string[]): Promise<Insights> {
  return graph.get(`${postId}/insights`, { metric: metrics.join(',') }, insightsSchema)
}

export async function readThumbnailUrl(graph: GraphClient, postId: string): Promise<string | null> {
  return thumbnailOf(await graph.get(postId, { fields: Object.keys(pictureSchema.shape).join(',') }, pictureSchema))
}
