import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { useReadMarkSending } from '@/features/inbox/read-marks'
import { usePushNotifications } from '@/features/inbox/use-push-notifications'
import { OfflineCache } from '@/features/offline/OfflineCache'
import { PaywallSheet } from '@/features/plan/PaywallSheet'
import { ReportSheet } from '@/features/results/ReportSheet'
import { useLiveUpdates } from '@/lib/socket'
import { useUsageTracking } from '@/lib/usage'

import { useStackOptions } from './use-stack-options'

export function SignedInLayout(): ReactNode {
  useLiveUpdates()
  useUsageTracking()
  usePushNotifications()
  useReadMarkSending()
  return (
    <OfflineCache>
      <Stack screenOptions={useStackOptions()} />
      <PaywallSheet />
      <ReportSheet />
    </OfflineCache>
  )
}
