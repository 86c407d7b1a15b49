import { existsSync } from 'node:fs'

import { POST_EXPORT_MAX_BYTES, POST_EXPORT_PATH, POST_EXPORT_TOO_LARGE } from '@iaa/contracts'
import type { MiddlewareHandler } from 'hono'
import { Hono } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import { compress } from 'hono/compress'
import { cors } from 'hono/cors'

import { PATHS } from '../config/paths.ts'
import type { Handler } from './gate.ts'
import { Refusal } from './refusal.ts'
import { webAppRoutes } from './web-app.ts'

const MAX_BODY_KB = 128
/** Less fits in a few packets, and compressing it would cost more time than it saves. */
const COMPRESS_FROM_BYTES = 4096

interface HostedParts {
  api: Handler
  appOrigins: string[]
  simulators: Hono | undefined
  /** The demo takes a CSV of posts, which is far over the usual limit. */
  takesExports: boolean
}

function limitTo(maxSize: number, message: string): MiddlewareHandler {
  return bodyLimit({ maxSize, onError: () => new Refusal(413, 'too_large', message).respond({ connection: 'close' }) })
}

/** The API states no lengths, and without one every answer would be compressed. Downloads are streams, and stay so. */
async function withLength(response: Response): Promise<Response> {
  if (!response.body || response.headers.has('content-disposition')) return response
  const body = await response.arrayBuffer()
  response.headers.set('content-length', String(body.byteLength))
  return new Response(body, response)
}

/**
 * What stands in front of the API: CORS, compression, the body limit, the web app and, in the demo, the simulators.
 * Elysia's own Node adapter (@elysia/node 1.4.6) can't stand here: it answers every socket upgrade itself, so
 * socket.io never connects.
 */
export function createHost({ api, appOrigins, simulators, takesExports }: HostedParts): Hono {
  const webApp = existsSync(PATHS.webApp) ? webAppRoutes() : undefined
  const usualLimit = limitTo(MAX_BODY_KB * 1024, `A request can be up to ${MAX_BODY_KB} KB.`)
  // In base64, beside its details.
  const exportLimit = limitTo((POST_EXPORT_MAX_BYTES * 4) / 3 + MAX_BODY_KB * 1024, POST_EXPORT_TOO_LARGE)

  const host = new Hono()
  if (simulators) host.route('/simulators', simulators)
  return host
    .use(cors({ origin: appOrigins }))
    .use(compress({ threshold: COMPRESS_FROM_BYTES }))
    .on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', (context, next) =>
      (takesExports && context.req.path === POST_EXPORT_PATH ? exportLimit : usualLimit)(context, next),
    )
    .all('*', async context => {
      const response = await api(context.req.raw)
      // The app's screens share paths with the API, such as /inbox. A browser that opens one sends no session.
      const isUnanswered = context.req.method === 'GET' && [401, 404].includes(response.status)
      const file = isUnanswered ? await webApp?.fetch(context.req.raw, context.env) : undefined
      return file?.ok ? file : withLength(response)
    })
}
