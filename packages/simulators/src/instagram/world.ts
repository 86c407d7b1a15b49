import type { SimulatorContext } from '../context.ts'
import type { Accounts } from './accounts.ts'
import type { EndedAccess } from './grants.ts'

/** Ways in which Instagram misbehaves for one account, or behaves in the other of two reported ways. */
export interface Faults {
  /** Answers a Graph request in the simulator's place, unless it returns nothing. */
  intercept?: (url: URL) => Response | undefined | Promise<Response | undefined>
  /** A post that has no insights is left without them in an expanded listing, instead of failing all of it. */
  omitsMissingInsights?: boolean
  /** Metrics that give code 100, for every post or for one. */
  refusedMetrics?: { metric: string; postId?: string }[]
  /** How many times the list of shared accounts comes back empty first. */
  emptyAccountLists?: number
  /** Audience metrics under 100 followers give an error instead of an empty list. */
  refusesSmallAudience?: boolean
  /** What the usage headers report. */
  usage?: { percent: number; minutesToRegain?: number }
  /** A day that ends exactly at `since` is outside the window. */
  excludesWindowStart?: boolean
  /** The last page of posts points to a next one, which is the same page again. */
  repeatsLastPage?: boolean
  /** Only the picture links of the latest reply work. */
  expiresLinksAtOnce?: boolean
}

/** What the simulator's routes share. The maps are keyed by account id. */
export interface World extends SimulatorContext {
  accounts: Accounts
  endedAccess: EndedAccess
  faults: Map<string, Faults>
  requests: Map<string, string[]>
  /** Counts the replies that held picture links. */
  linkEditions: Map<string, number>
}
