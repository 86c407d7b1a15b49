import { mapValues, pick } from 'es-toolkit'

import type { AccountFile, FilePost } from '../account-file.ts'
import type { Dice } from '../dice.ts'

const COUNTS = ['likes', 'comments', 'reach', 'saves', 'shares', 'views'] as const
type Counts = Record<(typeof COUNTS)[number], number>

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

const SETTLED_AFTER_HOURS = 14 * 24
const curve = (hours: number): number => hours / (hours + 5)

/** The posts that exist at `now`, newest first, each with the part of its final counts that it has gathered. */
export function postsAt(now: Date, finished: FilePost[]): FilePost[] {
  return finished.toReversed().flatMap(post => {
    const hours = (now.getTime() - Date.parse(post.postedAt)) / 3_600_000
    const share = curve(Math.min(hours, SETTLED_AFTER_HOURS)) / curve(SETTLED_AFTER_HOURS)
    return hours < 0 ? [] : { ...post, ...mapValues(pick(post, COUNTS), count => Math.round(count! * share)) }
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
