import type { Block, EvidenceStep, Figure } from '@iaa/contracts'
import { sumBy } from 'es-toolkit'

import type { Demographics } from '../account.ts'
import type { AudienceGrouping, AudienceShare } from '../formulas/audience.ts'
import {
  audienceGap,
  audienceShares,
  countryName,
  findPlace,
  genderName,
  segmentShare,
  splitsAgeBand,
} from '../formulas/audience.ts'
import { note } from '../present/evidence.ts'
import { figure } from '../present/figures.ts'
import { formatNumber } from '../present/numbers.ts'
import { say, sayAll, sayCount, sayList } from '../present/say.ts'
import { countOf, listOf } from '../present/words.ts'
import type { Query, Segment } from '../query/schema.ts'
import { sayLeaders, sortFigures } from './groups.ts'
import type { Answer, Asked } from './selection.ts'
import { ANSWER } from './selection.ts'

const GROUPING_NAMES: Record<AudienceGrouping, string> = {
  gender: 'gender',
  age: 'age group',
  ageAndGender: 'age and gender',
  city: 'city',
  country: 'country',
}
const MOST_BARS = 7

function shareFigure({ label, followers, percent }: AudienceShare, asCount = false): Figure {
  return asCount
    ? figure(label, 'followers', followers)
    : figure(label, 'audienceShare', percent, { note: countOf(followers, 'follower') })
}

function sharesChart(demographics: Demographics, by: AudienceGrouping, segment?: Segment): Block {
  const shares = audienceShares(demographics, by, segment).slice(0, MOST_BARS)
  const ordered = by === 'age' ? shares.toSorted((a, b) => a.label.localeCompare(b.label)) : shares
  return { type: 'bars', title: `Followers by ${GROUPING_NAMES[by]}`, bars: ordered.map(share => shareFigure(share)) }
}

function withArticle(place: string): string {
  return /^(?:United |Netherlands|Philippines)/.test(place) ? `the ${place}` : place
}

function describeAges({ minAge, maxAge }: Segment): string {
  if (minAge === undefined) return maxAge === undefined ? '' : `under ${maxAge + 1}`
  return maxAge === undefined ? `aged ${minAge} and over` : `aged ${minAge} to ${maxAge}`
}

function describeSegment(demographics: Demographics, segment: Segment): string {
  const places =
    segment.places?.flatMap(place => findPlace(demographics, place).map(({ name }) => withArticle(name))) ?? []
  const who = [
    segment.gender && (segment.gender === 'U' ? 'of unspecified gender' : genderName(segment.gender)),
    describeAges(segment),
    places.length > 0 && `in ${listOf(places, 'or')}`,
  ]
  return `${segment.isExcluded ? 'not ' : ''}${who.filter(Boolean).join(' ') || 'counted'}`
}

function groupingOf(demographics: Demographics, segment: Segment): AudienceGrouping {
  const [place] = segment.places ?? []
  if (place)
    return findPlace({ ...demographics, cities: [] }, place).length > 0 || /^[A-Z]{2}$/.test(place) ? 'country' : 'city'
  return describeAges(segment) ? 'age' : 'gender'
}

/** Why Instagram's tables cannot give a segment, or null. */
function findObstacle(demographics: Demographics, segment: Segment): string | null {
  const unlisted = segment.places?.find(place => findPlace(demographics, place).length === 0)
  if (unlisted) return `${countryName(unlisted)} is not among the top places that Instagram lists for you`
  if (segment.places?.length && (segment.gender || describeAges(segment)))
    return 'Instagram does not break places down by age or gender'
  return splitsAgeBand(demographics, segment) ? 'Instagram reports ages only in bands' : null
}

function segmentBlocks(
  demographics: Demographics,
  segments: Segment[],
  query: Query,
): Pick<Answer, 'blocks' | 'isUnavailable'> {
  const blocked = segments.find(segment => findObstacle(demographics, segment))
  const chart = sharesChart(demographics, groupingOf(demographics, blocked ?? segments[0]!))
  if (blocked)
    return {
      blocks: [
        say`That figure is not available: ${findObstacle(demographics, blocked)}. This is the nearest thing I have.`,
        chart,
      ],
      isUnavailable: true,
    }
  const shares = segments.map(segment => segmentShare(demographics, segment, describeSegment(demographics, segment)))
  const stated = shares.map(
    (share, index) =>
      say`${{ ...shareFigure(share, query.asCount), ...ANSWER }}${index === 0 && ' of your followers'} are ${share.label}`,
  )
  const other = sayList(shares.map(share => shareFigure(share, !query.asCount)))
  const [larger, smaller] = shares.toSorted((a, b) => b.followers - a.followers)
  const verdict = shares.length === 2 && larger!.followers > smaller!.followers && `More are ${larger!.label}: `
  return {
    blocks: [
      say`${verdict}${sayList(stated)}. That is ${other} ${query.asCount ? 'of your audience' : 'people'}.`,
      chart,
    ],
  }
}

function groupBlocks(
  demographics: Demographics,
  by: AudienceGrouping,
  query: Query,
): Pick<Answer, 'blocks' | 'isUnavailable'> {
  const [segment] = query.segments ?? []
  const isPlace = by === 'city' || by === 'country'
  const shares = audienceShares(demographics, by, segment).map(share => shareFigure(share, query.asCount))
  if (shares.length === 0)
    return { blocks: [say`Your audience by ${GROUPING_NAMES[by]} is not available yet.`], isUnavailable: true }
  if (segment && (isPlace || findObstacle(demographics, segment) || segment.places))
    return {
      blocks: [
        say`That breakdown is not available: Instagram gives places, and ages in bands with gender, as separate lists.`,
        sharesChart(demographics, by),
      ],
      isUnavailable: true,
    }
  const limit = query.limit ?? (query.order || query.place ? 1 : 3)
  const subject = {
    noun: isPlace ? by : 'group',
    nouns: { city: 'cities', country: 'countries' }[by as string],
    by: `share of followers${segment ? ` (${describeSegment(demographics, segment)})` : ''}`,
  }
  const lead = sayLeaders(sortFigures(shares, query.order), { ...query, limit }, subject, value =>
    query.asCount ? sayCount(value, 'follower') : say`${value}`,
  )
  return {
    blocks: [
      sayAll(lead, isPlace && query.order === 'lowest' && 'Instagram lists only your top places.'),
      sharesChart(demographics, by, segment),
    ],
  }
}

function overviewBlocks(demographics: Demographics): Pick<Answer, 'blocks'> {
  const groupings = (['gender', 'age', 'country', 'city'] as const).filter(
    by => audienceShares(demographics, by).length > 0,
  )
  const leaders = groupings.map(by => {
    const top = audienceShares(demographics, by)[0]!
    return say`${{ ...shareFigure(top), ...ANSWER }} are ${{ gender: '', age: 'aged ', country: 'in ', city: 'in ' }[by]}${withArticle(top.label)}`
  })
  return {
    blocks: [say`Of your followers, ${sayList(leaders)}.`, ...groupings.map(by => sharesChart(demographics, by))],
  }
}

export function answerAudience({ account, query }: Asked): Answer {
  const gap = audienceGap(account)
  if (gap)
    return {
      blocks: [
        say`${gap}. You have ${sayCount(figure('followers', 'followers', account.profile.followers), 'follower')}.`,
      ],
      evidence: [],
      isUnavailable: true,
    }
  const demographics = account.demographics!
  const total = formatNumber(sumBy(demographics.ageGender, row => row.followers))
  const evidence: EvidenceStep[] = [
    { label: 'Formula', detail: `Followers in the group ÷ ${total}, the sum of Instagram's age and gender rows` },
  ]
  const by = query.groupBy && query.groupBy in GROUPING_NAMES ? (query.groupBy as AudienceGrouping) : undefined
  const body = by
    ? groupBlocks(demographics, by, query)
    : query.segments?.length
      ? segmentBlocks(demographics, query.segments, query)
      : overviewBlocks(demographics)
  return {
    ...body,
    blocks: [...body.blocks, note(`Current followers. Shares are of the ${total} that Instagram has details for.`)],
    evidence,
  }
}
