import { uniq } from 'es-toolkit'

import type { Query } from '../../query/schema.ts'
import type { Token, TokenType } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, GLUE, has, shapeOf, TRAITS, without } from '../language/tokens.ts'
import {
  audienceUnits,
  readAudience,
  readBestTimes,
  readFollowers,
  readGrowth,
  readPrice,
} from './account-questions.ts'
import { toFilter } from './conditions.ts'
import { metricsIn, statisticsIn } from './measures.ts'
import { readPostQuestion } from './post-questions.ts'

export interface Subject {
  asks: Query['ask'][]
  isAbout: (tokens: Token[]) => boolean
  /** The tokens that its reading accounts for, besides glue. Any other makes the reader hand over. */
  accepts: TokenType[]
  read: (tokens: Token[]) => Query[] | null
}

/** "My best and worst" and "the mean and median" are two questions about the same posts. */
function readPostQuestions(tokens: Token[]): Query[] | null {
  const rankings = tokens.filter((token, index) => token.type === 'metric' && tokens[index - 1]?.type === 'order')
  if (
    uniq(rankings.map(({ metric }) => metric)).length > 1 ||
    /order (?:metric )?format and (?:mine )?order (?:metric )?format /.test(shapeOf(tokens))
  )
    return null
  const orders = uniq(allOf(tokens, 'order').map(({ order }) => order))
  const statistics = statisticsIn(tokens)
  if (
    (orders.length > 1 &&
      !/order (?:number |metric |post |format )*(?:and|versus) (?:mine |number )*order /.test(shapeOf(tokens))) ||
    (orders.length > 1 && (allOf(tokens, 'format').length > 1 || allOf(tokens, 'metric').length > 1)) ||
    (statistics.length > 1 && (allOf(tokens, 'metric').length > 1 || !has(tokens, 'and', 'versus')))
  )
    return null
  const plain = orders.length > 1 || statistics.length > 1 ? without(tokens, 'versus') : tokens
  const versions =
    orders.length > 1
      ? orders.map(order => plain.filter(token => token.type !== 'order' || token.order === order))
      : statistics.length > 1
        ? statistics.map(name => plain.filter(token => token.type !== 'statistic' || token.statistic === name))
        : [plain]
  const queries = versions.map(readPostQuestion)
  return queries.includes(null) ? null : (queries as Query[])
}

export function readFiltered(ask: Query['ask'], tokens: Token[]): Query[] | null {
  const filter = toFilter(allOf(tokens, ...CONDITIONS))
  return filter && !has(tokens, 'that', 'those') ? [{ ask, filter }] : null
}

function isAboutBestTimes(tokens: Token[]): boolean {
  const units = allOf(tokens, 'unit').map(({ unit }) => unit)
  const isAboutTime =
    has(tokens, 'when') || (units.length > 0 && units.every(unit => ['time', 'hour', 'day', 'weekday'].includes(unit!)))
  const isJudged =
    has(tokens, 'should') || firstOf(tokens, 'order')?.isQuality === true || /^when to posted $/.test(shapeOf(tokens))
  const isAboutOnePost = /order (?:metric )?(?:post|format) /.test(shapeOf(tokens))
  const isPlanning =
    has(tokens, 'should', 'when') ||
    /to posted |posted unit |order posted |order unit post $/.test(shapeOf(tokens)) ||
    units.includes('time') ||
    uniq(units).length > 1
  const isMeasuredOtherwise =
    has(tokens, 'statistic') ||
    (has(tokens, 'metric') &&
      !has(tokens, 'should', 'when', 'to') &&
      !(units.includes('time') && firstOf(tokens, 'metric')!.metric === 'engagement'))
  return isAboutTime && isJudged && isPlanning && !isAboutOnePost && !isMeasuredOtherwise && !has(tokens, 'growth')
}

function isAboutGrowth(tokens: Token[]): boolean {
  if (!has(tokens, 'followers', 'audience')) return has(tokens, 'growth') && !has(tokens, 'metric', 'post', 'format')
  const isHolding = allOf(tokens, 'verb').some(({ text }) => /^(?:have|had|was|is)$/.test(text))
  return (
    has(tokens, 'growth', 'trend', 'per', 'comparative', 'contrast', 'versus', 'unit') ||
    (has(tokens, 'period') &&
      !isHolding &&
      !firstOf(tokens, 'period')!.daysAgo &&
      !/^(?:today|until|as of|at the end|by the end)/.test(firstOf(tokens, 'period')!.text))
  )
}

/** The first that a question is about reads it. */
export const SUBJECTS: Subject[] = [
  {
    asks: ['price'],
    isAbout: tokens => has(tokens, 'currency') || (has(tokens, 'price') && !has(tokens, 'growth')),
    accepts: [
      'price',
      'currency',
      'format',
      'story',
      'post',
      'posted',
      'sponsor',
      'should',
      'many',
      'number',
      'per',
      'versus',
      'statistic',
      'unknown',
      'followers',
      'audience',
    ],
    read: readPrice,
  },
  {
    asks: ['reachSplit'],
    isAbout: tokens => has(tokens, 'nonFollowers'),
    accepts: ['nonFollowers', 'metric', 'many', 'percent', 'followers', 'versus'],
    read: tokens => (metricsIn(tokens).join() === 'reach' ? [{ ask: 'reachSplit' }] : null),
  },
  {
    asks: ['stories'],
    isAbout: tokens => has(tokens, 'story'),
    accepts: ['story', 'metric', 'many', 'doing', 'period', 'position'],
    read: tokens =>
      has(tokens, 'mine') &&
      has(tokens, 'metric', 'doing') &&
      !metricsIn(tokens).some(metric => /^(?:likes|saves|engagement)/.test(metric))
        ? readFiltered('stories', tokens)
        : null,
  },
  {
    asks: ['comments'],
    isAbout: tokens => has(tokens, 'commentText'),
    accepts: ['commentText', 'post', 'format', 'position'],
    read: tokens => readFiltered('comments', tokens),
  },
  {
    asks: ['bestTimes'],
    isAbout: isAboutBestTimes,
    accepts: [
      'when',
      'unit',
      'should',
      'order',
      'post',
      'posted',
      'format',
      'weekdays',
      'metric',
      'period',
      'number',
      'doing',
      'audience',
      'followers',
    ],
    read: readBestTimes,
  },
  {
    asks: ['audience'],
    isAbout: tokens =>
      has(tokens, ...TRAITS) ||
      audienceUnits(tokens).length > 0 ||
      (has(tokens, 'audience') && !has(tokens, 'many', 'growth', 'trend', 'metric')) ||
      (has(tokens, 'followers') && firstOf(tokens, 'wh')?.text === 'who'),
    accepts: [
      ...TRAITS,
      'audience',
      'followers',
      'unit',
      'percent',
      'many',
      'order',
      'number',
      'rank',
      'ordinal',
      'years',
      'versus',
      'comparative',
      'ratio',
      'statistic',
      'between',
      'per',
      'doing',
    ],
    read: readAudience,
  },
  {
    asks: ['growth', 'unfollows'],
    isAbout: isAboutGrowth,
    accepts: [
      'followers',
      'audience',
      'growth',
      'trend',
      'period',
      'many',
      'percent',
      'price',
      'per',
      'unit',
      'order',
      'number',
      'rank',
      'statistic',
      'versus',
      'comparative',
      'contrast',
      'doing',
      'between',
      'when',
    ],
    read: readGrowth,
  },
  {
    asks: ['followers', 'following'],
    isAbout: tokens => has(tokens, 'followers', 'following', 'audience'),
    accepts: ['followers', 'following', 'audience', 'many', 'statistic', 'period', 'doing'],
    read: readFollowers,
  },
  {
    asks: ['profile'],
    isAbout: tokens => has(tokens, 'profile'),
    accepts: ['profile'],
    read: tokens => (has(tokens, 'wh') || has(tokens, 'mine') ? [{ ask: 'profile' }] : null),
  },
  {
    asks: [
      'rank',
      'list',
      'count',
      'share',
      'total',
      'mean',
      'median',
      'ratio',
      'lift',
      'frequency',
      'longestGap',
      'averageGap',
      'trend',
      'engagementRate',
      'summary',
    ],
    isAbout: () => true,
    accepts: [
      ...CONDITIONS,
      'post',
      'posted',
      'metric',
      'many',
      'statistic',
      'percent',
      'ratio',
      'order',
      'comparative',
      'versus',
      'contrast',
      'rest',
      'often',
      'gap',
      'sinceLast',
      'trend',
      'growth',
      'doing',
      'when',
      'unit',
      'per',
      'rank',
      'number',
      'not',
      'between',
    ],
    read: readPostQuestions,
  },
]

export const POSTS = SUBJECTS.at(-1)!

export function accountsFor(subject: Subject, tokens: Token[]): boolean {
  return without(tokens, ...GLUE, ...subject.accepts).length === 0
}
