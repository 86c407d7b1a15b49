import type { Account, Post } from '@iaa/analytics'
import { postsAbout, rankPosts, setsBaseline } from '@iaa/analytics'
import type { MediaType } from '@iaa/contracts'
import { mediaTypeSchema } from '@iaa/contracts'
import { uniq } from 'es-toolkit'

const YEAR_DAYS = 365
const MOST_OF_A_KIND = 3

function lastYear({ posts }: Account): Post[] {
  return posts.filter(post => setsBaseline(post) && post.day > posts[0]!.day - YEAR_DAYS)
}

/** The last year's most seen post of a format, by the best count that Instagram gives. */
export function biggestHit(
  account: Account,
  format: MediaType,
): { post: Post; metric: 'views' | 'reach' | 'engagement'; value: number } | undefined {
  const posts = lastYear(account).filter(post => post.mediaType === format)
  return (['views', 'reach', 'engagement'] as const).flatMap(metric =>
    rankPosts(posts, metric, account)
      .slice(0, 1)
      .map(best => ({ ...best, metric })),
  )[0]
}

/** What a pitch could point to: each format's hit, earlier sponsored work, and captions that share the offer's words. */
export function postsToShow(account: Account, subject: string): Post[] {
  const posts = lastYear(account)
  const sponsored = posts.filter(post => post.labels.isSponsored)
  return uniq([
    ...mediaTypeSchema.options.flatMap(format => biggestHit(account, format)?.post ?? []),
    ...rankPosts(sponsored, 'engagement', account)
      .slice(0, MOST_OF_A_KIND)
      .map(({ post }) => post),
    ...postsAbout(account, subject, posts).slice(0, MOST_OF_A_KIND),
  ])
}
