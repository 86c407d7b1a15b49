import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { listThreadsInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import { useIsOnline } from '@/lib/connectivity'
import { usePagedQuery } from '@/lib/use-paged-query'

import { NewChatComposer } from './NewChatComposer'
import { ThreadsContent } from './ThreadsContent'
import { useDeleteThread } from './use-delete-thread'

export function ThreadsScreen(): ReactNode {
  const deleteThread = useDeleteThread()
  return (
    <ThreadsContent
      threads={usePagedQuery(listThreadsInfiniteOptions())}
      composer={<NewChatComposer />}
      isOnline={useIsOnline()}
      onStart={() => router.push('/chat/new')}
      onOpen={id => router.push(`/chat/${id}`)}
      onDelete={({ id, title }) => void deleteThread(id, title)}
    />
  )
}
