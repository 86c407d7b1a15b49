import { giveConsent } from '@iaa/driver/instagram'
import { generateAccount } from '@iaa/simulators/instagram'
import { render } from '@testing-library/react-native'
import { router } from 'expo-router'
import { openAuthSessionAsync } from 'expo-web-browser'

import { SyncProgress } from '@/features/connect/SyncProgress'

import { act, fireEvent, openApp, press, screen, signInAs, waitFor } from './support/app'

const redirectFrom = async (url, options) =>
  (await fetch(url, { ...options, redirect: 'manual' })).headers.get('location')

/** Plays the creator on Instagram's page, whose answer reaches the app through our server. */
function answerConsentWith(fields) {
  openAuthSessionAsync.mockImplementationOnce(async url => ({
    type: 'success',
    url: await redirectFrom(await redirectFrom(url, { method: 'POST', body: new URLSearchParams(fields) })),
  }))
}

it("connects through the app's own scheme after a denial, and goes to Home", async () => {
  await signInAs({ account: null })
  openApp('/connect')
  answerConsentWith({ deny: '1' })
  await press('Connect Instagram')
  await screen.findByText('Connection needed')

  answerConsentWith({ accounts: 'first.light.trails' })
  await press('Try again')
  await waitFor(() => expect(screen).toHavePathname('/'))
  expect((await openAuthSessionAsync.mock.results.at(-1).value).url).toMatch(/^iaa:\/\/connect\?code=/)
})

it('finishes connecting when consent returns to an app that had been closed', async () => {
  const creator = await signInAs({ account: null })
  const { search } = new URL(await redirectFrom(await giveConsent(creator, ['newcomer'])))
  openApp(`/connect${search}`)
  await screen.findByText('@first.light.trails')
})

it('disconnects from Settings after asking, and says when the data will go', async () => {
  const creator = await signInAs({ account: 'newcomer' })
  openApp('/settings')
  await press('Disconnect')
  await screen.findByText('Disconnect @first.light.trails?')
  expect((await creator.api('/ig/status')).state).toBe('active')
  fireEvent.press(screen.getAllByRole('button', { name: 'Disconnect' }).at(-1))
  await screen.findByText(/its data will be deleted on/)
})

it('says what a switch sets aside, keeps the account after a denial, and lists it once switched', async () => {
  await signInAs({ account: 'newcomer' })
  openApp('/settings')
  await press(/^Reconnect/)
  await screen.findByText(/@first.light.trails's data.* deleted on \w+ \d+, \d+ unless you switch back/)
  answerConsentWith({ deny: '1' })
  await press('Connect Instagram')
  await screen.findByText(/@first.light.trails is still connected/)
  expect(screen.queryByText('Connection needed')).toBeNull()

  answerConsentWith({ accounts: 'slowkiln.studio' })
  await press('Try again')
  await screen.findByText('@slowkiln.studio')
  act(() => router.navigate('/settings'))
  await screen.findByText('@first.light.trails is set aside')
})

it('says on Home that the account has turned personal, and that a disconnected one cannot sync', async () => {
  const account = generateAccount({ seed: crypto.randomUUID(), posts: 3 })
  const { api } = await signInAs({ account })
  const body = { ...account, profile: { ...account.profile, isPersonal: true } }
  await api('/simulators/instagram/control/accounts', { method: 'POST', body })
  await expect(api('/ig/refresh', { method: 'POST' })).rejects.toMatchObject({ status: 503 })
  openApp('/')
  await screen.findByText(/this is now a personal account/)

  await api('/ig/connection', { method: 'DELETE' })
  await press(/^Sync now/)
  await screen.findByText('Nothing was synced. Reconnect Instagram first.')
})

it('shows only the progress that the server reports', () => {
  render(
    <SyncProgress account={{ username: 'a', followers: 1200, postCount: 0, firstSyncStage: 'posts', problem: null }} />,
  )
  expect(screen.getAllByText(/followers|Reading|Waiting|Done/).map(line => line.props.children)).toEqual([
    '@a, 1,200 followers',
    'Reading…',
    'Waiting',
  ])
})
