import type { Href } from 'expo-router'
import { router } from 'expo-router'

/** A screen that was opened from a link has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back()
  else router.replace(fallback)
}
