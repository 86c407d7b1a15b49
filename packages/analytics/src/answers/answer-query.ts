import type { Result } from '@iaa/contracts'
import { uniq, uniqBy } from 'es-toolkit'

import type { Account } from '../account.ts'
import { dataAgeStep } from '../present/evidence.ts'
import { refusalOf } from '../query/refusals.ts'
import type { Query } from '../query/schema.ts'
import { mergeFilters } from '../query/select.ts'
import { answerAudience } from './audience.ts'
import { answerBestTimes } from './best-times.ts'
import { answerComments } from './comments.ts'
import { answerComparison } from './comparison.ts'
import { answerFollowers, answerGrowth } from './followers.ts'
import { answerGroups } from './groups.ts'
import { answerLift } from './lift.ts'
import { answerFindings, answerSummary } from './overview.ts'
import { answerList, answerRank } from './posts.ts'
import { answerFollowing, answerProfile } from './profile.ts'
import { answerEngagementRate, answerPrice } from './rates.ts'
import { answerRatio } from './ratios.ts'
import { answerReachSplit } from './reach-split.ts'
import { answerFrequency, answerGaps, answerTrend } from './rhythm.ts'
import type { Answer, Asked } from './selection.ts'
import { answerStories } from './stories.ts'
import { followUpsFor } from './suggestions.ts'
import { answerCount, answerShare, answerStatistic } from './totals.ts'
import { answerUnfollows } from './unfollows.ts'

type Answerer = (asked: Asked) => Answer

function joinAnswers(answers: Answer[]): Answer {
  return {
    blocks: answers.flatMap(answer => answer.blocks),
    evidence: uniqBy(
      answers.flatMap(answer => answer.evidence),
      step => step.label + step.detail,
    ),
    ...(answers.every(answer => answer.isUnavailable) && { isUnavailable: true }),
  }
}

/** For an answer that is given once for each side of a comparison. */
function repeated(single: Answerer): Answerer {
  return asked => {
    const { compare, ...query } = asked.query
    return compare?.length
      ? joinAnswers(
          compare.map(side => single({ ...asked, query: { ...query, filter: mergeFilters(query.filter, side) } })),
        )
      : single(asked)
  }
}

/** For an answer that is given once for each metric. */
function perMetric(single: Answerer): Answerer {
  return asked => {
    const metrics = uniq(asked.query.metrics ?? [])
    return metrics.length > 1
      ? joinAnswers(metrics.map(metric => single({ ...asked, query: { ...asked.query, metrics: [metric] } })))
      : single(asked)
  }
}

function grouped(single: Answerer, groups: Answerer = perMetric(answerGroups)): Answerer {
  return repeated(asked => (asked.query.groupBy ? groups : single)(asked))
}

/** For a statistic, whose sides go on one chart. */
function charted(single: Answerer): Answerer {
  return asked => (asked.query.compare?.length && !asked.query.groupBy ? answerComparison : grouped(single))(asked)
}

const ANSWERERS: Record<Query['ask'], Answerer> = {
  rank: grouped(answerRank),
  list: repeated(answerList),
  count: charted(answerCount),
  share: grouped(perMetric(answerShare)),
  total: charted(answerStatistic),
  mean: charted(answerStatistic),
  median: charted(answerStatistic),
  ratio: grouped(answerRatio, answerGroups),
  lift: repeated(perMetric(answerLift)),
  frequency: charted(answerFrequency),
  longestGap: repeated(answerGaps),
  averageGap: repeated(answerGaps),
  trend: repeated(perMetric(answerTrend)),
  followers: repeated(answerFollowers),
  following: answerFollowing,
  growth: answerGrowth,
  unfollows: repeated(answerUnfollows),
  audience: answerAudience,
  engagementRate: asked => {
    // Of chosen posts it is the mean over all of them; only the account's own rate stops at the last 12.
    const { filter = {}, among, compare, groupBy } = asked.query
    const isOwnRate = Object.keys(filter).length === 0 && !among && !compare?.length && !groupBy
    return isOwnRate
      ? answerEngagementRate(asked)
      : charted(answerStatistic)({ ...asked, query: { ...asked.query, ask: 'mean', metrics: ['engagementRate'] } })
  },
  bestTimes: repeated(answerBestTimes),
  price: answerPrice,
  findings: answerFindings,
  summary: repeated(answerSummary),
  profile: answerProfile,
  stories: repeated(answerStories),
  reachSplit: answerReachSplit,
  comments: repeated(answerComments),
}

/** Answers several queries as one result, in order. Throws for one that it could answer only in part. */
export function answerQueries(account: Account, queries: [Query, ...Query[]], now: number): Result {
  const refusal = queries.map(refusalOf).find(Boolean)
  if (refusal) throw new Error(refusal)
  const { evidence, ...answer } = joinAnswers(queries.map(query => ANSWERERS[query.ask]({ account, query, now })))
  return {
    ...answer,
    evidence: [...evidence, dataAgeStep(account, now)],
    answeredBy: 'analyst',
    followUps: followUpsFor(account, queries.at(-1)!, now),
  }
}

export function answerQuery(account: Account, query: Query, now: number): Result {
  return answerQueries(account, [query], now)
}
