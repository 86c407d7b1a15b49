import type { Post, Sentence } from '@iaa/analytics'
import type { EvidenceStep } from '@iaa/contracts'
import type { RunMemo, ToldTopic } from '@iaa/db'

/** Something that was said may be said again once it has grown this much. */
const GROWN = 1.75

/** Anything that a briefing remembers having said. */
export interface Sayable extends ToldTopic {
  /** A mention before this instant was of something else, or is long enough ago. */
  since: number
  /** The keys of other things that it makes redundant. */
  covers?: string[]
}

/** One thing to do. */
export interface SuggestedAction extends Sayable {
  title: string
  why: Sentence
  evidence?: EvidenceStep[]
}

/** An action that is a post to make. */
export interface Idea extends SuggestedAction {
  hook: string
  /** The post that it builds on. */
  post?: Post
}

export interface News extends Sayable {
  /** The heaviest piece leads. */
  weight: number
  title: string
  sentence: Sentence
  post?: Post
  evidence: EvidenceStep[]
  /** It states the follower change, so the briefing need not. */
  isAboutFollowers?: boolean
  /** What follows from it: on a posting day the idea, and on another day the task. */
  idea?: Idea | null
  task?: SuggestedAction | null
  /** Its task comes before any idea, and it gets a line even when something heavier leads. */
  isUrgent?: boolean
}

export function isUnsaid({ key, level = 0, since }: Sayable, earlier: RunMemo[]): boolean {
  return !earlier.some(
    ({ at, topics }) => at >= since && topics.some(said => said.key === key && level <= (said.level ?? 0) * GROWN),
  )
}
