import { noop } from 'es-toolkit'
import type { ImageSource } from 'expo-image'
import { useEffect, useState } from 'react'

/**
 * On the web expo-image never cancels a fetch, so after a fast scroll the pictures in view, and the next page,
 * would wait behind all those that flew by.
 */
export function usePictureSource(uri: string, authorization: string): ImageSource | null {
  const [loaded, setLoaded] = useState<{ of: string; source: ImageSource }>()
  useEffect(() => {
    const leaving = new AbortController()
    let objectUrl = ''
    async function load(): Promise<void> {
      const response = await fetch(uri, { headers: { authorization }, signal: leaving.signal, priority: 'low' })
      const picture = await response.blob()
      if (!response.ok || leaving.signal.aborted) return
      objectUrl = URL.createObjectURL(picture)
      setLoaded({ of: uri, source: { uri: objectUrl } })
    }
    load().catch(noop)
    return () => {
      leaving.abort()
      URL.revokeObjectURL(objectUrl)
      setLoaded(undefined)
    }
  }, [uri, authorization])
  return loaded?.of === uri ? loaded.source : null
}
