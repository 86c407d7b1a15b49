import type { InboxItem, Page } from '@iaa/contracts'
import type { InfiniteData } from '@tanstack/react-query'

import { getInboxItemQueryKey, listInboxInfiniteQueryKey } from '@/api/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query-client'

import { addReadMark } from './read-marks'

type CachedList = InfiniteData<Page<InboxItem>>

/** The list holds each item's full text, so an item opens at once, and offline. */
export function findInList(id: string): InboxItem | undefined {
  return queryClient
    .getQueryData<CachedList>(listInboxInfiniteQueryKey())
    ?.pages.flatMap(page => page.items)
    .find(item => item.id === id)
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
