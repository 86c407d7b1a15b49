import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton, Page } from '@/components'
import { SPACE } from '@/theme'

import type { MessageListProps } from './MessageList'
import { MessageList } from './MessageList'
import { Suggestions } from './Suggestions'

interface Props extends Omit<MessageListProps, 'footer'> {
  title: string
  /** Shown in place of the messages until they are read. */
  placeholder?: ReactNode
  banner?: ReactNode
  composer: ReactNode
  isOnline: boolean
  onAsk: (question: string) => void
  onDelete: () => void
}

export function ThreadContent({
  title,
  placeholder,
  banner,
  composer,
  isOnline,
  onAsk,
  onDelete,
  ...list
}: Props): ReactNode {
  const isWriting = list.messages.some(message => message.status === 'sending')
  const followUps = list.messages.at(-1)?.result?.followUps
  return (
    <Page
      kind="detail"
      title={title}
      backTo="/chat"
      scrolls={false}
      actions={<IconButton kind="quiet" icon={Trash} label="Delete chat" disabled={!isOnline} onPress={onDelete} />}
      footer={composer}
    >
      <View style={{ paddingHorizontal: SPACE.lg }}>{banner}</View>
      {placeholder ?? (
        <MessageList
          {...list}
          footer={followUps && !isWriting ? <Suggestions questions={followUps} onAsk={onAsk} /> : null}
        />
      )}
    </Page>
  )
}
