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
    paddingHorizontal: 14,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  chosen: { backgroundColor: palette.text, borderColor: palette.text },
}))

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function ChooseOne<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const styles = useStyles()
  return (
    <Field {...field}>
      <Inline wraps role="radiogroup" aria-label={field.label}>
        {options.map(option => {
          const isChosen = option.value === value
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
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
