import { randomUUID } from 'node:crypto'

import { endInstagramAccess } from '@iaa/driver/instagram'

import { expect, openFromMenu, test } from './support/fixtures.ts'

const paywall = page => page.getByRole('dialog', { name: 'Upgrade your plan' })
const shown = (page, text) => page.getByText(text).filter({ visible: true })
const runsMeter = page => page.getByRole('progressbar', { name: 'Automation runs' })
const nextDay = creator => creator.api('/demo/next-day', { method: 'POST' })

test('acceptance 5: on Free, creating a custom automation opens the paywall', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  await page.goto('/automations')
  await expect(page.getByRole('switch', { name: 'Daily briefing' })).toBeChecked()
  await page.getByRole('button', { name: 'New automation' }).click()
  await expect(paywall(page)).toContainText("Free doesn't include custom automations.")
  await expect(page).toHaveURL(/\/automations$/)

  // An offer from chat meets the same paywall, and carries on after the upgrade.
  const when = 'every Monday at 9 send me my best post'
  const input = {
    name: 'Best post',
    trigger: { type: 'weekly', weekday: 1, time: '09:00' },
    instructions: 'Send me my best post',
  }
  await creator.api('/simulators/model/control/script', {
    method: 'POST',
    body: [
      { when, toolCalls: [{ name: 'propose_automation', input }] },
      { when, text: 'Here it is.' },
    ],
  })
  await page.goto('/')
  await page.getByRole('textbox', { name: 'Message' }).fill(when)
  await page.keyboard.press('Enter')
  await page.getByRole('button', { name: /^Set it up/ }).click()
  await paywall(page).getByRole('button', { name: 'Upgrade to Pro' }).click()
  await expect(page.getByRole('textbox', { name: 'Instructions' })).toHaveValue('Send me my best post')
  await expect(shown(page, /^Every Monday at 9:00 AM$/)).toBeVisible()
})

test('a custom automation is made, previewed, run, paused and deleted', async ({ page, signInAs }) => {
  await signInAs({ plan: 'pro', timeZone: 'America/New_York' })
  await page.goto('/automations')
  const threshold = page.getByRole('textbox', { name: /^Follower change/ })
  await threshold.fill('1,500')
  await threshold.press('Enter')
  await expect(threshold).toHaveValue('1500')

  await page.getByRole('button', { name: 'New automation' }).click()
  await page.getByRole('textbox', { name: 'Time' }).fill('25:00')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('alert')).toHaveText([
    /name can't be empty/,
    /Enter a time of day/,
    /at least 10 characters/,
    /Notifications are off/,
  ])

  await page.getByRole('radio', { name: 'Posting nudge' }).click()
  await page.getByRole('textbox', { name: 'Days' }).fill('2')
  await expect(shown(page, /^It would have fired .* in the last 30 days/)).toBeVisible()

  await page.getByRole('radio', { name: 'Best post of the week' }).click()
  await page.getByRole('textbox', { name: 'Time' }).fill('6.30pm')
  await page.reload()
  await expect(shown(page, 'Every Monday at 6:30 PM')).toBeVisible()
  await expect(shown(page, /^\w.*, 6:30.PM$/)).toHaveCount(3)
  await page.getByRole('button', { name: 'Save' }).click()

  await page.getByRole('button', { name: /^Best post of the week/ }).click()
  await page.getByRole('button', { name: 'Run now' }).click()
  await expect(shown(page, 'Done · Started by you · Counted as a run')).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Pause' }).click()
  await expect(shown(page, /^Paused$/)).toBeVisible()
  await page.getByRole('button', { name: 'Delete automation' }).click()
  await page.getByRole('button', { name: 'Delete', exact: true }).click()
  await expect(runsMeter(page)).toContainText('1/100')
  await expect(page.getByRole('switch', { name: 'Best post of the week' })).toBeHidden()
  await expect(page.getByRole('button', { name: /^Best post of the week.*Done/ })).toBeVisible()
})

test.describe('as the days go by', () => {
  test.use({ hasOwnServer: true })

  test('acceptance 7: at 50 of 50 runs the briefing is skipped, the inbox explains why, and usage stays at 50', async ({
    page,
    signInAs,
  }) => {
    const creator = await signInAs({ account: 'newcomer' })
    // On a month's last day, the next briefing would belong to a new period.
    const daysLeft = async () =>
      (Date.parse((await creator.api('/usage')).resetsOn) - Date.parse((await creator.api('/demo/clock')).today)) /
      86_400_000
    while ((await daysLeft()) < 3) await nextDay(creator)
    const [briefing] = (await creator.api('/automations')).builtIn
    const { used } = (await creator.api('/usage')).automationRuns
    await Promise.all(
      Array.from({ length: 50 - used }, () =>
        creator.api(`/automations/${briefing.id}/run`, { method: 'POST', body: { requestId: randomUUID() } }),
      ),
    )
    await page.goto('/automations')
    await expect(runsMeter(page)).toContainText('50/50')

    await nextDay(creator)
    await page.getByRole('button', { name: /^Daily briefing.*Skipped/ }).click()
    await expect(shown(page, 'Skipped · Scheduled · Not counted')).toBeVisible()
    await page.getByRole('button', { name: 'Back' }).click()
    await expect(runsMeter(page)).toContainText('50/50')
    await openFromMenu(page, 'Inbox')
    await page.getByRole('button', { name: /You've used this month's automation runs/ }).click()
    await expect(shown(page, /was skipped because you've used all 50 runs/)).toBeVisible()
  })

  test('acceptance 11: with an expired token, automations pause and the reconnect banner shows', async ({
    page,
    signInAs,
  }) => {
    const creator = await signInAs({ plan: 'pro' })
    await nextDay(creator)
    await page.goto('/automations')
    for (const name of ['Daily briefing', 'Growth tracking']) {
      await page
        .getByRole('button', { name: new RegExp(`^${name}.*Done`) })
        .first()
        .click()
      await expect(page.getByRole('button', { name: 'Ask about this' })).toBeVisible()
      await page.getByRole('button', { name: 'Back' }).click()
    }

    await endInstagramAccess(creator, 'expired')
    await nextDay(creator)
    await expect(
      page.getByRole('alert').filter({ hasText: 'Automations are paused' }).getByRole('button', { name: 'Reconnect' }),
    ).toBeVisible()
    await expect(shown(page, 'Paused until Instagram is connected')).toHaveCount(3)
    await expect(page.getByRole('button', { name: /^Daily briefing.*wasn't connected.*Skipped/ })).toBeVisible()
  })
})
