import type { Query, SQL, SQLWrapper } from 'drizzle-orm'
import type { PgColumn, PreparedQueryConfig } from 'drizzle-orm/pg-core'
import { PgDialect } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import { isPlainObject } from 'es-toolkit'

import type { Db } from './connection.ts'

const dialect = new PgDialect({ casing: 'snake_case' })

type Field = PgColumn | SQL

/**
 * For a query on a hot path: it is built once, and PostgreSQL plans it once for each connection. Drizzle's own `prepare`
 * keeps to the handle that built it, so it could not join a transaction. `write` must select `fields`, in their order.
 */
export function prepareQuery<Fields extends Record<string, Field | Record<string, Field>>>(
  name: string,
  fields: Fields,
  write: (db: Db, fields: Fields) => SQLWrapper,
): (db: Db, values: Record<string, unknown>) => Promise<SelectResultFields<Fields>[]> {
  type Config = PreparedQueryConfig & { execute: SelectResultFields<Fields>[] }
  const ordered = Object.entries(fields).flatMap(([key, value]) =>
    isPlainObject(value)
      ? Object.entries(value).map(([inner, field]) => ({ path: [key, inner], field }))
      : { path: [key], field: value as Field },
  )
  let query: Query | undefined
  return (db, values) => {
    query ??= dialect.sqlToQuery(write(db, fields).getSQL())
    return db._.session.prepareQuery<Config>(query, ordered, name, true).execute(values)
  }
}
