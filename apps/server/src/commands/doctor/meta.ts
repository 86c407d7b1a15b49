import type { Diagnosis } from '../../config/diagnosis.ts'
import { checkAppCredentials, GraphFailure } from '../../modules/instagram/index.ts'
import type { Runtime } from '../../runtime.ts'

const subject = 'Meta'

export async function checkMeta({ services }: Runtime): Promise<Diagnosis> {
  try {
    await checkAppCredentials(services)
  } catch (error) {
    if (!(error instanceof GraphFailure)) throw error
    const { kind, code, traceId } = error
    const answer = code === undefined ? '' : ` (code ${code}, trace ${traceId ?? 'unknown'})`
    const detail =
      code === undefined || kind === 'throttled'
        ? `Meta did not answer the check${answer}. Try again, and see that this machine can reach ${services.meta.graphUrl}.`
        : `Meta refused the app's credentials${answer}. Copy META_APP_ID and META_APP_SECRET from App settings, Basic.`
    return { subject, verdict: 'failed', detail }
  }
  return services.simulatorsUrl
    ? { subject, verdict: 'skipped', detail: 'The demo uses a simulator. Set APP_MODE=live to check your app.' }
    : {
        subject,
        verdict: 'ok',
        detail: "Meta accepts the app's id and secret. Only a consent can prove META_CONFIG_ID.",
      }
}
