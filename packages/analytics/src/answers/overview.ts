import type { Block } from '@iaa/contracts'
import { upperFirst } from 'es-toolkit'

import type { Finding } from '../findings/finding.ts'
import { findFindings } from '../findings/findings.ts'
import { engagementRate, RATE_POSTS } from '../formulas/engagement-rate.ts'
import { followerChange } from '../formulas/followers.ts'
import { coverageStep } from '../present/evidence.ts'
import { figure } from '../present/figures.ts'
import { say, sayAll, sayAmount, sayCount } from '../present/say.ts'
import { rankPosts, summarize } from '../query/metrics.ts'
import { describePeriod } from '../query/periods.ts'
import { sayChange } from './followers.ts'
import type { Answer, Asked } from './selection.ts'
import { postCount, postsBlock, selectFor, withWorking } from './selection.ts'

const DEFAULT_FINDINGS = 5

export function findingsBlock(findings: Finding[]): Block {
  return {
    type: 'list',
    isRanked: true,
    items: findings.map(({ title, detail, action, figures }) => ({ title, detail: `${detail} ${action}`, figures })),
  }
}

export function answerFindings({ account, query, now }: Asked): Answer {
  const findings = findFindings(account, now).slice(0, query.limit ?? DEFAULT_FINDINGS)
  const evidence = [...findings.flatMap(finding => finding.evidence), coverageStep(account)]
  if (findings.length > 0)
    return {
      blocks: [say`Here is what stands out in your recent posts, strongest evidence first.`, findingsBlock(findings)],
      evidence,
    }
  const best = rankPosts(account.posts.slice(0, 30), 'engagement', account)
    .slice(0, query.limit ?? 3)
    .map(({ post }) => post)
  if (best.length === 0)
    return {
      blocks: [say`There is nothing to learn from yet. Publish a few posts, and I will look for what works.`],
      evidence,
    }
  const lead = say`No format, subject, time or hashtag stands out from chance in your posts yet, and I won't invent a
    pattern. The best lead is what your audience has liked most lately: make a follow-up, change one thing, and compare.`
  return { blocks: [lead, postsBlock(account, best)], evidence }
}

/** The account at a glance: over the last 30 days, unless the query gives a period. */
export function answerSummary(asked: Asked): Answer {
  const { account, query, now } = asked
  const period = query.filter?.period ?? { lastDays: 30 }
  const selection = selectFor(asked, { period })
  const { posts, words } = selection
  const growth = followerChange(account, period, now)
  const middle = summarize(posts, 'engagement', 'median', account)
  const rate = engagementRate(account)
  const [best] = rankPosts(posts, 'engagement', account)
  const findings = query.filter ? [] : findFindings(account, now).slice(0, 1)
  const andGrowth = growth?.isWhole && say` and ${sayChange(growth.change, `change${words.period}`)}`
  const andRate = rate && say` and an engagement rate of ${figure('engagement rate', 'engagementRate', rate.rate)}`
  const lead = sayAll(
    say`${upperFirst(describePeriod(period, account.timeZone, now) || 'so far')} you published
      ${sayCount(postCount(selection), words.noun, words.nouns)}${words.conditions}${andGrowth}.`,
    middle.counted > 1 &&
      say`The median post got ${sayAmount(figure('median likes + comments', 'engagement', Math.floor(middle.value!)), 'engagement')}.`,
    say`You now have
      ${sayCount(figure('followers', 'followers', account.profile.followers), 'follower')}${andRate}.`,
  )
  const answer = withWorking(
    asked,
    selection,
    [
      lead,
      ...findings.map(({ title, detail, figures }): Block => ({ type: 'text', text: `${title}. ${detail}`, figures })),
      ...(best ? [say`Your best ${words.noun} in that time:`, postsBlock(account, [best.post])] : []),
    ],
    {
      formula: `“Best” is by likes + comments. The engagement rate covers your last ${RATE_POSTS} posts`,
      leftOut: [['engagement', middle.leftOut]],
    },
  )
  return { ...answer, evidence: [...answer.evidence, ...findings.flatMap(finding => finding.evidence)] }
}
