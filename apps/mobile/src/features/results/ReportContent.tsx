import type { ReportReason } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Row, Sheet, Text } from '@/components'

const REASONS: { reason: ReportReason; title: string }[] = [
  { reason: 'wrong', title: "It's wrong or misleading" },
  { reason: 'offensive', title: "It's offensive or harmful" },
  { reason: 'other', title: 'Something else' },
]

interface Props {
  isSending: boolean
  onChoose: (reason: ReportReason) => void
  onClose: () => void
}

export function ReportContent({ isSending, onChoose, onClose }: Props): ReactNode {
  return (
    <Sheet isOpen title="What's wrong with it?" onClose={onClose}>
      <Text kind="detail" tone="secondary">
        This text and your email address go to the team that runs the app.
      </Text>
      <View>
        {REASONS.map(({ reason, title }) => (
          <Row key={reason} title={title} disabled={isSending} onPress={() => onChoose(reason)} />
        ))}
      </View>
    </Sheet>
  )
}
