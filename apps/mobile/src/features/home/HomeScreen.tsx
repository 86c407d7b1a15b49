import { useMutation, useQuery } from '@tanstack/react-query'
import { noop } from 'es-toolkit'
import { Redirect, router } from 'expo-router'
import type { ReactNode } from 'react'

import { getHomeOptions, refreshInstagramMutation } from '@/api/@tanstack/react-query.gen'
import { Page, QueryPlaceholder, showToast } from '@/components'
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

  const banners = (
    <>
      <ReconnectBanner />
      <SnapshotBanner />
      <NextDayControl />
    </>
  )
  return (
    <HomeContent
      home={{ ...home, username: home.username }}
      banners={banners}
      composer={<NewChatComposer />}
      isOnline={isOnline}
      isSyncing={sync.isPending}
      onSync={() => sync.mutateAsync({}).catch(noop)}
      onOpen={router.push}
    >
      <NotificationPrompt />
    </HomeContent>
  )
}
