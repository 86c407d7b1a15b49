import type { NotNull } from 'drizzle-orm'
import type { PgBigSerial53BuilderInitial, PgTimestampBuilderInitial } from 'drizzle-orm/pg-core'
import { bigserial, timestamp } from 'drizzle-orm/pg-core'

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true })
}

/** Insertion order, which pages are cut by: timestamps tie when the clock stands still. */
export function position(): NotNull<PgBigSerial53BuilderInitial<''>> {
  return bigserial({ mode: 'number' }).notNull()
}
