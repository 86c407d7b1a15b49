import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'

import { countUnreadOptions, markAllReadMutation } from '@/api/@tanstack/react-query.gen'
import { Button, Page, PagedList } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { useInbox } from './inbox-cache'
import { InboxRow } from './InboxRow'

export function InboxScreen(): ReactNode {
  const isOnline = useIsOnline()
  const items = useInbox()
  const unread = useQuery(countUnreadOptions()).data?.count ?? 0
  const markAll = useMutation({ ...markAllReadMutation(), onSuccess: () => refreshTopics('inbox') })
  // Offline the count would go stale as items are read, so only the rows say what is unread.
  const hasUnread = isOnline && unread > 0
  return (
    <Page
      kind="root"
      title="Inbox"
      subtitle={hasUnread ? `${unread.toLocaleString('en-US')} unread` : undefined}
      scrolls={false}
      actions={
        hasUnread && (
          <Button
            kind="quiet"
            icon={CheckCheck}
            label="Mark all read"
            isBusy={markAll.isPending}
            onPress={() => markAll.mutate({})}
          />
        )
      }
    >
      <PagedList
        query={items}
        renderItem={item => <InboxRow item={item} onOpen={() => router.push(`/inbox/${item.id}`)} />}
        empty={{
          icon: Inbox,
          title: 'Nothing here yet',
          detail: 'Briefings and alerts from your automations arrive here.',
          action: { label: 'See automations', onPress: () => router.navigate('/automations') },
        }}
      />
    </Page>
  )
}
