import './api-client'

import type { ErrorBody, Topic } from '@iaa/contracts'
import type { Query } from '@tanstack/react-query'
import { MutationCache, QueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'

import { showToast } from '@/lib/toast'

import { askToConfirm } from './confirm'
import { openPaywall } from './paywall'
import { onSessionEnd } from './session'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ErrorBody
  }
}

async function offerToConnect({ message }: ErrorBody): Promise<void> {
  if (
    await askToConfirm({
      title: 'Instagram is not connected',
      message,
      confirmLabel: 'Connect',
      cancelLabel: 'Not now',
    })
  )
    router.push('/connect')
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, retry: false },
    // Offline, an action fails at once instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, variables, _context, mutation) => {
      if (error.code === 'not_connected') return void offerToConnect(error)
      // After an upgrade the refused action is sent again, unless its own handler names another way to carry on. A second failure comes back here.
      if (error.paywall) openPaywall(error.paywall, () => void mutation.execute(variables).catch(() => {}))
      const isHandled =
        mutation.options.onError || mutation.meta?.showsOwnError || error.paywall || error.code === 'signed_out'
      if (!isHandled) showToast(error.message)
    },
  }),
})

onSessionEnd(() => queryClient.clear())

const SHOWN_ON_HOME: Topic[] = ['users', 'plans', 'inbox', 'instagram', 'automations']

async function refresh(predicate: (query: Query) => boolean): Promise<void> {
  // A first load that is under way is joined, not restarted, and may have been answered before the change.
  const isLoading =
    queryClient.isFetching({ predicate: query => predicate(query) && query.state.data === undefined }) > 0
  await queryClient.invalidateQueries({ predicate })
  if (isLoading) await queryClient.invalidateQueries({ predicate })
}

function isAbout(topics: string[]): (query: Query) => boolean {
  return ({ queryKey }) => (queryKey[0] as { tags?: string[] }).tags?.some(tag => topics.includes(tag)) ?? false
}

/** Empties whatever was read from the routes with these tags, and fetches again what is on screen. */
export function forgetTopics(...topics: Topic[]): Promise<void> {
  return queryClient.resetQueries({ predicate: isAbout(topics) })
}

/** Fetches again whatever was read from the routes with these tags. */
export function refreshTopics(...topics: Topic[]): Promise<void> {
  const home = topics.some(topic => SHOWN_ON_HOME.includes(topic)) ? ['home'] : []
  return refresh(isAbout([...topics, ...home, ...(topics.includes('instagram') ? ['posts'] : [])]))
}

export function refreshEverything(): Promise<void> {
  return refresh(() => true)
}
