import type { Account } from '@iaa/analytics'
import {
  countOf,
  DAY_MS,
  describeTracking,
  figure,
  followerChange,
  followerLineBlock,
  formatSigned,
  note,
  pluralOf,
  say,
  sayAll,
  sayChange,
  trendOf,
} from '@iaa/analytics'
import type { Block, Figure } from '@iaa/contracts'

import type { DailyChange } from '../readings/daily-change.ts'
import { dailyChange, dailyChangeStep, describeSpan, normalDay } from '../readings/daily-change.ts'
import { postsBlock } from '../readings/wording.ts'
import type { BuiltIn, Report, Situation } from './definition.ts'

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

function report({ account, now, threshold }: Situation): Report {
  const day = dailyChange(account, now)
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
  const limit = figure('your threshold', 'followerChange', threshold!, { display: threshold!.toLocaleString('en-US') })
  return {
    title: `${formatSigned(change)} ${pluralOf(Math.abs(change), 'follower')} ${span}`,
    lead: sayAll(
      say`You ${sayChange(change, 'net change')} ${span}, ${Math.abs(change) > threshold! ? 'past' : 'within'} your threshold of ${limit}.`,
      normal && say`A normal day is ${figure('normal day', 'followerChange', normal.change)}.`,
    ),
    blocks: [
      ...context(account, now, [figure('net change', 'followerChange', change, trendOf(change))]),
      ...postsBehind(account, day),
      ...(normal && Math.abs(normal.change) > threshold!
        ? [
            note(
              'Even a normal day now passes your threshold. Raise it under Automations to hear only of unusual days, and to save runs.',
            ),
          ]
        : []),
    ],
    evidence: [
      dailyChangeStep(day, account.timeZone),
      { label: 'Rule', detail: 'An alert is sent when the net change, up or down, is more than your threshold' },
    ],
    followUps,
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
  check({ account, now, threshold }) {
    const day = dailyChange(account, now)
    if (!day) return { isMet: false, finding: 'no earlier count yet' }
    return {
      isMet: Math.abs(day.change) > threshold!,
      finding: `${formatSigned(day.change)} ${pluralOf(Math.abs(day.change), 'follower')}`,
    }
  },
  report,
}
