import { groupBy, mapValues, medianBy, partition, uniqBy, upperFirst } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import { formatDay } from '../calendar.ts'
import { beatsChance, rankTest } from '../formulas/chance.ts'
import { settledPosts } from '../formulas/typical.ts'
import { figure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import { say, sayAmount } from '../present/say.ts'
import { countOf } from '../present/words.ts'
import type { Measured } from '../query/metrics.ts'
import { measurePosts } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'
import type { Finding } from './findings.ts'
import type { Trait } from './traits.ts'
import { traitsOf } from './traits.ts'

const MOST_POSTS = 120
const FEWEST_EACH_SIDE = 5
/** A real difference that is smaller than this is not worth changing anything for. */
const SMALLEST_LIFT = 1.2
/** Above this share of posts, a trait is a habit already and not something to start. */
const USUAL_SHARE = 2 / 3
const FORMAT_METRICS: Metric[] = ['engagement', 'reach', 'saves', 'shares']

interface Trial {
  trait: Trait
  metric: Metric
  z: number
  inside: Measured[]
  outside: Measured[]
}

function runTrials(measured: Measured[], values: number[], metric: Metric, traits: Trait[]): Trial[] {
  const test = rankTest(values)
  return traits.flatMap(trait => {
    const [inside, outside] = partition(measured, ({ post }) => trait.has(post))
    return Math.min(inside.length, outside.length) < FEWEST_EACH_SIDE
      ? []
      : [{ trait, metric, inside, outside, z: test(index => trait.has(measured[index]!.post)) }]
  })
}

/** Formats are tried on several metrics. Other traits are judged within each format, so that "Sundays" cannot just mean "reels". */
function everyTrial(account: Account, posts: Post[]): Trial[] {
  const [formats, others] = partition(traitsOf(posts), trait => trait.family === 'format')
  const engaged = measurePosts(posts, 'engagement', account)
  const usual = mapValues(
    groupBy(engaged, ({ post }) => post.mediaType),
    members => medianBy(members, ({ value }) => value),
  )
  return [
    ...FORMAT_METRICS.flatMap(metric => {
      const measured = measurePosts(posts, metric, account)
      return runTrials(
        measured,
        measured.map(({ value }) => value),
        metric,
        formats,
      )
    }),
    ...runTrials(
      engaged,
      engaged.map(({ post, value }) => (value + 1) / (usual[post.mediaType] + 1)),
      'engagement',
      others,
    ),
  ]
}

function toFinding({ trait, metric, z, inside, outside }: Trial, since: number): Finding[] {
  const [within, without] = [inside, outside].map(side => medianBy(side, ({ value }) => value)) as [number, number]
  const isBetter = z > 0
  if (within === without || (isBetter ? within < without * SMALLEST_LIFT : without < within * SMALLEST_LIFT)) return []
  const { name } = METRIC_WORDS[metric]
  const multiple =
    within > 0 && without > 0 && say` (${figure(`${trait.posts} against the rest`, 'ratio', within / without)})`
  const { text, figures } =
    say`Your ${figure(trait.posts, 'posts', inside.length)} recent ${trait.posts} typically get ${sayAmount(figure(`typical ${name}, ${trait.posts}`, metric, within), metric)}, against ${figure(`typical ${name}, other posts`, metric, without)} for the other ${figure('other posts', 'posts', outside.length)}${multiple}.`
  const kind = isBetter ? 'works' : 'try'
  const sampleSize = inside.length + outside.length
  const ifBetter =
    inside.length > sampleSize * USUAL_SHARE ? 'Most of your posts already do this, so keep it up.' : trait.ifBetter
  return [
    {
      id: `${kind}:${trait.family}:${trait.id}:${metric}`,
      kind,
      title: `${upperFirst(trait.posts)} ${isBetter ? 'lead' : 'trail'} on ${metric === 'engagement' ? metric : name}`,
      detail: text,
      action: isBetter ? ifBetter : trait.ifWorse,
      figures,
      sampleSize,
      evidence: [
        {
          label: upperFirst(trait.posts),
          detail: `Median ${name} of ${countOf(sampleSize, 'post')} since ${formatDay(since)}. A rank test puts the difference beyond chance, allowing for every pattern tried`,
        },
      ],
      strength: Math.abs(z),
    },
  ]
}

/** Traits of recent posts that go with clearly better or worse results. */
export function patternFindings(account: Account, now: number): Finding[] {
  const posts = settledPosts(account.posts, now).slice(0, MOST_POSTS)
  if (posts.length < FEWEST_EACH_SIDE * 2) return []
  const trials = everyTrial(account, posts)
  const found = trials
    .filter(({ z }) => beatsChance(z, trials.length))
    .sort((a, b) => Math.abs(b.z) - Math.abs(a.z))
    .flatMap(trial => toFinding(trial, posts.at(-1)!.day).map(finding => ({ finding, trait: trial.trait })))
  // Each winning format gets its best metric; beyond that, one finding each way for a family says it all.
  return uniqBy(
    found,
    ({ finding, trait }) =>
      `${finding.kind}:${trait.family}:${trait.family === 'format' && finding.kind === 'works' ? trait.id : ''}`,
  ).map(({ finding }) => finding)
}
