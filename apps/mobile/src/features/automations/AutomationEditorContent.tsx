import type { Automation, AutomationInput, PaywallReason } from '@iaa/contracts'
import { INSTRUCTIONS_LENGTH, NAME_LENGTH } from '@iaa/contracts'
import BellOff from 'lucide-react-native/icons/bell-off'
import Lock from 'lucide-react-native/icons/lock'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash-2'
import Zap from 'lucide-react-native/icons/zap'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useWatch } from 'react-hook-form'

import { Banner, Button, ChooseOne, Column, FormTextField, Inline, Page, RestoredDraftBanner, Text } from '@/components'

import { AutomationStatus } from './AutomationStatus'
import type { AutomationDraft } from './draft'
import { TEMPLATES } from './draft'
import { DeliveryField, TriggerFields } from './fields'
import { editorPage } from './looks'
import type { PreviewState } from './TriggerPreview'
import { TriggerPreview } from './TriggerPreview'

const TEMPLATE_OPTIONS = TEMPLATES.map(({ name }) => ({ value: name, label: name }))

interface Props {
  control: Control<AutomationDraft, unknown, AutomationInput>
  /** Absent for a new one. Of a built-in, only the time and the delivery can be edited. */
  saved?: Automation
  preview: PreviewState
  isOnline: boolean
  isRestored?: boolean
  areNotificationsOff?: boolean
  busyWith?: 'save' | 'run' | 'delete'
  onSave: () => void
  onDiscard: () => void
  onTemplate: (template: AutomationDraft) => void
  onAllowNotifications: () => void
  onUpgrade: (reason: PaywallReason) => void
  onRun: (automation: Automation) => void
  onFlip: (automation: Automation) => void
  onDelete: (automation: Automation) => void
}

function SavedActions({ saved, isOnline, busyWith, onRun, onFlip }: Props & { saved: Automation }): ReactNode {
  const { isEnabled, lock } = saved
  const shared = { kind: 'secondary', disabled: !isOnline || lock !== null, sharesRow: true } as const
  return (
    <Column>
      <AutomationStatus automation={saved} />
      <Inline wraps>
        <Button {...shared} icon={Zap} label="Run now" isBusy={busyWith === 'run'} onPress={() => onRun(saved)} />
        <Button
          {...shared}
          icon={isEnabled ? Pause : Play}
          label={isEnabled ? 'Pause' : 'Resume'}
          onPress={() => onFlip(saved)}
        />
      </Inline>
    </Column>
  )
}

export function AutomationEditorContent(props: Props): ReactNode {
  const { control, saved, preview, isOnline, isRestored, areNotificationsOff, busyWith } = props
  const [name, trigger, instructions, delivery] = useWatch({
    control,
    name: ['name', 'trigger', 'instructions', 'delivery'],
  })
  const isCustom = !saved || saved.kind === 'custom'
  const lock = saved?.lock
  const offersTemplates =
    !saved && (instructions === '' || TEMPLATES.some(template => template.instructions === instructions))
  return (
    <Page
      {...editorPage(saved)}
      footer={<Button label="Save" disabled={!isOnline} isBusy={busyWith === 'save'} onPress={props.onSave} />}
    >
      {lock && (
        <Banner
          icon={Lock}
          text="This is locked until your plan has room for it."
          action={{ label: 'Upgrade', onPress: () => props.onUpgrade(lock) }}
        />
      )}
      {isRestored && <RestoredDraftBanner onDiscard={props.onDiscard} />}
      {!isCustom && <Text>{saved.instructions}</Text>}
      {saved && <SavedActions {...props} saved={saved} />}
      {offersTemplates && (
        <ChooseOne
          label="Start from a template"
          options={TEMPLATE_OPTIONS}
          value={name}
          onChange={chosen => props.onTemplate(TEMPLATES.find(template => template.name === chosen)!)}
        />
      )}
      {isCustom && <FormTextField control={control} name="name" label="Name" limit={NAME_LENGTH.max} />}
      {saved?.trigger.type !== 'afterPost' && (
        <>
          <TriggerFields control={control} isFixed={!isCustom} />
          <TriggerPreview draft={trigger} preview={preview} isCheck={typeof saved?.threshold === 'number'} />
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
          hint="Ask as you would in chat. Each run reads your account, About me, and what it sent you before."
        />
      )}
      <DeliveryField control={control} />
      {areNotificationsOff && delivery !== 'inapp' && (
        <Banner
          icon={BellOff}
          text="Notifications are off, so this will only reach your Inbox."
          action={{ label: 'Turn on', onPress: props.onAllowNotifications }}
        />
      )}
      {saved && isCustom && (
        <Button
          kind="danger"
          icon={Trash}
          label="Delete automation"
          disabled={!isOnline}
          isBusy={busyWith === 'delete'}
          onPress={() => props.onDelete(saved)}
        />
      )}
    </Page>
  )
}
