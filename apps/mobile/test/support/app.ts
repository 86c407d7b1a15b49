import { randomUUID } from 'node:crypto'

import { buyPlan } from '@iaa/driver/billing'
import { signIn } from '@iaa/driver/creator'
import { connectInstagram } from '@iaa/driver/instagram'
import { generateAccount } from '@iaa/simulators/instagram'
import { onlineManager } from '@tanstack/react-query'
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library'

import { SERVER_URL } from '@/lib/server-url'
import { beginSession, endSession } from '@/lib/session'

export { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'

configure({ asyncUtilTimeout: 20_000 })

// Answers from a real server arrive when they will, outside any act().
const reportError = console.error
console.error = (...parts) => /not wrapped in act|not configured to support act/.test(parts[0]) || reportError(...parts)

afterEach(() => {
  endSession()
  onlineManager.setOnline(true)
})

/** Connecting the sample creator costs several times as much. */
const smallAccount = () => generateAccount({ seed: randomUUID(), posts: 15, asOf: new Date(), historyDays: 2 })

/** Makes a new creator on the test's server, connects `account` (null for none) and gives the app that session. */
export async function signInAs({ account = smallAccount(), plan = 'free' } = {}) {
  const creator = await signIn(SERVER_URL)
  if (plan !== 'free') await buyPlan(creator, plan)
  if (account) await connectInstagram(creator, account)
  beginSession({ token: creator.token, userId: creator.user.id })
  return creator
}

/** Renders the whole app, with its real routes, at this address. */
export function openApp(path = '/') {
  const app = renderRouter('./app', { initialUrl: path })
  jest.useRealTimers()
  return app
}

/** Presses a control as soon as it is there and enabled. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline))
}

/** Submits a sign-in or consent page's form, and follows the redirects to the link that leaves the browser. */
export async function linkAfter(url, fields) {
  const init = fields && { method: 'POST', body: new URLSearchParams(fields) }
  const location = (await fetch(url, { ...init, redirect: 'manual' })).headers.get('location')
  return location.startsWith('http') ? linkAfter(location) : location
}

/** Plays the creator in the next sign-in or consent page: `fields` is the form that they submit. */
export function answerBrowserWith(fields) {
  jest
    .requireMock('expo-web-browser')
    .openAuthSessionAsync.mockImplementationOnce(async url => ({ type: 'success', url: await linkAfter(url, fields) }))
}
