import type { Block, Figure } from '@iaa/contracts'
import { isEmptyObject, pick, upperFirst } from 'es-toolkit'

import { differsClearly } from '../formulas/chance.ts'
import { localTime } from '../local-time.ts'
import { note } from '../present/evidence.ts'
import { figure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import { formatNumber } from '../present/numbers.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAll, sayList } from '../present/say.ts'
import { countOf } from '../present/words.ts'
import { filterPhrase } from '../query/describe.ts'
import { measurePosts } from '../query/metrics.ts'
import { resolvePeriod } from '../query/periods.ts'
import type { Filter, Query } from '../query/schema.ts'
import type { Answer, Asked, Selection } from './selection.ts'
import { ANSWER, metricsOf, selectFor, unknownMetricAnswer, withWorking } from './selection.ts'
import type { PostStatistic } from './statistic.ts'
import { leftOutOf, statisticFor } from './statistic.ts'

interface Side extends Selection {
  label: string
}

/** How far the first of two figures is from the second, in the terms that were asked for. */
export function sayContrast(a: Figure, b: Figure, contrast: NonNullable<Query['contrast']>): Sentence {
  const label = `${a.label} against ${b.label}`
  const gap = a.value - b.value
  if (contrast === 'difference' || b.value <= 0)
    return say`The difference is
      ${figure(label, a.measure, gap, { ...ANSWER, display: formatNumber(Math.abs(gap)) })}${a.measure === 'engagementRate' && ' points'}.`
  if (contrast === 'ratio') return say`The first is ${figure(label, 'ratio', a.value / b.value, ANSWER)} the second.`
  const percent = figure(label, 'percent', (gap / b.value) * 100, ANSWER)
  return say`That is ${{ ...percent, display: percent.display.replace('-', '') }} ${gap < 0 ? 'lower' : 'higher'}.`
}

function labelOf({ account, query, now }: Asked, side: Filter): string {
  const shown = { ...pick(query.filter ?? {}, ['formats', 'last', 'first']), ...side }
  return `${(shown.last ?? shown.first) ? 'your ' : isEmptyObject(side) ? 'all ' : ''}${filterPhrase(shown, account.timeZone, now)}`
}

function sayVerdict(asked: Asked, statistic: PostStatistic, sides: Side[], values: (Figure | null)[]): Sentence | null {
  const [first, second] = sides
    .flatMap((side, index) => (values[index] ? [{ side, value: values[index].value }] : []))
    .sort((a, b) => b.value - a.value)
  if (!first || !second) return null
  if (first.value === second.value) return say`${sides.length > 2 ? 'The leaders' : 'They'} are level.`
  const { metric } = statistic
  const label = `lead of ${first.side.label}`
  const percent =
    second.value > 0 && metric !== 'engagementRate' && figure(label, 'percent', (first.value / second.value - 1) * 100)
  const lead = say` by ${figure(label, metric ?? 'posts', first.value - second.value)}${percent && say` (${percent})`}`
  const samples =
    metric &&
    asked.query.ask !== 'total' &&
    [first, second].map(({ side }) => measurePosts(side.posts, metric, asked.account).map(({ value }) => value))
  const doubt =
    samples &&
    samples.every(sample => sample.length > 1) &&
    !differsClearly(samples[0]!, samples[1]!) &&
    ', though posts vary enough that this could be chance'
  return say`${upperFirst(first.side.label)} ${(first.side.filter.last ?? first.side.filter.first) === 1 ? 'leads' : 'lead'}${lead}${doubt}.`
}

function compareOn(
  asked: Asked,
  statistic: PostStatistic,
  sides: Side[],
): { text: Sentence; chart: Block; isKnown: boolean } {
  const values = sides.map(side => statistic.take(side.posts, `${statistic.name}, ${side.label}`, side.filter))
  const [a, b] = values
  const { contrast } = asked.query
  const stated = sides.map((side, index) =>
    values[index]
      ? say`${{ ...values[index], ...ANSWER }} ${statistic.name !== 'posts' && 'for '}${side.label}`
      : `${side.posts.length > 0 ? 'unknown for' : 'no'} ${side.label}`,
  )
  const name = upperFirst(
    statistic.metric && !asked.query.per && sides.every(({ posts }) => posts.length === 1)
      ? METRIC_WORDS[statistic.metric].name
      : statistic.name,
  )
  const listing = say`${statistic.name === 'posts' ? 'Published' : name}: ${sayList(stated, ', and ')}.`
  const bars = sides.flatMap((side, index) =>
    values[index]
      ? [
          {
            ...values[index],
            label: upperFirst(side.label),
            ...(statistic.metric && { note: countOf(side.posts.length, 'post') }),
          },
        ]
      : [],
  )
  return {
    text:
      contrast && a && b && sides.length === 2
        ? sayAll(sayContrast(a, b, contrast), listing)
        : sayAll(listing, sayVerdict(asked, statistic, sides, values)),
    chart: { type: 'bars', title: name, bars },
    isKnown: bars.length > 0,
  }
}

/** A sum over a month that is still running is bound to trail a finished one. */
function warnOfUnfinished({ account, query, now }: Asked): Block | false {
  const { day } = localTime(now, account.timeZone)
  const isRunning = query.compare!.map(
    ({ period }) => period && !period.lastDays && resolvePeriod(period, account.timeZone, now).last >= day,
  )
  const isSum = (query.ask === 'total' || query.ask === 'count') && !query.per
  return (
    isSum &&
    isRunning.includes(true) &&
    isRunning.includes(false) &&
    note('The later period is not over yet, so its total can still grow.', 'caution')
  )
}

export function answerComparison(asked: Asked): Answer {
  const { query } = asked
  const sides = query.compare!.map(side => ({ ...selectFor(asked, side), label: labelOf(asked, side) }))
  const selection = { ...selectFor(asked), posts: [...new Set(sides.flatMap(side => side.posts))] }
  const statistics = metricsOf(query).map(metric => statisticFor(asked, metric))
  const compared = statistics.map(statistic => compareOn(asked, statistic, sides))
  if (selection.posts.length > 0 && !compared.some(({ isKnown }) => isKnown))
    return unknownMetricAnswer(asked, selection, metricsOf(query)[0])
  return withWorking(
    asked,
    selection,
    [
      ...compared.map(({ text }) => text),
      ...compared.map(({ chart, isKnown }) => isKnown && chart),
      warnOfUnfinished(asked),
    ],
    {
      formula: statistics.map(({ formula }) => formula).join('. '),
      leftOut: leftOutOf(
        asked,
        selection.posts,
        statistics.map(({ metric }) => metric),
      ),
    },
  )
}
