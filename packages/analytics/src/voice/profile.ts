import { visibleLength } from '@iaa/contracts'
import { median, partition, uniq } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import { HASHTAG_PATTERN } from '../captions.ts'
import { perAccount } from '../per-account.ts'
import { bodyOf, DISCLOSURE_TAGS, emojiIn, mostCommon, proseLines, wordingOf } from './caption-text.ts'
import type { Language } from './words.ts'
import { detectLanguage, subjectWords } from './words.ts'

const SAMPLE_SIZE = 50

/** How a creator writes, measured on their latest captions. Counts are medians for one caption. */
export interface Voice {
  /** The posts that it was measured on, newest first. */
  sample: Post[]
  language: Language | null
  /** Visible characters, without the hashtags. */
  length: number
  paragraphs: number
  /** Null for scripts that have no letter case. */
  letterCase: 'lower' | 'sentence' | 'upper' | null
  emojiCount: number
  favouriteEmoji: string[]
  /** A first clause or line that many captions share. */
  opener: string | null
  signOffs: string[]
  hashtagCount: number
  /** Without their "#", most used first. */
  usualHashtags: string[]
  nicheWords: string[]
}

function letterCaseOf(lines: string[]): Voice['letterCase'] {
  const cased = lines.filter(line => /^\P{L}*[\p{Lu}\p{Ll}]/u.test(line))
  if (cased.length <= lines.length / 2) return null
  const mostly = (pattern: RegExp): boolean => cased.filter(line => pattern.test(line)).length >= cased.length * 0.8
  return mostly(/^\P{L}*\p{Ll}/u) ? 'lower' : mostly(/^\P{Ll}*$/u) ? 'upper' : 'sentence'
}

/** Lines that close several captions, and seldom stand anywhere else. */
function signOffsOf(captions: string[][], atLeast: number): string[] {
  const endings = Map.groupBy(
    captions.filter(lines => lines.length > 1).map(lines => lines.at(-1)!),
    wordingOf,
  )
  const elsewhere = Map.groupBy(
    captions.flatMap(lines => lines.slice(0, -1)),
    wordingOf,
  )
  return [...endings]
    .filter(([wording, lines]) => lines.length >= atLeast && lines.length >= 3 * (elsewhere.get(wording)?.length ?? 0))
    .sort((a, b) => b[1].length - a[1].length)
    .map(([, lines]) => lines[0]!)
}

function measure({ posts }: Account): Voice | null {
  const sample = posts.filter(post => post.foldedCaption.replaceAll(HASHTAG_PATTERN, '').trim()).slice(0, SAMPLE_SIZE)
  if (sample.length === 0) return null
  const bodies = sample.map(post => bodyOf(post.caption!))
  const captions = bodies.map(proseLines)
  const lines = captions.flat()
  const language = detectLanguage(uniq(lines).join(' '))
  const typical = (counts: number[]): number => Math.round(median(counts))
  const inShareOfCaptions = (share: number): number => Math.max(2, sample.length * share)
  const tags = sample.map(post => post.hashtags.filter(tag => !DISCLOSURE_TAGS.has(tag)))
  const usualHashtags = mostCommon(tags.flat(), inShareOfCaptions(0.2)).slice(0, 8)
  return {
    sample,
    language,
    length: typical(bodies.map(body => visibleLength(body))),
    paragraphs: typical(bodies.map(body => body.split(/\n\s*\n/).length)),
    letterCase: letterCaseOf(lines),
    emojiCount: typical(bodies.map(body => emojiIn(body).length)),
    favouriteEmoji: mostCommon(
      captions.flatMap(caption => uniq(emojiIn(caption.join(' ')))),
      2,
    ).slice(0, 4),
    opener:
      mostCommon(
        captions.flatMap(([first]) => first?.match(/^[^,、:『「【]{3,30}(?=[,:] |[、『「【]|$)/)?.[0] ?? []),
        inShareOfCaptions(0.25),
      )[0] ?? null,
    signOffs: signOffsOf(captions, inShareOfCaptions(0.06)).slice(0, 3),
    hashtagCount: typical(tags.map(list => list.length)),
    usualHashtags,
    // A word that the creator also tags is the surest sign of their niche.
    nicheWords: partition(subjectWords(lines, language).slice(0, 8), word =>
      usualHashtags.some(tag => tag.includes(word)),
    ).flat(),
  }
}

/** Null when no post has a caption. */
export const measureVoice = perAccount(measure)
