import { maxBy, sumBy, uniq, uniqBy } from 'es-toolkit'

import type { Account, PostComment } from '../account.ts'
import { mostCommon } from '../voice/caption-text.ts'
import { measureVoice } from '../voice/profile.ts'
import { isContentWord, wordsOf } from '../voice/words.ts'

const MOST_READ = 300
const LONGEST_QUESTION = 140
const FEWEST_ASKS = 3

export interface RecurringQuestion {
  /** The word that its comments have most in common, which stays the same as more arrive. */
  keyword: string
  /** The wording that is closest to the others. */
  example: PostComment
  /** Newest first. */
  comments: PostComment[]
}

interface WordedComment {
  comment: PostComment
  words: string[]
}

/** The comments since an instant that ask something and are short enough to quote, newest first. */
export function questionsSince({ recentComments }: Account, since: number): PostComment[] {
  return recentComments
    .filter(({ text, postedAt }) => postedAt > since && text.length <= LONGEST_QUESTION && /\p{L}.*[?？؟]/u.test(text))
    .slice(0, MOST_READ)
}

/** The share of their subject words that two questions have in common, from 0 to 1. */
function likeness(a: WordedComment, b: WordedComment): number {
  return (2 * sumBy(a.words, word => Number(b.words.includes(word)))) / (a.words.length + b.words.length)
}

// Splitting text into words is the slow part, and a comment lasts until the next sync.
const subjectWords = new WeakMap<PostComment, string[]>()

function toAsked(account: Account, comment: PostComment): WordedComment {
  if (!subjectWords.has(comment)) {
    const language = measureVoice(account)?.language ?? null
    subjectWords.set(comment, uniq(wordsOf(comment.text).filter(word => isContentWord(word, language))))
  }
  return { comment, words: subjectWords.get(comment)! }
}

/** Questions that at least three comments ask in much the same words, the most asked first. */
export function recurringQuestions(account: Account, since: number): RecurringQuestion[] {
  const questions = questionsSince(account, since)
  // Measuring the voice costs more than the rest of a briefing.
  if (questions.length < FEWEST_ASKS) return []
  const asked = questions.map(comment => toAsked(account, comment)).filter(({ words }) => words.length > 0)
  const groups = uniqBy(asked, ({ words }) => words.join())
    .map(seed => asked.filter(other => likeness(seed, other) >= 0.5))
    .sort((a, b) => b.length - a.length)

  const taken = new Set<WordedComment>()
  return groups.flatMap(group => {
    const members = group.filter(member => !taken.has(member))
    if (members.length < FEWEST_ASKS) return []
    for (const member of members) taken.add(member)
    const words = members.flatMap(member => member.words).sort()
    return {
      keyword: mostCommon(words, 1)[0]!,
      example: maxBy(members, member => sumBy(members, other => likeness(member, other)))!.comment,
      comments: members.map(({ comment }) => comment),
    }
  })
}
