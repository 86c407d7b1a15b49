import { noop, Semaphore } from 'es-toolkit'
import type { ImageSource } from 'expo-image'
import { useEffect, useState } from 'react'

// A browser keeps six connections to a server, and one must stay free for the next page.
const connections = new Semaphore(5)
const TIMEOUT_MS = 15_000

/** One that has begun is not cancelled, since the server would do its work all the same. */
async function fetchInTurn(uri: string, authorization: string, isWanted: () => boolean): Promise<Blob | undefined> {
  await connections.acquire()
  try {
    if (!isWanted()) return
    const response = await fetch(uri, { headers: { authorization }, signal: AbortSignal.timeout(TIMEOUT_MS) })
    return response.ok ? await response.blob() : undefined
  } finally {
    connections.release()
  }
}

/** On the web expo-image fetches every picture that flies by in a fast scroll, and those in view wait behind them. */
export function usePictureSource(uri: string, authorization: string): ImageSource | null {
  const [loaded, setLoaded] = useState<{ of: string; source: ImageSource }>()
  useEffect(() => {
    let isWanted = true
    let objectUrl = ''
    fetchInTurn(uri, authorization, () => isWanted)
      .then(picture => {
        if (!picture || !isWanted) return
        objectUrl = URL.createObjectURL(picture)
        setLoaded({ of: uri, source: { uri: objectUrl } })
      })
      .catch(noop)
    return () => {
      isWanted = false
      URL.revokeObjectURL(objectUrl)
      setLoaded(undefined)
    }
  }, [uri, authorization])
  return loaded?.of === uri ? loaded.source : null
}
