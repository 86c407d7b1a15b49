import { AsyncLocalStorage } from 'node:async_hooks'

import type { Db } from './connection.ts'

/**
 * Hands every service the transaction that is under way, if any. A query on the outer handle
 * from inside a transaction would deadlock the embedded database.
 */
export class Transactions {
  readonly #root: Db
  readonly #current = new AsyncLocalStorage<{ db: Db; onCommit: (() => void)[] }>()

  constructor(root: Db) {
    this.#root = root
  }

  get db(): Db {
    return this.#current.getStore()?.db ?? this.#root
  }

  /** Runs `work` in a transaction, joining the current one if there is one. It must make no network call. */
  async run<Value>(work: () => Promise<Value>): Promise<Value> {
    if (this.#current.getStore()) return work()
    const onCommit: (() => void)[] = []
    const value = await this.#root.transaction(db => this.#current.run({ db, onCommit }, work))
    for (const effect of onCommit) effect()
    return value
  }

  /** Runs `effect` once the current transaction commits, or at once outside of one. */
  afterCommit(effect: () => void): void {
    const current = this.#current.getStore()
    if (current) current.onCommit.push(effect)
    else effect()
  }
}
