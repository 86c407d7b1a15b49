import type { Post } from '@iaa/analytics'
import type { Block, Figure } from '@iaa/contracts'
import { FIGURE_LINK } from '@iaa/contracts'
import { estimateTokenCount, sliceByTokens } from 'tokenx'

import type { FigureCatalog } from './catalog.ts'
import type { Link } from './links.ts'
import { resolveLink } from './links.ts'
import { hasUntiedClaim } from './untied.ts'

const TARGET = String.raw`(?:[^()\n]|\((?:[^()\n]|\([^()\n]*\))*\))*`
const LINK = new RegExp(String.raw`^\[([^[\]\n]*)\]\((${TARGET})\)`)
const UNFINISHED_LINK = /^\[[^[\]\n]*(?:\](?:\([^\n]*)?)?$/
const LONGEST_LINK = 400
/** Up to a link, or through the end of a sentence or line. A list's "1." ends nothing. */
const WORDS = /\[?[^[\n。！？.!?]*[\n。！？.!?]?/y
const LONGEST_SENTENCE = 1000
/** Stands in for a tied number, so that the numbers around it are not read as its neighbours. */
const TIED = ' … '

interface LinkedSentence {
  markdown: string
  /** Its words without the numbers that are tied or marked. */
  untied: string
  links: Link[]
  isClaim: boolean
}

export interface LinkedReply {
  markdown: string
  /** What `markdown`'s links index. */
  figures: Figure[]
  /** The posts that it names, in order. */
  posts: Post[]
  charts: Block[]
  followUps: string[]
  corrected: number
  /** The sentences that `markdown` leaves out, since they state counts that are tied to nothing. */
  untiedClaims: string[]
}

function blankSentence(): LinkedSentence {
  return { markdown: '', untied: '', links: [], isClaim: false }
}

/**
 * Turns a model's text, piece by piece, into markdown whose figures are linked and true. Text flows straight through,
 * except that an untied number waits for the end of its sentence. Nothing flows after an untied claim.
 */
export class LinkedText {
  /** Of what the creator reads. */
  tokens = 0
  isCut = false
  readonly #catalog: FigureCatalog
  readonly #given: Set<number>
  readonly #mostTokens: number
  readonly #sentences: LinkedSentence[] = []
  readonly figures: Figure[] = []
  #sentence = blankSentence()
  #unread = ''
  #held = ''
  #ready = ''
  #isHolding = false
  #isHalted = false
  #line = ''
  #tableHeading = ''
  #unmeasured = ''

  constructor(catalog: FigureCatalog, given: Set<number>, mostTokens: number) {
    this.#catalog = catalog
    this.#given = given
    this.#mostTokens = mostTokens
  }

  /** Returns the markdown that may now be shown. */
  push(piece: string, isLast = false): string {
    const text = this.#unread + piece.replaceAll('\0', '')
    // Half of a surrogate pair waits for its other half.
    const end = text.length - Number(!isLast && /[\uD800-\uDBFF]$/.test(text))
    const whole = text.slice(0, end).toWellFormed()
    let at = 0
    while (at < end && !this.isCut) {
      const ahead = whole[at] === '[' ? whole.slice(at, at + LONGEST_LINK) : ''
      const link = LINK.exec(ahead)
      if (!link && !isLast && ahead.length < LONGEST_LINK && UNFINISHED_LINK.test(ahead)) break
      WORDS.lastIndex = at
      const [source] = link ?? WORDS.exec(whole)!
      if (link) this.#addLink(resolveLink(link[1]!, link[2]!.trim(), this.#catalog))
      else this.#addWords(source)
      at += source.length
    }
    this.#unread = this.isCut ? '' : text.slice(at)
    if (isLast) this.#endSentence()
    const ready = this.#ready
    this.#ready = ''
    return ready
  }

  /** The whole reply, once the last piece has been pushed. */
  finish(): LinkedReply {
    const kept = this.#sentences.filter(sentence => !sentence.isClaim)
    const links = kept.flatMap(sentence => sentence.links)
    const figures: Figure[] = []
    const markdown = this.#sentences
      // A sentence that is left out still ends its line, unless it was the whole line.
      .map(({ markdown, isClaim }, index) => {
        const startsLine = this.#sentences[index - 1]?.markdown.endsWith('\n') ?? true
        return isClaim ? (markdown.endsWith('\n') && !startsLine ? '\n' : '') : markdown
      })
      .join('')
      .replaceAll(
        new RegExp(String.raw`\]\(${FIGURE_LINK}(\d+)\)`, 'g'),
        (_, index: string) => `](${FIGURE_LINK}${figures.push(this.figures[Number(index)]!) - 1})`,
      )
    return {
      markdown: markdown.trim(),
      figures,
      posts: [...new Set(links.flatMap(link => (link.kind === 'post' ? link.post : [])))],
      charts: [...new Set(links.flatMap(link => (link.kind === 'chart' ? link.chart : [])))],
      followUps: links.flatMap(link => (link.kind === 'followUp' ? link.text : [])),
      corrected: links.filter(link => link.kind === 'figure' && link.isCorrected).length,
      untiedClaims: this.#sentences.flatMap(({ isClaim, untied }) => (isClaim ? untied.trim() : [])),
    }
  }

  #addLink(link: Link): void {
    if (link.kind === 'figure') {
      this.#append(`[${link.text}](${FIGURE_LINK}${this.figures.push(link.figure) - 1})`, TIED)
      this.#measure(link.text)
    } else if (link.kind !== 'chart' && link.kind !== 'followUp') {
      const isQuoted = link.kind === 'post' && link.post.caption?.includes(link.text)
      this.#sentence.isClaim ||= link.kind === 'broken'
      this.#addWords(link.text, link.kind === 'suggestion' || isQuoted ? TIED : undefined)
      if (link.kind === 'broken')
        this.#sentence.untied += ' (its id or formula is unknown or gives another value, or its link holds two numbers)'
    }
    this.#sentence.links.push(link)
  }

  #addWords(source: string, untied?: string): void {
    const { markdown } = this.#sentence
    const isListNumber = /^\W*\d+\.$/.test(markdown.slice(0, 12))
    if (
      (/[.!?]$/.test(markdown.slice(-1)) && source.startsWith(' ') && !isListNumber) ||
      markdown.length > LONGEST_SENTENCE
    )
      if (!this.#line.startsWith('|') || markdown.length > LONGEST_SENTENCE) this.#endSentence()
    const isOpening = this.#sentences.length === 0 && !this.#sentence.markdown
    // Only code may write a figure's link.
    const words = this.#measure(isOpening ? source.trimStart() : source).replaceAll(FIGURE_LINK, 'figure\u200B:')
    this.#append(words, untied ?? words)
    if (words.endsWith('\n') || (/[。！？]$/.test(words) && !this.#line.startsWith('|'))) this.#endSentence()
    if (words.endsWith('\n')) {
      this.#tableHeading = this.#line.startsWith('|') ? this.#tableHeading || this.#line : ''
      this.#line = ''
    }
  }

  /** Counts words against the cap, and returns those that fit. A word that arrives in pieces is counted once. */
  #measure(words: string): string {
    const counted = estimateTokenCount(this.#unmeasured)
    const room = this.#mostTokens - this.tokens
    const added = estimateTokenCount(this.#unmeasured + words) - counted
    this.#unmeasured = /\S*$/.exec((this.#unmeasured + words).slice(-40))![0]
    this.isCut = added > room
    this.tokens += Math.min(added, room)
    // A number that was cut short would read as another number.
    return this.isCut
      ? sliceByTokens(words, 0, room)
          .toWellFormed()
          .replace(/[\d.,]{1,30}$/, '')
      : words
  }

  #append(markdown: string, untied: string): void {
    this.#sentence.markdown += markdown
    this.#sentence.untied += untied
    if (this.#line.length < LONGEST_SENTENCE) this.#line += this.#line ? markdown : markdown.trimStart()
    const safe = this.#isHolding ? 0 : untied === TIED ? -1 : markdown.search(/\p{Nd}/u)
    this.#isHolding = safe >= 0
    this.#release(safe < 0 ? markdown : markdown.slice(0, safe))
    if (safe >= 0) this.#held += markdown.slice(safe)
  }

  #release(markdown: string): void {
    if (!this.#isHalted) this.#ready += markdown
  }

  #endSentence(): void {
    const sentence = this.#sentence
    const heading = this.#line.startsWith('|') ? this.#tableHeading : ''
    sentence.isClaim ||= this.#isHolding && hasUntiedClaim(sentence.untied, heading, this.#given)
    this.#isHalted ||= sentence.isClaim
    this.#release(this.#held)
    this.#sentences.push(sentence)
    this.#sentence = blankSentence()
    this.#held = ''
    this.#isHolding = false
  }
}
