import type { Post, Sentence } from '@iaa/analytics'
import {
  baselinePosts,
  countOf,
  DAY_MS,
  excerptOf,
  figure,
  findPeers,
  FORMAT_NOUNS,
  formatMultiple,
  formatNumber,
  formatShortDay,
  HOUR_MS,
  METRIC_WORDS,
  say,
  sayAmount,
  standingOf,
} from '@iaa/analytics'
import { minBy, upperFirst } from 'es-toolkit'

import { namePost } from '../measures/wording.ts'
import type { BriefingFacts } from './facts.ts'
import { followUp } from './ideas.ts'
import type { News, SuggestedAction } from './news.ts'
import { receptionOf } from './reception.ts'

const NEWS_FOR_DAYS = 5
const RECORD = { fewestPosts: 20, fewestMonths: 3, smallestCount: 20, margin: 1.1 }
const MONTH_MS = 30.44 * DAY_MS
/** A reel is being skipped when this many more of each hundred plays end at once. */
const SKIP_POINTS = 12

/** One task for each post, however often it is in the news. */
function tend(post: Post, title: string, why: Sentence): SuggestedAction {
  return { key: `tend:${post.id}`, since: 0, title, why }
}

function keepMoving({ account, now }: BriefingFacts, post: Post): SuggestedAction {
  const name = namePost(post, account, now)
  const waiting = account.recentComments.filter(({ postId, isAnswered }) => postId === post.id && !isAnswered).length
  return waiting > 1
    ? tend(
        post,
        `Answer the comments on ${name}`,
        say`At least ${figure('unanswered comments', 'comments', waiting)} are waiting for you, and people are still arriving.`,
      )
    : tend(post, `Pin ${name} to your profile`, say`Let it be the first thing that its new visitors see.`)
}

function standout(facts: BriefingFacts, post: Post): News[] {
  const { account, now } = facts
  const reception = receptionOf(facts, post)
  if (!reception || reception.verdict === 'usual') return []
  const { verdict, ratio, sentence, evidence } = reception
  const name = namePost(post, account, now)
  const shared = { key: `post:${post.id}`, since: 0, sentence, post, evidence }
  if (verdict === 'behind' && now - post.postedAt > 3 * DAY_MS) return []
  if (verdict === 'behind')
    return [
      {
        ...shared,
        weight: 45,
        title: `${upperFirst(name)} is off to a slow start`,
        task: tend(
          post,
          `Share ${name} to your Story`,
          say`Add a poll or a question, so that followers who missed it have a reason to open it.`,
        ),
      },
    ]
  return [
    {
      ...shared,
      weight: ratio >= 2 ? 80 : 50,
      title: `${upperFirst(name)} is at ${formatMultiple(Math.floor(ratio * 10) / 10)} your usual`,
      idea: followUp(facts, post),
      task: keepMoving(facts, post),
    },
  ]
}

function record(facts: BriefingFacts, post: Post): News[] {
  const { account, now } = facts
  return (['reach', 'engagement', 'saves', 'shares'] as const).flatMap(metric => {
    const value = post[metric] ?? 0
    if (value < RECORD.smallestCount) return []
    const better = account.posts.findIndex(other => other !== post && (other[metric] ?? 0) >= value)
    const since = account.posts.slice(0, better < 0 ? undefined : better).filter(other => other !== post)
    const beaten = since.filter(other => other[metric] !== null)
    if (beaten.length < RECORD.fewestPosts) return []
    const months = Math.floor((post.postedAt - beaten.at(-1)!.postedAt) / MONTH_MS)
    const next = Math.max(...beaten.map(other => other[metric]!))
    if ((better >= 0 && months < RECORD.fewestMonths) || value < next * RECORD.margin) return []
    const isEver = better < 0 && account.hasWholeHistory && beaten.length === since.length
    const span = isEver ? 'yet' : months < 2 ? `of your last ${beaten.length + 1}` : `in ${countOf(months, 'month')}`
    const name = upperFirst(namePost(post, account, now))
    return {
      key: `record:${post.id}`,
      since: 0,
      // It says that the post stands out too, so that is not told again.
      covers: [`post:${post.id}`],
      weight: 82,
      title: `${name} is your ${METRIC_WORDS[metric].highest} post ${span}`,
      sentence: say`It has ${sayAmount(figure(METRIC_WORDS[metric].name, metric, value, { postId: post.id }), metric)}.
        The next best ${isEver ? '' : 'in that time '}has ${figure('next best', metric, next)}.`,
      post,
      evidence: [
        { label: 'Record', detail: `Against ${countOf(beaten.length, 'post')}, without trial reels and collabs` },
      ],
      idea: followUp(facts, post),
      task: keepMoving(facts, post),
    }
  })
}

function skipped({ account, now }: BriefingFacts, post: Post): News[] {
  if (post.skipRate === null || now - post.postedAt < 8 * HOUR_MS) return []
  // The rate is a share of plays, so a young reel compares fairly with finished ones.
  const baseline = baselinePosts(account, post.mediaType, post)
  const peers = baseline.filter(other => other !== post && other.skipRate !== null)
  const standing = standingOf({ ...findPeers(account, post), post, baseline, peers }, ({ skipRate }) => skipRate)
  if (!standing || standing.place > 1 || standing.value < standing.typical + SKIP_POINTS) return []
  const rate = (label: string, reel: Post): Sentence =>
    say`${figure(label, 'percent', Math.round(reel.skipRate!), { postId: reel.id })}`
  const best = minBy(peers, ({ skipRate }) => skipRate!)!
  const name = namePost(post, account, now)
  return [
    {
      key: `skipped:${post.id}`,
      covers: [`post:${post.id}`],
      since: 0,
      weight: 68,
      title: `People are skipping ${name}`,
      sentence: say`${rate('skip rate', post)} of its plays end within three seconds, against
        ${figure('typical skip rate', 'percent', Math.round(standing.typical))} for your typical reel.`,
      post,
      evidence: [
        {
          label: 'Skip rate',
          detail: `Instagram's figure, against the median of your last ${countOf(baseline.length, 'reel')}`,
        },
      ],
      task: tend(
        post,
        `Recut the first three seconds of ${name}`,
        say`Borrow the start of “${excerptOf(best)}”, which loses only ${rate('lowest skip rate', best)}, and try the new cut as a trial reel.`,
      ),
    },
  ]
}

function pickingUp(facts: BriefingFacts, post: Post): News[] {
  const { account, now, postLog } = facts
  const before = postLog[post.id]?.findLast(({ takenAt }) => takenAt <= account.syncedAt - 23 * HOUR_MS)
  if (!before || before.takenAt - post.postedAt < 7 * DAY_MS) return []
  const metric = post.reach !== null && before.reach !== null ? 'reach' : 'engagement'
  const [had, has] = [before[metric], post[metric]]
  const days = (account.syncedAt - before.takenAt) / DAY_MS
  if (had === null || has === null || days > 7 || has - had < Math.max(metric === 'reach' ? 200 : 20, had * 0.2))
    return []
  const noun = FORMAT_NOUNS[post.mediaType]
  const { units } = METRIC_WORDS[metric]
  // Syncs read a post that is past 90 days only once a week.
  const when = days > 1.5 || now - post.postedAt > 90 * DAY_MS ? 'in the past week' : 'since yesterday'

  return [
    {
      key: `revival:${post.id}`,
      since: now - 30 * DAY_MS,
      weight: 75,
      title: `Your ${noun} from ${formatShortDay(post.day)} is picking up again`,
      sentence: say`“${excerptOf(post)}” went from ${figure(`${units} before`, metric, had)} to
        ${sayAmount(figure(units, metric, has, { postId: post.id }), metric)} ${when}.`,
      post,
      evidence: [
        {
          label: 'Picking up',
          detail: `Up ${formatNumber(has - had)} on its last stored count; a fifth or more is news for a post over a week old`,
        },
      ],
      idea: followUp(facts, post),
      task: keepMoving(facts, post),
    },
  ]
}

export function postNews(facts: BriefingFacts): News[] {
  const { account, now, postLog } = facts
  const recent = account.posts.filter(({ postedAt }) => postedAt > now - NEWS_FOR_DAYS * DAY_MS)
  return [
    ...recent.flatMap(post => [...record(facts, post), ...standout(facts, post), ...skipped(facts, post)]),
    ...account.posts.filter(({ id }) => id in postLog).flatMap(post => pickingUp(facts, post)),
  ]
}
