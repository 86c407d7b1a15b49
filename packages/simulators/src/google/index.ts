import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto'

import { Hono } from 'hono'
import { html } from 'hono/html'
import type { JWTPayload } from 'jose'
import { SignJWT } from 'jose'

import { SIMULATED_CREDENTIALS } from '../credentials.ts'
import { simulatedPage } from '../page.ts'

export interface GoogleSimulator {
  routes: Hono
  /** A signed ID token for this address; `overrides` replace its claims. */
  issueIdToken: (email: string, overrides?: JWTPayload) => Promise<string>
  /** Answers for the signing keys in place of the simulator, to play an outage. */
  faults: { keys?: () => Response | Promise<Response> }
}

const sha256 = (text: string): string => createHash('sha256').update(text).digest('base64url')

const SIGN_IN_FORM = html` <p>Any address works, and each one is a separate user. Nothing is sent to Google.</p>
  <form method="post">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" value="creator@example.com" required />
    <button class="primary">Continue</button>
    <button name="cancel" value="1" formnovalidate>Cancel</button>
  </form>`

export function createGoogleSimulator(): GoogleSimulator {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const kid = randomUUID()
  const grants = new Map<string, { idToken: string; challenge?: string; redirectUri: string }>()
  const faults: GoogleSimulator['faults'] = {}

  function issueIdToken(email: string, overrides: JWTPayload = {}): Promise<string> {
    const iat = Math.floor(Date.now() / 1000)
    const claims = {
      iss: 'https://accounts.google.com',
      aud: SIMULATED_CREDENTIALS.googleClientId,
      sub: sha256(email),
      email,
      email_verified: true,
      iat,
      exp: iat + 3600,
    }
    return new SignJWT({ ...claims, ...overrides }).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey)
  }

  const routes = new Hono()
    .get(
      '/keys',
      context =>
        faults.keys?.() ??
        context.json({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256', use: 'sig' }] }),
    )
    .get('/authorize', context => context.html(simulatedPage('Sign in with Google', SIGN_IN_FORM)))
    .post('/authorize', async context => {
      const { client_id, redirect_uri, response_type, state = '', nonce, code_challenge } = context.req.query()
      const isImplicit = response_type === 'id_token'
      // Google wants a nonce in the implicit flow, and refuses PKCE parameters there.
      const isWellFormed = isImplicit ? nonce && !code_challenge : response_type === 'code'
      if (client_id !== SIMULATED_CREDENTIALS.googleClientId || !redirect_uri || !isWellFormed)
        return context.text('invalid_request', 400)
      const reply = (values: Record<string, string>): Response =>
        context.redirect(`${redirect_uri}${isImplicit ? '#' : '?'}${new URLSearchParams({ ...values, state })}`, 303)

      const form = await context.req.parseBody()
      if (form.cancel) return reply({ error: 'access_denied' })
      const idToken = await issueIdToken(String(form.email).trim().toLowerCase(), { nonce })
      if (isImplicit) return reply({ id_token: idToken })
      const code = randomUUID()
      grants.set(code, { idToken, challenge: code_challenge, redirectUri: redirect_uri })
      return reply({ code })
    })
    .post('/token', async context => {
      const { code, code_verifier, redirect_uri, client_secret } = await context.req.parseBody()
      // Only a web client may return to a web address, and it has to prove itself.
      if (/^https?:/.test(String(redirect_uri)) && client_secret !== SIMULATED_CREDENTIALS.googleClientSecret)
        return context.json({ error: 'invalid_client' }, 401)
      const grant = grants.get(String(code))
      grants.delete(String(code))
      if (!grant || grant.redirectUri !== redirect_uri || grant.challenge !== sha256(String(code_verifier)))
        return context.json({ error: 'invalid_grant' }, 400)
      return context.json({
        id_token: grant.idToken,
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3599,
      })
    })

  return { routes, issueIdToken, faults }
}
