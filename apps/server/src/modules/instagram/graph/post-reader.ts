import { chunk, dropRightWhile } from 'es-toolkit'

import type { GraphClient } from './client.ts'
import { GraphFailure, optional, orFailure } from './failure.ts'
import { MetricReader } from './insights.ts'
import type { ListedPost, Listing } from './media.ts'
import { insightsOf, listMedia, POST_METRICS } from './media.ts'

const CALLS_AT_ONCE = 5
const SMALL_PAGE = 10

export interface PostPage extends Listing {
  /** Some insights are missing for a reason that may pass. */
  hasGaps: boolean
  /** Instagram began to repeat itself, so the listing ends here though older posts may exist. */
  isCutShort: boolean
  /** What stopped the reading of insights. The posts are good all the same. */
  interruption?: GraphFailure
}

interface Source {
  graph: GraphClient
  igUserId: string
  /** The insights of posts older than this are false. */
  insightsSince: Date
  /** Which of these posts are known to date from before the account turned professional. */
  findPredating: (postIds: string[]) => Promise<Set<string>>
}

/** Reads pages of posts with as many insights as Instagram will give, in as few calls as it allows. A listing never depends on its insights. */
export class PostReader {
  /** Undefined until a reply has shown it either way. */
  hasInsightsPermission: boolean | undefined
  readonly #source: Source
  readonly #metrics: MetricReader

  constructor(source: Source, { skipsInsights }: { skipsInsights: boolean }) {
    this.#source = source
    this.#metrics = new MetricReader(source.graph, POST_METRICS)
    this.hasInsightsPermission = skipsInsights ? false : undefined
  }

  /** `lastId` is that of the last post on the page before. */
  async readPage(after: string | null, limit: number, lastId?: string): Promise<PostPage> {
    const expanded = this.hasInsightsPermission === false ? undefined : await this.#listWithInsights(after, limit)
    const listing = expanded ?? (await this.#listPlainly(after, limit))
    const isCutShort = after !== null && (listing.next === after || (!!lastId && listing.posts.at(-1)?.id === lastId))
    const page: PostPage = { ...listing, next: isCutShort ? null : listing.next, isCutShort, hasGaps: false }
    if (this.hasInsightsPermission !== false) {
      const outcome = await orFailure(this.#fillInsights(page, after, !expanded))
      page.interruption = outcome instanceof GraphFailure ? outcome : undefined
    }
    if (page.posts.some(post => post.insights || post.predatesInsights)) this.hasInsightsPermission = true
    for (const post of page.posts) if (this.#isTooOld(post)) post.insights = null
    return page
  }

  #isTooOld(post: ListedPost): boolean {
    return post.postedAt < this.#source.insightsSince
  }

  #listWithInsights(after: string | null, limit: number): Promise<Listing | undefined> {
    return optional(listMedia(this.#source.graph, this.#source.igUserId, { after, limit, withInsights: true }))
  }

  async #listPlainly(after: string | null, limit: number): Promise<Listing> {
    const listing = await orFailure(
      listMedia(this.#source.graph, this.#source.igUserId, { after, limit, withInsights: false }),
    )
    if (!(listing instanceof GraphFailure)) return listing
    // Code 1 is also how Instagram asks for a smaller page.
    return listing.code === 1 && limit > SMALL_PAGE ? this.#listPlainly(after, SMALL_PAGE) : Promise.reject(listing)
  }

  async #fillInsights(page: PostPage, after: string | null, expansionFailed: boolean): Promise<void> {
    const hasNone = (post: ListedPost): boolean => post.predatesInsights || this.#isTooOld(post)
    const unread = (): ListedPost[] => page.posts.filter(post => !post.insights && !hasNone(post))
    if (unread().length === 0) return
    const predating = await this.#source.findPredating(unread().map(post => post.id))
    page.posts.forEach(post => (post.predatesInsights = predating.has(post.id)))

    // One old post fails a whole expansion, so try again without those at the end of the page.
    const newer = dropRightWhile(page.posts, hasNone)
    if (expansionFailed && newer.length > 0 && newer.length < page.posts.length) {
      const again = await this.#listWithInsights(after, newer.length)
      newer.forEach(post => (post.insights = again?.posts.find(other => other.id === post.id)?.insights ?? null))
    }

    for (const batch of chunk(unread(), CALLS_AT_ONCE)) {
      const failures = await Promise.all(batch.map(post => this.#fillPost(post)))
      const stop = failures.find(failure => failure?.stopsCalls)
      if (stop) throw stop
      page.hasGaps ||= failures.some(failure => failure?.kind === 'unavailable')
      if (
        failures.every(failure => failure?.kind === 'forbidden') &&
        !this.hasInsightsPermission &&
        page.posts.every(post => !post.insights)
      ) {
        this.hasInsightsPermission = false
        return
      }
      if (failures.every(failure => failure?.kind === 'unavailable')) return
    }
  }

  async #fillPost(post: ListedPost): Promise<GraphFailure | undefined> {
    const outcome = await orFailure(this.#metrics.read(post.id))
    if (outcome instanceof GraphFailure) {
      post.predatesInsights = outcome.kind === 'predatesInsights'
      return outcome
    }
    post.insights = insightsOf(outcome)
  }
}
