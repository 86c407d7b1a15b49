import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { GraphFailure, orFailure } from './failure.ts'
import { followerCount, optionalCount, storableText } from './shapes.ts'

/** By Meta's names. One that it left out is absent. */
export type InsightValues = Partial<Record<string, number | null>>

const FRACTIONAL = ['ig_reels_avg_watch_time', 'reels_skip_rate']
const optionalAmount = z.number().nonnegative().nullable().catch(null)

export const metricsSchema = z
  .object({
    data: z.array(z.object({ name: z.string(), values: z.array(z.object({ value: z.unknown() })).catch([]) })),
  })
  .transform(({ data }): InsightValues =>
    Object.fromEntries(
      data.map(({ name, values }) => [
        name,
        (FRACTIONAL.includes(name) ? optionalAmount : optionalCount).parse(values[0]?.value),
      ]),
    ),
  )

export interface BreakdownRow {
  /** Looked up by key, since the order and number of dimensions vary. */
  of: (dimension: string) => string
  value: number
}

const breakdownSchema = z.object({
  dimension_keys: z.array(z.string()),
  results: z.array(z.object({ dimension_values: z.array(storableText), value: followerCount })).default([]),
})

/** Null where Instagram gave no total at all. */
export const breakdownRowsSchema = z
  .object({
    data: z.array(z.object({ total_value: z.object({ breakdowns: z.array(breakdownSchema).default([]) }).nullish() })),
  })
  .transform(({ data }): BreakdownRow[] | null => {
    if (!data[0]?.total_value) return null
    const { dimension_keys: keys = [], results = [] } = data[0].total_value.breakdowns[0] ?? {}
    return results.map(({ dimension_values, value }) => ({
      of: dimension => dimension_values[keys.indexOf(dimension)] ?? '',
      value,
    }))
  })

function isRefused(outcome: InsightValues | GraphFailure): boolean {
  return outcome instanceof GraphFailure && outcome.kind === 'refused'
}

/** Reads one set of metrics for post after post, keeping those that each allows. */
export class MetricReader {
  readonly #graph: GraphClient
  readonly #metrics: string[]
  /** The metrics that worked for the last post that refused the full set. */
  #fewerMetrics: string[] = []

  constructor(graph: GraphClient, metrics: string[]) {
    this.#graph = graph
    this.#metrics = metrics
  }

  async read(mediaId: string): Promise<InsightValues> {
    let outcome = await this.#ask(mediaId, this.#metrics)
    if (isRefused(outcome) && this.#fewerMetrics.length > 0) outcome = await this.#ask(mediaId, this.#fewerMetrics)
    if (isRefused(outcome)) return this.#askOneByOne(mediaId)
    return outcome instanceof GraphFailure ? Promise.reject(outcome) : outcome
  }

  /** One unsupported metric fails a whole call, and only the localised message says which. */
  async #askOneByOne(mediaId: string): Promise<InsightValues> {
    const accepted: InsightValues = {}
    for (const metric of this.#metrics) {
      const outcome = await this.#ask(mediaId, [metric])
      if (!(outcome instanceof GraphFailure)) accepted[metric] = outcome[metric]
      else if (!isRefused(outcome)) throw outcome
    }
    this.#fewerMetrics = Object.keys(accepted)
    return this.#fewerMetrics.length > 0 ? accepted : Promise.reject(new GraphFailure('refused'))
  }

  #ask(mediaId: string, metrics: string[]): Promise<InsightValues | GraphFailure> {
    return orFailure(this.#graph.get(`${mediaId}/insights`, { metric: metrics.join(',') }, metricsSchema))
  }
}
