import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { getMeOptions, getSupportChannelOptions } from '@/api/@tanstack/react-query.gen'
import { Page, QueryState } from '@/components'
import { ConnectedAccountSection } from '@/features/connect/ConnectedAccountSection'
import { NotificationSettings } from '@/features/inbox/NotificationSettings'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { SettingsContent } from './SettingsContent'
import { TimeZoneSetting } from './TimeZoneSetting'
import { useAccountDeletion, useExport, useSignOut } from './use-account-actions'

export function SettingsScreen(): ReactNode {
  const isOnline = useIsOnline()
  const me = useQuery(getMeOptions())
  const support = useQuery(getSupportChannelOptions())
  const actions = {
    exportData: useExport('data'),
    exportPosts: useExport('posts'),
    signOut: useSignOut(),
    deleteAccount: useAccountDeletion(),
  }
  return (
    <Page kind="root" title="Settings" onRefresh={() => refreshTopics('users', 'instagram')}>
      <ConnectedAccountSection />
      <QueryState query={me}>{user => <TimeZoneSetting current={user.timeZone} />}</QueryState>
      <NotificationSettings />
      <SettingsContent
        user={me.data}
        support={support.data}
        isOnline={isOnline}
        actions={actions}
        onOpenNotes={() => router.push('/about-me')}
      />
    </Page>
  )
}
