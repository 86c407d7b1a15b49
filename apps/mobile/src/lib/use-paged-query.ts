import type { ErrorBody, Page } from '@iaa/contracts'
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>

// Only these two: the generator's types for the other options do not resolve.
type PagedOptions<Item, Key extends QueryKey, Cursor> = Pick<
  UseInfiniteQueryOptions<Page<Item>, ErrorBody, InfiniteData<Page<Item>>, Key, Cursor>,
  'queryKey' | 'queryFn'
>

/** Runs a generated `…InfiniteOptions()` with the API's cursors. */
export function usePagedQuery<Item, Key extends QueryKey, Cursor>(
  options: PagedOptions<Item, Key, Cursor>,
): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, ErrorBody, InfiniteData<Page<Item>>, Key, Cursor>({
    ...options,
    // The generated query reads an object as "no cursor". Unlike undefined, it survives being stored as JSON.
    initialPageParam: {} as Cursor,
    getNextPageParam: page => page.next as Cursor,
  })
}

export function usePagedItems<Item>({ data }: PagedQuery<Item>): Item[] {
  return useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data])
}

export async function loadNextPage<Item>(query: PagedQuery<Item>): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return
  // By default this would cancel a refresh that is under way, and lose the new items. It joins it instead, then asks again.
  const { data, isError } = await query.fetchNextPage({ cancelRefetch: false })
  if (!isError && data?.pages.length === query.data?.pages.length) await query.fetchNextPage({ cancelRefetch: false })
}
