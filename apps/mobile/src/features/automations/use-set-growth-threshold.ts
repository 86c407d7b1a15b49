import { useMutation } from '@tanstack/react-query'

import { updateAutomationMutation } from '@/api/@tanstack/react-query.gen'
import { refreshTopics } from '@/lib/query-client'
import { showToast } from '@/lib/toast'

interface ThresholdSaver {
  save: (automationId: string, threshold: number, onFailed?: () => void) => void
  isSaving: boolean
  isSaved: boolean
}

export function useSetGrowthThreshold(): ThresholdSaver {
  const { mutate, isPending, isSuccess } = useMutation({
    ...updateAutomationMutation(),
    onSuccess: () => {
      showToast('Threshold saved')
      void refreshTopics('automations')
    },
  })
  return {
    save: (id, threshold, onError) => mutate({ path: { id }, body: { threshold } }, { onError }),
    isSaving: isPending,
    isSaved: isSuccess,
  }
}
