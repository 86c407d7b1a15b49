import { expect, it } from 'vitest'

import { makeAccount, makePost, NOW } from '../../test/accounts.ts'
import { DAY_MS, recurringQuestions } from '../index.ts'

function recurringIn(texts, since = 0) {
  const recentComments = texts.map((text, index) => ({
    id: `${index}`,
    postId: 'p1',
    text,
    postedAt: NOW - index * DAY_MS,
    likes: 0,
    isAnswered: false,
  }))
  return recurringQuestions(makeAccount([makePost(1)], { recentComments }), since).map(({ keyword, comments }) => [
    keyword,
    comments.length,
  ])
}

it('groups questions by their subject words, not by their grammar or their praise', () => {
  const comments = [
    'What glaze is that?',
    'Do you ship to Canada?',
    'Which GLAZE did you use??',
    'What clay is that?',
    'Love that glaze',
    'do you ship to Spain?',
    'Is that glaze homemade?',
    'What wheel is that?',
    'Can you ship to Japan?',
    'what glaze is this 😍?',
  ]
  expect(recurringIn(comments)).toEqual([
    ['glaze', 4],
    ['ship', 3],
  ])
  expect(recurringIn(comments, NOW - 4.5 * DAY_MS)).toEqual([])
  expect(recurringIn(['How?', 'How??', 'how?', '???'])).toEqual([])
})
