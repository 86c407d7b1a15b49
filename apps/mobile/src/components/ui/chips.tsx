import type { ReactNode } from 'react'

import { CORNER, themedStyles } from '@/theme'

import type { FieldProps } from './field'
import { Field } from './field'
import type { Option } from './select'
import { Inline } from './stack'
import { Tappable } from './tappable'
import { Text } from './text'

const useStyles = themedStyles(palette => ({
  chip: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: 14, borderRadius: CORNER.md, borderWidth: 1, borderColor: palette.outline },
  chosen: { backgroundColor: palette.text, borderColor: palette.text },
}))

interface Props<Value, Choice> extends FieldProps {
  options: readonly Option<Value>[]
  value: Choice
  onChange: (value: Choice) => void
}

function Chip({ label, role, isChosen, onPress }: { label: string, role: 'radio' | 'checkbox', isChosen: boolean, onPress: () => void }): ReactNode {
  const styles = useStyles()
  return (
    <Tappable role={role} aria-checked={isChosen} onPress={onPress} style={[styles.chip, isChosen && styles.chosen]}>
      <Text kind="label" tone={isChosen ? 'inverse' : 'text'}>{label}</Text>
    </Tappable>
  )
}

export function ChooseOne<Value extends string | number>({ options, value, onChange, ...field }: Props<Value, Value>): ReactNode {
  return (
    <Field {...field}>
      <Inline wraps role="radiogroup" aria-label={field.label}>
        {options.map(option => <Chip key={option.value} role="radio" label={option.label} isChosen={option.value === value} onPress={() => onChange(option.value)} />)}
      </Inline>
    </Field>
  )
}

export function ChooseMany<Value extends string>({ options, value, onChange, ...field }: Props<Value, Value[]>): ReactNode {
  const flip = (item: Value): void => onChange(value.includes(item) ? value.filter(other => other !== item) : [...value, item])
  return (
    <Field {...field}>
      <Inline wraps role="group" aria-label={field.label}>
        {options.map(option => <Chip key={option.value} role="checkbox" label={option.label} isChosen={value.includes(option.value)} onPress={() => flip(option.value)} />)}
      </Inline>
    </Field>
  )
}
