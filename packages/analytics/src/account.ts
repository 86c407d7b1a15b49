import type { MediaType } from '@iaa/contracts'

import { foldText, hashtagsOf } from './captions.ts'
import type { LocalTime } from './local-time.ts'
import { localTime } from './local-time.ts'

// Instants are epoch milliseconds. Null means that Instagram did not say, which is never the same as zero.

/** What a post is about. Null until it has been labelled. */
export interface PostLabels {
  subject: string | null
  hook: string | null
  isSponsored: boolean | null
}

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
  /** Reels only: the average time watched. */
  watchSeconds: number | null
  /** Reels only: the percentage of plays, from 0 to 100, that were left within three seconds. */
  skipRate: number | null
  /** What people did after seeing it. Instagram gives these three for feed posts, never for reels. */
  follows: number | null
  profileVisits: number | null
  bioLinkTaps: number | null
  /** A reel shown only to non-followers: the creator's word, else Instagram's hint. It sets no baseline. */
  isTrial: boolean
  /** Another account owns it, so it reached that audience too, and only its likes and comments are known. */
  isCollab: boolean
  labels: PostLabels
}

/** A story as last read before it expired. */
export interface Story {
  id: string
  postedAt: number
  caption: string | null
  reach: number | null
  views: number | null
  replies: number | null
  shares: number | null
  follows: number | null
  profileVisits: number | null
  /** Taps on its link sticker. */
  linkTaps: number | null
}

/** The distinct accounts that anything of the creator's reached in a window, ads included. Windows never add up. */
export interface ReachSplit {
  days: number
  endsAt: number
  followers: number
  nonFollowers: number
}

/** Someone else's words, under one of the creator's posts. Its author is not kept. */
export interface PostComment {
  id: string
  postId: string
  text: string
  postedAt: number
  likes: number | null
  /** The creator has replied to it. */
  isAnswered: boolean
}

/** Data that Instagram may withhold. `watchTime` includes skip rate; `postActions` is follows, visits and link taps. */
export type OptionalData = 'watchTime' | 'postActions' | 'reachSplit' | 'stories' | 'comments' | 'collabs'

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
  /** Newest first, from the day of connection: Instagram keeps none past 24 hours. */
  stories: Story[]
  /** Newest first, and the longer first of two that end together. */
  reachSplits: ReachSplit[]
  /** Newest first: the latest top-level comments on recent posts, not all that `comments` counts. */
  recentComments: PostComment[]
  /** Why a kind of data is missing, as a sentence for the creator. With no entry, empty means that there is none. */
  whyMissing: Partial<Record<OptionalData, string>>
  syncedAt: number
  /** From an export of posts. It has one follower count, and no audience, link or following; an empty bio is unknown. */
  isSnapshot?: boolean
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
    watchSeconds: post.watchSeconds,
    skipRate: post.skipRate,
    follows: post.follows,
    profileVisits: post.profileVisits,
    bioLinkTaps: post.bioLinkTaps,
    isTrial: post.isTrial,
    isCollab: post.isCollab,
    labels: post.labels,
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
