import { deburr, groupBy, memoize, sumBy } from 'es-toolkit'

import type { Account, Demographics } from '../account.ts'
import { foldText } from '../captions.ts'
import type { Segment } from '../query/schema.ts'

/** Instagram describes the audience only of accounts with this many followers. */
export const AUDIENCE_MINIMUM = 100

export type AudienceGrouping = 'gender' | 'age' | 'ageAndGender' | 'city' | 'country'

export interface AudienceShare {
  label: string
  followers: number
  /** Of the sum of the age and gender rows. */
  percent: number
}

const GENDER_NAMES: Record<string, string> = { F: 'women', M: 'men' }
const regionNames = new Intl.DisplayNames('en', { type: 'region' })

export const countryName = memoize((code: string): string =>
  /^[A-Z]{2}$/.test(code) ? (regionNames.of(code) ?? code) : code,
)

export function genderName(gender: string): string {
  return GENDER_NAMES[gender] ?? 'unspecified'
}

/** Why the audience cannot be shown, in the words to show; null when it can. */
export function audienceGap({ demographics, profile, hasInsightsPermission, isSnapshot }: Account): string | null {
  if (isSnapshot) return 'Demographics are not part of an export'
  if (demographics?.ageGender.some(row => row.followers > 0)) return null
  if (profile.followers < AUDIENCE_MINIMUM) return `Demographics available at ${AUDIENCE_MINIMUM} followers`
  return hasInsightsPermission
    ? 'Demographics are not available yet'
    : 'Demographics are not available without the insights permission'
}

function shareOf(demographics: Demographics, label: string, rows: { followers: number }[]): AudienceShare {
  const followers = sumBy(rows, row => row.followers)
  return { label, followers, percent: (followers / sumBy(demographics.ageGender, row => row.followers)) * 100 }
}

/** Largest first. Call it only when `audienceGap` is null. */
export function audienceShares(
  demographics: Demographics,
  by: AudienceGrouping,
  segment: Segment = {},
): AudienceShare[] {
  const people = demographics.ageGender.filter(row => isInSegment(row, segment))
  const labelled = {
    gender: () => people.map(row => ({ ...row, name: genderName(row.gender) })),
    age: () => people.map(row => ({ ...row, name: row.age })),
    ageAndGender: () => people.map(row => ({ ...row, name: `${genderName(row.gender)} ${row.age}` })),
    city: () => demographics.cities,
    country: () => demographics.countries.map(row => ({ ...row, name: countryName(row.name) })),
  }[by]()
  return Object.entries(groupBy(labelled, row => row.name))
    .map(([label, rows]) => shareOf(demographics, label, rows))
    .sort((a, b) => b.followers - a.followers)
}

function ageRange(band: string): [number, number] {
  const [youngest = 0, oldest = Infinity] = band.match(/\d+/g)?.map(Number) ?? []
  return [youngest, oldest]
}

function isInSegment(
  row: Demographics['ageGender'][number],
  { gender, minAge = 0, maxAge = Infinity }: Segment,
): boolean {
  const [youngest, oldest] = ageRange(row.age)
  return (!gender || row.gender === gender) && youngest >= minAge && oldest <= maxAge
}

/** Whether an age limit falls inside one of Instagram's bands, which cannot be divided. */
export function splitsAgeBand(demographics: Demographics, { minAge = 0, maxAge = Infinity }: Segment): boolean {
  return demographics.ageGender
    .map(row => ageRange(row.age))
    .some(([youngest, oldest]) => (minAge > youngest && minAge <= oldest) || (maxAge >= youngest && maxAge < oldest))
}

export function foldPlace(name: string): string {
  return deburr(foldText(name)).trim()
}

/** The listed country (by code or name) or cities (with or without their region) of that name. */
export function findPlace(demographics: Demographics, place: string): Demographics['cities'] {
  const wanted = foldPlace(place)
  const countries = demographics.countries.filter(
    ({ name }) => foldPlace(name) === wanted || foldPlace(countryName(name)) === wanted,
  )
  if (countries.length > 0) return countries.map(row => ({ ...row, name: countryName(row.name) }))
  return demographics.cities.filter(
    ({ name }) => foldPlace(name) === wanted || foldPlace(name.split(',')[0]!) === wanted,
  )
}

/** The share of one part of the audience. Instagram does not cross places with age or gender, so places take precedence. */
export function segmentShare(demographics: Demographics, segment: Segment, label: string): AudienceShare {
  const rows = segment.places?.length
    ? segment.places.flatMap(place => findPlace(demographics, place))
    : demographics.ageGender.filter(row => isInSegment(row, segment))
  const share = shareOf(demographics, label, rows)
  return segment.isExcluded
    ? shareOf(demographics, label, [...demographics.ageGender, { followers: -share.followers }])
    : share
}
