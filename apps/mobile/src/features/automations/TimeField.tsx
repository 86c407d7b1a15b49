import { formatTimeOfDay, readTimeOfDay } from '@iaa/contracts'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { Platform } from 'react-native'

import { Field, Tappable, Text, useInputStyles } from '@/components'
import { UtcPicker } from '@/components/ui/utc-picker'

const IS_DIALOG = Platform.OS === 'android'

export interface TimeFieldProps {
  /** As typed, or as HH:MM from a picker. */
  value: string
  error?: string
  onChange: (time: string) => void
}

export function TimeField({ value, error, onChange }: TimeFieldProps): ReactNode {
  const styles = useInputStyles()
  const [isPicking, setIsPicking] = useState(false)
  const time = readTimeOfDay(value) ?? '09:00'

  return (
    <Field label="Time" error={error}>
      <Tappable
        aria-label={`Time: ${formatTimeOfDay(time)}`}
        aria-expanded={isPicking}
        onPress={() => setIsPicking(!isPicking)}
        style={[styles.box, { justifyContent: 'center' }]}
      >
        <Text kind="input">{formatTimeOfDay(time)}</Text>
      </Tappable>
      {isPicking && (
        <UtcPicker
          mode="time"
          value={`2027-01-15T${time}:00Z`}
          onDismiss={() => setIsPicking(false)}
          onPick={instant => {
            setIsPicking(!IS_DIALOG)
            onChange(instant.slice(11, 16))
          }}
        />
      )}
    </Field>
  )
}
