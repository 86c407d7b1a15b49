import type { Sentence } from '@iaa/analytics'
import {
  DAY_MS,
  describeLeftOut,
  figure,
  findFindings,
  findingsBlock,
  followerChange,
  followerLineBlock,
  formatShortDay,
  localTime,
  note,
  rankPosts,
  say,
  sayAll,
  sayAmount,
  sayChange,
  sayCount,
  summarize,
} from '@iaa/analytics'

import { postsBlock } from '../measures/wording.ts'
import type { AutomationReport, BuiltIn, CheckInput } from './definition.ts'

const WEEK_MS = 7 * DAY_MS
const MOST_FINDINGS = 2

function sayAverage(thisWeek: number, before: number | null): Sentence {
  const against = before !== null && say`, against ${figure('average the week before', 'engagement', before)}`
  const amount = sayAmount(figure('average this week', 'engagement', thisWeek), 'engagement')
  return say`On average a post got ${amount}${against}.`
}

function report({ account, now }: CheckInput): AutomationReport {
  const weekEnding = (end: number): typeof account.posts =>
    account.posts.filter(({ postedAt }) => postedAt > end - WEEK_MS && postedAt <= end)
  const [posts, before] = [weekEnding(now), weekEnding(now - WEEK_MS)]
  const average = summarize(posts, 'engagement', 'mean', account)
  const averageBefore = summarize(before, 'engagement', 'mean', account).value
  const growth = followerChange(account, { lastDays: 7 }, now)
  const best = rankPosts(posts, 'engagement', account)[0]?.post
  const line = followerLineBlock(account, now, 14)
  const findings = findFindings(account, now).slice(0, MOST_FINDINGS)
  const today = localTime(now, account.timeZone).day
  return {
    title: `Your week, ${formatShortDay(today - 7)} to ${formatShortDay(today)}`,
    lead: sayAll(
      say`You published ${sayCount(figure('posts this week', 'posts', posts.length), 'post')}, against
        ${figure('posts the week before', 'posts', before.length)} the week
        before${growth?.isWhole && say`, and ${sayChange(growth.change, 'change this week')}`}.`,
      average.value !== null && sayAverage(average.value, averageBefore),
    ),
    blocks: [
      ...(average.leftOut > 0 ? [note(describeLeftOut(average.leftOut, 'engagement'))] : []),
      ...(best ? [{ type: 'heading', text: 'Best post' } as const, ...postsBlock([best], account)] : []),
      ...(line ? [line] : []),
      ...(findings.length > 0 ? [{ type: 'heading', text: 'For next week' } as const, findingsBlock(findings)] : []),
    ],
    evidence: [
      {
        label: 'Period',
        detail: 'The last 7 days against the 7 before. Posts of the last two days are still collecting',
      },
      ...findings.flatMap(({ evidence }) => evidence),
    ],
    followUps: ['Which format gets the most engagement?'],
  }
}

export const weeklyReview: BuiltIn = {
  kind: 'weeklyReview',
  name: 'Weekly review',
  description:
    'Early access. Your week against the one before: posts, engagement, followers, your best post, and what to try next.',
  tier: 'all',
  inboxKind: 'report',
  defaults: { trigger: { type: 'weekly', weekday: 1, time: '09:00' } },
  report,
}
