import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/theme'
import { usePalette } from '@/theme'

import { Column, Inline } from './stack'
import { Text } from './text'

const NEARLY_FULL = 0.8

/** A thin bar filled to `share`, from 0 to 1. */
export function Bar({ share, tone = 'text' }: { share: number; tone?: Tone }): ReactNode {
  const palette = usePalette()
  return (
    <View style={{ height: 4, borderRadius: 2, backgroundColor: palette.fill }}>
      <View
        style={{ height: 4, borderRadius: 2, width: `${Math.min(share, 1) * 100}%`, backgroundColor: palette[tone] }}
      />
    </View>
  )
}

export function Meter({ label, used, limit }: { label: string; used: number; limit: number }): ReactNode {
  const share = limit > 0 ? used / limit : 0
  const [usedText, limitText] = [used, limit].map(count => count.toLocaleString('en-US'))
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={limit}
      aria-valuenow={Math.min(used, limit)}
      aria-valuetext={`${usedText} of ${limitText} used`}
    >
      <Inline isSpread wraps>
        <Text kind="detail">{label}</Text>
        <Text kind="meta" tone="secondary">{`${usedText}/${limitText}`}</Text>
      </Inline>
      <Bar share={share} tone={share >= 1 ? 'bad' : share >= NEARLY_FULL ? 'caution' : 'text'} />
    </Column>
  )
}
