import type { BlockOf, Figure } from '@iaa/contracts'

import type { Metric } from '../query/schema.ts'
import { METRIC_WORDS } from './metric-words.ts'
import { pluralOf } from './words.ts'

export type Sentence = Required<BlockOf<'text'>>
type SentencePart = string | Figure | Sentence | null | undefined | false

const unwrap = (words = ''): string => words.replaceAll(/\n +/g, ' ')

/**
 * A template that builds a text block and keeps each figure that it states: say`You have ${followers} followers.`
 * Where it wraps onto an indented line, that reads as one space.
 */
export function say(words: readonly string[], ...parts: SentencePart[]): Sentence {
  const sentence: Sentence = { type: 'text', text: unwrap(words[0]), figures: [] }
  parts.forEach((part, index) => {
    if (part && typeof part === 'object') {
      sentence.text += 'type' in part ? part.text : part.display
      sentence.figures.push(...('type' in part ? part.figures : [part]))
    } else {
      sentence.text += part || ''
    }
    sentence.text += unwrap(words[index + 1])
  })
  return sentence
}

/** "a, b and c" */
export function sayList(parts: SentencePart[], lastJoiner = ' and '): Sentence {
  return say(
    parts.map((_, index) => (index === 0 ? '' : index === parts.length - 1 ? lastJoiner : ', ')),
    ...parts,
  )
}

/** The sentences that exist, with spaces between. */
export function sayAll(...sentences: SentencePart[]): Sentence {
  const present = sentences.filter(Boolean)
  return say(
    present.map((_, index) => (index === 0 ? '' : ' ')),
    ...present,
  )
}

/** "1 post", "12 posts" */
export function sayCount(count: Figure, noun: string, nouns?: string): Sentence {
  return say`${count} ${pluralOf(count.value, noun, nouns)}`
}

/** "13,279 accounts reached" */
export function sayAmount(amount: Figure, metric: Metric): Sentence {
  return sayCount(amount, METRIC_WORDS[metric].unit, METRIC_WORDS[metric].units)
}
