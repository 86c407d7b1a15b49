import type { GoogleProof, ServerInfo } from '@iaa/contracts'
import { APP_SIGN_IN_RETURN_URL } from '@iaa/contracts'
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'

import { secretStorage } from '@/services/secret-storage'

type Google = ServerInfo['google']

interface SignInAttempt {
  clientId: string
  redirectUri: string
  state: string
  codeVerifier?: string
  /** Absent where our server trades the code. */
  tokenEndpoint?: string
}

// Stored, because Android may end the app while the browser is in front.
const underWay = createStore(
  persist<{ attempt: SignInAttempt | null }>(() => ({ attempt: null }), {
    name: 'sign-in',
    storage: createJSONStorage(() => secretStorage),
  }),
)

function createRequest(clientId: string, relayUrl: string | undefined): AuthRequest {
  const shared = { clientId, scopes: ['openid', 'email', 'profile'] }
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
    redirectUri: relayUrl ? APP_SIGN_IN_RETURN_URL : `${applicationId}:/oauthredirect`,
    extraParams: { prompt: 'select_account' },
  })
}

/** Runs Google's sign-in in a browser. Gives the link that it returned by, or null if the browser closed without one. */
export async function visitGoogle(google: Google): Promise<string | null> {
  const { web, ios, android } = google.clientIds
  const relayUrl = Platform.OS === 'android' ? google.relayUrl : undefined
  const clientId = relayUrl ? web : Platform.select({ ios, android, default: web })
  if (!clientId) throw new Error("This server isn't set up for Google sign-in on this kind of device.")

  const request = createRequest(clientId, relayUrl)
  const url = new URL(await request.makeAuthUrlAsync(google))
  if (relayUrl) url.searchParams.set('redirect_uri', relayUrl)
  const { redirectUri, state, codeVerifier } = request
  const tokenEndpoint = relayUrl ? undefined : google.tokenEndpoint
  underWay.setState({ attempt: { clientId, redirectUri, state, codeVerifier, tokenEndpoint } })

  const outcome = await request.promptAsync(google, { url: url.href })
  return 'url' in outcome ? outcome.url : null
}

/** What the server needs from a returning link. Null if the creator backed out, or the link is used or not from this app's attempt. */
export async function proofFrom(link: string): Promise<GoogleProof | null> {
  const { attempt } = underWay.getState()
  if (!attempt) return null
  const outcome = new AuthRequest(attempt).parseReturnUrl(link)
  if (!('params' in outcome) || outcome.params.state !== attempt.state) return null
  underWay.setState({ attempt: null })

  const { error, id_token: directToken, code = '' } = outcome.params
  if (error === 'access_denied') return null
  if (error) throw new Error("Google couldn't sign you in. Please try again.")
  if (directToken) return { idToken: directToken }
  const { clientId, redirectUri, codeVerifier = '', tokenEndpoint } = attempt
  if (!tokenEndpoint) return { code, codeVerifier }

  const tokens = await exchangeCodeAsync(
    { clientId, code, redirectUri, extraParams: { code_verifier: codeVerifier } },
    { tokenEndpoint },
  ).catch(() => undefined)
  if (!tokens?.idToken) throw new Error("Google didn't finish signing you in. Please try again.")
  return { idToken: tokens.idToken }
}
