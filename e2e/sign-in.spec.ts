import { expect, test } from './support/fixtures.ts'

test('a guest is sent to Welcome, and can back out of Google and try again', async ({ page }) => {
  await page.goto('/chat')
  await expect(page.getByText('Demo', { exact: true })).toBeVisible()

  for (const choice of ['Cancel', 'Continue']) {
    const opening = page.waitForEvent('popup')
    await page.getByRole('button', { name: 'Continue with Google' }).click()
    await (await opening).getByRole('button', { name: choice }).click()
  }
  await expect(page).not.toHaveURL('/welcome')
})

test('a session that the server has ended returns to Welcome', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: null })
  await page.goto('/chat')
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible()
  await creator.api('/auth/sign-out', { method: 'POST' })
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible()
})

test('a call that hangs gives up after 15 seconds, offers Retry and keeps the session', async ({ page, signInAs }) => {
  await signInAs({ account: null })
  // Each time that the socket connects, the app fetches everything again, which would take Retry's place.
  await page.routeWebSocket(/socket\.io/, () => {})
  await page.clock.install()
  await page.route('**/chat/threads*', () => {})
  await Promise.all([page.waitForRequest('**/chat/threads*'), page.goto('/chat')])
  await expect(async () => {
    await page.clock.fastForward(15_000)
    await expect(page.getByText('The server took too long to answer')).toBeVisible({ timeout: 500 })
  }).toPass()

  await page.unroute('**/chat/threads*')
  await page.getByRole('button', { name: 'Retry' }).click()
  await expect(page.getByText('No chats yet')).toBeVisible()
})
