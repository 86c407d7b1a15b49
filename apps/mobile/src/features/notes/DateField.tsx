import { formatCalendarDate } from '@iaa/contracts'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { Field, IconButton, Inline, Tappable, Text, useInputStyles } from '@/components'
import { UtcPicker } from '@/components/ui/utc-picker'

export interface DateFieldProps {
  label: string
  /** YYYY-MM-DD, or empty. */
  value: string
  error?: string
  onChange: (date: string) => void
}

function localToday(): string {
  const now = new Date()
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10)
}

export function DateField({ label, value, error, onChange }: DateFieldProps): ReactNode {
  const styles = useInputStyles()
  const [isPicking, setIsPicking] = useState(false)
  const [today] = useState(localToday)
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
        <UtcPicker
          mode="date"
          value={`${value || today}T12:00:00Z`}
          onDismiss={() => setIsPicking(false)}
          onPick={instant => {
            setIsPicking(false)
            onChange(instant.slice(0, 10))
          }}
        />
      )}
    </Field>
  )
}
