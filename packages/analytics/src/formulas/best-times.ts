import { groupBy, maxBy, meanBy, minBy } from 'es-toolkit'

import type { Account, Post } from '../account.ts'
import type { Group, PostGrouping } from '../query/groups.ts'
import { groupPosts } from '../query/groups.ts'
import { selectPosts } from '../query/select.ts'
import { beatsChance, rankTest } from './chance.ts'
import { followersAt } from './followers.ts'
import { setsBaseline } from './typical.ts'

export const BEST_TIMES = { days: 90, fewestPosts: 10, fewestInSlot: 3, slots: 3 }

/** Scores are (likes + comments + saves) ÷ followers at the time, in percent. */
export interface Slot {
  weekday: number
  hour: number
  score: number
  posts: number
}

export interface Pattern {
  /** In their natural order. */
  groups: { label: string; score: number; posts: number }[]
  /** The best group, if its lead is more than chance. */
  leader: string | null
  /** The worst, likewise. */
  laggard: string | null
}

export interface BestTimes {
  hasEnoughPosts: boolean
  /** Posts in the 90 days, and how many of them could not be scored. */
  postCount: number
  leftOut: number
  /** Up to three slots of at least three posts, best first. Never padded. */
  top: Slot[]
  /** Every slot that has a post, best first. */
  slots: Slot[]
  /** The score of each post that has one. */
  scores: Map<Post, number>
  byBand: Pattern
  byWeekday: Pattern
}

function findPattern(scores: Map<Post, number>, by: PostGrouping): Pattern {
  const posts = [...scores.keys()]
  const groups = groupPosts(posts, by).map(group => ({
    ...group,
    score: meanBy(group.posts, post => scores.get(post)!),
  }))
  const candidates = groups.filter(group => group.posts.length >= BEST_TIMES.fewestInSlot)
  const test = rankTest([...scores.values()])
  function ifClear(group: Group | undefined, direction: 1 | -1): string | null {
    const members = new Set(group?.posts)
    const z = test(index => members.has(posts[index]!))
    return group && z * direction > 0 && beatsChance(z, candidates.length) ? group.label : null
  }
  const [best, worst] = [maxBy(candidates, group => group.score), minBy(candidates, group => group.score)]
  return {
    groups: groups.map(({ label, score, posts }) => ({ label, score, posts: posts.length })),
    leader: ifClear(best, 1),
    laggard: worst === best ? null : ifClear(worst, -1),
  }
}

export function bestTimes(account: Account, now: number, pool?: Post[]): BestTimes {
  const posts = selectPosts(account, { period: { lastDays: BEST_TIMES.days } }, now, pool).filter(setsBaseline)
  const scores = new Map<Post, number>()
  for (const post of posts) {
    const followers = followersAt(account, post.postedAt)
    if (post.engagement !== null && followers > 0)
      scores.set(post, ((post.engagement + (post.saves ?? 0)) / followers) * 100)
  }
  const slots = Object.values(groupBy([...scores.keys()], post => post.weekday * 24 + post.hour))
    .map(members => ({
      weekday: members[0]!.weekday,
      hour: members[0]!.hour,
      score: meanBy(members, post => scores.get(post)!),
      posts: members.length,
    }))
    // Equal means can differ in their last bits when they are sums of different lengths.
    .sort((a, b) => Math.round((b.score - a.score) * 1e9) || b.posts - a.posts)
  const hasEnoughPosts = posts.length >= BEST_TIMES.fewestPosts && scores.size > 0
  return {
    hasEnoughPosts,
    postCount: posts.length,
    leftOut: posts.length - scores.size,
    top: hasEnoughPosts ? slots.filter(slot => slot.posts >= BEST_TIMES.fewestInSlot).slice(0, BEST_TIMES.slots) : [],
    slots,
    scores,
    byBand: findPattern(scores, 'timeOfDay'),
    byWeekday: findPattern(scores, 'weekday'),
  }
}
