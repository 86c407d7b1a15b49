import type { Account } from '@iaa/analytics'
import type {
  AutomationKind,
  AutomationTier,
  Block,
  BlockOf,
  EvidenceStep,
  InboxKind,
  Note,
  Trigger,
} from '@iaa/contracts'
import type { LastCheck, PostLog, RunMemo } from '@iaa/db'

import type { Idea } from '../briefing/news.ts'

/** All that a built-in's check may look at. */
export interface CheckInput {
  account: Account
  now: number
  automationId?: string
  /** The user's threshold, for a built-in that has one. */
  threshold?: number | null
  /** When the follower count that it compares with was taken. */
  countsFrom?: number
  /** The post that set it off. */
  postId?: string | null
}

export interface GrowthSetting {
  id: string
  threshold: number
}

type IdeaWording = Pick<Idea, 'title' | 'hook'>

/** What only the briefing looks at. */
export interface BriefingContext {
  /** What it said on earlier days, newest first. */
  earlier: RunMemo[]
  notes: Note[]
  postLog: PostLog
  runId?: string
  /** Set when growth tracking's alert is to go inside it. */
  growthTracking?: GrowthSetting
  /** A model's words for the idea. */
  ideaWording?: IdeaWording
}

export type ReportInput = CheckInput & BriefingContext

/** A complete piece of writing, made by code alone. */
export interface AutomationReport {
  title: string
  /** The news in a sentence or two. It is the push's text. */
  lead: BlockOf<'text'>
  blocks: Block[]
  evidence: EvidenceStep[]
  followUps: string[]
  /** The post that it suggests, which a model may word better. */
  idea?: Idea
  memo?: Omit<RunMemo, 'at'>
}

/** `finding` is a few words for the automation's row. */
interface CheckResult extends Pick<LastCheck, 'finding' | 'countedAt' | 'betterThreshold'> {
  isMet: boolean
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
  check?: (input: CheckInput) => CheckResult
  report: (input: ReportInput) => AutomationReport
}
