import type { MediaType } from '@iaa/contracts'

import { formatNumber } from './numbers.ts'

export const FORMAT_NOUNS: Record<MediaType, string> = {
  image: 'photo',
  video: 'feed video',
  carousel: 'carousel',
  reel: 'reel',
}

const LISTS = { and: new Intl.ListFormat('en-GB'), or: new Intl.ListFormat('en-GB', { type: 'disjunction' }) }

/** "a, b and c" */
export function listOf(items: readonly string[], joiner: 'and' | 'or' = 'and'): string {
  return items.length === 1 ? items[0]! : LISTS[joiner].format(items)
}

export function pluralOf(count: number, noun: string, nouns = `${noun}s`): string {
  return count === 1 ? noun : nouns
}

/** "1 post", "1,200 posts" */
export function countOf(count: number, noun: string, nouns?: string): string {
  return `${formatNumber(count)} ${pluralOf(count, noun, nouns)}`
}

/** "7 pm" */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'am' : 'pm'}`
}

const ordinalRules = new Intl.PluralRules('en-US', { type: 'ordinal' })
const ORDINAL_ENDINGS: Partial<Record<Intl.LDMLPluralRule, string>> = { one: 'st', two: 'nd', few: 'rd' }

/** "2nd" */
export function ordinalOf(place: number): string {
  return `${place}${ORDINAL_ENDINGS[ordinalRules.select(place)] ?? 'th'}`
}
