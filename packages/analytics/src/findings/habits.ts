import { medianBy } from 'es-toolkit'

import type { Account } from '../account.ts'
import { postingGaps } from '../formulas/cadence.ts'
import { beatsChance } from '../formulas/chance.ts'
import { followerChange } from '../formulas/followers.ts'
import { metricTrend } from '../formulas/trend.ts'
import { DAY_MS } from '../local-time.ts'
import { perAccount } from '../per-account.ts'
import { figure } from '../present/figures.ts'
import { formatNumber } from '../present/numbers.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayCount } from '../present/say.ts'
import { sayHalves } from '../present/trend.ts'
import type { Metric } from '../query/schema.ts'
import { selectPosts } from '../query/select.ts'
import type { Finding } from './finding.ts'

const SMALLEST_CHANGE_PERCENT = 20
const RECENT_POSTS = 30
const FEWEST_GAPS = 5

type Draft = Pick<Finding, 'id' | 'kind' | 'title' | 'action' | 'sampleSize' | 'strength'> & {
  sentence: Sentence
  method: string
}

function trendDraft(account: Account, metric: Metric): Draft | null {
  const trend = metricTrend(account, account.posts, metric)
  if (!trend?.isClear || Math.abs(trend.percent ?? 0) < SMALLEST_CHANGE_PERCENT) return null
  const isUp = trend.recent > trend.earlier
  return {
    id: `${isUp ? 'works' : 'slipped'}:trend:${metric}`,
    kind: isUp ? 'works' : 'slipped',
    title: `Your ${metric} is ${isUp ? 'rising' : 'down'}`,
    sentence: say`${sayHalves(trend, metric)}.`,
    action: isUp
      ? 'Note what your latest posts have in common.'
      : 'Revisit the subject and format of your best earlier posts.',
    method: 'The medians of two runs of posts, which a rank test puts beyond chance',
    sampleSize: trend.postsEach * 2,
    strength: isUp ? 3 : 5,
  }
}

const resultsDraft = perAccount(account => trendDraft(account, 'engagement') ?? trendDraft(account, 'reach'))

function silenceDraft(account: Account, now: number): Draft | null {
  const gaps = postingGaps(account.posts.slice(0, RECENT_POSTS))
  if (gaps.length < FEWEST_GAPS) return null
  const usual = medianBy(gaps, gap => gap.days)
  const silent = Math.floor((now - account.posts[0]!.postedAt) / DAY_MS)
  if (silent < 7 || silent < usual * 4) return null
  return {
    id: 'slipped:silence',
    kind: 'slipped',
    title: 'You have gone quiet',
    sentence: say`Your last post was ${figure('days since the last post', 'days', silent)} days ago;
      you usually leave ${sayCount(figure('usual gap', 'days', Math.max(1, Math.round(usual))), 'day')}.`,
    action: 'Post something simple this week.',
    method: 'At least a week, and four times the median gap between recent posts',
    sampleSize: gaps.length + 1,
    strength: 8,
  }
}

function paceDraft(account: Account, now: number): Draft | null {
  const [recent, both] = [28, 112].map(lastDays => selectPosts(account, { period: { lastDays } }, now).length) as [
    number,
    number,
  ]
  const before = (both - recent) / 3
  // At a steady pace a quarter of the 16 weeks' posts fall in the last four.
  const z = (recent - both / 4) / Math.sqrt((both * 3) / 16)
  if (both === account.posts.length || !(z < 0 && beatsChance(z))) return null
  return {
    id: 'slipped:pace',
    kind: 'slipped',
    title: 'You are posting less',
    sentence: say`You published ${sayCount(figure('posts in the last four weeks', 'posts', recent), 'post')} in the
      last four weeks, against about ${figure('usual posts in four weeks', 'posts', Math.round(before))} every four
      weeks before.`,
    action: 'Pick a pace that you can keep, and plan next week ahead.',
    method: 'Posts in the last four weeks against the twelve weeks before',
    sampleSize: both,
    strength: Math.abs(z) + 1,
  }
}

function lossDraft(account: Account, now: number): Draft | null {
  const month = followerChange(account, { lastDays: 30 }, now)
  if (!month?.isWhole || -month.change < Math.max(10, month.start.followers * 0.005)) return null
  return {
    id: 'slipped:followers',
    kind: 'slipped',
    title: 'You are losing followers',
    sentence: say`You are down
      ${figure('change in the last 30 days', 'followerChange', month.change, { display: formatNumber(-month.change) })}
      followers in the last 30 days.`,
    action: 'Look at what you posted on the days with the most unfollows.',
    method: "Today's count against the snapshot from 30 days ago",
    sampleSize: selectPosts(account, { period: { lastDays: 30 } }, now).length,
    strength: 6,
  }
}

/** Changes over time: results, pace and followers. */
export function habitFindings(account: Account, now: number): Finding[] {
  // Nothing is known of the time since the last sync, so it must not count as silence.
  const knownUntil = Math.min(now, account.syncedAt)
  const drafts = [
    resultsDraft(account),
    silenceDraft(account, knownUntil) ?? paceDraft(account, knownUntil),
    lossDraft(account, now),
  ]
  return drafts
    .filter(draft => draft !== null)
    .map(({ sentence, method, ...draft }) => ({
      ...draft,
      detail: sentence.text,
      figures: sentence.figures,
      evidence: [{ label: draft.title, detail: method }],
    }))
}
