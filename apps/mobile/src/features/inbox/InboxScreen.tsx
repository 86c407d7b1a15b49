import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { countUnreadOptions, markAllReadMutation } from '@/api/@tanstack/react-query.gen'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { useInbox } from './inbox-cache'
import { InboxContent } from './InboxContent'

export function InboxScreen(): ReactNode {
  const isOnline = useIsOnline()
  const items = useInbox()
  const unread = useQuery(countUnreadOptions()).data?.count ?? 0
  const markAll = useMutation({ ...markAllReadMutation(), onSuccess: () => refreshTopics('inbox') })
  return (
    <InboxContent
      items={items}
      // Offline the count would go stale as items are read, so only the rows say what is unread.
      unread={isOnline ? unread : 0}
      isMarkingAll={markAll.isPending}
      onMarkAll={() => markAll.mutate({})}
      onOpen={id => router.push(`/inbox/${id}`)}
      onOpenAutomations={() => router.navigate('/automations')}
    />
  )
}
