import { upperFirst } from 'es-toolkit'

import { FEWEST_EACH_SIDE, isClearSplit, measureLifts, splitter } from '../formulas/lift.ts'
import { middleOf } from '../formulas/typical.ts'
import { figure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import { say, sayAll } from '../present/say.ts'
import { countOf, listOf, pluralOf } from '../present/words.ts'
import type { PostGrouping } from '../query/groups.ts'
import { GROUPINGS, groupPosts } from '../query/groups.ts'
import { FEWEST_FOR_AVERAGE, MOST_BARS, sayLeaders, sortFigures, ungroupedAnswer } from './groups.ts'
import type { Answer, Asked } from './selection.ts'
import { metricsOf, noPostsAnswer, selectFor, unknownMetricAnswer, withWorking } from './selection.ts'
import { leftOutOf } from './statistic.ts'

const MOST_GROUPS = 30

function describeVerdict(clear: { label: string; z: number }[], tested: number, groups: number, noun: string): string {
  if (tested === 0) return `It takes ${FEWEST_EACH_SIDE} posts on each side to tell that from luck.`
  if (clear.length === 0) return `No ${noun} differs from the rest by more than chance, though.`
  if (groups === 2) return 'That gap is more than chance.'
  const sides = (['above', 'below'] as const).flatMap(side => {
    const labels = clear.filter(({ z }) => z > 0 === (side === 'above')).map(({ label }) => label)
    return labels.length > 0 ? `${listOf(labels)} ${pluralOf(labels.length, 'is', 'are')} ${side} the rest` : []
  })
  return `${upperFirst(sides.join(' and '))} by more than chance.${clear.length < tested ? ' Other gaps could be luck.' : ''}`
}

/** How each group does against a typical post of the same format, and whether that is more than chance. */
export function answerLift(asked: Asked): Answer {
  const { account, query } = asked
  const by = query.groupBy as PostGrouping
  const selection = selectFor(asked)
  const [metric] = metricsOf(query)
  const leftOut = leftOutOf(asked, selection.posts, [metric])
  if (selection.posts.length === 0) return noPostsAnswer(asked, selection)
  if (leftOut[0]![1] === selection.posts.length) return unknownMetricAnswer(asked, selection, metric)
  if (groupPosts(selection.posts, by).length === 0) return ungroupedAnswer(asked, selection, by)

  const { name } = METRIC_WORDS[metric]
  const { name: noun, names: nouns } = GROUPINGS[by]
  const formula =
    `Each post's ${name} ÷ what was typical of its format, then the median for each ${noun} (the ${MOST_GROUPS} ` +
    'largest at most), with a rank test for chance. Trial reels, collabs and posts that are still collecting do ' +
    'not count'
  const measured = measureLifts(account, selection.posts, metric)
  const lifts = new Map(measured.map(({ post, value }) => [post, value]))
  const groups = groupPosts([...lifts.keys()], by)
    .filter(({ posts }) => posts.length >= FEWEST_FOR_AVERAGE)
    .sort((a, b) => b.posts.length - a.posts.length)
    .slice(0, MOST_GROUPS)
    .map(group => (by === 'subject' || by === 'hook' ? { ...group, label: `“${group.label}”` } : group))
  if (groups.length === 0)
    return withWorking(asked, selection, [say`Not enough posts yet to compare by ${noun}.`], { formula, leftOut })

  const split = splitter(measured)
  const tested = groups.flatMap(({ label, posts }) => {
    const members = new Set(posts)
    const sides = split(post => members.has(post))
    return sides ? { label, ...sides } : []
  })
  const clear = tested.filter(sides => isClearSplit(sides, tested.length))
  const sorted = sortFigures(
    groups.map(({ label, posts }) =>
      figure(label, 'ratio', middleOf(posts.map(post => lifts.get(post)!)), { note: countOf(posts.length, 'post') }),
    ),
    query.order,
  )
  const lead = sayLeaders(
    sorted,
    query,
    { noun, nouns, by: `${name} against a typical post of the same format` },
    value => say`${value}`,
  )
  return withWorking(
    asked,
    selection,
    [
      sayAll(lead, describeVerdict(clear, tested.length, groups.length, noun)),
      {
        type: 'bars',
        title: `${upperFirst(name)} against typical, by ${noun}`,
        bars: sorted.slice(0, Math.max(MOST_BARS, query.limit ?? 0)),
      },
    ],
    { formula, leftOut },
  )
}
