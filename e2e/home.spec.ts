import { randomUUID } from 'node:crypto'

import { generateAccount } from '@iaa/simulators/instagram'

import { expect, test } from './support/fixtures.ts'

test("acceptance 1: a new user signs in and connects, and Home shows the platform's follower count", async ({
  page,
}) => {
  async function openPopUp(name) {
    const opening = page.waitForEvent('popup')
    await page.getByRole('button', { name }).click()
    return opening
  }

  const account = generateAccount({ seed: 101, posts: 60, followers: 48_213, asOf: new Date().toISOString() })
  account.profile.username = 'first.check'
  await page.request.post('/simulators/instagram/control/accounts', { data: account })

  await page.goto('/')
  const google = await openPopUp('Continue with Google')
  await google.getByLabel('Email').fill(`${randomUUID()}@example.com`)
  await google.getByRole('button', { name: 'Continue' }).click()

  const instagram = await openPopUp('Connect Instagram')
  await instagram.getByRole('button', { name: `@${account.profile.username}` }).click()
  await expect(page.getByText('Followers', { exact: true }).locator('..')).toContainText('48,213', { timeout: 60_000 })
})

test('Home shows the briefing, the numbers and their working, and its meters follow what is used', async ({
  page,
  signInAs,
}) => {
  await signInAs()
  await page.goto('/')
  await expect(page.getByRole('img', { name: /^From / })).toBeVisible()
  await page.getByRole('button', { name: 'Menu' }).click()
  await expect(page.getByRole('menuitem', { name: 'Home' })).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(page.getByRole('menuitem')).toHaveCount(0)

  await page.getByRole('button', { name: /at a glance/ }).click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.getByRole('button', { name: 'Close' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()

  await page.getByRole('textbox', { name: 'Message' }).fill('when is my best time to post?')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('button', { name: 'Copy' })).toBeAttached()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByRole('progressbar', { name: 'AI credits' })).toContainText('1/200')
  await expect(page.getByRole('button', { name: 'Automations' })).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible()
})

test('a new account with no history says since when it is tracked', async ({ page, signInAs }) => {
  await signInAs({ account: 'newcomer' })
  await page.goto('/')
  await expect(page.getByText(/^Tracking since /).first()).toBeVisible()
})

test('Home says that it is syncing until the first sync is in', async ({ page, signInAs }) => {
  await signInAs({ account: 'newcomer' })
  await page.route('**/home', async route =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), overview: null } }),
  )
  await page.goto('/')
  await expect(page.getByText('Syncing, check back in a minute.')).toBeVisible()
  await page.unrouteAll({ behavior: 'wait' })
  await expect(page.getByText('Engagement rate', { exact: true })).toBeVisible()
})
