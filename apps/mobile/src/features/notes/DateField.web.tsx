import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Field, useInputStyles } from '@/components'
import { TOUCH_TARGET, TYPE, usePalette } from '@/theme'
import { useIsDark } from '@/theme/use-is-dark'

import type { DateFieldProps } from './DateField'

/** The system's picker draws nothing in a browser, which has one of its own. */
export function DateField({ label, value, error, onChange }: DateFieldProps): ReactNode {
  const styles = useInputStyles()
  const look = {
    minHeight: TOUCH_TARGET,
    border: 0,
    background: 'none',
    font: `${TYPE.input.fontSize}px ${TYPE.input.fontFamily}`,
    color: usePalette().text,
    colorScheme: useIsDark() ? 'dark' : 'light',
  }
  return (
    <Field label={label} error={error}>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <input
          type="date"
          aria-label={label}
          value={value}
          onChange={event => onChange(event.target.value)}
          style={look}
        />
      </View>
    </Field>
  )
}
