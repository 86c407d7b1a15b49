import { useEffect, useRef } from 'react'

import { useConnection } from '@/features/connect/use-connection'
import { forgetTopics } from '@/lib/query-client'

/** Drops what was read about one Instagram account once another is the current one, so that it never shows as that one's. */
export function useAccountSwitch(): void {
  const username = useConnection().data?.account?.username
  const shownRef = useRef(username)
  useEffect(() => {
    if (shownRef.current && username !== shownRef.current)
      void forgetTopics('home', 'posts', 'notes', 'chat', 'tools', 'automations', 'inbox')
    shownRef.current = username
  }, [username])
}
