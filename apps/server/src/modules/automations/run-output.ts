import type { InboxKind, Result, RunProblem } from '@iaa/contracts'
import type { AutomationRow, AutomationRunRow, KeptWording, RunMemo, UserRow } from '@iaa/db'

import type { CurrentAccount } from '../instagram/index.ts'

export interface RunInput {
  run: AutomationRunRow
  automation: AutomationRow
  user: UserRow
  account: CurrentAccount
  /** The sync before this run failed, so the data is from an earlier one. */
  isStale: boolean
  /** From a briefing's preparation. */
  wording?: KeptWording | null
}

export interface RunOutput {
  kind: InboxKind
  title: string
  body: Result
  memo?: RunMemo
  failure?: { problem: RunProblem; summary: string }
}
