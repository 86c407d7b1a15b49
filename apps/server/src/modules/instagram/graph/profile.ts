import type { Profile } from '@iaa/analytics'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { followerCount, optionalText, storableText } from './shapes.ts'

export interface FetchedProfile {
  profile: Profile
  /** No guide to the length of the listing. */
  mediaCount: number | null
  avatarUrl: string | null
}

const profileSchema = z.object({
  username: storableText,
  name: optionalText,
  biography: optionalText,
  website: optionalText,
  profile_picture_url: optionalText,
  followers_count: followerCount,
  follows_count: followerCount,
  media_count: followerCount.nullable().catch(null),
})

export async function readProfile(graph: GraphClient, igUserId: string): Promise<FetchedProfile> {
  const read = await graph.get(igUserId, { fields: Object.keys(profileSchema.shape).join(',') }, profileSchema)
  return {
    profile: {
      username: read.username,
      name: read.name,
      biography: read.biography ?? '',
      website: read.website,
      followers: read.followers_count,
      follows: read.follows_count,
    },
    mediaCount: read.media_count,
    avatarUrl: read.profile_picture_url,
  }
}
