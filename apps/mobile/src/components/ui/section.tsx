import type { ReactNode } from 'react'
import { View } from 'react-native'

import { CORNER, SPACE, themedStyles } from '@/theme'

import { Column, Inline } from './stack'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  title: { marginBottom: SPACE.xs },
  panel: { padding: SPACE.md, borderRadius: CORNER.lg, backgroundColor: palette.recessed },
}))

/** A quiet title over a group of rows. */
export function Section({
  title,
  action,
  children,
}: {
  title: string
  action?: ReactNode
  children?: ReactNode
}): ReactNode {
  return (
    <View>
      <Inline isSpread style={useStyles().title}>
        <Text role="heading" kind="label" tone="secondary">
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </View>
  )
}

/** A recessed ground for the one thing on a page that stands apart. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={useStyles().panel}>
      {children}
    </Column>
  )
}
