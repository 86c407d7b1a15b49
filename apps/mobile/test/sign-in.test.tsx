import { randomUUID } from 'node:crypto'

import * as SecureStore from 'expo-secure-store'

import { getMe } from '@/api'
import { sessionToken } from '@/lib/session'

import { answerBrowserWith, openApp, press, screen, signInAs, waitFor } from './support/app'

it('signs in with a code and PKCE, and keeps the session in the secure store', async () => {
  const email = `${randomUUID()}@example.com`
  answerBrowserWith({ email })
  openApp()
  await press('Continue with Google')

  await waitFor(() => expect(sessionToken()).toBeDefined())
  expect(SecureStore.getItem('session')).toContain(sessionToken())
  expect((await getMe()).data.email).toBe(email)
})

it('returns to Welcome when the server ends the session', async () => {
  const creator = await signInAs({ account: null })
  openApp('/')
  await creator.api('/auth/sign-out', { method: 'POST' })

  await screen.findByRole('button', { name: 'Continue with Google' })
  expect(SecureStore.getItem('session')).not.toContain(creator.token)
})
