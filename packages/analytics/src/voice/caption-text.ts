import { foldText, HASHTAG_PATTERN } from '../captions.ts'

const EMOJI = /\p{RGI_Emoji}/gv
const TAGS_ONLY = /^(?:[\s.·•]*[#＃][\p{L}\p{M}\p{N}_]+)+[\s.·•]*$/u
// Addresses, opening hours and credits: facts about one post, which say nothing about a voice.
const LISTED_DETAIL = /^(?:[\s【・※〔（📍📷📸]|[\p{L} ]{1,14}[:：])|\d:\d\d/u

/** Tags that declare a paid post. They are never part of a voice, and never added to a caption. */
export const DISCLOSURE_TAGS = new Set([
  'ad',
  'ads',
  'advert',
  'sponsored',
  'gifted',
  'paidpartnership',
  'partner',
  'affiliate',
  'pr',
  'publi',
  'publicidad',
  'werbung',
  'anzeige',
  '広告',
  '提供',
])

export function emojiIn(text: string): string[] {
  return text.match(EMOJI) ?? []
}

/** A caption without its lines of hashtags. */
export function bodyOf(caption: string): string {
  return caption
    .split('\n')
    .filter(line => !TAGS_ONLY.test(line))
    .join('\n')
    .trim()
}

/** The lines in which the creator speaks. */
export function proseLines(caption: string): string[] {
  return bodyOf(caption)
    .split('\n')
    .filter(line => !LISTED_DETAIL.test(line))
    .map(line => line.replaceAll(HASHTAG_PATTERN, '').trim())
    .filter(line => /\p{L}/u.test(line))
}

/** Only the letters and digits, so that two texts that differ in emoji or punctuation compare as equal. */
export function wordingOf(text: string): string {
  return foldText(text).replaceAll(/[^\p{L}\p{N}]/gu, '')
}

/** The values that occur at least `atLeast` times, most frequent first. */
export function mostCommon(values: string[], atLeast: number): string[] {
  return [...Map.groupBy(values, value => value)]
    .filter(([, same]) => same.length >= atLeast)
    .sort((a, b) => b[1].length - a[1].length)
    .map(([value]) => value)
}
