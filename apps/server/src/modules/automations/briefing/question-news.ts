import type { PostComment, RecurringQuestion } from '@iaa/analytics'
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
import type { News, SuggestedAction } from './news.ts'
import { isUnsaid } from './news.ts'

const QUESTION_DAYS = 14
const REST_DAYS = 30
const ANY_QUESTION = 'question'

/** The most asked one that has not been told, if a week has passed; any that has just flared up; and last week's, for its idea. */
function questionsOfTheDay({ account, now, earlier }: BriefingFacts): RecurringQuestion[] {
  const isUntold = (key: string, days: number): boolean => isUnsaid({ key, since: now - days * DAY_MS }, earlier)
  const questions = recurringQuestions(account, now - QUESTION_DAYS * DAY_MS)
  const next =
    isUntold(ANY_QUESTION, 6.5) && questions.find(({ keyword }) => isUntold(`question:${keyword}`, REST_DAYS))
  return questions.filter(question => {
    const fresh = question.comments.filter(({ postedAt }) => postedAt > now - 2 * DAY_MS).length
    const hasFlared = fresh >= 3 && fresh > question.comments.length / 2
    return question === next || hasFlared || !isUntold(`question:${question.keyword}`, 7)
  })
}

export function questionNews(facts: BriefingFacts): News[] {
  const { account, now } = facts
  return questionsOfTheDay(facts).map(({ keyword, example, comments }) => {
    const question = oneLine(example.text)
    const asks = sayCount(figure('comments that ask it', 'comments', comments.length), 'comment')
    const posts = sayCount(
      figure('posts that they are under', 'posts', uniqBy(comments, ({ postId }) => postId).length),
      'post',
    )
    const waiting = comments.filter(({ isAnswered }) => !isAnswered).length
    const firstDay = localTime(comments.at(-1)!.postedAt, account.timeZone).day
    const since = now - REST_DAYS * DAY_MS
    return {
      key: `question:${keyword}`,
      since,
      covers: [ANY_QUESTION],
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
export function replyTasks(facts: BriefingFacts): SuggestedAction[] {
  return openQuestions(facts).flatMap(({ text, postId, likes }) => {
    const post = facts.account.posts.find(({ id }) => id === postId)
    const liked = likes
      ? say`It has ${sayCount(figure('likes on the comment', 'likes', likes), 'like')} and`
      : say`It has`
    return post
      ? {
          key: `reply:${wordingOf(text)}`,
          since: facts.now - REST_DAYS * DAY_MS,
          title: `Reply to “${oneLine(text)}”`,
          why: say`${liked} no answer yet, under “${excerptOf(post)}”.`,
        }
      : []
  })
}
