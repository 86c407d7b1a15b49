import { range } from 'es-toolkit'
import { afterEach, expect, it, vi } from 'vitest'

import { ModelQueue } from './queue.ts'

afterEach(() => vi.useRealTimers())

/** Each call holds its slot until `finish` names it. */
function openQueue(slots, role = 'all') {
  const stopping = new AbortController()
  const queue = new ModelQueue({ AI_CONCURRENCY: slots, ROLE: role }, stopping.signal)
  const begun = []
  const endings = new Map()
  const settle = () => new Promise(setImmediate)
  return {
    queue,
    begun,
    stopping,
    settle,
    async call(name, { id = name, plan = 'free', isBackground = false, signal = new AbortController().signal } = {}) {
      using place = queue.admit({ id, plan }, isBackground)
      await place.run(() => new Promise(resolve => void (begun.push(name), endings.set(name, resolve))), signal)
    },
    async finish(name) {
      endings.get(name)()
      await settle()
    },
  }
}

it('puts Elite first, except ahead of a call that has already waited long', async () => {
  vi.useFakeTimers({ toFake: ['Date'] })
  const { call, finish, begun } = openQueue(1)
  for (const [name, plan, waitMs] of [
    ['first', 'free', 1],
    ['old free', 'free', 31_000],
    ['pro', 'pro', 1],
    ['free', 'free', 1],
    ['elite', 'elite', 1],
  ]) {
    void call(name, { plan })
    vi.advanceTimersByTime(waitMs)
  }
  for (const index of range(4)) await finish(begun[index])
  expect(begun).toEqual(['first', 'old free', 'elite', 'pro', 'free'])
})

it('gives one user a quarter of the slots, and refuses their seventh reply until one ends', async () => {
  const { call, finish, begun } = openQueue(8)
  for (const index of range(6)) void call(`flood ${index}`, { id: 'flood' })
  await expect(call('seventh', { id: 'flood' })).rejects.toMatchObject({ kind: 'busy' })
  void call('other')
  expect(begun).toEqual(['flood 0', 'flood 1', 'other'])

  await finish('flood 0')
  void call('seventh', { id: 'flood' })
  for (const index of range(1, 6)) await finish(`flood ${index}`)
  expect(begun.at(-1)).toBe('seventh')
})

it('lets users take turns at a single slot', async () => {
  const { call, finish, begun } = openQueue(1)
  for (const index of range(3)) void call(`flood ${index}`, { id: 'flood' })
  void call('other')
  await finish('flood 0')
  expect(begun).toEqual(['flood 0', 'other'])
})

it("keeps room for chat beside the user's own background work and everybody else's", () => {
  const { call, begun } = openQueue(8)
  for (const index of range(40)) void call(`job ${index}`, { id: `user ${Math.floor(index / 10)}`, isBackground: true })
  void call('chat', { id: 'user 0' })
  expect(begun).toHaveLength(7)
  expect(begun.at(-1)).toBe('chat')
})

it('gives a worker process every slot for background work', () => {
  const { call, begun } = openQueue(8, 'worker')
  for (const index of range(10)) void call(`job ${index}`, { isBackground: true })
  expect(begun).toHaveLength(8)
})

it('drops a waiting call as soon as it is given up', async () => {
  const { call, finish, begun } = openQueue(1)
  const leaving = new AbortController()
  void call('first')
  const waiting = call('leaves', { signal: leaving.signal })
  leaving.abort(new Error('gone'))
  await expect(waiting).rejects.toThrow('gone')
  await finish('first')
  expect(begun).toEqual(['first'])
})

it('at shutdown fails waiting and new calls at once, and lets the one under way finish', async () => {
  const { call, finish, begun, stopping } = openQueue(1)
  const underWay = call('first')
  const waiting = [call('same user', { id: 'first' }), call('other')]
  stopping.abort()
  const outcomes = await Promise.allSettled([...waiting, call('late')])
  expect(outcomes.map(({ reason }) => reason.kind)).toEqual(['restarting', 'restarting', 'restarting'])
  await finish('first')
  await underWay
  expect(begun).toEqual(['first'])
})
