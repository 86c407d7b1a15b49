import type { Block } from '@iaa/contracts'
import { compact } from 'es-toolkit'

import { weekdayName } from '../calendar.ts'
import type { BestTimes, Pattern, Slot } from '../formulas/best-times.ts'
import { BEST_TIMES, bestTimes } from '../formulas/best-times.ts'
import { setsBaseline } from '../formulas/typical.ts'
import { figure } from '../present/figures.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAll, sayCount } from '../present/say.ts'
import { countOf, formatHour, listOf, pluralOf } from '../present/words.ts'
import type { Answer, Asked } from './selection.ts'
import { selectFor, withWorking } from './selection.ts'

const FORMULA =
  'Each post scores (likes + comments + saves) ÷ followers at the time. A slot is a weekday and hour in your time ' +
  `zone, scores the mean of its posts, and needs at least ${BEST_TIMES.fewestInSlot}`

/** "Sunday at 7 pm" */
export function slotName({ weekday, hour }: Pick<Slot, 'weekday' | 'hour'>): string {
  return `${weekdayName(weekday)} at ${formatHour(hour)}`
}

function sayTop({ top }: BestTimes): Sentence {
  const fewest = figure('posts needed in a slot', 'posts', BEST_TIMES.fewestInSlot)
  if (top.length === 0)
    return say`No single weekday and hour has ${fewest} posts yet, so none can be ranked. Here is the broader pattern.`
  const shortfall =
    top.length < BEST_TIMES.slots && say`No other slot has the ${fewest} posts that it takes to be ranked.`
  return sayAll(
    `Your best ${pluralOf(top.length, 'time')} to post ${pluralOf(top.length, 'is', 'are')} ${listOf(top.map(slotName))}.`,
    shortfall,
  )
}

function patternBlocks(name: string, { groups, leader, laggard }: Pattern): Block[] {
  const gaps = compact([leader && `${leader} is clearly ahead`, laggard && `${laggard} is clearly behind`])
  return [
    say`By ${name}, ${gaps.join(', and ') || 'there is no clear difference'}.`,
    {
      type: 'bars',
      title: `Score by ${name}`,
      bars: groups.map(({ label, score, posts }) =>
        figure(label, 'engagementRate', score, { note: countOf(posts, 'post') }),
      ),
    },
  ]
}

export function answerBestTimes(asked: Asked): Answer {
  const { account, now } = asked
  const inWindow = selectFor(asked, { period: { lastDays: BEST_TIMES.days } })
  const selection = { ...inWindow, posts: inWindow.posts.filter(setsBaseline) }
  const times = bestTimes(account, now, selection.posts)
  if (!times.hasEnoughPosts) {
    const needed = figure('posts needed', 'posts', BEST_TIMES.fewestPosts)
    const found = figure('posts in the last 90 days', 'posts', times.postCount - times.leftOut)
    const lead = say`Not enough posts yet. Best times need ${needed} posts with like counts in the last 90 days, and
      you have ${sayCount(found, selection.words.noun, selection.words.nouns)}.`
    return withWorking(asked, selection, [lead], { formula: FORMULA })
  }
  const ranking: Block = {
    type: 'list',
    isRanked: true,
    items: times.top.map(slot => {
      const score = figure(slotName(slot), 'engagementRate', slot.score)
      const { text, figures } =
        say`Scores ${score} over ${figure(`posts on ${slotName(slot)}`, 'posts', slot.posts)} posts`
      return { title: slotName(slot), detail: text, figures }
    }),
  }
  return withWorking(
    asked,
    selection,
    [
      sayTop(times),
      times.top.length > 0 && ranking,
      {
        type: 'heatmap',
        title: 'Score by weekday and hour',
        summary: `${countOf(times.postCount - times.leftOut, 'post')} in ${countOf(times.slots.length, 'slot')}, ${account.timeZone} time`,
        cells: times.slots.map(({ weekday, hour, score, posts }) => ({ weekday, hour, value: score, posts })),
      },
      ...patternBlocks('time of day', times.byBand),
      ...patternBlocks('weekday', times.byWeekday),
    ],
    { formula: FORMULA, leftOut: [['engagement', times.leftOut]] },
  )
}
