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

/** The fields that a request names, each from its reader. An unknown field fails the whole call, and a null is left out. */
export function selectFields(
  url: URL,
  readers: Record<string, (argument: string) => unknown>,
): Record<string, unknown> {
  const selected: Record<string, unknown> = { id: readers.id!('') }
  for (const [, name = '', argument = ''] of (url.searchParams.get('fields') ?? '').matchAll(
    /(\w+)(?:\.metric\(([^)]*)\))?/g,
  )) {
    if (!Object.hasOwn(readers, name)) refuse(100, `(#100) Tried accessing nonexisting field (${name})`)
    selected[name] = readers[name]!(argument) ?? undefined
  }
  return selected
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

export function pageSize(url: URL): number {
  return Math.min(Number(url.searchParams.get('limit')) || 25, 100)
}

/** "2027-01-03T17:05:09+0000" */
export function graphTime(instant: string): string {
  return `${new Date(instant).toISOString().slice(0, 19)}+0000`
}
