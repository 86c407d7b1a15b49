import { readFile } from 'node:fs/promises'

import { expect, test } from './support/fixtures.ts'

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name }).click()])
  return readFile(await file.path(), 'utf8')
}

test('a creator changes time zone, exports their data and deletes the account', async ({ page, signInAs }) => {
  const creator = await signInAs({ account: 'newcomer', timeZone: 'Europe/London' })
  await page.goto('/settings')
  const zone = page.getByRole('combobox', { name: 'Time zone' })
  await expect(zone).toHaveValue('Europe/London')
  await expect(page.getByText('Community support')).toBeVisible()
  await zone.selectOption({ label: 'Asia / Tokyo' })
  await page.getByRole('button', { name: 'Save time zone' }).click()
  await expect(page.getByText('Time zone saved')).toBeVisible()

  expect(JSON.parse(await download(page, 'Export my data')).user).toMatchObject({
    email: creator.user.email,
    timeZone: 'Asia/Tokyo',
  })
  expect(await download(page, 'Export my posts')).toMatch(/^\uFEFF"?postedAt/)

  await page.getByRole('button', { name: 'Delete account' }).click()
  await page.getByRole('button', { name: 'Cancel' }).click()
  expect((await creator.api('/me')).id).toBe(creator.user.id)

  await page.getByRole('button', { name: 'Delete account' }).click()
  await page.getByRole('button', { name: 'Delete everything' }).click()
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible()
  await expect(creator.api('/me')).rejects.toMatchObject({ status: 401 })
})
