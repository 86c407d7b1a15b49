import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { fileReportMutation } from '@/api/@tanstack/react-query.gen'
import { showToast } from '@/components'

import { closeReport, useReport } from './report'
import { ReportContent } from './ReportContent'

/** Mounted once for the signed-in app. `openReport` shows it. */
export function ReportSheet(): ReactNode {
  const { subject } = useReport()
  const reporting = useMutation({
    ...fileReportMutation(),
    onSuccess() {
      closeReport()
      showToast('Reported. Thank you.')
    },
  })
  return (
    subject && (
      <ReportContent
        isSending={reporting.isPending}
        onChoose={reason => reporting.mutate({ body: { ...subject, reason } })}
        onClose={closeReport}
      />
    )
  )
}
