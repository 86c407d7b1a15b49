import { ASKS } from './asks.ts'
import { AUDIENCE } from './audience.ts'
import type { LexiconEntry } from './entry.ts'
import { GRAMMAR } from './function-words.ts'
import { MEASURES } from './measures.ts'
import { POSTS } from './posts.ts'
import { CURRENCIES, LIMITS, UNITS } from './quantities.ts'

export const LEXICON: LexiconEntry[] = [
  ...MEASURES,
  ...POSTS,
  ...LIMITS,
  ...ASKS,
  ...UNITS,
  ...AUDIENCE,
  ...CURRENCIES,
  ...GRAMMAR,
]
