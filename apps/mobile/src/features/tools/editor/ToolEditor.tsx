import type { CustomTool, CustomToolDraft, Tool } from '@iaa/contracts'
import { customToolSchema } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { useState } from 'react'
import type { FieldPath } from 'react-hook-form'

import { createTool, updateTool } from '@/api'
import { Banner, Button, Inline, Page, RestoredDraftBanner, Sheet, showToast, Text } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { useIsOnline } from '@/lib/connectivity'
import { useDraftForm } from '@/lib/drafts'
import { successHaptic } from '@/lib/haptics'
import { goBack } from '@/lib/navigation'
import { openPaywall } from '@/lib/paywall'
import { refreshTopics } from '@/lib/query-client'

import { EditorContent } from './EditorContent'
import { ScopePreview } from './ScopePreview'
import { openTrial } from './trial'

interface Props {
  draftKey: string
  initial: CustomToolDraft
  /** The tool being edited; absent for a new one. */
  saved?: Tool
  /** Under the form. */
  children?: ReactNode
}

export function ToolEditor({ draftKey, initial, saved, children }: Props): ReactNode {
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

  const lock = saved?.lock
  const hasInvalidField = Object.keys(form.formState.errors).length > 0
  const problem = hasInvalidField
    ? 'Some fields need attention.'
    : saving.error && !saving.error.fields && `Not saved. ${saving.error.message} What you typed is kept.`
  const footer = (
    <>
      {problem ? (
        <Text role="alert" kind="detail" tone="bad">
          {problem}
        </Text>
      ) : null}
      <Inline>
        <Button
          kind="secondary"
          icon={Play}
          label="Try it"
          disabled={!isOnline}
          onPress={form.handleSubmit(draft => openTrial({ draft, toolId: saved?.id }))}
          style={{ flex: 1 }}
        />
        <Button
          label="Save"
          isBusy={saving.isPending}
          disabled={!isOnline}
          onPress={form.handleSubmit(tool => saving.mutate(tool))}
          style={{ flex: 1 }}
        />
      </Inline>
    </>
  )

  return (
    <Page kind="detail" backTo="/tools" title={saved ? 'Edit tool' : 'New tool'} footer={isReady && footer}>
      <ReconnectBanner />
      {lock && (
        <Banner
          icon={Lock}
          text="This tool is past your plan's limit. Upgrade, or delete another, to use it."
          action={{ label: 'Upgrade', onPress: () => openPaywall(lock) }}
        />
      )}
      {isRestored && <RestoredDraftBanner onDiscard={discard} />}
      {isReady && <EditorContent form={form} onPreview={() => setIsPreviewOpen(true)} />}
      {children}
      <Sheet isOpen={isPreviewOpen} title="What this tool can see" onClose={() => setIsPreviewOpen(false)}>
        <ScopePreview scopes={form.getValues('scopes')} />
      </Sheet>
    </Page>
  )
}
