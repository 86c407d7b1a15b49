import type { Demographics } from '@iaa/analytics'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { optional } from './failure.ts'
import { followerCount, storableText } from './shapes.ts'

interface BreakdownRow {
  /** Looked up by key, since the order and number of dimensions vary. */
  of: (dimension: string) => string
  value: number
}

const breakdownSchema = z.object({
  dimension_keys: z.array(z.string()),
  results: z.array(z.object({ dimension_values: z.array(storableText), value: followerCount })).default([]),
})

const rowsSchema = z
  .object({
    data: z.array(z.object({ total_value: z.object({ breakdowns: z.array(breakdownSchema).default([]) }).optional() })),
  })
  .transform(({ data }): BreakdownRow[] => {
    const { dimension_keys: keys = [], results = [] } = data[0]?.total_value?.breakdowns[0] ?? {}
    return results.map(({ dimension_values, value }) => ({
      of: dimension => dimension_values[keys.indexOf(dimension)] ?? '',
      value,
    }))
  })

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
          rowsSchema,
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

/** One total for the whole window, or nothing where Instagram does not offer it. */
export async function readFollows(
  graph: GraphClient,
  igUserId: string,
  since: Date,
  until: Date,
): Promise<{ follows: number; unfollows: number } | undefined> {
  const window = { since: since.getTime() / 1000, until: until.getTime() / 1000 }
  const rows = await optional(
    graph.get(
      `${igUserId}/insights`,
      {
        metric: 'follows_and_unfollows',
        period: 'day',
        metric_type: 'total_value',
        breakdown: 'follow_type',
        ...window,
      },
      rowsSchema,
    ),
  )
  const total = (followType: string): number => rows?.find(row => row.of('follow_type') === followType)?.value ?? 0
  return rows?.length ? { follows: total('FOLLOWER'), unfollows: total('NON_FOLLOWER') } : undefined
}
