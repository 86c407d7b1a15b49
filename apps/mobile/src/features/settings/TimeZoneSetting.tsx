import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { listTimeZonesOptions, updateMeMutation } from '@/api/@tanstack/react-query.gen'
import { Button, Column, Select, showToast } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { successHaptic } from '@/lib/haptics'
import { refreshEverything } from '@/lib/query-client'

/** Saved by a button, because a wheel or a keyboard passes through many zones on its way to one, and each would move every automation. */
export function TimeZoneSetting({ current }: { current: string }): ReactNode {
  const isOnline = useIsOnline()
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

  const timeZone = chosen ?? current
  const options = zones.data?.map(({ id, label }) => ({ value: id, label })) ?? [{ value: current, label: current }]
  return (
    <Column gap="sm">
      <Select
        label="Time zone"
        hint="Used for posting times, automations and your monthly reset."
        error={zones.error?.message}
        options={options}
        value={timeZone}
        onChange={setChosen}
        disabled={!isOnline || !zones.data}
      />
      {timeZone !== current && (
        <Button
          label="Save time zone"
          isBusy={saving.isPending}
          onPress={() => saving.mutate({ body: { timeZone } })}
        />
      )}
    </Column>
  )
}
