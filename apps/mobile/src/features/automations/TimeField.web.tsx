import { formatTimeOfDay, readTimeOfDay } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { TextField } from '@/components'

import type { TimeFieldProps } from './TimeField'

/** The system's picker draws nothing in a browser, so the time is typed, in any usual spelling, and tidied when the field is left. */
export function TimeField({ value, error, onChange }: TimeFieldProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null)
  const time = readTimeOfDay(value)
  return (
    <TextField
      label="Time"
      placeholder="8:30 am"
      autoCapitalize="none"
      autoCorrect={false}
      error={error}
      value={typed ?? (time ? formatTimeOfDay(time) : value)}
      onBlur={() => setTyped(null)}
      onChangeText={text => {
        setTyped(text)
        onChange(readTimeOfDay(text) ?? text)
      }}
    />
  )
}
