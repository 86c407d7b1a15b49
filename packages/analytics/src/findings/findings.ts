import type { Account } from '../account.ts'
import type { Finding } from './finding.ts'
import { habitFindings } from './habits.ts'
import { patternFindings } from './patterns.ts'

// They depend on the account alone, and the audit, the briefing and chat all ask for them.
const patterns = new WeakMap<Account, Finding[]>()

/** What works, what slipped and what to try, strongest first. Empty when the sample supports nothing. */
export function findFindings(account: Account, now: number): Finding[] {
  if (!patterns.has(account)) patterns.set(account, patternFindings(account))
  return [...patterns.get(account)!, ...habitFindings(account, now)].sort((a, b) => b.strength - a.strength)
}
