import type { Note, NoteDraft } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { createNote, updateNote } from '@/api'
import { deleteNoteMutation, listNotesOptions } from '@/api/@tanstack/react-query.gen'
import { askToDelete, Notice, Page, QueryPlaceholder } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { successHaptic } from '@/lib/haptics'
import { goBack } from '@/lib/navigation'
import { refreshTopics } from '@/lib/query-client'

import { NoteContent } from './NoteContent'

const leave = (): void => goBack('/about-me')

function NoteEditor({ note }: { note?: Note }): ReactNode {
  const saving = useMutation({
    mutationFn: (body: NoteDraft) =>
      note ? updateNote({ path: { id: note.id }, body, throwOnError: true }) : createNote({ body, throwOnError: true }),
    onSuccess: () => refreshTopics('notes'),
    meta: { showsOwnError: true },
  })
  const deleting = useMutation({ ...deleteNoteMutation(), onSuccess: () => refreshTopics('notes') })

  const thenLeave = (forgetDraft: () => void): { onSuccess: () => void } => ({
    onSuccess() {
      forgetDraft()
      successHaptic()
      leave()
    },
  })

  async function remove({ id, text }: Note, forgetDraft: () => void): Promise<void> {
    const isConfirmed = await askToDelete('Delete this note?', `“${text}” will be gone for good.`)
    if (isConfirmed) deleting.mutate({ path: { id } }, thenLeave(forgetDraft))
  }

  return (
    <NoteContent
      note={note}
      isOnline={useIsOnline()}
      isSaving={saving.isPending}
      problem={saving.error?.message}
      onSave={(draft, forgetDraft) => saving.mutate(draft, thenLeave(forgetDraft))}
      onDelete={note && (forgetDraft => void remove(note, forgetDraft))}
    />
  )
}

export function NewNoteScreen(): ReactNode {
  return <NoteEditor />
}

export function NoteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useQuery(listNotesOptions())
  // The editor keeps the note that it opened with, so that a change to the list takes no typing away.
  const [note, setNote] = useState<Note>()
  const listed = query.data?.items.find(item => item.id === id)
  if (listed && !note) setNote(listed)

  if (note) return <NoteEditor note={note} />
  return (
    <Page kind="detail" title="Edit note" backTo="/about-me">
      {query.data && !query.isFetching ? (
        <Notice icon={NotebookPen} title="This note is gone" action={{ label: 'Go back', onPress: leave }} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Page>
  )
}
