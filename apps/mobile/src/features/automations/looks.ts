import type { Automation, AutomationKind, RunStatus } from '@iaa/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Activity from 'lucide-react-native/icons/activity'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Clock from 'lucide-react-native/icons/clock'
import Radar from 'lucide-react-native/icons/radar'
import Sunrise from 'lucide-react-native/icons/sunrise'
import TrendingUp from 'lucide-react-native/icons/trending-up'

import type { PageProps } from '@/components/common/page'
import type { Tone } from '@/theme'

const ICONS: Record<AutomationKind, LucideIcon> = {
  briefing: Sunrise,
  growthTracking: TrendingUp,
  engagementAlert: Activity,
  weeklyReview: CalendarDays,
  custom: Clock,
}

export function iconOf({ kind, trigger }: Automation): LucideIcon {
  return trigger.type === 'threshold' ? Radar : ICONS[kind]
}

export const RUN_STATUSES: Record<RunStatus, { label: string; tone: Tone }> = {
  queued: { label: 'Queued', tone: 'secondary' },
  running: { label: 'Running', tone: 'link' },
  done: { label: 'Done', tone: 'good' },
  skipped: { label: 'Skipped', tone: 'caution' },
  failed: { label: 'Failed', tone: 'bad' },
}

export function editorPage(saved: Automation | undefined): PageProps {
  return { kind: 'detail', title: saved?.name ?? 'New automation', backTo: '/automations' }
}
