import type { Automation } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { StatusDot } from '@/components'

function describeProgress({ nextRunOn, lastCheck, threshold }: Automation): string {
  if (lastCheck)
    return `Checked ${lastCheck.on.replace(/^(?:Today|Yesterday)/, day => day.toLowerCase())} · ${lastCheck.finding}`
  return nextRunOn ? `Next ${threshold === null ? 'run' : 'check'}: ${nextRunOn}` : 'Watching'
}

/** One line on what an automation is doing: its next run, its last check, or why it is not running. */
export function AutomationStatus({ automation }: { automation: Automation }): ReactNode {
  const { state, lock, kind, resumesOn } = automation
  if (lock)
    return (
      <StatusDot
        tone="secondary"
        label={lock.kind === 'tier' ? `Comes with ${PLANS[lock.plan].name}` : 'Locked until your plan has room'}
      />
    )
  if (state === 'disconnected' || state === 'snapshot')
    return <StatusDot tone="caution" label="Paused until Instagram is connected" />
  if (state === 'off') return <StatusDot tone="secondary" label={kind === 'custom' ? 'Paused' : 'Off'} />
  if (resumesOn) return <StatusDot tone="caution" label={`Out of runs until ${resumesOn}`} />
  return <StatusDot tone="good" label={describeProgress(automation)} />
}
