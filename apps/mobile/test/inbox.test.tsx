import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'

import { getInboxItemQueryKey } from '@/api/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query-client'

import { act, openApp, press, screen, setOnline, signInAs, waitFor } from './support/app'

const GRANTED = { granted: true, canAskAgain: true }
const DENIED = { granted: false, canAskAgain: false }

/** Runs the daily briefing now, and waits for its inbox item. */
async function receiveBriefing({ api }) {
  const briefing = (await api('/automations')).builtIn.find(automation => automation.kind === 'briefing')
  await api(`/automations/${briefing.id}/run`, { method: 'POST', body: { requestId: crypto.randomUUID() } })
  return waitFor(async () => {
    const [item] = (await api('/inbox')).items
    expect(item).toBeDefined()
    return item
  })
}

const tapOn = item => ({ notification: { request: { content: { data: { opens: 'inboxItem', id: item.id } } } } })

it('shows a new item at once, opens it offline, and marks it read once back online', async () => {
  const creator = await signInAs()
  openApp('/inbox')
  await screen.findByText('Nothing here yet')
  const item = await receiveBriefing(creator)
  await screen.findByRole('button', { name: /^Unread/ })
  await waitFor(() => expect(queryClient.getQueryData(getInboxItemQueryKey({ path: { id: item.id } }))).toBeDefined())

  setOnline(false)
  await press(/^Unread/)
  expect(await screen.findByRole('heading', { name: item.title })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Ask about this' })).toBeDisabled()
  expect(await creator.api('/inbox/unread')).toEqual({ count: 1 })
  setOnline(true)
  await waitFor(async () => expect(await creator.api('/inbox/unread')).toEqual({ count: 0 }))
})

it('opens the item whose notification started the app', async () => {
  const item = await receiveBriefing(await signInAs())
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapOn(item))
  const app = openApp('/')
  expect(await screen.findByRole('button', { name: 'Mark unread' })).toBeOnTheScreen()
  expect(app.getPathname()).toBe(`/inbox/${item.id}`)
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()

  await press('Back')
  await waitFor(() => expect(app.getPathname()).toBe('/'))
  act(() => jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0](tapOn(item)))
  await waitFor(() => expect(app.getPathname()).toBe(`/inbox/${item.id}`))
})

it("gives the reason on Home before the system asks, then sends the device's token", async () => {
  await signInAs()
  const requests = jest.spyOn(globalThis, 'fetch')
  jest.mocked(Notifications.requestPermissionsAsync).mockImplementationOnce(async () => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(GRANTED)
    return GRANTED
  })
  openApp('/')
  await screen.findByText('Hear when something changes')
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
  await press('Turn on notifications')
  await waitFor(() =>
    expect(requests.mock.calls.map(([, init]) => init?.body)).toContain(
      JSON.stringify({ token: 'device-token', platform: Platform.OS }),
    ),
  )
  expect(screen.queryByText('Hear when something changes')).toBeNull()
})

it('says in Settings where things go while permission is denied', async () => {
  await signInAs()
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(DENIED)
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  openApp('/settings')
  await press(/go to your Inbox instead/)
  expect(openSettings).toHaveBeenCalled()
})
