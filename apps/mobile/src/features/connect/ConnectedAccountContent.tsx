import type { ConnectedAccount, InstagramStatus } from '@iaa/contracts'
import Archive from 'lucide-react-native/icons/archive'
import AtSign from 'lucide-react-native/icons/at-sign'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactNode } from 'react'

import { Row, StatusDot, Text } from '@/components'
import { sayCount } from '@/lib/say-count'

const STATUS_DOTS = {
  active: { label: 'Connected', tone: 'good' },
  expired: { label: 'Expired', tone: 'caution' },
  revoked: { label: 'Disconnected', tone: 'bad' },
} as const

interface Props {
  account: ConnectedAccount | null
  setAside: InstagramStatus['setAside']
  isDisabled: boolean
  onConnect: () => void
  onDisconnect: (account: ConnectedAccount) => void
}

function describeSync({ postCount, hasWholeHistory, lastSyncOn, status }: ConnectedAccount): string {
  const posts = sayCount(postCount, 'post') + (hasWholeHistory || status !== 'active' ? '' : ' so far')
  return lastSyncOn ? `${posts} · Synced ${lastSyncOn}` : 'Not synced yet'
}

function reasonToReconnect({ purgesOn, status, hasInsightsPermission }: ConnectedAccount): string {
  if (purgesOn) return `Otherwise its data will be deleted on ${purgesOn}.`
  if (status === 'expired') return 'Syncing and automations are paused until you do.'
  return hasInsightsPermission
    ? 'Or switch to another account.'
    : 'Allow insights to see reach, saves and your audience.'
}

function CurrentAccount({ account, isDisabled, onConnect, onDisconnect }: Omit<Props, 'setAside'>): ReactNode {
  if (!account)
    return (
      <Row
        icon={AtSign}
        title="Connect Instagram"
        detail="No account is connected."
        disabled={isDisabled}
        onPress={onConnect}
      />
    )
  return (
    <>
      <Row
        icon={AtSign}
        title={account.username}
        detail={describeSync(account)}
        trailing={
          <StatusDot
            {...STATUS_DOTS[account.status]}
            {...(account.isSnapshot && account.status === 'active' && { label: 'Snapshot' })}
          />
        }
      >
        {account.problem ? (
          <Text kind="detail" tone="caution">
            {account.problem}
          </Text>
        ) : null}
      </Row>
      <Row
        icon={RefreshCw}
        title="Reconnect"
        detail={reasonToReconnect(account)}
        disabled={isDisabled}
        onPress={onConnect}
      />
      {account.status !== 'revoked' && (
        <Row icon={Unplug} title="Disconnect" disabled={isDisabled} onPress={() => onDisconnect(account)} />
      )}
    </>
  )
}

export function ConnectedAccountContent({ setAside, ...current }: Props): ReactNode {
  return (
    <>
      <CurrentAccount {...current} />
      {setAside.map(({ username, purgesOn }) => (
        <Row
          key={username}
          icon={Archive}
          title={`@${username} is set aside`}
          detail={`Its data, chats and results will be deleted on ${purgesOn}. Connect it again to keep them.`}
          disabled={current.isDisabled}
          onPress={current.onConnect}
        />
      ))}
    </>
  )
}
