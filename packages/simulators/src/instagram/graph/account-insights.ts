import { sum, sumBy } from 'es-toolkit'

import type { AccountFile } from '../account-file.ts'
import type { Call } from './call.ts'
import { breakdownOf, graphTime, requireInsightsPermission } from './call.ts'
import { refuse } from './errors.ts'

const LONGEST_WINDOW_SECONDS = 30 * 86_400
const TOTAL_ONLY = [
  'follower_demographics',
  'reach',
  'follows_and_unfollows',
  'views',
  'likes',
  'comments',
  'saves',
  'shares',
]

function windowOf({ url, world, faults }: Call): (instant: string) => boolean {
  const until = Number(url.searchParams.get('until') ?? world.now().getTime() / 1000)
  const since = Number(url.searchParams.get('since') ?? until - 86_400)
  if (until - since > LONGEST_WINDOW_SECONDS)
    refuse(100, '(#100) There cannot be more than 30 days (2592000 s) between since and until.')
  const first = since * 1000 + (faults.excludesWindowStart ? 1 : 0)
  return instant => Date.parse(instant) >= first && Date.parse(instant) <= until * 1000
}

function daysIn(call: Call): NonNullable<AccountFile['dailyFollows']> {
  const isInWindow = windowOf(call)
  return call.account.dailyFollows?.filter(day => isInWindow(day.endsAt)) ?? []
}

function demographics({ url, account }: Call): object | undefined {
  const timeframe = url.searchParams.get('timeframe') ?? ''
  if (!['this_month', 'this_week'].includes(timeframe))
    refuse(100, '(#100) timeframe must be one of the following values: this_month, this_week')
  const breakdown = url.searchParams.get('breakdown')
  if (!account.demographics || !breakdown) return
  const { ageGender, cities, countries } = account.demographics
  if (breakdown === 'age,gender')
    return breakdownOf(
      ['timeframe', 'age', 'gender'],
      ageGender.map(row => [[timeframe.toUpperCase(), row.age, row.gender], row.followers]),
    )
  if (breakdown !== 'city' && breakdown !== 'country') refuse(1, 'An unknown error has occurred.', { status: 500 })
  // Instagram's rows come in no useful order.
  return breakdownOf(
    [breakdown],
    (breakdown === 'city' ? cities : countries)
      .slice(0, 45)
      .toReversed()
      .map(row => [[row.name], row.followers]),
  )
}

function byFollowType({ url }: Call, totals: [follower: number, nonFollower: number] | undefined): object {
  if (url.searchParams.get('breakdown') !== 'follow_type') refuse(1, 'An unknown error has occurred.', { status: 500 })
  return totals
    ? breakdownOf(
        ['follow_type'],
        [
          [['NON_FOLLOWER'], totals[1]],
          [['UNKNOWN'], 1],
          [['FOLLOWER'], totals[0]],
        ],
      )
    : { total_value: null }
}

/** Reach counts an account once, so each day after the largest adds only a share of its own. */
function distinct(daily: number[], newShare: number): number {
  const largest = Math.max(...daily)
  return Math.round(largest + (sum(daily) - largest) * newShare)
}

function reach(call: Call): object {
  const isInWindow = windowOf(call)
  const days = call.account.dailyReach?.filter(day => isInWindow(day.endsAt)) ?? []
  const followers = Math.min(
    call.account.profile.followers,
    distinct(
      days.map(day => day.followers),
      0.15,
    ),
  )
  return byFollowType(
    call,
    days.length === 0
      ? undefined
      : [
          followers,
          distinct(
            days.map(day => day.nonFollowers),
            0.8,
          ),
        ],
  )
}

function followsAndUnfollows(call: Call): object {
  const days = daysIn(call)
  return byFollowType(
    call,
    days.length === 0 ? undefined : [sumBy(days, day => day.follows), sumBy(days, day => day.unfollows)],
  )
}

function readMetric(call: Call, metric: string): object | undefined {
  const { url, account, faults } = call
  const isTotal = url.searchParams.get('metric_type') === 'total_value'
  if (
    (!TOTAL_ONLY.includes(metric) && metric !== 'follower_count') ||
    faults.refusedMetrics?.some(refused => refused.metric === metric)
  )
    refuse(100, `(#100) ${metric} is not a valid insights metric`)
  if (isTotal !== TOTAL_ONLY.includes(metric))
    refuse(
      100,
      `(#100) The metric ${metric} ${isTotal ? 'is incompatible' : 'should be specified'} with parameter metric_type=total_value`,
    )
  if (url.searchParams.get('period') !== (metric === 'follower_demographics' ? 'lifetime' : 'day'))
    refuse(100, `(#100) That period is incompatible with the metric ${metric}`)

  if (metric === 'reach') return reach(call)
  if (!metric.startsWith('follow')) {
    const isInWindow = windowOf(call)
    return {
      total_value: {
        value: sumBy(
          account.posts.filter(post => isInWindow(post.postedAt)),
          post => post[metric as 'views'] ?? 0,
        ),
      },
    }
  }
  if (account.profile.followers < 100)
    return faults.refusesSmallAudience ? refuse(100, '(#100) Not enough followers for this metric') : undefined
  if (metric === 'follower_count')
    return { values: daysIn(call).map(day => ({ value: day.follows, end_time: graphTime(day.endsAt) })) }
  return metric === 'follower_demographics' ? demographics(call) : followsAndUnfollows(call)
}

export function accountInsights(call: Call): object {
  requireInsightsPermission(call)
  const period = call.url.searchParams.get('period')
  return {
    data: (call.url.searchParams.get('metric') ?? '').split(',').flatMap(name => {
      const reading = readMetric(call, name)
      return reading ? { name, period, ...reading, id: `${call.account.profile.id}/insights/${name}/${period}` } : []
    }),
  }
}
