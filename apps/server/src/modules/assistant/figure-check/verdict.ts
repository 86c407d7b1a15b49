import type { Figure, Measure } from '@iaa/contracts'
import { postMetricSchema } from '@iaa/contracts'
import { uniqBy } from 'es-toolkit'

import type { Mention } from './claims.ts'
import { mentions } from './claims.ts'
import type { Fact } from './facts.ts'
import { AGGREGATE_WORDS, HEDGE_BEFORE, NARROWING_WORDS, QUALIFIER_SETS } from './vocabulary.ts'

export type Verdict =
  { kind: 'confirmed'; figure?: Figure } | { kind: 'corrected'; figure: Figure } | { kind: 'withheld'; figure?: never }

/** The posts that a figure is said to belong to. `isCertain` when its own sentence names exactly one. */
export interface Subject {
  postIds: string[]
  isCertain: boolean
}

const PERCENT_MEASURES: Measure[] = ['percent', 'engagementRate', 'audienceShare']
const ROUNDING_LIMIT = { plain: 0.05, hedged: 0.1 }

function fitsMeasure({ unit, measure, isLabelled }: Mention, fact: Fact): boolean {
  if (!fact.measure) return fact.isGiven || (!unit && (!isLabelled || measure === 'posts' || measure === 'followers'))
  if (unit === 'percent')
    return (
      PERCENT_MEASURES.includes(fact.measure) &&
      (measure !== 'engagementRate' || fact.measure === measure || fact.isGiven || /engagement/i.test(fact.about))
    )
  if (unit) return fact.measure === (unit === 'ratio' ? 'ratio' : 'price')
  if (!measure) return true
  // Read from words before the number, "reached" may only be a verb, and a rate may have lost its sign.
  return (
    fact.measure === measure ||
    (measure === 'followers' && fact.measure === 'followerChange') ||
    (measure === 'following' && fact.measure === 'followers' && isLabelled) ||
    (!isLabelled && measure === 'engagement' && fact.measure === 'engagementRate')
  )
}

/** 12,480 may be written 12.5k, 12.4k (as Instagram does) or "about 12,000", but not 10,000. */
function fitsValue({ readings, before }: Mention, { value: truth }: Fact): boolean {
  const isHedged = HEDGE_BEFORE.test(before)
  return readings.some(({ value, step }) => {
    const error = Math.abs(value - truth)
    const isRounded = error <= step / 2 + 1e-9 || (error < step && (isHedged || (step > 1 && value < truth)))
    return (
      isRounded &&
      (error <= Math.min(step, 1) / 2 + 1e-9 || error <= truth * ROUNDING_LIMIT[isHedged ? 'hedged' : 'plain'])
    )
  })
}

function fitsSubject(clause: string, { postIds }: Subject, fact: Fact): boolean {
  const isAggregate = mentions(clause, AGGREGATE_WORDS)
  // A post's own count is never the account's average, but a ratio or a follower count can stand beside either.
  const isCount = postMetricSchema.safeParse(fact.measure).success
  if (fact.postId) return postIds.length > 0 ? postIds.includes(fact.postId) : !(isAggregate && isCount)
  return postIds.length === 0 || isAggregate || !isCount
}

function fitsQualifiers({ lead, before, after }: Mention, { about }: Fact): boolean {
  return QUALIFIER_SETS.every(set => {
    const wordsIn = (text: string): RegExp[] => set.filter(word => word.test(text))
    const claimed = [`${before} ${after}`, lead].map(wordsIn).find(words => words.length > 0)
    const known = wordsIn(about)
    return !claimed || known.length === 0 || claimed.some(word => known.includes(word))
  })
}

/** Values are compared without their sign, so this is what keeps a loss from passing as a gain. */
function fitsDirection(mention: Mention, fact: Fact): boolean {
  return !mention.direction || !fact.direction || mention.direction === fact.direction
}

/** A wrong correction would be an invented number of our own, so one is made only where a single figure can be meant. */
function correctionFor(mention: Mention, subject: Subject, facts: Fact[]): Figure | undefined {
  const { before, after, measure, unit, isLabelled } = mention
  const clause = `${before} ${after}`
  if (mentions(clause, NARROWING_WORDS) || mentions(clause, AGGREGATE_WORDS) || /[–-]|\bto\b/.test(before.slice(-4)))
    return undefined
  const isAccountTotal =
    (measure === 'followers' &&
      !unit &&
      /\byou (?:now |currently )?have\W*$/i.test(before) &&
      /^\W*followers\W*(?:$|and\b)/i.test(after)) ||
    (measure === 'engagementRate' &&
      unit === 'percent' &&
      /\byour (?:current )?engagement rate (?:is|of)\W*$/i.test(before) &&
      !/\p{L}/u.test(after))
  const meant = facts.filter(
    fact =>
      fact.measure === measure &&
      (subject.isCertain
        ? isLabelled && !unit && fact.postId === subject.postIds[0]
        : isAccountTotal && /^(?:followers|engagement rate)\b/i.test(fact.about)),
  )
  const figures = uniqBy(
    meant.flatMap(fact => fact.figure ?? []),
    figure => figure.value,
  )
  return figures.length === 1 ? figures[0] : undefined
}

export function judge(mention: Mention, subject: Subject, facts: Fact[]): Verdict {
  const clause = `${mention.before} ${mention.after}`
  const backing = facts.find(
    fact =>
      fitsValue(mention, fact) &&
      fitsMeasure(mention, fact) &&
      (fact.isGiven ||
        (fitsSubject(clause, subject, fact) && fitsQualifiers(mention, fact) && fitsDirection(mention, fact))),
  )
  if (backing) return { kind: 'confirmed', figure: backing.figure }
  const figure = correctionFor(mention, subject, facts)
  return figure ? { kind: 'corrected', figure } : { kind: 'withheld' }
}
