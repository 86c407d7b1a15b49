import type { CustomTool, CustomToolDraft, Tool } from '@iaa/contracts'
import { customToolSchema } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import type { FieldPath } from 'react-hook-form'

import { createTool, updateTool } from '@/api'
import { Sheet, showToast } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { useIsOnline } from '@/lib/connectivity'
import { useDraftForm } from '@/lib/drafts'
import { successHaptic } from '@/lib/haptics'
import { goBack } from '@/lib/navigation'
import { openPaywall } from '@/lib/paywall'
import { refreshTopics } from '@/lib/query-client'

import type { SavedActions } from './EditorContent'
import { EditorContent } from './EditorContent'
import { ScopePreview } from './ScopePreview'
import { openTrial } from './trial'

interface Props {
  draftKey: string
  initial: CustomToolDraft
  /** The tool being edited; absent for a new one. */
  saved?: Tool
  savedActions?: SavedActions
}

export function ToolEditor({ draftKey, initial, saved, savedActions }: Props): ReactNode {
  const isOnline = useIsOnline()
  const [isPreviewOpen, setIsPreviewOpen] = useState(false)
  const { form, isReady, isRestored, discard, forget, saveId } = useDraftForm({
    key: draftKey,
    schema: customToolSchema,
    initial,
  })

  const saving = useMutation({
    mutationFn: (body: CustomTool) =>
      saved
        ? updateTool({ path: { id: saved.id }, body, throwOnError: true })
        : createTool({ body, query: { requestId: saveId() }, throwOnError: true }),
    onSuccess({ data: tool }) {
      forget()
      successHaptic()
      showToast('Tool saved')
      void refreshTopics('tools')
      if (saved) return goBack('/tools')
      router.dismissTo('/tools')
      router.push(`/tools/${tool.id}`)
    },
    onError({ fields = {} }) {
      for (const [path, message] of Object.entries(fields))
        form.setError(path as FieldPath<CustomToolDraft>, { message }, { shouldFocus: true })
    },
  })

  return (
    <EditorContent
      form={form}
      saved={saved}
      banner={<ReconnectBanner />}
      isOnline={isOnline}
      isReady={isReady}
      isRestored={isRestored}
      isSaving={saving.isPending}
      failure={saving.error && !saving.error.fields ? saving.error.message : undefined}
      onSave={tool => saving.mutate(tool)}
      onTry={draft => openTrial({ draft, toolId: saved?.id })}
      onDiscard={discard}
      onPreview={() => setIsPreviewOpen(true)}
      onUpgrade={openPaywall}
      savedActions={savedActions}
    >
      <Sheet isOpen={isPreviewOpen} title="What this tool can see" onClose={() => setIsPreviewOpen(false)}>
        <ScopePreview scopes={form.getValues('scopes')} />
      </Sheet>
    </EditorContent>
  )
}
