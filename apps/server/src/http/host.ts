import { existsSync } from 'node:fs'

import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import { cors } from 'hono/cors'

import { PATHS } from '../config/paths.ts'
import { Refusal } from './refusal.ts'

const MAX_BODY_BYTES = 128 * 1024

interface HostedParts {
  api: (request: Request) => Response | Promise<Response>
  appOrigins: string[]
  simulators: Hono | undefined
}

function refuseLargeBody(): Response {
  const { body, status } = new Refusal(413, 'too_large', `A request can be up to ${MAX_BODY_BYTES / 1024} KB.`)
  return Response.json(body, { status, headers: { connection: 'close' } })
}

/** What stands in front of the API: the body limit, the web app's files and, in the demo, the simulators. */
export function createHost({ api, appOrigins, simulators }: HostedParts): Hono {
  const host = new Hono()
  if (simulators)
    host.route('/simulators', simulators)
  host.use(cors({ origin: appOrigins }))
  host.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuseLargeBody }))
  if (!existsSync(PATHS.webApp))
    return host.all('*', context => api(context.req.raw))

  host.on('GET', ['/_expo/*', '/assets/*', '/favicon.ico'], serveStatic({ root: PATHS.webApp, precompressed: true }))
  host.all('*', async (context, next) => {
    const response = await api(context.req.raw)
    // The app's screens share paths with the API, such as /inbox. A browser that opens one sends no session.
    const opensScreen = [401, 404].includes(response.status) && context.req.method === 'GET' && context.req.header('accept')?.includes('text/html')
    if (!opensScreen)
      return response
    context.header('cache-control', 'no-store')
    await next()
  }, serveStatic({ root: PATHS.webApp, path: 'index.html' }))
  return host
}
