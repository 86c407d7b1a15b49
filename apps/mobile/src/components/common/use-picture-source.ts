import type { ImageSource } from 'expo-image'
import { useMemo } from 'react'

export function usePictureSource(uri: string, authorization: string): ImageSource | null {
  return useMemo(() => ({ uri, headers: { authorization } }), [uri, authorization])
}
