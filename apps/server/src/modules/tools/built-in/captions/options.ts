import { withinCaptionLimits } from '@iaa/analytics'
import type { Block, BlockOf } from '@iaa/contracts'
import { markdownText, parseMarkdown } from '@iaa/contracts'

import type { Writing } from '../../../assistant/index.ts'

/** Each blockquote as a draft that Instagram would accept, named by the line above it. */
export function captionsIn({ markdown, isCut }: Writing): BlockOf<'draft'>[] {
  const nodes = parseMarkdown(markdown)
  // A reply that hit the cap stops in mid-sentence.
  return (isCut ? nodes.slice(0, -1) : nodes).flatMap((node, index) => {
    if (node.type !== 'quote') return []
    const above = nodes[index - 1]
    const label = above && above.type !== 'quote' ? markdownText([above]).replace(/[:：]$/, '') : 'Caption'
    return { type: 'draft', label, text: withinCaptionLimits(markdownText(node.nodes)) }
  })
}

/** What the model says after its last caption. */
export function closingWords({ markdown, figures, isCut }: Writing): Block[] {
  const lines = markdown.split('\n')
  const closing = lines.slice(lines.findLastIndex(line => line.startsWith('>')) + 1).join('\n')
  return isCut || !closing.trim() ? [] : [{ type: 'prose', markdown: closing.trim(), figures }]
}
