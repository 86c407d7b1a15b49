import { needsDollarValue } from '../formulas/price.ts'
import { listOf } from '../present/words.ts'
import { isCalendarUnit, isPostGrouping } from './groups.ts'
import { isAdditive } from './metrics.ts'
import type { Filter, Query } from './schema.ts'
import { ACCUMULATING } from './select.ts'

// The engine honours every part of a query or refuses the whole. Each message says what to change.

type QueryPart = Exclude<keyof Query, 'ask'>

const POSTS: QueryPart[] = ['filter', 'among', 'compare']
const RANKED: QueryPart[] = ['order', 'limit', 'place']
const GROUPED: QueryPart[] = ['groupBy', ...RANKED]

const PARTS: Record<Query['ask'], QueryPart[]> = {
  rank: [...POSTS, ...GROUPED, 'metrics'],
  list: [...POSTS, 'metrics', 'limit', 'per'],
  count: [...POSTS, ...GROUPED, 'contrast'],
  share: [...POSTS, ...GROUPED, 'metrics'],
  total: [...POSTS, ...GROUPED, 'metrics', 'contrast', 'per'],
  mean: [...POSTS, ...GROUPED, 'metrics', 'contrast'],
  median: [...POSTS, ...GROUPED, 'metrics', 'contrast'],
  ratio: [...POSTS, ...GROUPED, 'metrics', 'contrast'],
  lift: [...POSTS, ...GROUPED, 'metrics'],
  frequency: [...POSTS, 'contrast', 'per'],
  longestGap: POSTS,
  averageGap: POSTS,
  trend: [...POSTS, 'metrics'],
  followers: ['filter', 'compare'],
  following: [],
  growth: ['filter', 'compare', ...GROUPED, 'contrast', 'per'],
  unfollows: ['filter', 'compare'],
  audience: [...GROUPED, 'segments', 'asCount'],
  engagementRate: [...POSTS, ...GROUPED, 'contrast'],
  bestTimes: POSTS,
  price: ['deliverable', 'currency', 'perDollar'],
  findings: ['limit'],
  summary: POSTS,
  profile: [],
  stories: ['filter', 'compare'],
  reachSplit: [],
  comments: [...POSTS, 'limit'],
}

/** Asks that are not about posts, with the conditions that they take. */
const CONDITIONS: Partial<Record<Query['ask'], (keyof Filter)[]>> = {
  followers: ['period'],
  growth: ['period'],
  unfollows: ['period'],
  stories: ['period', 'last'],
}

/** The keys that say something. An empty list or filter is how a model leaves a part out. */
function givenKeys<Shape extends object>(shape: Shape = {} as Shape): (keyof Shape)[] {
  const isGiven = (value: unknown): boolean =>
    typeof value === 'object' ? Object.keys(value!).length > 0 : value !== undefined
  return (Object.keys(shape) as (keyof Shape)[]).filter(key => isGiven(shape[key]))
}

function refuseParts(query: Query): string | false {
  const taken = PARTS[query.ask]
  const extra = givenKeys(query).filter(part => part !== 'ask' && !taken.includes(part))
  return extra.length > 0 && `It cannot use ${listOf(extra)}. It takes ${listOf(taken) || 'nothing else'}`
}

function refuseFilter({ ask, per }: Query, filter: Filter): string | false {
  const { last, first, skip, postIds, period, exceptPeriod } = filter
  const taken = CONDITIONS[ask]
  if (taken && givenKeys(filter).some(key => !taken.includes(key))) return `It can filter only by ${listOf(taken)}`
  if (last && first) return 'Give last or first, not both'
  if (skip && !last && !first) return 'skip needs last or first'
  if ([period, exceptPeriod].some(part => part?.endsDaysAgo && !part.lastDays)) return 'endsDaysAgo needs lastDays'
  if (ask === 'bestTimes' && period && (period.lastDays !== 90 || givenKeys(period).length > 1))
    return 'It always covers the last 90 days. For another period, ask for lift by weekday or timeOfDay'
  if (ask === 'followers' && period && (period.lastDays || !(period.to ?? period.calendar)))
    return 'It gives the count when a period ended, so the period needs to or calendar. For a change, ask for growth'
  const isPace = ask === 'frequency' || (ask === 'total' && per)
  return Boolean(isPace && (last ?? first ?? postIds?.length)) && 'A pace needs a period, not a number of posts'
}

function refuseSides({ ask, filter, compare = [], contrast, groupBy, per }: Query): string | false {
  const shared = givenKeys(filter).filter(key => !(ACCUMULATING as readonly string[]).includes(key))
  const repeated = shared.find(key => compare.some(side => key in side))
  if (repeated) return `${repeated} is in both filter and compare. Keep it in one`
  if (ask === 'growth' && [compare.length, groupBy, per].filter(Boolean).length > 1)
    return 'Give only one of compare, groupBy and per'
  if (!contrast) return false
  if (ask === 'ratio' || (ask === 'growth' && compare.length === 0 && !groupBy))
    return contrast !== 'percent' && 'The only contrast that it takes here is percent'
  return (
    (compare.length !== 2 || groupBy !== undefined) && 'contrast needs exactly two sides in compare, and no groupBy'
  )
}

function refuseGrouping({ ask, groupBy, segments = [], per, asCount }: Query): string | false {
  if (!groupBy && ask === 'lift') return 'It needs groupBy, such as subject or hook'
  if (!groupBy) return Boolean(asCount) && segments.length === 0 && 'asCount needs segments or groupBy'
  if (ask === 'growth') return !isCalendarUnit(groupBy) && 'It groups only by day, week, month, quarter or year'
  if (ask === 'audience') {
    if (isPostGrouping(groupBy)) return 'It groups only by gender, age, ageAndGender, city or country'
    return (
      (segments.length > 1 || Boolean(segments[0]?.isExcluded)) && 'With groupBy, give one segment that is not excluded'
    )
  }
  if (!isPostGrouping(groupBy)) return `Posts cannot be grouped by ${groupBy}. Ask for audience instead`
  if (ask === 'lift' && (groupBy === 'format' || isCalendarUnit(groupBy)))
    return `It sets each post against others of its format and time. Ask for median by ${groupBy}`
  return per !== undefined && 'Give per or groupBy, not both'
}

function refuseExtent({ ask, groupBy, order, limit, place, per, filter }: Query): string | false {
  if ((place ?? 1) > 1 && (limit ?? 1) > 1) return 'Give limit or place, not both'
  if (ask === 'list')
    return Boolean(per) && (per !== 'day' || filter?.last !== 1) && 'It takes per only as day, with last: 1'
  if (groupBy || !PARTS[ask].includes('order') || ask === 'rank') return false
  if (ask === 'ratio') return !order && Boolean(limit ?? place) && 'limit and place need order or groupBy'
  return Boolean(order ?? limit ?? place) && 'order, limit and place need groupBy. To pick posts, ask for rank'
}

function refuseMetrics({ ask, metrics = [] }: Query): string | false {
  const average = metrics.find(metric => !isAdditive(metric))
  if (average && ['total', 'share', 'ratio'].includes(ask)) return `${average} does not add up. Ask for mean or median`
  return ask === 'ratio' && metrics.length > 2 && 'It divides one metric by another, so give at most two'
}

function refuseCurrency({ currency = 'USD', perDollar }: Query): string | false {
  if (needsDollarValue(currency))
    return !perDollar && `${currency} needs perDollar: the creator's, or else say that it is your estimate`
  return (perDollar ?? 1) !== 1 && `The formula applies to ${currency} as written, so leave out perDollar`
}

/** Why the engine cannot answer all of a query, or null if it can. */
export function refusalOf(query: Query): string | null {
  const filters = [query.filter, query.among, ...(query.compare ?? [])].filter(filter => filter !== undefined)
  const reason = [
    refuseParts(query),
    ...filters.map(filter => refuseFilter(query, filter)),
    refuseSides(query),
    refuseGrouping(query),
    refuseExtent(query),
    refuseMetrics(query),
    refuseCurrency(query),
  ].find(Boolean)
  return reason ? `The ${query.ask} query was refused. ${reason}.` : null
}
