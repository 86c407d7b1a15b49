import type { Account } from '@iaa/analytics'
import type { AutomationKind, AutomationTier, Block, BlockOf, EvidenceStep, InboxKind, Trigger } from '@iaa/contracts'

/** All that a built-in may look at. */
export interface Situation {
  account: Account
  now: number
  /** The user's threshold, for a built-in that has one. */
  threshold?: number | null
  /** The post that set it off. */
  postId?: string | null
  /** The advice that its latest runs gave, newest first. */
  recentAdvice?: string[]
}

/** A complete piece of writing, made by code alone. */
export interface Report {
  title: string
  /** The news in a sentence or two. It is the push's text, and the only part that a model rewords. */
  lead: BlockOf<'text'>
  blocks: Block[]
  evidence: EvidenceStep[]
  followUps: string[]
  /** A key for the advice that it gives. */
  advice?: string
}

interface Verdict {
  isMet: boolean
  /** A few words for the automation's row. */
  finding: string
}

export interface BuiltIn {
  kind: Exclude<AutomationKind, 'custom'>
  name: string
  description: string
  tier: AutomationTier
  inboxKind: InboxKind
  /** Where each user's own settings start. */
  defaults: { trigger: Trigger; threshold?: number }
  /** With a check, the trigger only takes a look, and there is a run only when the check is met. */
  check?: (situation: Situation) => Verdict
  report: (situation: Situation) => Report
}
