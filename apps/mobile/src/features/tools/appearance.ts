import type { ToolRun } from '@iaa/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Calculator from 'lucide-react-native/icons/calculator'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Clock from 'lucide-react-native/icons/clock'
import Handshake from 'lucide-react-native/icons/handshake'
import IdCard from 'lucide-react-native/icons/id-card'
import Mail from 'lucide-react-native/icons/mail'
import PenLine from 'lucide-react-native/icons/pen-line'
import Wrench from 'lucide-react-native/icons/wrench'

const ICONS: Record<string, LucideIcon> = {
  'profile-audit': ClipboardCheck,
  'best-posting-times': Clock,
  'post-performance': ChartNoAxesColumn,
  'caption-generator': PenLine,
  'weekly-content-plan': CalendarDays,
  'rate-calculator': Calculator,
  'deal-check': Handshake,
  'media-kit': IdCard,
  'brand-outreach': Mail,
}

export function toolIcon(toolId: string | null): LucideIcon {
  return ICONS[toolId ?? ''] ?? Wrench
}

export function runTitle({ toolId, toolName }: Pick<ToolRun, 'toolId' | 'toolName'>): string {
  return toolId === null ? `${toolName} (trial)` : toolName
}
