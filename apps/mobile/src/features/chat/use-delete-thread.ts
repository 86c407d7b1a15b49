import type { ChatThread, Page } from '@iaa/contracts'
import type { InfiniteData } from '@tanstack/react-query'
import { useMutation } from '@tanstack/react-query'

import { deleteThreadMutation, listThreadsInfiniteQueryKey } from '@/api/@tanstack/react-query.gen'
import { askToDelete } from '@/components'
import { queryClient } from '@/lib/query-client'

import { writeDraft } from './drafts'
import { dropUnconfirmed } from './unconfirmed-sends'

export function useDeleteThread(onDeleted?: () => void): (id: string, title: string) => Promise<void> {
  const { mutate } = useMutation({
    ...deleteThreadMutation(),
    onSuccess: (_, { path }) => {
      writeDraft(path.id, '')
      dropUnconfirmed(path.id)
      // Without waiting for the list, so that the offline copy drops it even if the network goes now.
      queryClient.setQueryData<InfiniteData<Page<ChatThread>>>(
        listThreadsInfiniteQueryKey(),
        list =>
          list && {
            ...list,
            pages: list.pages.map(page => ({ ...page, items: page.items.filter(thread => thread.id !== path.id) })),
          },
      )
      onDeleted?.()
      return queryClient.invalidateQueries({ queryKey: listThreadsInfiniteQueryKey() })
    },
  })

  return async (id, title) => {
    if (await askToDelete('Delete this chat?', `“${title}” and its messages will be gone for good.`))
      mutate({ path: { id } })
  }
}
