import { randomUUID } from 'node:crypto'

import { endInstagramAccess } from '@iaa/driver/instagram'

import { expect, test } from './support/fixtures.ts'

async function runNow({ api }, kind) {
  const { id } = (await api('/automations')).builtIn.find(automation => automation.kind === kind)
  await api(`/automations/${id}/run`, { method: 'POST', body: { requestId: randomUUID() } })
}

test('items arrive while the Inbox is open, and are read one by one or all at once', async ({ page, signInAs }) => {
  const creator = await signInAs()
  const unread = page.getByRole('button', { name: /^Unread/ })
  await page.goto('/inbox')
  await expect(page.getByText('Nothing here yet')).toBeVisible()

  await runNow(creator, 'briefing')
  await expect(unread).toHaveCount(1)
  await runNow(creator, 'growthTracking')
  await expect(unread).toHaveCount(2)
  await endInstagramAccess(creator, 'expired')
  await creator.api('/ig/refresh', { method: 'POST', ignoreResponseError: true })
  await expect(page.getByText('3 unread')).toBeVisible()

  await page.getByRole('button', { name: /^Unread: .*briefing/i }).click()
  await expect(page.getByRole('heading', { name: 'Briefing', exact: true })).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByText('2 unread')).toBeVisible()

  await page.getByRole('button', { name: 'Mark all read' }).click()
  await expect(unread).toHaveCount(0)
  await page.getByRole('button', { name: /^Read: .*briefing/i }).click()
  await page.getByRole('button', { name: 'Mark unread' }).click()
  await expect(page.getByText('1 unread')).toBeVisible()

  await unread.click()
  await page.getByRole('button', { name: 'Ask about this' }).click()
  await expect(page).toHaveURL(/\/chat\//)
})

test('a refused permission leaves a hint in Settings', async ({ page, signInAs }) => {
  await signInAs({ account: 'newcomer' })
  await page.goto('/')
  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeVisible()
  // The refusal comes with the press. Any sooner, a refetch could see it and take the prompt away.
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => localStorage.setItem('push-permission', 'denied'), {
      capture: true,
    }),
  )
  await page.getByRole('button', { name: 'Turn on notifications' }).click()
  await page.goto('/settings')
  await expect(page.getByText(/go to your Inbox instead/)).toBeVisible()
})
