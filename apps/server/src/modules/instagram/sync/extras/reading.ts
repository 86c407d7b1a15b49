import { chunk } from 'es-toolkit'

import { GraphFailure, orFailure } from '../../graph/failure.ts'
import type { Changes } from '../session.ts'

const CALLS_AT_ONCE = 5

/** What is left to save once one optional kind of data has been read. */
export interface FetchedExtra {
  /** Why none of it could be read. */
  failure?: GraphFailure
  changes?: Changes
  write?: () => Promise<void>
}

/** Reads a few items at a time, and gives up on the rest once a whole batch fails or Instagram asks for a pause. */
export async function readEach<Item, Value>(
  items: Item[],
  read: (item: Item) => Promise<Value>,
): Promise<Pick<FetchedExtra, 'failure'> & { results: Map<Item, Value | GraphFailure> }> {
  const results = new Map<Item, Value | GraphFailure>()
  for (const batch of chunk(items, CALLS_AT_ONCE)) {
    const outcomes = await Promise.all(batch.map(item => orFailure(read(item))))
    batch.forEach((item, index) => results.set(item, outcomes[index]!))
    const failures = outcomes.filter(outcome => outcome instanceof GraphFailure)
    if (failures.length === batch.length || failures.some(failure => failure.stopsCalls)) break
  }
  const failures = [...results.values()].filter(outcome => outcome instanceof GraphFailure)
  return { results, failure: failures.length === results.size ? failures[0] : undefined }
}
