import {
  DAY_MS,
  figure,
  findFindings,
  formatShortDay,
  localTime,
  recurringQuestions,
  say,
  sayCount,
} from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'
import { uniqBy } from 'es-toolkit'

import type { BriefingFacts } from './facts.ts'
import type { News } from './news.ts'

const QUESTION_DAYS = 14

export function questionNews({ account, now }: BriefingFacts): News[] {
  return recurringQuestions(account, now - QUESTION_DAYS * DAY_MS).map(({ keyword, example, comments }) => {
    const question = oneLine(example.text)
    const asks = sayCount(figure('comments that ask it', 'comments', comments.length), 'comment')
    const posts = sayCount(
      figure('posts that they are under', 'posts', uniqBy(comments, ({ postId }) => postId).length),
      'post',
    )
    const waiting = comments.filter(({ isAnswered }) => !isAnswered).length
    const firstDay = localTime(comments.at(-1)!.postedAt, account.timeZone).day
    const since = now - 30 * DAY_MS
    return {
      key: `question:${keyword}`,
      since,
      // Of several, the one that is being asked now comes first.
      weight: 60 + Math.min(9, comments.filter(({ postedAt }) => postedAt > now - 2 * DAY_MS).length),
      title: `People keep asking: “${question}”`,
      sentence: say`${asks} under ${posts} have asked something like it since ${formatShortDay(firstDay)}.`,
      evidence: [
        {
          label: 'Questions',
          detail: `Comments of the last ${QUESTION_DAYS} days that ask something and share their subject words, such as “${keyword}”`,
        },
      ],
      idea: {
        key: `answer:${keyword}`,
        since,
        angle: 'answer',
        title: `Answer “${question}” in a reel`,
        hook: `You keep asking me: “${question}”`,
        why: say`It came up in ${asks}. Reply to one of them with the reel, so that the question shows on screen.`,
      },
      task:
        waiting > 0
          ? {
              key: `reply:${keyword}`,
              since,
              title: `Write one good answer to “${question}”`,
              why: say`Paste it under the ${sayCount(figure('still unanswered', 'comments', waiting), 'comment')} still waiting, and keep it in a Highlight.`,
            }
          : null,
    }
  })
}

/** What the account's posts show in general: no event, but worth hearing once on a day that has none. */
export function patternNews({ account, now }: BriefingFacts): News[] {
  return findFindings(account, now).map(({ id, kind, title, detail, figures, action, evidence, strength }) => {
    const since = now - (kind === 'slipped' ? 21 : 90) * DAY_MS
    return {
      key: `finding:${id}`,
      since,
      weight: { slipped: 40, works: 20, try: 10 }[kind] + Math.min(strength, 9),
      title,
      sentence: { type: 'text', text: detail, figures },
      evidence,
      task: { key: `apply:${action}`, since, title: action.replace(/\.$/, ''), why: say`` },
    }
  })
}
