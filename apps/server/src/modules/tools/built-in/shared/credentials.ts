import type { Account, Sentence } from '@iaa/analytics'
import { engagementRate, figure, RATE_POSTS, say, sayCount, sayList, settledPosts, summarize } from '@iaa/analytics'

const FEWEST_FOR_TYPICAL = 3

/** Up to three figures for a brand to read. They are typical ones, since the brand will expect them again. */
export function sayCredentials(account: Account): Sentence {
  if (account.profile.followers === 0) return say`[What you bring, such as your skills or past work.]`
  const rate = engagementRate(account)
  const typical = (metric: 'reach' | 'engagement' | 'comments'): number | null => {
    const { value, counted } = summarize(
      settledPosts(account.posts, account.syncedAt).slice(0, RATE_POSTS),
      metric,
      'median',
      account,
    )
    return counted >= FEWEST_FOR_TYPICAL && value ? Math.floor(value) : null
  }
  const [reach, engagement, comments] = [typical('reach'), typical('engagement'), typical('comments')]
  const standing = [
    sayCount(figure('followers', 'followers', account.profile.followers), 'follower'),
    ...(rate && rate.posts.length >= FEWEST_FOR_TYPICAL
      ? [
          say`${rate.outlier ? 'a typical' : 'an'} engagement rate of ${figure('engagement rate', 'engagementRate', rate.outlier ? rate.medianRate : rate.rate)}`,
        ]
      : []),
  ]
  const result =
    (reach && say`reaches ${sayCount(figure('typical reach', 'reach', reach), 'account')}`) ||
    (engagement && say`gets ${figure('typical likes + comments', 'engagement', engagement)} likes and comments`) ||
    (comments && say`gets ${sayCount(figure('typical comments', 'comments', comments), 'comment')}`)
  return say`I have ${sayList(standing)}${result ? say`, and a typical post ${result}` : ''}.`
}
