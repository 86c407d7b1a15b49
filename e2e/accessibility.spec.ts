import { runTool } from '@iaa/driver/tools'

import { audit } from './support/audit.ts'
import { expect, openFromMenu, test } from './support/fixtures.ts'

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' }).first()
const heading = (page, name) => page.getByRole('heading', { name, exact: true }).first()
const press = (page, name) => button(page, name).click()

async function auditSheet(page, opener, title, sign = heading(page, title)) {
  await press(page, opener)
  await audit(page, title, sign)
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

// The gallery's test audits each screen's states. These audit what only a running app shows.
test.describe.configure({ mode: 'parallel' })
test.use({ contextOptions: { reducedMotion: 'reduce' } })

test("Home's, Settings' and Chat's sheets are accessible", async ({ page, context, signInAs }) => {
  await signInAs()
  await page.goto('/')
  await auditSheet(page, /at a glance/, 'Your account at a glance')
  await auditSheet(page, 'Menu', 'Menu', page.getByRole('menu'))
  await openFromMenu(page, 'Settings')
  await auditSheet(page, 'Delete account', 'Confirmation', button(page, 'Delete everything'))
  await openFromMenu(page, 'Chat')
  await press(page, 'See what you can ask')
  await expect(button(page, /\?$/)).toBeVisible()
  await page.getByRole('textbox', { name: 'Message' }).fill('which post got the most comments?')
  await page.keyboard.press('Enter')
  await auditSheet(page, 'How I got this', 'How I got this')
  await press(page, 'Back')
  await expect(button(page, /^Delete which/i)).toBeVisible()
  await context.setOffline(true)
  await audit(page, 'Chat, offline', page.getByRole('alert'))
})

test("a computed result and a tool's preview of real data are accessible", async ({ page, signInAs }) => {
  const { id } = await runTool(await signInAs(), 'best-posting-times')
  await page.goto(`/tools/history/${id}`)
  await audit(page, 'Result', button(page, 'Copy result'))

  await page.goto('/tools/new?from=repurpose-post')
  await auditSheet(
    page,
    /^What this tool can see/,
    'Scope preview',
    page.getByRole('dialog').getByRole('heading', { name: 'Insights' }),
  )
})

test("a sheet holds the keyboard's focus and gives it back, and Space flips a switch", async ({ page, signInAs }) => {
  await signInAs({ account: 'newcomer' })
  await page.goto('/')
  await button(page, 'How I got this').press('Enter')
  for (const key of ['Tab', 'Tab', 'Shift+Tab', 'Shift+Tab']) {
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1)
    await page.keyboard.press(key)
  }
  await page.keyboard.press('Escape')
  await expect(button(page, 'How I got this')).toBeFocused()

  await button(page, 'Automations').press('Enter')
  await page.getByRole('switch', { name: 'Daily briefing', checked: true }).press('Space')
  await expect(page.getByRole('switch', { name: 'Daily briefing' })).not.toBeChecked()
})
