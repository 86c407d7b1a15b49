import type { Page, SummaryPage, SummaryQuery } from '@iaa/contracts'
import { fingerprintOf, MAX_SUMMARIES, PAGE_SIZE } from '@iaa/contracts'
import type { InfiniteData, QueryFunctionContext } from '@tanstack/react-query'

export interface Summary {
  id: string
  position: number
}

export type ReadSummaries<Item> = (query: Partial<SummaryQuery>) => Promise<{ data: SummaryPage<Item> }>

/** What each refresh has learned of the rows after its first page. A refresh is known by its signal. */
const olderRows = new WeakMap<AbortSignal, Page<Summary>>()

/**
 * A paged query's function. A refresh reads every loaded page again, so this answers all but the first from one
 * request, which carries no rows if none has changed.
 */
export function readSummaryPages<Item extends Summary>(
  read: ReadSummaries<Item>,
): (context: Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal' | 'pageParam'>) => Promise<Page<Item>> {
  return async ({ client, queryKey, signal, pageParam: before }) => {
    if (typeof before !== 'number') return (await read({})).data
    const isOlder = (item: Item): boolean => item.position < before

    let older = olderRows.get(signal) as Page<Item> | undefined
    if (!older?.items.some(isOlder)) {
      const loaded = client.getQueryData<InfiniteData<Page<Item>>>(queryKey)?.pages.flatMap(page => page.items) ?? []
      const held = loaded.filter(isOlder).slice(0, MAX_SUMMARIES)
      const { data } = await read(
        held.length > 0
          ? { before, limit: Math.max(held.length, PAGE_SIZE), holding: fingerprintOf(held) }
          : { before },
      )
      older = { items: data.isUnchanged ? held : data.items, next: data.next }
      olderRows.set(signal, older)
    }
    const rest = older.items.filter(isOlder)
    const items = rest.slice(0, PAGE_SIZE)
    return { items, next: rest.length > items.length ? items.at(-1)!.position : older.next }
  }
}
