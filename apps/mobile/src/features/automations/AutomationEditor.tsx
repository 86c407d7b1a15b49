import type { Automation, AutomationInput } from '@iaa/contracts'
import { INSTRUCTIONS_LENGTH, NAME_LENGTH } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import type { ReactNode } from 'react'
import type { FieldPath } from 'react-hook-form'
import { useWatch } from 'react-hook-form'

import { createAutomation, updateAutomation } from '@/api'
import { Banner, Button, ChooseOne, FormTextField, Page, showToast, Spinner, Text } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { useDraftForm } from '@/lib/drafts'
import { successHaptic } from '@/lib/haptics'
import { openPaywall } from '@/lib/paywall'
import { refreshTopics } from '@/lib/query-client'

import type { AutomationDraft } from './draft'
import { draftSchema, TEMPLATES } from './draft'
import { DeliveryField, TriggerFields } from './fields'
import { DeleteButton, SavedActions } from './SavedActions'
import { TriggerPreview } from './TriggerPreview'

const TEMPLATE_OPTIONS = TEMPLATES.map(({ name }) => ({ value: name, label: name }))

function send(input: AutomationInput, saved?: Automation): Promise<unknown> {
  if (!saved) return createAutomation({ body: input, throwOnError: true })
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

export function AutomationEditor({ draftKey, initial, saved }: Props): ReactNode {
  const { form, isReady, isRestored, discard, forget } = useDraftForm({ key: draftKey, schema: draftSchema, initial })
  const {
    control,
    formState: { isDirty },
  } = form
  const [name, trigger, instructions] = useWatch({ control, name: ['name', 'trigger', 'instructions'] })
  const isOnline = useIsOnline()
  const isCustom = !saved || saved.kind === 'custom'
  const lock = saved?.lock
  const save = useMutation({
    mutationFn: (input: AutomationInput) => send(input, saved),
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

  const page = { kind: 'detail', title: saved?.name ?? 'New automation', backTo: '/automations' } as const
  if (!isReady)
    return (
      <Page {...page}>
        <Spinner />
      </Page>
    )

  const offersTemplates =
    !saved && (instructions === '' || TEMPLATES.some(template => template.instructions === instructions))
  return (
    <Page
      {...page}
      footer={
        <Button
          label="Save"
          disabled={!isOnline}
          isBusy={save.isPending}
          onPress={() => void form.handleSubmit(input => save.mutate(input))()}
        />
      }
    >
      {lock && (
        <Banner
          icon={Lock}
          text="This is locked until your plan has room for it."
          action={{ label: 'Upgrade', onPress: () => openPaywall(lock) }}
        />
      )}
      {isRestored && (
        <Banner
          icon={PencilLine}
          text="Your unsaved changes are back."
          action={{ label: 'Discard', onPress: discard }}
        />
      )}
      {!isCustom && <Text>{saved.instructions}</Text>}
      {saved && <SavedActions automation={saved} hasChanges={isDirty} />}
      {offersTemplates && (
        <ChooseOne
          label="Start from a template"
          options={TEMPLATE_OPTIONS}
          value={name}
          onChange={chosen =>
            form.reset(
              TEMPLATES.find(template => template.name === chosen),
              { keepDefaultValues: true },
            )
          }
        />
      )}
      {isCustom && <FormTextField control={control} name="name" label="Name" limit={NAME_LENGTH.max} />}
      {saved?.trigger.type !== 'afterPost' && (
        <>
          <TriggerFields control={control} isFixed={!isCustom} />
          <TriggerPreview draft={trigger} automationId={saved?.id} isCheck={typeof saved?.threshold === 'number'} />
        </>
      )}
      {isCustom && (
        <FormTextField
          control={control}
          name="instructions"
          label="Instructions"
          multiline
          limit={INSTRUCTIONS_LENGTH.max}
          placeholder="Show my best post of the past week, and say why it worked."
          hint="Ask as you would in chat. Each run reads your profile, posts, insights and audience."
        />
      )}
      <DeliveryField control={control} />
      {saved && isCustom && <DeleteButton automation={saved} onDeleted={forget} />}
    </Page>
  )
}
