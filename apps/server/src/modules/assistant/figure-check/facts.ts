import { foldText } from '@iaa/analytics'
import type { Block, Figure, Measure, PostCard } from '@iaa/contracts'
import { figuresOf, FORMAT_NAMES, toPlainText } from '@iaa/contracts'
import { uniq } from 'es-toolkit'

import type { Direction, Mention } from './claims.ts'
import { blankOut, readMentions } from './claims.ts'
import { POST_TITLE } from './vocabulary.ts'

/** A number that a model may state. Without a measure it may stand for anything. */
export interface Fact {
  value: number
  measure: Measure | undefined
  /** The words that say what it is a figure of. */
  about: string
  /** Whether our own text gives it as a rise or a fall. */
  direction?: Direction
  postId?: string
  figure?: Figure
  /** The user said it, so it passes whichever post it is attached to. */
  isGiven?: boolean
}

export interface PostMention {
  id: string
  start: number
}

const QUOTATION = /["“„「«]([^"“”」»\n]+)["“”」»]/g
const UNIT_MEASURES: Record<NonNullable<Mention['unit']>, Measure> = {
  percent: 'percent',
  ratio: 'ratio',
  currency: 'price',
}
const CHANGE_MEASURES: Measure[] = ['followerChange', 'percent']
const SHORTEST_POST_NAME = 4

function comparable(text: string): string {
  return foldText(text)
    .replaceAll(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
}

function isValueOf(figure: Figure, { value }: Fact): boolean {
  return Math.abs(Math.abs(figure.value) - value) <= (Number.isInteger(value) ? 0.5 : 0.05)
}

/** Our own text is written one way, but a user's "3.140" can be read in two. */
function factsInText(text: string, isGiven = false): Fact[] {
  return text
    .split('\n')
    .flatMap(readMentions)
    .flatMap(({ readings, unit, measure, isLabelled, direction, before, after }) =>
      readings
        .slice(0, isGiven ? undefined : 1)
        .map(({ value }) => ({
          value,
          isGiven,
          direction,
          measure: unit ? UNIT_MEASURES[unit] : isLabelled ? measure : undefined,
          about: `${before} ${after}`,
        })),
    )
}

/** Everything that a reply may state: what code computed, and what the user said. It grows as the model looks things up. */
export class Facts {
  readonly all: Fact[] = []
  readonly posts = new Map<string, PostCard>()
  readonly #titles: { title: string; id: string }[] = []
  readonly #quotable: string[] = []

  /** The user's own words. */
  addGiven(text: string): void {
    this.all.push(...factsInText(text, true))
  }

  /** Captions and bios. They can be quoted, but a number in one is no evidence. */
  addQuotable(text: string): void {
    this.#quotable.push(comparable(text))
  }

  addBlocks(blocks: Block[]): void {
    for (const post of blocks.flatMap(block => (block.type === 'posts' ? block.posts : []))) {
      this.posts.set(post.id, post)
      this.addQuotable(post.excerpt)
    }
    for (const block of blocks) {
      const figures = figuresOf(block)
      const text = toPlainText({ blocks: [block] })
      const isComputed = block.type !== 'prose' && block.type !== 'draft'
      const ids = uniq(figures.flatMap(figure => figure.postId ?? []))
      if (block.type === 'text')
        this.#titles.push(
          ...(text.match(POST_TITLE) ?? []).flatMap(title => ids.map(id => ({ title: comparable(title), id }))),
        )
      if (block.type === 'draft') this.addQuotable(text)
      const stated = isComputed && block.type !== 'posts' ? factsInText(text.replaceAll(/“.*”/g, blankOut)) : []
      const directionOf = (figure: Figure): Direction | undefined =>
        CHANGE_MEASURES.includes(figure.measure)
          ? stated.find(fact => fact.direction && isValueOf(figure, fact))?.direction
          : undefined
      this.all.push(
        ...figures.map(figure => ({ ...this.#toFact(figure, block), direction: directionOf(figure) })),
        ...stated.filter(fact => !figures.some(figure => isValueOf(figure, fact))),
      )
    }
  }

  /** Blanks out what the text quotes from captions, whose numbers and full stops are not the model's. */
  hideQuotations(text: string): string {
    return text.replaceAll(QUOTATION, (quotation, inner: string) => {
      const words = comparable(inner)
      return /\p{L}/u.test(words) && this.#quotable.some(source => source.includes(words))
        ? blankOut(quotation)
        : quotation
    })
  }

  /** The posts that a text names by caption, else by a title such as "most liked reel", else by date. In order. */
  postsNamedIn(text: string): PostMention[] {
    const posts = [...this.posts.values()]
    const byCaption = [...text.matchAll(QUOTATION)].flatMap(({ 1: inner, index }) => {
      const words = comparable(inner!)
      const isSame = (excerpt: string): boolean =>
        Math.min(excerpt.length, words.length) >= SHORTEST_POST_NAME &&
        (excerpt.includes(words) || words.startsWith(excerpt))
      return posts.filter(post => isSame(comparable(post.excerpt))).map(({ id }) => ({ id, start: index }))
    })
    const byTitle = [...text.matchAll(POST_TITLE)].flatMap(({ 0: named, index }) =>
      uniq(
        this.#titles.filter(({ title, id }) => title === comparable(named) && this.posts.has(id)).map(({ id }) => id),
      ).map(id => ({ id, start: index })),
    )
    const byDate = posts.map(({ id, postedOn }) => ({
      id,
      start: text.search(new RegExp(`\\b${postedOn.slice(0, 3)}[a-z]*\\.? ${/\d+/.exec(postedOn)}(?!\\d)`)),
    }))
    const named = [byCaption, byTitle, byDate.filter(({ start }) => start >= 0)].find(found => found.length > 0) ?? []
    return named.sort((a, b) => a.start - b.start)
  }

  #toFact(figure: Figure, block: Block): Fact {
    const { value, measure, label, note = '', postId } = figure
    const post = this.posts.get(postId ?? '')
    return {
      value: Math.abs(value),
      measure,
      figure,
      postId,
      about: post ? FORMAT_NAMES[post.mediaType] : `${label} ${note} ${'title' in block ? block.title : ''}`,
    }
  }
}
