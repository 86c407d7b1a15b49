import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { useEffect, useEffectEvent } from 'react'

import { getInboxItemOptions } from '@/api/@tanstack/react-query.gen'
import { Button, IconButton, Page, QueryState } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { useIsOnline } from '@/lib/connectivity'
import { goBack } from '@/lib/navigation'

import { setRead } from './inbox-cache'
import { InboxItemContent } from './InboxItemContent'
import { KINDS } from './kinds'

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
    <Page
      kind="detail"
      backTo="/inbox"
      title={item && KINDS[item.kind].name}
      actions={item && <IconButton icon={Mail} label="Mark unread" onPress={markUnread} />}
      footer={
        item &&
        item.kind !== 'notice' && (
          <Button
            kind="secondary"
            icon={MessageCircle}
            label="Ask about this"
            disabled={!isOnline}
            onPress={() => router.push({ pathname: '/chat/new', params: { about: 'inboxItem', id } })}
          />
        )
      }
    >
      {item?.kind === 'notice' && <ReconnectBanner />}
      <QueryState query={query}>{loaded => <InboxItemContent item={loaded} />}</QueryState>
    </Page>
  )
}
