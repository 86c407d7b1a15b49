import { useMutation, useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { useCallback, useEffect, useMemo } from 'react'

import {
  getThreadOptions,
  listMessagesInfiniteOptions,
  retryMessageMutation,
  stopMessageMutation,
} from '@/api/@tanstack/react-query.gen'
import { IconButton, NextPageState, Notice, Page, QueryPlaceholder } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { goBack } from '@/lib/navigation'
import { loadNextPage, usePagedItems, usePagedQuery } from '@/lib/use-paged-query'

import { Composer } from './Composer'
import { keepNewestPage, updateMessage } from './message-cache'
import { MessageList } from './MessageList'
import { Suggestions } from './Suggestions'
import { useDeleteThread } from './use-delete-thread'
import { useSender } from './use-sender'

const leave = (): void => goBack('/chat')

export function Thread({ id }: { id: string }): ReactNode {
  const isOnline = useIsOnline()
  const thread = useQuery(getThreadOptions({ path: { id } }))
  const history = usePagedQuery(listMessagesInfiniteOptions({ path: { id } }))
  const newestFirst = usePagedItems(history)
  const messages = useMemo(() => [...newestFirst].reverse(), [newestFirst])
  const sender = useSender(id)
  const deleteThread = useDeleteThread(leave)
  const { mutate: stop } = useMutation(stopMessageMutation())
  const { mutate: retry } = useMutation({ ...retryMessageMutation(), onSuccess: updateMessage })
  const retryReply = useCallback((messageId: string) => retry({ path: { id: messageId } }), [retry])
  useEffect(() => () => keepNewestPage(id), [id])

  if (thread.error?.code === 'not_found' || thread.error?.fields) {
    return (
      <Page kind="detail" title="Chat" backTo="/chat">
        <Notice
          icon={MessageCircleOff}
          title="This chat is gone"
          detail="It may have been deleted on another device."
          action={{ label: 'Go back', onPress: leave }}
        />
      </Page>
    )
  }

  const title = thread.data?.title ?? 'Chat'
  const underWay = newestFirst.find(message => message.status === 'sending')
  const followUps = newestFirst[0]?.result?.followUps

  return (
    <Page
      kind="detail"
      title={title}
      backTo="/chat"
      scrolls={false}
      actions={
        <IconButton
          kind="quiet"
          icon={Trash}
          label="Delete chat"
          disabled={!isOnline}
          onPress={() => void deleteThread(id, title)}
        />
      }
      footer={
        <Composer
          sender={sender}
          placeholder="Ask a follow-up"
          onStop={underWay && (() => stop({ path: { id: underWay.id } }))}
        />
      }
    >
      {history.data ? (
        <MessageList
          messages={messages}
          header={<NextPageState query={history} />}
          footer={followUps && !underWay ? <Suggestions questions={followUps} onAsk={sender.send} /> : null}
          onReachOldest={() => loadNextPage(history)}
          onRetry={retryReply}
        />
      ) : (
        <QueryPlaceholder query={history} />
      )}
    </Page>
  )
}

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <Thread key={id} id={id} />
}
