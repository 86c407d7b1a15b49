import type { BestTimes, Post, Sentence, Slot } from '@iaa/analytics'
import {
  answerQuery,
  beatsChance,
  BEST_TIMES,
  bestTimes,
  countOf,
  describeLeftOut,
  figure,
  FORMAT_NOUNS,
  formatShortDay,
  note,
  rankTest,
  say,
  sayAll,
  sayCount,
  selectPosts,
  slotName,
} from '@iaa/analytics'
import type { Block } from '@iaa/contracts'
import { maxBy, uniq } from 'es-toolkit'

import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { describeOccasion, formatResults, nextDayOf } from './shared/habits.ts'
import { ANSWER, cards, list, report, section } from './shared/report.ts'

function postsIn({ weekday, hour }: Slot, { scores }: BestTimes): Post[] {
  return [...scores.keys()].filter(post => post.weekday === weekday && post.hour === hour)
}

function sayConfidence(times: BestTimes): Sentence {
  const [best] = times.top
  if (!best)
    return say`Not very. Your posts are spread over too many hours for any one to prove itself. The test below fixes that.`
  const highest = times.slots[0]!
  const members = postsIn(best, times)
  const posts = [...times.scores.keys()]
  const z = rankTest([...times.scores.values()])(index => members.includes(posts[index]!))
  const count = figure(`posts on ${slotName(best)}`, 'posts', best.posts)
  const [format, ...otherFormats] = uniq(members.map(post => post.mediaType))
  const isOneFormat = otherFormats.length === 0 && posts.some(post => post.mediaType !== format)
  if (members.length === posts.length)
    return say`All your posts went out on ${slotName(best)}, so there is nothing to compare it with yet.`
  return sayAll(
    z > 0 && beatsChance(z, times.slots.filter(slot => slot.posts >= BEST_TIMES.fewestInSlot).length)
      ? say`Fairly. The ${count} posts on ${slotName(best)} beat your others by more than luck would explain.`
      : say`Treat it as a lead, not a rule. ${slotName(best)} rests on ${count} posts, and there is no clear difference between them and your others yet.`,
    isOneFormat && `All of them are ${FORMAT_NOUNS[format!]}s, so the format may deserve the credit.`,
    highest !== best &&
      say`${slotName(highest)} scores higher still, but on only
        ${sayCount(figure(`posts on ${slotName(highest)}`, 'posts', highest.posts), 'post')}, which is too few to rank.`,
  )
}

/** The leader and its closest rival. Two more posts are enough to get any slot that has one ranked. */
function slotsToTest({ top, slots }: BestTimes): Pick<Slot, 'weekday' | 'hour'>[] {
  const [first, ...others] = uniq([...top, ...slots.filter(slot => slot.posts > 1), ...slots])
  const rival = others.find(slot => slot.weekday !== first!.weekday) ?? {
    weekday: ((first!.weekday + 2) % 7) + 1,
    hour: first!.hour,
  }
  return [first!, rival]
}

function markAnswers(block: Block): Block {
  return block.type === 'list'
    ? {
        ...block,
        items: block.items.map(entry => ({
          ...entry,
          figures: entry.figures?.map((stated, index) => (index === 0 ? { ...stated, ...ANSWER } : stated)),
        })),
      }
    : block
}

function run(context: ToolContext): ToolOutcome {
  const { account, now } = context
  const times = bestTimes(account, now)
  const { evidence, followUps, ...answer } = answerQuery(account, { ask: 'bestTimes' }, now)
  // Its notes give the sample, as the report does.
  const blocks = answer.blocks.filter(block => block.type !== 'note')
  const sample = selectPosts(account, { period: { lastDays: BEST_TIMES.days } }, now)
  if (!times.hasEnoughPosts) {
    const missing = BEST_TIMES.fewestPosts - times.postCount
    const nextStep =
      missing > 0
        ? `Publish ${countOf(missing, 'more post')}, and keep to the same two or three weekly slots: ` +
          `a slot is ranked once it has ${BEST_TIMES.fewestInSlot}. This run cost no credit.`
        : 'Scores need like counts and at least one follower. Show like counts on your posts in Instagram, then run this again. This run cost no credit.'
    return report(context, { answer: blocks, sample, nextStep, evidence, isFree: true })
  }

  const chartsFrom = blocks.findIndex(block => block.type === 'heatmap')
  const test = slotsToTest(times)
    .map(slot => ({ slot, day: nextDayOf(slot, account, now) }))
    .sort((a, b) => a.day - b.day)
  const format = FORMAT_NOUNS[formatResults(account)[0]!.format]
  return report(context, {
    answer: [
      ...blocks.slice(0, chartsFrom).map(markAnswers),
      times.leftOut > 0 && note(describeLeftOut(times.leftOut, 'engagement')),
    ],
    sample,
    detail: [
      ...section('How sure is this?', sayConfidence(times)),
      ...section('The broader pattern', ...blocks.slice(chartsFrom)),
      ...section(
        'The best post in each slot',
        cards(
          account,
          times.top.map(slot => maxBy(postsIn(slot, times), post => times.scores.get(post)!)),
          ['saves'],
        ),
      ),
      ...section(
        'A two-week test',
        say`Publish a ${format} at each of these times, so that only the time changes. Then run this again from ${formatShortDay(test.at(-1)!.day + 9)}.`,
        list([0, 7].flatMap(later => test.map(({ slot, day }) => ({ title: describeOccasion(slot, day + later) })))),
      ),
    ],
    nextStep: `Get a ${format} ready for ${describeOccasion(test[0]!.slot, test[0]!.day)}.`,
    evidence,
    followUps,
  })
}

export const bestPostingTimes: ToolDefinition = {
  id: 'best-posting-times',
  name: 'Best posting times',
  description: 'The days and hours when your own posts do best',
  group: 'analyze',
  tier: 'basic',
  inputs: [],
  run,
}
