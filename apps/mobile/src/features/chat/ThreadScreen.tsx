import type { ChatMessage, Result } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import type { ReactNode } from 'react'
import { useCallback, useEffect, useMemo } from 'react'

import {
  getThreadOptions,
  listMessagesInfiniteOptions,
  retryMessageMutation,
  stopMessageMutation,
} from '@/api/@tanstack/react-query.gen'
import { NextPageState, Notice, Page, QueryPlaceholder } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { openReport } from '@/features/results/report'
import { useIsOnline } from '@/lib/connectivity'
import { goBack } from '@/lib/navigation'
import { loadNextPage, usePagedItems, usePagedQuery } from '@/lib/use-paged-query'

import { Composer } from './Composer'
import { makeTool } from './make-tool'
import { keepNewestPage, updateMessage } from './message-cache'
import { useReplyProgress } from './reply-stream'
import { ReplyUnderWay } from './ReplyUnderWay'
import { ThreadContent } from './ThreadContent'
import { useDeleteThread } from './use-delete-thread'
import { useSender } from './use-sender'

const leave = (): void => goBack('/chat')
const report = (result: Result): void => openReport('chat', result)
const renderUnderWay = (reply: ChatMessage): ReactNode => <StreamedReply key={reply.id} reply={reply} />

function StreamedReply({ reply }: { reply: ChatMessage }): ReactNode {
  return <ReplyUnderWay {...useReplyProgress(reply)} />
}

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
  const makeToolOf = useCallback((replyId: string) => makeTool(messages, replyId), [messages])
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

  return (
    <ThreadContent
      title={title}
      messages={messages}
      placeholder={history.data ? undefined : <QueryPlaceholder query={history} />}
      header={<NextPageState query={history} />}
      banner={<ReconnectBanner />}
      composer={
        <Composer
          sender={sender}
          placeholder="Ask a follow-up"
          onStop={underWay && (() => stop({ path: { id: underWay.id } }))}
        />
      }
      isOnline={isOnline}
      renderUnderWay={renderUnderWay}
      onAsk={sender.send}
      onDelete={() => void deleteThread(id, title)}
      onMakeTool={makeToolOf}
      onReachOldest={() => void loadNextPage(history)}
      onReport={report}
      onRetry={retryReply}
    />
  )
}

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <Thread key={id} id={id} />
}
