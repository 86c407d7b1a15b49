import type { ServerInfo } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { signInWithGoogle } from '@/api'
import { getServerInfoOptions } from '@/api/@tanstack/react-query.gen'
import { useIsOnline } from '@/lib/connectivity'
import { beginSession } from '@/lib/session'

import { askGoogleForIdToken } from './google-sign-in'
import { WelcomeContent } from './WelcomeContent'

async function signIn(google: ServerInfo['google']): Promise<void> {
  const idToken = await askGoogleForIdToken(google)
  if (idToken === null) return
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  const { data } = await signInWithGoogle({ body: { idToken, timeZone }, throwOnError: true })
  beginSession({ token: data.token, userId: data.user.id })
}

export function WelcomeScreen(): ReactNode {
  const isOnline = useIsOnline()
  // Read ahead of the press: browsers only allow a pop-up that follows one closely.
  const server = useQuery(getServerInfoOptions())
  const signingIn = useMutation({ mutationFn: signIn, meta: { showsOwnError: true } })
  const { data } = server

  return (
    <WelcomeContent
      isDemo={data?.mode === 'demo'}
      isBusy={signingIn.isPending || server.isLoading}
      problem={(signingIn.error ?? server.error)?.message}
      onRetry={server.isError ? () => void server.refetch() : undefined}
      onSignIn={data && isOnline ? () => signingIn.mutate(data.google) : undefined}
    />
  )
}
