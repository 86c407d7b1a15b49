import type { PostComment } from '@iaa/analytics'
import {
  DAY_MS,
  excerptOf,
  figure,
  formatShortDay,
  localTime,
  questionsSince,
  recurringQuestions,
  say,
  sayCount,
  wordingOf,
} from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'
import { sortBy, uniqBy } from 'es-toolkit'

import type { BriefingFacts } from './facts.ts'
import type { Action, News } from './news.ts'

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

/** Unanswered questions of the last week, the most liked first. */
function openQuestions({ account, now }: BriefingFacts): PostComment[] {
  const open = questionsSince(account, now - 7 * DAY_MS).filter(({ isAnswered }) => !isAnswered)
  return sortBy(open, [({ likes }) => -(likes ?? 0)])
}

/** For a day without a post to make. */
export function replyTasks(facts: BriefingFacts): Action[] {
  return openQuestions(facts).flatMap(({ text, postId, likes }) => {
    const post = facts.account.posts.find(({ id }) => id === postId)
    const liked = likes
      ? say`It has ${sayCount(figure('likes on the comment', 'likes', likes), 'like')} and`
      : say`It has`
    return post
      ? {
          key: `reply:${wordingOf(text)}`,
          since: facts.now - 30 * DAY_MS,
          title: `Reply to “${oneLine(text)}”`,
          why: say`${liked} no answer yet, under “${excerptOf(post)}”.`,
        }
      : []
  })
}
