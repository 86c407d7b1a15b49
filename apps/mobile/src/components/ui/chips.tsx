import { xor } from 'es-toolkit'
import type { ReactNode } from 'react'

import { CORNER, themedStyles } from '@/theme'

import type { FieldProps } from './field'
import { Field } from './field'
import type { Option } from './select'
import { Inline } from './stack'
import { Tappable } from './tappable'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  chip: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  chosen: { backgroundColor: palette.text, borderColor: palette.text },
}))

interface Props<Value, Chosen> extends FieldProps {
  options: readonly Option<Value>[]
  value: Chosen
  onChange: (value: Chosen) => void
}

function Chips<Value extends string | number>({
  options,
  value: chosen,
  onPress,
  role,
  ...field
}: Omit<Props<Value, Value[]>, 'onChange'> & {
  role: 'radio' | 'checkbox'
  onPress: (value: Value) => void
}): ReactNode {
  const styles = useStyles()
  return (
    <Field {...field}>
      <Inline wraps role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={field.label}>
        {options.map(option => {
          const isChosen = chosen.includes(option.value)
          return (
            <Tappable
              key={option.value}
              role={role}
              aria-checked={isChosen}
              onPress={() => onPress(option.value)}
              style={[styles.chip, isChosen && styles.chosen]}
            >
              <Text kind="label" tone={isChosen ? 'inverse' : 'text'}>
                {option.label}
              </Text>
            </Tappable>
          )
        })}
      </Inline>
    </Field>
  )
}

export function ChooseOne<Value extends string | number>({ value, onChange, ...rest }: Props<Value, Value>): ReactNode {
  return <Chips {...rest} role="radio" value={[value]} onPress={onChange} />
}

export function ChooseMany<Value extends string>({ onChange, ...rest }: Props<Value, Value[]>): ReactNode {
  return <Chips {...rest} role="checkbox" onPress={pressed => onChange(xor(rest.value, [pressed]))} />
}
