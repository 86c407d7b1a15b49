import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { Column, Inline, Markdown, Text } from '@/components'
import { usePalette } from '@/theme'

export interface ReplyProgress {
  text: string
  /** What the assistant is looking at. */
  activity?: string
}

export function ReplyUnderWay({ text, activity }: ReplyProgress): ReactNode {
  return (
    <Column aria-busy>
      {text ? <Markdown text={text} /> : null}
      <Inline role="status">
        <ActivityIndicator aria-hidden size="small" color={usePalette().secondary} />
        <Text kind="detail" tone="secondary" style={{ flex: 1 }}>
          {`${activity ?? (text ? 'Writing' : 'Looking at your account')}…`}
        </Text>
      </Inline>
    </Column>
  )
}
