import type { Figure } from '@iaa/contracts'
import { range, upperFirst } from 'es-toolkit'

import { formatSpan, spanAround, WEEKDAYS } from '../calendar.ts'
import { localTime } from '../local-time.ts'
import { note } from '../present/evidence.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAll, sayList } from '../present/say.ts'
import { countOf, listOf, ordinalOf } from '../present/words.ts'
import type { Group, PostGrouping } from '../query/groups.ts'
import { GROUPINGS, groupPosts, isCalendarUnit } from '../query/groups.ts'
import { measurePosts } from '../query/metrics.ts'
import { resolvePeriod } from '../query/periods.ts'
import type { Query } from '../query/schema.ts'
import type { Answer, Asked, Selection } from './selection.ts'
import { ANSWER, metricsOf, noPostsAnswer, selectFor, unknownMetricAnswer, withWorking } from './selection.ts'
import { leftOutOf, statisticFor } from './statistic.ts'

export const FEWEST_FOR_AVERAGE = 3
export const MOST_BARS = 12
const MOST_NAMED_TIES = 8

/** Names the leader or leaders of labelled figures, which must be sorted the way that the query asks. */
export function sayLeaders(
  sorted: Figure[],
  query: Query,
  { noun, nouns = `${noun}s`, by }: { noun: string; nouns?: string; by: string },
  sayValue: (value: Figure) => Sentence,
): Sentence {
  const start = (query.place ?? 1) - 1
  if (start >= sorted.length)
    return say`There is no ${ordinalOf(start + 1)} ${noun} by ${by}: you have only ${String(sorted.length)}.`
  const chosen = sorted.slice(start, start + (query.limit ?? 1)).map(value => ({ ...value, ...ANSWER }))
  const extreme = `${start > 0 ? `${ordinalOf(start + 1)} ` : ''}${query.order === 'lowest' ? 'lowest' : start > 0 ? 'highest' : 'top'}`
  const tied = sorted
    .filter(({ value, label }) => value === chosen.at(-1)!.value && !chosen.some(other => other.label === label))
    .map(({ label }) => label)
  const tie =
    tied.length > 0 &&
    `Level with it: ${listOf(tied.length > MOST_NAMED_TIES ? [...tied.slice(0, MOST_NAMED_TIES), 'others'] : tied)}.`
  if (chosen.length > 1)
    return sayAll(
      say`By ${by}, your ${extreme} ${nouns} are ${sayList(chosen.map(value => say`${value.label} (${value})`))}.`,
      tie,
    )
  const next = sorted[start + 1]
  return sayAll(
    say`By ${by}, your ${extreme} ${noun} is ${chosen[0]!.label}, with ${sayValue(chosen[0]!)}.`,
    tie || (next && say`Next is ${next.label}, with ${next}.`),
  )
}

export function sortFigures(figures: Figure[], order: Query['order']): Figure[] {
  return figures.toSorted((a, b) => (order === 'lowest' ? a.value - b.value : b.value - a.value))
}

/** A weekday or month with no posts still has a count, and may be the quietest. */
function withEmptyGroups({ account, now }: Asked, { filter }: Selection, groups: Group[], by: PostGrouping): Group[] {
  const found = new Map(groups.map(group => [group.label, group]))
  const fill = (labels: readonly string[]): Group[] => labels.map(label => found.get(label) ?? { label, posts: [] })
  if (by === 'weekday') return fill(filter.weekdays ?? WEEKDAYS)
  if (!isCalendarUnit(by) || by === 'day' || filter.last || filter.first) return groups
  const { first, last, since } = resolvePeriod(filter.period ?? {}, account.timeZone, now)
  const from = Math.max(first, account.posts.at(-1)!.day, since > 0 ? localTime(since, account.timeZone).day : 0)
  const to = Math.max(Math.min(last, localTime(now, account.timeZone).day), groups.at(-1)!.posts[0]!.day)
  const starts = new Set([...range(from, to, 7), to].map(day => spanAround(day, by).first))
  return fill(Array.from(starts, day => formatSpan(spanAround(day, by))))
}

/** For hashtags and labels, which posts may lack altogether. */
export function ungroupedAnswer(asked: Asked, selection: Selection, by: PostGrouping): Answer {
  const lead = say`None of your ${selection.phrase} ${by === 'hashtag' ? 'has a hashtag' : `has a ${by} label yet`}.`
  const answer = withWorking(asked, selection, [lead], { formula: 'Posts that pass the filter' })
  return by === 'hashtag' ? answer : { ...answer, isUnavailable: true }
}

export function answerGroups(asked: Asked): Answer {
  const { query } = asked
  const by = query.groupBy as PostGrouping
  const selection = selectFor(asked)
  if (selection.posts.length === 0) return noPostsAnswer(asked, selection)
  const [metric] = metricsOf(query)
  const statistic = statisticFor(asked, metric)
  const everyGroup = groupPosts(selection.posts, by)
  if (everyGroup.length === 0) return ungroupedAnswer(asked, selection, by)
  const isAverage = statistic.metric !== undefined && query.ask !== 'total' && query.ask !== 'share'
  const sizeable = everyGroup.filter(group => group.posts.length >= FEWEST_FOR_AVERAGE)
  const skipsSmall =
    isAverage && (by === 'hashtag' || by === 'hour') && sizeable.length > 0 && sizeable.length < everyGroup.length
  const groups = statistic.metric
    ? skipsSmall
      ? sizeable
      : everyGroup
    : withEmptyGroups(asked, selection, everyGroup, by)
  const values = groups.flatMap(({ label, posts }) => {
    const value = statistic.take(posts, label, selection.filter)
    return value
      ? [
          {
            ...value,
            label,
            ...(statistic.metric && {
              note: countOf(measurePosts(posts, statistic.metric, asked.account).length, 'post'),
            }),
          },
        ]
      : []
  })
  if (values.length === 0) return unknownMetricAnswer(asked, selection, metric)
  const sorted = sortFigures(values, query.order)
  const { name, names } = GROUPINGS[by]
  const isThin = isAverage && groups.find(group => group.label === sorted[0]!.label)!.posts.length < FEWEST_FOR_AVERAGE
  const keepsOrder =
    !['hashtag', 'format', 'subject', 'hook'].includes(by) &&
    (values.length <= MOST_BARS || (isCalendarUnit(by) && !query.order))
  return withWorking(
    asked,
    selection,
    [
      sayLeaders(
        sorted,
        query,
        {
          noun: name,
          nouns: names,
          by: query.ask === 'count' ? 'number of posts' : statistic.name,
        },
        statistic.sayValue,
      ),
      {
        type: 'bars',
        title: `${upperFirst(statistic.name)} by ${name}`,
        bars: keepsOrder ? values.slice(-MOST_BARS) : sorted.slice(0, Math.max(MOST_BARS, query.limit ?? 0)),
      },
      isThin && note(`${sorted[0]!.label} has only ${sorted[0]!.note}, too few to rely on.`, 'caution'),
      skipsSmall && note(`Each ${name} needs at least ${FEWEST_FOR_AVERAGE} posts to be ranked.`),
    ],
    {
      formula: `${statistic.formula}, for each ${name}`,
      leftOut: leftOutOf(asked, selection.posts, [statistic.metric]),
    },
  )
}
