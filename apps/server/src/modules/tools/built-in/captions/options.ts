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

/** What the model says before its first caption's label, and after its last caption. */
export function wordsAround({ markdown, figures, isCut }: Writing): Record<'opening' | 'closing', Block[]> {
  const lines = markdown.split('\n')
  const isQuoted = (line: string): boolean => line.startsWith('>')
  const labelAt = lines.slice(0, lines.findIndex(isQuoted)).findLastIndex(line => line.trim())
  const toProse = (part: string[]): Block[] => {
    const words = part.join('\n').trim()
    return words ? [{ type: 'prose', markdown: words, figures }] : []
  }
  return {
    opening: toProse(lines.slice(0, Math.max(labelAt, 0))),
    closing: isCut ? [] : toProse(lines.slice(lines.findLastIndex(isQuoted) + 1)),
  }
}
