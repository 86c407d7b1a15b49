import type { Account } from '../account.ts'
import { bestTimes } from '../formulas/best-times.ts'
import { perAccount } from '../per-account.ts'
import type { Finding } from './finding.ts'
import { habitFindings } from './habits.ts'
import { patternFindings } from './patterns.ts'

const patternsOf = perAccount(patternFindings)

/** Best times has the last word on when to post, so that no screen calls a day strong or weak where it sees no difference. */
function agreesWithBestTimes({ kind, timing }: Finding, account: Account, now: number): boolean {
  if (!timing) return true
  const times = bestTimes(account, now)
  return times.hasEnoughPosts && times[timing.pattern][kind === 'works' ? 'leader' : 'laggard'] === timing.label
}

/** What works, what slipped and what to try, strongest first. Empty when the sample supports nothing. */
export function findFindings(account: Account, now: number): Finding[] {
  const patterns = patternsOf(account).filter(finding => agreesWithBestTimes(finding, account, now))
  return [...patterns, ...habitFindings(account, now)].sort((a, b) => b.strength - a.strength)
}
