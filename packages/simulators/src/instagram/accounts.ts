import { LRUCache } from 'lru-cache'

import type { SimulatorContext } from '../context.ts'
import type { AccountFile, FilePost } from './account-file.ts'
import { findSample } from './samples/index.ts'
import { findPeer } from './samples/peers.ts'

const MINUTE_MS = 60_000
const positions = new WeakMap<FilePost[], Map<string, number>>()

/** Where a post stands in a list. */
export function positionOf({ posts }: Pick<AccountFile, 'posts'>, postId: string): number | undefined {
  if (!positions.has(posts)) positions.set(posts, new Map(posts.map((post, position) => [post.id, position])))
  return positions.get(posts)!.get(postId)
}

/** The accounts that exist: the sample creators, and files that were uploaded to this process. */
export class Accounts {
  readonly #context: SimulatorContext
  readonly #uploaded = new Map<string, AccountFile>()
  readonly #samples = new LRUCache<string, AccountFile>({ max: 50 })

  constructor(context: SimulatorContext) {
    this.#context = context
  }

  get uploaded(): AccountFile[] {
    return [...this.#uploaded.values()]
  }

  put(file: AccountFile): void {
    this.#uploaded.set(file.profile.id, {
      ...file,
      posts: file.posts.toSorted((a, b) => Date.parse(b.postedAt) - Date.parse(a.postedAt)),
    })
  }

  change(id: string, change: (file: AccountFile) => Partial<AccountFile>): void {
    const file = this.#uploaded.get(id)
    if (!file) throw new Error(`Only an uploaded account can be changed, and ${id} is not one.`)
    this.put({ ...file, ...change(file) })
  }

  find(id: string, timeZone = 'UTC'): AccountFile | undefined {
    return this.#uploaded.get(id) ?? this.#sample(id, timeZone)
  }

  findByUsername(username: string, timeZone: string): AccountFile | undefined {
    return (
      this.uploaded.find(file => file.profile.username === username) ??
      this.#sample(username, timeZone) ??
      findPeer(username, this.#context.now())
    )
  }

  #sample(id: string, timeZone: string): AccountFile | undefined {
    const sample = findSample(id)
    if (!sample) return
    // Samples move once a minute, so that a burst of requests shares one.
    const sinceStart = this.#context.now().getTime() - this.#context.startedAt.getTime()
    const now = new Date(this.#context.startedAt.getTime() + Math.floor(sinceStart / MINUTE_MS) * MINUTE_MS)
    const key = `${sample.id} ${timeZone} ${now.getTime()}`
    if (!this.#samples.has(key)) {
      const { profile, ...rest } = sample.at({ ...this.#context, now, timeZone })
      this.#samples.set(key, {
        ...rest,
        asOf: now.toISOString(),
        timeZone,
        profile: { ...profile, id: sample.id, username: sample.username },
      })
    }
    return this.#samples.get(key)
  }
}
