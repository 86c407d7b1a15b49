import type { Account, Post } from '@iaa/analytics'
import { formatDate, labelsInUse, typicalOf } from '@iaa/analytics'
import type { PostCorrection, PostDetails } from '@iaa/contracts'
import { nameKey, postMeasureSchema } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { compact } from 'es-toolkit'

import { invalidFields, notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { correctPost, readLabelSources, requireAccount } from '../instagram/index.ts'
import { measureName } from './grid.ts'
import { displayOf, isCollecting, readingOf, tileOf } from './tiles.ts'

const LISTED_MEASURES = postMeasureSchema.exclude(['engagement']).options

export function requirePost(account: Account, id: string): Post {
  const post = account.posts.find(post => post.id === id)
  if (!post) throw notFound('post')
  return post
}

function figuresOf(account: Account, post: Post): PostDetails['figures'] {
  return LISTED_MEASURES.filter(measure => post[measure] !== null).map(measure => {
    const typical = post.isTrial ? null : typicalOf(account, measure, post)
    return {
      label: measureName(measure),
      typical: typical && displayOf(measure, typical.value),
      ...readingOf(account, post, measure),
    }
  })
}

function comparisonNotes(account: Account, post: Post): string[] {
  if (post.isTrial) return ['A trial reel is shown only to non-followers, so it is not compared with your other reels.']
  const typical = typicalOf(account, 'engagement', post)
  return compact([
    typical && `Typical is the median of ${typical.basis}.`,
    !typical && 'Too few posts of this format have the counts to say what is typical.',
    isCollecting(account, post) && 'This post is under two days old, and still collecting.',
    post.isCollab && "It is a collab on another account, so it reached that account's audience too.",
  ])
}

function whyNoComments(account: Account, post: Post): string {
  if (post.comments === 0) return 'No comments yet.'
  return account.whyMissing.comments ?? 'Comments are kept for your recent posts only. Read these on Instagram.'
}

export async function readPost(runtime: Runtime, user: UserRow, id: string): Promise<PostDetails> {
  const account = await requireAccount(runtime, user)
  const post = requirePost(account, id)
  const sources = await readLabelSources(runtime, account.connectionId, [id])
  return {
    tile: tileOf(account, post),
    caption: post.caption,
    permalink: post.permalink,
    figures: figuresOf(account, post),
    notes: compact([
      ...comparisonNotes(account, post),
      !post.isCollab && account.whyMissing[post.mediaType === 'reel' ? 'watchTime' : 'postActions'],
    ]),
    labels: { ...post.labels, isSponsored: Boolean(post.labels.isSponsored) },
    labelledBy: sources.get(id)?.byModel ? 'model' : 'caption',
    comments: account.recentComments
      .filter(comment => comment.postId === id)
      .map(({ id, text, likes, isAnswered, postedAt }) => ({
        id,
        text,
        likes,
        isAnswered,
        postedOn: formatDate(postedAt, account.timeZone),
      })),
    whyNoComments: whyNoComments(account, post),
  }
}

/** A name that other posts have already takes their spelling, so that one subject never becomes two. */
export async function changePost(
  runtime: Runtime,
  user: UserRow,
  id: string,
  { isTrial, ...labels }: PostCorrection,
): Promise<PostDetails> {
  const account = await requireAccount(runtime, user)
  const post = requirePost(account, id)
  if (isTrial && post.mediaType !== 'reel') throw invalidFields({ isTrial: 'Only a reel can be a trial.' })
  const others = account.posts.filter(other => other !== post)
  for (const kind of ['subject', 'hook'] as const) {
    const name = labels[kind]
    if (name) labels[kind] = labelsInUse(others, kind).find(known => nameKey(known) === nameKey(name)) ?? name
  }
  await correctPost(runtime, user.id, id, { isTrial, labels })
  return readPost(runtime, user, id)
}
