import { uniq } from 'es-toolkit'
import { distance } from 'fastest-levenshtein'

import { foldText, hashtagsOf } from '../captions.ts'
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

/** A line lifted from an example states that post's facts. Sign-offs are meant to be reused. */
export function withoutBorrowedLines(draft: string, examples: string[], voice: Voice | null): string {
  const borrowed = new Set(examples.flatMap(caption => bodyOf(caption).split('\n').map(wordingOf)))
  for (const wording of ['', ...(voice?.signOffs ?? []).map(wordingOf)]) borrowed.delete(wording)
  return draft
    .split('\n')
    .filter(line => !borrowed.has(wordingOf(line)))
    .join('\n')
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

function chooseHashtags(draft: string, topic: string, voice: Voice | null): string[] {
  const asked = hashtagsOf(foldText(topic))
  const suggested = hashtagsOf(foldText(draft)).filter(tag => !DISCLOSURE_TAGS.has(tag) && /\p{L}/u.test(tag))
  const [favourite, ...usual] = voice?.usualHashtags ?? []
  const count = Math.min(CAPTION_LIMITS.hashtags, Math.max(asked.length, voice?.hashtagCount ?? 3))
  return uniq([...asked, ...(favourite ? [favourite] : []), ...suggested, ...usual]).slice(0, count)
}

/** Holds a draft to the creator's letter case and hashtag habit, and to Instagram's limits. It tags nobody whom the topic does not name. */
export function finishCaption(draft: string, topic: string, voice: Voice | null): string {
  const tags = fitWithin(
    chooseHashtags(draft, topic, voice)
      .map(tag => `#${tag}`)
      .join(' '),
    CAPTION_LIMITS.characters / 2,
  )
  const body = bodyOf(draft.replaceAll('＃', '#'))
    .split('\n')
    .map(line =>
      line
        .replace(/(?: ?#[\p{L}\p{M}\p{N}_]+)+ *$/u, '')
        .replaceAll(/#+(?=[\p{L}\p{M}\p{N}_])/gu, '')
        .replaceAll(/(?<![\w.])@\w(?:[\w.]*\w)?/g, handle =>
          foldText(topic).includes(foldText(handle)) ? handle : '[@handle]',
        )
        .trimEnd(),
    )
    .join('\n')
    .replaceAll(/\n{3,}/g, '\n\n')
    .trim()
  return [fitWithin(inLetterCase(body, voice), CAPTION_LIMITS.characters - tags.length - 2), tags]
    .filter(Boolean)
    .join('\n\n')
}
