import type { Block } from '@iaa/contracts'
import { FORMAT_NAMES } from '@iaa/contracts'
import { sumBy, uniqBy, upperFirst } from 'es-toolkit'

import type { PostComment } from '../account.ts'
import { questionsSince, recurringQuestions } from '../findings/questions.ts'
import { figure } from '../present/figures.ts'
import { say, sayAll, sayCount } from '../present/say.ts'
import type { Answer, Asked } from './selection.ts'
import { missingDataAnswer, selectFor } from './selection.ts'

const DEFAULT_QUOTED = 5

function quote({ text }: PostComment): string {
  return `“${text.replaceAll(/\s+/g, ' ').trim()}”`
}

/** What people ask under some posts: what several ask, then the most liked of the rest. */
export function answerComments(asked: Asked): Answer {
  const { account, query } = asked
  const selection = selectFor(asked)
  const ids = new Set(selection.posts.map(({ id }) => id))
  const only = query.filter?.postIds?.length === 1 && selection.posts[0]
  const place = only ? `that ${FORMAT_NAMES[only.mediaType].toLowerCase()}` : `your ${selection.phrase}`
  const comments = account.recentComments.filter(({ postId }) => ids.has(postId))
  if (comments.length === 0)
    return missingDataAnswer(
      `what people wrote under ${place}`,
      account.whyMissing.comments ?? 'I keep the comments on recent posts only, and have none there.',
    )

  const chosen = { ...account, recentComments: comments }
  const questions = questionsSince(chosen, 0)
  const recurring = recurringQuestions(chosen, 0)
  const grouped = new Set(recurring.flatMap(group => group.comments))
  const others = (questions.length > 0 ? questions : comments)
    .filter(comment => !grouped.has(comment))
    .sort((a, b) => (b.likes ?? 0) - (a.likes ?? 0))
  const items = [
    ...recurring.map(({ example, comments: alike }) => {
      const open = sumBy(alike, ({ isAnswered }) => Number(!isAnswered))
      const { text, figures } =
        say`Asked ${figure(`comments like ${quote(example)}`, 'comments', alike.length)} times in much the same
          words${open > 0 && say`, ${figure('unanswered', 'comments', open)} unanswered`}`
      return { title: quote(example), detail: text, figures }
    }),
    ...uniqBy(others, quote).map(comment => ({
      title: quote(comment),
      detail: comment.isAnswered ? 'Answered' : 'Not answered',
    })),
  ]
  const read = sayCount(figure('comments read', 'comments', comments.length), 'comment')
  const commented = figure('posts with comments', 'posts', new Set(comments.map(({ postId }) => postId)).size)
  const lead = sayAll(
    say`I read the latest ${read} on ${selection.posts.length > 1 && say`${commented} of `}${place}.`,
    questions.length === 0 && 'None asks a question, so here are the most liked.',
    questions.length > 0 && (recurring.length > 0 ? 'This is what people ask most.' : 'These are their questions.'),
  )
  const list: Block = { type: 'list', isRanked: false, items: items.slice(0, query.limit ?? DEFAULT_QUOTED) }
  const evidence = [
    { label: 'Filter', detail: upperFirst(selection.phrase) },
    { label: 'Formula', detail: 'Comments with a question mark, grouped by the words that they share' },
  ]
  return { blocks: [lead, list], evidence }
}
