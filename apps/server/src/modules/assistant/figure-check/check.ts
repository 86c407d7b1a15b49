import type { Figure } from '@iaa/contracts'

import type { Mention } from './claims.ts'
import { readMentions } from './claims.ts'
import type { Facts, PostMention } from './facts.ts'
import { findNumerals, mayBecomeNumeral } from './numerals.ts'
import type { Subject, Verdict } from './verdict.ts'
import { judge } from './verdict.ts'

export const WITHHELD = '[unverified]'

export type Tally = Record<Verdict['kind'], number>

// A full stop ends a sentence only once the next character shows that it is no decimal point.
const SENTENCE_END = /(?<!\b(?:vs|approx|[ap]\.m|Jan|Feb|Aug|Sept?|Oct|Nov|Dec))[.!?](?=\s)|[。！？\n]/g
const OPEN_QUOTATION = /(?:[“„「«]|(?<![\p{L}\p{N}.,!?])")[^"“”」»\n]*$/u
const REFERS_BACK =
  /^\W*(?:it|its|that (?:one|post|reel)|this (?:one|post|reel)|likes|comments|saves|shares|views|reach)\b/i

/**
 * Checks a model's figures as its text streams. Text flows straight through up to a number, which waits for the
 * end of its sentence, since the words after it say what it measures.
 */
export class FigureCheck {
  readonly tally: Tally = { confirmed: 0, corrected: 0, withheld: 0 }
  /** The computed figures that the text has stated, and the posts that it has spoken of, in order. */
  readonly figures: Figure[] = []
  readonly postIds = new Set<string>()
  readonly #facts: Facts
  /** The unfinished sentence, and how much of it has been let out. */
  #sentence = ''
  #released = 0
  #lastPostIds: string[] = []

  constructor(facts: Facts) {
    this.#facts = facts
  }

  /** Takes more of the model's text, and returns what may be shown now. */
  push(text: string): string {
    this.#sentence += text
    let shown = ''
    for (let length = this.#sentenceLength(); length > 0; length = this.#sentenceLength())
      shown += this.#finishSentence(length)
    const from = this.#released
    this.#released = Math.max(from, this.#firstDoubt())
    return shown + this.#sentence.slice(from, this.#released)
  }

  /** Checks and returns what is still held. */
  end(): string {
    return this.#finishSentence(this.#sentence.length)
  }

  #sentenceLength(): number {
    const text = this.#facts.hideQuotations(this.#sentence)
    const end = [...text.matchAll(SENTENCE_END)].find(
      ({ 0: mark, index }) => mark === '\n' || !OPEN_QUOTATION.test(text.slice(0, index)),
    )
    return end ? end.index + 1 : 0
  }

  #firstDoubt(): number {
    const tail = /[+−-]?(?:[\p{Sc}\uD800-\uDBFF]|([a-z]+))?$/iu.exec(this.#sentence)!
    const isOpen = tail[1] === undefined || mayBecomeNumeral(tail[1])
    const multiple = /\b(?:twice|double|triple) \w*$/i.exec(this.#sentence)
    return Math.min(
      findNumerals(this.#sentence)[0]?.start ?? Infinity,
      multiple?.index ?? Infinity,
      isOpen ? tail.index : this.#sentence.length,
    )
  }

  #subjectOf({ start }: Mention, named: PostMention[]): Subject {
    if (named.length === 0) return { postIds: this.#lastPostIds, isCertain: false }
    // In "500 likes on A and 300 on B" the figures come first, so which post is whose is left open.
    const nearest = named.findLast(post => post.start < start)
    const isOpen = !nearest || findNumerals(this.#sentence.slice(0, named[0]!.start)).length > 0
    return {
      postIds: named.filter(post => isOpen || post.start === nearest.start).map(post => post.id),
      isCertain: named.length === 1,
    }
  }

  #finishSentence(length: number): string {
    const sentence = this.#sentence.slice(0, length)
    const named = this.#facts.postsNamedIn(sentence)
    named.forEach(({ id }) => this.postIds.add(id))
    if (sentence.trim() && !REFERS_BACK.test(sentence)) this.#lastPostIds = []

    let [shown, from] = ['', this.#released]
    for (const mention of readMentions(this.#facts.hideQuotations(sentence)).filter(({ isClaim }) => isClaim)) {
      const verdict = judge(mention, this.#subjectOf(mention, named), this.#facts.all)
      this.tally[verdict.kind]++
      if (verdict.figure) this.figures.push(verdict.figure)
      if (verdict.figure?.postId) this.postIds.add(verdict.figure.postId)
      if (verdict.kind !== 'confirmed') {
        shown +=
          sentence.slice(from, mention.start) + (verdict.kind === 'corrected' ? verdict.figure.display : WITHHELD)
        from = mention.end
      }
    }
    if (named.length > 0) this.#lastPostIds = named.map(post => post.id)
    this.#sentence = this.#sentence.slice(length)
    this.#released = Math.max(this.#released - length, 0)
    return shown + sentence.slice(from)
  }
}
