import type { ReactNode } from 'react'

import { Column, Text } from '@/components'
import { SPACE } from '@/theme'

/** What a step is about. Screen readers hear it when the step changes. */
export function Lead({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="sm" aria-live="polite" style={{ marginTop: SPACE.md }}>
      <Text role="heading" kind="figure">
        {title}
      </Text>
      <Text tone="secondary">{text}</Text>
    </Column>
  )
}
