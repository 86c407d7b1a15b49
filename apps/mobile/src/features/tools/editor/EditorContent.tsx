import type { CustomTool, PaywallReason, Tool } from '@iaa/contracts'
import Copy from 'lucide-react-native/icons/copy'
import Lock from 'lucide-react-native/icons/lock'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'

import { Banner, Button, Inline, Page, RestoredDraftBanner, Text } from '@/components'

import type { ToolForm } from './drafts'
import { ToolFields } from './ToolFields'

export interface SavedActions {
  isDeleting: boolean
  /** Absent until it is known whether the plan has room. */
  onDuplicate?: () => void
  onDelete: () => void
}

interface Props {
  form: ToolForm
  /** Absent for a new tool. */
  saved?: Pick<Tool, 'lock'>
  savedActions?: SavedActions
  banner?: ReactNode
  isOnline: boolean
  /** False until a stored draft has been read. */
  isReady: boolean
  isRestored: boolean
  isSaving: boolean
  /** Why the last save failed, unless a field says so. */
  failure?: string
  onSave: (tool: CustomTool) => void
  onTry: (tool: CustomTool) => void
  onDiscard: () => void
  onPreview: () => void
  onUpgrade: (reason: PaywallReason) => void
  children?: ReactNode
}

function Footer({ form, isOnline, isSaving, failure, onSave, onTry }: Props): ReactNode {
  const problem =
    Object.keys(form.formState.errors).length > 0
      ? 'Some fields need attention.'
      : failure && `Not saved. ${failure} What you typed is kept.`
  const shared = { disabled: !isOnline, style: { flex: 1 } }
  return (
    <>
      {problem ? (
        <Text role="alert" kind="detail" tone="bad">
          {problem}
        </Text>
      ) : null}
      <Inline>
        <Button {...shared} kind="secondary" icon={Play} label="Try it" onPress={form.handleSubmit(onTry)} />
        <Button {...shared} label="Save" isBusy={isSaving} onPress={form.handleSubmit(onSave)} />
      </Inline>
    </>
  )
}

export function EditorContent(props: Props): ReactNode {
  const { form, saved, savedActions, banner, isOnline, isReady, isRestored, children } = props
  const lock = saved?.lock
  return (
    <Page
      kind="detail"
      backTo="/tools"
      title={saved ? 'Edit tool' : 'New tool'}
      footer={isReady && <Footer {...props} />}
    >
      {banner}
      {lock && (
        <Banner
          icon={Lock}
          text="This tool is past your plan's limit. Upgrade, or delete another, to use it."
          action={{ label: 'Upgrade', onPress: () => props.onUpgrade(lock) }}
        />
      )}
      {isRestored && <RestoredDraftBanner onDiscard={props.onDiscard} />}
      {isReady && <ToolFields form={form} onPreview={props.onPreview} />}
      {savedActions && (
        <Inline wraps>
          <Button
            kind="secondary"
            icon={Copy}
            label="Duplicate"
            disabled={!savedActions.onDuplicate}
            onPress={() => savedActions.onDuplicate?.()}
            sharesRow
          />
          <Button
            kind="danger"
            icon={Trash}
            label="Delete"
            aria-label="Delete tool"
            isBusy={savedActions.isDeleting}
            disabled={!isOnline}
            onPress={savedActions.onDelete}
            sharesRow
          />
        </Inline>
      )}
      {children}
    </Page>
  )
}
