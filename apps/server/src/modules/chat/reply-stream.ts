import type { MessageRow } from '@iaa/db'
import { chatDeltas, chatMessages } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, sql } from 'drizzle-orm'
import { throttle } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'
import { perRuntime } from '../../runtime.ts'

/** One attempt at one reply. */
export type ReplyAttempt = Pick<MessageRow, 'id' | 'threadId' | 'userId' | 'attempt'>

const DELTA_EVERY_MS = 80
const LOOK_FOR_STOP_EVERY_MS = 1000

const openStreams = perRuntime(() => new Set<ReplyStream>())

export function isUnderWay({ id, attempt }: ReplyAttempt): SQL {
  return and(eq(chatMessages.id, id), eq(chatMessages.attempt, attempt), eq(chatMessages.status, 'sending'))!
}

/**
 * Carries a reply's text to the user's apps. Each delta is stored before it is sent, so an app that reconnects
 * misses nothing, and a write that finds no row is how any process learns of Stop or of a deleted thread.
 */
export class ReplyStream implements Disposable {
  /** What the user has been sent. */
  shown = ''
  readonly reply: ReplyAttempt
  readonly interruption = new AbortController()
  readonly #runtime: Runtime
  readonly #sendSoon = throttle(() => void this.flush(), DELTA_EVERY_MS)
  readonly #watch = setInterval(this.#sendSoon, LOOK_FOR_STOP_EVERY_MS)
  #unsent = ''
  #sending = Promise.resolve()

  constructor(runtime: Runtime, reply: ReplyAttempt) {
    this.#runtime = runtime
    this.reply = reply
    openStreams(runtime).add(this)
  }

  add(text: string): void {
    this.#unsent += text
    this.#sendSoon()
  }

  /** Text that could not be stored stays unsent, and goes with the next delta. */
  flush(): Promise<void> {
    this.#sending = this.#sending
      .then(() => this.#send())
      .catch(err => this.#runtime.log.warn({ err }, 'could not store a delta'))
    return this.#sending
  }

  [Symbol.dispose](): void {
    clearInterval(this.#watch)
    this.#sendSoon.cancel()
    openStreams(this.#runtime).delete(this)
  }

  async #send(): Promise<void> {
    const { db, realtime } = this.#runtime
    const { id, threadId, userId } = this.reply
    const text = this.#unsent
    const isWanted = and(isUnderWay(this.reply), eq(chatMessages.isStopped, false))
    const {
      rows: [row],
    } = await db.execute<{ index: number }>(
      text
        ? sql`
          with counted as (update ${chatMessages} set next_delta = next_delta + 1 where ${isWanted} returning id, next_delta)
          insert into ${chatDeltas} (message_id, index, text) select id, next_delta - 1, ${text} from counted
          returning index`
        : sql`select next_delta as index from ${chatMessages} where ${isWanted}`,
    )
    if (!row) return this.interruption.abort()
    if (text) {
      this.#unsent = this.#unsent.slice(text.length)
      this.shown += text
      realtime.send(userId, 'delta', { threadId, messageId: id, index: row.index, text })
    }
  }
}

/** Spares this process's own replies the wait for their next write. */
export function interruptReplies(runtime: Runtime, isMeant: (reply: ReplyAttempt) => boolean): void {
  for (const stream of openStreams(runtime)) {
    if (isMeant(stream.reply)) stream.interruption.abort()
  }
}
