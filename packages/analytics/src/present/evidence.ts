import type { BlockOf, EvidenceStep } from '@iaa/contracts'

import type { Account } from '../account.ts'
import { formatDay } from '../calendar.ts'
import { DAY_MS, formatDateTime, HOUR_MS } from '../local-time.ts'
import type { Metric } from '../query/schema.ts'
import { METRIC_WORDS, PARTIAL_METRICS } from './metric-words.ts'
import { countOf, pluralOf } from './words.ts'

export function describeAge(age: number): string {
  if (age < 60_000) return 'just now'
  const [size, unit] = age < HOUR_MS ? [60_000, 'minute'] : age < 2 * DAY_MS ? [HOUR_MS, 'hour'] : [DAY_MS, 'day']
  return `${countOf(Math.floor(age / size), unit)} ago`
}

export function dataAgeStep(account: Account, now: number): EvidenceStep {
  return {
    label: 'Data age',
    detail: `Synced ${describeAge(now - account.syncedAt)} (${formatDateTime(account.syncedAt, account.timeZone)}, ${account.timeZone})`,
  }
}

export function coverageStep({ posts, hasWholeHistory }: Account): EvidenceStep {
  const oldest = posts.at(-1)
  const stored = oldest
    ? `${countOf(posts.length, 'post')} stored, back to ${formatDay(oldest.day)}`
    : 'No posts stored'
  return { label: 'Coverage', detail: hasWholeHistory ? stored : `${stored}; older posts are still loading` }
}

export function note(text: string, tone: 'quiet' | 'caution' = 'quiet'): BlockOf<'note'> {
  return { type: 'note', text, tone }
}

/** "4 posts are left out: Instagram gives no likes for them." Empty when none is. */
export function describeLeftOut(leftOut: number, metric: Metric): string {
  const missing =
    metric === 'engagement' || metric === 'engagementRate' ? 'like or comment count' : METRIC_WORDS[metric].name
  const only = PARTIAL_METRICS[metric]?.posts
  const reason = only
    ? `I have ${missing} only for ${only}`
    : `Instagram gives no ${missing} for ${pluralOf(leftOut, 'it', 'them')}`
  return leftOut === 0 ? '' : `${countOf(leftOut, 'post is', 'posts are')} left out: ${reason}.`
}
