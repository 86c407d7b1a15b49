import type { Account, Post } from '@iaa/analytics'
import { labelsInUse, METRIC_WORDS, rankPosts, selectPosts } from '@iaa/analytics'
import type { Page, PageQuery, PostChoices, PostMeasure, PostSelection, PostTile } from '@iaa/contracts'
import { mediaTypeSchema, postMeasureSchema } from '@iaa/contracts'
import { upperFirst } from 'es-toolkit'

import { shownTimes, tileOf } from './tiles.ts'

/** A ranking leaves out the posts that have nothing to be ranked by. */
function arrange(account: Account, { measure, order, format, subject }: PostSelection): Post[] {
  const filter = { formats: format && [format], subjects: subject ? [subject] : undefined }
  const posts = selectPosts(account, filter, account.syncedAt)
  if (order === 'newest') return posts
  if (order !== 'standouts') return rankPosts(posts, measure, account, order).map(({ post }) => post)
  return posts
    .map(post => ({ post, times: shownTimes(account, post, measure) }))
    .filter(({ times }) => times !== null)
    .sort((a, b) => b.times! - a.times!)
    .map(({ post }) => post)
}

/** The cursor counts the posts that remain, so a new post at the top does not shift the pages. */
export function listTiles(
  account: Account,
  { before, limit, ...selection }: PageQuery & PostSelection,
): Page<PostTile> {
  const remaining = arrange(account, selection).slice(before ? -before : 0)
  return {
    items: remaining.slice(0, limit).map(post => tileOf(account, post, selection.measure)),
    next: remaining.length > limit ? remaining.length - limit : null,
  }
}

export function measureName(measure: PostMeasure): string {
  return upperFirst(METRIC_WORDS[measure].name)
}

export function listChoices({ posts }: Account): PostChoices {
  return {
    count: posts.length,
    measures: postMeasureSchema.options
      .filter(measure => measure === 'engagement' || posts.some(post => post[measure] !== null))
      .map(measure => ({ value: measure, label: measureName(measure) })),
    formats: mediaTypeSchema.options.filter(format => posts.some(post => post.mediaType === format)),
    subjects: labelsInUse(posts, 'subject'),
    hooks: labelsInUse(posts, 'hook'),
  }
}
