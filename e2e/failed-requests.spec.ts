import { runTool } from '@iaa/driver/tools'

import { expect, openFromMenu, test } from './support/fixtures.ts'

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first()
const press = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click()
const stored = page => page.evaluate(() => localStorage.getItem('offline-cache') ?? '')

test('a reading and a sign-out made offline reach the server after a restart', async ({ page, context, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  const [briefing] = (await creator.api('/automations')).builtIn
  await creator.api(`/automations/${briefing.id}/run`, { method: 'POST', body: {} })
  const { id } = await runTool(creator, 'profile-audit')
  await creator.api(`/tool-runs/${id}`, { method: 'PATCH', body: { isSaved: true } })
  await page.goto('/inbox')
  await expect(page.getByRole('button', { name: /^Unread/ })).toBeVisible()
  await expect.poll(() => stored(page)).toMatch(/"filter":"saved".*getInboxItem/)
  await page.evaluate(() => navigator.serviceWorker.ready)

  await context.setOffline(true)
  await press(page, /^Unread/)
  await expect.poll(() => page.evaluate(() => localStorage.getItem('read-marks'))).toContain('"isRead":true')
  await page.goto('/tools/history')
  await page.getByRole('radio', { name: 'Saved' }).click()
  await expect(shown(page, 'Profile audit')).toBeVisible()
  await context.setOffline(false)
  await expect.poll(() => creator.api('/inbox/unread')).toEqual({ count: 0 })

  await page.goto('/')
  await openFromMenu(page, 'Settings')
  await context.setOffline(true)
  await press(page, /^Sign out/)
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page).toHaveURL(/welcome/)
  await page.reload()
  expect(await creator.api('/me')).toEqual(creator.user)
  await context.setOffline(false)
  await expect.poll(() => creator.api('/me').catch(error => error.status)).toBe(401)
})

test('what failed to save is not shown as saved, and a Save whose reply was lost can be repeated', async ({
  page,
  signInAs,
}) => {
  const { api } = await signInAs({ account: 'newcomer', plan: 'pro' })
  await page.goto('/automations')
  const briefing = page.getByRole('switch', { name: 'Daily briefing' })
  const threshold = page.getByLabel('Follower change that sets off an alert')
  await expect(briefing).toBeChecked()
  await page.route('**/automations{,/*}', route => route.abort())
  await briefing.click()
  await expect(shown(page, "The server can't be reached")).toBeVisible()
  await expect(briefing).toBeChecked()
  await threshold.fill('250')
  await threshold.blur()
  await expect(threshold).toHaveValue('100')
  await page.unrouteAll()

  await press(page, 'New automation')
  await page.getByRole('radio', { name: 'Best post of the week' }).click()
  await page.route('**/automations?*', route => route.fetch().then(() => route.abort()), { times: 1 })
  await press(page, 'Save')
  await expect.poll(async () => (await api('/automations')).custom).toHaveLength(1)
  await page.reload()
  await press(page, 'Save')
  await expect(page).toHaveURL(/automations$/)
  expect((await api('/automations')).custom).toHaveLength(1)
})
