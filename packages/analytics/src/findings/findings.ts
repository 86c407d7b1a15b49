import type { Account } from '../account.ts'
import { perAccount } from '../per-account.ts'
import type { Finding } from './finding.ts'
import { habitFindings } from './habits.ts'
import { patternFindings } from './patterns.ts'

const patternsOf = perAccount(patternFindings)

/** What works, what slipped and what to try, strongest first. Empty when the sample supports nothing. */
export function findFindings(account: Account, now: number): Finding[] {
  return [...patternsOf(account), ...habitFindings(account, now)].sort((a, b) => b.strength - a.strength)
}
