import type { AccountFile } from '../account-file.ts'
import type { Grant } from '../grants.ts'
import type { Faults, World } from '../world.ts'
import { refuse } from './errors.ts'

/** An authorised request about one account. */
export interface Call {
  world: World
  url: URL
  grant: Grant
  account: AccountFile
  faults: Faults
}

export function requireInsightsPermission({ grant }: Call): void {
  if (!grant.hasInsights) refuse(10, '(#10) Application does not have permission for this action')
}

export function breakdownOf(keys: string[], rows: [values: string[], value: number][]): object {
  return {
    total_value: {
      breakdowns: [
        { dimension_keys: keys, results: rows.map(([dimension_values, value]) => ({ dimension_values, value })) },
      ],
    },
  }
}

/** One page of a list. Cursors are there even when nothing follows; only `next` says that something does. */
export function pageOf(
  url: URL,
  data: unknown[],
  cursors: { before: string; after: string },
  hasMore: boolean,
): object {
  const next = new URL(url)
  next.searchParams.set('after', cursors.after)
  return data.length === 0 ? { data } : { data, paging: { cursors, next: hasMore ? next.href : undefined } }
}

export function pageSize(url: URL, largest = 100): number {
  return Math.min(Number(url.searchParams.get('limit')) || 25, largest)
}

/** The requested page of a short list, whose cursors are positions. */
export function pageFrom<Item>(url: URL, items: Item[], describe: (item: Item) => object, largest?: number): object {
  const start = Number(url.searchParams.get('after') ?? 0)
  const end = Math.min(items.length, start + pageSize(url, largest))
  return pageOf(
    url,
    items.slice(start, end).map(describe),
    { before: String(start), after: String(end) },
    end < items.length,
  )
}

/** "2027-01-03T17:05:09+0000" */
export function graphTime(instant: string): string {
  return `${new Date(instant).toISOString().slice(0, 19)}+0000`
}
