import { existsSync } from 'node:fs'

import { Hono } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import { cors } from 'hono/cors'

import { PATHS } from '../config/paths.ts'
import type { Handler } from './gate.ts'
import { Refusal } from './refusal.ts'
import { webAppRoutes } from './web-app.ts'

const MAX_BODY_KB = 128

interface HostedParts {
  api: Handler
  appOrigins: string[]
  simulators: Hono | undefined
}

/** What stands in front of the API: the body limit, the web app and, in the demo, the simulators. */
export function createHost({ api, appOrigins, simulators }: HostedParts): Hono {
  const webApp = existsSync(PATHS.webApp) ? webAppRoutes() : undefined
  const tooLarge = new Refusal(413, 'too_large', `A request can be up to ${MAX_BODY_KB} KB.`)

  const host = new Hono()
  if (simulators) host.route('/simulators', simulators)
  return host
    .use(cors({ origin: appOrigins }))
    .on(
      ['POST', 'PUT', 'PATCH', 'DELETE'],
      '*',
      bodyLimit({ maxSize: MAX_BODY_KB * 1024, onError: () => tooLarge.respond({ connection: 'close' }) }),
    )
    .all('*', async context => {
      const response = await api(context.req.raw)
      // The app's screens share paths with the API, such as /inbox. A browser that opens one sends no session.
      const isUnanswered = context.req.method === 'GET' && [401, 404].includes(response.status)
      const file = isUnanswered ? await webApp?.fetch(context.req.raw, context.env) : undefined
      return file?.ok ? file : response
    })
}
