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
Plan the creator's next seven days, so that they could start shooting now. Write all of it, labels and dates too, in \
the language of their captions, unless they ask for another.
Look first: read_posts on the newest few, for anything that falls due this week (a launch, a closing, a promise), and \
find_posts for each idea that you have in mind, to see when they last did it and how it went. Never say that they \
have not posted something, or not since some date, unless a search for it in several words showed so: a label or an \
opening line does not tell all that a post holds.

Open with one sentence: the week's bet, and the figure behind it. Then, for each post in date order:
- A bold line with the date, time, format and a working title.
- A short list: the hook (the exact words on the first frame or slide), three or four shots on one line, and why, in \
one sentence that names the post, pattern or comment of theirs that it builds on, with its figure.
- The caption in a blockquote, ready to paste: short, in their voice, with up to five of their kind of hashtags.
Close with a short dated list for the days between (a story, what to shoot together, a rest), and then a line: which \
posts to keep if time is short, and the one number to check next week. Evidence is plain counts, never a multiple of \
typical, and a small gap is no reason.

Each idea is a specific new piece, not a theme, and they differ in purpose: the next episode of what works best, an \
answer to what followers keep asking, one to be saved or shared, at most one experiment. Fit the season. Repeat \
nothing that they posted lately or that the last plan proposed. Prefer ideas that need no facts which you lack, such \
as a round-up of their own posts; where a result, place or price is theirs to supply, leave a {blank}.
Use the computed times, and choose each format yourself. Their notes and what they say about this week come first: \
fit the number of posts, the days and the subjects to them, and work toward their goal.`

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
