import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { listTimeZonesOptions, updateMeMutation } from '@/api/@tanstack/react-query.gen'
import { showToast } from '@/components'
import { successHaptic } from '@/lib/haptics'
import { refreshEverything } from '@/lib/query-client'

import type { TimeZoneState } from './TimeZoneSetting'

export function useTimeZone(): TimeZoneState {
  const zones = useQuery(listTimeZonesOptions())
  const [chosen, setChosen] = useState<string>()
  const saving = useMutation({
    ...updateMeMutation(),
    async onSuccess() {
      await refreshEverything()
      setChosen(undefined)
      successHaptic()
      showToast('Time zone saved')
    },
  })
  return {
    zones: zones.data,
    problem: zones.error?.message,
    chosen,
    isSaving: saving.isPending,
    onChoose: setChosen,
    onSave: timeZone => saving.mutate({ body: { timeZone } }),
  }
}
