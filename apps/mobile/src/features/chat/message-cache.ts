import type { ChatMessage, Exchange, Page } from '@iaa/contracts'
import type { InfiniteData, QueryKey } from '@tanstack/react-query'

import {
  getThreadQueryKey,
  listMessagesInfiniteQueryKey,
  listThreadsInfiniteQueryKey,
} from '@/api/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query-client'

/** The key of the mutation that sends a message. */
export const SENDING = ['sendMessage']

type History = InfiniteData<Page<ChatMessage>>

const historyKey = (id: string): QueryKey => listMessagesInfiniteQueryKey({ path: { id } })

function editHistory(threadId: string, edit: (items: ChatMessage[], pageNumber: number) => ChatMessage[]): void {
  const queryKey = historyKey(threadId)
  queryClient.setQueryData<History>(
    queryKey,
    history =>
      history && {
        ...history,
        pages: history.pages.map((page, pageNumber) => ({ ...page, items: edit(page.items, pageNumber) })),
      },
  )
}

/** Puts a sent message and its reply at the end of their thread, without reading the thread again. */
export function addExchange({ question, reply }: Exchange): void {
  const queryKey = historyKey(question.threadId)
  editHistory(question.threadId, (items, pageNumber) =>
    pageNumber > 0 || items.some(item => item.id === reply.id) ? items : [reply, question, ...items],
  )
  // A read that is under way may have been answered before the message was stored.
  if (queryClient.isFetching({ queryKey }) > 0) void queryClient.invalidateQueries({ queryKey })
  // The thread has moved to the top of the list, and its first message gives it a title.
  void queryClient.invalidateQueries({ queryKey: listThreadsInfiniteQueryKey() })
  void queryClient.invalidateQueries({ queryKey: getThreadQueryKey({ path: { id: question.threadId } }) })
}

export function findMessage(threadId: string, messageId: string): ChatMessage | undefined {
  return queryClient
    .getQueryData<History>(historyKey(threadId))
    ?.pages.flatMap(page => page.items)
    .find(item => item.id === messageId)
}

/** Answers can arrive out of order, so a finished reply is never replaced. */
export function updateMessage(message: ChatMessage): void {
  editHistory(message.threadId, items =>
    items.map(item => (item.id === message.id && item.status !== 'done' ? message : item)),
  )
}

/** A thread that was just made is known to be empty, so it opens with nothing to wait for. */
export function startHistory(threadId: string): void {
  queryClient.setQueryData<History>(historyKey(threadId), { pages: [{ items: [], next: null }], pageParams: [{}] })
}

/** Every page that is held is read again on each refresh, so older ones are dropped when the thread is closed. */
export function keepNewestPage(threadId: string): void {
  const queryKey = historyKey(threadId)
  const history = queryClient.getQueryData<History>(queryKey)
  if (history && history.pages.length > 1)
    queryClient.setQueryData<History>(
      queryKey,
      { pages: history.pages.slice(0, 1), pageParams: history.pageParams.slice(0, 1) },
      { updatedAt: 0 },
    )
}
