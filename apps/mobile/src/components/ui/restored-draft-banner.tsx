import FilePen from 'lucide-react-native/icons/file-pen'
import type { ReactNode } from 'react'

import { Banner } from './notice'

export function RestoredDraftBanner({ onDiscard }: { onDiscard: () => void }): ReactNode {
  return (
    <Banner icon={FilePen} text="Your unsaved changes are back." action={{ label: 'Discard', onPress: onDiscard }} />
  )
}
