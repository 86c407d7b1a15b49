import type { Measure } from '@iaa/contracts'
import { maxBy, minBy } from 'es-toolkit'

import type { Numeral } from './numerals.ts'
import { findNumerals } from './numerals.ts'
import {
  ABOUT_OTHERS,
  ADVICE_WORDS,
  CLAIM_WORDS,
  DIRECTION_CUES,
  ENDS_WITH_ADVICE,
  FEE_WORDS,
  LABEL_GAP,
  MEASURE_WORDS,
  NEUTRAL_UNIT,
  NOT_A_FIGURE,
  OPENS_WITH_ADVICE,
} from './vocabulary.ts'

export type Direction = keyof typeof DIRECTION_CUES

/** A number in a sentence, and what the words around it make of it. */
export interface Mention extends Numeral {
  measure: Measure | undefined
  /** The measure's word comes straight after the number, as in "36 comments". */
  isLabelled: boolean
  /** The sentence up to it. */
  lead: string
  /** The words of its clause before it, and after it. */
  before: string
  after: string
  direction: Direction | undefined
  /** It is stated as true of the account, so it needs evidence. */
  isClaim: boolean
}

const QUOTED = '\uFFFC'
const CLAUSE_BREAK = /[,;、，]\s|[;、，—]|\s(?:while|whereas|but|versus|vs\.?|compared|against)\s/gi
const RANGE_JOINER = /^\s?(?:[–~〜-]|to)\s?$/
// Below this, a number with no measure is far likelier to count tips or ingredients than results.
const SMALLEST_BARE_FIGURE = 100
const MOST_POSTS_IN_ADVICE = 10
// Bounds the work on a sentence that never ends.
const CONTEXT_LENGTH = 300

/** Hides a quotation from the check without moving anything. */
export function blankOut(quotation: string): string {
  return QUOTED.repeat(quotation.length)
}

export function mentions(text: string, words: RegExp): boolean {
  return text.search(words) >= 0
}

export function measuresNamedIn(text: string): Measure[] {
  return MEASURE_WORDS.filter(([, words]) => mentions(text, words)).map(([measure]) => measure)
}

function measureWordsIn(text: string): { measure: Measure; start: number; end: number }[] {
  return MEASURE_WORDS.flatMap(([measure, words]) =>
    Array.from(text.matchAll(words), ({ 0: word, index }) => ({ measure, start: index, end: index + word.length })),
  )
}

/** The measure named within two words after a number, or else the last one named before it. */
function measureAround(sentenceBefore: string, before: string, after: string): Pick<Mention, 'measure' | 'isLabelled'> {
  const following = minBy(measureWordsIn(after), word => word.start)
  const gap = after.slice(0, following?.start)
  if (following && LABEL_GAP.test(gap)) return { measure: following.measure, isLabelled: true }
  if (/\bthe other $/i.test(before)) return { measure: 'posts', isLabelled: false }
  // "Your reels average 900" names a format, not a count of posts.
  const isCountOfPosts = /(?:posts?:|number of \w+ is|posted)\W*$/i.test(before)
  const preceding = measureWordsIn(sentenceBefore).filter(word => word.measure !== 'posts' || isCountOfPosts)
  return { measure: maxBy(preceding, word => word.end)?.measure, isLabelled: false }
}

function directionOf(before: string, after: string): Direction | undefined {
  const directions = ['up', 'down'] as const
  return (
    directions.find(way => DIRECTION_CUES[way].before.test(before)) ??
    directions.find(way => DIRECTION_CUES[way].after.test(after))
  )
}

function lastEnd(text: string, words: RegExp): number {
  const last = [...text.matchAll(words)].at(-1)
  return last ? last.index + last[0].length : -1
}

/** The nearest cue before a number decides, so "aim for 5%, up from your 3%" holds one goal and one claim. */
function stanceOf(lead: string, rest: string): 'advice' | 'claim' | undefined {
  const adviceAt = Math.max(
    lastEnd(lead, ADVICE_WORDS),
    OPENS_WITH_ADVICE.test(lead + rest) || ENDS_WITH_ADVICE.test(rest) ? 0 : -1,
  )
  // Naming a post turns to what it achieved.
  const claimAt = Math.max(lastEnd(lead, CLAIM_WORDS), lastEnd(lead, new RegExp(`${QUOTED}+`, 'g')))
  // A verb after "could" or "to" is still part of the suggestion, and "to" or "by" marks its goal.
  const isGoal =
    /(?:\b(?:could|can|should|might|would|to|you'll|will|if you|once you) (?:have|get|average)|(?<!compared |close )\bto|\bby|\bpast|\babove)(?: about| around| over)?[\s*~]*$/i.test(
      lead,
    )
  if (adviceAt >= 0 && (adviceAt >= claimAt || isGoal)) return 'advice'
  return claimAt >= 0 ? 'claim' : undefined
}

/** `rest` is the sentence from the number on. */
function isClaim(
  rest: string,
  { readings, unit, measure, isLabelled, lead, before, after }: Omit<Mention, 'isClaim'>,
): boolean {
  const value = readings[0]!.value
  const stance = stanceOf(lead, rest)
  // A fee is worked out from the account's figures, however it is phrased.
  if (unit === 'currency') return mentions(lead + rest, FEE_WORDS)
  if (
    stance === 'advice' ||
    ABOUT_OTHERS.test(before) ||
    NEUTRAL_UNIT.test(after) ||
    /^\s?(?:a|per|each) (?:day|week|month)/i.test(unit === 'ratio' ? after : '')
  )
    return false
  // "80% hydration" has a subject of its own.
  if (unit)
    return (
      measure !== undefined ||
      (value !== 100 && (stance === 'claim' || !/^ (?!more|less|fewer|higher|lower|better|worse)[a-z]{4}/.test(after)))
    )
  if (measure === 'posts') {
    const isPlan =
      /^\W*(?:\w+\s){1,2}(?:ideas?|(?:a|per|each|every) \w+)/i.test(after) &&
      !/\byou (?:post|publish|average)/i.test(before)
    return (
      !isPlan &&
      (value > MOST_POSTS_IN_ADVICE ||
        /\byou(?:'ve| have)? (?:only )?(?:have|had|post|publish|made|shared)/i.test(before))
    )
  }
  // "8 likes" and "comments: 8" are figures; "comments, and 2 other things" is not.
  const endsPhrase = /^[\s*_)]*(?:$|[.!?。,\p{Lo}]|(?:and|per|on|each)\b)/u.test(after)
  return (
    isLabelled ||
    (measure !== undefined && endsPhrase) ||
    (value >= SMALLEST_BARE_FIGURE && !/^20[1-4]\d(?!\d)/.test(rest))
  )
}

/** Every number in one sentence that measures something. */
export function readMentions(text: string): Mention[] {
  const sentence = text.replaceAll(NOT_A_FIGURE, other => '·'.repeat(other.length)).replaceAll('’', "'")
  const numerals = findNumerals(sentence)
  return numerals.map((numeral, index) => {
    const next = numerals[index + 1]
    // Both ends of "500–800 likes" take the words that follow the range.
    const last = next && RANGE_JOINER.test(sentence.slice(numeral.end, next.start)) ? next : numeral
    const lead = sentence.slice(Math.max(numeral.start - CONTEXT_LENGTH, 0), numeral.start)
    const before = lead.slice(Math.max(lastEnd(lead, CLAUSE_BREAK), 0))
    const after = sentence.slice(last.end, last.end + CONTEXT_LENGTH).split(CLAUSE_BREAK)[0]!
    const sign = /^[+−-]?/.exec(sentence.slice(numeral.start, numeral.end))![0]
    const mention = {
      ...numeral,
      unit: numeral.unit ?? last.unit,
      lead,
      before,
      after,
      direction: directionOf(before + sign, after),
      ...measureAround(lead, before, after),
    }
    return { ...mention, isClaim: isClaim(sentence.slice(numeral.start, last.end + CONTEXT_LENGTH), mention) }
  })
}
