import type { Account, Sentence } from '@iaa/analytics'
import {
  countOf,
  DAY_MS,
  describeTracking,
  figure,
  followerChange,
  followerLineBlock,
  formatNumber,
  note,
  say,
  sayAll,
  sayChange,
  trendOf,
} from '@iaa/analytics'
import type { Block, Figure } from '@iaa/contracts'
import type { ToldTopic } from '@iaa/db'

import type { DailyChange } from '../measures/daily-change.ts'
import { dailyChange, dailyChangeStep, describeChange, describeSpan, isOutOfDate } from '../measures/daily-change.ts'
import { betterThreshold, normalDay } from '../measures/follower-pace.ts'
import { postsBlock } from '../measures/wording.ts'
import type { AutomationReport, BuiltIn, CheckInput, GrowthSetting } from './definition.ts'

const MOST_POSTS_SHOWN = 3

function context(account: Account, now: number, latest: Figure[] = []): Block[] {
  const periods = [7, 30].flatMap(lastDays => {
    const growth = followerChange(account, { lastDays }, now)
    return growth?.isWhole
      ? [figure(`last ${lastDays} days`, 'followerChange', growth.change, trendOf(growth.change))]
      : []
  })
  const line = followerLineBlock(account, now)
  return [
    { type: 'figures', figures: [figure('followers', 'followers', account.profile.followers), ...latest, ...periods] },
    ...(line ? [line] : []),
    ...(periods.length < 2 ? [note(`${describeTracking(account)}.`)] : []),
  ]
}

/** A post goes on bringing followers for a while, so the day before the window counts when the window has none. */
function postsBehind(account: Account, { start, end }: DailyChange): Block[] {
  const since = (instant: number): Account['posts'] =>
    account.posts.filter(({ postedAt }) => postedAt > instant && postedAt <= end.takenAt)
  const within = since(start.takenAt)
  const shown = within.length > 0 ? within : since(start.takenAt - DAY_MS)
  const text =
    within.length > 0
      ? `You published ${countOf(within.length, 'post')} in that time.`
      : `You published nothing in that time${shown.length > 0 ? ', but did the day before' : ''}.`
  return [say`${text}`, ...postsBlock(shown.slice(0, MOST_POSTS_SHOWN), account)]
}

/** Names an alert, so that a briefing which has told much the same change can be recognised. */
export function growthTopic({ change }: DailyChange): ToldTopic {
  return { key: `growth:${change > 0 ? 'up' : 'down'}`, level: Math.abs(change) }
}

export function sayThreshold(threshold: number): Sentence {
  return say`your threshold of ${figure('your threshold', 'followerChange', threshold, { display: formatNumber(threshold) })}`
}

export function offerBetterThreshold(account: Account, now: number, { id, threshold }: GrowthSetting): Block[] {
  const better = betterThreshold(account, now, threshold)
  if (better === null) return []
  return [
    note(`Most days now pass growth tracking's threshold, and each of them uses a run.`),
    {
      type: 'offer',
      opens: 'growthThreshold',
      label: `Alert me past ${formatNumber(better)} instead`,
      values: { id, threshold: String(better) },
    },
  ]
}

function report({ account, now, automationId, threshold, countsFrom }: CheckInput): AutomationReport {
  const day = dailyChange(account, now, countsFrom)
  const followUps = ['How many followers did I gain in the last 30 days?']
  if (!day)
    return {
      title: 'No change to report yet',
      lead: say`A change takes counts from two different days. The first comes tomorrow.`,
      blocks: context(account, now),
      evidence: [],
      followUps,
    }
  const { change } = day
  const span = describeSpan(day, account.timeZone)
  const normal = normalDay(account, now)
  return {
    title: `${describeChange(change)} ${span}`,
    lead: sayAll(
      say`You ${sayChange(change, 'net change')} ${span}, ${Math.abs(change) > threshold! ? 'past' : 'within'} ${sayThreshold(threshold!)}.`,
      normal && say`A normal day is ${figure('normal day', 'followerChange', normal.change)}.`,
    ),
    blocks: [
      ...context(account, now, [figure('net change', 'followerChange', change, trendOf(change))]),
      ...postsBehind(account, day),
      ...offerBetterThreshold(account, now, { id: automationId!, threshold: threshold! }),
    ],
    evidence: [
      dailyChangeStep(day, account.timeZone),
      { label: 'Rule', detail: 'An alert is sent when the net change, up or down, is more than your threshold' },
    ],
    followUps,
    memo: { topics: [growthTopic(day)] },
  }
}

export const growthTracking: BuiltIn = {
  kind: 'growthTracking',
  name: 'Growth tracking',
  description:
    'Counts your followers every day, and tells you when the net change, up or down, is more than your threshold.',
  tier: 'core',
  inboxKind: 'alert',
  defaults: { trigger: { type: 'daily', time: '08:00' }, threshold: 100 },
  check({ account, now, threshold, countsFrom }) {
    const day = dailyChange(account, now, countsFrom)
    const isMet = day !== null && Math.abs(day.change) > threshold!
    // A check that saw only part of its day leaves that part to the next, so that no change is lost between two.
    const isWhole = isMet || !isOutOfDate(account, now)
    return {
      isMet,
      finding: !isWhole ? "Instagram didn't answer" : day ? describeChange(day.change) : 'no earlier count yet',
      countedAt: isWhole ? account.syncedAt : (countsFrom ?? day?.start.takenAt ?? account.syncedAt),
      betterThreshold: betterThreshold(account, now, threshold!),
    }
  },
  report,
}
