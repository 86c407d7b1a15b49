import type { Account } from '@iaa/analytics'
import type {
  Block,
  BlockOf,
  Note,
  NoteDraft,
  Result,
  ServerInfo,
  ToolField,
  ToolGroup,
  ToolInputs,
  ToolTier,
} from '@iaa/contracts'

import type { ObjectRequest, Writing, WritingRequest } from '../assistant/index.ts'

export interface EarlierRun {
  inputs: ToolInputs
  result: Result
  ranAt: number
}

export interface ToolContext {
  account: Account
  /** Business time, in epoch milliseconds. */
  now: number
  /** Already checked against the fields. A post's id is one of `account.posts`. */
  inputs: ToolInputs
  /** This tool's latest result in History for the same Instagram account. Read only when called. */
  previous: () => Promise<EarlierRun | null>
  /** The creator's notes, oldest first. Read once, when first called. */
  notes: () => Promise<Note[]>
  /** Keeps something that the creator typed into the form as a note. Returns the line that says so, if it was kept. */
  remember: (draft: NoteDraft, replaces?: Note) => Promise<Block | null>
  model: ServerInfo['model']
  /** The line to show when there is no model to write with; null when there is one. */
  withoutModel: () => Promise<BlockOf<'note'> | null>
  /** Calls the model about this account. The first call reserves the run's credit. */
  write: (request: Omit<WritingRequest, 'user' | 'account'>) => Promise<Writing>
  /** Asks the model for a value, showing it nothing of the account. It reserves the credit as `write` does. */
  ask: <Value>(request: ObjectRequest<Value>) => Promise<Value>
}

/** With `isFree`, as for "Not enough posts yet", the run costs no credit. */
export type ToolOutcome = Result & { isFree?: boolean }

/** All that there is to a tool, built-in or custom. Credits, tiers, History and retries are the runner's. */
export interface ToolDefinition {
  id: string
  name: string
  description: string
  group: ToolGroup
  tier: ToolTier
  inputs: ToolField[]
  /** Fills in what an empty input means today, so that History names it and Regenerate keeps to it. */
  pinInputs?: (inputs: ToolInputs, account: Account) => ToolInputs
  /** Throwing fails the run, uncharged. A `Refusal`'s message is shown to the creator. */
  run: (context: ToolContext) => ToolOutcome | Promise<ToolOutcome>
}
