import { maxBy, meanBy, medianBy, upperFirst } from 'es-toolkit'

import { formatDay, formatShortDay } from '../calendar.ts'
import { activeDays, postingGaps } from '../formulas/cadence.ts'
import { FEWEST_FOR_TREND, metricTrend } from '../formulas/trend.ts'
import { settledPosts, SETTLING_DAYS } from '../formulas/typical.ts'
import { figure, trendOf } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import { formatPercent, formatSigned } from '../present/numbers.ts'
import { say, sayAll, sayCount } from '../present/say.ts'
import { sayHalves } from '../present/trend.ts'
import { measurePosts } from '../query/metrics.ts'
import type { Answer, Asked } from './selection.ts'
import {
  ANSWER,
  metricsOf,
  noPostsAnswer,
  postCount,
  postsBlock,
  selectFor,
  unknownMetricAnswer,
  withWorking,
} from './selection.ts'
import { statisticFor } from './statistic.ts'

const MOST_TREND_POINTS = 60

export function answerFrequency(asked: Asked): Answer {
  const { account, query, now } = asked
  const selection = selectFor(asked)
  const { posts, filter, words } = selection
  if (posts.length === 0) return noPostsAnswer(asked, selection)
  const statistic = statisticFor(asked, 'engagement')
  const rate = { ...statistic.take(posts, statistic.name, filter)!, ...ANSWER }
  const days = figure(
    'days counted',
    'days',
    Math.max(1, Math.round(activeDays(account, filter.period ?? query.among?.period ?? {}, now))),
  )
  const lead = say`You average ${sayCount(rate, words.noun, words.nouns)}${words.conditions} a
    ${query.per ?? 'week'}${words.period}: ${postCount(selection)} in ${sayCount(days, 'day')}.`
  return withWorking(asked, selection, [lead], { formula: statistic.formula })
}

export function answerGaps(asked: Asked): Answer {
  const selection = selectFor(asked)
  const gaps = postingGaps(selection.posts)
  const longest = maxBy(gaps, gap => gap.days)
  const formula = 'The time from each post to the next'
  if (!longest)
    return withWorking(
      asked,
      selection,
      [say`A gap needs two posts, and you have ${postCount(selection)} that match.`],
      { formula },
    )
  const isLongest = asked.query.ask === 'longestGap'
  const inDays = (label: string, days: number, isAnswer = false): ReturnType<typeof say> =>
    sayCount(figure(label, 'days', days, { isAnswer }), 'day')
  const average = inDays(
    'average gap',
    meanBy(gaps, gap => gap.days),
    !isLongest,
  )
  const longestDays = inDays('longest gap', longest.days, isLongest)
  const lead = isLongest
    ? say`Your longest gap between ${selection.phrase} was ${longestDays}, from ${formatDay(longest.before.day)} to
      ${formatDay(longest.after.day)}. The average is ${average}.`
    : say`You average ${average} between ${selection.phrase}. The median gap is ${inDays(
        'median gap',
        medianBy(gaps, gap => gap.days),
      )}, and the longest was ${longestDays}.`
  return withWorking(
    asked,
    selection,
    [lead, isLongest && postsBlock(asked.account, [longest.before, longest.after])],
    { formula },
  )
}

export function answerTrend(asked: Asked): Answer {
  const { account, query } = asked
  const selection = selectFor(asked)
  const { posts, filter, words } = selection
  const [metric] = metricsOf(query)
  const { name } = METRIC_WORDS[metric]
  const formula =
    `The median ${name} of the newer half against the older half, with a rank test for chance. ` +
    `Posts under ${SETTLING_DAYS} days old are still collecting and do not count`
  if (posts.length > 0 && measurePosts(posts, metric, account).length === 0)
    return unknownMetricAnswer(asked, selection, metric)
  const trend = metricTrend(account, posts, metric, filter.period || filter.last ? Infinity : undefined)
  if (!trend)
    return withWorking(
      asked,
      selection,
      [
        say`Not enough posts yet to see a trend: it takes ${figure('posts needed', 'posts', FEWEST_FOR_TREND)}
          ${words.nouns}${words.conditions}${words.period} that have had time to settle.`,
      ],
      { formula },
    )
  const { recent, earlier, percent, postsEach, isClear } = trend
  const change =
    percent !== null &&
    figure(`change in typical ${name}`, 'percent', percent, {
      display: formatSigned(percent, formatPercent),
      ...trendOf(percent),
    })
  const halves = sayHalves(trend, metric, `${words.nouns}${words.conditions}${words.period}`, ANSWER)
  const lead = sayAll(
    isClear ? `The trend in ${name} is ${recent > earlier ? 'up' : 'down'}.` : `There is no clear trend in ${name}.`,
    say`${halves}${change && say` (${change})`}.`,
    !isClear && recent !== earlier && 'Your posts vary by that much anyway.',
  )
  const used = measurePosts(settledPosts(posts, account.syncedAt), metric, account).slice(0, postsEach * 2)
  const points = used
    .slice(0, MOST_TREND_POINTS)
    .map(({ post, value }) => ({ label: formatShortDay(post.day), value }))
    .reverse()
  return withWorking(
    asked,
    {
      ...selection,
      posts: used.map(({ post }) => post),
      filter: { ...filter, last: used.length },
      phrase: `${words.nouns}${words.conditions} from ${formatDay(used.at(-1)!.post.day)} to ${formatDay(used[0]!.post.day)}`,
    },
    [
      lead,
      {
        type: 'line',
        title: `${upperFirst(name)} per post`,
        summary: `${points[0]!.label} to ${points.at(-1)!.label}`,
        points,
      },
    ],
    { formula },
  )
}
