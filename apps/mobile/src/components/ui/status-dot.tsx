import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/theme'
import { usePalette } from '@/theme'

import { Inline } from './stack'
import { Text } from './text'

export function StatusDot({ label, tone }: { label: string, tone: Tone }): ReactNode {
  return (
    <Inline style={{ gap: 6 }}>
      <View style={{ width: 6, height: 6, borderRadius: 3, backgroundColor: usePalette()[tone] }} />
      <Text kind="detail" tone="secondary" style={{ flexShrink: 1 }}>{label}</Text>
    </Inline>
  )
}
