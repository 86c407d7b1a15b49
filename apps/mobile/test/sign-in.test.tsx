import { randomUUID } from 'node:crypto'

import * as SecureStore from 'expo-secure-store'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

import { getMe } from '@/api'
import { sessionToken } from '@/lib/session'

import { redirectSystemPath } from '../app/+native-intent'
import { act, answerBrowserWith, linkAfter, openApp, press, screen, signInAs, waitFor } from './support/app'

it('signs in with a code and PKCE, and keeps the session in the secure store', async () => {
  const email = `${randomUUID()}@example.com`
  answerBrowserWith({ email })
  openApp()
  await press('Continue with Google')

  await waitFor(() => expect(sessionToken()).toBeDefined())
  expect(SecureStore.getItem('session')).toContain(sessionToken())
  expect((await getMe()).data.email).toBe(email)
  const asked = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams
  expect(asked.get('redirect_uri')).toMatch(
    Platform.OS === 'android' ? /^http:.*\/auth\/google\/return$/ : 'app.iaa.assistant:/oauthredirect',
  )
})

describe('when the browser session reports dismiss', () => {
  async function dismissedPage() {
    openAuthSessionAsync.mockClear().mockResolvedValueOnce({ type: 'dismiss' })
    await press('Continue with Google')
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled())
    await screen.findByRole('button', { name: 'Continue with Google', disabled: false })
    return openAuthSessionAsync.mock.lastCall[0]
  }
  const arrive = path => act(async () => expect(redirectSystemPath({ path })).toBeNull())

  it("follows the link that the system hands over, but not one from another's attempt", async () => {
    const email = `${randomUUID()}@example.com`
    openApp()
    const others = await linkAfter(await dismissedPage(), { email: 'someone.else@example.com' })
    const own = await linkAfter(await dismissedPage(), { email })

    await arrive(others)
    await arrive(own)
    await waitFor(() => expect(sessionToken()).toBeDefined())
    expect((await getMe()).data.email).toBe(email)
  })

  it('follows a link that arrives before Welcome is drawn', async () => {
    const first = openApp()
    const link = await linkAfter(await dismissedPage(), { email: `${randomUUID()}@example.com` })
    first.unmount()
    expect(SecureStore.getItem('sign-in')).toContain('codeVerifier')

    await arrive(link)
    openApp()
    await waitFor(() => expect(sessionToken()).toBeDefined())
    expect(SecureStore.getItem('sign-in')).not.toContain('codeVerifier')
  })
})

it('returns to Welcome when the server ends the session', async () => {
  const creator = await signInAs({ account: null })
  openApp('/')
  await creator.api('/auth/sign-out', { method: 'POST' })

  await screen.findByRole('button', { name: 'Continue with Google' })
  expect(SecureStore.getItem('session')).not.toContain(creator.token)
})
