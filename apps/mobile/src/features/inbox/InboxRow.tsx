import type { InboxItem } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Inline, Row, StatusDot, Text } from '@/components'

import { KINDS } from './kinds'

export function InboxRow({ item, onOpen }: { item: InboxItem, onOpen: () => void }): ReactNode {
  const { kind, title, preview, isRead, createdOn } = item
  return (
    <Row icon={KINDS[kind].icon} title={title} tone={isRead ? 'secondary' : 'text'} onPress={onOpen} aria-label={`${isRead ? 'Read' : 'Unread'}: ${title}. ${KINDS[kind].name}, ${createdOn}. ${preview}`}>
      <Text kind="detail" tone="secondary" numberOfLines={2}>{preview}</Text>
      <Inline wraps gap="md" style={{ rowGap: 0, marginTop: 2 }}>
        <Text kind="meta" tone="secondary">{`${KINDS[kind].name} · ${createdOn}`}</Text>
        {!isRead && <StatusDot tone="link" label="Unread" />}
      </Inline>
    </Row>
  )
}
