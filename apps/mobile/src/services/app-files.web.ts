/** Stores the page and the files that it has loaded, for `public/sw.js` to serve when there is no network. They hold no user data. */
export async function keepAppFiles(): Promise<void> {
  // Browsers offer this only on https and localhost.
  if (__DEV__ || !isSecureContext) return
  const loaded = performance
    .getEntriesByType('resource')
    .map(({ name }) => name)
    .filter(url => /^\/(?:_expo|assets)\//.test(new URL(url).pathname))
  const wanted = new Set([new URL('/', location.href).href, ...loaded])
  const cache = await caches.open('app-files')
  await cache.addAll([...wanted])
  const outdated = (await cache.keys()).filter(({ url }) => !wanted.has(url))
  await Promise.all(outdated.map(request => cache.delete(request)))
  await navigator.serviceWorker.register('/sw.js')
}
