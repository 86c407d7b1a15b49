import { maxBy, uniq, zip } from 'es-toolkit'

import type { Account } from '../account.ts'
import { audienceGap } from '../formulas/audience.ts'
import { BEST_TIMES } from '../formulas/best-times.ts'
import { trackingSince } from '../formulas/followers.ts'
import { DAY_MS } from '../local-time.ts'
import { groupPosts } from '../query/groups.ts'
import type { Query } from '../query/schema.ts'
import { selectPosts } from '../query/select.ts'

// A data chip is a question that the reader answers without a model. An open one needs a model.

const RECENT_POSTS = 60
const FOLLOW_UPS = 3

interface Suggestion {
  ask: Query['ask']
  text: string | false | undefined
}

interface ChipOptions {
  /** Advice and writing are offered too. */
  hasModel?: boolean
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

function openStarters({ posts }: Account): string[] {
  return posts.length > 0
    ? ['What should I post this week?', 'Write three hooks in my voice', 'How can I grow faster?']
    : ['What should my first posts be?', 'Help me write my bio']
}

/** Questions worth asking about this account, most interesting first. There are always at least three. */
export function starterQuestions(account: Account, now: number, limit = 4, { hasModel }: ChipOptions = {}): string[] {
  const data = suggestionsFor(account, now).flatMap(({ text }) => text || [])
  return (hasModel ? zip(data, openStarters(account)).flat().filter(Boolean) : data).slice(0, limit)
}

function isWide({ filter, among, compare }: Query): boolean {
  return !filter?.period && !filter?.last && !filter?.postIds && !among && !compare
}

/** Each with the asks that it follows, and when. */
const NEXT_STEPS: [text: string, after: Query['ask'][], fits?: (query: Query) => boolean][] = [
  ['And the lowest?', ['rank'], ({ order }) => order !== 'lowest'],
  ['And the highest?', ['rank'], ({ order }) => order === 'lowest'],
  ['Show the top 5', ['rank'], ({ limit, filter }) => !limit && !filter?.postIds],
  ['Which of those did best?', ['count'], ({ compare, groupBy }) => !compare && !groupBy],
  ['And the average?', ['total', 'median']],
  ['And the median?', ['mean']],
  ['What about the last 90 days?', ['rank', 'total', 'mean', 'median'], isWide],
  ['Which format does best?', ['mean', 'bestTimes'], ({ groupBy }) => groupBy !== 'format'],
  ['How often do I post?', ['count', 'bestTimes']],
  ['What was my longest gap between posts?', ['frequency']],
  ['Which day do I post most?', ['frequency']],
  ['Am I growing?', ['followers']],
  ['Which week did I gain the most followers?', ['growth']],
  ['What are my top cities?', ['audience'], ({ groupBy }) => groupBy !== 'city'],
  ['How old are my followers?', ['audience'], ({ groupBy }) => groupBy !== 'age'],
  ['What are my top countries?', ['audience'], ({ groupBy }) => groupBy !== 'country'],
  ['Is my engagement going up or down?', ['engagementRate']],
  ['What should I charge for a reel?', ['engagementRate']],
  ['And for a reel?', ['price'], ({ deliverable }) => deliverable === 'story'],
  ['And for a story?', ['price'], ({ deliverable }) => deliverable !== 'story'],
  ['What is my engagement rate?', ['price']],
]

const OPEN_STEPS: Partial<Record<Query['ask'], string>> = {
  rank: 'What can I learn from that?',
  list: 'Suggest a follow-up post',
  price: 'Write a reply to a brand with that price',
  audience: 'What should I post for this audience?',
  bestTimes: 'Plan my next week of posts',
  followers: 'How can I grow faster?',
  growth: 'How can I grow faster?',
  engagementRate: 'How can I raise it?',
}

/** Chips to show under the answer to a query. */
export function followUpsFor(account: Account, query: Query, now: number, { hasModel }: ChipOptions = {}): string[] {
  const steps = NEXT_STEPS.filter(([, after, fits]) => after.includes(query.ask) && (fits?.(query) ?? true))
  const others =
    steps.length < FOLLOW_UPS
      ? suggestionsFor(account, now).flatMap(({ ask, text }) => (ask !== query.ask && text) || [])
      : []
  const data = uniq([...steps.map(([text]) => text), ...others])
  return (hasModel ? [OPEN_STEPS[query.ask] ?? 'What should I do about that?', ...data] : data).slice(0, FOLLOW_UPS)
}

/** Whether a text is one of our own data chips, which need no model whatever they ask. */
export function isDataChip(text: string, account: Account, now: number): boolean {
  return NEXT_STEPS.some(([step]) => step === text) || starterQuestions(account, now, Infinity).includes(text)
}
