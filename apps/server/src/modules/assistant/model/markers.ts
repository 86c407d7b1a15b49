import { escapeRegExp } from 'es-toolkit'

/** Finds fixed strings, in any letter case, in text that arrives in pieces. */
export class Markers {
  readonly #markers: string[]
  readonly #longest: number
  readonly #pattern: RegExp

  constructor(markers: string[]) {
    this.#markers = markers.map(marker => marker.toLowerCase()).sort((a, b) => b.length - a.length)
    this.#longest = this.#markers[0]!.length
    this.#pattern = new RegExp(this.#markers.map(escapeRegExp).join('|'), 'i')
  }

  /** Without a marker, `after` is the end of the text that the next piece could still make into one. */
  split(text: string): { before: string; marker?: string; after: string } {
    const match = this.#pattern.exec(text)
    if (match) {
      const after = text.slice(match.index + match[0].length)
      return { before: text.slice(0, match.index), marker: match[0], after }
    }
    let cut = Math.max(0, text.length - this.#longest)
    while (!this.#markers.some(marker => marker.startsWith(text.slice(cut).toLowerCase()))) cut++
    return { before: text.slice(0, cut), after: text.slice(cut) }
  }
}
