import type { EvidenceStep, Figure } from '@iaa/contracts'

export interface Finding {
  /** The same for the same observation from one day to the next, such as "works:format:reel:engagement". */
  id: string
  kind: 'works' | 'slipped' | 'try'
  title: string
  /** The observation with its numbers. */
  detail: string
  /** What to do about it. */
  action: string
  figures: Figure[]
  /** The posts behind it. */
  sampleSize: number
  evidence: EvidenceStep[]
  /** For one about when to post: its group among Best times' patterns. */
  timing?: { pattern: 'byWeekday' | 'byBand'; label: string }
  /** Orders findings: about the z-score of a statistical one. */
  strength: number
}
