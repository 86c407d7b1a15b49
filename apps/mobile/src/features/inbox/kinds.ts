import type { InboxKind } from '@iaa/contracts'
import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import Info from 'lucide-react-native/icons/info'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Zap from 'lucide-react-native/icons/zap'

export const KINDS: Record<InboxKind, { name: string; icon: LucideIcon }> = {
  briefing: { name: 'Briefing', icon: Sunrise },
  alert: { name: 'Alert', icon: Zap },
  report: { name: 'Report', icon: FileText },
  notice: { name: 'Notice', icon: Info },
}
