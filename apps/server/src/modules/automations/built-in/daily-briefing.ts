import type { Post, Sentence } from '@iaa/analytics'
import { DAY_MS, figure, formatDateTime, say, sayAll, sayCount, setsBaseline } from '@iaa/analytics'
import type { Block, ListItem } from '@iaa/contracts'
import { listItem } from '@iaa/contracts'
import type { ToldTopic } from '@iaa/db'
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
import type { AutomationReport, BuiltIn, ReportInput } from './definition.ts'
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
    if (account.isSnapshot) return { title: 'Your account, as exported', line: say`You had ${count}.` }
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
  if (!move || !normal) return { title: move?.change ? describeChange(move.change) : 'Your account today', line }
  const surprise = surpriseOf(facts, move)
  return { title: surprise === 0 ? 'A quiet day' : `Still ${surprise > 0 ? 'above' : 'below'} your usual`, line }
}

function hookBlocks({ runId }: BriefingFacts, { title, hook }: Idea): Block[] {
  const draft: Block = { type: 'draft', label: 'Hook', text: hook }
  if (!runId) return [draft]
  const message = `Write a shot list and a caption for this idea: ${title}. The hook: ${hook}`
  return [
    draft,
    { type: 'offer', opens: 'chat', label: 'Work on this', values: { about: 'automationRun', id: runId, message } },
  ]
}

function actionBlocks(facts: BriefingFacts, { idea, task, isPostingDay }: BriefingChoice): Block[] {
  const section = (text: string, item: ListItem): Block[] => [
    { type: 'heading', text },
    { type: 'list', isRanked: false, items: [item] },
  ]
  if (!idea) return task ? section('One thing to do', listItem(task.title, task.why)) : []
  const item = listItem(idea.title, sayAll(idea.why, saySlot(facts, isPostingDay)))
  return [...section(isPostingDay ? "Today's post" : 'For your next post', item), ...hookBlocks(facts, idea)]
}

/** The news opens it; with none, the day's idea; and with neither, one line is all. The follower count is a footnote. */
function layOut(
  facts: BriefingFacts,
  choice: BriefingChoice,
  alert: Sentence | undefined,
): Pick<AutomationReport, 'title' | 'lead' | 'blocks'> {
  const { account, now } = facts
  const { lead, alsoUrgent, idea } = choice
  const quiet = withoutNews(facts)
  const card = (post: Post | undefined): Block[] => postsBlock(post ? [post] : [], account)
  const isCurrent = !isOutOfDate(account, now)
  if (lead) {
    const followers = !lead.isAboutFollowers && isCurrent && sayFollowers(facts)
    const footnote = sayAll(...alsoUrgent.map(({ title }) => `${title}.`), followers, alert)
    const blocks = [...card(lead.post), ...(footnote.text ? [footnote] : []), ...actionBlocks(facts, choice)]
    return { title: lead.title, lead: lead.sentence, blocks }
  }
  const line = sayAll(quiet.line, alert)
  if (!idea || !isCurrent) return { title: quiet.title, lead: line, blocks: actionBlocks(facts, choice) }
  return {
    title: `Today: ${lowerFirst(idea.title)}`,
    lead: sayAll(idea.why, saySlot(facts, true)),
    blocks: [...card(idea.post), ...hookBlocks(facts, idea), line],
  }
}

/** Growth tracking's alert, when it is due with the briefing and so goes inside it. */
function growthAlert({ account, now, move, growthTracking, earlier }: BriefingFacts): {
  sentence?: Sentence
  blocks: Block[]
  topics: ToldTopic[]
} {
  if (!move || !growthTracking || Math.abs(move.change) <= growthTracking.threshold) return { blocks: [], topics: [] }
  const offered = { key: 'better-threshold', since: now - 7 * DAY_MS }
  const blocks = isUnsaid(offered, earlier) ? offerBetterThreshold(account, now, growthTracking) : []
  return {
    sentence: say`That change is past ${sayThreshold(growthTracking.threshold)}.`,
    blocks,
    topics: [growthTopic(move), ...(blocks.length > 0 ? [offered] : [])],
  }
}

function report(input: ReportInput): AutomationReport {
  const facts = gatherFacts(input)
  const chosen = chooseBriefing(facts)
  const choice = { ...chosen, idea: chosen.idea && { ...chosen.idea, ...input.ideaWording } }
  const { lead, idea, task } = choice
  const alert = growthAlert(facts)
  const { blocks, ...opening } = layOut(facts, choice, alert.sentence)
  const said = [lead, idea, task].filter(part => part !== undefined)
  const covered = said.flatMap(({ covers = [] }): ToldTopic[] => covers.map(key => ({ key })))
  return {
    ...opening,
    blocks: [...blocks, ...alert.blocks],
    evidence: [...said.flatMap(({ evidence = [] }) => evidence), ...followerEvidence(facts)],
    followUps: ['How many followers did I gain this month?', 'When should I post?'],
    idea,
    memo: {
      topics: [...said, ...covered, ...alert.topics].map(({ key, level }) => ({ key, level })),
      hook: idea?.hook,
      countedAt: isOutOfDate(input.account, input.now) ? undefined : input.account.syncedAt,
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
