import type { ConnectedAccount } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { disconnectInstagramMutation } from '@/api/@tanstack/react-query.gen'
import { askToConfirm, QueryState, Section } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { ConnectedAccountContent } from './ConnectedAccountContent'
import { useConnection } from './use-connection'

export function ConnectedAccountSection(): ReactNode {
  const isOnline = useIsOnline()
  const query = useConnection()
  const disconnecting = useMutation({
    ...disconnectInstagramMutation(),
    onSuccess: () => refreshTopics('instagram', 'automations'),
  })

  async function disconnect({ username }: ConnectedAccount): Promise<void> {
    const message =
      'Syncing stops and automations pause. Unless you reconnect within 30 days, its data is deleted, with the chats and results that were made from it.'
    if (
      await askToConfirm({
        title: `Disconnect @${username}?`,
        message,
        confirmLabel: 'Disconnect',
        isDestructive: true,
      })
    )
      disconnecting.mutate({})
  }

  return (
    <Section title="Instagram">
      <QueryState query={query}>
        {({ account, setAside }) => (
          <ConnectedAccountContent
            account={account}
            setAside={setAside}
            isDisabled={!isOnline || disconnecting.isPending}
            onConnect={() => router.push({ pathname: '/connect', params: { again: 'yes' } })}
            onDisconnect={connected => void disconnect(connected)}
          />
        )}
      </QueryState>
    </Section>
  )
}
