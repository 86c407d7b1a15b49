import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { useQuery } from '@tanstack/react-query'
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'

import { getAutomationRunOptions, getHomeOptions, listThreadsInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import { useInbox } from '@/features/inbox/inbox-cache'
import { useHistory } from '@/features/tools/history/use-history'
import { queryClient } from '@/lib/query-client'
import { onSessionEnd, useSession } from '@/lib/session'
import { usePagedQuery } from '@/lib/use-paged-query'
import { keepAppFiles } from '@/services/app-files'

import { isKept, KEPT_OPERATIONS, selectSnapshot } from './snapshot'
import { useAccountSwitch } from './use-account-switch'

const STORAGE_KEY = 'offline-cache'
const MAX_AGE_MS = 30 * 86_400_000
const SAVE_EVERY_MS = 500

// Otherwise a screen's data would leave the cache, and so the device, five minutes after it was last shown.
for (const _id of KEPT_OPERATIONS) queryClient.setQueryDefaults([{ _id }], { gcTime: Infinity })

onSessionEnd(() => void AsyncStorage.removeItem(STORAGE_KEY))

function persistForThisSession(): PersistQueryClientProviderProps['persistOptions'] {
  const { session } = useSession.getState()
  const isCurrent = (): boolean => useSession.getState().session?.token === session?.token
  return {
    // A cache that was written for another user, or by another version of the app, is thrown away unread.
    buster: `${session?.userId} ${Constants.expoConfig?.version}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: isKept, shouldDehydrateMutation: () => false },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      throttleTime: SAVE_EVERY_MS,
      storage: {
        ...AsyncStorage,
        // Saves are delayed, and one can come due after sign-out.
        setItem: async (key, value) => isCurrent() && AsyncStorage.setItem(key, value),
      },
      serialize: client =>
        JSON.stringify({
          ...client,
          clientState: { mutations: [], queries: selectSnapshot(client.clientState.queries) },
        }),
    }),
  }
}

/** Keeps these loaded and current, so that they can be read offline even if their screens were never opened. */
function Preload(): ReactNode {
  const briefingId = useQuery(getHomeOptions()).data?.overview?.briefing.runId
  useQuery({ ...getAutomationRunOptions({ path: { id: briefingId ?? '' } }), enabled: Boolean(briefingId) })
  useInbox()
  useHistory('all')
  useHistory('saved')
  usePagedQuery(listThreadsInfiniteOptions())
  useAccountSwitch()
  // If this fails, the app still works for as long as there is a network.
  useEffect(() => void keepAppFiles().catch(() => {}), [])
  return null
}

/** Fills the query cache from the device before its children fetch anything, and saves it as it changes. */
export function OfflineCache({ children }: { children: ReactNode }): ReactNode {
  const [persistOptions] = useState(persistForThisSession)
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
      <Preload />
    </PersistQueryClientProvider>
  )
}
