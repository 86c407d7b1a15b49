import { hash, randomBytes } from 'node:crypto'

import { ofetch } from 'ofetch'
import { expect, it } from 'vitest'

import { refusalOf, serveForTests } from './support/server.ts'

const server = await serveForTests()
const guest = ofetch.create({ baseURL: server.url, retry: false })
const { google } = await guest('/server-info')
const newVerifier = () => randomBytes(32).toString('base64url')
const signIn = (code, codeVerifier) =>
  guest('/auth/google', { method: 'POST', body: { code, codeVerifier, timeZone: 'UTC' } })

async function linkAfter(form, verifier) {
  const atGoogle = await ofetch.raw(google.authorizationEndpoint, {
    method: 'POST',
    query: {
      client_id: google.clientIds.web,
      redirect_uri: google.relayUrl,
      response_type: 'code',
      state: 'a&b',
      code_challenge: hash('sha256', verifier, 'base64url'),
    },
    body: new URLSearchParams(form),
    redirect: 'manual',
  })
  const atRelay = await ofetch.raw(atGoogle.headers.get('location'), { redirect: 'manual' })
  return new URL(atRelay.headers.get('location'))
}

it('signs in once with a relayed code', async () => {
  const verifier = newVerifier()
  const link = await linkAfter({ email: 'android@example.com' }, verifier)
  const code = link.searchParams.get('code')
  expect(link.href).toBe(`iaa://oauthredirect?code=${code}&state=a%26b`)
  expect((await signIn(code, verifier)).user.email).toBe('android@example.com')
  expect(await refusalOf(signIn(code, verifier))).toMatchObject({ status: 401, code: 'sign_in_refused' })
})

it('refuses the code to an app that did not start the attempt', async () => {
  const link = await linkAfter({ email: 'android@example.com' }, newVerifier())
  expect(await refusalOf(signIn(link.searchParams.get('code'), newVerifier()))).toMatchObject({ status: 401 })
})

it('passes on a refusal', async () => {
  expect((await linkAfter({ cancel: '1' }, newVerifier())).searchParams.get('error')).toBe('access_denied')
})
