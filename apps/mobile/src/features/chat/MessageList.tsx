import type { ChatMessage } from '@iaa/contracts'
import type { FlashListRef } from '@shopify/flash-list'
import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useEffect, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { Platform } from 'react-native'

import { SPACE } from '@/theme'

import type { MessageHandlers } from './Message'
import { Message } from './Message'

/** How much of a long question stays above its reply, in points. */
const QUESTION_ROOM = 160

export interface MessageListProps extends MessageHandlers {
  /** Oldest first. */
  messages: ChatMessage[]
  header: ReactElement | null
  footer: ReactElement | null
  onReachOldest: () => void
}

export function MessageList({ messages, header, footer, onReachOldest, ...handlers }: MessageListProps): ReactNode {
  const listRef = useRef<FlashListRef<ChatMessage>>(null)
  const scrollRef = useRef({ offset: 0, isFollowing: true })
  const newestId = messages.at(-1)?.id

  function findQuestion(): { top: number; height: number } {
    const list = listRef.current
    const question = list?.getLayout(Math.max(messages.length - 2, 0))
    return list && question
      ? { top: list.getFirstItemOffset() + question.y, height: question.height }
      : { top: 0, height: 0 }
  }

  // A reply is followed as it grows, but only until its question reaches the top: the answer comes first, and must stay in sight.
  function followReply(): void {
    const { top, height } = findQuestion()
    const offset = top + (messages.length > 1 ? Math.max(height - QUESTION_ROOM, 0) : 0)
    if (scrollRef.current.isFollowing && offset > scrollRef.current.offset)
      listRef.current?.scrollToOffset({ offset, animated: false })
  }

  function noteScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const isAtEnd = contentOffset.y + layoutMeasurement.height > contentSize.height - SPACE.sm
    // FlashList repeats its opening scroll for a moment, and can undo `followReply`. That is not the reader going back.
    const isAtQuestion = Math.abs(contentOffset.y - findQuestion().top) < 1
    const wentBack = contentOffset.y < scrollRef.current.offset && !isAtQuestion
    scrollRef.current = {
      offset: contentOffset.y,
      isFollowing: isAtEnd || (scrollRef.current.isFollowing && !wentBack),
    }
    if (isAtQuestion) followReply()
  }

  useEffect(() => {
    scrollRef.current.isFollowing = true
  }, [newestId])

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={message => message.id}
      getItemType={message => message.role}
      renderItem={({ item, index }) => <Message message={item} isAsked={index > 0} {...handlers} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialScrollIndex={Math.max(messages.length - 2, 0)}
      onStartReached={onReachOldest}
      onStartReachedThreshold={1}
      onScroll={noteScroll}
      onContentSizeChange={followReply}
      onLayout={followReply}
      keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACE.lg }}
    />
  )
}
