import type { BlockOf } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { deleteNote, renderMediaKit, restoreNote } from '@/api'
import { listNotesOptions } from '@/api/@tanstack/react-query.gen'
import type { ActionBlock } from '@/components'
import { ActionBlockContent, ActionBlockContext } from '@/components'
import { useSetGrowthThreshold } from '@/features/automations/use-set-growth-threshold'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'
import { sharePdf } from '@/services/pdf'

/** Whether it was undone is read from the notes themselves, so it holds after a restart and on other devices. */
function NoteChange({ block }: { block: BlockOf<'noteChange'> }): ReactNode {
  const { change, noteId } = block
  // A copy from before the reply would make its change look undone.
  const notes = useQuery({ ...listNotesOptions(), refetchOnMount: 'always' })
  const isKnown = notes.data && (notes.isFetchedAfterMount || notes.isPaused)
  const undo = useMutation({
    mutationFn: async () => {
      await (change === 'saved' ? deleteNote : restoreNote)({ path: { id: noteId }, throwOnError: true })
    },
    onSettled: () => refreshTopics('notes'),
  })
  return (
    <ActionBlockContent
      block={block}
      isDone={isKnown && notes.data.items.some(note => note.id === noteId) === (change === 'removed')}
      isBusy={undo.isPending}
      disabled={!useIsOnline()}
      onPress={() => undo.mutate()}
    />
  )
}

function ShareKit({ block }: { block: BlockOf<'mediaKit'> }): ReactNode {
  const sharing = useMutation({
    async mutationFn() {
      const { data } = await renderMediaKit({ body: block.kit, throwOnError: true })
      await sharePdf(`${block.kit.username}-media-kit.pdf`, data.html)
    },
  })
  return (
    <ActionBlockContent
      block={block}
      isBusy={sharing.isPending}
      disabled={!useIsOnline()}
      onPress={() => sharing.mutate()}
    />
  )
}

function Offer({ block }: { block: BlockOf<'offer'> }): ReactNode {
  const { opens, toolId = '', values } = block
  const { save, isSaving, isSaved } = useSetGrowthThreshold()

  function take(): void {
    if (opens === 'growthThreshold') return save(values.id!, Number(values.threshold))
    const pathname = {
      tool: `/tools/${encodeURIComponent(toolId)}`,
      toolEditor: '/tools/new',
      automationEditor: '/automations/new',
      chat: '/chat/new',
      plan: '/plan',
    }[opens]
    router.push({ pathname, params: values })
  }

  return <ActionBlockContent block={block} isDone={isSaved} isBusy={isSaving} onPress={take} />
}

function renderActionBlock(block: ActionBlock): ReactNode {
  switch (block.type) {
    case 'noteChange':
      return <NoteChange key={block.noteId} block={block} />
    case 'mediaKit':
      return <ShareKit block={block} />
    case 'offer':
      return <Offer block={block} />
  }
}

export function ActionBlocksProvider({ children }: { children: ReactNode }): ReactNode {
  return <ActionBlockContext value={renderActionBlock}>{children}</ActionBlockContext>
}
