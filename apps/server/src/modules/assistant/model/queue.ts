import type { PlanId } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import PQueue from 'p-queue'

const HEAD_START_MS = 30_000

/** Calls go in order of arrival, with a head start for priority plans. So one that has waited longer than the head start is never passed again. */
export class ModelQueue {
  readonly #queue: PQueue

  constructor(concurrency: number) {
    this.#queue = new PQueue({ concurrency })
  }

  run<Value>(plan: PlanId, call: () => Promise<Value>, signal?: AbortSignal): Promise<Value> {
    return this.#queue.add(call, { priority: (PLANS[plan].hasPriority ? HEAD_START_MS : 0) - Date.now(), signal })
  }
}
