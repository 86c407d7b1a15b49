import type { MediaType } from '@iaa/contracts'

// Instants are epoch milliseconds. Null means that Instagram did not say, which is never the same as zero.

export interface StoredPost {
  id: string
  mediaType: MediaType
  postedAt: number
  caption: string | null
  permalink: string
  likes: number | null
  comments: number | null
  reach: number | null
  saves: number | null
  shares: number | null
  views: number | null
  /** Its counts 24 hours after posting, if it was being watched then. */
  dayOne: { likes: number | null, comments: number | null, reach: number | null, saves: number | null } | null
}

export interface Profile {
  username: string
  name: string | null
  biography: string
  website: string | null
  followers: number
  follows: number
}

export interface Demographics {
  ageGender: { age: string, gender: string, followers: number }[]
  cities: { name: string, followers: number }[]
  /** Named by two-letter code. */
  countries: { name: string, followers: number }[]
}

/** Everything that syncs have stored about one Instagram account. */
export interface StoredAccount {
  profile: Profile
  /** Newest first, without posts that have left Instagram's listing. */
  posts: StoredPost[]
  /** Oldest first; the last is the latest sync's. */
  followerHistory: { takenAt: number, followers: number }[]
  /** Oldest first. Each covers the Instagram day that ends at `endsAt`. */
  dailyFollows: { endsAt: number, follows: number, unfollows: number }[]
  demographics: Demographics | null
  syncedAt: number
  /** False while older posts are still being filled in. */
  hasWholeHistory: boolean
  /** False when the creator did not grant the insights permission. */
  hasInsightsPermission: boolean
}
