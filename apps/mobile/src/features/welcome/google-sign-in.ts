import type { ServerInfo } from '@iaa/contracts'
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'

const SCOPES = ['openid', 'email', 'profile']

function createRequest(clientId: string): AuthRequest {
  const shared = { clientId, scopes: SCOPES }
  // Google trades a browser's code only for a client secret, so the browser asks for the ID token itself.
  if (Platform.OS === 'web')
    return new AuthRequest({
      ...shared,
      redirectUri: makeRedirectUri({ path: 'oauthredirect' }),
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { prompt: 'select_account', nonce: randomUUID() },
    })
  const applicationId =
    Platform.OS === 'ios' ? Constants.expoConfig?.ios?.bundleIdentifier : Constants.expoConfig?.android?.package
  return new AuthRequest({
    ...shared,
    redirectUri: `${applicationId}:/oauthredirect`,
    extraParams: { prompt: 'select_account' },
  })
}

/** Runs Google's sign-in in a browser. Gives the ID token, or null if the creator backed out. */
export async function askGoogleForIdToken({ clientIds, ...endpoints }: ServerInfo['google']): Promise<string | null> {
  const clientId = Platform.select({ ios: clientIds.ios, android: clientIds.android, default: clientIds.web })
  if (!clientId) throw new Error("This server isn't set up for Google sign-in on this kind of device.")

  const request = createRequest(clientId)
  const outcome = await request.promptAsync(endpoints)
  if (outcome.type === 'error' && outcome.params.error !== 'access_denied')
    throw new Error("Google couldn't sign you in. Please try again.")
  if (outcome.type !== 'success') return null

  const { id_token: directToken, code = '' } = outcome.params
  const idToken =
    directToken ??
    (await exchangeCodeAsync(
      { clientId, code, redirectUri: request.redirectUri, extraParams: { code_verifier: request.codeVerifier! } },
      endpoints,
    ).then(
      tokens => tokens.idToken,
      () => undefined,
    ))
  if (!idToken) throw new Error("Google didn't finish signing you in. Please try again.")
  return idToken
}
