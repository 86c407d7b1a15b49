import type { MediaKit } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'

import { renderMediaKit } from '@/api'
import { useIsOnline } from '@/lib/connectivity'
import { sharePdf } from '@/services/pdf'

import { Button } from '../../ui/button'

export function ShareKit({ kit }: { kit: MediaKit }): ReactNode {
  const isOnline = useIsOnline()
  const sharing = useMutation({
    async mutationFn() {
      const { data } = await renderMediaKit({ body: kit, throwOnError: true })
      await sharePdf(`${kit.username}-media-kit.pdf`, data.html)
    },
  })
  return (
    <Button
      icon={Share}
      label="Share PDF"
      isBusy={sharing.isPending}
      disabled={!isOnline}
      onPress={() => sharing.mutate()}
    />
  )
}
