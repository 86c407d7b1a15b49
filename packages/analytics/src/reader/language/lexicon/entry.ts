import type { Meaning } from '../tokens.ts'

/** A pattern over normalized words, and what it means. The longest match wins, then the earliest entry. */
export type LexiconEntry<Context = unknown> = [
  pattern: string,
  meaning: Meaning | ((groups: string[], context: Context) => Meaning | null),
]

export const WHO = '(?:people|followers|audience|users|accounts|they|everyone|viewers)'
export const MEASURED = '(?:reach|likes|views|engagement|comments|saves|shares|rate)'
export const PUBLISHER = '(?:i|we|she|he|client|creator|account)'
