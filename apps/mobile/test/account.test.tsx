import AsyncStorage from '@react-native-async-storage/async-storage'
import { act } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'

import { getServerInfoQueryKey } from '@/api/@tanstack/react-query.gen'
import { openPaywall } from '@/lib/paywall'
import { queryClient } from '@/lib/query-client'

import { fireEvent, openApp, press, screen, setOnline, signInAs, waitFor } from './support/app'

const TOOL_LIMIT = { kind: 'limit', limit: 'customTools' }

it('carries on after an upgrade, but not after a cancelled or failed one', async () => {
  const creator = await signInAs({ account: null })
  const carryOn = jest.fn()
  openApp('/plan')
  const buyFromPaywall = async outcome => {
    await press(outcome, 'radio')
    act(() => openPaywall({ kind: 'tier', feature: 'The weekly review', plan: 'elite' }, carryOn))
    await screen.findByText('The weekly review comes with Elite.')
    // The Plan screen's own button comes first.
    fireEvent.press((await screen.findAllByRole('button', { name: 'Upgrade to Elite', disabled: false })).at(-1))
  }

  await buyFromPaywall('Get cancelled')
  await screen.findByText(/The purchase was cancelled/)
  await buyFromPaywall('Fail')
  await screen.findByText(/The store refused the payment/)
  expect(carryOn).not.toHaveBeenCalled()
  expect((await creator.api('/me')).plan).toBe('free')

  await buyFromPaywall('Go through')
  await waitFor(() => expect(carryOn).toHaveBeenCalledTimes(1))
  expect((await creator.api('/me')).plan).toBe('elite')
})

it('shows Elite its fair-use number and no upgrade', async () => {
  await signInAs({ account: null, plan: 'elite' })
  openApp('/plan')
  act(() => openPaywall(TOOL_LIMIT))
  await screen.findByText("You've reached Elite's fair-use limit of 100 custom tools. Delete one to make room.")
  expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull()
})

it('says that nothing can be bought from a live server', async () => {
  await signInAs({ account: null })
  openApp('/plan')
  await screen.findByRole('button', { name: 'Upgrade to Pro', disabled: false })
  setOnline(false)
  await queryClient.cancelQueries()
  act(() => void queryClient.setQueryData(getServerInfoQueryKey(), info => ({ ...info, mode: 'live' })))
  await screen.findByText(/Purchases aren't available/)
  expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull()
})

it('shares an export, then deletes the account and what the device holds of it', async () => {
  const creator = await signInAs({ account: null })
  const { files } = jest.requireMock('expo-file-system')
  openApp('/settings')
  await press(/Export my data/)
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('cache/shared/my-data.json', { mimeType: 'application/json' }),
  )
  expect(JSON.parse(new TextDecoder().decode(files.get('cache/shared/my-data.json'))).user.id).toBe(creator.user.id)
  await waitFor(async () => expect(await AsyncStorage.getItem('offline-cache')).toContain(creator.user.email))

  await press('Delete account')
  await press('Delete everything')
  await screen.findByRole('button', { name: 'Continue with Google' })
  await expect(creator.api('/me')).rejects.toMatchObject({ status: 401 })
  expect(files.size).toBe(0)
  expect(await AsyncStorage.getItem('offline-cache')).toBeNull()
})

it('names the cause of a refused export, and offers to connect', async () => {
  await signInAs({ account: null })
  const app = openApp('/settings')
  await press(/Export my posts/)
  await screen.findByText('Connect your Instagram account first.')
  await press('Connect')
  await waitFor(() => expect(app.getPathname()).toBe('/connect'))
})
