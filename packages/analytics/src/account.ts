import type { MediaType } from '@iaa/contracts'

import { foldText, hashtagsOf } from './captions.ts'
import type { LocalTime } from './local-time.ts'
import { localTime } from './local-time.ts'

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
  dayOne: { likes: number | null; comments: number | null; reach: number | null; saves: number | null } | null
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
  ageGender: { age: string; gender: string; followers: number }[]
  cities: { name: string; followers: number }[]
  /** Named by two-letter code. */
  countries: { name: string; followers: number }[]
}

/** Everything that syncs have stored about one Instagram account. */
export interface StoredAccount {
  profile: Profile
  /** Newest first, without posts that have left Instagram's listing. */
  posts: StoredPost[]
  /** Oldest first; the last is the latest sync's. */
  followerHistory: { takenAt: number; followers: number }[]
  /** Oldest first. Each covers the Instagram day that ends at `endsAt`. */
  dailyFollows: { endsAt: number; follows: number; unfollows: number }[]
  demographics: Demographics | null
  syncedAt: number
  /** False while older posts are still being filled in. */
  hasWholeHistory: boolean
  /** False when the creator did not grant the insights permission. */
  hasInsightsPermission: boolean
}

export interface Post extends StoredPost, LocalTime {
  /** Likes + comments, unknown if either is. */
  engagement: number | null
  /** The caption as searches see it; empty if there is none. */
  foldedCaption: string
  /** Folded and distinct, without their "#". */
  hashtags: string[]
}

/** A stored account made ready for questions. Nothing in it depends on the present moment, so it can be kept between syncs. */
export interface Account extends StoredAccount {
  timeZone: string
  posts: Post[]
}

function preparePost(post: StoredPost, timeZone: string): Post {
  const { id, mediaType, postedAt, caption, permalink, likes, comments, reach, saves, shares, views, dayOne } = post
  const { day, weekday, hour } = localTime(postedAt, timeZone)
  const foldedCaption = foldText(caption ?? '')
  const engagement = likes === null || comments === null ? null : likes + comments
  // Spelled out because objects built by spreading are several times slower to scan.
  return {
    id,
    mediaType,
    postedAt,
    caption,
    permalink,
    likes,
    comments,
    reach,
    saves,
    shares,
    views,
    dayOne,
    day,
    weekday,
    hour,
    engagement,
    foldedCaption,
    hashtags: hashtagsOf(foldedCaption),
  }
}

export function prepareAccount(stored: StoredAccount, timeZone: string): Account {
  return {
    ...stored,
    timeZone,
    posts: stored.posts.map(post => preparePost(post, timeZone)).sort((a, b) => b.postedAt - a.postedAt),
  }
}
