import type { BlockOf, Result } from '@iaa/contracts'

import type { Account } from '../account.ts'
import { formatDateTime, HOUR_MS, localTime } from '../local-time.ts'
import { resolvePeriod } from '../query/periods.ts'
import type { Query } from '../query/schema.ts'
import { mergeFilters } from '../query/select.ts'
import { describeAge, note } from './evidence.ts'

// Syncs are six hours apart, so older data means that one was missed.
const STALE_AFTER_MS = 7 * HOUR_MS

function endsBeforeSync({ filter, compare }: Query, { syncedAt, timeZone }: Account, now: number): boolean {
  return (compare?.length ? compare.map(side => mergeFilters(filter, side)) : [filter]).every(side => {
    const { last, until } = resolvePeriod(side?.period ?? {}, timeZone, now)
    return until <= syncedAt || last < localTime(syncedAt, timeZone).day
  })
}

export function lastReadNote({ syncedAt, timeZone, isSnapshot }: Account, now: number): BlockOf<'note'> {
  const lastRead = `${describeAge(now - syncedAt)} (${formatDateTime(syncedAt, timeZone)})`
  const source = isSnapshot ? 'This is a snapshot from the export that you added' : 'Your Instagram was last read'
  return note(`${source} ${lastRead}. Posts, likes and followers since then are missing.`, 'caution')
}

/** What must be said first once syncs have stopped. Null if they have not, or if every one of `queries` ends before the last. */
export function staleNotice(account: Account, now: number, queries?: Query[]): BlockOf<'note'> | null {
  const isCovered =
    now - account.syncedAt <= STALE_AFTER_MS || queries?.every(query => endsBeforeSync(query, account, now))
  return isCovered ? null : lastReadNote(account, now)
}

/** Puts the notice first, and only there. */
export function withNotice<Shown extends Pick<Result, 'blocks'>>(result: Shown, notice: BlockOf<'note'> | null): Shown {
  if (!notice) return result
  return {
    ...result,
    blocks: [notice, ...result.blocks.filter(block => block.type !== 'note' || block.text !== notice.text)],
  }
}
