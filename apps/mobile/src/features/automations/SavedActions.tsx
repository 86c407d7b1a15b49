import type { Automation } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash-2'
import Zap from 'lucide-react-native/icons/zap'
import type { ReactNode } from 'react'

import { deleteAutomationMutation } from '@/api/@tanstack/react-query.gen'
import { askToConfirm, Button, Column, Inline, showToast } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { AutomationStatus } from './AutomationStatus'
import { useRunNow, useSwitch } from './mutations'

/** The state of a saved automation, with Run now and Pause. */
export function SavedActions({ automation, hasChanges }: { automation: Automation; hasChanges: boolean }): ReactNode {
  const { id, isEnabled, lock } = automation
  const isUsable = useIsOnline() && !lock
  const flip = useSwitch()
  const runNow = useRunNow(id)
  return (
    <Column>
      <AutomationStatus automation={automation} />
      <Inline wraps>
        <Button
          kind="secondary"
          icon={Zap}
          label="Run now"
          disabled={!isUsable}
          isBusy={runNow.isStarting}
          onPress={hasChanges ? () => showToast('Save your changes first, so that the run uses them.') : runNow.start}
          sharesRow
        />
        <Button
          kind="secondary"
          icon={isEnabled ? Pause : Play}
          label={isEnabled ? 'Pause' : 'Resume'}
          disabled={!isUsable}
          onPress={() => flip(id, !isEnabled)}
          sharesRow
        />
      </Inline>
    </Column>
  )
}

export function DeleteButton({
  automation: { id, name },
  onDeleted,
}: {
  automation: Automation
  onDeleted: () => void
}): ReactNode {
  const remove = useMutation({
    ...deleteAutomationMutation(),
    onSuccess: () => {
      onDeleted()
      router.dismissTo('/automations')
      void refreshTopics('automations')
    },
  })

  async function confirm(): Promise<void> {
    if (
      await askToConfirm({
        title: `Delete “${name}”?`,
        message: 'Its past runs stay in the history.',
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    )
      remove.mutate({ path: { id } })
  }

  return (
    <Button
      kind="danger"
      icon={Trash}
      label="Delete automation"
      disabled={!useIsOnline()}
      isBusy={remove.isPending}
      onPress={() => void confirm()}
    />
  )
}
