import type { InboxItem, Page } from '@iaa/contracts'
import type { InfiniteData } from '@tanstack/react-query'
import { useMutation } from '@tanstack/react-query'

import {
  getInboxItemQueryKey,
  listInboxInfiniteQueryKey,
  updateInboxItemMutation,
} from '@/api/@tanstack/react-query.gen'
import { queryClient, refreshTopics } from '@/lib/query-client'

type CachedList = InfiniteData<Page<InboxItem>>

/** The list holds each item's full text, so an item opens at once, and offline. */
export function findInList(id: string): InboxItem | undefined {
  return queryClient
    .getQueryData<CachedList>(listInboxInfiniteQueryKey())
    ?.pages.flatMap(page => page.items)
    .find(item => item.id === id)
}

/** Shows the change at once. Offline, the server is told when the connection returns. */
export function useSetRead(): (id: string, isRead: boolean) => void {
  const { mutate } = useMutation({
    ...updateInboxItemMutation(),
    networkMode: 'online',
    scope: { id: 'inbox-read' },
    onSettled: () => void refreshTopics('inbox'),
  })
  return (id, isRead) => {
    const marked = (item: InboxItem): InboxItem => (item.id === id ? { ...item, isRead } : item)
    queryClient.setQueryData<InboxItem>(getInboxItemQueryKey({ path: { id } }), item => item && marked(item))
    queryClient.setQueryData<CachedList>(
      listInboxInfiniteQueryKey(),
      list => list && { ...list, pages: list.pages.map(page => ({ ...page, items: page.items.map(marked) })) },
    )
    mutate({ path: { id }, body: { isRead } })
  }
}
