import type { ChatThread } from '@iaa/contracts'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import SquarePen from 'lucide-react-native/icons/square-pen'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'

import { IconButton, Page, PagedList, Row } from '@/components'
import type { PagedQuery } from '@/lib/use-paged-query'

interface Props {
  threads: PagedQuery<ChatThread>
  composer: ReactNode
  isOnline: boolean
  onStart: () => void
  onOpen: (id: string) => void
  onDelete: (thread: ChatThread) => void
}

export function ThreadsContent({ threads, composer, isOnline, onStart, onOpen, onDelete }: Props): ReactNode {
  return (
    <Page
      kind="root"
      title="Chat"
      scrolls={false}
      actions={<IconButton icon={SquarePen} label="New chat" onPress={onStart} />}
      footer={composer}
    >
      <PagedList
        query={threads}
        empty={{
          icon: MessageCircle,
          title: 'No chats yet',
          detail: 'Ask about your posts, your audience or your growth.',
          action: { label: 'See what you can ask', onPress: onStart },
        }}
        renderItem={thread => (
          <Row
            title={thread.title}
            detail={thread.updatedOn}
            onPress={() => onOpen(thread.id)}
            control={
              <IconButton
                kind="quiet"
                icon={Trash}
                label={`Delete ${thread.title}`}
                disabled={!isOnline}
                onPress={() => onDelete(thread)}
              />
            }
          />
        )}
      />
    </Page>
  )
}
