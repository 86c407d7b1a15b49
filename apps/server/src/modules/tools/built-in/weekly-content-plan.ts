import { formatDate } from '@iaa/analytics'
import { toPlainText } from '@iaa/contracts'

import { writingToResult } from '../../assistant/index.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { outlineWeek } from './plan/outline.ts'
import { PLANNED_POSTS, scheduleWeek } from './plan/schedule.ts'
import { bestRecentPosts, recentPosts } from './shared/habits.ts'
import { tryModel } from './shared/model-part.ts'
import { quotePosts } from './shared/quote-posts.ts'
import { replyRoom } from './shared/reply-room.ts'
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

1. Open with the week's idea in bold, and how little it asks of them: the shoots, hours and any money.
2. The week at a glance, as a table with a row for each day that has something to do: when, what (post, story, \
shoot or schedule) and about how long. Put the shooting together, before it is needed.
3. Each post, under a bold line with its day, format and title: the hook (the exact words on the first frame or \
slide), three or four shots on one line, why (the post, pattern or comment of theirs that it builds on, with its \
figure), and a short caption in a blockquote, ready to paste, in their voice, with up to five hashtags.
4. Close like a friend, in two or three sentences: anything to check first, what to drop if the week goes wrong, and \
the one number to look at afterwards.
Write whole, easy sentences: fewer posts told well beat more told in shorthand. Evidence is plain counts with their \
period, never a multiple of typical, and a small gap is no reason.

Each idea is a specific new piece that they can make with what they have, and they differ in purpose: the next \
episode of what works best, an answer to what followers keep asking, one to be saved or shared. Fit the season, in \
reused pictures too, and keep the ad label on a reused ad. Repeat nothing that they posted lately or that the last \
plan proposed. Where a result, place or price is theirs to supply, leave a {blank}.
Use the computed times where they fit, and choose each format yourself. Their notes and what they say about this week \
come first: fit the number of posts, the days and the subjects to them, and work toward their goal.`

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
      task: `${TASK}\nThe whole reply must fit in ${replyRoom(account)} characters, not counting the ids in links.`,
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
