import { PLANS } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import PQueue from 'p-queue'

import type { Settings } from '../../../config/settings.ts'
import { ModelFailure } from './failure.ts'

const HEAD_START_MS = 30_000
const MOST_REPLIES_EACH = 6

/** A reply's right to queue. It makes its calls one after another. */
export interface Place extends Disposable {
  run: (call: () => Promise<void>, signal: AbortSignal) => Promise<void>
}

/**
 * Calls go in order of arrival, with a head start for priority plans, so one that has waited longer than the head start
 * is never passed again. No user holds more than a quarter of the slots, and background work leaves a quarter free.
 */
export class ModelQueue {
  readonly #slots: PQueue
  readonly #backgroundSlots: PQueue
  readonly #share: number
  readonly #lanes = new Map<string, { slots: PQueue; replies: number }>()
  readonly #waiting = new Set<AbortController>()
  readonly #stopping: AbortSignal

  constructor({ AI_CONCURRENCY, ROLE }: Pick<Settings, 'AI_CONCURRENCY' | 'ROLE'>, stopping: AbortSignal) {
    this.#share = Math.ceil(AI_CONCURRENCY / 4)
    this.#slots = new PQueue({ concurrency: AI_CONCURRENCY })
    this.#backgroundSlots = new PQueue({
      concurrency: ROLE === 'worker' ? AI_CONCURRENCY : Math.max(1, AI_CONCURRENCY - this.#share),
    })
    this.#stopping = stopping
    stopping.addEventListener('abort', () => this.#waiting.forEach(call => call.abort(new ModelFailure('restarting'))))
  }

  /** A user's background work has a lane of its own, which is never full: the job workers bound it. */
  admit(user: Pick<UserRow, 'id' | 'plan'>, isBackground: boolean): Place {
    const key = `${user.id} ${isBackground}`
    const lane = this.#lanes.get(key) ?? { slots: new PQueue({ concurrency: this.#share }), replies: 0 }
    if (!isBackground && lane.replies >= MOST_REPLIES_EACH) throw new ModelFailure('busy')
    lane.replies++
    this.#lanes.set(key, lane)
    const queues = [lane.slots, ...(isBackground ? [this.#backgroundSlots] : []), this.#slots]
    return {
      run: (call, signal) => this.#pass(queues, PLANS[user.plan].hasPriority ? HEAD_START_MS : 0, call, signal),
      [Symbol.dispose]: () => void (--lane.replies === 0 && this.#lanes.delete(key)),
    }
  }

  /** A call's arrival at each queue counts from when it left the one before, so users take turns. */
  async #pass(queues: PQueue[], headStartMs: number, call: () => Promise<void>, signal: AbortSignal): Promise<void> {
    if (this.#stopping.aborted) throw new ModelFailure('restarting')
    const waiting = new AbortController()
    const either = AbortSignal.any([signal, waiting.signal])
    const enter = ([queue, ...rest]: PQueue[]): Promise<void> => {
      if (queue) return queue.add(() => enter(rest), { priority: headStartMs - Date.now(), signal: either })
      this.#waiting.delete(waiting)
      return call()
    }
    this.#waiting.add(waiting)
    await enter(queues).finally(() => this.#waiting.delete(waiting))
  }
}
