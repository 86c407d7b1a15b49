import { useMutation, useQuery } from '@tanstack/react-query'
import { Redirect, router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'

import { getHomeOptions, refreshInstagramMutation } from '@/api/@tanstack/react-query.gen'
import { Avatar, IconButton, Page, QueryPlaceholder, showToast, Tappable } from '@/components'
import { NewChatComposer } from '@/features/chat/NewChatComposer'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { NextDayControl } from '@/features/demo/NextDayControl'
import { NotificationPrompt } from '@/features/inbox/NotificationPrompt'
import { SnapshotBanner } from '@/features/own-export/SnapshotBanner'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { HomeContent } from './HomeContent'

const CHECK_FIRST_SYNC_EVERY_MS = 3000

export function HomeScreen(): ReactNode {
  const isOnline = useIsOnline()
  const query = useQuery({
    ...getHomeOptions(),
    refetchOnMount: 'always',
    refetchInterval: ({ state: { data } }) => (data?.username && !data.overview ? CHECK_FIRST_SYNC_EVERY_MS : false),
  })
  const sync = useMutation({
    ...refreshInstagramMutation(),
    onSuccess: ({ account }) =>
      account?.status !== 'active' && showToast('Nothing was synced. Reconnect Instagram first.'),
    onSettled: () => refreshTopics('instagram'),
  })
  const home = query.data

  if (!home?.username) {
    // Only on a fresh answer: a stored one may be from just before the account was connected.
    const needsConnecting = query.isSuccess && query.fetchStatus === 'idle'
    return needsConnecting ? (
      <Redirect href="/connect" />
    ) : (
      <Page kind="root" title="Home">
        <QueryPlaceholder query={query} />
      </Page>
    )
  }

  const inboxLabel = home.unreadCount > 0 ? `Inbox, ${home.unreadCount} unread` : 'Inbox'
  return (
    <Page
      kind="root"
      title="Home"
      subtitle={`@${home.username}`}
      actions={
        <>
          <IconButton icon={Inbox} label={inboxLabel} count={home.unreadCount} onPress={() => router.push('/inbox')} />
          <Tappable aria-label="Your posts" onPress={() => router.push('/posts')}>
            <Avatar username={home.username} />
          </Tappable>
        </>
      }
      footer={home.overview && <NewChatComposer />}
      onRefresh={() => sync.mutateAsync({})}
    >
      <ReconnectBanner />
      <SnapshotBanner />
      <NextDayControl />
      <HomeContent
        home={home}
        isSyncing={sync.isPending}
        onSync={isOnline ? () => sync.mutate({}) : undefined}
        onOpen={router.push}
      >
        <NotificationPrompt />
      </HomeContent>
    </Page>
  )
}
