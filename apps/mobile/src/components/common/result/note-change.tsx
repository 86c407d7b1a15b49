import type { BlockOf } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { deleteNote, restoreNote } from '@/api'
import { listNotesOptions } from '@/api/@tanstack/react-query.gen'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { Button } from '../../ui/button'
import { Icon } from '../../ui/icon'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'

const WORDS = {
  saved: { done: 'Saved to About me', undone: 'No longer in About me' },
  removed: { done: 'Removed from About me', undone: 'Back in About me' },
}

/** Whether it was undone is read from the notes themselves, so it holds after a restart and on other devices. */
export function NoteChange({ change, noteId, text }: BlockOf<'noteChange'>): ReactNode {
  const isOnline = useIsOnline()
  // A copy from before the reply would make its change look undone.
  const notes = useQuery({ ...listNotesOptions(), refetchOnMount: 'always' })
  const isKnown = notes.data && (notes.isFetchedAfterMount || notes.isPaused)
  const isUndone = isKnown && notes.data.items.some(note => note.id === noteId) === (change === 'removed')
  const undo = useMutation({
    mutationFn: async () => {
      await (change === 'saved' ? deleteNote : restoreNote)({ path: { id: noteId }, throwOnError: true })
    },
    onSettled: () => refreshTopics('notes'),
  })

  return (
    <Inline style={{ gap: 12 }}>
      <Icon icon={NotebookPen} size={16} tone="secondary" />
      <View accessible aria-live="polite" style={{ flex: 1 }}>
        <Text kind="label" tone="secondary">
          {WORDS[change][isUndone ? 'undone' : 'done']}
        </Text>
        <Text kind="detail">{text}</Text>
      </View>
      {!isUndone && (
        <Button
          kind="link"
          label="Undo"
          aria-label={`Undo: ${text}`}
          disabled={!isOnline}
          isBusy={undo.isPending}
          onPress={() => undo.mutate()}
        />
      )}
    </Inline>
  )
}
