import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { Linking } from 'react-native'

import { Button, Row, Section } from '@/components'
import { pushService } from '@/services/push'
import type { PushPermission } from '@/services/push/push-service'

const HINTS: Record<PushPermission, string> = {
  granted: pushService.isReal
    ? 'Briefings and alerts reach you while the app is closed.'
    : 'Pushes need the phone app. In a browser, everything arrives in your Inbox.',
  undecided: 'Briefings and alerts go to your Inbox only.',
  denied: "Briefings and alerts go to your Inbox instead. Allow notifications in your device's settings to get them.",
}

export interface NotificationState {
  permission: PushPermission | undefined
  request: () => void
}

export function NotificationSettings({ permission, request }: NotificationState): ReactNode {
  return (
    permission && (
      <Section title="Notifications">
        <Row
          icon={permission === 'granted' ? Bell : BellOff}
          title={permission === 'granted' ? 'Notifications are on' : 'Notifications are off'}
          detail={HINTS[permission]}
          control={
            permission === 'undecided' ? (
              <Button kind="secondary" label="Turn on" aria-label="Turn on notifications" onPress={request} />
            ) : undefined
          }
          onPress={permission !== 'undecided' && pushService.isReal ? () => void Linking.openSettings() : undefined}
        />
      </Section>
    )
  )
}
