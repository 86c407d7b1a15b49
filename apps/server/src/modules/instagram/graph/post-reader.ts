import { chunk, dropRightWhile } from 'es-toolkit'

import type { GraphClient } from './client.ts'
import { GraphFailure, optional, orFailure } from './failure.ts'
import type { Insights, ListedPost, Listing } from './media.ts'
import { listMedia, POST_METRICS, readPostInsights } from './media.ts'

const CALLS_AT_ONCE = 5
const SMALL_PAGE = 10

export interface PostPage extends Listing {
  /** Some insights are missing for a reason that may pass. */
  hasGaps: boolean
  /** What stopped the reading of insights. The posts are good all the same. */
  interruption?: GraphFailure
}

interface Source {
  graph: GraphClient
  igUserId: string
  /** Which of these posts are known to date from before the account turned professional. */
  findPredating: (postIds: string[]) => Promise<Set<string>>
}

/** Reads pages of posts with as many insights as Instagram will give, in as few calls as it allows. A listing never depends on its insights. */
export class PostReader {
  /** Undefined until a reply has shown it either way. */
  hasInsightsPermission: boolean | undefined
  readonly #source: Source
  /** The metrics that worked for the last post that refused the full set. */
  #fewerMetrics: string[] = []

  constructor(source: Source, { skipsInsights }: { skipsInsights: boolean }) {
    this.#source = source
    this.hasInsightsPermission = skipsInsights ? false : undefined
  }

  async readPage(after: string | null, limit: number): Promise<PostPage> {
    const expanded = this.hasInsightsPermission === false ? undefined : await this.#listWithInsights(after, limit)
    const page: PostPage = { ...(expanded ?? (await this.#listPlainly(after, limit))), hasGaps: false }
    if (this.hasInsightsPermission !== false) {
      const outcome = await orFailure(this.#fillInsights(page, after, !expanded))
      page.interruption = outcome instanceof GraphFailure ? outcome : undefined
    }
    if (page.posts.some(post => post.insights || post.predatesInsights)) this.hasInsightsPermission = true
    return page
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
    const unread = (): ListedPost[] => page.posts.filter(post => !post.insights && !post.predatesInsights)
    if (unread().length === 0) return
    const predating = await this.#source.findPredating(unread().map(post => post.id))
    page.posts.forEach(post => (post.predatesInsights = predating.has(post.id)))

    // One old post fails a whole expansion, so try again without those at the end of the page.
    const newer = dropRightWhile(page.posts, post => post.predatesInsights)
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
    let outcome = await this.#ask(post, POST_METRICS)
    if (isRefused(outcome) && this.#fewerMetrics.length > 0) outcome = await this.#ask(post, this.#fewerMetrics)
    if (isRefused(outcome)) outcome = await this.#askOneByOne(post)
    if (outcome instanceof GraphFailure) {
      post.predatesInsights = outcome.kind === 'predatesInsights'
      return outcome
    }
    post.insights = outcome
  }

  /** One unsupported metric fails a whole call, and only the localised message says which. */
  async #askOneByOne(post: ListedPost): Promise<Insights | GraphFailure> {
    const accepted: string[] = []
    for (const metric of POST_METRICS) {
      const outcome = await this.#ask(post, [metric])
      if (!(outcome instanceof GraphFailure)) accepted.push(metric)
      else if (!isRefused(outcome)) return outcome
    }
    this.#fewerMetrics = accepted
    return accepted.length > 0 ? this.#ask(post, accepted) : new GraphFailure('refused')
  }

  #ask(post: ListedPost, metrics: string[]): Promise<Insights | GraphFailure> {
    return orFailure(readPostInsights(this.#source.graph, post.id, metrics))
  }
}

function isRefused(outcome: Insights | GraphFailure): boolean {
  return outcome instanceof GraphFailure && outcome.kind === 'refused'
}
