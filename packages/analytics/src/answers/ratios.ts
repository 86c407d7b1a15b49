import type { Figure } from '@iaa/contracts'

import type { Post } from '../account.ts'
import { excerptOf, figure } from '../present/figures.ts'
import { METRIC_WORDS } from '../present/metric-words.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAmount, sayList } from '../present/say.ts'
import { ordinalOf, pluralOf } from '../present/words.ts'
import { metricOf, pickPlaces, summarize } from '../query/metrics.ts'
import type { Metric } from '../query/schema.ts'
import { MOST_POSTS_SHOWN } from '../query/schema.ts'
import type { Answer, Asked, Selection } from './selection.ts'
import { ANSWER, noPostsAnswer, postsBlock, selectFor, unknownMetricAnswer, withWorking } from './selection.ts'
import { leftOutOf, ratioMetrics, statisticFor } from './statistic.ts'

type Pair = [top: Metric, bottom: Metric]

function labelOf(pair: Pair): string {
  return `${METRIC_WORDS[pair[0]].name} per ${METRIC_WORDS[pair[1]].unit}`
}

/** The ratio over some posts, if they have one, and the two amounts behind it. */
function divide(asked: Asked, posts: Post[], pair: Pair): { ratio: Figure | null; amounts: Sentence[] } {
  const owner = posts.length === 1 ? { postId: posts[0]!.id } : {}
  const ratio = statisticFor(asked, pair[0]).take(posts, labelOf(pair), {})
  return {
    ratio: ratio && { ...ratio, ...ANSWER, ...owner },
    amounts: pair.map(metric => {
      const total = summarize(posts, metric, 'total', asked.account).value!
      return sayAmount(figure(`total ${METRIC_WORDS[metric].name}`, metric, total, owner), metric)
    }),
  }
}

function sayOverall(asked: Asked, { phrase }: Selection, posts: Post[], pair: Pair): Sentence {
  const [top, bottom] = [METRIC_WORDS[pair[0]], METRIC_WORDS[pair[1]]]
  const {
    ratio,
    amounts: [above, below],
  } = divide(asked, posts, pair)
  if (!ratio) return say`Your ${phrase} have ${above} and ${below}, so there is no ratio.`
  const stated =
    ratio.measure === 'percent'
      ? say`${top.name} equal to ${ratio} of their ${bottom.name}`
      : say`${ratio} ${pluralOf(ratio.value, top.unit, top.units)} per ${bottom.unit}`
  return say`Your ${phrase} get ${stated}: ${above} against ${below}.`
}

/** The posts that the query's order, place and limit pick, with any that tie for the last place. */
function pickPosts({ account, query }: Asked, posts: Post[], pair: Pair): Post[] {
  const [top, bottom] = pair
  const ranked = posts
    .map(post => ({ post, value: metricOf(post, top, account)! / metricOf(post, bottom, account)! }))
    .filter(({ value }) => Number.isFinite(value))
    .sort((a, b) => (query.order === 'lowest' ? a.value - b.value : b.value - a.value))
  return pickPlaces(ranked, query)
    .winners.slice(0, MOST_POSTS_SHOWN)
    .map(({ post }) => post)
}

function sayPicked(asked: Asked, { phrase }: Selection, picked: Post[], pair: Pair): Sentence {
  const { order, place = 1 } = asked.query
  const each = picked.map(post => divide(asked, [post], pair))
  const opening = `Of your ${phrase}, the ${place > 1 ? `${ordinalOf(place)} ` : ''}${order} in ${labelOf(pair)}`
  return picked.length > 1
    ? say`${opening} have ${sayList(each.map(({ ratio }) => ratio))}.`
    : say`${opening} is “${excerptOf(picked[0]!)}”, at ${each[0]!.ratio}: ${sayList(each[0]!.amounts, ' against ')}.`
}

/** The first metric ÷ the second, over posts where both are known: of their totals, or of each post if there is an order. */
export function answerRatio(asked: Asked): Answer {
  const { account, query } = asked
  const selection = selectFor(asked)
  const pair = ratioMetrics(asked)
  const [top, bottom] = pair
  const known = selection.posts.filter(post => pair.every(metric => metricOf(post, metric, account) !== null))
  const leftOut = leftOutOf(asked, selection.posts, pair)
  if (selection.posts.length === 0) return noPostsAnswer(asked, selection)
  if (known.length === 0) return unknownMetricAnswer(asked, selection, leftOut[0]![1] > 0 ? top : bottom)
  const [above, below] = pair.map(metric => METRIC_WORDS[metric].name)
  const picked = query.order ? pickPosts(asked, known, pair) : []
  if (query.place && picked.length === 0) return noPostsAnswer(asked, selection)
  return picked.length > 0
    ? withWorking(asked, selection, [sayPicked(asked, selection, picked, pair), postsBlock(account, picked, pair)], {
        formula: `Each post's ${above} ÷ its ${below}, ${query.order} first. A post with no ${below} has no ratio`,
        leftOut,
      })
    : withWorking(asked, selection, [sayOverall(asked, selection, known, pair)], {
        formula: statisticFor(asked, top).formula,
        leftOut,
      })
}
