import { clamp, mapValues, orderBy, pick } from 'es-toolkit'

import type { AccountFile, FilePost } from '../account-file.ts'
import type { Dice } from '../dice.ts'

type Counts = Record<'likes' | 'comments' | 'reach' | 'saves' | 'shares' | 'views', number>

const GROWING = [
  'likes',
  'comments',
  'reach',
  'saves',
  'shares',
  'views',
  'follows',
  'profileVisits',
  'bioLinkTaps',
] as const

// Likes against an average post; the others for each like.
const BY_FORMAT = {
  reel: { likes: 1.3, reach: 15, saves: 0.09, shares: 0.07, views: 24 },
  carousel: { likes: 1, reach: 9, saves: 0.3, shares: 0.04, views: 15 },
  image: { likes: 0.72, reach: 8, saves: 0.05, shares: 0.015, views: 10 },
  video: { likes: 0.6, reach: 9, saves: 0.05, shares: 0.02, views: 13 },
}

/** The counts that a post ends up with. Reels travel, carousels get saved and questions draw comments. */
export function finalCounts(
  dice: Dice,
  mediaType: FilePost['mediaType'],
  averageLikes: number,
  asksQuestion: boolean,
): Counts {
  const format = BY_FORMAT[mediaType]
  const likes = averageLikes * format.likes * dice.between(0.8, 1.22)
  const reach = likes * format.reach * dice.between(0.85, 1.15)
  return mapValues(
    {
      likes,
      comments: likes * (asksQuestion ? 0.07 : 0.033) * dice.between(0.7, 1.3),
      reach,
      saves: likes * format.saves * dice.between(0.7, 1.3),
      shares: likes * format.shares * dice.between(0.6, 1.4),
      views: (reach * format.views) / format.reach,
    },
    Math.round,
  )
}

/** Reels that travel hold people longer. Carousels win follows, and posts about the shop send people to the link. */
export function finalAttention(dice: Dice, { mediaType, reach, caption }: FilePost, hold: number): Partial<FilePost> {
  const tenths = (value: number): number => Math.round(value * 10) / 10
  if (mediaType === 'reel')
    return {
      watchSeconds: tenths(dice.between(7.5, 11) * hold),
      skipRate: tenths(dice.between(39, 49) / Math.sqrt(hold)),
    }
  const isAboutShop = /\b(?:shop|sale)\b/i.test(caption!.split('\n')[0]!)
  const visits = reach! * dice.between(0.014, 0.022) * (isAboutShop ? 1.8 : 1)
  return {
    profileVisits: Math.round(visits),
    follows: Math.round(reach! * (mediaType === 'carousel' ? 0.004 : 0.0012) * dice.between(0.7, 1.3)),
    bioLinkTaps: Math.round(visits * (isAboutShop ? 0.3 : 0.06) * dice.between(0.7, 1.3)),
  }
}

const HOUR_MS = 3_600_000
const SETTLED_AFTER_HOURS = 14 * 24
const HALF_AFTER_HOURS = 5
const curve = (hours: number): number => hours / (hours + HALF_AFTER_HOURS)

/** The part of its final counts that something has gathered by `now`. */
export function shareGathered(postedAt: string, now: Date): number {
  const hours = (now.getTime() - Date.parse(postedAt)) / HOUR_MS
  return curve(clamp(hours, 0, SETTLED_AFTER_HOURS)) / curve(SETTLED_AFTER_HOURS)
}

/** When a post has gathered that part of its final counts. */
export function instantOfShare({ postedAt }: FilePost, share: number): string {
  const height = share * curve(SETTLED_AFTER_HOURS)
  return new Date(Date.parse(postedAt) + ((HALF_AFTER_HOURS * height) / (1 - height)) * HOUR_MS).toISOString()
}

/** The posts that exist at `now`, newest first, each with what it has gathered so far. */
export function postsAt(now: Date, finished: FilePost[]): FilePost[] {
  const exists = ({ postedAt }: { postedAt: string }): boolean => Date.parse(postedAt) <= now.getTime()
  return orderBy(finished.filter(exists), ['postedAt'], ['desc']).map(post => {
    const share = shareGathered(post.postedAt, now)
    const counts = mapValues(pick(post, GROWING), count => count && Math.round(count * share))
    return { ...post, ...(counts as Counts), commentList: post.commentList?.filter(exists) }
  })
}

const AGES = { '13-17': 0.01, '18-24': 0.15, '25-34': 0.39, '35-44': 0.25, '45-54': 0.11, '55-64': 0.05, '65+': 0.02 }
const GENDERS = { F: 0.73, M: 0.22, U: 0.05 }
const CITIES = {
  'Portland, Oregon': 0.058,
  'London, England': 0.047,
  'New York, New York': 0.041,
  'Seattle, Washington': 0.03,
  'Melbourne, Victoria': 0.022,
  'Toronto, Ontario': 0.019,
  'Berlin, Berlin': 0.012,
}
const COUNTRIES = { US: 0.47, GB: 0.14, CA: 0.08, AU: 0.07, DE: 0.05, NL: 0.03, FR: 0.02, JP: 0.02 }

export function audienceOf(followers: number): AccountFile['demographics'] {
  const places = (shares: Record<string, number>): { name: string; followers: number }[] =>
    Object.entries(shares).map(([name, share]) => ({ name, followers: Math.round(followers * share) }))
  return {
    ageGender: Object.entries(AGES).flatMap(([age, ageShare]) =>
      Object.entries(GENDERS).map(([gender, share]) => ({
        age,
        gender,
        followers: Math.round(followers * ageShare * share),
      })),
    ),
    cities: places(CITIES),
    countries: places(COUNTRIES),
  }
}
