import type { ToolField, ToolInputs, TypedInputs } from '@iaa/contracts'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useController } from 'react-hook-form'

import { ChooseMany, ChooseOne, FormTextField, Select } from '@/components'

import type { PostFieldProps } from './PostFieldContent'

const MOST_CHIPS = 3

export interface InputForm {
  control: Control<TypedInputs, unknown, ToolInputs>
  renderPostField: (props: PostFieldProps) => ReactNode
}

interface Props extends InputForm {
  field: ToolField
  label: string
}

function PickedField({
  field: { key, type, choices = [], placeholder, isOptional, allowsMany },
  label,
  control,
  renderPostField,
}: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: key })
  const shared = { label, value: String(field.value ?? ''), onChange: field.onChange, error: fieldState.error?.message }
  if (type === 'post') return renderPostField({ ...shared, placeholder, isOptional })
  if (allowsMany) {
    const chosen = shared.value.split(',').filter(Boolean)
    return <ChooseMany {...shared} options={choices} value={chosen} onChange={all => field.onChange(all.join(','))} />
  }
  if (choices.length <= MOST_CHIPS && !isOptional) return <ChooseOne {...shared} options={choices} />
  // A link can bring a value that is not offered. It is shown, so that its refusal makes sense.
  const stranger =
    choices.some(choice => choice.value === shared.value) || !shared.value
      ? []
      : [{ value: shared.value, label: shared.value }]
  const blank =
    isOptional || !shared.value ? [{ value: '', label: placeholder ?? (isOptional ? 'None' : 'Choose…') }] : []
  return (
    <Select {...shared} options={[...blank, ...stranger, ...choices.map(({ value, label }) => ({ value, label }))]} />
  )
}

export function InputField({ field, ...form }: Omit<Props, 'label'>): ReactNode {
  const { key, type, isOptional, isLong, placeholder, maxLength } = field
  const label =
    isOptional && type !== 'post' && !field.section && !field.hiddenWhile ? `${field.label} (optional)` : field.label
  return type === 'text' || type === 'number' ? (
    <FormTextField
      control={form.control}
      name={key}
      label={label}
      placeholder={placeholder}
      multiline={isLong}
      limit={isLong ? maxLength : undefined}
      inputMode={type === 'number' ? 'decimal' : 'text'}
    />
  ) : (
    <PickedField field={field} label={label} {...form} />
  )
}
