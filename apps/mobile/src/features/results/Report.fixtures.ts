import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'

import { ReportContent } from './ReportContent'

export default defineFixtures(
  ReportContent,
  { sheet: { isSending: false, onChoose: noop, onClose: noop } },
  { kind: 'detail', title: 'Result' },
)
