import { ofetch } from 'ofetch'

import type { Diagnosis } from '../../config/diagnosis.ts'
import type { Settings } from '../../config/settings.ts'

const subject = 'Push gateway'

/** Sends an empty list, which reaches no phone and which gorush refuses in words of its own. */
export async function checkPush({ PUSH_GATEWAY_URL, APP_BUNDLE_ID, APP_MODE }: Settings): Promise<Diagnosis> {
  if (!PUSH_GATEWAY_URL)
    return APP_MODE === 'demo'
      ? { subject, verdict: 'skipped', detail: 'The demo uses a simulator. Set PUSH_GATEWAY_URL to check yours.' }
      : { subject, verdict: 'warning', detail: 'None is set, so alerts reach only the inbox. Set PUSH_GATEWAY_URL.' }
  const response = await ofetch
    .raw(`${PUSH_GATEWAY_URL}/api/push`, {
      method: 'POST',
      body: { notifications: [] },
      responseType: 'text',
      ignoreResponseError: true,
      signal: AbortSignal.timeout(10_000),
    })
    .catch(() => null)
  if (!response)
    return {
      subject,
      verdict: 'failed',
      detail: 'Nothing answers. Check PUSH_GATEWAY_URL, and that gorush is running.',
    }
  if (response.status !== 400 || !/notifications field/i.test(response._data ?? '')) {
    const detail = `It answered ${response.status}, but not as gorush does. Give PUSH_GATEWAY_URL without /api/push.`
    return { subject, verdict: 'failed', detail }
  }
  return APP_BUNDLE_ID
    ? { subject, verdict: 'ok', detail: 'gorush answers. Only a real push can prove its Apple and Firebase keys.' }
    : { subject, verdict: 'warning', detail: 'gorush answers, but Apple refuses pushes until APP_BUNDLE_ID is set.' }
}
