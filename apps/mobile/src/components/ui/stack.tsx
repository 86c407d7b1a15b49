import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { View } from 'react-native'

import { SPACE } from '@/theme'

interface Props extends ViewProps {
  gap?: keyof typeof SPACE
}

export function Column({ gap = 'md', style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap: SPACE[gap] }, style]} />
}

export function Inline({
  gap = 'sm',
  wraps,
  isSpread,
  style,
  ...rest
}: Props & { wraps?: boolean; isSpread?: boolean }): ReactNode {
  return (
    <View
      {...rest}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: SPACE[gap],
          flexWrap: wraps ? 'wrap' : 'nowrap',
          justifyContent: isSpread ? 'space-between' : 'flex-start',
        },
        style,
      ]}
    />
  )
}
