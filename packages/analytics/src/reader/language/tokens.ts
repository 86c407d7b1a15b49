import type { DaySpan } from '../../calendar.ts'
import type { Bound, Filter, Metric, Query, Segment } from '../../query/schema.ts'

/** Tokens that narrow down posts. Each carries a `filter`. */
export const CONDITIONS = ['format', 'period', 'weekdays', 'hours', 'term', 'bound', 'position'] as const
/** Tokens that narrow down the audience. Each carries a `segment`. */
export const TRAITS = ['gender', 'age', 'place'] as const
/** Tokens that shape a sentence but ask for nothing by themselves. */
export const GLUE = [
  'wh',
  'verb',
  'of',
  'by',
  'with',
  'and',
  'or',
  'to',
  'mine',
  'people',
  'again',
  'only',
  'one',
  'that',
  'those',
  'ever',
  'mention',
  'caption',
  'each',
  'combined',
] as const

export type TokenType =
  | (typeof CONDITIONS)[number]
  | (typeof TRAITS)[number]
  | (typeof GLUE)[number]
  // What is measured
  | 'post'
  | 'posted'
  | 'metric'
  | 'hashtag'
  | 'followers'
  | 'following'
  | 'audience'
  | 'profile'
  | 'price'
  | 'story'
  | 'sponsor'
  | 'currency'
  | 'nonFollowers'
  | 'commentText'
  // What is asked of it
  | 'many'
  | 'statistic'
  | 'percent'
  | 'ratio'
  | 'order'
  | 'comparative'
  | 'versus'
  | 'contrast'
  | 'rest'
  | 'often'
  | 'gap'
  | 'sinceLast'
  | 'trend'
  | 'growth'
  | 'doing'
  | 'should'
  | 'when'
  | 'unit'
  | 'per'
  | 'rank'
  // Parts that grammar rules combine
  | 'number'
  | 'ordinal'
  | 'is'
  | 'orBeyond'
  | 'between'
  | 'edge'
  | 'date'
  | 'earlier'
  | 'then'
  | 'newest'
  | 'oldest'
  | 'not'
  | 'years'
  // A word that may change the answer in a way that no query can express, and a word that is not known at all
  | 'unsure'
  | 'unknown'

export type Unit = NonNullable<Query['groupBy']> | 'post' | 'time'

export interface Meaning {
  type: TokenType
  filter?: Filter
  segment?: Segment
  metric?: Metric
  statistic?: 'total' | 'mean' | 'median'
  order?: Query['order']
  contrast?: Query['contrast']
  is?: Bound['is']
  unit?: Unit
  value?: number
  /** A currency's code, or which side of a date an edge keeps. */
  code?: string
  /** The days that a date covers in a given year, with that year if the text gave it. */
  date?: { inYear: (year: number) => DaySpan; year?: number }
  /** For "two weeks ago", which can also be where a period starts. */
  daysAgo?: number
  isPlural?: boolean
  /** "best" and "better" judge results; "most" and "more" count something. */
  isQuality?: boolean
  isPast?: boolean
  isNegated?: boolean
}

export interface Token extends Meaning {
  text: string
}

export function isAnyOf(token: Token | undefined, types: readonly TokenType[]): boolean {
  return token !== undefined && types.includes(token.type)
}

export function allOf(tokens: Token[], ...types: TokenType[]): Token[] {
  return tokens.filter(token => types.includes(token.type))
}

export function firstOf(tokens: Token[], ...types: TokenType[]): Token | undefined {
  return tokens.find(token => types.includes(token.type))
}

export function has(tokens: Token[], ...types: TokenType[]): boolean {
  return firstOf(tokens, ...types) !== undefined
}

export function without(tokens: Token[], ...types: TokenType[]): Token[] {
  return tokens.filter(token => !types.includes(token.type))
}

/** The tokens' types, each followed by a space, for matching with patterns such as /many (of )?format /. */
export function shapeOf(tokens: Token[]): string {
  return tokens.map(({ type }) => `${type} `).join('')
}
