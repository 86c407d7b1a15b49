import type { Account, Metric, PeerGroup, Post, Sentence } from '@iaa/analytics'
import {
  allSettledPosts,
  countOf,
  DAY_MS,
  excerptOf,
  figure,
  findPeers,
  FORMAT_NOUNS,
  formatDateTime,
  HOUR_MS,
  METRIC_WORDS,
  note,
  ordinalOf,
  PEERS,
  postFigure,
  postsAbout,
  rankPosts,
  say,
  sayAll,
  sayAmount,
  SETTLING_DAYS,
} from '@iaa/analytics'

import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'
import { advise } from './performance/advice.ts'
import { postsOnSubject, questionsSection, saySubject } from './performance/surroundings.ts'
import type { Verdict } from './performance/verdict.ts'
import { isTooEarly, judgePost, peerNoun, responseFigures, sayVerdict, sayWhatMoved } from './performance/verdict.ts'
import { recentPosts } from './shared/habits.ts'
import { ANSWER, cards, list, report, section } from './shared/report.ts'

const ID = 'post-performance'
const CARD_METRICS: Metric[] = ['reach', 'saves']

function describeComparison(group: PeerGroup, { metric }: Verdict): string {
  const { basis, ageMs, isSameFormat, post } = group
  const age =
    ageMs < HOUR_MS
      ? 'under an hour'
      : ageMs < 2 * DAY_MS
        ? countOf(Math.floor(ageMs / HOUR_MS), 'hour')
        : countOf(Math.floor(ageMs / DAY_MS), 'day')
  return sayAll(
    basis === 'dayOne' && "Every post is compared as it stood 24 hours after posting; the cards show today's totals.",
    basis === 'early' && `It was ${age} old at the last sync, and the posts that it is compared with have had longer.`,
    basis === 'totals' && ageMs < 7 * DAY_MS && `It is ${age} old, so it may still gain a little on the older ones.`,
    !isSameFormat && `You have too few other ${FORMAT_NOUNS[post.mediaType]}s, so it is compared with every format.`,
    metric !== 'engagement' && `Like counts are hidden, so it is judged on ${METRIC_WORDS[metric].name}.`,
  ).text
}

function sayOverallRank(account: Account, post: Post, { metric }: Verdict): Sentence | null {
  const ranked = rankPosts(account.posts, metric, account)
  const own = post[metric]
  return own === null
    ? null
    : say`By ${METRIC_WORDS[metric].name} so far, it is
      ${ordinalOf(ranked.filter(({ value }) => value > own).length + 1)} of your
      ${figure('posts ranked', 'posts', ranked.length)}
      posts${ranked.length < account.posts.length && ' with a known count'}.`
}

function withoutPeers(context: ToolContext, post: Post, group: PeerGroup): ToolOutcome {
  const { account } = context
  const own = postFigure(post, 'engagement', account, ANSWER)
  const figures = responseFigures(group)
  return report(context, {
    answer: [
      sayAll(
        own && say`This ${FORMAT_NOUNS[post.mediaType]} has ${sayAmount(own, 'engagement')}.`,
        `There is no verdict yet: that takes known counts for this post and ${PEERS.fewest} others that are at least ${SETTLING_DAYS} days old.`,
      ),
      cards(account, [post], CARD_METRICS),
    ],
    sample: [post],
    detail: [figures.length > 0 && { type: 'figures', figures }],
    nextStep: 'Publish a few more posts in the same format, then run this again. This run cost no credit.',
    evidence: [],
    isFree: true,
  })
}

function run(context: ToolContext): ToolOutcome {
  const { account, now, inputs } = context
  const post = account.posts.find(({ id }) => id === inputs.post) ?? account.posts[0]
  if (!post)
    return report(context, {
      answer: [say`There is no post to analyze yet.`],
      sample: [],
      nextStep: 'Publish a post, and come back a day later. This run cost no credit.',
      evidence: [],
      isUnavailable: true,
      isFree: true,
    })
  const group = findPeers(account, post)
  const verdict = judgePost(group)
  if (!verdict) return withoutPeers(context, post, group)

  const noun = peerNoun(group)
  const [leader] = rankPosts(group.peers, verdict.metric, account)
  const bestPeer = account.posts.find(({ id }) => id === leader!.post.id)
  const sameSubject = [
    ...postsOnSubject(account, post),
    ...(post.caption ? postsAbout(account, excerptOf(post), recentPosts(account)) : []),
  ].find(other => other !== post && other !== bestPeer)
  const { repeat, change } = advise(account, group, bestPeer, now)
  const figures = responseFigures(group)
  const [settled] = allSettledPosts(account)
  const comparison = describeComparison(group, verdict)
  return report(context, {
    answer: [
      sayVerdict(group, verdict),
      cards(account, [post], CARD_METRICS),
      comparison !== '' && note(comparison),
      isTooEarly(group, verdict) &&
        settled && {
          type: 'offer',
          label: 'Analyze your latest finished post',
          opens: 'tool',
          toolId: ID,
          values: { post: settled.id },
        },
    ],
    sample: [post, ...group.peers],
    detail: [
      ...section('Reach or response?', sayWhatMoved(group), figures.length > 0 && { type: 'figures', figures }),
      ...section(
        'What to take from it',
        list([repeat, change]),
        saySubject(account, post),
        note('I see the numbers and the caption, not the pictures, so causes are guesses.'),
      ),
      ...questionsSection(account, post),
      ...section(
        'Posts to compare it with',
        sayAll(
          !isTooEarly(group, verdict) && sayOverallRank(account, post, verdict),
          `Here is the best ${noun} from around that time${sameSubject ? ', then a recent post on a like subject' : ''}.`,
        ),
        cards(account, [bestPeer, sameSubject], CARD_METRICS),
      ),
    ],
    nextStep: isTooEarly(group, verdict)
      ? 'Answer its comments while it is fresh, and run this again after ' +
        `${formatDateTime(post.postedAt + SETTLING_DAYS * DAY_MS, account.timeZone)}. This run cost no credit.`
      : `For your next ${FORMAT_NOUNS[post.mediaType]}, ${change.action}.`,
    evidence: [
      {
        label: 'Compared with',
        detail:
          `The ${countOf(group.baseline.length, noun)} of its time, by ` +
          `${METRIC_WORDS[verdict.metric].name}${group.basis === 'dayOne' ? ' after 24 hours' : ''}. ` +
          '“Typical” is their median',
      },
      {
        label: 'Verdict',
        detail: 'Better or worse means outside the middle half of those posts, with a gap of at least a fifth',
      },
    ],
    isFree: isTooEarly(group, verdict),
    followUps: [`What is my best ${noun}?`, 'What is working for me?'],
  })
}

export const postPerformance: ToolDefinition = {
  id: ID,
  name: 'Post performance analysis',
  description: 'How a post did against your usual, and what to repeat',
  group: 'analyze',
  tier: 'advanced',
  inputs: [{ key: 'post', label: 'Post', type: 'post', isOptional: true, placeholder: 'Latest post' }],
  pinInputs: (inputs, { posts: [latest] }) => ({ ...(latest && { post: latest.id }), ...inputs }),
  run,
}
