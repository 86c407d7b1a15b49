import { create } from 'zustand'

// Chromium drops a media query's change event if `matches` is read first, and `useColorScheme` reads it at every render.
// So this query is read once, and then only listened to.
const prefersDark = matchMedia('(prefers-color-scheme: dark)')
const useScheme = create(() => ({ isDark: prefersDark.matches }))
prefersDark.addEventListener('change', ({ matches }) => useScheme.setState({ isDark: matches }))

export function useIsDark(): boolean {
  return useScheme().isDark
}
