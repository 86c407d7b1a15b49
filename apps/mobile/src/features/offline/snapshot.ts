import type { Home, Page } from '@iaa/contracts'
import type { DehydratedState, InfiniteData, QueryKey } from '@tanstack/react-query'

import type * as api from '@/api/sdk.gen'

type StoredQuery = DehydratedState['queries'][number]
type PagedData = InfiniteData<Page<{ id: string }>>

/** The reads that are kept on the device, in the order that they get room. */
export const KEPT_OPERATIONS: (keyof typeof api)[] = [
  'getServerInfo',
  'getMe',
  'getInstagramStatus',
  'getHome',
  'getUsage',
  'getSubscription',
  'countUnread',
  'listTools',
  'listNotes',
  'listThreads',
  'listInbox',
  'listToolRuns',
  'getAutomationRun',
  'getInboxItem',
  'getToolRun',
  'getThread',
  'listMessages',
]

/** Android cannot read back a stored value above 2 MB. */
export const MAX_BYTES = 1_500_000
const MAX_PAGES = 2

/** The generated client puts a request's parts in its key's first item. */
function requestOf(queryKey: QueryKey): {
  _id: keyof typeof api
  _infinite?: boolean
  path?: { id: string }
  query?: { toolId?: string }
} {
  return queryKey[0] as ReturnType<typeof requestOf>
}

function rankOf({ queryKey }: Pick<StoredQuery, 'queryKey'>): number {
  return KEPT_OPERATIONS.indexOf(requestOf(queryKey)._id)
}

/** What was read stays good when a later refresh fails, unless the server said that it is gone. */
export function isKept(query: Pick<StoredQuery, 'queryKey' | 'state'>): boolean {
  // A tool's own recent runs are refreshed only when it is opened, so they could hold deleted results.
  return (
    rankOf(query) >= 0 &&
    !requestOf(query.queryKey).query?.toolId &&
    query.state.data !== undefined &&
    query.state.error?.code !== 'not_found'
  )
}

/** Marked as out of date, so that it is shown at once and fetched again behind that. */
function trim(query: StoredQuery): StoredQuery {
  const paged = requestOf(query.queryKey)._infinite ? (query.state.data as PagedData) : undefined
  const data = paged
    ? { pages: paged.pages.slice(0, MAX_PAGES), pageParams: paged.pageParams.slice(0, MAX_PAGES) }
    : query.state.data
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchStatus: 'idle', isInvalidated: true },
  }
}

/** A single record is kept only while a list or Home leads to it. Those stay current, so they also tell of deletions on another device. */
function withoutOrphans(queries: StoredQuery[]): StoredQuery[] {
  const dataOf = (operation: keyof typeof api): unknown =>
    queries.find(({ queryKey }) => requestOf(queryKey)._id === operation)?.state.data
  const listed = queries
    .filter(({ queryKey }) => requestOf(queryKey)._infinite && !requestOf(queryKey).path)
    .flatMap(({ state }) => (state.data as PagedData).pages.flatMap(page => page.items))
  const reachable = new Set([
    ...listed.map(item => item.id),
    (dataOf('getHome') as Home | undefined)?.overview?.briefing.runId,
  ])
  return queries.filter(({ queryKey }) => {
    const { path } = requestOf(queryKey)
    return !path || reachable.has(path.id)
  })
}

/** The part of the cache that is written to the device: what matters most first, then what was read last. */
export function selectSnapshot(queries: StoredQuery[]): StoredQuery[] {
  const encoder = new TextEncoder()
  let room = MAX_BYTES
  return withoutOrphans(queries.map(trim))
    .sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const size = encoder.encode(JSON.stringify(query)).length
      const fits = size <= room
      room -= fits ? size : 0
      return fits
    })
}
