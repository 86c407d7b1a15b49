import type { MediaType } from '@iaa/contracts'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { mediaTypeOf, mediaTypeSchema } from './media.ts'
import { followerCount, graphTime, optionalCount, optionalText, storableText } from './shapes.ts'

/** What anyone can see of a professional account, which leaves out reach and saves. */
export interface PublicAccount {
  username: string
  followers: number
  postCount: number | null
  /** Its latest 25, newest first. Captions are a stranger's words. */
  posts: {
    mediaType: MediaType
    postedAt: number
    caption: string | null
    permalink: string
    likes: number | null
    comments: number | null
    views: number | null
  }[]
}

const postSchema = z.object({
  caption: optionalText,
  timestamp: graphTime,
  media_type: mediaTypeSchema,
  permalink: storableText.catch(''),
  like_count: optionalCount,
  comments_count: optionalCount,
  view_count: optionalCount,
})
const replySchema = z.object({
  business_discovery: z.object({
    followers_count: followerCount,
    media_count: optionalCount,
    media: z.object({ data: z.array(postSchema) }).default({ data: [] }),
  }),
})

/** The name goes into Meta's query language, so it must already be known to be a username. */
export async function discoverAccount(graph: GraphClient, igUserId: string, username: string): Promise<PublicAccount> {
  const media = `media{${Object.keys(postSchema.shape).join(',')}}`
  const { business_discovery: found } = await graph.get(
    igUserId,
    { fields: `business_discovery.username(${username}){followers_count,media_count,${media}}` },
    replySchema,
  )
  return {
    username,
    followers: found.followers_count,
    postCount: found.media_count,
    posts: found.media.data
      .map(post => ({
        mediaType: mediaTypeOf(post),
        postedAt: post.timestamp.getTime(),
        caption: post.caption,
        permalink: post.permalink,
        likes: post.like_count,
        comments: post.comments_count,
        views: post.view_count,
      }))
      .sort((a, b) => b.postedAt - a.postedAt),
  }
}
