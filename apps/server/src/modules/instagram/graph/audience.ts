import type { Demographics } from '@iaa/analytics'

import type { GraphClient } from './client.ts'
import { optional } from './failure.ts'
import type { BreakdownRow } from './insights.ts'
import { breakdownRowsSchema } from './insights.ts'

/** A part that failed or came back empty is left out. */
export async function readDemographics(graph: GraphClient, igUserId: string): Promise<Partial<Demographics>> {
  const [ageGender, cities, countries] = await Promise.all(
    ['age,gender', 'city', 'country'].map(async breakdown => {
      const rows = await optional(
        graph.get(
          `${igUserId}/insights`,
          {
            metric: 'follower_demographics',
            period: 'lifetime',
            metric_type: 'total_value',
            timeframe: 'this_month',
            breakdown,
          },
          breakdownRowsSchema,
        ),
      )
      return rows?.length ? rows : undefined
    }),
  )
  const places = (rows: BreakdownRow[] | undefined, dimension: string): Demographics['cities'] | undefined =>
    rows
      ?.map(row => ({ name: row.of(dimension), followers: row.value }))
      .sort((a, b) => b.followers - a.followers || a.name.localeCompare(b.name))
  return {
    ageGender: ageGender?.map(row => ({ age: row.of('age'), gender: row.of('gender'), followers: row.value })),
    cities: places(cities, 'city'),
    countries: places(countries, 'country'),
  }
}

/** One total for the days from one of Instagram's midnights to another, or nothing where it does not offer one. */
export async function readByFollowType(
  graph: GraphClient,
  igUserId: string,
  metric: 'reach' | 'follows_and_unfollows',
  startsAt: Date,
  endsAt: Date,
): Promise<{ followers: number; nonFollowers: number } | undefined> {
  // Both ends may be inclusive, and the day that ends at the start must stay out either way.
  const window = { since: startsAt.getTime() / 1000 + 1, until: endsAt.getTime() / 1000 }
  const rows = await graph.get(
    `${igUserId}/insights`,
    { metric, period: 'day', metric_type: 'total_value', breakdown: 'follow_type', ...window },
    breakdownRowsSchema,
  )
  const [followers, nonFollowers] = ['FOLLOWER', 'NON_FOLLOWER'].map(
    followType => rows?.find(row => row.of('follow_type') === followType)?.value,
  )
  if ((followers ?? nonFollowers) !== undefined) return { followers: followers ?? 0, nonFollowers: nonFollowers ?? 0 }
}

export async function readFollows(
  graph: GraphClient,
  igUserId: string,
  startsAt: Date,
  endsAt: Date,
): Promise<{ follows: number; unfollows: number } | undefined> {
  const total = await optional(readByFollowType(graph, igUserId, 'follows_and_unfollows', startsAt, endsAt))
  return total && { follows: total.followers, unfollows: total.nonFollowers }
}
