import type { Voice } from '@iaa/analytics'
import { countOf, listOf } from '@iaa/analytics'
import { compact } from 'es-toolkit'

const LETTER_CASES = { lower: 'all lowercase', sentence: 'sentence case', upper: 'all capitals' }

/** The measured voice in words, for the creator to check. */
export function describeVoice(voice: Voice): { title: string; detail: string }[] {
  const {
    language,
    length,
    paragraphs,
    letterCase,
    emojiCount,
    favouriteEmoji,
    opener,
    signOffs,
    hashtagCount,
    usualHashtags,
    nicheWords,
  } = voice
  const style = compact([
    language?.name,
    letterCase && LETTER_CASES[letterCase],
    `about ${countOf(length, 'character')} in ${countOf(paragraphs, 'paragraph')}`,
  ])
  const habit = (count: number, favourites: string[]): string =>
    `${count === 0 ? 'Usually none' : `About ${count} a caption`}${count > 0 && favourites.length > 0 ? `, often ${favourites.join(' ')}` : ''}`
  return compact([
    { title: 'Style', detail: style.join(', ').replace(/^./, first => first.toUpperCase()) },
    { title: 'Emoji', detail: habit(emojiCount, favouriteEmoji) },
    opener && { title: 'Opening', detail: `“${opener}”` },
    signOffs.length > 0 && {
      title: 'Sign-offs',
      detail: listOf(
        signOffs.map(line => `“${line}”`),
        'or',
      ),
    },
    {
      title: 'Hashtags',
      detail: habit(
        hashtagCount,
        usualHashtags.slice(0, 5).map(tag => `#${tag}`),
      ),
    },
    nicheWords.length > 0 && { title: 'Subjects', detail: nicheWords.join(', ') },
  ])
}
