import { countOf, note } from '@iaa/analytics'
import type { Block, EvidenceStep, Figure, Result } from '@iaa/contracts'

import { joinResults } from './evidence.ts'
import { WITHHELD } from './figure-check/check.ts'
import type { Writing } from './write.ts'

export const WITHHELD_NOTE: Block = note(
  `${WITHHELD} marks a figure that I couldn't match to your data, so I left it out.`,
  'caution',
)

/** What a reader must know about a model's text: that it is only a sample, was cut, or had figures changed. */
function notesOn({ answeredBy, isCut, tally: { corrected, withheld } }: Writing): Block[] {
  return [
    answeredBy === 'stand-in' && note("Sample text from the demo's stand-in.", 'caution'),
    corrected > 0 &&
      note(
        `${countOf(corrected, 'figure')} in this text didn't match your data, so I put in the right one${corrected > 1 ? 's' : ''}.`,
      ),
    withheld > 0 && WITHHELD_NOTE,
    isCut && note('This reply reached its length limit and was cut.'),
  ].filter(block => block !== false)
}

function checkStep({ tally: { confirmed, corrected, withheld } }: Writing): EvidenceStep {
  const outcome =
    confirmed + corrected + withheld === 0
      ? 'It states no figure about your account'
      : `Its figures were checked against your data: ${confirmed} confirmed, ${corrected} corrected, ${withheld} left out`
  return { label: 'Figure check', detail: `A model wrote the text. ${outcome}` }
}

/** More evidence is fetched than a reply needs, so only what the text went on to use is shown: its posts, and a chart that it took a figure from. */
export function illustrate({ posts, figures, lookedUp }: Writing): Block[] {
  const isUsed = (bar: Figure): boolean =>
    figures.some(({ measure, value }) => measure === bar.measure && value === bar.value)
  const chart = lookedUp.find(block => block.type === 'bars' && block.bars.some(isUsed))
  return [...(posts.length > 0 ? [{ type: 'posts' as const, posts }] : []), ...(chart ? [chart] : [])]
}

/** The model's words, the notes on them, and then whatever was computed to go with them. */
export function writingToResult(
  writing: Writing,
  computed: Pick<Result, 'blocks' | 'evidence'> = { blocks: [], evidence: [] },
): Result {
  const { text, figures, steps, answeredBy, isCut } = writing
  const { evidence } = joinResults([computed, { blocks: [], evidence: [...steps, checkStep(writing)] }])
  return {
    blocks: [{ type: 'prose', markdown: text, figures }, ...notesOn(writing), ...computed.blocks],
    evidence,
    answeredBy,
    ...(isCut && { isCut }),
  }
}
