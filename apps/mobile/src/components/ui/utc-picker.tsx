import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { useCallback, useEffect, useRef } from 'react'
import { Platform } from 'react-native'

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const

interface Props {
  mode: 'date' | 'time'
  /** Both are ISO instants. */
  value: string
  onPick: (instant: string) => void
  onDismiss: () => void
}

/** The system's picker, held in UTC so that the phone's own zone shifts no day and skips no hour. Not for the web. */
export function UtcPicker({ mode, value, ...handlers }: Props): ReactNode {
  // Android's dialog reopens with the old value whenever a handler changes identity.
  const handlersRef = useRef(handlers)
  useEffect(() => void (handlersRef.current = handlers))
  const dismiss = useCallback(() => handlersRef.current.onDismiss(), [])
  const pick = useCallback((_: unknown, picked: Date) => handlersRef.current.onPick(picked.toISOString()), [])
  return (
    <DateTimePicker
      testID={`${mode}-picker`}
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      timeZoneName="UTC"
      value={new Date(value)}
      onDismiss={dismiss}
      onValueChange={pick}
    />
  )
}
