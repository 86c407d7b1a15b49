import type { Account, Filter, Metric, Post, Query } from '@iaa/analytics'
import { answerQuery } from '@iaa/analytics'
import type { Block, Result, Scope } from '@iaa/contracts'
import { figuresOf, scopeSchema } from '@iaa/contracts'

export interface AccountAtTime {
  account: Account
  now: number
}

const NO_INSIGHTS = {
  reach: null,
  saves: null,
  shares: null,
  views: null,
  watchSeconds: null,
  skipRate: null,
  follows: null,
  profileVisits: null,
  bioLinkTaps: null,
}
const NO_CONTENT = {
  caption: null,
  foldedCaption: '',
  hashtags: [],
  permalink: '',
  likes: null,
  comments: null,
  engagement: null,
  labels: { subject: null, hook: null, isSponsored: null },
}
const INSIGHTS = Object.keys(NO_INSIGHTS) as Metric[]

/** Anything else reads posts. */
const SCOPES_OF_ASK: Partial<Record<Query['ask'], Scope[]>> = {
  profile: ['profile'],
  following: ['profile'],
  followers: ['profile'],
  growth: ['insights'],
  unfollows: ['insights'],
  stories: ['insights'],
  reachSplit: ['insights'],
  audience: ['demographics'],
  engagementRate: ['posts', 'profile'],
  price: ['posts', 'profile'],
  summary: ['posts', 'profile'],
  bestTimes: ['posts', 'insights'],
}

function scopesNeeded({ ask, metrics = [], filter = {}, among, compare = [], groupBy }: Query): Scope[] {
  const filters: Filter[] = [filter, among ?? {}, ...compare]
  const used = [...metrics, ...filters.flatMap(({ bounds = [] }) => bounds.map(bound => bound.metric))]
  const readsHistory = ask === 'followers' && filters.some(({ period }) => period)
  const isInsightTotal =
    ['total', 'mean', 'median'].includes(ask) &&
    used.length > 0 &&
    used.every(metric => INSIGHTS.includes(metric)) &&
    !groupBy &&
    filters.every(part => Object.keys(part).every(key => key === 'period'))
  if (readsHistory || isInsightTotal) return ['insights']
  return [
    ...(SCOPES_OF_ASK[ask] ?? ['posts']),
    ...used.flatMap((metric): Scope[] =>
      INSIGHTS.includes(metric) ? ['insights'] : metric === 'engagementRate' ? ['profile'] : [],
    ),
  ]
}

/** An allowed answer adds context of its own, so what it must not draw on is taken away first. */
function redact(account: Account, allows: (scope: Scope) => boolean): Account {
  const hidden = { ...(!allows('insights') && NO_INSIGHTS), ...(!allows('posts') && NO_CONTENT), dayOne: null }
  return {
    ...account,
    posts: account.posts.map(post => ({ ...post, ...hidden })),
    ...(!allows('profile') && {
      profile: { ...account.profile, username: '', name: null, biography: '', website: null, follows: 0 },
    }),
    ...(!allows('posts') && {
      recentComments: [],
      stories: account.stories.map(story => ({ ...story, caption: null })),
    }),
    ...(!allows('insights') && {
      followerHistory: account.followerHistory.slice(-1),
      dailyFollows: [],
      stories: [],
      reachSplits: [],
    }),
    ...(!allows('demographics') && { demographics: null }),
  }
}

/** The only way from an account to a model: its view and every tool read through this, so scopes hold for all. */
export class ScopedAccount {
  readonly scopes: Scope[]
  readonly account: Account
  readonly now: number
  /** Empty without the `posts` scope, under which the engine still needs posts for their insights. */
  readonly visiblePosts: Post[]
  /** What may be read of each visible post. */
  readonly metrics: Metric[]

  constructor({ account, now }: AccountAtTime, scopes: Scope[] = scopeSchema.options) {
    this.scopes = scopeSchema.options.filter(scope => scopes.includes(scope))
    const isWhole = this.scopes.length === scopeSchema.options.length
    this.account = isWhole ? account : redact(account, scope => this.allows(scope))
    this.now = now
    this.visiblePosts = this.allows('posts') ? this.account.posts : []
    this.metrics = ['likes', 'comments', 'engagement', ...(this.allows('insights') ? INSIGHTS : [])]
  }

  allows(scope: Scope): boolean {
    return this.scopes.includes(scope)
  }

  /** Null if the query reaches outside the scopes. */
  read(query: Query): Result | null {
    if (!scopesNeeded(query).every(scope => this.allows(scope))) return null
    const result = answerQuery(this.account, query, this.now)
    return { ...result, blocks: result.blocks.filter(block => this.#mayShow(block, query, result)) }
  }

  /** Post dates and the follower count stay in the account because formulas need them, so blocks that state them are dropped. */
  #mayShow(block: Block, { ask }: Query, { isUnavailable }: Result): boolean {
    if (block.type === 'posts') return this.allows('posts')
    const countsSegment = ask === 'audience' && !isUnavailable
    return (
      countsSegment ||
      this.allows('profile') ||
      this.allows('insights') ||
      figuresOf(block).every(({ measure }) => measure !== 'followers')
    )
  }
}
