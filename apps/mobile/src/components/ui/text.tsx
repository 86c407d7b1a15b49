import type { ReactNode } from 'react'
import type { TextProps } from 'react-native'
import { Text as NativeText } from 'react-native'

import type { Tone } from '@/theme'
import { TYPE, usePalette } from '@/theme'

interface Props extends TextProps {
  kind?: keyof typeof TYPE
  tone?: Tone
}

export function Text({ kind = 'body', tone = 'text', style, ...rest }: Props): ReactNode {
  return <NativeText {...rest} style={[TYPE[kind], { color: usePalette()[tone] }, style]} />
}
