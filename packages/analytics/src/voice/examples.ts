import { sum, uniq } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import { measureVoice } from './profile.ts'
import { isContentWord, wordsOf } from './words.ts'

function postsMentioning(word: string, pool: Post[]): Post[] {
  if (!/^\p{Script=Latin}+$/u.test(word)) return pool.filter(post => post.foldedCaption.includes(word))
  // In a script with spaces a match must begin a word, or "art" would find "start". A plural finds its singular.
  const stem = word.replace(/(?<=...)s$/, '')
  const wholeWord = new RegExp(`(?<!\\p{L})${stem}(?:e?s)?(?!\\p{L})`, 'u')
  return pool.filter(({ foldedCaption }) => foldedCaption.includes(stem) && wholeWord.test(foldedCaption))
}

/** Captioned posts that share words with a subject, closest first and then by engagement. Rare words count for more. */
export function postsAbout(account: Account, subject: string, pool: Post[] = account.posts): Post[] {
  const language = measureVoice(account)?.language ?? null
  const matches = uniq(wordsOf(subject))
    .filter(word => isContentWord(word, language))
    .slice(0, 20)
    .map(word => new Set(postsMentioning(word, pool)))
  return uniq(matches.flatMap(posts => [...posts]))
    .map(post => ({
      post,
      closeness: sum(matches.map(posts => (posts.has(post) ? Math.log(1 + pool.length / posts.size) : 0))),
    }))
    .sort((a, b) => b.closeness - a.closeness || (b.post.engagement ?? -1) - (a.post.engagement ?? -1))
    .map(({ post }) => post)
}

/** Recent captions to learn from, since a voice changes: those on the subject first, then those that did best. */
export function exampleCaptions(account: Account, subject: string, count: number): Post[] {
  const best = (measureVoice(account)?.sample ?? []).toSorted((a, b) => (b.engagement ?? -1) - (a.engagement ?? -1))
  return uniq([...postsAbout(account, subject, best), ...best]).slice(0, count)
}
