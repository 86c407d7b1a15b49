import { buyPlan } from '@iaa/driver/billing'
import { runTool } from '@iaa/driver/tools'

import { expect, openFromMenu, test } from './support/fixtures.ts'

const currentPlan = (page, name) => page.getByRole('heading', { name, exact: true })

test('acceptance 6: buying Pro unlocks custom automations', async ({ page, signInAs }) => {
  await signInAs({ account: 'newcomer' })
  await page.goto('/automations')
  await page.getByRole('button', { name: 'New automation' }).click()
  const paywall = page.getByRole('dialog', { name: 'Upgrade your plan' })
  await expect(paywall).toContainText("Free doesn't include custom automations.")
  await expect(paywall).toContainText('free in this demo')
  await paywall.getByRole('button', { name: 'Upgrade to Pro' }).click()

  await page.getByRole('textbox', { name: 'Name' }).fill('Evening ideas')
  await page.getByRole('textbox', { name: 'Instructions' }).fill('Suggest three ideas for tomorrow.')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByRole('switch', { name: 'Evening ideas' })).toBeChecked()

  await openFromMenu(page, 'Plan')
  await expect(currentPlan(page, 'Pro')).toBeVisible()
  await expect(page.getByRole('progressbar', { name: 'Automation runs' })).toHaveAttribute('aria-valuemax', '100')
  await expect(page.getByText(/^Renews on /)).toBeVisible()
})

test('an action that the server refused carries on after the upgrade', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer', plan: 'pro' })
  const run = await runTool(creator, 'post-performance')
  await buyPlan(creator, 'free')
  await page.goto(`/tools/history/${run.id}`)
  await page.getByRole('button', { name: 'Regenerate' }).click()
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click()
  await expect
    .poll(async () => (await creator.api('/tool-runs')).items.map(({ status }) => status))
    .toEqual(['done', 'done'])
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a cancelled or failed purchase leaves the plan unchanged', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: null })
  await page.goto('/plan')
  await expect(currentPlan(page, 'Free')).toBeVisible()

  for (const [outcome, message] of [
    ['Get cancelled', 'The purchase was cancelled.'],
    ['Fail', 'The store refused the payment.'],
  ]) {
    await page.getByRole('radio', { name: outcome }).click()
    await page.getByRole('button', { name: 'Upgrade to Pro' }).click()
    await expect(page.getByText(message)).toBeVisible()
    expect((await creator.api('/me')).plan).toBe('free')
  }
})

test('a purchase that never reached the server is recovered by Restore purchases', async ({ page, signInAs }) => {
  await signInAs({ account: null })
  await page.goto('/plan')
  await page.route('**/billing/receipts', route => route.abort(), { times: 1 })
  await page.getByRole('button', { name: 'Upgrade to Elite' }).click()
  await expect(page.getByText("The server can't be reached")).toBeVisible()

  await page.getByRole('button', { name: 'Restore purchases' }).click()
  await expect(currentPlan(page, 'Elite')).toBeVisible()
  await expect(page.getByRole('button', { name: /^Upgrade/ })).toHaveCount(0)
  await page.getByRole('button', { name: 'Go back to Free' }).click()
  await expect(currentPlan(page, 'Free')).toBeVisible()
})
