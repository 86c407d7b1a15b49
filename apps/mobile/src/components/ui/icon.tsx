import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

import type { Tone } from '@/theme'
import { usePalette } from '@/theme'

/** Decoration only: the control around it carries the label. */
export function Icon({
  icon: Glyph,
  size = 18,
  tone = 'text',
}: {
  icon: LucideIcon
  size?: number
  tone?: Tone
}): ReactNode {
  return <Glyph aria-hidden size={size} color={usePalette()[tone]} strokeWidth={1.75} />
}
