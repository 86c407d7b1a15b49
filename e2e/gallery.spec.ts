import { openGallery, showState } from '@iaa/harness/gallery'
import { expect, test } from '@playwright/test'

import { audit } from './support/audit.ts'

test.use({ contextOptions: { reducedMotion: 'reduce' } })

test('every state in the fixtures draws, and is accessible', async ({ page }) => {
  const crashes = []
  page.on('pageerror', error => crashes.push(error.message))
  const states = await openGallery(page)
  expect(states).toContain('Chat/answered')
  test.setTimeout(states.length * 15_000)

  for (const state of states) {
    await showState(page, state)
    await expect(page.getByRole('dialog')).toHaveCount(/sheet/i.test(state) ? 1 : 0)
    await audit(page, state, page.locator('[role=main]'))
    expect.soft(crashes.splice(0), `${state}, uncaught errors`).toEqual([])
  }
})
