import { APP_RETURN_URL } from '@iaa/contracts'
import { AuthRequest, makeRedirectUri } from 'expo-auth-session'
import { Platform } from 'react-native'

import { startInstagramConsent } from '@/api'

/** Opens Instagram's consent page. Gives the one-time code if the browser handed one back; only the server knows the outcome. */
export async function askForConsent(): Promise<string | undefined> {
  const returnUrl = Platform.OS === 'web' ? makeRedirectUri({ path: 'connect' }) : APP_RETURN_URL
  const {
    data: { url },
  } = await startInstagramConsent({ body: { returnUrl }, throwOnError: true })
  const { client_id: clientId = '', state } = Object.fromEntries(new URL(url).searchParams)
  try {
    const outcome = await new AuthRequest({ clientId, state, redirectUri: returnUrl, usePKCE: false }).promptAsync(
      {},
      { url },
    )
    return outcome.type === 'success' ? outcome.params.code : undefined
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_WEB_BROWSER_BLOCKED') throw error
    // Without pop-ups this tab makes the trip, and comes back with the code in its address.
    location.assign(url)
  }
}
