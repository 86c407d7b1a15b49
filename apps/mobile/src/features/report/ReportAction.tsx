import type { ReportReason, ReportSource, Result } from '@iaa/contracts'
import { MAX_REPORTED_LENGTH, toPlainText } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { View } from 'react-native'

import { fileReportMutation } from '@/api/@tanstack/react-query.gen'
import { IconButton, Row, Sheet, showToast, Text } from '@/components'

const REASONS: { reason: ReportReason; title: string }[] = [
  { reason: 'wrong', title: "It's wrong or misleading" },
  { reason: 'offensive', title: "It's offensive or harmful" },
  { reason: 'other', title: 'Something else' },
]

/** The cut must not leave half of an emoji, which the server refuses. */
function reportedText(result: Result): string {
  return toPlainText(result)
    .slice(0, MAX_REPORTED_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
}

export function ReportAction({ source, result }: { source: ReportSource; result: Result }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const reporting = useMutation({
    ...fileReportMutation(),
    onSuccess: () => {
      setIsOpen(false)
      showToast('Reported. Thank you.')
    },
  })

  return (
    <>
      <IconButton kind="quiet" icon={Flag} label="Report" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="What's wrong with it?" onClose={() => setIsOpen(false)}>
        <Text kind="detail" tone="secondary">
          This text and your email address go to the team that runs the app.
        </Text>
        <View>
          {REASONS.map(({ reason, title }) => (
            <Row
              key={reason}
              title={title}
              disabled={reporting.isPending}
              onPress={() => reporting.mutate({ body: { source, reason, text: reportedText(result) } })}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
