import type { ChatMessage } from '@iaa/contracts'
import type { FlashListRef } from '@shopify/flash-list'
import { FlashList } from '@shopify/flash-list'
import { sumBy } from 'es-toolkit'
import type { ReactElement, ReactNode } from 'react'
import { useEffect, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { Platform } from 'react-native'

import { SPACE } from '@/theme'

import type { MessageHandlers } from './Message'
import { Message } from './Message'

/** How much of a long question stays above its reply, in points. */
const QUESTION_ROOM = 160

/** About what fits in that room on a phone. */
const SHORT_QUESTION = { lines: 6, lineLength: 30 }

/**
 * A thread opens on its last question, or on the reply if the question is long. That has to be known before anything is
 * measured: FlashList repeats its opening scroll for a moment, and would undo a correction.
 */
function openingIndex(messages: ChatMessage[]): number {
  const paragraphs = messages.at(-2)?.text.split('\n') ?? []
  const lines = sumBy(paragraphs, ({ length }) => Math.ceil(length / SHORT_QUESTION.lineLength) || 1)
  return Math.max(messages.length - (lines > SHORT_QUESTION.lines ? 1 : 2), 0)
}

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
    const wentBack = contentOffset.y < scrollRef.current.offset
    scrollRef.current = {
      offset: contentOffset.y,
      isFollowing: isAtEnd || (scrollRef.current.isFollowing && !wentBack),
    }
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
      initialScrollIndex={openingIndex(messages)}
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
