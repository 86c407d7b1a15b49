import type { ReactNode } from 'react'
import { View } from 'react-native'

import { CORNER, usePalette } from '@/theme'

import { Tappable } from './tappable'
import type { ToggleProps } from './toggle'

/** react-native-web's own switch is too small for a thumb. */
export function Toggle({ label, isOn, onChange, disabled }: ToggleProps): ReactNode {
  const palette = usePalette()
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={{ justifyContent: 'center' }}
    >
      <View
        style={{
          width: 44,
          padding: 3,
          borderRadius: CORNER.round,
          alignItems: isOn ? 'flex-end' : 'flex-start',
          backgroundColor: isOn ? palette.text : palette.outline,
        }}
      >
        <View style={{ width: 20, height: 20, borderRadius: CORNER.round, backgroundColor: palette.content }} />
      </View>
    </Tappable>
  )
}
