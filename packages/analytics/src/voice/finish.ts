import { sortBy, uniq } from 'es-toolkit'
import { distance } from 'fastest-levenshtein'

import { foldText, HASHTAG_PATTERN, hashtagsOf } from '../captions.ts'
import { bodyOf, DISCLOSURE_TAGS, wordingOf } from './caption-text.ts'
import type { Voice } from './profile.ts'

export const CAPTION_LIMITS = { characters: 2200, hashtags: 5 }

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' })

/** Cuts at a sentence's end where one is near. It counts UTF-16 units, the strictest way that a limit can be read. */
export function fitWithin(text: string, limit: number): string {
  if (text.length <= limit) return text
  const whole = text.slice(0, graphemes.segment(text).containing(limit)!.index)
  const ending = /^[\s\S]*[.!?。！？\n]/.exec(whole)?.[0] ?? ''
  return (ending.length > limit / 2 ? ending : whole.replace(/\s\S{0,20}$/, '')).trim()
}

/** Makes a test for whether a caption's words differ by less than a fifth from one of these, whatever the hashtags, emoji and punctuation. */
export function repeatsOneOf(captions: string[]): (caption: string) => boolean {
  const known = captions.map(caption => wordingOf(bodyOf(caption)))
  return caption => {
    const wording = wordingOf(bodyOf(caption))
    return known.some(other => {
      const tolerance = Math.max(wording.length, other.length) / 5
      return (
        other !== '' && Math.abs(wording.length - other.length) <= tolerance && distance(wording, other) <= tolerance
      )
    })
  }
}

function inLetterCase(text: string, voice: Voice | null): string {
  // Links are case-sensitive.
  return text.replaceAll(/\S+/g, word =>
    /^https?:/.test(word)
      ? word
      : voice?.letterCase === 'lower'
        ? word.toLowerCase()
        : voice?.letterCase === 'upper'
          ? word.toUpperCase()
          : word,
  )
}

/** Drops the hashtags past Instagram's limit, a paid post's disclosure last of all, and cuts what is too long. */
export function withinCaptionLimits(caption: string): string {
  const text = caption.replaceAll('＃', '#')
  const tags = Array.from(text.matchAll(HASHTAG_PATTERN), ([tag], index) => ({ tag, index }))
  const kept = sortBy(tags, [({ tag }) => Number(!DISCLOSURE_TAGS.has(foldText(tag.slice(1))))])
    .slice(0, CAPTION_LIMITS.hashtags)
    .map(({ index }) => index)
  let at = 0
  const trimmed = text.replaceAll(HASHTAG_PATTERN, tag => (kept.includes(at++) ? tag : ' '))
  return fitWithin(trimmed.replaceAll(/ {2,}/g, ' ').trim(), CAPTION_LIMITS.characters)
}

/** Gives a template the creator's letter case and hashtag habit. */
export function finishCaption(draft: string, topic: string, voice: Voice | null): string {
  const asked = hashtagsOf(foldText(topic))
  const tags = uniq([...asked, ...(voice?.usualHashtags ?? [])])
    .slice(0, Math.max(asked.length, voice?.hashtagCount ?? 0))
    .map(tag => `#${tag}`)
  const body = inLetterCase(draft.replaceAll(HASHTAG_PATTERN, '').replaceAll(/ +$/gm, ''), voice)
  return withinCaptionLimits(`${body}\n\n${tags.join(' ')}`)
}
