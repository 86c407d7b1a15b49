import { localTime } from '@iaa/analytics'
import type { AutomationPreview, CustomTrigger, Schedule } from '@iaa/contracts'
import { describeTrigger } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { partition } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'
import { loadAccount } from '../instagram/index.ts'
import { readUsage } from '../plans/index.ts'
import { NOTHING_TO_REPORT, onlyChecks } from './entries.ts'
import type { ExpectedRuns } from './forecast.ts'
import { forecastQuota, scheduledDemand } from './forecast.ts'
import { formatDayAndTime } from './format-time.ts'
import { readPostLog } from './memory.ts'
import { isOutOfRuns, stateOf } from './present.ts'
import { replay } from './replay.ts'
import { upcoming } from './schedule.ts'
import { readTimetable } from './timetable.ts'

const RUNS_LISTED = 3
const HINDRANCES = {
  on: null,
  off: "It is paused, so it won't run until you resume it.",
  locked: "It is locked, so it won't run until your plan has room for it.",
  disconnected: "It won't run until you reconnect Instagram.",
  snapshot: NOTHING_TO_REPORT,
}

/** What a trigger would do if it were saved now, as a new automation or in place of `automationId`'s. */
export async function previewTrigger(
  runtime: Runtime,
  user: UserRow,
  { trigger, automationId }: { trigger: CustomTrigger; automationId?: string },
): Promise<AutomationPreview> {
  const { timeZone } = user
  const now = runtime.clock.now().getTime()
  const [{ entries, source }, usage] = await Promise.all([readTimetable(runtime, user.id), readUsage(runtime, user)])
  const [[edited], others] = partition(entries, ({ automation }) => automation.id === automationId)
  const demandFrom = (first: number, { type }: Schedule): ExpectedRuns =>
    scheduledDemand(localTime(first, timeZone).day, type === 'daily' ? 1 : 7)
  const demands = others
    .filter(entry => !onlyChecks(entry))
    .flatMap(({ automation }) =>
      automation.nextRunAt ? [demandFrom(automation.nextRunAt.getTime(), automation.trigger as Schedule)] : [],
    )
  const forecastWith = (...own: ExpectedRuns[]): AutomationPreview['forecast'] =>
    forecastQuota([...demands, ...own], usage, now, timeZone)
  const sentence = describeTrigger(trigger)
  const hindrance = HINDRANCES[edited ? stateOf(edited, source) : source.isConnected ? 'on' : 'disconnected']

  if (trigger.type === 'threshold') {
    const account = await loadAccount(runtime, user)
    const past = account && replay(trigger, { account, postLog: await readPostLog(runtime, account) }, now)
    return {
      sentence,
      hindrance,
      nextRuns: [],
      replay: past && { summary: past.summary, notes: past.notes },
      forecast: forecastWith(() => past?.runsADay ?? 0),
    }
  }
  const from = isOutOfRuns(usage) ? Date.parse(usage.resetsAt) - 1 : now
  const next = upcoming(trigger, timeZone, from, edited?.automation.lastOccurrence ?? null)
    .take(RUNS_LISTED)
    .toArray()
  return {
    sentence,
    hindrance,
    nextRuns: hindrance ? [] : next.map(({ at }) => formatDayAndTime(at, now, timeZone)),
    replay: null,
    forecast: edited && onlyChecks(edited) ? forecastWith() : forecastWith(demandFrom(next[0]!.at, trigger)),
  }
}
