import type { Account, Post } from '@iaa/analytics'
import {
  countOf,
  DAY_MS,
  describeLeftOut,
  excerptOf,
  figure,
  formatPercent,
  formatSigned,
  note,
  say,
  sayAmount,
  sayCount,
  setsBaseline,
  trendOf,
} from '@iaa/analytics'
import type { Block, EvidenceStep, ListItem } from '@iaa/contracts'
import { listItem } from '@iaa/contracts'
import { median, upperFirst } from 'es-toolkit'

import type { FirstDay } from '../measures/first-day.ts'
import { compareFirstDay, FEWEST_EARLIER_POSTS, postsBefore } from '../measures/first-day.ts'
import { namePost, percentGap, postsBlock, sayGap } from '../measures/wording.ts'
import type { AutomationReport, BuiltIn, CheckInput } from './definition.ts'

/** The post that set it off; or, for Run now, the latest that is a day old. */
function firstDayOf({ account, now, postId }: CheckInput): FirstDay | null {
  const post = account.posts.find(
    other => setsBaseline(other) && (postId ? other.id === postId : other.postedAt <= now - DAY_MS),
  )
  return post ? compareFirstDay(account, post) : null
}

/** Tells a post that few people saw from one that people saw and passed over. */
function adviseOnLow(account: Account, post: Post): ListItem {
  const reachOf = (other: Post): number | null => other.dayOne?.reach ?? other.reach
  const reach = reachOf(post)
  const earlier = postsBefore(account, post)
    .map(reachOf)
    .filter(other => other !== null)
  if (reach === null || earlier.length < FEWEST_EARLIER_POSTS)
    return listItem(
      'Share it to your Story today',
      say`Add a question or a poll, so that followers who missed it have a reason to open it.`,
    )
  const usual = Math.round(median(earlier))
  const numbers = say`It reached ${sayCount(figure('reach', 'reach', reach), 'account')}, against a typical ${figure('typical reach', 'reach', usual)}`
  return reach < usual * 0.75
    ? listItem('Share it to your Story today', say`${numbers}, so fewer people have seen it.`)
    : listItem(
        "Sharpen the caption's first line, and pin a question in the comments",
        say`${numbers}, so people saw it but fewer reacted.`,
      )
}

function advise(account: Account, { post, value, baseline }: FirstDay): ListItem {
  if (value < baseline) return adviseOnLow(account, post)
  return post.comments
    ? listItem(
        'Answer its comments while people are still arriving',
        say`It has ${sayCount(figure('comments', 'comments', post.comments), 'comment')}. Then share it to your Story, and think about pinning it.`,
      )
    : listItem('Share it to your Story while it is moving', say`Then think about pinning it to your profile.`)
}

function explainOutlier({ outlier, typical, value }: FirstDay): Block[] {
  if (!outlier) return []
  const its = figure("outlier's likes + comments", 'engagement', outlier.value, { postId: outlier.post.id })
  return [
    say`One post lifts that average: “${excerptOf(outlier.post)}”, with ${its}. This one is ${sayGap(value, typical)}
      the median of ${figure('median', 'engagement', typical)}.`,
  ]
}

function evidenceFor({ counted, withReading, leftOut }: FirstDay): EvidenceStep[] {
  return [
    {
      label: 'Rule',
      detail:
        "An alert is sent when a post's likes + comments after 24 hours are more than 50% above or below the mean of the 12 posts before it",
    },
    {
      label: 'Baseline',
      detail: (
        `${countOf(counted, 'post')}: ${withReading} by their own 24-hour reading, and ${counted - withReading} ` +
        `by today's total. ${describeLeftOut(leftOut, 'engagement')}`
      ).trim(),
    },
  ]
}

function report(input: CheckInput): AutomationReport {
  const { account, now } = input
  const firstDay = firstDayOf(input)
  if (!firstDay) {
    const lead = say`There is nothing to compare yet. It takes a post that is a day old, with visible likes, and three such posts before it.`
    return { title: 'No post to compare yet', lead, blocks: [], evidence: [], followUps: [] }
  }
  const { post, value, baseline, isUnusual, counted, withReading } = firstDay
  const name = upperFirst(namePost(post, account, now))
  const own = figure(post.dayOne ? 'first 24 hours' : 'so far', 'engagement', value, { postId: post.id })
  const average = figure('your average', 'engagement', baseline)
  const gap = baseline > 0 ? Math.sign(value - baseline) * percentGap(value, baseline) : null
  const isLowAgainstTotals = value < baseline && post.dayOne && withReading < counted / 2
  return {
    title: `${name} ${!isUnusual ? 'is in your normal range' : value > baseline ? 'is taking off' : 'is off to a slow start'}`,
    lead: say`${name} got ${sayAmount(own, 'engagement')} ${post.dayOne ? 'in its first 24 hours' : 'so far'},
      ${sayGap(value, baseline)} the average of ${average} for the ${figure('earlier posts', 'posts', counted)} posts
      before it.`,
    blocks: [
      ...postsBlock([post], account),
      {
        type: 'figures',
        figures: [
          own,
          average,
          ...(gap === null
            ? []
            : [figure('gap', 'percent', gap, { display: formatSigned(gap, formatPercent), ...trendOf(gap) })]),
        ],
      },
      ...explainOutlier(firstDay),
      ...(isLowAgainstTotals
        ? [
            note(
              'Most of those posts were not being watched on their first day, so they count with their final ' +
                'totals. That makes a new post look slower than it is.',
            ),
          ]
        : []),
      { type: 'list', isRanked: false, items: [advise(account, firstDay)] },
    ],
    evidence: evidenceFor(firstDay),
    followUps: ['Which format gets the most engagement?', 'What are my top 5 posts in the last 90 days?'],
  }
}

export const engagementAlert: BuiltIn = {
  kind: 'engagementAlert',
  name: 'Engagement alert',
  description:
    'Checks each post once, 24 hours after it goes out, and tells you if it is more than 50% above or below the average of the 12 before it.',
  tier: 'advanced',
  inboxKind: 'alert',
  defaults: { trigger: { type: 'afterPost' } },
  check(input) {
    const firstDay = firstDayOf(input)
    return {
      isMet: firstDay?.isUnusual ?? false,
      finding: firstDay ? `${sayGap(firstDay.value, firstDay.baseline).text} average` : 'too little to compare',
    }
  },
  report,
}
