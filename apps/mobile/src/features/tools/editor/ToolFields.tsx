import type { CustomInputDraft } from '@iaa/contracts'
import {
  DESCRIPTION_LENGTH,
  INSTRUCTIONS_LENGTH,
  NAME_LENGTH,
  SCOPE_WORDS,
  scopeSchema,
  strayReferences,
} from '@iaa/contracts'
import { uniq } from 'es-toolkit'
import Eye from 'lucide-react-native/icons/eye'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useRef } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { Button, Column, FormTextField, Inline, Row, Section, Toggle } from '@/components'

import type { ToolForm } from './drafts'
import { InputsEditor } from './InputsEditor'

function hintFor(instructions: string, inputs: CustomInputDraft[]): string | undefined {
  const [stray] = strayReferences(instructions, inputs)
  if (stray) return `${stray} isn't one of the inputs below, so it stays as it is typed.`
  return inputs.length === 0
    ? 'Say what to write, as you would to an assistant. Figures come from your account.'
    : undefined
}

function InstructionsField({ form }: { form: ToolForm }): ReactNode {
  const [instructions, inputs = []] = useWatch({ control: form.control, name: ['instructions', 'inputs'] })
  const caretRef = useRef<number>(null)
  const references = uniq(inputs.map(({ label }) => label.trim()).filter(Boolean)).map(label => `{${label}}`)

  function insert(reference: string): void {
    const at = caretRef.current ?? instructions.length
    const before = instructions.slice(0, at).replace(/\S$/, '$& ') + reference
    caretRef.current = before.length
    form.setValue('instructions', before + instructions.slice(at), { shouldValidate: form.formState.isSubmitted })
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={form.control}
        name="instructions"
        label="Instructions"
        placeholder="Write five opening hooks for my next reel, in the style of my best ones."
        multiline
        limit={INSTRUCTIONS_LENGTH.max}
        hint={hintFor(instructions, inputs)}
        onSelectionChange={({ nativeEvent }) => {
          caretRef.current = nativeEvent.selection.end
        }}
        style={{ minHeight: 190 }}
      />
      {references.length > 0 && (
        <Inline wraps style={{ gap: 0, marginHorizontal: -8 }}>
          {references.map(reference => (
            <Button
              key={reference}
              kind="quiet"
              icon={Plus}
              label={reference}
              aria-label={`Insert ${reference} in the instructions`}
              onPress={() => insert(reference)}
            />
          ))}
        </Inline>
      )}
    </Column>
  )
}

function ScopeRows({ form }: { form: ToolForm }): ReactNode {
  const {
    field: { value: scopes, onChange },
  } = useController({ control: form.control, name: 'scopes', rules: { deps: 'inputs' } })
  return scopeSchema.options.map(scope => {
    const { name, detail } = SCOPE_WORDS[scope]
    const toggle = (
      <Toggle
        label={name}
        isOn={scopes.includes(scope)}
        onChange={isOn => onChange(isOn ? [...scopes, scope] : scopes.filter(other => other !== scope))}
      />
    )
    return <Row key={scope} title={name} detail={detail} control={toggle} />
  })
}

export function ToolFields({ form, onPreview }: { form: ToolForm; onPreview: () => void }): ReactNode {
  return (
    <>
      <Column>
        <FormTextField control={form.control} name="name" label="Name" limit={NAME_LENGTH.max} />
        <FormTextField
          control={form.control}
          name="description"
          label="Description (optional)"
          limit={DESCRIPTION_LENGTH.max}
          multiline
          style={{ minHeight: 68 }}
        />
        <InstructionsField form={form} />
      </Column>
      <InputsEditor form={form} />
      <Section title="Data that it may use">
        <ScopeRows form={form} />
        <Row icon={Eye} title="What this tool can see" detail="A free look at your real data" onPress={onPreview} />
      </Section>
    </>
  )
}
