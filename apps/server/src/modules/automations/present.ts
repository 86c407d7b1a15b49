import type { Automation, Usage } from '@iaa/contracts'

import { builtInOf } from './built-in/index.ts'
import type { AutomationEntry } from './entries.ts'
import { hasNothingToReport, lockOf } from './entries.ts'
import { formatDayAndTime } from './format-time.ts'
import type { AccountSource } from './timetable.ts'

export function stateOf(entry: AutomationEntry, source: AccountSource): Automation['state'] {
  if (lockOf(entry)) return 'locked'
  if (!source.isConnected) return 'disconnected'
  if (hasNothingToReport(entry.automation, source)) return 'snapshot'
  return entry.automation.isEnabled ? 'on' : 'off'
}

export function isOutOfRuns({ automationRuns: { used, limit } }: Usage): boolean {
  return used >= limit
}

/** It promises a next run only if that run will happen. */
export function toAutomation(entry: AutomationEntry, source: AccountSource, usage: Usage, now: number): Automation {
  const {
    automation: { id, kind, name, instructions, trigger, threshold, delivery, isEnabled, nextRunAt, lastCheck },
    user: { timeZone },
  } = entry
  const state = stateOf(entry, source)
  const waits = state === 'on' && isOutOfRuns(usage) && (!nextRunAt || nextRunAt < new Date(usage.resetsAt))
  const next = state === 'on' && !waits ? nextRunAt : null
  const better = lastCheck?.betterThreshold
  return {
    id,
    kind,
    name,
    instructions: builtInOf(kind)?.description ?? instructions,
    trigger,
    threshold,
    betterThreshold: state === 'on' && better ? better : null,
    delivery,
    isEnabled,
    state,
    lock: lockOf(entry),
    resumesOn: waits ? usage.resetsOn : null,
    nextRunAt: next?.toISOString() ?? null,
    nextRunOn: next && formatDayAndTime(next.getTime(), now, timeZone),
    lastCheck: lastCheck && { on: formatDayAndTime(lastCheck.at, now, timeZone), finding: lastCheck.finding },
  }
}
