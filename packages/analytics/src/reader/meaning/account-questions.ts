import { groupBy, uniq } from 'es-toolkit'

import type { Deliverable } from '../../formulas/price.ts'
import { isCalendarUnit } from '../../query/groups.ts'
import type { Query, Segment } from '../../query/schema.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, firstOf, has, shapeOf, TRAITS, without } from '../language/tokens.ts'
import { distinct, toFilter } from './conditions.ts'
import { extentOf } from './measures.ts'
import { isComparing } from './scope.ts'

const AUDIENCE_UNITS = ['gender', 'age', 'city', 'country']

export function audienceUnits(tokens: Token[]): Token[] {
  return allOf(tokens, 'unit').filter(({ unit }) => AUDIENCE_UNITS.includes(unit!))
}

function deliverableOf({ type, filter }: Token): Deliverable {
  if (type === 'story') return 'story'
  return filter?.formats?.includes('reel') ? 'reel' : 'post'
}

export function readPrice(tokens: Token[]): Query[] | null {
  const currencies = uniq(allOf(tokens, 'currency').map(({ code }) => code))
  const named = allOf(tokens, 'format', 'story')
  const items = uniq(
    (named.length > 0 && !/post (?:and|or|versus) |(?:and|or|versus) post /.test(shapeOf(tokens))
      ? named
      : allOf(tokens, 'format', 'story', 'post')
    ).map(deliverableOf),
  )
  const isAboutThePast = allOf(tokens, 'verb').some(({ text }) => text === 'did')
  // Words about the brand or the job do not change the price, but "my bounce rate" is no price at all.
  const isPlainlyPricing = allOf(tokens, 'price').some(({ text }) => /^(?:charg|quote|fee|ask|invoice|bill)/.test(text))
  // Nor is "what do I charge for a mug?" the price of a post.
  const isAboutElse =
    items.length > 0 || has(tokens, 'sponsor')
      ? has(tokens, 'unknown') && !isPlainlyPricing
      : has(tokens, 'unknown') || (has(tokens, 'followers') && !isPlainlyPricing)
  if (
    currencies.length > 1 ||
    isAboutElse ||
    firstOf(tokens, 'per')?.unit ||
    isAboutThePast ||
    allOf(tokens, 'number').some(({ value }) => value !== 1) ||
    named.some(({ isNegated }) => isNegated) ||
    (items.length > 1 && has(tokens, 'combined', 'statistic'))
  )
    return null
  return (items.length > 0 ? items : [undefined]).map(deliverable => ({
    ask: 'price',
    deliverable,
    currency: currencies[0],
  }))
}

export function readBestTimes(tokens: Token[]): Query[] | null {
  const filter = toFilter(allOf(tokens, 'format', 'weekdays'))
  const isSpecAsked =
    allOf(tokens, 'metric').every(({ metric }) => metric === 'engagement' || metric === 'engagementRate') &&
    allOf(tokens, 'period').every(token => token.filter!.period?.lastDays === 90)
  return filter &&
    isSpecAsked &&
    allOf(tokens, 'number').every(({ value }) => value! <= 3) &&
    allOf(tokens, 'order').every(({ order }) => order === 'highest')
    ? [{ ask: 'bestTimes', filter }]
    : null
}

function segmentsOf(tokens: Token[]): Segment[] | null {
  const kinds = Object.values(groupBy(distinct(allOf(tokens, ...TRAITS)), ({ type }) => type))
  const [varying = [], ...alsoVarying] = kinds.filter(same => same.length > 1)
  const shared: Segment = Object.assign({}, ...kinds.filter(same => same.length === 1).map(([token]) => token!.segment))
  const traits = kinds.flat()
  if (alsoVarying.length > 0 || varying.length > 7 || (traits.some(({ isNegated }) => isNegated) && kinds.length > 1))
    return null
  const isAddedUp =
    varying.length > 0 &&
    (traits.every(({ isNegated }) => isNegated) ||
      has(tokens, 'combined', 'statistic') ||
      (has(tokens, 'or') && !has(tokens, 'comparative', 'order', 'versus') && varying[0]!.type !== 'gender'))
  if (!isAddedUp)
    return varying.length > 0
      ? varying.map(({ segment }) => ({ ...shared, ...segment }))
      : traits.length > 0
        ? [shared]
        : []
  if (varying[0]!.type === 'place')
    return [{ ...shared, ...varying[0]!.segment, places: varying.flatMap(({ segment }) => segment!.places!) }]
  const [young, old, ...more] = varying
    .map(({ segment }) => segment!)
    .sort((a, b) => (a.minAge ?? 0) - (b.minAge ?? 0)) as [Segment, Segment]
  return more.length === 0 && young.maxAge !== undefined && young.maxAge + 1 === old.minAge
    ? [{ ...shared, ...young, maxAge: old.maxAge }]
    : null
}

export function readAudience(tokens: Token[]): Query[] | null {
  const segments = segmentsOf(tokens)
  const extent = extentOf(tokens)
  const everyUnit = audienceUnits(tokens)
  const units = everyUnit.filter(({ text }) => text !== 'where' || !everyUnit.some(({ unit }) => unit === 'city'))
  const asCount =
    allOf(tokens, 'many').some(({ text }) => text !== 'how much' || has(tokens, 'followers', 'people')) &&
    !has(tokens, 'percent')
      ? true
      : undefined
  // "What share of my female followers are under 25?" has another denominator than the rest.
  const isShareOfPart =
    /(?:percent of |^of )(?:mine )?(?:gender|age|place) (?:\w+ )*verb (?:\w+ )*(?:gender|age|place) /.test(
      shapeOf(without(tokens, 'wh')),
    ) && !asCount
  const isAverage = allOf(tokens, 'statistic').some(({ statistic }) => statistic !== 'total')
  const alsoAsksCount = /(?:followers many|many followers) (?:verb |mine )*and |and (?:mine )?followers many /.test(
    shapeOf(tokens),
  )
  if (
    !segments ||
    !extent ||
    shapeOf(tokens).includes('many unit ') ||
    alsoAsksCount ||
    isShareOfPart ||
    everyUnit.length < allOf(tokens, 'unit').length ||
    (isAverage && segments.length > 0) ||
    has(tokens, 'not')
  )
    return null
  const open = uniq(units.map(({ unit }) => unit as Query['groupBy'])).filter(
    unit => !has(tokens, unit === 'age' || unit === 'gender' ? unit : 'place'),
  )
  if (open.length === 0) return extent.limit || extent.place ? null : [{ ask: 'audience', segments, asCount }]
  if (segments.length > 1 || isAverage) return null
  const groupings =
    extent.order && open.length === 2 && open.includes('age') && open.includes('gender')
      ? ['ageAndGender' as const]
      : open
  const isPlural = units.some(({ text }) => text.endsWith('s'))
  return groupings.map(by => ({
    ask: 'audience',
    groupBy: by,
    segments,
    asCount,
    ...extent,
    limit: extent.limit ?? (isPlural && !extent.place ? 3 : undefined),
  }))
}

export function readGrowth(tokens: Token[]): Query[] | null {
  const periods = distinct(allOf(tokens, 'period'))
  const unit =
    (firstOf(tokens, 'unit')?.unit as Query['groupBy']) ??
    (has(tokens, 'when') && has(tokens, 'order') ? 'week' : undefined)
  const extent = extentOf(tokens)
  const contrast = has(tokens, 'percent', 'price') ? 'percent' : firstOf(tokens, 'contrast')?.contrast
  if (
    !extent ||
    periods.some(({ isNegated }) => isNegated) ||
    (!unit && (extent.limit || (extent.order && periods.length < 2)))
  )
    return null
  if (allOf(tokens, 'growth').some(({ code }) => code === 'unfollows')) {
    const filter = toFilter(periods)
    return filter && !has(tokens, 'unit', 'per', 'percent', 'price', 'versus', 'comparative', 'when')
      ? [{ ask: 'unfollows', filter }]
      : null
  }
  if (periods.length > 1 && isComparing(tokens))
    return [{ ask: 'growth', compare: periods.slice(0, 7).map(({ filter }) => filter!), contrast }]
  if (has(tokens, 'versus') && periods.length === 1 && !(periods[0]!.daysAgo && periods[0]!.filter!.period!.lastDays))
    return null
  const filter = has(tokens, 'ever') && periods.length === 0 ? { period: {} } : toFilter(periods)
  if (
    unit &&
    has(tokens, 'each') &&
    has(tokens, 'statistic') &&
    (unit === 'day' || unit === 'week' || unit === 'month')
  )
    return filter && [{ ask: 'growth', filter, per: unit }]
  if (unit) {
    const isLoss = allOf(tokens, 'growth').some(({ text }) => text.startsWith('los'))
    return filter &&
      isCalendarUnit(unit) &&
      !contrast &&
      (has(tokens, 'order', 'by', 'each', 'per') || firstOf(tokens, 'unit')!.isPlural)
      ? [{ ask: 'growth', filter, groupBy: unit, ...extent, ...(isLoss && { order: 'lowest' }) }]
      : null
  }
  return filter && !has(tokens, 'when')
    ? [
        {
          ask: 'growth',
          filter,
          per: firstOf(tokens, 'per')?.unit as Query['per'],
          contrast: contrast === 'percent' ? contrast : undefined,
        },
      ]
    : null
}

export function readFollowers(tokens: Token[]): Query[] | null {
  const periods = allOf(tokens, 'period').filter(({ filter }) => filter!.period?.calendar !== 'today')
  const filter = toFilter(periods)
  // "How many did I have 30 days ago" names a day; "in the last 30 days" does not.
  if (
    !filter ||
    (filter.period && (filter.period.lastDays || !(filter.period.to ?? filter.period.calendar))) ||
    /^wh (?:verb )?(?:mine )?followers verb /.test(shapeOf(tokens)) ||
    firstOf(tokens, 'wh')?.text === 'which'
  )
    return null
  return uniq(
    allOf(tokens, 'followers', 'following', 'audience').map(({ type }) => (type === 'following' ? type : 'followers')),
  ).map(ask => ({ ask, ...(ask === 'followers' && { filter }) }))
}
