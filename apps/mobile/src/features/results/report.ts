import type { ReportSource, Result } from '@iaa/contracts'
import { MAX_REPORTED_LENGTH, toPlainText } from '@iaa/contracts'
import { create } from 'zustand'

import { onSessionEnd } from '@/lib/session'

export const useReport = create<{ subject: { source: ReportSource; text: string } | null }>(() => ({ subject: null }))

export const closeReport = (): void => useReport.setState({ subject: null })
onSessionEnd(closeReport)

export function openReport(source: ReportSource, result: Result): void {
  // The cut must not leave half of an emoji, which the server refuses.
  const text = toPlainText(result)
    .slice(0, MAX_REPORTED_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
  useReport.setState({ subject: { source, text } })
}
