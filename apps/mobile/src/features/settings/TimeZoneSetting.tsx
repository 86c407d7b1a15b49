import type { TimeZoneChoice } from '@iaa/contracts'
import type { ReactNode } from 'react'

import { Button, Column, Select } from '@/components'

export interface TimeZoneState {
  zones: TimeZoneChoice[] | undefined
  problem?: string
  /** Picked, and not yet saved. */
  chosen?: string
  isSaving: boolean
  onChoose: (timeZone: string) => void
  onSave: (timeZone: string) => void
}

/** Saved by a button, because a wheel or a keyboard passes through many zones on its way to one, and each would move every automation. */
export function TimeZoneSetting(props: TimeZoneState & { current: string; isOnline: boolean }): ReactNode {
  const { current, isOnline, zones, problem, chosen = current, isSaving, onChoose, onSave } = props
  const options = zones?.map(({ id, label }) => ({ value: id, label })) ?? [{ value: current, label: current }]
  return (
    <Column gap="sm">
      <Select
        label="Time zone"
        hint="Used for posting times, automations and your monthly reset."
        error={problem}
        options={options}
        value={chosen}
        onChange={onChoose}
        disabled={!isOnline || !zones}
      />
      {chosen !== current && <Button label="Save time zone" isBusy={isSaving} onPress={() => onSave(chosen)} />}
    </Column>
  )
}
