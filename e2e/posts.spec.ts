import { generateAccount } from '@iaa/simulators/instagram'

import { expect, test } from './support/fixtures.ts'

test('the grid rests while a post is open, and is where it was left afterwards', async ({ page, signInAs }) => {
  await signInAs({ account: generateAccount({ seed: 'grid', posts: 400 }) })
  const tiles = page.locator('[role=button][aria-label$=" likes + comments"]')
  await page.goto('/posts')
  await tiles.first().hover()
  const newest = page.getByRole('button', { name: await tiles.first().getAttribute('aria-label'), exact: true })
  await page.mouse.wheel(0, 1500)
  await expect(newest).not.toBeInViewport()
  const name = await page
    .waitForFunction(() => document.elementFromPoint(200, 450).closest('[role=button]')?.ariaLabel)
    .then(found => found.jsonValue())
  const tile = page.getByRole('button', { name, exact: true })
  await tile.click()

  await expect(page.getByRole('button', { name: 'Ask about this' })).toBeVisible()
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true })).toHaveCount(1)
  expect(await tiles.count()).toBeLessThan(60)
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(tile).toBeInViewport()
})
