import type { MarkedToken, Token, TokenizerExtension } from 'marked'
import { Marked } from 'marked'
import markedCjkFriendly from 'marked-cjk-friendly'

import { BoundedLexer } from './bounded-lexer.ts'

/** A run of text in one style. */
export interface Span {
  text: string
  isBold?: boolean
  isItalic?: boolean
  isStruck?: boolean
  isCode?: boolean
  href?: string
}

export type MarkdownNode =
  | { type: 'paragraph' | 'heading'; spans: Span[] }
  | { type: 'list'; items: { marker: string; nodes: MarkdownNode[] }[] }
  /** The assistant quotes what is ready to use: a caption, a message, an email. */
  | { type: 'quote'; nodes: MarkdownNode[] }
  | { type: 'table'; header: Span[][]; rows: Span[][][] }
  | { type: 'code'; text: string }
  | { type: 'rule' }

/** Claims text before markdown's own rules can read its signs as marks. */
function claim(name: string, pattern: RegExp, toToken: (raw: string) => Token): TokenizerExtension {
  const atStart = new RegExp(`^(?:${pattern.source})`, pattern.flags)
  return {
    name,
    level: 'inline',
    start: source => source.search(pattern),
    tokenizer(source) {
      const raw = atStart.exec(source)?.[0]
      return raw ? toToken(raw) : undefined
    },
  }
}

const never = (): undefined => undefined

// Markdown's own rules find no bold in **「this」**で, since they expect spaces.
const parser = new Marked(markedCjkFriendly(), {
  breaks: true,
  extensions: [
    // Handles and hashtags keep their underscores, and a product its times sign.
    claim('literal', /[@#][\p{L}\p{M}\p{N}_.]+|\d\*(?=[\d\p{Sc}])/u, raw => ({ type: 'text', raw, text: raw })),
    // The only way to break a line in a table's cell.
    claim('lineBreak', /<br ?\/?>/, raw => ({ type: 'br', raw })),
  ],
  tokenizer: {
    // One tilde means "about" or "to". Returning false hands two of them to the usual rule.
    del: source => (source.startsWith('~~') ? false : undefined),
    // These would swallow a draft's "<brand>", its "[Name]: hello" and its lines of dashes.
    html: never,
    tag: never,
    def: never,
    lheading: never,
  },
})

function toSpans(tokens: Token[], style: Omit<Span, 'text'> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap(token => {
    switch (token.type) {
      case 'strong':
        return toSpans(token.tokens, { ...style, isBold: true })
      case 'em':
        return toSpans(token.tokens, { ...style, isItalic: true })
      case 'del':
        return toSpans(token.tokens, { ...style, isStruck: true })
      case 'link':
        return { ...style, href: token.href, text: textOf(toSpans(token.tokens)) }
      case 'codespan':
        return { ...style, isCode: true, text: token.text }
      case 'checkbox':
        return []
      case 'br':
        return { ...style, text: '\n' }
      // An image leaves only its description, so none is ever fetched.
      default:
        return { ...style, text: 'text' in token ? token.text : token.raw }
    }
  })
}

function toNodes(tokens: Token[]): MarkdownNode[] {
  return (tokens as MarkedToken[]).flatMap((token): MarkdownNode | [] => {
    switch (token.type) {
      case 'paragraph':
      case 'text':
        return { type: 'paragraph', spans: toSpans(token.tokens ?? []) }
      case 'heading':
        return { type: 'heading', spans: toSpans(token.tokens) }
      case 'blockquote':
        return { type: 'quote', nodes: toNodes(token.tokens) }
      case 'list':
        return {
          type: 'list',
          items: token.items.map(({ task, checked, tokens }, index) => ({
            marker: task ? (checked ? '☑' : '☐') : token.ordered ? `${Number(token.start) + index}.` : '•',
            nodes: toNodes(tokens),
          })),
        }
      case 'table':
        return {
          type: 'table',
          header: token.header.map(cell => toSpans(cell.tokens)),
          rows: token.rows.map(row => row.map(cell => toSpans(cell.tokens))),
        }
      case 'code':
        return { type: 'code', text: token.text }
      case 'hr':
        return { type: 'rule' }
      default:
        return []
    }
  })
}

function parseUnlessRunaway(markdown: string): MarkdownNode[] | undefined {
  try {
    return toNodes(new BoundedLexer(parser.defaults, markdown.length).lex(markdown))
  } catch (error) {
    if (!(error instanceof RangeError)) throw error
  }
}

/** The one reading of a model's markdown, which the app draws and plain text is made from. Runaway paragraphs stay as typed. */
export function parseMarkdown(markdown: string): MarkdownNode[] {
  return (
    parseUnlessRunaway(markdown) ??
    markdown.split(/\n{2,}/).flatMap(text => parseUnlessRunaway(text) ?? { type: 'paragraph', spans: [{ text }] })
  )
}

export function textOf(spans: Span[]): string {
  return spans.map(span => span.text).join('')
}
