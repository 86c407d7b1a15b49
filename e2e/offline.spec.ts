import { ask } from '@iaa/driver/chat'
import { openSocket } from '@iaa/driver/creator'
import { runTool } from '@iaa/driver/tools'

import { expect, openFromMenu, test } from './support/fixtures.ts'

const KEPT_QUESTION = 'Which post got the most comments?'
const DELETED_QUESTION = 'How many followers do I have?'

const stored = page => page.evaluate(() => localStorage.getItem('offline-cache') ?? '')
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first()

async function askInNewThreads(creator, ...questions) {
  const socket = await openSocket(creator)
  for (const question of questions) await ask(creator, socket, question)
  socket.close()
}

test('acceptance 10: after a cold start with no network, Chat is disabled and Home, Inbox and History are readable', async ({
  page,
  context,
  signInAs,
}) => {
  const creator = await signInAs()
  const [briefing] = (await creator.api('/automations')).builtIn
  await creator.api(`/automations/${briefing.id}/run`, { method: 'POST', body: {} })
  const rate = await runTool(creator, 'rate-calculator', { deliverable: 'reel', currency: 'USD' })
  await askInNewThreads(creator, KEPT_QUESTION, DELETED_QUESTION)
  await expect.poll(async () => (await creator.api('/inbox')).items).toHaveLength(1)
  const item = await creator.api(`/inbox/${(await creator.api('/inbox')).items[0].id}`)

  // Inbox and History are never opened while online.
  await page.goto('/chat')
  for (const question of [KEPT_QUESTION, DELETED_QUESTION]) {
    await shown(page, question).click()
    await expect(page.getByRole('button', { name: 'Report' })).toBeVisible()
    await page.getByRole('button', { name: 'Back' }).click()
  }
  await expect.poll(() => stored(page)).toContain(DELETED_QUESTION)
  await page.getByRole('button', { name: `Delete ${DELETED_QUESTION}` }).click()
  await page.getByRole('button', { name: 'Delete', exact: true }).click()
  await expect.poll(() => stored(page)).not.toContain(DELETED_QUESTION)
  await expect.poll(() => stored(page)).toMatch(/getInboxItem.*getToolRun/)
  await page.evaluate(() => navigator.serviceWorker.ready)

  await page.close()
  await context.setOffline(true)
  const app = await context.newPage()
  await app.goto('/')
  await expect(shown(app, "You're offline")).toBeVisible()
  await expect(shown(app, 'Engagement rate')).toBeVisible()

  await openFromMenu(app, 'Inbox')
  await app.getByRole('button', { name: item.title }).click()
  await expect(shown(app, item.body.blocks.findLast(block => block.text).text)).toBeVisible()

  await app.goto(`/tools/history/${rate.id}`)
  await expect(shown(app, rate.result.blocks.findLast(block => block.text).text)).toBeVisible()

  await app.goto('/chat')
  await shown(app, KEPT_QUESTION).click()
  await expect(app.getByRole('button', { name: 'Report' })).toBeVisible()
  await expect(shown(app, "You're offline")).toBeVisible()
  await expect(app.getByRole('textbox')).not.toBeEditable()

  await context.setOffline(false)
  await expect(app.getByRole('textbox')).toBeEditable()
  await app.getByRole('button', { name: 'Report' }).click()
  await app.getByRole('button', { name: "It's wrong or misleading" }).click()
  await expect(shown(app, 'Reported.')).toBeVisible()
})

test('the stored Home draws before any reply, is never shown to another user, and goes at sign-out', async ({
  page,
  signInAs,
}) => {
  const { user } = await signInAs()
  await page.goto('/')
  await expect.poll(() => stored(page)).toContain('Engagement rate')
  await page.route('**/home', () => {})
  await page.reload()
  await expect(shown(page, '@slowkiln.studio')).toBeVisible()

  // The next session begins with no sign-out to clear the copy.
  const next = await signInAs({ account: 'newcomer' })
  await page.reload()
  await expect.poll(() => stored(page)).toContain(next.user.id)
  expect(await stored(page)).not.toMatch(new RegExp(`${user.id}|slowkiln`))
  await expect(page.getByText('@slowkiln.studio')).toHaveCount(0)

  await openFromMenu(page, 'Settings')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible()
  await expect.poll(() => stored(page)).toBe('')
  await expect(next.api('/me')).rejects.toMatchObject({ status: 401 })
})
