import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/theme'
import { usePalette } from '@/theme'

import { Inline } from './stack'
import { Text } from './text'

export function Dot({ tone, size }: { tone: Tone; size: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: usePalette()[tone] }} />
}

export function StatusDot({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <Inline style={{ gap: 6, alignItems: 'baseline' }}>
      <Dot tone={tone} size={6} />
      <Text kind="detail" tone="secondary" style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Inline>
  )
}
