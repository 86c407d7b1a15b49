import { Picker } from '@react-native-picker/picker'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { Platform, View } from 'react-native'

import { usePalette } from '@/theme'

import type { FieldProps } from './field'
import { Field } from './field'
import { Icon } from './icon'
import { useInputStyles } from './input-styles'
import { Tappable } from './tappable'
import { Text } from './text'

const WITHOUT_BROWSER_ARROW = { appearance: 'none', paddingRight: 36 }

export interface Option<Value> {
  value: Value
  label: string
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  disabled?: boolean
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: Props<Value>): ReactNode {
  const styles = useInputStyles()
  const palette = usePalette()
  const [isWheelShown, setIsWheelShown] = useState(false)
  const box = [styles.box, Boolean(field.error) && styles.invalid]
  const chosen = options.find(option => option.value === value)?.label ?? ''

  const arrows = <Icon icon={ChevronsUpDown} size={16} tone="secondary" />
  const picker = (
    <Picker
      aria-label={field.label}
      enabled={!disabled}
      selectedValue={value}
      // By position, because a browser reports every value as a string.
      onValueChange={(_, index) => onChange(options[index]!.value)}
      dropdownIconColor={palette.secondary}
      itemStyle={styles.text}
      style={Platform.select({ web: [box, styles.text, WITHOUT_BROWSER_ARROW], android: { color: palette.text } })}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  )

  return (
    <Field {...field}>
      {Platform.select({
        web: (
          <View style={{ justifyContent: 'center' }}>
            {picker}
            <View style={{ position: 'absolute', right: 12, pointerEvents: 'none' }}>{arrows}</View>
          </View>
        ),
        android: <View style={[box, { paddingHorizontal: 0 }]}>{picker}</View>,
        // The iOS picker is a tall wheel, so it stays folded until it is wanted.
        ios: (
          <>
            <Tappable
              aria-label={`${field.label}: ${chosen}`}
              aria-expanded={isWheelShown}
              disabled={disabled}
              onPress={() => setIsWheelShown(!isWheelShown)}
              style={[box, { flexDirection: 'row', alignItems: 'center' }]}
            >
              <Text kind="input" style={{ flex: 1 }}>
                {chosen}
              </Text>
              {arrows}
            </Tappable>
            {isWheelShown && picker}
          </>
        ),
      })}
    </Field>
  )
}
