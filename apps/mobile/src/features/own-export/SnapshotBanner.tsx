import { router } from 'expo-router'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'

import { Banner } from '@/components'
import { useConnection } from '@/features/connect/use-connection'

/** Says so while the account comes from an export. */
export function SnapshotBanner(): ReactNode {
  const account = useConnection().data?.account
  return (
    account?.isSnapshot &&
    account.status === 'active' && (
      <Banner
        icon={FileText}
        text="This is a snapshot from your export. It has no growth or audience, and gets no new posts."
        action={{ label: 'Add a file', onPress: () => router.push('/own-export') }}
      />
    )
  )
}
