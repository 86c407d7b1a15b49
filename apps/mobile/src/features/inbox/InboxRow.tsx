import type { InboxSummary } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Dot, Row, Text } from '@/components'

import { KINDS } from './kinds'

export function InboxRow({ item, onOpen }: { item: InboxSummary; onOpen: () => void }): ReactNode {
  const { kind, title, preview, isRead, createdOn } = item
  const stamp = `${KINDS[kind].name} · ${createdOn}`
  return (
    <Row
      icon={KINDS[kind].icon}
      title={title}
      tone={isRead ? 'secondary' : 'text'}
      onPress={onOpen}
      aria-label={`${isRead ? 'Read' : 'Unread'}: ${title}. ${preview} ${stamp}`}
      trailing={isRead ? undefined : <Dot tone="link" size={8} />}
    >
      <Text kind="detail" tone="secondary" numberOfLines={2}>
        {preview}
      </Text>
      <Text kind="meta" tone="secondary" style={{ marginTop: 2 }}>
        {stamp}
      </Text>
    </Row>
  )
}
