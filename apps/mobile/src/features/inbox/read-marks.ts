import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQuery } from '@tanstack/react-query'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { updateInboxItem } from '@/api'
import { refreshTopics } from '@/lib/query-client'
import { onSessionEnd } from '@/lib/session'

const TRY_AGAIN_MS = 15_000

interface Mark {
  id: string
  isRead: boolean
}

/** What the server has not heard yet, oldest first. It is stored, since the app may be closed before the network returns. */
const useReadMarks = create(
  persist<{ marks: Mark[] }>(() => ({ marks: [] }), {
    name: 'read-marks',
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

onSessionEnd(() => useReadMarks.setState({ marks: [] }))

export function addReadMark(mark: Mark): void {
  useReadMarks.setState(({ marks }) => ({ marks: [...marks.filter(({ id }) => id !== mark.id), mark] }))
}

async function sendMarks(): Promise<null> {
  for (let [next] = useReadMarks.getState().marks; next; [next] = useReadMarks.getState().marks) {
    const mark = next
    const { error } = await updateInboxItem({ path: { id: mark.id }, body: { isRead: mark.isRead } })
    if (error && error.code !== 'not_found') throw error
    useReadMarks.setState(({ marks }) => ({ marks: marks.filter(other => other !== mark) }))
  }
  void refreshTopics('inbox')
  return null
}

/** Call it once, while signed in. As a query it waits for a connection. */
export function useReadMarkSending(): void {
  const enabled = useReadMarks(({ marks }) => marks.length > 0)
  useQuery({ queryKey: ['readMarks'], queryFn: sendMarks, enabled, staleTime: 0, refetchInterval: TRY_AGAIN_MS })
}
