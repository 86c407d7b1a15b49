import type { InboxItem } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Column, CopyButton, ResultView, Text } from '@/components'
import { ReportAction } from '@/features/report/ReportAction'

export function InboxItemContent({ item }: { item: InboxItem }): ReactNode {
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
              <ReportAction source="inbox" result={item.body} />
            </>
          )
        }
      />
    </Column>
  )
}
