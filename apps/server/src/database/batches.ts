import type { SQL } from 'drizzle-orm'
import { and, desc, getTableColumns, sql } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'

import type { Db } from './connection.ts'

/** About a millisecond's work: a stored result is a hundred times the size of any other row. */
const BATCH_SIZE = { plain: 50, withResults: 8 }

interface Walk<Row, Item> {
  where: SQL | undefined
  /** Columns that tell the rows apart, led by an index. Without them, the table's `position`. */
  order?: PgColumn[]
  newestFirst?: boolean
  toItem?: (row: Row) => Item
}

/** Every matching row, a few at a time. No connection is held in between, so a slow reader holds up nobody. */
export async function* readInBatches<Table extends PgTable, Item = Table['$inferSelect']>(
  source: { readonly db: Db },
  table: Table,
  { where, order, newestFirst, toItem }: Walk<Table['$inferSelect'], Item>,
): AsyncGenerator<Item> {
  const columns: Record<string, PgColumn> = getTableColumns(table)
  const keys = order ?? [columns.position!]
  const size = Object.values(columns).some(column => column.columnType === 'PgJson')
    ? BATCH_SIZE.withResults
    : BATCH_SIZE.plain
  let rest: SQL | undefined
  while (true) {
    const rows = await source.db
      .select({ row: columns, key: sql<string[]>`json_build_array${keys.map(key => sql`${key}::text`)}` })
      .from(table as PgTable)
      .where(and(where, rest))
      .orderBy(...(newestFirst ? keys.map(desc) : keys))
      .limit(size)
    for (const { row } of rows) yield toItem ? toItem(row!) : (row as Item)
    if (rows.length < size) return
    rest = sql`${keys} ${newestFirst ? sql`<` : sql`>`} ${rows.at(-1)!.key}`
  }
}
