import type { Home } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Inline, Meter, ResultView, Row, Section, Spinner } from '@/components'
import { SPACE } from '@/theme'

import { BriefingCard } from './BriefingCard'

const SHORTCUTS = [
  { path: '/chat', icon: MessageCircle, title: 'Chat', detail: 'Your questions and their answers' },
  { path: '/tools', icon: Wrench, title: 'Tools', detail: 'Audit, best times, rates and captions' },
  { path: '/automations', icon: CalendarClock, title: 'Automations', detail: 'Briefings and alerts on a schedule' },
]

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexBasis: 150 },
  flushRight: { marginRight: -SPACE.sm },
})

interface Props {
  home: Home
  isSyncing: boolean
  /** Absent while offline. */
  onSync?: () => void
  onOpen: (path: string) => void
  /** Shown under the numbers, once there are some. */
  children: ReactNode
}

export function HomeContent({ home: { overview, usage }, isSyncing, onSync, onOpen, children }: Props): ReactNode {
  return (
    <>
      {overview
        ? (
            <>
              <BriefingCard briefing={overview.briefing} onOpenRun={runId => onOpen(`/automations/runs/${runId}`)} />
              <ResultView
                result={overview.standing}
                actions={<Button kind="quiet" icon={RefreshCw} label={overview.syncedOn} aria-label={`Sync now. Last synced ${overview.syncedOn}`} isBusy={isSyncing} disabled={!onSync} onPress={() => onSync?.()} style={styles.flushRight} />}
              />
              {children}
            </>
          )
        : <Spinner label="Syncing, check back in a minute." />}
      <Section title={`Usage, resets ${usage.resetsOn}`} action={<Button kind="quiet" label={`${PLANS[usage.plan].name} plan`} onPress={() => onOpen('/plan')} style={styles.flushRight} />}>
        <Inline wraps gap="lg">
          <View style={styles.meter}><Meter label="AI credits" {...usage.aiCredits} /></View>
          <View style={styles.meter}><Meter label="Automation runs" {...usage.automationRuns} /></View>
        </Inline>
      </Section>
      <View>{SHORTCUTS.map(({ path, ...shortcut }) => <Row key={path} {...shortcut} onPress={() => onOpen(path)} />)}</View>
    </>
  )
}
