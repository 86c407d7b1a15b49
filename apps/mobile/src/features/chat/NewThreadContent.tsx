import type { ReactNode } from 'react'

import { Column, Page, Text } from '@/components'

import { Suggestions } from './Suggestions'

interface Props {
  starters: string[]
  banner?: ReactNode
  composer: ReactNode
  onAsk: (question: string) => void
}

export function NewThreadContent({ starters, banner, composer, onAsk }: Props): ReactNode {
  return (
    <Page kind="detail" title="New chat" backTo="/chat" footer={composer}>
      {banner}
      <Column gap="sm" style={{ flexGrow: 1, justifyContent: 'flex-end' }}>
        <Text role="heading" kind="title">
          What can I help with?
        </Text>
        <Text tone="secondary">
          Ask for numbers, advice or a draft. Answers come from your own posts and audience, and each uses one credit.
        </Text>
      </Column>
      <Suggestions questions={starters} onAsk={onAsk} />
    </Page>
  )
}
