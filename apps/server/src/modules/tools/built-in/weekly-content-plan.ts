import type { Slot } from '@iaa/analytics'
import { bestTimes, countOf, excerptOf, figure, FORMAT_NOUNS, say, sayCount } from '@iaa/analytics'
import { clamp, uniqBy, upperFirst } from 'es-toolkit'

import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { measureCadence } from './shared/cadence.ts'
import { bestRecentPosts, describeOccasion, formatResults, nextDayOf, recentPosts } from './shared/habits.ts'
import { ANSWER, cards, list, report, section } from './shared/report.ts'

const POSTS = { fewest: 2, most: 5 }
/** A second format joins the plan only if it does about as well as the first. */
const CLOSE_ENOUGH = 0.7
const SPARE_SLOTS = [2, 4, 6, 7, 1].map(weekday => ({ weekday, hour: 18 }))
const ANGLES = [
  'Make a second part to',
  'Show the work behind',
  'Answer the most common question about',
  'Share the mistake to avoid in',
  "Make a beginner's version of",
]
const STARTERS = [
  'Introduce yourself, and what people will get here',
  'Teach one small thing that you know well',
  'Show how you work',
  'Share a mistake that you learned from',
  'Ask what people want to see next',
]

function run(context: ToolContext): ToolOutcome {
  const { account, now } = context
  const count = clamp(Math.round(measureCadence(account, now).perWeek ?? 0), POSTS.fewest, POSTS.most)
  const times = bestTimes(account, now)
  const candidates: Pick<Slot, 'weekday' | 'hour'>[] = [
    ...times.top,
    ...times.slots.filter(slot => slot.posts > 1),
    ...bestRecentPosts(account),
    ...SPARE_SLOTS,
  ]
  const ranked = formatResults(account)
  const formats = ranked.slice(0, 2).filter(({ typical }) => (typical ?? 0) >= (ranked[0]!.typical ?? 0) * CLOSE_ENOUGH)
  const sources = uniqBy(
    bestRecentPosts(account).filter(post => post.caption),
    excerptOf,
  ).slice(0, count)
  // The best slot gets the best post's sequel, in the best format; only then are they put in date order.
  const entries = uniqBy(candidates, slot => slot.weekday)
    .slice(0, count)
    .map((slot, rank) => {
      const source = sources[rank]
      const format = FORMAT_NOUNS[formats[rank % formats.length]?.format ?? (rank % 2 ? 'carousel' : 'reel')]
      const timing = times.top.includes(slot as Slot)
        ? 'One of your best times.'
        : SPARE_SLOTS.includes(slot)
          ? 'A time to test.'
          : 'A time that you already use.'
      return {
        slot,
        format,
        timing,
        day: nextDayOf(slot, account, now),
        idea: source && `${ANGLES[rank]} “${excerptOf(source)}”`,
      }
    })
    .sort((a, b) => a.day - b.day)
  const [first] = entries
  return report(context, {
    answer: [
      say`Here are ${sayCount(figure('posts planned', 'posts', count, ANSWER), 'post')} for the week ahead.`,
      list(
        entries.map(({ slot, day, format, idea, timing }, index) => ({
          title: `${upperFirst(format)} on ${describeOccasion(slot, day)}`,
          detail: `${idea ?? STARTERS[index]}. ${timing}`,
        })),
        true,
      ),
    ],
    sample: recentPosts(account),
    detail: section('The posts that it builds on', cards(account, sources)),
    nextStep: `Make the ${first!.format} for ${describeOccasion(first!.slot, first!.day)}.`,
    evidence: [
      {
        label: 'Plan',
        detail: `Your weekly pace over 90 days, kept between ${POSTS.fewest} and ${countOf(POSTS.most, 'post')}; your best times, one a day; your best formats; and your best recent posts by likes + comments`,
      },
    ],
    followUps: ['What is working for me?'],
  })
}

export const weeklyContentPlan: ToolDefinition = {
  id: 'weekly-content-plan',
  name: 'Weekly content plan',
  description: 'Early access: what to post this week, and when',
  group: 'create',
  tier: 'all',
  inputs: [],
  run,
}
