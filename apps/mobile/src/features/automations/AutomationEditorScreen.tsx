import type { Automation, AutomationInput } from '@iaa/contracts'
import { triggerInputSchema } from '@iaa/contracts'
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { FieldPath } from 'react-hook-form'
import { useWatch } from 'react-hook-form'

import { createAutomation, previewAutomation, updateAutomation } from '@/api'
import { Page, showToast, Spinner } from '@/components'
import { usePushPermission } from '@/features/inbox/use-push-permission'
import { useIsOnline } from '@/lib/connectivity'
import { useDraftForm } from '@/lib/drafts'
import { successHaptic } from '@/lib/haptics'
import { openPaywall } from '@/lib/paywall'
import { refreshTopics } from '@/lib/query-client'

import { AutomationEditorContent } from './AutomationEditorContent'
import type { AutomationDraft, TriggerDraft } from './draft'
import { draftSchema } from './draft'
import { editorPage } from './looks'
import { useDelete, useRunNow, useSwitch } from './mutations'
import type { PreviewState } from './TriggerPreview'

/** `automationId` is the one being edited, which the forecast must not count twice. */
function usePreview(draft: TriggerDraft, automationId: string | undefined): PreviewState {
  const trigger = triggerInputSchema.safeParse(draft).data
  const { data, isError, refetch } = useQuery({
    queryKey: [{ _id: 'previewAutomation', tags: ['automations'], trigger, automationId }],
    queryFn: trigger
      ? async () => (await previewAutomation({ body: { trigger, automationId }, throwOnError: true })).data
      : skipToken,
    placeholderData: keepPreviousData,
  })
  return { data, isError, onRetry: () => void refetch() }
}

function update(input: AutomationInput, saved: Automation): Promise<unknown> {
  const { trigger, delivery } = input
  const body =
    saved.kind === 'custom' ? input : { delivery, trigger: saved.trigger.type === 'afterPost' ? undefined : trigger }
  return updateAutomation({ path: { id: saved.id }, body, throwOnError: true })
}

interface Props {
  /** Where unsaved changes are kept. */
  draftKey: string
  initial: AutomationDraft
  /** Absent for a new one. Of a built-in, only the time and the delivery can be edited. */
  saved?: Automation
}

export function AutomationEditorScreen({ draftKey, initial, saved }: Props): ReactNode {
  const { form, isReady, isRestored, discard, forget, saveId } = useDraftForm({
    key: draftKey,
    schema: draftSchema,
    initial,
  })
  const {
    control,
    formState: { isDirty },
  } = form
  const preview = usePreview(useWatch({ control, name: 'trigger' }), saved?.id)
  const isOnline = useIsOnline()
  const { permission, request } = usePushPermission()
  const flip = useSwitch()
  const runNow = useRunNow()
  const removal = useDelete(forget)
  const save = useMutation({
    mutationFn: (body: AutomationInput) =>
      saved ? update(body, saved) : createAutomation({ body, query: { requestId: saveId() }, throwOnError: true }),
    onSuccess: () => {
      forget()
      successHaptic()
      showToast('Saved')
      router.dismissTo('/automations')
      void refreshTopics('automations')
    },
    onError: ({ fields = {}, message, paywall }) => {
      for (const [field, problem] of Object.entries(fields))
        form.setError(field as FieldPath<AutomationDraft>, { message: problem }, { shouldFocus: true })
      if (!paywall && Object.keys(fields).length === 0) showToast(message)
    },
  })

  if (!isReady)
    return (
      <Page {...editorPage(saved)}>
        <Spinner />
      </Page>
    )
  return (
    <AutomationEditorContent
      control={control}
      saved={saved}
      preview={preview}
      isOnline={isOnline}
      isRestored={isRestored}
      areNotificationsOff={permission === 'denied' || permission === 'undecided'}
      busyWith={save.isPending ? 'save' : runNow.isStarting ? 'run' : removal.isDeleting ? 'delete' : undefined}
      onSave={() => void form.handleSubmit(input => save.mutate(input))()}
      onDiscard={discard}
      onTemplate={template => form.reset(template, { keepDefaultValues: true })}
      onAllowNotifications={permission === 'undecided' ? request : () => router.push('/settings')}
      onUpgrade={openPaywall}
      onRun={({ id }) =>
        isDirty ? showToast('Save your changes first, so that the run uses them.') : runNow.start(id)
      }
      onFlip={({ id, isEnabled }) => flip(id, !isEnabled)}
      onDelete={automation => void removal.confirm(automation)}
    />
  )
}
