import type { DaySpan } from '@iaa/analytics'
import { dateOf, formatShortDay, localTime, ordinalOf, spanAround } from '@iaa/analytics'
import type { AutomationPreview, Usage } from '@iaa/contracts'
import { range, sumBy } from 'es-toolkit'

/** How many runs an automation is expected to make on a local day. */
export type ExpectedRuns = (day: number) => number

export function scheduledDemand(firstDay: number, everyDays: number): ExpectedRuns {
  return day => (day >= firstDay && (day - firstDay) % everyDays === 0 ? 1 : 0)
}

function spend(
  demands: ExpectedRuns[],
  { first, last }: DaySpan,
  used: number,
  limit: number,
): { total: number; shortOn: number | undefined } {
  let total = used
  const shortDays = range(first, last + 1).filter(day => {
    const wanted = sumBy(demands, demand => demand(day))
    total += wanted
    return wanted > 0 && Math.round(total) > limit
  })
  return { total: Math.round(total), shortOn: shortDays[0] }
}

/** Says whether the quota lasts this month and the next, and if not, the day of the first skipped run. */
export function forecastQuota(
  demands: ExpectedRuns[],
  { resetsAt, automationRuns: { used, limit } }: Usage,
  now: number,
  timeZone: string,
): AutomationPreview['forecast'] {
  const resetDay = localTime(Date.parse(resetsAt), timeZone).day
  const reset = formatShortDay(resetDay)
  if (used >= limit)
    return { runsOut: true, summary: `You've used all ${limit} runs this month, so runs are skipped until ${reset}.` }

  const thisMonth = spend(demands, { first: localTime(now, timeZone).day, last: resetDay - 1 }, used, limit)
  if (thisMonth.shortOn !== undefined)
    return {
      runsOut: true,
      summary: `With your other automations, you would run out on the ${ordinalOf(dateOf(thisMonth.shortOn).date)}. Runs are then skipped until ${reset}.`,
    }
  // From the day after, since a move west can leave the reset on the last evening of the old month.
  const nextMonth = spend(demands, spanAround(resetDay + 1, 'month'), 0, limit)
  if (nextMonth.shortOn !== undefined)
    return {
      runsOut: true,
      summary:
        `It fits this month. Next month would take about ${nextMonth.total} of your ${limit} runs, so you would run ` +
        `out on ${formatShortDay(nextMonth.shortOn)}.`,
    }
  return {
    runsOut: false,
    summary: `With your other automations, a full month takes about ${nextMonth.total} of your ${limit} runs, plus any alerts.`,
  }
}
