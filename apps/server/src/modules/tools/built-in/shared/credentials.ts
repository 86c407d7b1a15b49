import type { Account, Metric, Sentence } from '@iaa/analytics'
import { engagementRate, figure, say, sayCount, sayList, TYPICAL, typicalOf } from '@iaa/analytics'

/** Up to three figures for a brand to read. They are typical ones, since the brand will expect them again. */
export function sayCredentials(account: Account): Sentence {
  if (account.profile.followers === 0) return say`[What you bring, such as your skills or past work.]`
  const rate = engagementRate(account)
  const typical = (metric: Metric): number | undefined => typicalOf(account, metric)?.value
  const [reach, engagement, comments] = [typical('reach'), typical('engagement'), typical('comments')]
  const standing = [
    sayCount(figure('followers', 'followers', account.profile.followers), 'follower'),
    ...(rate && rate.posts.length >= TYPICAL.fewest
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
