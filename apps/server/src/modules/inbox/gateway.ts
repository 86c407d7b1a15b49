import type { PushDevice, PushTarget } from '@iaa/contracts'
import { ofetch } from 'ofetch'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'

export interface Push {
  title: string
  message: string
  target: PushTarget
}

/** `gone` means that the token will never work again, as after the app is removed. */
export type PushOutcome = 'sent' | 'gone' | 'failed'

// gorush answers 200 whatever happens. It lists failures only when it runs with `core.sync: true`.
const replySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string().optional() })).nullish(),
})
const DEAD_TOKEN =
  /unregistered|not-?registered|BadDeviceToken|ExpiredToken|entity was not found|not a valid FCM registration token/i

/** expo-notifications reads a push's data from `body`: an object on iOS, JSON text on Android. */
function platformFields({ settings }: Runtime, platform: PushDevice['platform'], target: PushTarget): object {
  // `topic` is the bundle id on iOS. On Android it would broadcast to a Firebase topic of that name.
  return platform === 'ios'
    ? { platform: 1, topic: settings.APP_BUNDLE_ID, push_type: 'alert', collapse_id: target.id, data: { body: target } }
    : { platform: 2, android: { notification: { tag: target.id } }, data: { body: JSON.stringify(target) } }
}

/** One device a request, since gorush masks the tokens in its reply. A repeated push replaces the first on the phone. */
export async function pushToDevice(
  runtime: Runtime,
  { token, platform }: PushDevice,
  { title, message, target }: Push,
): Promise<PushOutcome> {
  try {
    const { counts, logs } = replySchema.parse(
      await ofetch(`${runtime.services.pushGatewayUrl}/api/push`, {
        method: 'POST',
        body: { notifications: [{ tokens: [token], title, message, ...platformFields(runtime, platform, target) }] },
        timeout: 15_000,
      }),
    )
    const failure = logs?.find(entry => entry.type === 'failed-push')
    if (DEAD_TOKEN.test(failure?.error ?? '')) return 'gone'
    // A platform that is switched off in the gateway is dropped without a log, and only the count shows it.
    if (!failure && counts > 0) return 'sent'
    runtime.log.warn({ platform }, 'the push gateway did not send a push')
  } catch (err) {
    runtime.log.warn({ err }, 'could not reach the push gateway')
  }
  return 'failed'
}
