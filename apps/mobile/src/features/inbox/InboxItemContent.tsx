import type { InboxItem } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Column, CopyButton, ResultView, Text } from '@/components'

export function InboxItemContent({ item, actions }: { item: InboxItem, actions?: ReactNode }): ReactNode {
  return (
    <Column>
      <Column gap="xs">
        <Text role="heading" kind="title" selectable>{item.title}</Text>
        <Text kind="meta" tone="secondary">{item.createdOn}</Text>
      </Column>
      <ResultView
        result={item.body}
        actions={item.kind !== 'notice' && (
          <>
            <CopyButton kind="icon" text={`${item.title}\n\n${toPlainText(item.body)}`} />
            {actions}
          </>
        )}
      />
    </Column>
  )
}
