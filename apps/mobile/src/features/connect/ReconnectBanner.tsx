import { router } from 'expo-router'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactNode } from 'react'

import { Banner } from '@/components'

import { useConnection } from './use-connection'

/** Shows only once the token is gone. An outage or a rate limit is never a reason to reconnect. */
export function ReconnectBanner(): ReactNode {
  const account = useConnection().data?.account
  if (!account || account.status === 'active') return null
  const consequence = account.purgesOn
    ? `Automations are paused, and its data will be deleted on ${account.purgesOn}.`
    : 'Automations are paused.'
  return (
    <Banner
      icon={Unplug}
      tone="caution"
      text={`${account.problem} ${consequence}`}
      action={{ label: 'Reconnect', onPress: () => router.push('/connect') }}
    />
  )
}
