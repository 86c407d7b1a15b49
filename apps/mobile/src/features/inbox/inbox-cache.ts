import type { InboxItem, InboxSummary, Page } from '@iaa/contracts'
import type { InfiniteData } from '@tanstack/react-query'

import { listInbox } from '@/api'
import { getInboxItemOptions, getInboxItemQueryKey, listInboxInfiniteQueryKey } from '@/api/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query-client'
import type { PagedQuery } from '@/lib/use-paged-query'
import { useSummaryList } from '@/lib/use-summary-list'

import { addReadMark } from './read-marks'

type CachedList = InfiniteData<Page<InboxSummary>>

export function useInbox(): PagedQuery<InboxSummary> {
  return useSummaryList(
    listInboxInfiniteQueryKey(),
    query => listInbox({ query, throwOnError: true }),
    id => getInboxItemOptions({ path: { id } }),
  )
}

/** Shows the change at once. Offline, the server is told when the connection returns. */
export function setRead(id: string, isRead: boolean): void {
  const marked = <Item extends Pick<InboxItem, 'id' | 'isRead'>>(item: Item): Item =>
    item.id === id ? { ...item, isRead } : item
  queryClient.setQueryData<InboxItem>(getInboxItemQueryKey({ path: { id } }), item => item && marked(item))
  queryClient.setQueryData<CachedList>(
    listInboxInfiniteQueryKey(),
    list => list && { ...list, pages: list.pages.map(page => ({ ...page, items: page.items.map(marked) })) },
  )
  addReadMark({ id, isRead })
}
