import { afterEach, expect, it, vi } from 'vitest'

import { ModelQueue } from './queue.ts'

afterEach(() => vi.useRealTimers())

it('puts Elite first, except ahead of a call that has already waited long', async () => {
  vi.useFakeTimers({ toFake: ['Date'] })
  const queue = new ModelQueue(1)
  const gate = Promise.withResolvers()
  const order = []
  const calls = [queue.run('free', () => gate.promise)]
  for (const [name, plan, waitMs] of [
    ['old free', 'free', 31_000],
    ['pro', 'pro', 1],
    ['free', 'free', 1],
    ['elite', 'elite', 1],
  ]) {
    calls.push(queue.run(plan, async () => order.push(name)))
    vi.advanceTimersByTime(waitMs)
  }
  gate.resolve()
  await Promise.all(calls)
  expect(order).toEqual(['old free', 'elite', 'pro', 'free'])
})
