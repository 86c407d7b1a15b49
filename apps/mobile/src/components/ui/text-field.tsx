import { visibleLength } from '@iaa/contracts'
import type { ReactNode, Ref } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'
import type { TextInputProps } from 'react-native'
import { TextInput } from 'react-native'

import { usePalette } from '@/theme'

import type { FieldProps } from './field'
import { Field } from './field'
import { useInputStyles } from './input-styles'
import { Text } from './text'

interface Props extends FieldProps, TextInputProps {
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number
  ref?: Ref<TextInput>
}

export function LengthCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const length = visibleLength(text.trim())
  return (
    <Text
      kind="meta"
      tone={length > limit ? 'bad' : 'secondary'}
    >{`${length.toLocaleString('en-US')}/${limit.toLocaleString('en-US')}`}</Text>
  )
}

export function TextField({ label, hint, error, limit, style, ...input }: Props): ReactNode {
  const styles = useInputStyles()
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      aside={limit !== undefined && <LengthCounter text={input.value ?? ''} limit={limit} />}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().secondary}
        {...input}
        style={[
          styles.box,
          styles.text,
          { paddingVertical: 11 },
          input.multiline && { minHeight: 132, textAlignVertical: 'top' },
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
    </Field>
  )
}

/** A text field that is bound to a react-hook-form value. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props & { control: Control<Values, unknown, Output>; name: FieldPath<Values> }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}
