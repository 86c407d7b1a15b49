import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { getMeOptions, getSupportChannelOptions } from '@/api/@tanstack/react-query.gen'
import { ConnectedAccountSection } from '@/features/connect/ConnectedAccountSection'
import { usePushPermission } from '@/features/inbox/use-push-permission'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { SettingsContent } from './SettingsContent'
import { useAccountDeletion, useExport, useSignOut } from './use-account-actions'
import { useTimeZone } from './use-time-zone'

export function SettingsScreen(): ReactNode {
  const isOnline = useIsOnline()
  const me = useQuery(getMeOptions())
  const support = useQuery(getSupportChannelOptions())
  const timeZone = useTimeZone()
  const notifications = usePushPermission()
  const actions = {
    exportData: useExport('data'),
    exportPosts: useExport('posts'),
    signOut: useSignOut(),
    deleteAccount: useAccountDeletion(),
  }
  return (
    <SettingsContent
      me={me}
      connection={<ConnectedAccountSection />}
      timeZone={timeZone}
      notifications={notifications}
      support={support.data}
      isOnline={isOnline}
      actions={actions}
      onRefresh={() => refreshTopics('users', 'instagram')}
      onOpenNotes={() => router.push('/about-me')}
    />
  )
}
