import type { PushDevice, PushTarget } from '@iaa/contracts'
import { ofetch } from 'ofetch'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'

export interface Push {
  title: string
  message: string
  target: PushTarget
}

/** `gone`: the token will never work again, as after the app is removed. `unconfirmed`: another try would tell no more. */
export type PushOutcome = 'sent' | 'gone' | 'unconfirmed' | 'failed'

const CALL = { timeout: 15_000 }

// gorush answers 200 whatever happens. It lists failures only when it runs with `core.sync: true`, and then not all.
const replySchema = z.object({
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
})
const tallySchema = z.object({ push_success: z.number() })
const statsSchema = z.object({ ios: tallySchema, android: tallySchema })

const DEAD_TOKEN = /unregistered|not-?registered|ExpiredToken/i
// A good token gets these too, from a gateway that is set to the wrong environment, app or project.
const DOUBTED_TOKEN = /DeviceToken|entity was not found|not a valid FCM registration token|SenderId/i

/** expo-notifications reads a push's data from `body`: an object on iOS, JSON text on Android. */
function platformFields({ settings }: Runtime, platform: PushDevice['platform'], target: PushTarget): object {
  // `topic` is the bundle id on iOS. On Android it would broadcast to a Firebase topic of that name.
  return platform === 'ios'
    ? {
        platform: 1,
        topic: settings.APP_BUNDLE_ID,
        push_type: 'alert',
        sound: 'default',
        collapse_id: target.id,
        data: { body: target },
      }
    : { platform: 2, android: { notification: { tag: target.id } }, data: { body: JSON.stringify(target) } }
}

/** How many pushes Apple or Firebase has accepted from the gateway, which is the only sign of success that it gives. */
async function countAccepted({ services }: Runtime, platform: PushDevice['platform']): Promise<number> {
  const stats = statsSchema.parse(await ofetch(`${services.pushGatewayUrl}/api/stat/app`, CALL))
  return stats[platform === 'ios' ? 'ios' : 'android'].push_success
}

/** One device a request, since gorush masks the tokens in its reply. A repeated push replaces the first on the phone. */
export async function pushToDevice(
  runtime: Runtime,
  { token, platform }: PushDevice,
  { title, message, target }: Push,
): Promise<PushOutcome> {
  try {
    // A gateway that hides its figures still gets the push, which can then never be confirmed.
    const acceptedBefore = await countAccepted(runtime, platform).catch(() => null)
    const { logs } = replySchema.parse(
      await ofetch(`${runtime.services.pushGatewayUrl}/api/push`, {
        ...CALL,
        method: 'POST',
        body: { notifications: [{ tokens: [token], title, message, ...platformFields(runtime, platform, target) }] },
      }),
    )
    const reason = logs?.find(entry => entry.type === 'failed-push')?.error
    if (reason === undefined && acceptedBefore !== null && (await countAccepted(runtime, platform)) > acceptedBefore)
      return 'sent'
    if (DEAD_TOKEN.test(reason ?? '')) return 'gone'
    runtime.log.warn({ platform, reason }, 'the push gateway did not confirm a push: check its keys and settings')
    return reason === undefined || DOUBTED_TOKEN.test(reason) ? 'unconfirmed' : 'failed'
  } catch (err) {
    runtime.log.warn({ err }, 'could not reach the push gateway')
    return 'failed'
  }
}
