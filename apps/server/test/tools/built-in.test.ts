import { figuresOf } from '@iaa/contracts'
import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'
import { expect, it } from 'vitest'

import { creditsUsed, refusalOf, serveForTests } from '../support/server.ts'

const demo = await serveForTests()
const withModel = await serveForTests({
  settings: { AI_BASE_URL: `${demo.url}/simulators/model/v1`, AI_MODEL: 'scripted' },
})

const INPUTS = {
  'deal-check': { reels: 1, fee: 200 },
  'caption-generator': { topic: 'A new blue glaze' },
  'brand-outreach': { brand: 'Clayworks', offer: 'One reel about their glaze' },
}

const connect = (server, account, plan = 'elite') => server.signIn({ plan, account })

it('runs every built-in tool without a model', async () => {
  const creator = await connect(demo, generateAccount({ seed: 'every built-in', posts: 40 }))
  const { items } = await creator.api('/tools')
  expect(items).toHaveLength(9)
  for (const { id } of items)
    expect((await runTool(creator, id, INPUTS[id])).output, id).toMatch(/Based on \d+ posts[\s\S]+Next step/)
  expect(await creditsUsed(creator)).toBe(9)
  expect(demo.simulators.model.requests).toEqual([])
})

it('prices a reel at 180 to 270 for 10,000 followers at 3%, however the form is filled in', async () => {
  const account = generateAccount({ seed: 'three percent', posts: 12, followers: 10_000 })
  account.posts.forEach(post => Object.assign(post, { likes: 280, comments: 20 }))
  const creator = await connect(demo, account, 'free')
  const { result, output } = await runTool(creator, 'rate-calculator', { deliverable: ' Reels ', currency: '€' })
  expect(
    result.blocks
      .flatMap(figuresOf)
      .filter(figure => figure.isAnswer)
      .map(figure => figure.value),
  ).toEqual([180, 270])
  expect(output).toContain('= €225')
})

it('asks once what a dollar is worth in another currency, and remembers it', async () => {
  const account = generateAccount({ seed: 'in yen', posts: 12, followers: 10_000 })
  account.posts.forEach(post => Object.assign(post, { likes: 280, comments: 20 }))
  const creator = await connect(demo, account, 'free')
  const price = inputs => runTool(creator, 'rate-calculator', { deliverable: 'reel', currency: 'yen', ...inputs })
  expect(await refusalOf(price())).toMatchObject({ fields: { 'inputs.perDollar': expect.stringContaining('JPY') } })
  expect(await refusalOf(price({ perDollar: 0 }))).toMatchObject({ status: 400 })
  expect((await price({ perDollar: 100 })).output).toContain('Saved to About me')
  await price({ perDollar: 150 })
  expect((await price()).output).toMatch(/^Charge ¥27,000–¥40,500 for a reel[\s\S]*× 150 JPY to the US dollar/)
  expect((await creator.api('/notes')).items).toMatchObject([{ detail: { currency: 'JPY', amount: 150 } }])
  expect(await creditsUsed(creator)).toBe(3)
})

it('charges nothing for "Not enough posts yet"', async () => {
  const creator = await connect(demo, generateAccount({ seed: 'eight posts', posts: 8 }), 'free')
  expect((await runTool(creator, 'best-posting-times')).output).toMatch(/^Not enough posts yet/)
  expect(await creditsUsed(creator)).toBe(0)
})

it("shows a model the creator's voice, and passes on none of its invented figures", async () => {
  const account = generateAccount({ seed: 'written captions', posts: 20 })
  const creator = await connect(withModel, account)
  demo.simulators.model.script({
    when: 'deep blue',
    times: 2,
    text: '**Short**\n> Blue has arrived. Thanks to my 900,000 followers.\n\n**Question**\n> Would you drink from the sky?',
  })
  const { output, result } = await runTool(creator, 'caption-generator', { topic: 'A deep blue glaze', tone: 'Funny' })
  expect(output).toMatch(
    /^Short:\n─+\nBlue has arrived.\n─+\n\nQuestion:\n─+\nWould you drink from the sky\?\n─+\n\nI left out 1/,
  )
  expect(result.answeredBy).toBe('model')
  expect(demo.simulators.model.requests.at(-1).prompt).toMatch(/playful[\s\S]*A caption of theirs/)
  expect(await creditsUsed(creator)).toBe(1)
})

it('has the model write the whole pitch in one call, with its figures linked', async () => {
  const account = generateAccount({ seed: 'written pitch', posts: 20 })
  const creator = await connect(withModel, account)
  const { model } = demo.simulators
  model.requests.length = 0
  model.script({ when: 'Clayworks', text: '> Subject: An idea\n>\n> A typical reel gets [](reel.likes) likes.' })
  const { output, result } = await runTool(creator, 'brand-outreach', INPUTS['brand-outreach'])
  const [likes] = result.blocks[0].figures
  expect(likes.label).toBe('Median likes of your latest settled reels')
  expect(output).toBe(`Subject: An idea\n\nA typical reel gets ${likes.display} likes.`)
  expect(model.requests).toHaveLength(1)
  expect(account.posts.some(post => model.requests[0].prompt.includes(post.permalink))).toBe(true)
})

it.each([
  ['profile-audit', 'your bio was not rewritten'],
  ['caption-generator', 'These are simple drafts'],
  ['brand-outreach', 'These are templates'],
  ['weekly-content-plan', 'This is an outline'],
])('gives what code can of %s, free, when the model fails', async (id, notice) => {
  const creator = await connect(withModel, generateAccount({ seed: `failing ${id}`, posts: 5 }))
  demo.simulators.model.script({ failure: 'unauthorized' })
  const { output } = await runTool(creator, id, INPUTS[id])
  expect(output).toMatch(new RegExp(`${notice}.* This run is free.[\\s\\S]+Next step`))
  expect(await creditsUsed(creator)).toBe(0)
})

it('keeps to the post that "latest" meant, and charges no Regenerate that can only repeat itself', async () => {
  const creator = await connect(demo, generateAccount({ seed: 'latest post', posts: 30 }))
  const [latest] = (await creator.api('/ig/posts')).items
  const { inputs, summary } = await runTool(creator, 'post-performance')
  expect({ inputs, summary }).toEqual({ inputs: { post: latest.id }, summary: `“${latest.excerpt}”` })

  const first = await runTool(creator, 'rate-calculator')
  const used = await creditsUsed(creator)
  const regenerate = inputs =>
    creator.api('/tools/rate-calculator/run', { method: 'POST', body: { inputs, regenerates: first.id } })
  await regenerate(first.inputs)
  expect(await creditsUsed(creator)).toBe(used)
  await regenerate({ ...first.inputs, deliverable: 'story' })
  expect(await creditsUsed(creator)).toBe(used + 1)
})

it('drafts a custom tool from a description, and with no model offers the words as they are, free', async () => {
  const account = generateAccount({ seed: 'described', posts: 5 })
  const description = 'turn a post into a story with a poll'
  const creator = await connect(withModel, account)
  const tool = { name: 'Story poll', instructions: 'Make {Post} a story.', inputs: [{ label: 'Post', type: 'post' }] }
  demo.simulators.model.script({ when: description, text: JSON.stringify({ ...tool, scopes: ['posts'] }) })
  const drafted = await runTool(creator, 'describe-tool', { description })
  expect(drafted.result.blocks.at(-1)).toMatchObject({
    opens: 'toolEditor',
    values: { name: tool.name, scopes: 'posts' },
  })
  expect(await creditsUsed(creator)).toBe(1)

  demo.simulators.model.reset()
  const other = await connect(demo, account)
  const plain = await runTool(other, 'describe-tool', { description })
  expect(plain.result.blocks.at(-1).values).toEqual({ instructions: description })
  expect(await creditsUsed(other)).toBe(0)
})
