import { foldText } from '@iaa/analytics'
import type { Block, Figure, Measure, PostCard } from '@iaa/contracts'
import { figuresOf, FORMAT_NAMES, toPlainText } from '@iaa/contracts'

import type { Mention } from './claims.ts'
import { blankOut, readMentions } from './claims.ts'

/** A number that a model may state. Without a measure it may stand for anything. */
export interface Fact {
  value: number
  measure: Measure | undefined
  /** The words that say what it is a figure of. */
  about: string
  postId?: string
  figure?: Figure
  /** The user said it, so it passes whichever post it is attached to. */
  isGiven?: boolean
}

export interface PostMention {
  id: string
  start: number
}

const QUOTATION = /["“「«]([^"”」»\n]+)["”」»]/g
const UNIT_MEASURES: Record<NonNullable<Mention['unit']>, Measure> = { percent: 'percent', ratio: 'ratio', currency: 'price' }
const SHORTEST_POST_NAME = 4

function comparable(text: string): string {
  return foldText(text).replaceAll(/[^\p{L}\p{N}]+/gu, ' ').trim()
}

function factsInText(text: string): Fact[] {
  return text.split('\n').flatMap(readMentions).flatMap(({ readings, unit, measure, isLabelled, before, after }) =>
    readings.map(({ value }) => ({ value, measure: unit ? UNIT_MEASURES[unit] : isLabelled ? measure : undefined, about: `${before} ${after}` })))
}

/** Everything that a reply may state: what code computed, and what the user said. It grows as the model looks things up. */
export class Facts {
  readonly all: Fact[] = []
  readonly posts = new Map<string, PostCard>()
  readonly #quotable: string[] = []

  /** The user's own words. */
  addGiven(text: string): void {
    this.all.push(...factsInText(text).map(fact => ({ ...fact, isGiven: true })))
  }

  /** Captions and bios. They can be quoted, but a number in one is no evidence. */
  addQuotable(text: string): void {
    this.#quotable.push(comparable(text))
  }

  addBlocks(blocks: Block[]): void {
    for (const post of blocks.flatMap(block => block.type === 'posts' ? block.posts : [])) {
      this.posts.set(post.id, post)
      this.addQuotable(post.excerpt)
    }
    for (const block of blocks) {
      const figures = figuresOf(block)
      const text = toPlainText({ blocks: [block] })
      const isComputed = block.type !== 'prose' && block.type !== 'draft'
      if (block.type === 'draft')
        this.addQuotable(text)
      const stated = isComputed && block.type !== 'posts' ? factsInText(text.replaceAll(/“.*”/g, blankOut)) : []
      const isListed = ({ value }: Fact): boolean => figures.some(figure => Math.abs(Math.abs(figure.value) - value) <= (Number.isInteger(value) ? 0.5 : 0.05))
      this.all.push(...figures.map(figure => this.#toFact(figure, block)), ...stated.filter(fact => !isListed(fact)))
    }
  }

  /** Blanks out what the text quotes from captions, whose numbers and full stops are not the model's. */
  hideQuotations(text: string): string {
    return text.replaceAll(QUOTATION, (quotation, inner: string) => {
      const words = comparable(inner)
      return /\p{L}/u.test(words) && this.#quotable.some(source => source.includes(words)) ? blankOut(quotation) : quotation
    })
  }

  /** The posts that a text names by caption or date, in order. */
  postsNamedIn(text: string): PostMention[] {
    const posts = [...this.posts.values()]
    const byCaption = [...text.matchAll(QUOTATION)].flatMap(({ 1: inner, index }) => {
      const words = comparable(inner!)
      const isSame = (excerpt: string): boolean => Math.min(excerpt.length, words.length) >= SHORTEST_POST_NAME && (excerpt.includes(words) || words.startsWith(excerpt))
      return posts.filter(post => isSame(comparable(post.excerpt))).map(({ id }) => ({ id, start: index }))
    })
    const byDate = posts.map(({ id, postedOn }) => ({ id, start: text.search(new RegExp(`\\b${postedOn.slice(0, 3)}[a-z]*\\.? ${/\d+/.exec(postedOn)}(?!\\d)`)) }))
    return (byCaption.length > 0 ? byCaption : byDate.filter(({ start }) => start >= 0)).sort((a, b) => a.start - b.start)
  }

  #toFact(figure: Figure, block: Block): Fact {
    const { value, measure, label, note = '', postId } = figure
    const post = this.posts.get(postId ?? '')
    return { value: Math.abs(value), measure, figure, postId, about: post ? FORMAT_NAMES[post.mediaType] : `${label} ${note} ${'title' in block ? block.title : ''}` }
  }
}
