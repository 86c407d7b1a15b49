import { ASKS } from './asks.ts'
import { AUDIENCE } from './audience.ts'
import { CURRENCIES, LIMITS, UNITS } from './quantities.ts'
import type { Entry } from './entry.ts'
import { GRAMMAR } from './function-words.ts'
import { MEASURES } from './measures.ts'
import { POSTS } from './posts.ts'

export const LEXICON: Entry[] = [
  ...MEASURES,
  ...POSTS,
  ...LIMITS,
  ...ASKS,
  ...UNITS,
  ...AUDIENCE,
  ...CURRENCIES,
  ...GRAMMAR,
]
