import type { ToolRun } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'

import { updateToolRunMutation } from '@/api/@tanstack/react-query.gen'
import { Button, CopyButton, Inline } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { successHaptic } from '@/lib/haptics'

import { rememberRun } from './use-run'

/** Copy, Save and Regenerate, for a page's footer. */
export function RunActions({ run, onRegenerate }: { run: ToolRun; onRegenerate?: () => void }): ReactNode {
  const isOnline = useIsOnline()
  const saving = useMutation({
    ...updateToolRunMutation(),
    onSuccess(changed) {
      successHaptic()
      rememberRun(changed)
    },
  })
  return (
    <Inline wraps>
      <CopyButton sharesRow label="Copy result" text={toPlainText(run.result!)} />
      <Button
        kind="secondary"
        icon={run.isSaved ? BookmarkCheck : Bookmark}
        label={run.isSaved ? 'Saved' : 'Save'}
        isBusy={saving.isPending}
        disabled={!isOnline}
        onPress={() => saving.mutate({ path: { id: run.id }, body: { isSaved: !run.isSaved } })}
        sharesRow
      />
      {onRegenerate && (
        <Button
          kind="secondary"
          icon={RefreshCw}
          label="Regenerate"
          disabled={!isOnline}
          onPress={onRegenerate}
          sharesRow
        />
      )}
    </Inline>
  )
}
