import { randomUUID } from 'node:crypto'

import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'

import { expect, test } from './support/fixtures.ts'

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' })
const field = (page, name) => page.getByRole('textbox', { name, exact: true })
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first()
const createTool = ({ api }, name, rest = {}) =>
  api('/tools', { method: 'POST', body: { name, instructions: 'Write three hooks.', scopes: ['posts'], ...rest } })
const creditsUsed = async ({ api }) => (await api('/usage')).aiCredits.used

test('acceptance 4: with 3 custom tools on Free, New tool opens the paywall', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  for (const name of ['Reel hooks', 'Sunday newsletter', 'Workshop blurb']) await createTool(creator, name)
  await page.goto('/tools')
  await expect(button(page, /^Brand outreach.* Locked Pro$/)).toBeVisible()
  await button(page, 'New tool').click()

  await expect(page.getByRole('dialog', { name: 'Upgrade your plan' })).toContainText('limit of 3 custom tools')
  await expect(page).toHaveURL('/tools')
  await button(page, /^Upgrade to Pro/).click()
  await expect(button(page, /^Start from scratch/)).toBeVisible()
})

test('acceptance 8: best posting times with 8 posts says "Not enough posts yet"', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: generateAccount({ seed: 508, posts: 8, asOf: new Date().toISOString() }) })
  await page.goto('/tools')
  await button(page, /^Best posting times/).click()
  await button(page, 'Run').click()
  await expect(shown(page, 'Not enough posts yet')).toBeVisible()
  expect(await creditsUsed(creator)).toBe(0)
})

test('acceptance 9: a reel at 10,000 followers and 3% engagement is priced 180–270', async ({
  page,
  context,
  signInAs,
}) => {
  const account = generateAccount({ seed: 509, posts: 12, followers: 10_000, asOf: new Date().toISOString() })
  account.posts.forEach(post => Object.assign(post, { likes: 280, comments: 20 }))
  await signInAs({ account })
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.goto('/tools/rate-calculator')
  await page.getByRole('radio', { name: 'Reel' }).click()
  await button(page, 'Run').click()

  await expect(shown(page, /180\s?–\s?\$?270/)).toBeVisible()
  await expect(page.getByRole('listitem')).toContainText([
    '10,000 followers ÷ 1,000 × 10',
    '× 1.5 for engagement',
    '× 1.5 for a reel',
    '$225',
  ])
  await button(page, 'Copy result').click()
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/180\s?–\s?\$?270/)

  await page.reload()
  await expect(page.getByRole('radio', { name: 'Reel' })).toBeChecked()
})

test('a tool is made from a template, tried, saved, run, edited and deleted, and its result stays in History', async ({
  page,
  signInAs,
}) => {
  const creator = await signInAs()
  await creator.api('/simulators/model/control/configure', { method: 'POST', body: {} })
  await page.goto('/tools')
  await button(page, 'New tool').click()
  await button(page, /^Repurpose a top post/).click()
  await button(page, /^What this tool can see/).click()
  await expect(page.getByRole('dialog').getByRole('heading', { name: 'Insights' })).toBeVisible()
  await button(page, 'Close').click()

  async function runOn(format) {
    await button(page, 'Post: Choose a post').click()
    await page.getByRole('searchbox').fill('glaze')
    await page.getByRole('dialog').getByRole('button', { name: /glaze/i }).first().click()
    await page.getByRole('combobox', { name: 'New format' }).selectOption(format)
    await button(page, 'Run').click()
    await expect(page.getByRole('heading', { name: 'From your account' })).toBeVisible()
  }

  await button(page, 'Try it').click()
  await runOn('Reel')
  await button(page, 'Back').click()
  await button(page, 'Save').click()
  await runOn('Newsletter')
  await button(page, 'Save').click()
  await expect(button(page, 'Saved')).toBeVisible()

  await button(page, 'Edit tool').click()
  await field(page, 'Name').fill('Second life')
  await button(page, 'Save').click()
  await expect(page.getByRole('heading', { name: 'Second life' })).toBeVisible()
  await button(page, 'Edit tool').click()
  await button(page, 'Delete tool').click()
  await button(page, 'Delete').click()
  await expect(shown(page, '0 of 3')).toBeVisible()

  await button(page, 'History').click()
  await expect(button(page, /^Repurpose a top post \(trial\)/)).toBeVisible()
  await page.getByRole('radio', { name: 'Saved' }).click()
  await button(page, /^Repurpose a top post/).click()
  await expect(shown(page, /· Newsletter/)).toBeVisible()
  await expect(page.getByRole('heading', { name: 'From your account' })).toBeVisible()
  await expect(button(page, 'Regenerate')).toBeHidden()
  expect(await creditsUsed(creator)).toBe(2)
})

test('the editor loses nothing to a failed save, going offline or a reload', async ({ page, context, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  await page.goto(`/tools/new?instructions=${encodeURIComponent('give me three reel ideas for this week')}`)
  await expect(field(page, 'Name')).toHaveValue('Give me three reel ideas for this week')
  await field(page, 'Name').fill('')
  await button(page, 'Add an input').click()
  await page.getByRole('radio', { name: 'Choice' }).click()
  await button(page, 'Save').click()
  await expect(shown(page, 'Give at least 2 different choices.')).toBeVisible()
  await expect(field(page, 'Name')).toBeFocused()
  await field(page, 'Name').fill('Weekly ideas')
  await field(page, 'Label of input 1').fill('Mood')
  await field(page, 'Choices of input 1').fill('Calm, loud')

  await page.route('**/tools?requestId=*', route => route.abort())
  await button(page, 'Save').click()
  await expect(shown(page, 'What you typed is kept')).toBeVisible()
  await page.unrouteAll()
  await context.setOffline(true)
  await expect(button(page, 'Save')).toBeDisabled()
  await context.setOffline(false)

  await page.goto('/tools/new')
  await button(page, /^Weekly ideas/).click()
  await button(page, 'Save').click()
  await expect(page.getByRole('radio', { name: 'loud' })).toBeVisible()
  expect((await creator.api('/tools')).customTools.used).toBe(1)
  await page.goto('/tools/new')
  await expect(button(page, /^Start from scratch/)).toBeVisible()
  await expect(shown(page, 'Unfinished')).toBeHidden()
})

test('a slow run survives a lost answer and a closed screen, and is charged once', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  const when = randomUUID()
  const { id } = await createTool(creator, 'Slow writer', { instructions: `Write a line for ${when}.` })
  const control = (name, body) => creator.api(`/simulators/model/control/${name}`, { method: 'POST', body })
  await control('script', { when, text: 'Wait. Here it is.', pausesAfter: 'Wait.' })

  await page.goto(`/tools/${id}`)
  await page.route(
    '**/run',
    route => route.fetch({ postData: { ...route.request().postDataJSON(), waitSeconds: 0 } }).then(() => route.abort()),
    { times: 1 },
  )
  await button(page, 'Run').click()
  await expect(shown(page, 'No answer yet')).toBeVisible()
  await button(page, 'Retry').click()
  await expect(shown(page, 'Writing…')).toBeVisible()
  await page.reload()
  await expect(shown(page, 'Writing…')).toBeVisible()

  await control('resume')
  await expect(shown(page, 'Here it is.')).toBeVisible()
  expect(await creditsUsed(creator)).toBe(1)
})

test('"Ask about this" opens a chat on the result', async ({ page, signInAs }) => {
  const { id, result } = await runTool(await signInAs(), 'rate-calculator')
  await page.goto(`/tools/history/${id}`)
  await button(page, 'Ask about this').click()
  await expect(page).toHaveURL(/\/chat\//)
  await expect(shown(page, result.blocks.find(block => block.type === 'text').text)).toBeVisible()
})

test('a pasted offer is corrected in its form, and the media kit reaches the print dialog', async ({
  page,
  signInAs,
}) => {
  const creator = await signInAs({ plan: 'pro' })
  const when = randomUUID()
  const input = { isOffer: true, reels: 1, fee: 9000, currency: 'INR', perDollar: 80, terms: ['perpetual'] }
  await creator.api('/simulators/model/control/script', {
    method: 'POST',
    body: [
      { when, toolCalls: [{ name: 'answer', input }] },
      { when, times: 2, text: '> Thanks for writing! Here is what I can do.' },
    ],
  })
  await page.goto('/tools/deal-check')
  await field(page, "The brand's message (optional)").fill(`One reel for ₹9,000 & 100% of the rights? ${when}`)
  await button(page, 'Run').click()
  await expect(shown(page, /their offer is low/i)).toBeVisible()

  await button(page, 'Correct the details').click()
  await expect(field(page, "The brand's message (optional)")).toHaveValue(/₹9,000 & 100% of/)
  await expect(page.getByRole('checkbox', { name: 'Rights forever' })).toBeChecked()
  await field(page, 'Fee').fill('9,00,000')
  await field(page, 'One US dollar in this currency').fill('85')
  await button(page, 'Run').click()
  await expect(shown(page, /Their offer is good/)).toBeVisible()

  await page.addInitScript(() => (window.print = () => (window.top.printed = document.images.length)))
  await page.goto('/tools/media-kit?currency=INR')
  await button(page, 'Run').click()
  await button(page, 'Share PDF').click()
  await expect.poll(() => page.evaluate(() => window.printed)).toBe(5)
})
