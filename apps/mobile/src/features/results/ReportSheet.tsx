import type { ReportSource, Result } from '@iaa/contracts'
import { MAX_REPORTED_LENGTH, toPlainText } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { create } from 'zustand'

import { fileReportMutation } from '@/api/@tanstack/react-query.gen'
import { showToast } from '@/components'
import { onSessionEnd } from '@/lib/session'

import { ReportContent } from './ReportContent'

const useReport = create<{ subject: { source: ReportSource; text: string } | null }>(() => ({ subject: null }))

const close = (): void => useReport.setState({ subject: null })
onSessionEnd(close)

export function openReport(source: ReportSource, result: Result): void {
  // The cut must not leave half of an emoji, which the server refuses.
  const text = toPlainText(result)
    .slice(0, MAX_REPORTED_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
  useReport.setState({ subject: { source, text } })
}

/** Mounted once for the signed-in app. `openReport` shows it. */
export function ReportSheet(): ReactNode {
  const { subject } = useReport()
  const reporting = useMutation({
    ...fileReportMutation(),
    onSuccess() {
      close()
      showToast('Reported. Thank you.')
    },
  })
  return (
    subject && (
      <ReportContent
        isSending={reporting.isPending}
        onChoose={reason => reporting.mutate({ body: { ...subject, reason } })}
        onClose={close}
      />
    )
  )
}
