import { Buffer } from 'node:buffer'

import { Hono } from 'hono'
import { z } from 'zod'

const MAX_PAYLOAD_BYTES = 4096
const KEPT_PUSHES = 1000

const notificationSchema = z.looseObject({
  tokens: z.array(z.string()),
  platform: z.int(),
  title: z.string().optional(),
  message: z.string().optional(),
  topic: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
})
const requestSchema = z.object({ notifications: z.array(notificationSchema) })
type Notification = z.infer<typeof notificationSchema>

/** A gorush gateway in its `sync` mode, and the phones behind it. */
export interface PushSimulator {
  routes: Hono
  /** What the phone with this token was sent, oldest first. */
  receivedBy: (token: string) => Notification[]
  /**
   * Makes pushes to a token fail from now on with Apple's or Firebase's reason, such as `Unregistered`.
   * An empty one is the silence that bad Firebase keys give. Null ends it.
   */
  failFor: (token: string, reason: string | null) => void
}

export function createPushSimulator(): PushSimulator {
  const failures = new Map<string, string | null>()
  const received: { token: string; notification: Notification }[] = []
  const accepted = { ios: { push_success: 0 }, android: { push_success: 0 } }

  function push(token: string, notification: Notification): object[] {
    const { platform, title, message, data } = notification
    const error =
      Buffer.byteLength(JSON.stringify({ title, message, data })) > MAX_PAYLOAD_BYTES
        ? 'PayloadTooLarge'
        : failures.get(token)
    if (error === '') return []
    if (error)
      return [
        {
          type: 'failed-push',
          platform: platform === 1 ? 'ios' : 'android',
          token: '*'.repeat(token.length),
          message,
          error,
        },
      ]
    accepted[platform === 1 ? 'ios' : 'android'].push_success++
    if (received.push({ token, notification }) > KEPT_PUSHES) received.shift()
    return []
  }

  const routes = new Hono().post('/api/push', async context => {
    const notifications = requestSchema.safeParse(await context.req.json().catch(() => null)).data?.notifications
    if (!notifications?.length)
      return context.json(
        { code: 400, message: notifications ? 'Notifications field is empty.' : 'Missing notifications field.' },
        400,
      )
    const sends = notifications.flatMap(notification => notification.tokens.map(token => push(token, notification)))
    return context.json({ success: 'ok', counts: sends.length, logs: sends.flat() })
  })
  routes.get('/api/stat/app', context => context.json(accepted))

  return {
    routes,
    receivedBy: token => received.filter(entry => entry.token === token).map(entry => entry.notification),
    failFor: (token, reason) => void failures.set(token, reason),
  }
}
