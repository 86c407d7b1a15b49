import { attempt } from 'es-toolkit'
import { Temporal } from 'temporal-polyfill'

import type { SimulatorContext } from '../../context.ts'
import type { AccountFile } from '../account-file.ts'

/** A sample creator lives in the zone of whoever connects it, so that its evening posts are evening posts for them. */
export interface SampleContext extends Omit<SimulatorContext, 'now'> {
  now: Date
  timeZone: string
}

export interface Sample {
  id: string
  username: string
  /** How the consent page introduces it. */
  description: string
  at: (
    moment: SampleContext,
  ) => Omit<AccountFile, 'asOf' | 'timeZone' | 'profile'> & { profile: Omit<AccountFile['profile'], 'id' | 'username'> }
}

export function localDate(instant: Date, timeZone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(timeZone).toPlainDate()
}

export function localInstant(date: Temporal.PlainDate, timeZone: string, hour = 0, minute = 0): string {
  return new Date(date.toZonedDateTime({ timeZone, plainTime: { hour, minute } }).epochMilliseconds).toISOString()
}

export function postPageUrl(publicUrl: string, accountId: string, postId: string, timeZone: string): string {
  return `${publicUrl}/instagram/p/${accountId}/${postId}?${new URLSearchParams({ timeZone })}`
}

/** A browser's time zone, or UTC if it names none that we know. */
export function zoneOrUtc(name: unknown): string {
  return attempt(() => Temporal.Now.zonedDateTimeISO(String(name)).timeZoneId)[1] ?? 'UTC'
}
