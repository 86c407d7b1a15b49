import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'
import { secureHeaders } from 'hono/secure-headers'

import { PATHS } from '../config/paths.ts'

const SELF = "'self'"
const NONE = "'none'"

const HEADERS = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // React Native for Web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    objectSrc: [NONE],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  },
  // Sign-in and consent report back from a popup, which an opener policy would cut off.
  crossOriginOpenerPolicy: false,
  strictTransportSecurity: false,
})

/** The web build's files. Any other address that a browser opens is one of the app's screens. */
export function webAppRoutes(): Hono {
  const appShell = serveStatic({ root: PATHS.webApp, path: 'index.html' })
  return new Hono()
    .use(HEADERS, async (context, next) => {
      await next()
      const isNamedByContent = /^\/(?:_expo|assets)\//.test(context.req.path) && context.res.ok
      context.header('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-store')
    })
    .get('*', serveStatic({ root: PATHS.webApp, precompressed: true }))
    .get('*', async (context, next) =>
      context.req.header('accept')?.includes('text/html') ? appShell(context, next) : next(),
    )
}
