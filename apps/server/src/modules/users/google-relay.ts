import { APP_SIGN_IN_RETURN_URL } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { Elysia } from 'elysia'
import { pick } from 'es-toolkit'
import { ofetch } from 'ofetch'
import { z } from 'zod'

import type { Services } from '../../config/services.ts'
import { googleUnavailable, signInRefused } from './google.ts'

const RELAY_PATH = '/auth/google/return'
const TIMEOUT_MS = 10_000

/** Google does not support an app's own scheme on Android, so there it returns to this address, as our web client. */
export function relayUrl({ google, publicUrl }: Services): string | undefined {
  return google.webClientSecret && publicUrl + RELAY_PATH
}

/**
 * Hands Google's answer to the app, and keeps nothing. Whoever signed in may have been sent someone else's link, so the
 * code goes only to their own phone, and works only with the PKCE verifier of the app that started the attempt.
 */
export function relayRoutes(): AnyElysia {
  return new Elysia().get(
    RELAY_PATH,
    ({ query }) => {
      const answer = new URLSearchParams(pick(query, ['code', 'state', 'error']))
      const headers = { 'location': `${APP_SIGN_IN_RETURN_URL}?${answer}`, 'cache-control': 'no-store' }
      return new Response(null, { status: 303, headers })
    },
    { detail: { hide: true } },
  )
}

/** Trades a relayed code for its ID token. */
export async function exchangeRelayedCode(
  services: Services,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<string> {
  const { exchangeUrl, clientIds, webClientSecret } = services.google
  if (!webClientSecret) throw signInRefused()
  const reply = await ofetch(exchangeUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: clientIds.web!,
      client_secret: webClientSecret,
      redirect_uri: services.publicUrl + RELAY_PATH,
      code,
      code_verifier: codeVerifier,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(({ status }: { status?: number }) => Promise.reject(status === 400 ? signInRefused() : googleUnavailable()))
  return z.object({ id_token: z.string() }).safeParse(reply).data?.id_token ?? Promise.reject(googleUnavailable())
}
