import type { Note, NoteDraft } from '@iaa/contracts'
import { describeNoteDetail, NOTE_LENGTH } from '@iaa/contracts'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'

import { askToConfirm, Button, FormTextField, IconButton, Page, RestoredDraftBanner, Text } from '@/components'
import { useDraftForm } from '@/lib/drafts'

import { DetailFields } from './DetailFields'
import { noteFormSchema, typedNoteOf } from './note-form'

/** Code cannot tell whether new words contradict a detail that was left as it was, so the creator is asked. */
async function detailStillHolds({ text, detail }: NoteDraft, before?: Note): Promise<boolean> {
  if (!detail || !before?.detail || text === before.text) return true
  const summary = describeNoteDetail(detail)
  if (summary !== describeNoteDetail(before.detail)) return true
  return askToConfirm({
    title: 'Is this still right?',
    message: `You changed the words, but your briefings and tools will go on using “${summary}”.`,
    confirmLabel: "Yes, it's right",
    cancelLabel: 'Change it',
  })
}

interface Props {
  /** Absent for a new one. */
  note?: Note
  isOnline: boolean
  isSaving: boolean
  /** Why the last save failed. */
  problem?: string
  onSave: (draft: NoteDraft, onSaved: () => void) => void
  onDelete?: (onDeleted: () => void) => void
}

export function NoteContent({ note, isOnline, isSaving, problem, onSave, onDelete }: Props): ReactNode {
  const { form, isReady, isRestored, discard, forget } = useDraftForm({
    key: `note:${note?.id ?? 'new'}`,
    schema: noteFormSchema,
    initial: typedNoteOf(note),
  })
  const save = form.handleSubmit(async draft => {
    if (await detailStillHolds(draft, note)) onSave(draft, forget)
  })

  return (
    <Page
      kind="detail"
      title={note ? 'Edit note' : 'New note'}
      backTo="/about-me"
      actions={
        onDelete && (
          <IconButton
            kind="quiet"
            icon={Trash}
            label="Delete note"
            disabled={!isOnline}
            onPress={() => onDelete(forget)}
          />
        )
      }
      footer={
        <>
          {problem ? (
            <Text role="alert" kind="detail" tone="bad">
              {problem}
            </Text>
          ) : null}
          <Button label="Save" disabled={!isOnline} isBusy={isSaving} onPress={() => void save()} />
        </>
      }
    >
      {isRestored && <RestoredDraftBanner onDiscard={discard} />}
      {isReady && (
        <>
          <FormTextField
            control={form.control}
            name="text"
            label="Note"
            placeholder="I can only film at weekends"
            multiline
            limit={NOTE_LENGTH.max}
            style={{ minHeight: 88 }}
          />
          <DetailFields control={form.control} />
        </>
      )}
    </Page>
  )
}
