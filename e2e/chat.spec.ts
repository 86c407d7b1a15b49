import { sendMessage, startThread } from '@iaa/driver/chat'
import { endInstagramAccess } from '@iaa/driver/instagram'
import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'

import { expect, openFromMenu, test } from './support/fixtures.ts'

const MOST_COMMENTS = 'which post got the most comments?'

const composer = page => page.getByRole('textbox', { name: 'Message' })
const button = (page, name) => page.getByRole('button', { name, exact: true })
const shown = (page, text) => page.getByText(text).filter({ visible: true })
const controlModel = (creator, name, body) => creator.api(`/simulators/model/control/${name}`, { method: 'POST', body })

async function ask(page, text) {
  await composer(page).fill(text)
  await button(page, 'Send').click()
}

async function threadWith(creator, ...questions) {
  const { id } = await startThread(creator)
  for (const question of questions) await sendMessage(creator, id, question)
  return id
}

test('acceptance 3: the reply names the post with the most comments', async ({ page, signInAs }) => {
  const account = generateAccount({ seed: 303, posts: 20, asOf: new Date().toISOString() })
  Object.assign(account.posts[13], { caption: 'The lighthouse at dawn', comments: 98_765 })
  await signInAs({ account })
  await page.goto('/')
  await ask(page, MOST_COMMENTS)

  const card = page.getByRole('link', { name: /The lighthouse at dawn/ })
  await expect(card).toContainText('98,765 comments')
  await expect(card.locator('img')).toHaveJSProperty('complete', true)
  await expect(composer(page)).toHaveValue('')

  await button(page, 'Copy').click()
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('The lighthouse at dawn')
  await button(page, 'How I got this').click()
  await expect(page.getByRole('dialog', { name: 'How I got this' })).toContainText('Data age')
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('acceptance 10: offline, the input is disabled under a banner and the inbox stays readable', async ({
  page,
  context,
  signInAs,
}) => {
  const creator = await signInAs({ account: 'newcomer' })
  await endInstagramAccess(creator, 'expired')
  await creator.api('/ig/refresh', { method: 'POST', ignoreResponseError: true })
  const [{ title }] = (await creator.api('/inbox')).items
  await page.goto('/inbox')
  await expect(shown(page, title)).toBeVisible()

  await context.setOffline(true)
  await openFromMenu(page, 'Chat')
  await expect(shown(page, "You're offline")).toBeVisible()
  await expect(composer(page)).toBeDisabled()
  await openFromMenu(page, 'Inbox')
  await expect(shown(page, title)).toBeVisible()

  await context.setOffline(false)
  await openFromMenu(page, 'Chat')
  await expect(composer(page)).toBeEnabled()
})

test('acceptance 12: a deleted thread is gone after a restart', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  await threadWith(creator, MOST_COMMENTS)
  await threadWith(creator, 'how many followers do I have?')
  await page.goto('/chat')
  await expect(page.getByRole('button', { name: /^Delete .*comments/ })).toBeVisible()
  await page.getByRole('button', { name: /^Delete .*comments/ }).click()
  await button(page, 'Delete').click()
  await expect(page.getByText(/most comments/)).toHaveCount(0)

  await page.reload()
  await expect(page.getByText(/how many followers/i)).toBeVisible()
  await expect(page.getByText(/most comments/)).toHaveCount(0)
})

test('a starter and a follow-up are one press each, and a question can become a tool', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  await page.goto('/chat/new')
  const suggestion = page.getByRole('group', { name: 'Suggested questions' }).getByRole('button').first()
  const starter = await suggestion.textContent()
  await suggestion.click()
  await expect(button(page, 'How I got this')).toHaveCount(1)
  await suggestion.click()
  await expect(button(page, 'How I got this')).toHaveCount(2)
  await expect(button(page, 'Copy').last()).toBeAttached()
  expect((await creator.api('/usage')).aiCredits.used).toBe(2)

  await button(page, 'Make this a tool').first().click()
  await expect(page.getByRole('textbox', { name: 'Instructions' })).toHaveValue(starter)
})

test('"Ask about this" opens a chat on a tool\'s result', async ({ page, signInAs }) => {
  const creator = await signInAs()
  const run = await runTool(creator, 'best-posting-times', {})
  await page.goto(`/chat/new?about=toolRun&id=${run.id}`)
  await expect(page.getByText(run.result.blocks.find(block => block.type === 'text').text)).toBeVisible()
  await page.reload()
  await expect(composer(page)).toBeVisible()
  expect((await creator.api('/chat/threads')).items).toHaveLength(1)
})

test('an over-long message is refused and stays in the composer, through a reload too', async ({ page, signInAs }) => {
  await signInAs({ account: 'newcomer' })
  await page.goto('/chat/new')
  const essay = 'word '.repeat(420)
  await ask(page, essay)
  await expect(page.getByRole('alert')).toContainText('up to 2,000 characters')
  await page.reload()
  await expect(composer(page)).toHaveValue(essay)
})

test('a message whose answer was lost is answered and charged once when it is sent again after a restart', async ({
  page,
  signInAs,
}) => {
  const creator = await signInAs({ account: 'newcomer' })
  await page.goto('/chat/new')
  await page.route('**/messages', route => route.fetch().then(() => route.abort()), { times: 1 })
  await ask(page, MOST_COMMENTS)
  await expect(page.getByRole('alert')).toContainText("can't be reached")
  await page.reload()
  await button(page, 'Send').click()
  await expect(button(page, 'How I got this')).toHaveCount(1)
  expect((await creator.api('/usage')).aiCredits.used).toBe(1)
})

test("a model's reply streams, is whole after a dropped connection, and fetches no image", async ({
  page,
  context,
  signInAs,
}) => {
  const creator = await signInAs({ account: 'newcomer' })
  const addresses = []
  page.on('request', request => addresses.push(request.url()))
  const opening = 'Lead with the **finished loaf**.\n\n'
  await controlModel(creator, 'script', {
    when: 'poem about rye',
    text:
      `${opening}Then slow down.\n\n- Show the crumb\n- [Ask a question](${creator.serverUrl}/leak)\n\n` +
      `![chart](${creator.serverUrl}/leak.png)\n\nThat is all.`,
    pausesAfter: `${opening}Then slow`,
  })
  await page.goto('/chat/new')
  await ask(page, 'Write a poem about rye')
  await expect(page.getByText('finished loaf')).toBeVisible()
  await expect(button(page, 'Stop')).toBeVisible()

  await context.setOffline(true)
  await controlModel(creator, 'resume')
  await expect.poll(async () => (await creator.api('/usage')).aiCredits.used).toBe(1)
  await context.setOffline(false)
  await expect(page.getByText('That is all.')).toBeVisible()
  await expect(page.getByText('finished loaf')).toHaveCount(1)
  await expect(button(page, 'Stop')).toBeHidden()
  await expect(page.getByRole('link', { name: 'Ask a question' })).toHaveCount(0)
  expect(addresses.filter(address => address.includes('leak'))).toEqual([])
})

test('a failed reply offers Retry, and Stop keeps what was written', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  await controlModel(creator, 'script', [
    { when: 'poem about oats', failure: 'unauthorized' },
    {
      when: 'poem about oats',
      text: 'Oats at dawn.\n\nOats at dusk. Oats forever.',
      pausesAfter: 'Oats at dawn.\n\nOats at',
    },
  ])
  await page.goto('/chat/new')
  await ask(page, 'Write a poem about oats')
  await expect(button(page, 'Retry')).toBeVisible()
  await button(page, 'Retry').click()
  await expect(page.getByText('Oats at dawn.')).toBeVisible()
  await button(page, 'Stop').click()
  await expect(button(page, 'Copy')).toBeVisible()
  await expect(page.getByText('Oats at dawn.')).toBeVisible()
  await expect(page.getByText('Oats forever')).toHaveCount(0)
})

test('a long thread pages back with few rows drawn, and the credit after the last opens the paywall', async ({
  page,
  signInAs,
}) => {
  const creator = await signInAs({ account: 'newcomer' })
  const id = await threadWith(
    creator,
    ...Array.from({ length: 200 }, (_, index) => `how many posts got over ${index + 1} likes?`),
  )
  await page.goto(`/chat/${id}`)
  await expect(page.getByText('how many posts got over 200 likes?')).toBeInViewport()

  await expect(page.getByText('0 AI credits left this month')).toBeVisible()

  await page.mouse.move(195, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -20_000)
    await expect(page.getByText('how many posts got over 1 likes?', { exact: true })).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [50] })
  expect(await button(page, 'How I got this').count()).toBeLessThan(25)

  await ask(page, MOST_COMMENTS)
  await expect(page.getByRole('dialog', { name: 'Upgrade your plan' })).toBeVisible()
  await button(page, 'Upgrade to Pro').click()
  await expect(page.getByText(MOST_COMMENTS, { exact: true }).first()).toBeInViewport()
  await expect(composer(page)).toHaveValue('')
})

test('a double tap on Send leaves the reply running, and a long question leaves it in sight', async ({
  page,
  signInAs,
}) => {
  const creator = await signInAs({ account: 'newcomer' })
  await controlModel(creator, 'script', {
    when: 'poem about spelt',
    text: 'Spelt at dawn.\n\nSpelt at dusk.',
    pausesAfter: 'Spelt at dawn.\n\nSpelt',
  })
  await page.goto(`/chat/${await threadWith(creator, MOST_COMMENTS)}`)
  await composer(page).fill(`Write a poem about spelt.${'\nAnd mind this line too.'.repeat(70)}`)
  // The second tap, at the worst moment: as soon as Stop has taken Send's place.
  const secondTap = page.evaluate(async () => {
    const findStop = () => document.querySelector('[aria-label=Stop]')
    while (!findStop()) await new Promise(requestAnimationFrame)
    findStop().click()
  })
  await button(page, 'Send').click()
  await secondTap
  await expect(page.getByText('Spelt at dawn.')).toBeInViewport()
  await controlModel(creator, 'resume')
  await expect(page.getByText('Spelt at dusk.')).toBeInViewport()

  await page.reload()
  await expect(page.getByText('Spelt at dusk.')).toBeInViewport()
})

test('a new chat tops a list of more than one page, and can be deleted from inside', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  for (let likes = 1; likes <= 35; likes++) await threadWith(creator, `how many posts got over ${likes} likes?`)
  await page.goto('/chat')
  await expect(page.getByText(/over 35 likes/)).toBeVisible()
  await ask(page, MOST_COMMENTS)
  await expect(button(page, 'Copy')).toBeVisible()
  await button(page, 'Back').click()
  await expect(shown(page, /most comments/)).toBeInViewport()

  await shown(page, /most comments/).click()
  await button(page, 'Delete chat').click()
  await button(page, 'Delete').click()
  await expect(shown(page, /over 35 likes/)).toBeInViewport()
  await expect(page.getByText(/most comments/)).toHaveCount(0)
})

test('a note that a reply saves or removes can be undone, after a restart too', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer' })
  const notes = async () => (await creator.api('/notes')).items
  const rate = await creator.api('/notes', {
    method: 'POST',
    body: { text: 'A reel is $300', detail: { kind: 'rate', deliverable: 'reel', amount: 300, currency: 'USD' } },
  })
  const said = 'I now charge $450 for a reel'
  const toolCalls = [
    { name: 'forget', input: { id: 'n1' } },
    { name: 'remember', input: { quotes: [said] } },
  ]
  await controlModel(creator, 'script', [
    { when: said, toolCalls },
    { when: said, toolCalls: [{ name: 'answer', input: { isWithdrawn: true } }] },
    { when: said, text: 'Noted.' },
  ])
  await page.goto('/chat/new')
  await ask(page, said)
  await expect(page.getByText('Saved to About me')).toBeVisible()
  await button(page, `Undo: ${said}`).click()
  await expect(page.getByText('No longer in About me')).toBeVisible()
  expect(await notes()).toEqual([])

  await page.reload()
  await expect(page.getByText('No longer in About me')).toBeVisible()
  await button(page, `Undo: ${rate.text}`).click()
  await expect(page.getByText('Back in About me')).toBeVisible()
  expect(await notes()).toEqual([rate])

  await page.goto('/')
  await openFromMenu(page, 'About me')
  await page.getByRole('button', { name: /Rate: 300 USD for a reel/ }).click()
  await page.getByRole('radio', { name: 'Date' }).click()
  await page.getByLabel('Date', { exact: true }).fill('2027-03-14')
  await button(page, 'Save').click()
  await expect(page.getByText('Date: Mar 14, 2027')).toBeVisible()
})
