import { formatDate } from '@iaa/analytics'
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

const TASK = `# This reply: the week's plan
Plan the creator's next seven days, so that they could start now. If they name a launch or an event a few days \
beyond, plan through that day. Write all of it, labels and dates too, in the language in which they wrote to you, or \
else that of their captions.
Look first: read_posts on the newest few, for anything that falls due this week (a launch, a closing, a promise), and \
find_posts for each idea that you have in mind, to see when they last did it and how it went. Never say that they \
have not posted something, or not since some date, unless a search for it in several words showed so: a label or an \
opening line does not tell all that a post holds.

1. Open with the week's idea in bold, and why it suits them, in a sentence or two.
2. The whole week at a glance, as a table with a row for each day that has something to do: when, and what to post, \
shoot or prepare, stories too, in a few words. Put the shooting together, before it is needed.
3. Each feed post, under a bold line with its day and format: the hook (the exact words on the first frame or slide), \
three or four shots on one line, a short sentence on the post or comment of theirs that it builds on, and a short \
caption in a blockquote, in their voice, ready to paste.
4. Close in two or three short lines: what to do today, and what to do if the likeliest thing goes wrong.

If they name something special, the whole week serves it: its best moment gets their strongest format, and nothing \
unrelated adds to their load. Otherwise keep to their usual pace, and vary the purpose: the next of what works best, \
an answer to what followers keep asking, one to be saved or shared. Each idea is a specific new piece that they can \
make with what they have. Fit the season, in reused pictures too, and keep the ad label on a reused ad. Repeat nothing \
that they posted lately. Where a result, place or price is theirs to supply, leave a {blank}.
Use the computed times where they fit, and choose each format yourself. Their notes and what they say about this week \
come first: fit the number of posts, the days and the subjects to them, and work toward their goal.
If you are shown their last plan, use other ideas. This one replaces it and stands alone, so never refer to it.`

async function run(context: ToolContext): Promise<ToolOutcome> {
  const { account, now, inputs, write } = context
  const week = scheduleWeek(account, now)
  const last = await context.previous()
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
