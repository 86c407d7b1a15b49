import type { InstagramStatus } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useCallback, useEffect } from 'react'

import { chooseInstagramAccountMutation, confirmInstagramConsentMutation } from '@/api/@tanstack/react-query.gen'
import { Page, QueryPlaceholder } from '@/components'
import { useExportOffer } from '@/features/own-export/use-export-offer'
import { useIsOnline } from '@/lib/connectivity'
import { refreshTopics } from '@/lib/query-client'

import { askForConsent } from './ask-for-consent'
import type { ConnectStep } from './ConnectContent'
import { ConnectContent } from './ConnectContent'
import { useConnection } from './use-connection'

// Each stays pending until the status that it led to has been read.
const THEN_READ_STATUS = { meta: { showsOwnError: true }, onSettled: () => refreshTopics('instagram') }

const goHome = (): void => router.dismissTo('/')

function stepFor({ state }: InstagramStatus, hasLeftBrowserEarly: boolean): ConnectStep {
  if (state === 'none' || state === 'active' || state === 'expired' || state === 'revoked')
    return hasLeftBrowserEarly ? 'unfinished' : 'intro'
  return state
}

/** `again` keeps the screen open for someone who is connected already. `code` is in the address when consent returned by a link. */
export function ConnectScreen(): ReactNode {
  const { code, again } = useLocalSearchParams<{ code?: string; again?: string }>()
  const isOnline = useIsOnline()
  const openExport = useExportOffer()
  const query = useConnection({ mustBeFresh: true })
  const confirming = useMutation({ ...confirmInstagramConsentMutation(), ...THEN_READ_STATUS })
  const choosing = useMutation({ ...chooseInstagramAccountMutation(), ...THEN_READ_STATUS })
  const { mutate: confirm } = confirming
  const asking = useMutation({
    mutationFn: askForConsent,
    ...THEN_READ_STATUS,
    onMutate: () => [confirming, choosing].forEach(earlier => earlier.reset()),
    onSuccess: returned => returned && confirm({ body: { code: returned } }),
  })

  useEffect(() => {
    if (code) confirm({ body: { code } })
  }, [code, confirm])

  const status = query.data
  const isConnecting = confirming.isPending || choosing.isPending
  const isDone =
    status?.state === 'active' &&
    query.isFetchedAfterMount &&
    !isConnecting &&
    (confirming.isSuccess || choosing.isSuccess || (!again && !code))
  useFocusEffect(
    useCallback(() => {
      if (isDone) goHome()
    }, [isDone]),
  )

  if (!status)
    return (
      <Page kind="root" subtitle="Connect Instagram">
        <QueryPlaceholder query={query} />
      </Page>
    )

  return (
    <ConnectContent
      step={isConnecting || isDone ? 'syncing' : stepFor(status, asking.isSuccess && confirming.isIdle)}
      status={status}
      isNewAccountKnown={!isConnecting}
      isWaitingForConsent={asking.isPending}
      problem={(asking.error ?? choosing.error ?? confirming.error)?.message}
      onConnect={isOnline ? () => asking.mutate() : undefined}
      onChoose={isOnline ? accountId => choosing.mutate({ body: { accountId } }) : undefined}
      onSkipWait={goHome}
      onUseExport={openExport}
    />
  )
}
