import type { ToolFieldType } from '@iaa/contracts'
import { MAX_TOOL_INPUTS, nameKey, replaceReferences, strayReferences } from '@iaa/contracts'
import { union } from 'es-toolkit'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useRef } from 'react'
import { useController, useFieldArray } from 'react-hook-form'

import { Button, ChooseOne, Column, IconButton, Inline, Panel, Section, Text, TextField, Toggle } from '@/components'

import type { ToolForm } from './drafts'

const TYPES: { value: ToolFieldType; label: string }[] = [
  { value: 'text', label: 'Text' },
  { value: 'number', label: 'Number' },
  { value: 'choice', label: 'Choice' },
  { value: 'post', label: 'Post' },
]

interface InputProps {
  form: ToolForm
  index: number
}

/** The instructions' references to this input follow its label as it is retyped. */
function LabelField({ form, index }: InputProps): ReactNode {
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: `inputs.${index}.label` })
  const referredToAsRef = useRef(value)

  function moveReferences(label: string): void {
    const isTaken = form
      .getValues('inputs')!
      .some((other, position) => position !== index && nameKey(other.label) === nameKey(label))
    if (!label.trim() || isTaken || /[{}]/.test(label)) return
    const old = nameKey(referredToAsRef.current)
    form.setValue(
      'instructions',
      replaceReferences(form.getValues('instructions'), name =>
        old && nameKey(name) === old ? `{${label.trim()}}` : undefined,
      ),
    )
    referredToAsRef.current = label
  }

  function rename(label: string): void {
    // On the way to "Product price" it passes "Product", and must not carry off a {Product} that is already there.
    const others = strayReferences(form.getValues('instructions'), [{ label: referredToAsRef.current }])
    if (!others.some(other => nameKey(other.replace(/[{}]/g, '')) === nameKey(label))) moveReferences(label)
    onChange(label)
  }

  function finish(): void {
    moveReferences(value)
    onBlur()
  }

  return (
    <TextField
      ref={ref}
      label="Label"
      aria-label={`Label of input ${index + 1}`}
      placeholder="Topic"
      value={value}
      onChangeText={rename}
      onBlur={finish}
      error={fieldState.error?.message}
    />
  )
}

function ChoicesField({ form, index }: InputProps): ReactNode {
  const {
    field: { ref, value = [], onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: `inputs.${index}.choices` })
  return (
    <TextField
      ref={ref}
      label="Choices, one a line"
      aria-label={`Choices of input ${index + 1}`}
      multiline
      value={value.join('\n')}
      onChangeText={text => onChange(text.split('\n'))}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}

function InputSettings({ form, index }: InputProps): ReactNode {
  const { field: type, fieldState } = useController({ control: form.control, name: `inputs.${index}.type` })
  const { field: isOptional } = useController({ control: form.control, name: `inputs.${index}.isOptional` })

  function changeType(chosen: ToolFieldType): void {
    if (chosen === 'post') form.setValue('scopes', union(form.getValues('scopes'), ['posts']))
    type.onChange(chosen)
  }

  return (
    <Column>
      <LabelField form={form} index={index} />
      <ChooseOne
        label="Kind"
        options={TYPES}
        value={type.value!}
        onChange={changeType}
        error={fieldState.error?.message}
        hint={type.value === 'post' ? 'You pick one of your posts each time.' : undefined}
      />
      {type.value === 'choice' && <ChoicesField form={form} index={index} />}
      <Inline isSpread>
        <Text kind="label">Can be left empty</Text>
        <Toggle
          label={`Input ${index + 1} can be left empty`}
          isOn={isOptional.value ?? false}
          onChange={isOptional.onChange}
        />
      </Inline>
    </Column>
  )
}

export function InputsEditor({ form }: { form: ToolForm }): ReactNode {
  const { fields, append, remove, swap } = useFieldArray({ control: form.control, name: 'inputs' })
  return (
    <Section
      title="Inputs"
      action={<Text kind="meta" tone="secondary">{`${fields.length} of ${MAX_TOOL_INPUTS}`}</Text>}
    >
      <Column gap="sm">
        {fields.length === 0 && (
          <Text kind="detail" tone="secondary">
            Something to fill in each time you run it, such as a topic or one of your posts.
          </Text>
        )}
        {fields.map(({ id }, index) => (
          <Panel key={id}>
            <Inline style={{ gap: 0, marginTop: -12, marginRight: -12, marginBottom: -8 }}>
              <Text kind="row" style={{ flex: 1 }}>{`Input ${index + 1}`}</Text>
              <IconButton
                kind="quiet"
                icon={ArrowUp}
                label={`Move input ${index + 1} up`}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                kind="quiet"
                icon={ArrowDown}
                label={`Move input ${index + 1} down`}
                disabled={index === fields.length - 1}
                onPress={() => swap(index, index + 1)}
              />
              <IconButton kind="quiet" icon={X} label={`Remove input ${index + 1}`} onPress={() => remove(index)} />
            </Inline>
            <InputSettings form={form} index={index} />
          </Panel>
        ))}
        {fields.length < MAX_TOOL_INPUTS && (
          <Button
            kind="secondary"
            icon={Plus}
            label="Add an input"
            onPress={() => append({ label: '', type: 'text', choices: [], isOptional: false })}
          />
        )}
      </Column>
    </Section>
  )
}
