import type { Sentence } from '@iaa/analytics'
import { DAY_MS, figure, formatDateTime, say, sayAll, sayCount, setsBaseline } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'
import { listItem } from '@iaa/contracts'
import type { Topic } from '@iaa/db'
import { lowerFirst, upperFirst } from 'es-toolkit'

import type { BriefingChoice } from '../briefing/choose.ts'
import { chooseBriefing } from '../briefing/choose.ts'
import type { BriefingFacts } from '../briefing/facts.ts'
import { followerEvidence, sayFollowers, surpriseOf } from '../briefing/follower-news.ts'
import type { Idea } from '../briefing/news.ts'
import { isUnsaid } from '../briefing/news.ts'
import { saySlot } from '../briefing/posting-plan.ts'
import { receptionOf } from '../briefing/reception.ts'
import { dailyChange, describeChange, isOutOfDate } from '../measures/daily-change.ts'
import { normalDay } from '../measures/follower-pace.ts'
import { namePost, postsBlock } from '../measures/wording.ts'
import type { BuiltIn, Report, ReportInput } from './definition.ts'
import { growthTopic, offerBetterThreshold, sayThreshold } from './growth-tracking.ts'

function gatherFacts(input: ReportInput): BriefingFacts {
  const { account, now, earlier } = input
  const since = earlier.find(({ countedAt }) => countedAt)?.countedAt
  return {
    ...input,
    account: account.posts.every(setsBaseline) ? account : { ...account, posts: account.posts.filter(setsBaseline) },
    lastPost: account.posts[0],
    move: isOutOfDate(account, now) ? null : dailyChange(account, now, since),
    normal: normalDay(account, now),
  }
}

/** A day is called quiet only against a known normal. */
function withoutNews(facts: BriefingFacts): { title: string; line: Sentence } {
  const { account, now, move, normal } = facts
  if (isOutOfDate(account, now)) {
    const count = sayCount(figure('followers', 'followers', account.profile.followers), 'follower')
    return {
      title: 'No new figures from Instagram',
      line: say`The last count was ${count}, on ${formatDateTime(account.syncedAt, account.timeZone)}. The next briefing covers the gap.`,
    }
  }
  const [post] = account.posts
  const isAsUsual = post && post.postedAt > now - DAY_MS && receptionOf(facts, post)?.verdict === 'usual'
  const line = sayAll(
    sayFollowers(facts),
    isAsUsual && say`${upperFirst(namePost(post, account, now))} is doing about as usual.`,
  )
  if (!move || !normal) return { title: move ? describeChange(move.change) : 'Your account today', line }
  const surprise = surpriseOf(facts, move)
  return { title: surprise === 0 ? 'A quiet day' : `Still ${surprise > 0 ? 'above' : 'below'} your usual`, line }
}

function ideaBlocks(facts: BriefingFacts, { title, hook, why }: Idea, isForToday: boolean): Block[] {
  const message = `Write a shot list and a caption for this idea: ${title}. The hook: ${hook}`
  const offer: Block[] = facts.runId
    ? [
        {
          type: 'offer',
          opens: 'chat',
          label: 'Work on this',
          values: { about: 'automationRun', id: facts.runId, message },
        },
      ]
    : []
  return [
    { type: 'heading', text: isForToday ? "Today's post" : 'For your next post' },
    { type: 'list', isRanked: false, items: [listItem(title, sayAll(why, saySlot(facts, isForToday)))] },
    { type: 'draft', label: 'Hook', text: hook },
    ...offer,
  ]
}

function actionBlocks(facts: BriefingFacts, { idea, task, isPostingDay }: BriefingChoice): Block[] {
  if (idea) return ideaBlocks(facts, idea, isPostingDay)
  return task
    ? [
        { type: 'heading', text: 'One thing to do' },
        { type: 'list', isRanked: false, items: [listItem(task.title, task.why)] },
      ]
    : []
}

/** Growth tracking's alert, when it is due with the briefing and so goes inside it. */
function growthAlert({ account, now, move, growthTracking, earlier }: BriefingFacts): {
  sentence?: Sentence
  blocks: Block[]
  topics: Topic[]
} {
  if (!move || !growthTracking || Math.abs(move.change) <= growthTracking.threshold) return { blocks: [], topics: [] }
  const offered = { key: 'better-threshold', since: now - 7 * DAY_MS }
  const blocks = isUnsaid(offered, earlier) ? offerBetterThreshold(account, now, growthTracking) : []
  return {
    sentence: say`The change is past ${sayThreshold(growthTracking.threshold)}.`,
    blocks,
    topics: [growthTopic(move), ...(blocks.length > 0 ? [offered] : [])],
  }
}

function topicsOf({ lead, idea, task }: BriefingChoice): Topic[] {
  const keys = [...(lead?.covers ?? []), ...(idea ? [`angle:${idea.angle}`] : [])]
  return [...[lead, idea, task].filter(said => said !== undefined), ...keys.map(key => ({ key }))]
}

function report(input: ReportInput): Report {
  const facts = gatherFacts(input)
  const chosen = chooseBriefing(facts)
  const choice = { ...chosen, idea: chosen.idea && { ...chosen.idea, ...input.ideaWording } }
  const { lead, idea, task } = choice
  const alert = growthAlert(facts)
  const quiet = withoutNews(facts)
  const isCurrent = !isOutOfDate(input.account, input.now)
  // With news, the follower count is a footnote.
  const footnote = lead && sayAll(!lead.isAboutFollowers && isCurrent && sayFollowers(facts), alert.sentence)
  return {
    title: lead?.title ?? (idea && isCurrent ? `Today: ${lowerFirst(idea.title)}` : quiet.title),
    lead: lead?.sentence ?? sayAll(quiet.line, alert.sentence),
    blocks: [
      ...postsBlock(lead?.post ? [lead.post] : [], facts.account),
      ...(footnote?.text ? [footnote] : []),
      ...actionBlocks(facts, choice),
      ...alert.blocks,
    ],
    evidence: [...[lead, idea, task].flatMap(part => part?.evidence ?? []), ...followerEvidence(facts)],
    followUps: ['How many followers did I gain this month?', 'When should I post?'],
    idea,
    memo: {
      topics: [...topicsOf(choice), ...alert.topics].map(({ key, level }) => ({ key, level })),
      hook: idea?.hook,
      countedAt: isCurrent ? facts.account.syncedAt : undefined,
    },
  }
}

export const dailyBriefing: BuiltIn = {
  kind: 'briefing',
  name: 'Daily briefing',
  description:
    'One piece of news and one thing to do. On the days that you post, that is an idea with its hook and its time. A quiet day is one line.',
  tier: 'core',
  inboxKind: 'briefing',
  defaults: { trigger: { type: 'daily', time: '08:00' } },
  report,
}
