import { formatCalendarDate } from '@iaa/contracts'
import DateTimePicker from '@react-native-community/datetimepicker'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { Platform } from 'react-native'

import { Field, IconButton, Inline, Tappable, Text, useInputStyles } from '@/components'

export interface DateFieldProps {
  label: string
  /** YYYY-MM-DD, or empty. */
  value: string
  error?: string
  onChange: (date: string) => void
}

/** The system's calendar. It is held in UTC, so the phone's own zone cannot shift the day. */
export function DateField({ label, value, error, onChange }: DateFieldProps): ReactNode {
  const styles = useInputStyles()
  const [isPicking, setIsPicking] = useState(false)
  const [today] = useState(() => new Date())
  const shown = value ? formatCalendarDate(value) : 'Choose a date'
  return (
    <Field label={label} error={error}>
      <Inline>
        <Tappable
          aria-label={`${label}: ${shown}`}
          aria-expanded={isPicking}
          onPress={() => setIsPicking(!isPicking)}
          style={[styles.box, { flex: 1, justifyContent: 'center' }]}
        >
          <Text kind="input" tone={value ? 'text' : 'secondary'}>
            {shown}
          </Text>
        </Tappable>
        {value ? <IconButton kind="quiet" icon={X} label="Clear the date" onPress={() => onChange('')} /> : null}
      </Inline>
      {isPicking && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          timeZoneName="UTC"
          value={value ? new Date(`${value}T12:00:00Z`) : today}
          onDismiss={() => setIsPicking(false)}
          onValueChange={(_, picked) => {
            setIsPicking(false)
            onChange(picked.toISOString().slice(0, 10))
          }}
        />
      )}
    </Field>
  )
}
