import { endInstagramAccess } from '@iaa/driver/instagram'

import { expect, test } from './support/fixtures.ts'

const heading = (page, name) => page.getByRole('heading', { name, exact: true })

async function openConsent(page, button) {
  const opening = page.waitForEvent('popup')
  await page.getByRole('button', { name: button, exact: true }).click()
  return opening
}

async function consent(page, button, choice) {
  const popup = await openConsent(page, button)
  await popup.getByText('Other ways this can go').click()
  await popup.getByRole('button', { name: choice }).click()
}

test('acceptance 2: a personal account is refused', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: null })
  await page.goto('/')
  await expect(page.getByText('sent to the AI model')).toBeVisible()
  await consent(page, 'Connect Instagram', '@just.for.friends')

  await expect(heading(page, 'Switch to a professional account')).toBeVisible()
  await expect(page.getByText('Switch to professional account"')).toBeVisible()
  expect(await creator.api('/ig/status')).toMatchObject({ state: 'personal', account: null })
})

test('a creator who denies, or closes the page, can try again and choose among several accounts', async ({
  page,
  signInAs,
}) => {
  await signInAs({ account: null })
  await page.goto('/connect')
  await consent(page, 'Connect Instagram', 'Deny')
  await expect(heading(page, 'Connection needed')).toBeVisible()
  await expect(page.getByText('nothing was shared')).toBeVisible()

  const popup = await openConsent(page, 'Try again')
  await popup.waitForLoadState()
  await popup.close()
  await expect(page.getByText('closed before we heard back')).toBeVisible()

  await consent(page, 'Try again', 'Share both creators')
  await expect(heading(page, 'Which account?')).toBeVisible()
  const looked = Promise.withResolvers()
  await page.route('**/ig/connect/choose', route => looked.promise.then(() => route.continue()))
  await page.getByRole('button', { name: 'first.light.trails' }).click()
  await expect(heading(page, 'Learning your account…')).toBeVisible()
  looked.resolve()
  await expect(heading(page, 'Home')).toBeVisible()
  await expect(page.getByText('@first.light.trails', { exact: true })).toBeVisible()
})

test('with pop-ups blocked, an expired connection is renewed in the same tab', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  await endInstagramAccess(creator, 'expired')
  await creator.api('/ig/refresh', { method: 'POST' })
  await page.addInitScript(() => (window.open = () => null))
  await page.goto('/')
  await page.getByRole('button', { name: 'Reconnect', exact: true }).click({ trial: true })
  await page.goto('/settings')
  await expect(page.getByText('Expired', { exact: true })).toBeVisible()
  await page.getByRole('button', { name: 'Reconnect' }).click()
  await page.getByRole('button', { name: 'Reconnect Instagram' }).click()
  await page.getByRole('button', { name: '@first.light.trails' }).click()

  await expect(heading(page, 'Home')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeHidden()
})

test.describe("the demo's clock", () => {
  test.use({ hasOwnServer: true })

  test('the first press of Next day brings a briefing, which is read from Home', async ({ page, signInAs }) => {
    await signInAs()
    await page.goto('/')
    await page.getByRole('button', { name: 'Next day' }).click()
    await expect(page.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible()
    await page.getByRole('button', { name: /^(?:Today's|Latest) briefing/ }).click()
    await page.getByRole('button', { name: /^Alert me past/ }).click()
    await expect(page.getByText('Threshold saved')).toBeVisible()
    await page.getByRole('button', { name: 'Back' }).click()
    await expect(page.getByRole('button', { name: /^Inbox, \d unread/ })).toBeHidden()
  })
})
