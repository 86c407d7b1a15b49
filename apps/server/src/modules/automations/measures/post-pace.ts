import type { Account, Post, Sentence } from '@iaa/analytics'
import { countOf, DAY_MS, figure, FORMAT_NOUNS, HOUR_MS, PEERS, say, sayAmount } from '@iaa/analytics'
import type { EvidenceStep } from '@iaa/contracts'
import type { PostLog } from '@iaa/db'
import { median, sortBy } from 'es-toolkit'

import { dayOneEngagement } from './first-day.ts'
import { EARLY_MS } from './post-log.ts'

/** Two counts that are further apart say too little about the time between them. */
const LONGEST_GAP_MS = 13 * HOUR_MS
/** Three likes against one is not a post taking off. */
const SMALLEST_USUAL = 10

/** Between two near counts it is interpolated. Otherwise it is the next later count, which can only be too high. */
function engagementAtAge(
  post: Post,
  age: number,
  log: PostLog,
  syncedAt: number,
): { value: number; isNear: boolean } | null {
  const counts = [
    ...(log[post.id] ?? []),
    { takenAt: post.postedAt + DAY_MS, engagement: dayOneEngagement(post) },
    { takenAt: syncedAt, engagement: post.engagement },
  ].flatMap(({ takenAt, engagement }) =>
    engagement === null ? [] : { age: takenAt - post.postedAt, value: engagement },
  )
  const inOrder = sortBy(counts, ['age'])
  const next = inOrder.findIndex(point => point.age >= age)
  const [before, after] = [inOrder[next - 1], inOrder[next]]
  if (!after) return null
  if (!before || after.age - before.age > LONGEST_GAP_MS)
    return { value: after.value, isNear: after.age - age <= HOUR_MS }
  const share = (age - before.age) / (after.age - before.age)
  return { value: Math.round(before.value + (after.value - before.value) * share), isNear: true }
}

export interface PostPace {
  post: Post
  hours: number
  value: number
  usual: number
  ratio: number
  /** What it is compared with, such as "reel". */
  noun: string
  peerCount: number
  /** Some earlier posts count with a later figure, so the true ratio may be higher. */
  isLowerBound: boolean
}

/** The posts that were between an hour and two days old at an instant. */
export function youngPosts(posts: Post[], at: number): Post[] {
  return posts.filter(({ postedAt }) => postedAt <= at - HOUR_MS && postedAt >= at - EARLY_MS)
}

/** A young post's likes + comments against what the posts before it had at the same age. */
export function postPace({ posts, syncedAt }: Account, log: PostLog, post: Post, at: number): PostPace | null {
  const age = at - post.postedAt
  const earlier = posts.slice(posts.indexOf(post) + 1)
  const alike = earlier.filter(other => other.mediaType === post.mediaType)
  const isSameFormat = alike.length >= PEERS.fewest
  const own = engagementAtAge(post, age, log, syncedAt)
  const peers = (isSameFormat ? alike : earlier)
    .slice(0, PEERS.most)
    .flatMap(peer => engagementAtAge(peer, age, log, syncedAt) ?? [])
  const usual = Math.round(median(peers.map(({ value }) => value)))
  if (!own || peers.length < PEERS.fewest || usual < SMALLEST_USUAL) return null
  return {
    post,
    hours: Math.floor(age / HOUR_MS),
    value: own.value,
    usual,
    ratio: own.value / usual,
    noun: isSameFormat ? FORMAT_NOUNS[post.mediaType] : 'post',
    peerCount: peers.length,
    isLowerBound: peers.some(({ isNear }) => !isNear),
  }
}

export function describePace({ post, hours, value, usual, noun, isLowerBound }: PostPace, name: string): Sentence {
  const amount = sayAmount(figure('likes + comments', 'engagement', value, { postId: post.id }), 'engagement')
  const typical = figure(`typical ${noun} at that age`, 'engagement', usual)
  return say`${name} has ${amount} after ${countOf(hours, 'hour')}. Your typical ${noun} has ${isLowerBound && 'at most '}${typical} by then.`
}

export function paceStep({ noun, peerCount, isLowerBound }: PostPace): EvidenceStep {
  const caveat = isLowerBound ? '. One that was not being watched at that age counts with its next later figure' : ''
  return {
    label: `Typical ${noun} at that age`,
    detail: `The median likes + comments of the ${countOf(peerCount, noun)} before it, at the same age${caveat}`,
  }
}
