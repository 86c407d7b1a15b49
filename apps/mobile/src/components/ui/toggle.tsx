import type { ReactNode } from 'react'
import { Switch } from 'react-native'

import { usePalette } from '@/theme'

export interface ToggleProps {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  disabled?: boolean
}

export function Toggle({ label, isOn, onChange, disabled }: ToggleProps): ReactNode {
  const palette = usePalette()
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={8}
      thumbColor={isOn ? palette.inverse : undefined}
      trackColor={{ true: palette.text, false: palette.outline }}
    />
  )
}
