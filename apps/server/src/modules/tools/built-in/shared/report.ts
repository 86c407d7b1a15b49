import type { Account, Metric, Post } from '@iaa/analytics'
import { countOf, dataAgeStep, formatDateTime, formatSpan, note, postCard } from '@iaa/analytics'
import type { Block, EvidenceStep, ListItem, Result } from '@iaa/contracts'
import { compact, uniq, uniqBy } from 'es-toolkit'

import type { ToolContext, ToolOutcome } from '../../definition.ts'
import type { Shortfall } from './model-part.ts'

export type ReportPart = Block | false | null | undefined

export const ANSWER = { isAnswer: true }

interface ToolReport extends Pick<ToolOutcome, 'isFree' | 'isUnavailable' | 'followUps'> {
  answer: ReportPart[]
  /** What a model would have added. */
  shortfall?: Shortfall
  /** The posts that the result rests on. */
  sample: Post[]
  detail?: ReportPart[]
  nextStep: string
  evidence: EvidenceStep[]
  answeredBy?: Result['answeredBy']
}

function describeSample(posts: Post[]): string {
  const days = posts.map(post => post.day)
  return posts.length === 0
    ? 'No posts to go on'
    : `Based on ${countOf(posts.length, 'post')}, ${formatSpan({ first: Math.min(...days), last: Math.max(...days) })}`
}

/** The shape that every built-in tool's result has: the answer, what it rests on, the detail, and one next step. */
export function report(
  { account, now }: ToolContext,
  { answer, shortfall, sample, detail = [], nextStep, evidence, answeredBy = 'analyst', ...rest }: ToolReport,
): ToolOutcome {
  // A result is kept in History, where "synced just now" would soon be untrue.
  const basis = note(`${describeSample(sample)} · synced ${formatDateTime(account.syncedAt, account.timeZone)}`)
  return {
    ...rest,
    ...(shortfall?.isFree && { isFree: true }),
    blocks: compact([
      ...answer,
      shortfall?.notice,
      basis,
      ...detail,
      ...section('Next step', { type: 'text', text: nextStep }),
    ]),
    evidence: uniqBy([...evidence, dataAgeStep(account, now)], step => step.label + step.detail),
    answeredBy,
  }
}

/** Nothing at all when it would be empty. */
export function section(heading: string, ...parts: ReportPart[]): Block[] {
  const blocks = compact(parts)
  return blocks.length > 0 ? [{ type: 'heading', text: heading }, ...blocks] : []
}

export function list(items: (ListItem | false | null | undefined)[], isRanked = false): ReportPart {
  const present = compact(items)
  return present.length > 0 && { type: 'list', isRanked, items: present }
}

export function cards(account: Account, posts: (Post | null | undefined)[], metrics?: Metric[]): ReportPart {
  const present = uniq(compact(posts))
  return present.length > 0 && { type: 'posts', posts: present.map(post => postCard(post, account, metrics)) }
}
