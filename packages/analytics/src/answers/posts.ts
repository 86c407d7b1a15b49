import type { Post } from '../account.ts'
import { formatDay, weekdayName } from '../calendar.ts'
import { SETTLING_DAYS, timesTypical, TYPICAL, typicalOf } from '../formulas/typical.ts'
import { DAY_MS, formatDateTime, localTime } from '../local-time.ts'
import { note } from '../present/evidence.ts'
import { excerptOf, figure, postFigure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAll, sayAmount, sayCount, sayList } from '../present/say.ts'
import { FORMAT_NOUNS, listOf, ordinalOf, pluralOf } from '../present/words.ts'
import type { Measured } from '../query/metrics.ts'
import { metricOf, pickPlaces, rankPosts } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'
import { MOST_POSTS_SHOWN } from '../query/schema.ts'
import type { Answer, Asked, Selection } from './selection.ts'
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

const DEFAULT_LISTED = 10

/** "That is 3.1× your typical reel (916 likes)." Null when there are too few of its format to say. */
function sayAgainstTypical({ account }: Asked, post: Post, metric: Metric): Sentence | null {
  if (post.isTrial) return say`It is a trial reel, shown only to non-followers.`
  const times = timesTypical(account, post, metric)
  if (times === null) return null
  const { value, basis, isCurrent } = typicalOf(account, metric, post)!
  const noun = FORMAT_NOUNS[post.mediaType]
  const multiple = figure(`${METRIC_WORDS[metric].name} against a typical ${noun}`, 'ratio', times, {
    postId: post.id,
  })
  const isYoung = account.syncedAt - post.postedAt < SETTLING_DAYS * DAY_MS
  return say`That is ${multiple} your typical ${noun}${!isCurrent && ' at the time'}
    (${sayAmount(figure(`typical ${noun}`, metric, value, { basis }), metric)})${isYoung && ', and it is still new'}.`
}

function sayAmounts({ account }: Asked, post: Post, metrics: Metric[]): Sentence {
  return sayList(
    metrics.map(metric => {
      const amount = postFigure(post, metric, account, ANSWER)
      return amount ? sayAmount(amount, metric) : `unknown ${METRIC_WORDS[metric].name}`
    }),
  )
}

function sayWinners(asked: Asked, { words, among }: Selection, winners: Measured[], size: number): Sentence {
  const { query, account } = asked
  const [metric, ...others] = metricsOf(query)
  const order = query.order ?? 'highest'
  const { post } = winners[0]!
  const within = `${words.conditions}${words.period}${words.position && ` among your ${words.position}${words.nouns}`}${among}`
  if (size > 1) {
    const values = winners.slice(0, size).map(winner => postFigure(winner.post, metric, account, ANSWER)!)
    const tie =
      winners.length > size &&
      say`${figure('tied posts', 'posts', winners.length - size)} more ${pluralOf(winners.length - size, 'ties', 'tie')} for the last place.`
    return sayAll(
      say`Your ${order === 'highest' ? 'top' : 'bottom'} ${figure('posts ranked', 'posts', size)}
        ${words.nouns}${within} have ${sayList(values)} ${METRIC_WORDS[metric].units}.`,
      tie,
    )
  }
  const title = `${(query.place ?? 1) > 1 ? `${ordinalOf(query.place!)} ` : ''}${METRIC_WORDS[metric][order]} ${words.noun}${within}`
  if (winners.length > 1)
    return say`${figure('tied posts', 'posts', winners.length)} posts tie as your ${title}, with ${sayAmounts(asked, post, [metric])} each.`
  // Further metrics are what was asked about the post, so they come before the one that ranked it.
  return sayAll(
    say`Your ${title} is “${excerptOf(post)}”, with ${sayAmounts(asked, post, [...others, metric])}.`,
    sayAgainstTypical(asked, post, metric),
  )
}

export function answerRank(asked: Asked): Answer {
  const { account, query } = asked
  const selection = selectFor(asked)
  const metrics = metricsOf(query)
  const [metric] = metrics
  const ranked = rankPosts(selection.posts, metric, account, query.order)
  if (ranked.length === 0 && selection.posts.length > 0) return unknownMetricAnswer(asked, selection, metric)
  const { size, winners } = pickPlaces(ranked, query)
  if (size === 0) return noPostsAnswer(asked, selection)
  return withWorking(
    asked,
    selection,
    [
      sayWinners(asked, selection, winners, size),
      postsBlock(
        account,
        winners.slice(0, MOST_POSTS_SHOWN).map(({ post }) => post),
        metrics,
      ),
      winners.length > MOST_POSTS_SHOWN && note('Too many tie to show them all, so these are the newest.'),
    ],
    {
      formula:
        `Sorted by ${METRIC_WORDS[metric].name}, ${query.order ?? 'highest'} first. ` +
        `“Typical” is the median of the last ${TYPICAL.posts} posts in that format, or for an older post of those ` +
        'around it',
      leftOut: [[metric, selection.posts.length - ranked.length]],
    },
  )
}

function answerOnePost(asked: Asked, selection: Selection, post: Post): Answer {
  const { account, query, now } = asked
  const metrics = query.metrics ?? []
  if (metrics[0] && metrics.every(metric => metricOf(post, metric, account) === null))
    return unknownMetricAnswer(asked, selection, metrics[0])
  const subject = selection.filter.postIds
    ? `That ${FORMAT_NOUNS[post.mediaType]}`
    : `Your ${selection.words.position}${selection.words.noun}${selection.words.conditions}${selection.words.period}`
  // "How many days since my last post" is a list of one, per day.
  const age = figure('days since it was posted', 'days', localTime(now, account.timeZone).day - post.day, {
    postId: post.id,
    isAnswer: query.per === 'day',
  })
  const thisYear = formatDateTime(post.postedAt, account.timeZone)
  const stamp = age.value > 300 ? `${formatDay(post.day)},${thisYear.split(',')[1]}` : thisYear
  const ago = age.value === 0 ? 'today' : say`${sayCount(age, 'day')} ago`
  const when = say`${weekdayName(post.weekday)}, ${stamp} (${ago})`
  const lead = metrics[0]
    ? sayAll(
        say`${subject} has ${sayAmounts(asked, post, metrics)}.`,
        metrics.length === 1 && sayAgainstTypical(asked, post, metrics[0]),
      )
    : sayAll(
        say`${subject}, “${excerptOf(post)}”, went up on ${when}.`,
        post.engagement !== null && say`It has ${sayAmounts(asked, post, ['likes', 'comments'])}.`,
        sayAgainstTypical(asked, post, 'engagement'),
      )
  return withWorking(
    asked,
    selection,
    [
      lead,
      postsBlock(account, [post], metrics[0] ? metrics : ['likes', 'comments', 'reach', 'saves', 'shares', 'views']),
    ],
    { formula: 'The counts that Instagram reports for the post' },
  )
}

export function answerList(asked: Asked): Answer {
  const { account, query } = asked
  const selection = selectFor(asked)
  const { posts, filter, words } = selection
  if (!posts[0]) return noPostsAnswer(asked, selection)
  if (posts.length === 1) return answerOnePost(asked, selection, posts[0])
  const size = Math.min(query.limit ?? filter.last ?? filter.first ?? DEFAULT_LISTED, MOST_POSTS_SHOWN)
  const ordered = filter.postIds
    ? posts.toSorted((a, b) => filter.postIds!.indexOf(a.id) - filter.postIds!.indexOf(b.id))
    : posts
  const shown = (filter.first ? ordered.toReversed() : ordered).slice(0, size)
  const metrics = query.metrics ?? []
  const names = listOf(metrics.map(metric => METRIC_WORDS[metric].name))
  const values =
    metrics.length === 1 &&
    shown.length === posts.length &&
    sayList(shown.map(post => postFigure(post, metrics[0]!, account, ANSWER) ?? 'unknown'))
  const lead =
    words.position || filter.postIds
      ? say`Here are your ${selection.phrase}${names && `, with their ${names}`}${values && say`: ${values}`}.`
      : sayAll(
          say`You ${words.period ? 'published' : 'have'} ${postCount(selection, ANSWER)} ${selection.phrase}.`,
          shown.length < posts.length && 'These are the newest.',
        )
  return withWorking(asked, selection, [lead, postsBlock(account, shown, metrics)], {
    formula: 'Posts that pass the filter',
  })
}
