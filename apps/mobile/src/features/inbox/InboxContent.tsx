import type { InboxSummary } from '@iaa/contracts'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'

import { Button, Page, PagedList } from '@/components'
import type { PagedQuery } from '@/lib/use-paged-query'

import { InboxRow } from './InboxRow'

interface Props {
  items: PagedQuery<InboxSummary>
  unread: number
  isMarkingAll: boolean
  onMarkAll: () => void
  onOpen: (id: string) => void
  onOpenAutomations: () => void
}

export function InboxContent({ items, unread, isMarkingAll, onMarkAll, onOpen, onOpenAutomations }: Props): ReactNode {
  return (
    <Page
      kind="root"
      title="Inbox"
      subtitle={unread > 0 ? `${unread.toLocaleString('en-US')} unread` : undefined}
      scrolls={false}
      actions={
        unread > 0 && (
          <Button kind="quiet" icon={CheckCheck} label="Mark all read" isBusy={isMarkingAll} onPress={onMarkAll} />
        )
      }
    >
      <PagedList
        query={items}
        renderItem={item => <InboxRow item={item} onOpen={() => onOpen(item.id)} />}
        empty={{
          icon: Inbox,
          title: 'Nothing here yet',
          detail: 'Briefings and alerts from your automations arrive here.',
          action: { label: 'See automations', onPress: onOpenAutomations },
        }}
      />
    </Page>
  )
}
