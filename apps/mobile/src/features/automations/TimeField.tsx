import { formatTimeOfDay, readTimeOfDay } from '@iaa/contracts'
import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { useCallback, useEffect, useRef, useState } from 'react'
import { Platform } from 'react-native'

import { Field, Tappable, Text, useInputStyles } from '@/components'

const IS_DIALOG = Platform.OS === 'android'

export interface TimeFieldProps {
  /** As typed, or as HH:MM from a picker. */
  value: string
  error?: string
  onChange: (time: string) => void
}

/** The system's time picker. It is held in UTC, where every time of day exists, so the phone's own zone plays no part. */
export function TimeField({ value, error, onChange }: TimeFieldProps): ReactNode {
  const styles = useInputStyles()
  const [isPicking, setIsPicking] = useState(false)
  const time = readTimeOfDay(value) ?? '09:00'

  // Android's dialog reopens with the old time whenever a handler changes identity.
  const onChangeRef = useRef(onChange)
  useEffect(() => void (onChangeRef.current = onChange))
  const close = useCallback(() => setIsPicking(false), [])
  const pick = useCallback((_: unknown, picked: Date) => {
    setIsPicking(!IS_DIALOG)
    onChangeRef.current(picked.toISOString().slice(11, 16))
  }, [])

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
        <DateTimePicker
          testID="time-picker"
          mode="time"
          display={IS_DIALOG ? 'default' : 'spinner'}
          timeZoneName="UTC"
          value={new Date(`2027-01-15T${time}:00Z`)}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </Field>
  )
}
