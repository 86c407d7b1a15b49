import { Buffer } from 'node:buffer'

import { findChromium } from '@iaa/harness/browser'
import { spawnPhoneDemo } from '@iaa/harness/demo-server'

import { expect, openFromMenu, test as base } from './support/fixtures.ts'

// Not localhost, so the browser treats it as it treats an address on the local network.
const NAME = 'phone.test'
const CSV = `Post ID,Account username,Description,Publish time,Permalink,Post type,Likes,Comments
17900000000000011,slow.clay,Mugs for the market,12/17/2025 18:54,https://www.instagram.com/p/Clay1/,IG image,310,4
17900000000000012,slow.clay,The kiln broke,12/20/2025 08:10,https://www.instagram.com/p/Clay2/,IG reel,950,87`

const test = base.extend({
  demo: [
    async ({ browserName: _ }, provide) => {
      const demo = await spawnPhoneDemo(NAME)
      await provide(demo)
      await demo.remove()
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ demo }, provide) => provide(new URL(demo.link).origin),
  sharedServerUrl: [({ browserName: _ }, provide) => provide(null), { scope: 'worker' }],
})
test.use({ launchOptions: { executablePath: findChromium(), args: [`--host-resolver-rules=MAP ${NAME} 127.0.0.1`] } })

const button = (page, name) => page.getByRole('button', { name, exact: true })

async function throughPopup(page, opener, choice) {
  const opening = page.waitForEvent('popup')
  await button(page, opener).click()
  await (await opening).getByRole('button', { name: choice }).click()
}

async function chooseFile(page, row, name, text) {
  const choosing = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: row }).click()
  await (await choosing).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) })
}

test("without the link's key, nothing opens", async ({ page }) => {
  for (const path of ['/', '/?key=a-guess-of-enough-length', '/simulators/google/authorize', '/server-info'])
    expect((await page.goto(path)).status(), path).toBe(403)
  await expect(page.getByText('Scan the QR code')).toBeVisible()
})

test("the link signs in and connects over plain http, and then takes the creator's export", async ({ page, demo }) => {
  await page.goto(demo.link)
  expect(await page.evaluate(() => [isSecureContext, location.search])).toEqual([false, ''])
  await throughPopup(page, 'Continue with Google', 'Continue')
  await expect(button(page, 'Use my own export')).toBeVisible()
  await throughPopup(page, 'Connect Instagram', '@first.light.trails')
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible()

  await openFromMenu(page, 'Settings')
  await page.getByRole('button', { name: 'Reconnect' }).click()
  await button(page, 'Use my own export').click()
  await chooseFile(page, 'Choose the CSV file', 'facebook.csv', 'Post ID,Page ID\n1,2')
  await page.getByLabel('Followers').fill('4,200')
  await button(page, 'Read my posts').click()
  await expect(page.getByText("This is Facebook's export")).toBeVisible()
  await chooseFile(page, 'facebook.csv', 'posts.csv', CSV)
  await button(page, 'Read my posts').click()

  await expect(page.getByText('This is a snapshot from your export').filter({ visible: true })).toBeVisible()
  await page.getByRole('textbox', { name: 'Message' }).fill('which post got the most comments?')
  await button(page, 'Send').click()
  await expect(page.getByText('87 comments').filter({ visible: true }).first()).toBeVisible()
})
