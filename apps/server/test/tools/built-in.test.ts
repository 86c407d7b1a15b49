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
  demo.simulators.model.script(
    {
      when: 'deep blue',
      times: 2,
      text: 'Option 1: Blue has arrived\nOption 2: Thanks to my 900,000 followers\nOption 3: Would you drink from the sky?',
    },
    { when: 'deep blue', text: 'Option 1: The colour of deep water' },
  )
  const { output, result } = await runTool(creator, 'caption-generator', { topic: 'A deep blue glaze', tone: 'Funny' })
  expect(output).toMatch(
    /^Option 1:\nBlue has arrived[\s\S]*Option 2:\nWould you drink[\s\S]*Option 3:\nThe colour of deep water/i,
  )
  expect(result.answeredBy).toBe('model')
  expect(demo.simulators.model.requests.at(-1).prompt).toMatch(/Hashtags: About[\s\S]*playful/)
  expect(await creditsUsed(creator)).toBe(1)
})

it.each(['profile-audit', 'caption-generator', 'brand-outreach'])(
  'fails %s uncharged when the model does',
  async id => {
    const creator = await connect(withModel, generateAccount({ seed: `failing ${id}`, posts: 5 }))
    demo.simulators.model.script({ failure: 'unauthorized' })
    expect(await refusalOf(runTool(creator, id, INPUTS[id]))).toMatchObject({ status: 502 })
    expect(await creditsUsed(creator)).toBe(0)
  },
)
