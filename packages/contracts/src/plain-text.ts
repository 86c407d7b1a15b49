import type { MarkdownNode, Span } from './markdown.ts'
import { parseMarkdown, textOf } from './markdown.ts'
import type { Block, Figure, MediaType, PostCard } from './result.ts'

export const FORMAT_NAMES: Record<MediaType, string> = {
  image: 'Photo',
  video: 'Video',
  carousel: 'Carousel',
  reel: 'Reel',
}

function figureLine({ label, display, note }: Figure): string {
  return `${label}: ${display}${note ? ` (${note})` : ''}`
}

/** A post's figures on one line, such as "1,500 likes · 36 comments". */
export function postFiguresLine(post: PostCard): string {
  return post.figures.map(({ display, label }) => `${display} ${label.toLowerCase()}`).join(' · ')
}

function postLines(post: PostCard): string {
  const facts = [FORMAT_NAMES[post.mediaType], post.postedOn, postFiguresLine(post)].filter(Boolean).join(' · ')
  return `“${post.excerpt}” · ${facts}\n${post.permalink}`
}

/** Shows where a draft begins and ends, which the app shows with a panel. */
const DRAFT_EDGE = '────────'

function rowLine(cells: Span[][]): string {
  return cells.map(cell => textOf(cell) || '–').join(' | ')
}

function nodeText(node: MarkdownNode): string {
  switch (node.type) {
    case 'paragraph':
    case 'heading':
      return textOf(node.spans)
    case 'list':
      return node.items
        .map(
          ({ marker, nodes }) =>
            `${marker} ${nodes
              .map(nodeText)
              .join('\n')
              .replace(/\n(?!\n)/g, '\n   ')}`,
        )
        .join('\n')
    case 'quote':
      return [DRAFT_EDGE, markdownText(node.nodes), DRAFT_EDGE].join('\n')
    case 'table':
      return [node.header, ...node.rows].map(rowLine).join('\n')
    case 'code':
      return node.text
    case 'rule':
      return ''
  }
}

/** Parsed markdown as the words that it shows, with no marks and no addresses behind them. */
export function markdownText(nodes: MarkdownNode[]): string {
  const [first] = nodes
  if (nodes.length === 1 && first?.type === 'quote') return markdownText(first.nodes)
  return nodes.map(nodeText).filter(Boolean).join('\n\n')
}

function blockText(block: Block): string {
  switch (block.type) {
    case 'text':
    case 'heading':
    case 'note':
      return block.text
    case 'prose':
      return markdownText(parseMarkdown(block.markdown))
    case 'list':
      return block.items
        .map(
          ({ title, detail }, index) =>
            `${block.isRanked ? `${index + 1}.` : '•'} ${title}${detail ? `\n   ${detail}` : ''}`,
        )
        .join('\n')
    case 'figures':
      return block.figures.map(figureLine).join('\n')
    case 'posts':
      return block.isNamedInText ? '' : block.posts.map(postLines).join('\n')
    case 'bars':
      return [block.title, ...block.bars.map(figureLine)].join('\n')
    case 'line':
    case 'heatmap':
      return `${block.title}: ${block.summary}`
    case 'draft':
      return [`${block.label}:`, DRAFT_EDGE, block.subject && `Subject: ${block.subject}`, block.text, DRAFT_EDGE]
        .filter(Boolean)
        .join('\n')
    case 'noteChange':
    case 'offer':
    case 'mediaKit':
      return ''
  }
}

/** The one text form of a result, for Copy, push, export and prompts. */
export function toPlainText({ blocks }: { blocks: Block[] }): string {
  return blocks.map(blockText).filter(Boolean).join('\n\n')
}
