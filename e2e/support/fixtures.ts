import { buyPlan } from '@iaa/driver/billing'
import { signIn } from '@iaa/driver/creator'
import { connectInstagram } from '@iaa/driver/instagram'
import { shareSession } from '@iaa/harness/browser'
import { spawnDemoServer } from '@iaa/harness/demo-server'
import { expect, test as base } from '@playwright/test'

export { expect }

async function provideServer(provide) {
  const server = await spawnDemoServer()
  await provide(server.url)
  await server.remove()
}

/** Once scripted, the stand-in counts as a model, which would change the answers of whichever test came next. */
async function lendServer(url, provide) {
  await provide(url)
  await fetch(`${url}/simulators/model/control/reset`, { method: 'POST' })
}

export const test = base.extend({
  // Playwright reads a fixture's needs from its first parameter, which has to be destructured.
  sharedServerUrl: [({ browserName: _ }, provide) => provideServer(provide), { scope: 'worker', timeout: 120_000 }],

  /** `test.use({ hasOwnServer: true })` for a test that moves the clock or changes how a simulator treats everyone. */
  hasOwnServer: [false, { option: true }],

  baseURL: [
    ({ hasOwnServer, sharedServerUrl }, provide) =>
      hasOwnServer ? provideServer(provide) : lendServer(sharedServerUrl, provide),
    { scope: 'test', timeout: 120_000 },
  ],

  page: async ({ page }, provide) => {
    const crashes = []
    page.on('pageerror', error => crashes.push(error.message))
    await provide(page)
    expect(crashes, 'uncaught errors in the page').toEqual([])
  },

  /** Makes a new creator, connects `account` (null for none) and gives the browser that session. Open a page afterwards. */
  signInAs: ({ baseURL, context }, provide) =>
    provide(async ({ account = 'established', plan = 'free', ...identity } = {}) => {
      const creator = await signIn(baseURL, identity)
      if (plan !== 'free') await buyPlan(creator, plan)
      if (account) await connectInstagram(creator, account)
      await shareSession(context, creator)
      return creator
    }),
})

export async function openFromMenu(page, destination) {
  await page.getByRole('button', { name: 'Menu' }).click()
  await page.getByRole('menuitem', { name: destination }).click()
}
