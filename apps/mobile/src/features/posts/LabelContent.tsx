import { labelNameSchema } from '@iaa/contracts'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { Button, Column, IconButton, OptionList, Page, TextField } from '@/components'

import type { LabelKind } from './presentation'
import { LABEL_NAMES } from './presentation'

interface Props {
  kind: LabelKind
  /** Those that the account's posts have. */
  names: string[]
  value: string | null
  isSaving: boolean
  /** Why the last choice was not saved. */
  problem?: string
  onChoose: (name: string | null) => void
  onClose: () => void
}

export function LabelContent({ kind, names, value, isSaving, problem, onChoose, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('')
  const [mistake, setMistake] = useState<string>()
  function saveTyped(): void {
    const { data: name, error } = labelNameSchema.safeParse(typed)
    setMistake(error?.issues[0]!.message)
    if (name) onChoose(name)
  }

  return (
    <Page kind="bare" title={LABEL_NAMES[kind]} actions={<IconButton icon={X} label="Close" onPress={onClose} />}>
      <Column gap="sm">
        <TextField
          label={`New ${kind}`}
          value={typed}
          error={mistake ?? problem}
          returnKeyType="done"
          onChangeText={setTyped}
          onSubmitEditing={saveTyped}
        />
        {typed !== '' && <Button label="Save" isBusy={isSaving} onPress={saveTyped} />}
      </Column>
      <OptionList
        label={LABEL_NAMES[kind]}
        options={[...names.map(name => ({ value: name, label: name })), { value: null, label: 'None' }]}
        value={value}
        disabled={isSaving}
        onChoose={onChoose}
      />
    </Page>
  )
}
