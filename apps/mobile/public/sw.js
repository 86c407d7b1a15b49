// Opens the web app with no network, from the files that src/services/app-files.web.ts has stored. It never handles an API call.
globalThis.addEventListener('fetch', event => {
  const { request } = event
  const stored = url => caches.match(url, { ignoreVary: true })
  if (request.mode === 'navigate' && request.method === 'GET')
    event.respondWith(fetch(request).catch(() => stored('/')))
  else if (/^\/(?:_expo|assets)\//.test(new URL(request.url).pathname))
    event.respondWith(stored(request).then(file => file ?? fetch(request)))
})
