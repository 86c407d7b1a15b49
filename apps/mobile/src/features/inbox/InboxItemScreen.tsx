import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useEffect, useEffectEvent } from 'react'

import { getInboxItemOptions } from '@/api/@tanstack/react-query.gen'
import { QueryPlaceholder } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { openReport } from '@/features/results/report'
import { useIsOnline } from '@/lib/connectivity'
import { goBack } from '@/lib/navigation'

import { setRead } from './inbox-cache'
import { InboxItemContent } from './InboxItemContent'

export function InboxItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const isOnline = useIsOnline()
  const query = useQuery(getInboxItemOptions({ path: { id } }))
  const item = query.data

  // Once for each opening, so that "Mark unread" is not undone.
  const markOpened = useEffectEvent(() => item?.isRead === false && setRead(id, true))
  useEffect(() => void markOpened(), [item?.id])

  function markUnread(): void {
    setRead(id, false)
    goBack('/inbox')
  }

  return (
    <InboxItemContent
      item={item}
      status={item ? item.kind === 'notice' && <ReconnectBanner /> : <QueryPlaceholder query={query} />}
      isOnline={isOnline}
      onAsk={() => router.push({ pathname: '/chat/new', params: { about: 'inboxItem', id } })}
      onMarkUnread={markUnread}
      onReport={result => openReport('inbox', result)}
    />
  )
}
