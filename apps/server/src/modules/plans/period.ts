import type { UserRow } from '@iaa/db'
import { Temporal } from 'temporal-polyfill'

export interface UsagePeriod {
  /** Its month, as YYYY-MM. */
  label: string
  endsAt: Date
}

/**
 * The period that `now` falls in. A period's end is fixed when it begins and the next always has a later
 * label, so that changing time zone never resets usage early or twice.
 */
export function currentPeriod(
  { timeZone, usagePeriod, usagePeriodEndsAt }: Pick<UserRow, 'timeZone' | 'usagePeriod' | 'usagePeriodEndsAt'>,
  now: Date,
): UsagePeriod {
  if (usagePeriod && usagePeriodEndsAt && now < usagePeriodEndsAt)
    return { label: usagePeriod, endsAt: usagePeriodEndsAt }
  const local = Temporal.Instant.fromEpochMilliseconds(now.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toPlainYearMonth()
  const month =
    usagePeriod && local.toString() <= usagePeriod
      ? Temporal.PlainYearMonth.from(usagePeriod).add({ months: 1 })
      : local
  const end = month.add({ months: 1 }).toPlainDate({ day: 1 }).toZonedDateTime(timeZone)
  return { label: month.toString(), endsAt: new Date(end.epochMilliseconds) }
}
