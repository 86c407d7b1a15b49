import { maxBy } from 'es-toolkit'

import type { Account } from '../account.ts'
import { audienceGap } from '../formulas/audience.ts'
import { BEST_TIMES } from '../formulas/best-times.ts'
import { trackingSince } from '../formulas/followers.ts'
import { DAY_MS } from '../local-time.ts'
import { groupPosts } from '../query/groups.ts'
import type { Query } from '../query/schema.ts'
import { selectPosts } from '../query/select.ts'

// Every question here is one that the reader answers without a model.

const RECENT_POSTS = 60
const FOLLOW_UPS = 3

interface Suggestion {
  ask: Query['ask']
  text: string | false | undefined
}

function suggestionsFor(account: Account, now: number): Suggestion[] {
  const recent = account.posts.slice(0, RECENT_POSTS)
  const hasPosts = recent.length > 0
  const [usual, other] = groupPosts(recent, 'format')
    .sort((a, b) => b.posts.length - a.posts.length)
    .map(({ label }) => label.toLowerCase().replace('videos', 'feed videos'))
  const tag = maxBy(
    groupPosts(recent, 'hashtag').filter(({ posts }) => posts.length >= 3 && posts.length <= recent.length * 0.7),
    ({ posts }) => posts.length,
  )
  const inWindow = selectPosts(account, { period: { lastDays: BEST_TIMES.days } }, now, recent).length
  return [
    { ask: 'list', text: hasPosts && 'How did my latest post do?' },
    { ask: 'mean', text: other && `Do my ${usual} or ${other} get more likes?` },
    { ask: 'bestTimes', text: inWindow >= BEST_TIMES.fewestPosts && 'When is my best time to post?' },
    {
      ask: 'rank',
      text: hasPosts && `What are my top 3 posts by ${recent.some(post => post.saves !== null) ? 'saves' : 'likes'}?`,
    },
    {
      ask: 'growth',
      text: trackingSince(account) <= now - 7 * DAY_MS && 'How many followers did I gain in the past week?',
    },
    { ask: 'mean', text: tag && `Do posts with ${tag.label} get more likes than those without?` },
    { ask: 'audience', text: !audienceGap(account) && 'Who is my audience?' },
    { ask: 'engagementRate', text: hasPosts && 'What is my engagement rate?' },
    { ask: 'price', text: hasPosts && 'What should I charge for a reel?' },
    { ask: 'followers', text: 'How many followers do I have?' },
    { ask: 'summary', text: 'How is my account doing?' },
    { ask: 'profile', text: 'What is my bio?' },
  ]
}

/** Questions worth asking about this account, most interesting first. There are always at least three. */
export function starterQuestions(account: Account, now: number, limit = 4): string[] {
  return suggestionsFor(account, now)
    .flatMap(({ text }) => text || [])
    .slice(0, limit)
}

function nextSteps(query: Query): (string | false)[] {
  const isWide =
    !query.filter?.period && !query.filter?.last && !query.filter?.postIds && !query.among && !query.compare
  const narrower = isWide && 'What about the last 90 days?'
  const steps: Partial<Record<Query['ask'], (string | false)[]>> = {
    rank: [
      query.order === 'lowest' ? 'And the highest?' : 'And the lowest?',
      !query.limit && 'Show the top 5',
      narrower,
    ],
    count: [!query.compare && !query.groupBy && 'Which of those did best?', 'How often do I post?'],
    total: ['And the average?', narrower],
    mean: ['And the median?', narrower, query.groupBy !== 'format' && 'Which format does best?'],
    median: ['And the average?', narrower],
    frequency: ['What was my longest gap between posts?', 'Which day do I post most?'],
    followers: ['Am I growing?'],
    growth: ['Which week did I gain the most followers?'],
    audience: [
      query.groupBy !== 'city' && 'What are my top cities?',
      query.groupBy !== 'age' && 'How old are my followers?',
      query.groupBy !== 'country' && 'What are my top countries?',
    ],
    engagementRate: ['Is my engagement going up or down?', 'What should I charge for a reel?'],
    price: [query.deliverable === 'story' ? 'And for a reel?' : 'And for a story?', 'What is my engagement rate?'],
    bestTimes: ['Which format does best?', 'How often do I post?'],
  }
  return steps[query.ask] ?? []
}

export function followUpsFor(account: Account, query: Query, now: number): string[] {
  const steps = nextSteps(query).filter(step => step !== false)
  const others =
    steps.length < FOLLOW_UPS
      ? suggestionsFor(account, now).flatMap(({ ask, text }) => (ask !== query.ask && text) || [])
      : []
  return [...new Set([...steps, ...others])].slice(0, FOLLOW_UPS)
}
