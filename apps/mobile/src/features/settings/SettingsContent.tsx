import type { SupportChannel, User } from '@iaa/contracts'
import type { LucideIcon } from 'lucide-react-native'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Download from 'lucide-react-native/icons/download'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import LogOut from 'lucide-react-native/icons/log-out'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Table from 'lucide-react-native/icons/table'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import type { Loadable } from '@/components'
import { Icon, Page, QueryPlaceholder, Row, Section } from '@/components'
import type { NotificationState } from '@/features/inbox/NotificationSettings'
import { NotificationSettings } from '@/features/inbox/NotificationSettings'
import { openOutside } from '@/lib/links'
import type { Tone } from '@/theme'
import { usePalette } from '@/theme'

import type { TimeZoneState } from './TimeZoneSetting'
import { TimeZoneSetting } from './TimeZoneSetting'
import type { AccountAction } from './use-account-actions'

function ActionRow({
  isBusy,
  disabled,
  ...row
}: AccountAction & { icon: LucideIcon; title: string; detail?: string; tone?: Tone; disabled?: boolean }): ReactNode {
  const { secondary } = usePalette()
  return (
    <Row
      {...row}
      disabled={isBusy || disabled}
      trailing={isBusy && <ActivityIndicator aria-label="Working" color={secondary} />}
    />
  )
}

function SupportRow({ name, url }: SupportChannel): ReactNode {
  return url ? (
    <Row
      icon={LifeBuoy}
      title={name}
      detail="Included with your plan"
      trailing={<Icon icon={ArrowUpRight} size={16} tone="secondary" />}
      onPress={() => openOutside(url)}
    />
  ) : (
    <Row icon={LifeBuoy} title={name} detail="This server has no support address yet. Ask whoever runs it." />
  )
}

interface Props {
  me: Loadable<Pick<User, 'email' | 'timeZone'>>
  /** The section on the Instagram account. */
  connection: ReactNode
  timeZone: TimeZoneState
  notifications: NotificationState
  support: SupportChannel | undefined
  isOnline: boolean
  onOpenNotes: () => void
  onRefresh: () => Promise<unknown>
  actions: Record<'exportData' | 'exportPosts' | 'signOut' | 'deleteAccount', AccountAction>
}

export function SettingsContent(props: Props): ReactNode {
  const { me, connection, timeZone, notifications, support, isOnline, actions, onOpenNotes, onRefresh } = props
  const user = me.data
  return (
    <Page kind="root" title="Settings" onRefresh={onRefresh}>
      {connection}
      {user ? (
        <TimeZoneSetting current={user.timeZone} isOnline={isOnline} {...timeZone} />
      ) : (
        <QueryPlaceholder query={me} />
      )}
      <NotificationSettings {...notifications} />
      {support && (
        <Section title="Help">
          <SupportRow {...support} />
        </Section>
      )}
      <Section title="Your data">
        <Row icon={NotebookPen} title="About me" detail="What the assistant knows about you" onPress={onOpenNotes} />
        <ActionRow
          icon={Download}
          title="Export my data"
          detail="Everything we store, as JSON"
          disabled={!isOnline}
          {...actions.exportData}
        />
        <ActionRow
          icon={Table}
          title="Export my posts"
          detail="For a spreadsheet, as CSV"
          disabled={!isOnline}
          {...actions.exportPosts}
        />
      </Section>
      <Section title="Account">
        <ActionRow icon={LogOut} title="Sign out" detail={user?.email} {...actions.signOut} />
        <ActionRow icon={Trash} tone="bad" title="Delete account" disabled={!isOnline} {...actions.deleteAccount} />
      </Section>
    </Page>
  )
}
