import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query'
import { isEqual } from 'es-toolkit'
import { useEffect, useEffectEvent } from 'react'

import { isOnline } from './connectivity'
import { queryClient } from './query-client'
import type { ReadSummaries, Summary } from './summary-pages'
import { readSummaryPages } from './summary-pages'
import type { PagedQuery } from './use-paged-query'
import { usePagedItems, usePagedQuery } from './use-paged-query'

/** As many as the two pages that stay on the device. */
const KEPT_WHOLE = 60

type Item = Summary & { status?: string }
type WholeOptions = (id: string) => { queryKey: QueryKey }

/** A finished item's text never changes, so it is fetched once. What can change is in its summary. */
async function keepWhole({ position: _, ...summary }: Item, wholeOptions: WholeOptions): Promise<void> {
  const options = wholeOptions(summary.id) as FetchQueryOptions<Partial<Item>>
  const whole = queryClient.getQueryData<Partial<Item>>(options.queryKey)
  if (!whole || whole.status !== summary.status) await queryClient.prefetchQuery({ ...options, staleTime: 0 })
  else if (!isEqual(whole, { ...whole, ...summary }))
    queryClient.setQueryData(options.queryKey, { ...whole, ...summary })
}

/** A list of summaries, whose newest items are also fetched whole, one after another, for reading offline. */
export function useSummaryList<Listed extends Item>(
  queryKey: QueryKey,
  read: ReadSummaries<Listed>,
  wholeOptions: WholeOptions,
): PagedQuery<Listed> {
  const list = usePagedQuery({ queryKey, queryFn: readSummaryPages(read) })
  const items = usePagedItems(list)

  const keepNewest = useEffectEvent(async (signal: AbortSignal) => {
    for (const item of items.slice(0, KEPT_WHOLE))
      if (isOnline() && !signal.aborted) await keepWhole(item, wholeOptions)
  })
  useEffect(() => {
    const superseded = new AbortController()
    void keepNewest(superseded.signal)
    return () => superseded.abort()
  }, [list.dataUpdatedAt])
  return list
}
