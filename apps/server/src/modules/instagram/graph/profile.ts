import type { Profile } from '@iaa/analytics'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { followerCount, optionalText, storableText } from './shapes.ts'

export interface ProfileReading {
  profile: Profile
  /** No guide to the length of the listing. */
  mediaCount: number | null
}

const profileSchema = z.object({
  username: storableText,
  name: optionalText,
  biography: optionalText,
  website: optionalText,
  followers_count: followerCount,
  follows_count: followerCount,
  media_count: followerCount.nullable().catch(null),
})

export async function readProfile(graph: GraphClient, igUserId: string): Promise<ProfileReading> {
  const { username, name, biography, website, followers_count, follows_count, media_count } = await graph.get(
    igUserId,
    { fields: Object.keys(profileSchema.shape).join(',') },
    profileSchema,
  )
  return {
    profile: {
      username,
      name,
      biography: biography ?? '',
      website,
      followers: followers_count,
      follows: follows_count,
    },
    mediaCount: media_count,
  }
}
