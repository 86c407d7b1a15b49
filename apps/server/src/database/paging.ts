import type { Page, PageQuery, SummaryPage, SummaryQuery } from '@iaa/contracts'
import { fingerprintOf } from '@iaa/contracts'
import type { SQL } from 'drizzle-orm'
import { and, desc, lt } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

interface PageableQuery<Row> {
  where: (condition: SQL | undefined) => { orderBy: (order: SQL) => { limit: (count: number) => PromiseLike<Row[]> } }
}

/** One page of a selection's matching rows, newest first by the table's `position` column. */
export async function readPage<Row extends { position: number }, Item>(
  selection: PageableQuery<Row>,
  {
    position,
    where,
    page,
    toItem,
  }: { position: PgColumn; where: SQL | undefined; page: PageQuery; toItem: (row: Row) => Item },
): Promise<Page<Item>> {
  const rows = await selection
    .where(and(where, page.before ? lt(position, page.before) : undefined))
    .orderBy(desc(position))
    .limit(page.limit + 1)
  const shown = rows.slice(0, page.limit)
  return { items: shown.map(toItem), next: rows.length > shown.length ? shown.at(-1)!.position : null }
}

/** Leaves out the items if the app already holds exactly these. */
export function unlessHeld<Item extends object>(page: Page<Item>, { holding }: SummaryQuery): SummaryPage<Item> {
  return holding !== undefined && holding === fingerprintOf(page.items)
    ? { ...page, items: [], isUnchanged: true }
    : page
}
