import { memoize } from 'es-toolkit'
import { franc } from 'franc-min'
import stopwords from 'stopwords-iso' with { type: 'json' }

import { foldText } from '../captions.ts'

export interface Language {
  /** Such as `en` or `ja`. */
  code: string
  name: string
}

const segmenter = new Intl.Segmenter('en', { granularity: 'word' })
const languageNames = new Intl.DisplayNames('en', { type: 'language' })
const stopwordsOf = memoize(
  (code: string) => new Set([...stopwords.en, ...((stopwords as Record<string, string[]>)[code] ?? [])]),
)

/** Null when there is too little text to tell. */
export function detectLanguage(text: string): Language | null {
  // Trigram detection guesses wildly on a line or two of Latin script; other scripts give themselves away at once.
  const found = franc(text, { minLength: /[^\p{Script=Latin}\P{L}]/u.test(text) ? 10 : 150 })
  if (found === 'und') return null
  const code = new Intl.Locale(found).language
  return { code, name: languageNames.of(code) ?? code }
}

/** Folded words in order, also in scripts that have no spaces. */
export function wordsOf(text: string): string[] {
  return Array.from(segmenter.segment(foldText(text).replaceAll(/@[\w.]+|https?:\S+/g, ' ')))
    .filter(part => part.isWordLike)
    .map(part => part.segment)
}

export function isContentWord(word: string, language: Language | null): boolean {
  // In Japanese, words that hold hiragana are mostly grammar, verbs and adjectives.
  return (
    !/[\d'\p{Script=Hiragana}]/u.test(word) &&
    word.length >= (/^\p{Script=Latin}/u.test(word) ? 3 : 2) &&
    !stopwordsOf(language?.code ?? 'en').has(word)
  )
}

/**
 * What the creator writes about. A subject turns up among many different neighbours, while a pet phrase
 * always has the same ones, so words are ranked by the variety on their poorer side.
 */
export function subjectWords(lines: string[], language: Language | null): string[] {
  const neighbours = new Map<string, { before: Set<string>; after: Set<string> }>()
  for (const words of Array.from(new Set(lines), wordsOf)) {
    words.forEach((word, index) => {
      if (!isContentWord(word, language)) return
      const sides = neighbours.get(word) ?? { before: new Set(), after: new Set() }
      sides.before.add(words[index - 1] ?? '')
      sides.after.add(words[index + 1] ?? '')
      neighbours.set(word, sides)
    })
  }
  return Array.from(neighbours, ([word, { before, after }]) => ({
    word,
    variety: Math.min(before.size, after.size),
    total: before.size + after.size,
  }))
    .filter(({ variety }) => variety >= 2)
    .sort((a, b) => b.variety - a.variety || b.total - a.total)
    .map(({ word }) => word)
}
