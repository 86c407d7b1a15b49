import type { Voice } from '@iaa/analytics'
import { detectLanguage } from '@iaa/analytics'
import { range, upperFirst } from 'es-toolkit'

import type { CaptionTone } from './tones.ts'

const ENGLISH_ENDINGS = ['What do you think?', 'Save this for later.', "Send this to someone who'd like it."]
// The app's own language, since these are instructions to the creator.
const BLANKS = [
  '[The detail that stood out most]',
  '[How it started, and how it turned out]',
  '[A question for your followers]',
]

/** Drafts put together without a model, each run of three as different as can be. Outside English only the creator's own words are used. */
export function simpleDrafts(topic: string, tone: CaptionTone, voice: Voice | null): string[] {
  // It may land in mid-sentence, where only a name keeps its capital.
  const subject = topic
    .replace(/[.。\s]+$/, '')
    .replace(/^(?:An?|The|My|Our|This|How|Why|What) (?=\p{Ll})/u, word => word.toLowerCase())
  const isEnglish = ((detectLanguage(subject) ?? voice?.language)?.code ?? 'en') === 'en'
  const ownOpening = voice?.opener ? `${voice.opener}\n%` : '%'
  const { openings, lines } = isEnglish ? tone : { openings: [ownOpening, '%', ownOpening], lines: BLANKS }
  const endings = [...(voice?.signOffs ?? []), ...(isEnglish ? ENGLISH_ENDINGS : [])]
  const emoji = voice && voice.emojiCount > 0 ? voice.favouriteEmoji : []
  return range(9).map(index => {
    const round = Math.floor(index / 3)
    const opening = upperFirst(openings[index % 3]!.replace('%', () => subject))
    const parts = [
      [opening, emoji[index % emoji.length]].filter(Boolean).join(' '),
      lines[(index + round) % 3],
      endings[(index + round * 2) % Math.min(3, endings.length)],
    ]
    return parts.filter(Boolean).join(voice?.paragraphs === 1 ? '\n' : '\n\n')
  })
}
