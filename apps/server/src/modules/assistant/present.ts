import { countOf, note, pluralOf } from '@iaa/analytics'
import type { Block, EvidenceStep, Result } from '@iaa/contracts'
import { uniqBy } from 'es-toolkit'

import { joinResults } from './computed.ts'
import type { Writing } from './write.ts'

const MOST_CARDS = 3

/** What a reader must know about a model's text: that it is only a sample, lost a sentence, or was cut. */
function notesOn({ answeredBy, isCut, leftOut }: Writing): Block[] {
  const sentences = countOf(leftOut, 'sentence')
  return [
    answeredBy === 'stand-in' && note("Sample text from the demo's stand-in.", 'caution'),
    leftOut > 0 &&
      note(
        `I left out ${sentences} with ${pluralOf(leftOut, 'a figure', 'figures')} that I couldn't tie to your data.`,
      ),
    isCut && note('This reply reached its length limit and was cut.'),
  ].filter(block => block !== false)
}

function authorStep({ figures, corrected }: Writing): EvidenceStep {
  const linked = figures.length > 0 ? ` Code computed its ${countOf(figures.length, 'linked figure')}` : ''
  const mended = corrected > 0 ? `, and put in the true value for ${corrected}` : ''
  return {
    label: 'Written by',
    detail: `A model.${linked && `${linked}${mended}.`} Any other number is the model's own`,
  }
}

/** The cards, the chart and the buttons that the model chose to go with its words. */
export function illustrate({ posts, charts, offers }: Writing): Block[] {
  const cards: Block[] =
    posts.length > 0 ? [{ type: 'posts', posts: posts.slice(0, MOST_CARDS), isNamedInText: true }] : []
  return [
    ...uniqBy(offers.toReversed(), offer => offer.type === 'offer' && offer.label).reverse(),
    ...cards,
    ...charts.slice(0, 1),
  ]
}

/** The model's words, the notes on them, and then whatever was computed to go with them. */
export function writingToResult(
  writing: Writing,
  computed: Pick<Result, 'blocks' | 'evidence'> = { blocks: [], evidence: [] },
): Result {
  const { markdown, figures, steps, answeredBy, isCut } = writing
  const { evidence } = joinResults([computed, { blocks: [], evidence: [...steps, authorStep(writing)] }])
  return {
    blocks: [{ type: 'prose', markdown, figures }, ...notesOn(writing), ...computed.blocks],
    evidence,
    answeredBy,
    ...(isCut && { isCut }),
  }
}
