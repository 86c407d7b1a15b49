import type { Account } from '@iaa/analytics'
import { excerptOf, figure, say, sayCount } from '@iaa/analytics'
import type { Result } from '@iaa/contracts'
import { sortBy, uniqBy, upperFirst } from 'es-toolkit'

import { bestRecentPosts } from '../shared/habits.ts'
import type { ReportPart } from '../shared/report.ts'
import { ANSWER, cards, list, section } from '../shared/report.ts'
import type { Opening } from './schedule.ts'

const ANGLES = [
  'Make a second part to',
  'Show the work behind',
  'Answer the most common question about',
  "Make a beginner's version of",
]
const STARTERS = [
  'Introduce yourself, and what people will get here',
  'Teach one small thing that you know well',
  'Show how you work',
  'Ask what people want to see next',
]

/** The week without a model: each opening follows up a recent hit that the last plan did not use. */
export function outlineWeek(
  account: Account,
  week: Opening[],
  lastPlan?: Result,
): { answer: ReportPart[]; detail: ReportPart[] } {
  const used = lastPlan?.blocks.flatMap(block => (block.type === 'posts' ? block.posts.map(post => post.id) : []))
  const hits = uniqBy(
    bestRecentPosts(account).filter(post => post.caption),
    excerptOf,
  )
  const sources = sortBy(hits, [post => Number(used?.includes(post.id) ?? false)]).slice(0, week.length)
  const items = week.map(({ rank, when, why, format }, index) => ({
    title: `${upperFirst(format)} on ${when}`,
    detail: `${sources[rank] ? `${ANGLES[rank]} “${excerptOf(sources[rank])}”` : STARTERS[index]}. ${why}`,
  }))
  return {
    answer: [
      say`Here are ${sayCount(figure('posts planned', 'posts', week.length, ANSWER), 'post')} for the week ahead.`,
      list(items, true),
    ],
    detail: section('The posts that it builds on', cards(account, sources)),
  }
}
