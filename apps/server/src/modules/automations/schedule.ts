import type { Schedule } from '@iaa/contracts'
import type { Occurrence } from '@iaa/db'
import { Temporal } from 'temporal-polyfill'

function dayOf(instant: number, timeZone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone).toPlainDate()
}

/** A time that the clocks repeat is taken the first time round; one that they skip, at the moment they jump. */
function occurrenceOn(day: Temporal.PlainDate, { time }: Schedule, timeZone: string): Occurrence {
  const wanted = day.toPlainDateTime(time)
  const earlier = wanted.toZonedDateTime(timeZone, { disambiguation: 'earlier' })
  const moment = earlier.toPlainDateTime().equals(wanted) ? earlier : earlier.getTimeZoneTransition('next')!
  return { at: moment.epochMilliseconds, day: day.toString(), timeZone }
}

function* walk(schedule: Schedule, timeZone: string, from: Temporal.PlainDate, days: 1 | -1): Generator<Occurrence> {
  for (let day = from; ; day = day.add({ days })) {
    if (schedule.type === 'daily' || day.dayOfWeek === schedule.weekday) yield occurrenceOn(day, schedule, timeZone)
  }
}

/** The last day that has had its run. After a move, neither that date nor the day that it was in the new zone gets another. */
function servedThrough(last: Occurrence, timeZone: string): string {
  const dayHere = last.timeZone === timeZone ? last.day : dayOf(last.at, timeZone).toString()
  return dayHere > last.day ? dayHere : last.day
}

/** Every occurrence after `now`, in order and without end. */
export function upcoming(
  schedule: Schedule,
  timeZone: string,
  now: number,
  last: Occurrence | null,
): IteratorObject<Occurrence> {
  const served = last ? servedThrough(last, timeZone) : ''
  return walk(schedule, timeZone, dayOf(now, timeZone), 1).filter(({ at, day }) => at > now && day > served)
}

export function nextOccurrence(schedule: Schedule, timeZone: string, now: number, last: Occurrence | null): Occurrence {
  return upcoming(schedule, timeZone, now, last).take(1).toArray()[0]!
}

/** The latest occurrence at or before `now`, which is the only one that runs after downtime. */
export function latestOccurrence(schedule: Schedule, timeZone: string, now: number): Occurrence {
  // From tomorrow, since clocks that go back across midnight can make tomorrow's time already past.
  return walk(schedule, timeZone, dayOf(now, timeZone).add({ days: 1 }), -1).find(({ at }) => at <= now)!
}
