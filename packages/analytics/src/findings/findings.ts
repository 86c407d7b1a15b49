import type { EvidenceStep, Figure } from '@iaa/contracts'

import type { Account } from '../account.ts'
import { habitFindings } from './habits.ts'
import { patternFindings } from './patterns.ts'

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
  /** Orders findings: about the z-score of a statistical one. */
  strength: number
}

/** What works, what slipped and what to try, strongest first. Empty when the sample supports nothing. */
export function findFindings(account: Account, now: number): Finding[] {
  return [...patternFindings(account, now), ...habitFindings(account, now)].sort((a, b) => b.strength - a.strength)
}
