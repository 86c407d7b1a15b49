import type { Home } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import History from 'lucide-react-native/icons/history'
import Inbox from 'lucide-react-native/icons/inbox'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  Avatar,
  Banner,
  Button,
  Column,
  IconButton,
  Inline,
  Meter,
  Page,
  ResultView,
  Section,
  Spinner,
  Tappable,
  Text,
} from '@/components'
import { TileRow } from '@/features/posts/Tile'
import { SPACE } from '@/theme'

import { BriefingCard } from './BriefingCard'

const SHORTCUTS = [
  { path: '/chat', icon: MessageCircle, label: 'Chat' },
  { path: '/tools', icon: Wrench, label: 'Tools' },
  { path: '/automations', icon: CalendarClock, label: 'Automations' },
]

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexBasis: 150 },
  flushRight: { marginRight: -SPACE.sm },
})

interface Props {
  home: Home & { username: string }
  banners?: ReactNode
  composer: ReactNode
  isOnline: boolean
  isSyncing: boolean
  onSync: () => Promise<unknown>
  onOpen: (path: string) => void
  /** Shown last, once there are numbers. */
  children?: ReactNode
}

function LastSync({
  syncedOn,
  isOnline,
  isSyncing,
  onSync,
}: Pick<Props, 'isOnline' | 'isSyncing' | 'onSync'> & { syncedOn: string }): ReactNode {
  return isOnline ? (
    <Button
      kind="quiet"
      icon={RefreshCw}
      label={syncedOn}
      aria-label={`Sync now. Last synced ${syncedOn}`}
      isBusy={isSyncing}
      onPress={() => void onSync()}
    />
  ) : (
    <Text kind="detail" tone="secondary" style={{ marginRight: SPACE.sm }}>{`As of ${syncedOn}`}</Text>
  )
}

export function HomeContent({ home, banners, composer, onOpen, children, ...sync }: Props): ReactNode {
  const { username, overview, usage, unreadCount } = home
  const inboxLabel = unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'
  return (
    <Page
      kind="root"
      title="Home"
      subtitle={`@${username}`}
      actions={
        <>
          <IconButton icon={Inbox} label={inboxLabel} count={unreadCount} onPress={() => onOpen('/inbox')} />
          <Tappable aria-label="Your posts" onPress={() => onOpen('/posts')}>
            <Avatar username={username} />
          </Tappable>
        </>
      }
      footer={overview && composer}
      onRefresh={sync.onSync}
    >
      {banners}
      <Column gap="sm">
        {overview?.staleNotice ? <Banner icon={History} tone="caution" text={overview.staleNotice} /> : null}
        {overview && (
          <BriefingCard briefing={overview.briefing} onOpenRun={runId => onOpen(`/automations/runs/${runId}`)} />
        )}
        <Inline wraps>
          {SHORTCUTS.map(({ path, ...shortcut }) => (
            <Button key={path} sharesRow kind="secondary" {...shortcut} onPress={() => onOpen(path)} />
          ))}
        </Inline>
      </Column>
      {overview ? (
        <ResultView result={overview.standing} actions={<LastSync syncedOn={overview.syncedOn} {...sync} />} />
      ) : (
        <Spinner label="Syncing, check back in a minute." />
      )}
      {overview && overview.latestPosts.length > 0 && (
        <Section
          title="Latest posts, against typical"
          action={
            <Button
              kind="quiet"
              label="See all"
              aria-label="See all posts"
              onPress={() => onOpen('/posts')}
              style={styles.flushRight}
            />
          }
        >
          <TileRow tiles={overview.latestPosts} onOpen={id => onOpen(`/posts/${id}`)} />
        </Section>
      )}
      <Section
        title={`Usage, resets ${usage.resetsOn}`}
        action={
          <Button
            kind="quiet"
            label={`${PLANS[usage.plan].name} plan`}
            onPress={() => onOpen('/plan')}
            style={styles.flushRight}
          />
        }
      >
        <Inline wraps gap="lg">
          <View style={styles.meter}>
            <Meter label="AI credits" {...usage.aiCredits} />
          </View>
          <View style={styles.meter}>
            <Meter label="Automation runs" {...usage.automationRuns} />
          </View>
        </Inline>
      </Section>
      {overview && children}
    </Page>
  )
}
