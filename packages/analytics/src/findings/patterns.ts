import { mediaTypeSchema } from '@iaa/contracts'
import { intersection, union, upperFirst } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import { formatDay } from '../calendar.ts'
import type { Split } from '../formulas/lift.ts'
import { isClearSplit, measureLifts, splitter } from '../formulas/lift.ts'
import { allSettledPosts } from '../formulas/typical.ts'
import { figure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAmount } from '../present/say.ts'
import { countOf } from '../present/words.ts'
import type { Measured } from '../query/metrics.ts'
import { measurePosts } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'
import type { Finding } from './finding.ts'
import type { Trait } from './traits.ts'
import { FORMAT_METRICS, formatTrait, traitsOf } from './traits.ts'

const MOST_POSTS = 120
/** Above this share of posts, a trait is a habit already and not something to start. */
const USUAL_SHARE = 2 / 3

interface TraitTest extends Split {
  trait: Trait
  metric: Metric
}

function testTraits(measured: Measured[], metric: Metric, traits: Trait[]): TraitTest[] {
  const split = splitter(measured)
  return traits.flatMap(trait => {
    const sides = split(trait.has)
    return sides ? { ...sides, trait, metric } : []
  })
}

/** Formats are tried on several metrics, and other traits within each format. */
function everyTest(account: Account, posts: Post[]): TraitTest[] {
  const formats = FORMAT_METRICS.flatMap(metric =>
    testTraits(
      measurePosts(posts, metric, account),
      metric,
      mediaTypeSchema.options.map(format => formatTrait(format, metric)),
    ),
  )
  return [...formats, ...testTraits(measureLifts(account, posts, 'engagement'), 'engagement', traitsOf(posts))]
}

/** Whether a second finding would repeat or contradict the first. */
function clashes(first: TraitTest, second: TraitTest): boolean {
  const isSameWay = first.z > 0 === second.z > 0
  if (first.trait.family !== second.trait.family) {
    const isAboutFormat = first.trait.family === 'format' || second.trait.family === 'format'
    const overlap = intersection(first.inside, second.inside).length / union(first.inside, second.inside).length
    return !isAboutFormat && overlap > 0.5
  }
  const isEachBestAtSomething = first.trait.family === 'format' && second.z > 0 && first.metric !== second.metric
  return first.trait.id === second.trait.id || (isSameWay && !isEachBestAtSomething)
}

function sayEvidence({ trait, metric, inside, outside, within, without }: TraitTest): Sentence {
  const { name } = METRIC_WORDS[metric]
  const these = say`${figure(trait.posts, 'posts', inside.length)} recent ${trait.posts}`
  if (trait.family !== 'format')
    return say`Your ${these} got ${figure(`${trait.posts} against typical`, 'ratio', within)} the usual ${name} for
      their format, and the rest ${figure('other posts against typical', 'ratio', without)}.`
  const multiple =
    within > 0 && without > 0 && say` (${figure(`${trait.posts} against the rest`, 'ratio', within / without)})`
  return say`Your ${these} got a median of
    ${sayAmount(figure(`median ${name}, ${trait.posts}`, metric, within), metric)}, against
    ${figure(`median ${name}, other posts`, metric, without)} for the other
    ${figure('other posts', 'posts', outside)}${multiple}.`
}

function toFinding(test: TraitTest, since: number): Finding {
  const { trait, metric, z, inside, outside } = test
  const kind = z > 0 ? 'works' : 'try'
  const [title, action] = z > 0 ? trait.ifBetter : trait.ifWorse
  const { text, figures } = sayEvidence(test)
  const sampleSize = inside.length + outside
  const isHabit = z > 0 && inside.length > sampleSize * USUAL_SHARE
  return {
    id: `${kind}:${trait.family}:${trait.id}:${metric}`,
    kind,
    title,
    detail: text,
    action: isHabit ? 'Most of your posts already do this, so keep it up.' : action,
    figures,
    sampleSize,
    evidence: [
      {
        label: upperFirst(trait.posts),
        detail:
          `Median ${METRIC_WORDS[metric].name} of ${countOf(sampleSize, 'post')} since ${formatDay(since)}. ` +
          'A rank test puts the difference beyond chance, allowing for every pattern tried',
      },
    ],
    timing: trait.timing,
    strength: Math.abs(z),
  }
}

export function patternPosts(account: Account): Post[] {
  return allSettledPosts(account).slice(0, MOST_POSTS)
}

/** Traits of recent posts that go with clearly better or worse results. */
export function patternFindings(account: Account): Finding[] {
  const posts = patternPosts(account)
  const tests = everyTest(account, posts)
  const clear = tests.filter(test => isClearSplit(test, tests.length)).sort((a, b) => Math.abs(b.z) - Math.abs(a.z))
  const winners = clear.filter(({ z }) => z > 0)
  // A format that is best at anything is never advised against.
  const losers = clear.filter(({ z, trait }) => z < 0 && !winners.some(winner => winner.trait.posts === trait.posts))
  return [...winners, ...losers]
    .reduce<TraitTest[]>((kept, test) => (kept.some(other => clashes(other, test)) ? kept : [...kept, test]), [])
    .map(test => toFinding(test, posts.at(-1)!.day))
}
