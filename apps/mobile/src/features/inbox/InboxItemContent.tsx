import type { InboxItem, Result } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'

import { Button, Column, CopyButton, IconButton, Page, ReportButton, ResultView, Text } from '@/components'

import { KINDS } from './kinds'

interface Props {
  item: InboxItem | undefined
  /** Drawn above the item, or in its place until it has loaded. */
  status?: ReactNode
  isOnline: boolean
  onAsk: () => void
  onMarkUnread: () => void
  onReport: (result: Result) => void
}

function Body({ item, onReport }: Pick<Props, 'onReport'> & { item: InboxItem }): ReactNode {
  return (
    <Column>
      <Column gap="xs">
        <Text role="heading" kind="title" selectable>
          {item.title}
        </Text>
        <Text kind="meta" tone="secondary">
          {item.createdOn}
        </Text>
      </Column>
      <ResultView
        result={item.body}
        actions={
          item.kind !== 'notice' && (
            <>
              <CopyButton kind="icon" text={`${item.title}\n\n${toPlainText(item.body)}`} />
              <ReportButton onPress={() => onReport(item.body)} />
            </>
          )
        }
      />
    </Column>
  )
}

export function InboxItemContent({ item, status, isOnline, onAsk, onMarkUnread, onReport }: Props): ReactNode {
  return (
    <Page
      kind="detail"
      backTo="/inbox"
      title={item && KINDS[item.kind].name}
      actions={item && <IconButton icon={Mail} label="Mark unread" onPress={onMarkUnread} />}
      footer={
        item &&
        item.kind !== 'notice' && (
          <Button kind="secondary" icon={MessageCircle} label="Ask about this" disabled={!isOnline} onPress={onAsk} />
        )
      }
    >
      {status}
      {item && <Body item={item} onReport={onReport} />}
    </Page>
  )
}
