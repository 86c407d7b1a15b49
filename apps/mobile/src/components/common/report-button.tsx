import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'

import { IconButton } from '../ui/icon-button'

export function ReportButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton kind="quiet" icon={Flag} label="Report" onPress={onPress} />
}
