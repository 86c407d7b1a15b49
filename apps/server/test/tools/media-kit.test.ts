import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'
import { expect, it } from 'vitest'

import { creditsUsed, serveForTests } from '../support/server.ts'

const server = await serveForTests()

const account = generateAccount({ seed: 'kit', posts: 20, followers: 10_000 })
account.posts.forEach(post => Object.assign(post, { likes: 300, comments: 0 }))
Object.assign(account.posts[7], { reach: 987_654, caption: '新しい器を焼きました✨ <script>alert(1)</script>' })
const creator = await server.signIn({ plan: 'pro', account })

async function makeKit(inputs) {
  const { result } = await runTool(creator, 'media-kit', inputs)
  return result.blocks.find(block => block.type === 'mediaKit').kit
}
const render = async (kit, as = creator) => (await as.api('/media-kit/page', { method: 'POST', body: kit })).html
const countPictures = html => html.match(/src="data:image\//g)?.length ?? 0

it('lays out one page with its pictures inside, and captions as text, for one credit', async () => {
  const kit = await makeKit({ contact: '"><b>me@example.com' })
  const html = await render(kit)
  expect(kit.posts[0].id).toBe(account.posts[7].id)
  expect(html).toMatch(/987,654<\/b> reached[\s\S]*新しい器を焼きました✨ &lt;script&gt;/)
  expect(html).not.toMatch(/<script|<b>me@|Rates/)
  expect(countPictures(html)).toBe(5)
  expect(await creditsUsed(creator)).toBe(1)
})

it("prints the creator's own rate, and the formula's for the rest", async () => {
  const detail = { kind: 'rate', deliverable: 'reel', amount: 333, currency: 'EUR' }
  await creator.api('/notes', { method: 'POST', body: { text: 'My reel rate', detail } })
  expect((await makeKit({ currency: 'EUR' })).rates.map(rate => rate.display)).toEqual(['€150', '€333', '€75'])
})

it("gives another user none of the creator's pictures", async () => {
  expect(countPictures(await render(await makeKit(), await server.signIn()))).toBe(0)
})
