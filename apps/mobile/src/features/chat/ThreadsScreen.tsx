import { router } from 'expo-router'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import SquarePen from 'lucide-react-native/icons/square-pen'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'

import { listThreadsInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import { IconButton, Page, PagedList, Row } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { usePagedQuery } from '@/lib/use-paged-query'

import { NewChatComposer } from './NewChatComposer'
import { useDeleteThread } from './use-delete-thread'

const startChat = (): void => router.push('/chat/new')

export function ThreadsScreen(): ReactNode {
  const isOnline = useIsOnline()
  const threads = usePagedQuery(listThreadsInfiniteOptions())
  const deleteThread = useDeleteThread()

  return (
    <Page
      kind="root"
      title="Chat"
      scrolls={false}
      actions={<IconButton icon={SquarePen} label="New chat" onPress={startChat} />}
      footer={<NewChatComposer />}
    >
      <PagedList
        query={threads}
        empty={{
          icon: MessageCircle,
          title: 'No chats yet',
          detail: 'Ask about your posts, your audience or your growth.',
          action: { label: 'See what you can ask', onPress: startChat },
        }}
        renderItem={({ id, title, updatedOn }) => (
          <Row
            title={title}
            detail={updatedOn}
            onPress={() => router.push(`/chat/${id}`)}
            control={
              <IconButton
                kind="quiet"
                icon={Trash}
                label={`Delete ${title}`}
                disabled={!isOnline}
                onPress={() => void deleteThread(id, title)}
              />
            }
          />
        )}
      />
    </Page>
  )
}
