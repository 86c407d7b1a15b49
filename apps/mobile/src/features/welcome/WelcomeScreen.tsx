import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useEffect } from 'react'

import { signInWithGoogle } from '@/api'
import { getServerInfoOptions } from '@/api/@tanstack/react-query.gen'
import { useIsOnline } from '@/lib/connectivity'
import { beginSession } from '@/lib/session'

import { proofFrom, visitGoogle } from './google-sign-in'
import { useReturningLink } from './returning-link'
import { WelcomeContent } from './WelcomeContent'

async function signIn(link: string): Promise<void> {
  const proof = await proofFrom(link)
  if (!proof) return
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  const { data } = await signInWithGoogle({ body: { ...proof, timeZone }, throwOnError: true })
  beginSession({ token: data.token, userId: data.user.id })
}

export function WelcomeScreen(): ReactNode {
  const isOnline = useIsOnline()
  // Read ahead of the press: browsers only allow a pop-up that follows one closely.
  const server = useQuery(getServerInfoOptions())
  const signingIn = useMutation({ mutationFn: signIn, meta: { showsOwnError: true } })
  const visiting = useMutation({
    mutationFn: visitGoogle,
    meta: { showsOwnError: true },
    onMutate: () => signingIn.reset(),
    onSuccess: link => link && useReturningLink.setState({ link }),
  })
  const { data } = server

  // A link can come from the browser session, from the system or from both, and each is followed once.
  const link = useReturningLink(state => state.link)
  const { mutate: follow } = signingIn
  useEffect(() => {
    if (link) follow(link)
  }, [link, follow])

  return (
    <WelcomeContent
      isDemo={data?.mode === 'demo'}
      isBusy={visiting.isPending || signingIn.isPending || server.isLoading}
      problem={(visiting.error ?? signingIn.error ?? server.error)?.message}
      onRetry={server.isError ? () => void server.refetch() : undefined}
      onSignIn={data && isOnline ? () => visiting.mutate(data.google) : undefined}
    />
  )
}
