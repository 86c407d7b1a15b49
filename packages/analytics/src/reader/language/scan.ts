import { once } from 'es-toolkit'

import type { Account } from '../../account.ts'
import type { Calendar } from './dates.ts'
import { FILLER_PHRASES, FILLER_WORDS, LOADED_PHRASES, POSSIBLE_TOPICS } from './fillers.ts'
import type { LexiconEntry } from './lexicon/entry.ts'
import { LEXICON } from './lexicon/index.ts'
import { QUOTE } from './normalize.ts'
import { placeAt } from './places.ts'
import { isEnglish, nearMiss } from './spelling.ts'
import { TIMES } from './times.ts'
import type { Meaning, Token } from './tokens.ts'
import { isAnyOf } from './tokens.ts'
import { hashtagAt, isInCaptions, isTopic, searchWord, termToken, topicOf } from './topics.ts'

export interface Scanning extends Calendar {
  account: Account
  /** The question as it was typed, folded. */
  original: string
  /** The quoted phrases that are still to be met, in order. */
  quotes: string[]
}

const FILLERS = new Set(FILLER_WORDS)
const FILLER: Meaning = { type: 'unknown' }
const ENTRIES: LexiconEntry<Calendar>[] = [
  ...LOADED_PHRASES.map((phrase): LexiconEntry => [phrase, { type: 'unsure' }]),
  ...FILLER_PHRASES.map((phrase): LexiconEntry => [phrase, FILLER]),
  ...TIMES,
  ...LEXICON,
]

/** A regular expression takes its first alternative that fits, so "most often" must come before "most". */
function longestFirst(pattern: string): string {
  const alternatives = ['']
  let depth = 0
  for (const character of pattern) {
    depth += Number(character === '(') - Number(character === ')')
    alternatives.push(character === '|' && depth === 0 ? '' : alternatives.pop() + character)
  }
  const reach = (alternative: string): number => alternative.replaceAll(/\(\?<?[=!][^)]*\)/g, '').split(' ').length
  return alternatives.sort((a, b) => reach(b) - reach(a)).join('|')
}

/** Look-behinds see whole words, or "the post" would pass for "he post". */
function wholeWords(pattern: string): string {
  return pattern.replaceAll(/\(\?<([=!])((?:[^()]|\((?:[^()]|\([^()]*\))*\))*)\)/g, '(?<$1(?<![a-z])(?:$2))')
}

// A meaning that is a function reads numbered groups, so its alternatives keep their order.
const matchers = once(() =>
  ENTRIES.map(([pattern, meaning]) => ({
    pattern: new RegExp(
      `(?:${wholeWords(typeof meaning === 'function' ? pattern : longestFirst(pattern))})(?= |$)`,
      'y',
    ),
    meaning,
  })),
)

/** Every word of the tables, those that carry meaning first. */
const vocabulary = once(() => {
  const patterns = [...[...LEXICON, ...TIMES].map(([pattern]) => pattern), ...FILLER_PHRASES]
  const written = patterns.flatMap(pattern => pattern.replaceAll(/\\./g, ' ').match(/[a-z]{2,}\??/g) ?? [])
  return new Set([
    ...written.flatMap(word => (word.endsWith('?') ? [word.slice(0, -1), word.slice(0, -2)] : [word])),
    ...FILLER_WORDS.filter(word => isEnglish(word) || !/(?:s|ed|ing)$/.test(word)),
  ])
})

/** Words that follow "mention" or "hashtag" without being what is searched for. */
const NOT_A_TERM = new RegExp(
  '^(?:the|a|an|of|my|any|either|neither|both|in|on|at|it|that|them|this|i|is|are|was|do|does|did|and|or|not|with|' +
    'to|for|per|words?|phrase|term|keyword|hashtags?|tag|about|anything|something|someone|anyone|emojis?|' +
    'questions?|links?|specifically|versus|gets?|got|has|have|should|works?|by|["#].*)$',
)

interface Match {
  /** Null for filler. */
  token: Token | null
  length: number
}

/** Corrects near misses of the vocabulary, but not words that the account's captions use. */
export function respell(words: string[], account: Account): string[] {
  return words.map(word => {
    if (vocabulary().has(word) || FILLERS.has(word)) return word
    const single = word.replace(/([a-z])\1$/, '$1')
    const corrected = vocabulary().has(single) ? single : nearMiss(word, vocabulary())
    // A short name is often one letter from a filler, and would vanish: "nike" is not "nice".
    const vanishes = corrected !== single && word.length < 5 && FILLERS.has(corrected ?? '')
    return corrected && !vanishes && !isTopic(word, account) && !placeAt([word], account) ? corrected : word
  })
}

function tableMatch(text: string, offset: number, calendar: Calendar): Match | null {
  let best: { groups: RegExpExecArray; meaning: LexiconEntry<Calendar>[1] } | undefined
  for (const { pattern, meaning } of matchers()) {
    pattern.lastIndex = offset
    const groups = pattern.exec(text)
    if (groups && groups[0].length > (best?.groups[0].length ?? 0)) best = { groups, meaning }
  }
  if (!best) return null
  const [matched] = best.groups
  const meaning =
    typeof best.meaning === 'function'
      ? (best.meaning(best.groups, calendar) ?? { type: 'unsure' as const })
      : best.meaning
  return { token: meaning === FILLER ? null : { ...meaning, text: matched }, length: matched.split(' ').length }
}

/** What a question says to search for, which may be a word of the vocabulary: "posts that mention Sunday". */
function announcedTerm(typed: string[], earlier: Token[], { account, original }: Scanning): Match | null {
  const [word = ''] = typed
  const before = earlier.at(earlier.at(-1)?.text === 'neither' ? -2 : -1)
  if (NOT_A_TERM.test(word)) return null
  if (before?.type === 'hashtag' && !before.text.endsWith('s')) {
    const found = hashtagAt(typed, account) ?? (vocabulary().has(word) ? null : { tag: word, length: 1 })
    return found && { token: termToken(`#${found.tag}`), length: found.length }
  }
  const isBeforeCaption =
    /^\S+ in (?:the |its |their |my )?captions?\b/.test(typed.join(' ')) && isAnyOf(before, ['with', 'verb', 'not'])
  if (before?.type !== 'mention' && !isBeforeCaption) return null
  const pair = typed.slice(0, 2).join(' ')
  const isPair =
    typed.length > 1 &&
    !NOT_A_TERM.test(typed[1]!) &&
    !FILLERS.has(typed[1]!) &&
    !/^(?:without|last|but|than)$/.test(typed[1]!) &&
    isTopic(pair, account)
  const term = isPair
    ? pair
    : ((before?.code === 'topic' ? topicOf(word, account) : undefined) ?? searchWord(word, account))
  // "None" is an answer only for a word that was plainly meant as a search, and that reached here as it was typed.
  const isDoubtful =
    !original.includes(word) || (!isInCaptions(term, account) && (before?.code === 'topic' || FILLERS.has(word)))
  return { token: isDoubtful ? { type: 'unsure', text: word } : termToken(term), length: isPair ? 2 : 1 }
}

function literalMatch(word: string, scanning: Scanning): Match | null {
  if (word === QUOTE) return { token: termToken(scanning.quotes.shift() ?? word), length: 1 }
  if (word === `@${scanning.account.profile.username.toLowerCase()}`) return { token: null, length: 1 }
  return word.startsWith('#') ? { token: termToken(word), length: 1 } : null
}

/** A word that no pattern took: nothing if it is filler, and otherwise unknown. */
function looseWord(typed: string[], spelled: string[], index: number, account: Account): Token | null {
  const [before = '', word = '', after = ''] = [spelled[index - 1], spelled[index], spelled[index + 1]]
  const standsBeforeNoun = POSSIBLE_TOPICS.has(word) && /^(?:post|reel|photo|carousel|video)s?$/.test(after)
  const isDescribing =
    standsBeforeNoun &&
    (before === 'my' || (!/^(?:you|please|pls|to|i|we|and|just)?$/.test(before) && isTopic(word, account)))
  if (FILLERS.has(word) && !isDescribing) return null
  return { type: 'unknown', text: typed[index]! }
}

/** Turns one clause into tokens. `typed` and `spelled` are its words before and after `respell`. */
export function scan(typed: string[], spelled: string[], scanning: Scanning): { tokens: Token[]; skipped: string[] } {
  const text = spelled.join(' ')
  const tokens: Token[] = []
  const skipped: string[] = []
  for (let index = 0, offset = 0; index < spelled.length;) {
    const word = spelled[index]!
    const known =
      literalMatch(word, scanning) ??
      (typed.slice(Math.max(0, index - 2), index).includes('in') && tokens.at(-1)?.text !== typed[index - 1]
        ? null
        : announcedTerm(typed.slice(index, index + 5), tokens, scanning)) ??
      tableMatch(text, offset, scanning)
    const place = known?.token?.type === 'term' ? null : placeAt(typed.slice(index, index + 4), scanning.account)
    const { token, length }: Match =
      place && place.length > (known?.length ?? 0)
        ? {
            token: {
              type: 'place',
              text: typed.slice(index, index + place.length).join(' '),
              segment: { places: [place.place] },
            },
            length: place.length,
          }
        : (known ?? { token: looseWord(typed, spelled, index, scanning.account), length: 1 })
    if (token) tokens.push(token)
    else skipped.push(...spelled.slice(index, index + length))
    offset += spelled.slice(index, index + length).join(' ').length + 1
    index += length
  }
  return { tokens, skipped }
}
