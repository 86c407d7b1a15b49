import type { Account, Post, Sentence } from '@iaa/analytics'
import { allSettledPosts, countOf, figure, middleOf, questionsSince, say, timesTypical, TYPICAL } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'
import { oneLine } from '@iaa/contracts'
import { orderBy, uniqBy } from 'es-toolkit'

import { list, section } from '../shared/report.ts'

const MOST_QUESTIONS = 3

/** The latest other posts with its subject. */
export function postsOnSubject(account: Account, post: Post): Post[] {
  const { subject } = post.labels
  if (!subject) return []
  return allSettledPosts(account)
    .values()
    .filter(other => other !== post && other.labels.subject === subject)
    .take(TYPICAL.posts)
    .toArray()
}

export function saySubject(account: Account, post: Post): Sentence | null {
  const multiples = postsOnSubject(account, post).flatMap(other => timesTypical(account, other, 'engagement') ?? [])
  if (multiples.length < TYPICAL.fewest) return null
  return say`Its subject is “${post.labels.subject}”. Your
    ${figure('other posts on its subject', 'posts', multiples.length)} latest other posts on it got a median of
    ${figure('its subject against typical', 'ratio', middleOf(multiples))} the typical likes + comments for their
    format.`
}

export function questionsSection(account: Account, post: Post): Block[] {
  const recentComments = account.recentComments.filter(({ postId, isAnswered }) => postId === post.id && !isAnswered)
  const waiting = questionsSince({ ...account, recentComments }, 0)
  const shown = uniqBy(orderBy(waiting, [({ likes }) => likes ?? 0], ['desc']), ({ text }) => text)
  return section(
    `${countOf(waiting.length, 'question')} waiting in its comments`,
    list(shown.slice(0, MOST_QUESTIONS).map(({ text }) => ({ title: `“${oneLine(text)}”` }))),
  )
}
