import type { ConnectedAccount } from '@iaa/contracts'
import { router } from 'expo-router'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactNode } from 'react'

import { Banner } from '@/components'

import { useConnection } from './use-connection'

const connect = (): void => router.push('/connect')

function describeBreak({ problem, purgesOn }: ConnectedAccount): string {
  return `${problem} Automations are paused${purgesOn ? `, and its data will be deleted on ${purgesOn}` : ''}.`
}

/** Shows while only the creator can get syncing going. An outage or a rate limit is never a reason to reconnect. */
export function ReconnectBanner(): ReactNode {
  const account = useConnection().data?.account
  if (account === null)
    return (
      <Banner icon={Unplug} text="No Instagram account is connected." action={{ label: 'Connect', onPress: connect }} />
    )
  if (account && account.status !== 'active')
    return (
      <Banner
        icon={Unplug}
        tone="caution"
        text={describeBreak(account)}
        action={{ label: 'Reconnect', onPress: connect }}
      />
    )
  return account?.isPersonal && <Banner icon={Unplug} tone="caution" text={account.problem!} />
}
