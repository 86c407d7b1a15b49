import { randomUUID } from 'node:crypto'

import { CHARTS, figure, WORDS_AND_DRAFTS } from '../apps/mobile/src/gallery/sample-results.ts'
import { expect, test } from './support/fixtures.ts'

const EVERY_BLOCK = [
  { type: 'text', text: 'Markup stays text: <b>1,840</b>.' },
  ...CHARTS,
  {
    type: 'prose',
    markdown:
      'See [your reel](https://www.instagram.com/p/abc/), not [this](https://www.instagram.com/p/abc/?secret=1).' +
      '\n\n1. **Film** it\n2. *Post* it',
  },
  ...WORDS_AND_DRAFTS,
]

async function openResult(page, blocks) {
  const item = {
    id: randomUUID(),
    kind: 'report',
    title: 'Every block',
    isRead: true,
    createdOn: 'Jan 5, 2027',
    body: { blocks, evidence: [], answeredBy: 'model' },
  }
  await page.route(`**/inbox/${item.id}`, route =>
    route.request().isNavigationRequest() ? route.fallback() : route.fulfill({ json: item }),
  )
  await page.goto(`/inbox/${item.id}`)
}

test("every kind of block is drawn, charts have words, and only a result's own posts are linked", async ({
  page,
  signInAs,
}) => {
  await signInAs({ account: 'newcomer' })
  await page.setViewportSize({ width: 390, height: 1600 })
  await openResult(page, EVERY_BLOCK)

  await expect(page.getByText('<b>1,840</b>')).toBeVisible()
  await expect(page.getByRole('img', { name: 'Best on Tuesday at 18:00' })).toBeVisible()
  await expect(page.getByRole('img', { name: 'From 90 to 120' }).locator('[stroke-dasharray]')).toHaveCount(1)
  await expect(page.getByRole('link')).toHaveText([/Three days for one rye loaf/, 'your reel'])

  await page.getByRole('button', { name: 'Copy Email' }).click()
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Subject: A collaboration\n\nHello,\nI bake bread.')
  await page.getByRole('button', { name: 'Open the caption generator' }).click()
  await expect(page.getByRole('textbox', { name: 'Topic' })).toHaveValue('rye & oats')
})

test('a linked figure shows its working, a draft copies as it reads, and an offer fills the tool editor', async ({
  page,
  signInAs,
}) => {
  await signInAs({ account: 'newcomer' })
  await openResult(page, [
    {
      type: 'prose',
      markdown: [
        'Use 3~5 hashtags and 15~30 seconds for [50.5k](figure:0) people, not [9](figure:7).',
        '| Format | Saves |\n|---|---|\n| Reel | [96](figure:1) |',
        '> Hi @_name_,\n> I reach **[50k](figure:0)** people.\n>\n> #my_tag_',
      ].join('\n\n'),
      figures: [
        figure('Mean reach', 50_512.25, { display: '50,512', basis: 'Your last 4 reels', working: 'mean(reach)' }),
        figure('Saves of a reel', 96),
      ],
    },
    {
      type: 'offer',
      label: 'Review it',
      opens: 'toolEditor',
      values: {
        name: 'Hooks & more',
        description: 'Three hooks',
        instructions: 'Write three hooks about {Topic}, 100% mine.',
        scopes: 'posts,insights',
        inputs: JSON.stringify([{ label: 'Topic', type: 'text' }]),
      },
    },
  ])
  const button = name => page.getByRole('button', { name, exact: true })

  await expect(page.getByText('Use 3~5 hashtags and 15~30 seconds for 50.5k people, not 9.')).toBeVisible()
  await expect(button('9')).toHaveCount(0)
  await button('50.5k').click()
  await expect(page.getByRole('dialog', { name: 'Mean reach' })).toContainText(
    /50,512\.25.*Your last 4 reels.*mean\(reach\)/,
  )
  await page.keyboard.press('Escape')
  await expect(button('50.5k')).toBeFocused()
  await button('96').press('Enter')
  await page.getByRole('dialog', { name: 'Saves of a reel' }).getByRole('button', { name: 'Close' }).click()

  await button('Copy draft').click()
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Hi @_name_,\nI reach 50k people.\n\n#my_tag_')

  await button('Review it').click()
  const saving = page.waitForResponse(
    response => response.request().method() === 'POST' && new URL(response.url()).pathname === '/tools',
  )
  await button('Save').click()
  expect((await saving).request().postDataJSON()).toMatchObject({
    name: 'Hooks & more',
    instructions: 'Write three hooks about {Topic}, 100% mine.',
    scopes: ['posts', 'insights'],
    inputs: [{ label: 'Topic', type: 'text' }],
  })
})
