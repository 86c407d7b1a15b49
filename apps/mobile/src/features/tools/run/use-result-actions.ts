import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'

import { updateToolRunMutation } from '@/api/@tanstack/react-query.gen'
import { openReport } from '@/features/results/report'
import { useIsOnline } from '@/lib/connectivity'
import { successHaptic } from '@/lib/haptics'

import type { ResultActions } from './RunResultContent'
import { rememberRun } from './use-run'

export function useResultActions(): ResultActions {
  const saving = useMutation({
    ...updateToolRunMutation(),
    onSuccess(changed) {
      successHaptic()
      rememberRun(changed)
    },
  })
  return {
    isOnline: useIsOnline(),
    isSaving: saving.isPending,
    onToggleSaved: ({ id, isSaved }) => saving.mutate({ path: { id }, body: { isSaved: !isSaved } }),
    onAsk: ({ id }) => router.push({ pathname: '/chat/new', params: { about: 'toolRun', id } }),
    onReport: ({ result }) => openReport('tool', result!),
  }
}
