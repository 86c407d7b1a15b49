import { randomUUID } from 'node:crypto'

import { fingerprintOf } from '@iaa/contracts'
import { ledger } from '@iaa/db'
import { buyPlan } from '@iaa/driver/billing'
import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'
import { eq } from 'drizzle-orm'
import { omit } from 'es-toolkit'
import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { BUILT_IN_TOOLS } from '../../src/modules/tools/built-in/index.ts'
import { toolsCapability } from '../../src/modules/tools/capability.ts'
import { creditsUsed, readWhole, refusalOf, serveForTests } from '../support/server.ts'

const server = await serveForTests()
const {
  runtime,
  simulators: { model },
} = server
let seed = 600

const connected = ({ posts = 14, ...options } = {}) =>
  server.signIn({ account: generateAccount({ seed: seed++, posts }), ...options })
const history = (creator, query) => readWhole(creator, '/tool-runs', query)

/** A creator with a tool that calls the model, and a word that only this tool's prompts contain. */
async function withWritingTool() {
  const creator = await connected()
  const when = `tool${randomUUID().replaceAll(/[\d-]/g, '')}x${seed}`
  const tool = await creator.api('/tools', {
    method: 'POST',
    body: { name: 'Writer', instructions: `Write a line for ${when}.`, scopes: [] },
  })
  const requestId = randomUUID()
  const send = (body = {}) => creator.api(`/tools/${tool.id}/run`, { method: 'POST', body: { requestId, ...body } })
  const calls = () => model.requests.filter(({ prompt }) => prompt.includes(when)).length
  async function startHeld(text) {
    model.script({ when, text: `Wait. ${text}`, pausesAfter: 'Wait.' })
    const run = await send({ waitSeconds: 0 })
    await expect.poll(calls).toBe(1)
    return run
  }
  return { creator, tool, when, requestId, send, calls, startHeld }
}

describe('a computed tool', () => {
  it('gives the same output for inputs as people type them, and remembers them', async () => {
    const creator = await connected()
    const clean = await runTool(creator, 'rate-calculator', { deliverable: 'reel', currency: 'EUR' })
    const typed = await runTool(creator, 'rate-calculator', { deliverable: 'Reel', currency: ' eur ' })
    expect(clean).toMatchObject({ status: 'done', output: expect.stringContaining('€') })
    expect(typed.output).toBe(clean.output)
    expect((await creator.api('/tools/rate-calculator')).lastInputs).toEqual({ deliverable: 'reel', currency: 'EUR' })
    expect(await creditsUsed(creator)).toBe(2)
  })

  it('charges one request once, however often and however it is spelt', async () => {
    const creator = await connected()
    const requestId = randomUUID()
    const runs = await Promise.all(
      [requestId, requestId, requestId.toUpperCase(), requestId].map(id => runTool(creator, 'rate-calculator', {}, id)),
    )
    expect(new Set(runs.map(run => run.id)).size).toBe(1)
    expect(await creditsUsed(creator)).toBe(1)
  })

  it('never lets a paid request id buy another run', async () => {
    const creator = await connected()
    const { id, requestId } = await runTool(creator, 'rate-calculator', { deliverable: 'post' })
    expect(await refusalOf(runTool(creator, 'rate-calculator', { deliverable: 'story' }, requestId))).toMatchObject({
      status: 409,
      code: 'request_used',
    })
    expect(await refusalOf(runTool(creator, 'profile-audit', {}, requestId))).toMatchObject({ status: 409 })
    await creator.api(`/tool-runs/${id}`, { method: 'DELETE' })
    expect(await refusalOf(runTool(creator, 'rate-calculator', { deliverable: 'post' }, requestId))).toMatchObject({
      status: 409,
    })
    expect(await history(creator)).toEqual([])
  })

  it('charges nothing for a refused input or for "Not enough posts yet"', async () => {
    const creator = await connected({ posts: 8 })
    expect(await refusalOf(runTool(creator, 'rate-calculator', { currency: 'doubloons' }))).toMatchObject({
      status: 400,
      fields: { 'inputs.currency': expect.stringContaining('three-letter code') },
    })
    expect((await runTool(creator, 'best-posting-times')).output).toContain('Not enough posts yet')
    expect(await creditsUsed(creator)).toBe(0)
    expect(await history(creator)).toHaveLength(1)
  })

  it('turns a crash into a failed, uncharged run that Retry completes', async () => {
    const creator = await connected()
    const crash = vi
      .spyOn(
        BUILT_IN_TOOLS.find(tool => tool.id === 'rate-calculator'),
        'run',
      )
      .mockRejectedValueOnce(new TypeError('internal detail'))
    onTestFinished(() => crash.mockRestore())
    const requestId = randomUUID()
    expect(await refusalOf(runTool(creator, 'rate-calculator', {}, requestId))).toMatchObject({
      status: 502,
      message: 'Something went wrong on our side.',
    })
    expect(await creditsUsed(creator)).toBe(0)
    await runTool(creator, 'rate-calculator', {}, requestId)
    expect(await history(creator)).toMatchObject([{ status: 'done', failure: null }])
  })
})

describe('what may be run', () => {
  it('locks tools above the plan, in the list and at run time', async () => {
    const creator = await connected()
    const locked = async () =>
      (await creator.api('/tools')).items
        .filter(tool => tool.lock)
        .map(tool => tool.id)
        .toSorted()
    expect(await locked()).toEqual([
      'brand-outreach',
      'deal-check',
      'media-kit',
      'post-performance',
      'weekly-content-plan',
    ])
    expect(await refusalOf(runTool(creator, 'post-performance'))).toMatchObject({
      status: 402,
      paywall: { kind: 'tier', plan: 'pro' },
    })
    await buyPlan(creator, 'pro')
    expect(await locked()).toEqual(['weekly-content-plan'])
    expect(await runTool(creator, 'post-performance')).toMatchObject({ status: 'done' })
    expect(await refusalOf(runTool(creator, 'weekly-content-plan'))).toMatchObject({
      status: 402,
      paywall: { plan: 'elite' },
    })
  })

  it('gives the last credit to one of several runs, without calling the model for the rest', async () => {
    const { creator, tool, calls } = await withWritingTool()
    model.configure({})
    await runtime.db.insert(ledger).values(
      Array.from({ length: 199 }, (_, index) => ({
        userId: creator.user.id,
        meter: 'aiCredits',
        key: `spent-${index}`,
        period: '2027-01',
      })),
    )
    const outcomes = await Promise.all(
      [1, 2, 3].map(() =>
        runTool(creator, tool.id).then(
          () => 200,
          error => error.status,
        ),
      ),
    )
    expect(outcomes.toSorted()).toEqual([200, 402, 402])
    expect(await refusalOf(runTool(creator, 'rate-calculator'))).toMatchObject({
      status: 402,
      paywall: { limit: 'aiCredits' },
    })
    expect([calls(), await creditsUsed(creator), (await history(creator)).length]).toEqual([1, 200, 1])
  })

  it('says when the tool or the account is missing', async () => {
    const creator = await server.signIn()
    expect(await refusalOf(runTool(creator, 'no-such-tool'))).toMatchObject({ status: 404 })
    expect(await refusalOf(runTool(creator, 'rate-calculator'))).toMatchObject({ status: 409, code: 'not_connected' })
  })
})

describe('a run that calls the model', () => {
  /** A reply can be resumed only once it has paused, which nothing announces. */
  async function resumeUntil(settled) {
    const timer = setInterval(() => model.resume(), 20)
    return settled.finally(() => clearInterval(timer))
  }

  it('outlives its request, and is rejoined by the same id', async () => {
    const { creator, tool, send, calls, startHeld } = await withWritingTool()
    const started = await startHeld('All done.')
    expect(started).toMatchObject({ status: 'running', output: '' })
    expect((await creator.api(`/tools/${tool.id}`)).runningId).toBe(started.id)
    expect(await send({ waitSeconds: 0 })).toMatchObject({ id: started.id, status: 'running' })

    expect(await resumeUntil(send())).toMatchObject({
      id: started.id,
      status: 'done',
      output: expect.stringContaining('All done.'),
    })
    expect([calls(), await creditsUsed(creator)]).toEqual([1, 1])
  })

  it('fails uncharged when the model does, and Retry takes over the same entry', async () => {
    const { creator, when, send } = await withWritingTool()
    model.script({ when, text: 'Half a', failure: 'connectionCut' })
    expect(await refusalOf(send())).toMatchObject({ status: 502, code: 'run_failed' })
    const [failed] = await history(creator)
    expect([failed.status, failed.result, await creditsUsed(creator)]).toEqual(['failed', null, 0])

    expect(await send()).toMatchObject({ id: failed.id, status: 'done' })
    expect(await creditsUsed(creator)).toBe(1)
  })

  it('fails once its process stops renewing the lease, and a late finish changes nothing', async () => {
    const { creator, when, requestId, send, startHeld } = await withWritingTool()
    await startHeld('Too late.')
    await runtime.db
      .update(ledger)
      .set({ leaseUntil: new Date(0) })
      .where(eq(ledger.key, requestId))
    await toolsCapability.sweeps(runtime)[0].run()
    expect([(await history(creator))[0].status, await creditsUsed(creator)]).toEqual(['failed', 0])

    model.script({ when, text: 'Second try.' })
    await send()
    await resumeUntil(runtime.background.drain())
    expect(await history(creator)).toMatchObject([
      {
        status: 'done',
        result: { blocks: expect.arrayContaining([expect.objectContaining({ markdown: 'Second try.' })]) },
      },
    ])
    expect(await creditsUsed(creator)).toBe(1)
  })
})

describe('history', () => {
  it('pages newest first in summaries, filters and deletes', async () => {
    const creator = await connected()
    const { api } = creator
    const runs = []
    for (const deliverable of ['post', 'reel', 'story'])
      runs.unshift(await runTool(creator, 'rate-calculator', { deliverable }))

    const first = await api('/tool-runs', { query: { limit: 2 } })
    const second = await api('/tool-runs', { query: { limit: 2, before: first.next } })
    expect([...first.items, ...second.items]).toEqual(
      runs.map(run => ({
        ...omit(run, ['output', 'result', 'inputs', 'requestId', 'failure']),
        position: expect.any(Number),
      })),
    )
    const recheck = () => api('/tool-runs', { query: { limit: 2, holding: fingerprintOf(first.items) } })
    expect(await recheck()).toEqual({ items: [], next: first.next, isUnchanged: true })
    expect(second.next).toBeNull()
    expect(await history(creator, { toolId: 'profile-audit' })).toEqual([])

    await api(`/tool-runs/${runs[1].id}`, { method: 'PATCH', body: { isSaved: true } })
    expect(await history(creator, { filter: 'saved' })).toMatchObject([{ id: runs[1].id }])
    expect((await recheck()).items).toMatchObject([{ isSaved: false }, { isSaved: true }])
    await api(`/tool-runs/${runs[1].id}`, { method: 'DELETE' })
    expect((await history(creator)).map(run => run.id)).toEqual([runs[0].id, runs[2].id])
    expect(await creditsUsed(creator)).toBe(3)
  })

  it("shows nothing of another user's results, even under the same request id", async () => {
    const [owner, other] = [await connected(), await connected()]
    const run = await runTool(owner, 'rate-calculator')
    for (const request of [{}, { method: 'PATCH', body: { isSaved: true } }, { method: 'DELETE' }])
      expect(await refusalOf(other.api(`/tool-runs/${run.id}`, request))).toMatchObject({ status: 404 })
    expect(await refusalOf(other.api('/tool-runs/not-an-id'))).toMatchObject({ status: 404 })
    expect(await history(other)).toEqual([])
    expect((await runTool(other, 'rate-calculator', {}, run.requestId)).id).not.toBe(run.id)
    expect(await history(owner)).toMatchObject([{ id: run.id, isSaved: false }])
  })
})
