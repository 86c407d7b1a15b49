import { DAY_MS, formatDate } from '@iaa/analytics'
import { toPlainText } from '@iaa/contracts'

import { writingToResult } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { outlineWeek } from './plan/outline.ts'
import { PLANNED_POSTS, scheduleWeek } from './plan/schedule.ts'
import { briefFor } from './shared/brief.ts'
import { bestRecentPosts, recentPosts } from './shared/habits.ts'
import { tryModel } from './shared/model-part.ts'
import { quotePosts } from './shared/quote-posts.ts'
import { report } from './shared/report.ts'

const HITS_QUOTED = 6

/** A plan made sooner than this after the last, for other circumstances, replaces it. */
const SAME_WEEK_MS = 4 * DAY_MS

const TASK = `# This reply: the week's plan
Plan the creator's next seven days, so that they could start now, and go further only to reach a launch a few days \
beyond. Write in the language in which they wrote to you, or else that of their captions.
Look first: read_posts on the newest few, for a breakout to build on, a question to answer or anything that falls due, \
find_posts for each idea, to see when they last did it and how it went, and calculate, for which of their posts really \
get what this week is for (link taps, follows or saves). Never say that they have not posted something unless a search \
in several words showed so.

Say the week's idea and why, and make the schedule clear at a glance, with each post named in it. Give each post its \
day and time, its hook (the exact first words), its shots in a line, and a short caption in their voice, in a \
blockquote. Where a post or comment of theirs really supports an idea, say which, with its figure; never strain for \
one.
The best plan is one that they will really do. Ask for as little work as gets the result, usually three posts: shoot \
together, use what they have, and leave days free. If they name something special, the whole week serves it, and its \
best moment gets their strongest format. Otherwise keep to their usual pace, and start from what just happened on the \
account. Each idea is a specific new piece that fits the season. Keep the ad label on a reused ad, and leave a {blank} \
for a result, place or price that is theirs to supply. End with what to do today, and what to drop or move if the week \
goes wrong.
Use the computed times where they fit. Their notes and what they say about this week come first. A last plan, if \
shown, is only so that you do not repeat its ideas: its circumstances are over, and you never refer to it.`

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, now, inputs, write } = context
  const week = scheduleWeek(account, now)
  const previous = await context.previous()
  const isReplaced = previous && now - previous.ranAt < SAME_WEEK_MS && previous.inputs.focus !== inputs.focus
  const last = isReplaced ? null : previous
  const schedule = {
    label: 'Times',
    detail:
      `Your weekly pace over 90 days or 14, whichever is higher, kept between ${PLANNED_POSTS.fewest} and ` +
      `${PLANNED_POSTS.most} posts, at your best times, one a day`,
  }
  const instead = 'This is an outline, without hooks, shots or captions.'
  const { value: writing, shortfall } = await tryModel(context, instead, () =>
    write({
      task: briefFor(account, TASK),
      request: inputs.focus ?? '(From the app: the creator added nothing about this week.)',
      mayLookUp: true,
      material: {
        'Computed times': week.map(({ when, why }) => `\n${when}. ${why}`).join(''),
        'Their best recent posts': quotePosts(bestRecentPosts(account).slice(0, HITS_QUOTED)),
        ...(last && { [`The last plan, of ${formatDate(last.ranAt, account.timeZone)}`]: toPlainText(last.result) }),
      },
    }),
  )
  if (writing) return writingToResult(writing, { blocks: [], evidence: [schedule] })

  return report(context, {
    ...outlineWeek(account, week, last?.result),
    shortfall,
    sample: recentPosts(account),
    nextStep: `Make the ${week[0]!.format} for ${week[0]!.when}.`,
    evidence: [schedule, { label: 'Ideas', detail: 'Your best formats and best recent posts, by likes + comments' }],
    followUps: ['What is working for me?'],
  })
}

export const weeklyContentPlan: ToolDefinition = {
  id: 'weekly-content-plan',
  name: 'Weekly content plan',
  description: 'Early access: what to post this week, and when',
  group: 'create',
  tier: 'all',
  inputs: [
    {
      key: 'focus',
      label: 'Anything special this week?',
      type: 'text',
      isLong: true,
      isOptional: true,
      maxLength: 500,
      placeholder: 'A launch, a trip, or only time for two posts',
    },
  ],
  run,
}
