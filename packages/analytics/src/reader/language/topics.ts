import type { Account } from '../../account.ts'
import { perAccount } from '../../per-account.ts'
import { nearMiss } from './spelling.ts'
import type { Token } from './tokens.ts'

// Finds the caption words and hashtags in a question. They can be any words at all, so their place in the sentence decides.

const MOST_TAG_WORDS = 4

interface CaptionIndex {
  words: Set<string>
  hashtags: Set<string>
}

const indexOf = perAccount(({ posts }): CaptionIndex => ({
  words: new Set(posts.flatMap(post => post.foldedCaption.match(/[a-z]{3,}/g) ?? [])),
  hashtags: new Set(posts.flatMap(post => post.hashtags)),
}))

export function isInCaptions(phrase: string, account: Account): boolean {
  return account.posts.some(post => post.foldedCaption.includes(phrase))
}

/** Whether the account writes about this. Plain words must occur whole, so that "art" is not found in "starter". */
export function isTopic(phrase: string, account: Account): boolean {
  return /^[a-z]+$/.test(phrase)
    ? indexOf(account).words.has(phrase)
    : /\p{L}/u.test(phrase) && isInCaptions(phrase, account)
}

export function termToken(term: string): Token {
  return { type: 'term', text: term, filter: { mentions: [term.slice(0, 100)] } }
}

/** The account's hashtag that `words` begin with, even if dictation split it up, and how many of them spell it. */
export function hashtagAt(words: string[], account: Account): { tag: string; length: number } | null {
  for (let length = Math.min(MOST_TAG_WORDS, words.length); length > 0; length--) {
    const tag = words.slice(0, length).join('')
    if (indexOf(account).hashtags.has(tag)) return { tag, length }
  }
  return null
}

/** A word that the question says to search for, respelled only if no caption has it and one has nearly it. */
export function searchWord(word: string, account: Account): string {
  return isInCaptions(word, account) ? word : (nearMiss(word, indexOf(account).words) ?? word)
}

/** A topic as captions write it, or undefined if they do not. The singular comes first, since it finds the plural too. */
export function topicOf(phrase: string, account: Account): string | undefined {
  const singular = phrase.replace(/(?<=ch|sh|ss|x|o)es$|(?<!s|^new)s$/, '')
  return (
    [...new Set([singular, phrase, phrase.replaceAll(' ', '-')])].find(form => isTopic(form, account)) ??
    nearMiss(phrase, indexOf(account).words)
  )
}
