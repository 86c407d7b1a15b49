import type { Result } from '@iaa/contracts'
import type { $Type, NotNull } from 'drizzle-orm'
import type { PgBigSerial53BuilderInitial, PgJsonBuilderInitial, PgTimestampBuilderInitial } from 'drizzle-orm/pg-core'
import { bigserial, json, timestamp } from 'drizzle-orm/pg-core'

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true })
}

/** Insertion order, which pages are cut by: timestamps tie when the clock stands still. */
export function position(): NotNull<PgBigSerial53BuilderInitial<''>> {
  return bigserial({ mode: 'number' }).notNull()
}

/** Kept as text, since it is only ever read whole and jsonb would be converted on every read. */
export function storedResult(): $Type<PgJsonBuilderInitial<''>, Result> {
  return json().$type<Result>()
}
