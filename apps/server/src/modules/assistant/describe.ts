import type { Block, EvidenceStep, Figure, PostCard } from '@iaa/contracts'
import { FIGURE_LINK, FORMAT_NAMES, toPlainText } from '@iaa/contracts'
import { escapeRegExp } from 'es-toolkit'
import { sliceByTokens } from 'tokenx'

import type { FigureCatalog } from './figures/catalog.ts'

const BASIS_STEPS = ['Filter', 'Formula', 'Sample', 'Start', 'End']

export function clip(text: string, tokens: number): string {
  const kept = sliceByTokens(text, 0, tokens)
  // A number that was cut short would read as another number.
  return kept.length < text.length ? `${kept.toWellFormed().replace(/[\d.,]{1,30}$/, '')}…` : text
}

/** Every line is marked, so that a caption or a comment cannot pass itself off as our words. */
export function markAsData(text: string): string {
  return text
    .trim()
    .replaceAll(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll(/\n{3,}/g, '\n\n')
    .replaceAll(/^/gm, '> ')
}

/** Blocks as a model reads them: each figure is written with the id that cites it. */
export function describeBlocks(blocks: Block[], evidence: EvidenceStep[], catalog: FigureCatalog): string {
  const basis = evidence
    .filter(step => BASIS_STEPS.includes(step.label))
    .map(step => `${step.label}: ${step.detail}`)
    .join('\n')
  const cite = ({ isAnswer: _, ...figure }: Figure, shown?: string): string =>
    catalog.cite({ ...(basis && { basis }), ...figure }, shown)

  function withIds(text: string, figures: Figure[] = []): string {
    let [done, rest] = ['', text]
    for (const figure of figures) {
      const at = rest.search(new RegExp(String.raw`(?<!\d[.,]?)${escapeRegExp(figure.display)}(?![.,]?\d)`))
      if (at < 0) continue
      done += rest.slice(0, at) + cite(figure)
      rest = rest.slice(at + figure.display.length)
    }
    return done + rest
  }

  /** A note such as "12 posts" holds a count of its own. */
  function describeNote({ label, note }: Figure): string {
    const [, count, noun] = /^([\d,]+) (\w+)$/.exec(note ?? '') ?? []
    if (!count) return note ? ` (${note})` : ''
    const value = Number(count.replaceAll(',', ''))
    return ` (${cite({ label: `${label}: ${noun}`, measure: 'other', value, display: count })} ${noun})`
  }

  function listed(figures: Figure[], title?: string): string {
    const describe = (figure: Figure): string =>
      `${figure.label} ${cite(title ? { ...figure, label: `${title}: ${figure.label}` } : figure)}`
    return figures.map(figure => describe(figure) + describeNote(figure)).join('; ')
  }

  function describePost({ id, excerpt, mediaType, postedOn, figures }: PostCard): string {
    const name = `“${excerpt}” · ${FORMAT_NAMES[mediaType]} · ${postedOn}`
    return `${catalog.shortIdOf(id) ?? ''} ${name}: ${listed(figures.map(own => ({ ...own, basis: name, postId: id })))}`
  }

  function describeBlock(block: Block): string {
    switch (block.type) {
      case 'text':
        return withIds(block.text, block.figures)
      case 'prose':
        return block.markdown.replaceAll(
          new RegExp(String.raw`\[([^[\]]*)\]\(${FIGURE_LINK}(\d+)\)`, 'g'),
          (_, shown: string, index: string) => (block.figures?.[+index] ? cite(block.figures[+index]!, shown) : shown),
        )
      case 'list':
        return block.items
          .map(({ title, detail, figures }) => `- ${title}. ${withIds(detail ?? '', figures)}`)
          .join('\n')
      case 'figures':
        return listed(block.figures)
      case 'posts':
        return block.posts.map(describePost).join('\n')
      case 'bars':
        return `${block.title} (chart ${catalog.addChart(block)}): ${listed(block.bars, block.title)}`
      case 'line':
      case 'heatmap':
        return `${block.title} (chart ${catalog.addChart(block)}): ${block.summary}`
      case 'noteChange':
        return `Note ${block.change}: ${block.text}`
      case 'offer':
        return `Button: ${block.label}`
      default:
        return toPlainText({ blocks: [block] })
    }
  }

  return blocks.map(describeBlock).filter(Boolean).join('\n')
}
